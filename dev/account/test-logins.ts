import { startSession, type SessionContext } from '@/application/account/sign-in';
import type { Services } from '@/application/services';
import type { Account } from '@/domain/account/account';
import { FREE_ENTITLEMENT, type Entitlement, type Plan } from '@/domain/billing/entitlement';
import { findOrCreateEmulatorUser, writeEmulatorEntitlement } from './emulator-admin';
import { BILLING_PERIOD_MS } from './fake-billing';

export interface TestLogin {
  /** Defaults to a new address. */
  email?: string;
  plan?: Plan;
}

/** Signs in without an emailed code, so that no rate limit applies, and resets the plan to `plan`. */
export async function signInTestLogin(
  context: SessionContext & Pick<Services, 'clock' | 'createUuid'>,
  {
    email = `user-${context.createUuid().slice(0, 8)}@example.test`,
    plan = 'free',
  }: TestLogin = {},
): Promise<Account> {
  const account = { uid: await findOrCreateEmulatorUser(email), email };
  const entitlement: Entitlement =
    plan === 'free'
      ? FREE_ENTITLEMENT
      : { plan, planExpiresAt: context.clock.now() + BILLING_PERIOD_MS };
  await writeEmulatorEntitlement(account.uid, entitlement);
  // The Auth emulator accepts a JSON object as an unsigned custom token.
  const customToken = JSON.stringify({ uid: account.uid });
  await startSession(context, { customToken, account, entitlement, preferences: null });
  return account;
}
