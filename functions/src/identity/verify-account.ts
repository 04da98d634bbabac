import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import type { Account } from '@/domain/account/account';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';
import { hasAuthErrorCode } from './auth-users';
import { isAccountDeleted } from './deletion-tombstones';

const INVALID_TOKEN_CODES = [
  'auth/argument-error',
  'auth/id-token-expired',
  'auth/id-token-revoked',
  'auth/user-disabled',
  'auth/user-not-found',
];
/** firebase-admin reports a failed download of Google's public keys as `auth/argument-error`. */
const KEY_DOWNLOAD_FAILURE_PATTERN = /^Error (fetching public keys|while making request)/;

async function decodeIdToken(auth: Auth, idToken: string): Promise<DecodedIdToken> {
  try {
    return await auth.verifyIdToken(idToken);
  } catch (cause) {
    if (
      hasAuthErrorCode(cause, ...INVALID_TOKEN_CODES) &&
      !KEY_DOWNLOAD_FAILURE_PATTERN.test(cause.message)
    ) {
      throw new AppError('unauthenticated', 'idToken is invalid or expired', { cause });
    }
    throw cause;
  }
}

/**
 * Rejects with `unauthenticated` for an invalid token and for a valid token of a deleted account.
 * An outage is rethrown, so that the app retries instead of asking the user to sign in.
 */
export async function verifyAccount(
  { auth, firestore }: ServerContext,
  idToken: string,
): Promise<Account> {
  const { uid, email, email_verified: isEmailVerified } = await decodeIdToken(auth, idToken);
  if (!email || !isEmailVerified) {
    throw new AppError('unauthenticated', 'idToken has no verified email');
  }
  if (await isAccountDeleted(firestore, uid)) {
    throw new AppError('unauthenticated', 'idToken belongs to a deleted account');
  }
  return { uid, email };
}
