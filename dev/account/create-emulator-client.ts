import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import {
  createFirebaseClient,
  type FirebaseClient,
} from '@/infrastructure/account/create-account-adapters';
import { BACKEND_HOST, PORTS, PROJECT_ID } from '../backend-addresses';
import { AUTH_EMULATOR_URL } from './emulator-admin';

const FIREBASE_OPTIONS = { apiKey: 'demo-api-key', appId: 'demo-app', projectId: PROJECT_ID };

export function createEmulatorClient(persistence?: Persistence): FirebaseClient {
  const client = createFirebaseClient(FIREBASE_OPTIONS, persistence);
  connectAuthEmulator(client.auth, AUTH_EMULATOR_URL, { disableWarnings: true });
  connectFirestoreEmulator(client.firestore, BACKEND_HOST, PORTS.firestore);
  return client;
}
