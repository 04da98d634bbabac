import { FirebaseAuthError, type Auth, type UserRecord } from 'firebase-admin/auth';

export function hasAuthErrorCode(error: unknown, ...codes: string[]): error is FirebaseAuthError {
  return error instanceof FirebaseAuthError && codes.includes(error.code);
}

function ignoreMissingUser(error: unknown): null {
  if (hasAuthErrorCode(error, 'auth/user-not-found')) {
    return null;
  }
  throw error;
}

export function findUserByEmail(auth: Auth, email: string): Promise<UserRecord | null> {
  return auth.getUserByEmail(email).catch(ignoreMissingUser);
}

/** Call only after the caller has proved that it receives mail at `email`. */
export async function findOrCreateUser(auth: Auth, email: string): Promise<UserRecord> {
  const user = await findUserByEmail(auth, email);
  if (user?.emailVerified) {
    return user;
  }
  if (user) {
    // Firebase's client API can attach an unverified address to a user. The holder of that user's
    // credentials must not gain access to the data of the address's owner.
    await auth.updateUser(user.uid, { email: `${user.uid}@unverified.invalid` });
  }
  return auth.createUser({ email, emailVerified: true });
}

/** Does nothing when the user does not exist. */
export async function deleteUser(auth: Auth, uid: string): Promise<void> {
  await auth.deleteUser(uid).catch(ignoreMissingUser);
}
