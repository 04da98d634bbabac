import { initializeApp } from 'firebase-admin/app';
import { createServerContext } from '../functions/src/create-server-context';
import type { ServerContext } from '../functions/src/server-context';

/**
 * Connects an operator script to the project in `GCLOUD_PROJECT`, with Application Default
 * Credentials, or to the emulators in `FIRESTORE_EMULATOR_HOST` and `FIREBASE_AUTH_EMULATOR_HOST`.
 */
export function createOperatorContext(): ServerContext {
  const projectId = process.env.GCLOUD_PROJECT;
  if (!projectId) {
    throw new Error('GCLOUD_PROJECT must name the Firebase project, got no value');
  }
  return createServerContext(initializeApp({ projectId }), 'assets');
}
