import {
  requestSignInCodeEndpoint,
  verifySignInCodeEndpoint,
  type SignInGrant,
} from '@/domain/api/account-endpoints';
import { hasErrorCode } from '@/domain/errors/app-error';
import type { Services } from '../services';
import { GUEST_SESSION } from './session';

export type SessionContext = Pick<Services, 'authenticator' | 'preferences' | 'session'>;

/** Also resolves during the resend cooldown, provided that the previous code is still valid. */
export async function requestSignInCode(
  { api, preferences }: Pick<Services, 'api' | 'preferences'>,
  email: string,
): Promise<void> {
  const { language } = preferences.getState();
  try {
    await api.callEndpoint(requestSignInCodeEndpoint, { email, language });
  } catch (error) {
    if (!hasErrorCode(error, 'sign-in-code-cooldown')) {
      throw error;
    }
  }
}

/** The account's stored preferences replace those of the device, which may be another user's. */
export async function startSession(
  context: SessionContext,
  { customToken, account, entitlement, preferences }: SignInGrant,
): Promise<void> {
  await context.authenticator.signIn(customToken);
  if (preferences) {
    await context.preferences.updateState(() => preferences);
  }
  await context.session.updateState(({ pendingErasureUids }) => ({
    ...GUEST_SESSION,
    pendingErasureUids,
    account,
    entitlement,
  }));
}

/**
 * Returns a function that signs in with a code sent to `email`. The server accepts a code once, so a
 * call after a failure of a later step uses the grant again.
 */
export function createCodeRedeemer(
  context: SessionContext & Pick<Services, 'api'>,
  email: string,
): (code: string) => Promise<void> {
  let grant: SignInGrant | null = null;
  return async (code) => {
    grant ??= await context.api.callEndpoint(verifySignInCodeEndpoint, { email, code });
    await startSession(context, grant);
  };
}

/** The account's keys and files stay on the device, so unsynced work is there at the next sign-in. */
export async function signOut({ session, authenticator }: SessionContext): Promise<void> {
  await session.updateState(({ pendingErasureUids }) => ({ ...GUEST_SESSION, pendingErasureUids }));
  await authenticator.signOut();
}
