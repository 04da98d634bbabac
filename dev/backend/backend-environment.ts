import { API_BASE_URL, BACKEND_HOST, PORTS, PROJECT_ID } from '../backend-addresses';

/** The variables of the functions and of every command that runs beside the emulators. */
export const BACKEND_ENVIRONMENT: Record<string, string> = {
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${BACKEND_HOST}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${BACKEND_HOST}:${PORTS.firestore}`,
  METADATA_SERVER_DETECTION: 'none',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  PUBLIC_BASE_URL: API_BASE_URL,
  SMTP_URL: `smtp://127.0.0.1:${PORTS.smtp}`,
  MAIL_FROM: 'no-reply@merestone.test',
  SUPPORT_EMAIL: 'support@merestone.test',
  SIGN_IN_CODE_SECRET: 'development-only-sign-in-code-secret',
};
