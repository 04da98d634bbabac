import type { App } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { systemClock } from '@/domain/clock';
import { createGridFileReader } from './grid-file-reader';
import type { ServerContext } from './server-context';

/** Call once for each `firebaseApp`: Firestore accepts its settings only once. */
export function createServerContext(firebaseApp: App, assetDirectory: string): ServerContext {
  const firestore = getFirestore(firebaseApp);
  firestore.settings({ ignoreUndefinedProperties: true });
  return {
    firestore,
    auth: getAuth(firebaseApp),
    clock: systemClock,
    logger,
    environment: process.env,
    hostQueues: new Map(),
    assetDirectory,
    readGridFile: createGridFileReader(assetDirectory),
  };
}
