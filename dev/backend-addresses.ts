export const PROJECT_ID = 'demo-merestone';

export const PORTS = {
  auth: 9099,
  firestore: 8080,
  api: 5002,
  functions: 5001,
  smtp: 2525,
  mailbox: 2580,
  metro: 8081,
} as const;

/** Set to this computer's LAN address to reach the emulators from a physical phone. */
export const BACKEND_HOST = process.env.EXPO_PUBLIC_DEV_HOST ?? '127.0.0.1';

export const API_BASE_URL = `http://${BACKEND_HOST}:${PORTS.api}`;
export const MAILBOX_URL = `http://${BACKEND_HOST}:${PORTS.mailbox}`;
