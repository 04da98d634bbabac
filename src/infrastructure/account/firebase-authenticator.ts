import { FirebaseError } from 'firebase/app';
import {
  AuthErrorCodes,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';
import { createStore } from 'zustand/vanilla';
import type { Authenticator, CredentialState } from '@/application/account/account-services';
import { AppError } from '@/domain/errors/app-error';

const REFUSED_CREDENTIAL_CODES: readonly string[] = [
  AuthErrorCodes.INVALID_AUTH,
  AuthErrorCodes.TOKEN_EXPIRED,
  AuthErrorCodes.USER_DELETED,
  AuthErrorCodes.USER_DISABLED,
  'auth/invalid-refresh-token',
];

function throwAppError(cause: unknown): never {
  if (!(cause instanceof FirebaseError)) {
    throw new AppError('storage-failed', 'SecureStore did not store the credentials', { cause });
  }
  throw new AppError(
    REFUSED_CREDENTIAL_CODES.includes(cause.code) ? 'unauthenticated' : 'network-unavailable',
    `Firebase Authentication failed with code=${cause.code}`,
    { cause },
  );
}

export function createFirebaseAuthenticator(auth: Auth): Authenticator {
  const credentialState = createStore<CredentialState>(() => ({ isLoaded: false, uid: null }));
  onAuthStateChanged(auth, (user) =>
    credentialState.setState({ isLoaded: true, uid: user?.uid ?? null }),
  );
  let lastSignOut = Promise.resolve();

  return {
    credentialState,
    getCredentials: async () => {
      await Promise.allSettled([auth.authStateReady(), lastSignOut]);
      const user = auth.currentUser;
      return user && { uid: user.uid, idToken: await user.getIdToken().catch(throwAppError) };
    },
    signIn: async (customToken) => {
      await signInWithCustomToken(auth, customToken).catch(throwAppError);
    },
    signOut: () => {
      lastSignOut = signOut(auth).catch(throwAppError);
      return lastSignOut;
    },
  };
}
