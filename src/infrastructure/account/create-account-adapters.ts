import * as SecureStore from 'expo-secure-store';
import { initializeApp } from 'firebase/app';
import {
  getReactNativePersistence,
  initializeAuth,
  type Auth,
  type Persistence,
} from 'firebase/auth';
import { getFirestore, type Firestore } from 'firebase/firestore/lite';
import type { AccountAdapters } from '@/application/account/account-services';
import type { Configuration } from '../configuration';
import { createCredentialStorage } from './credential-storage';
import { createFirebaseAuthenticator } from './firebase-authenticator';
import { createFirestoreAccountDocuments } from './firestore-account-documents';
import { unavailableBilling } from './unavailable-billing';

export interface FirebaseClient {
  auth: Auth;
  firestore: Firestore;
}

/** Call once for each process: Firebase refuses a second initialisation. */
export function createFirebaseClient(
  options: Configuration['firebase'],
  persistence: Persistence = getReactNativePersistence(createCredentialStorage(SecureStore)),
): FirebaseClient {
  const app = initializeApp(options);
  return { auth: initializeAuth(app, { persistence }), firestore: getFirestore(app) };
}

export function createAccountAdapters({ auth, firestore }: FirebaseClient): AccountAdapters {
  return {
    authenticator: createFirebaseAuthenticator(auth),
    accountDocuments: createFirestoreAccountDocuments(firestore),
    billing: unavailableBilling,
  };
}
