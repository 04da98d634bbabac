import type { SignInGrant } from '@/domain/api/account-endpoints';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import type { Language } from '@/domain/language';
import { profileSchema } from '@/domain/preferences';
import { readEntitlement } from '../billing/entitlements';
import { consumeRateLimits, resetRateLimit, type RateLimitUse } from '../http/rate-limit';
import type { Mailer } from '../mail/mailer';
import type { ServerContext } from '../server-context';
import { findOrCreateUser } from '../identity/auth-users';
import { eraseAccount } from './delete-account';
import { isAccountDeleted } from '../identity/deletion-tombstones';
import { generateSignInCode, type SignInCodeStore } from './sign-in-codes';
import {
  CODE_ATTEMPTS_PER_IP,
  CODE_REQUESTS_PER_IP,
  RESEND_COOLDOWN,
  SENDS_PER_ADDRESS,
  SENDS_PER_ADDRESS_AND_IP,
} from './sign-in-limits';
import { createSignInMail } from './sign-in-mail';
import { getUserReference } from '../identity/user-reference';

type SignInContext = ServerContext & { mailer: Mailer; signInCodes: SignInCodeStore };

/** The limits on sends that a successful sign-in resets. */
function listResettableUses(addressKey: string, ipKey: string): RateLimitUse[] {
  return [
    { limit: RESEND_COOLDOWN, key: addressKey },
    { limit: SENDS_PER_ADDRESS_AND_IP, key: `${addressKey}/${ipKey}` },
  ];
}

/** Reads no account data, so the response is the same for known and unknown addresses. */
export async function sendSignInCode(
  context: SignInContext,
  { email, language }: { email: string; language: Language },
  ipKey: string,
): Promise<void> {
  const addressKey = context.signInCodes.getAddressKey(email);
  await consumeRateLimits(context, [{ limit: CODE_REQUESTS_PER_IP, key: ipKey }]);
  const sendCounts = await consumeRateLimits(context, [
    ...listResettableUses(addressKey, ipKey),
    { limit: SENDS_PER_ADDRESS, key: addressKey },
  ]).catch(async (error: unknown) => {
    // The app answers `sign-in-code-cooldown` by asking for the previous code.
    if (
      hasErrorCode(error, 'sign-in-code-cooldown') &&
      !(await context.signInCodes.hasValidCode(email))
    ) {
      throw new AppError('sign-in-code-not-sent', 'the cooldown is active and no code is valid');
    }
    throw error;
  });
  const code = generateSignInCode();
  try {
    await context.mailer.sendMail(createSignInMail(email, code, language));
  } catch (error) {
    await sendCounts.refund();
    throw error;
  }
  // Stored last: a refunded send must not give its caller a new code to guess.
  await context.signInCodes.storeCode(email, code);
}

async function resolveUid(context: ServerContext, email: string): Promise<string> {
  const { uid, disabled } = await findOrCreateUser(context.auth, email);
  if (disabled) {
    throw new AppError('account-disabled', 'the user of this email is disabled');
  }
  if (!(await isAccountDeleted(context.firestore, uid))) {
    return uid;
  }
  // An interrupted deletion left the user behind. The address gets a new, empty account.
  await eraseAccount(context, uid);
  return (await findOrCreateUser(context.auth, email)).uid;
}

export async function redeemSignInCode(
  context: SignInContext,
  { email, code }: { email: string; code: string },
  ipKey: string,
): Promise<SignInGrant> {
  const { auth, firestore, signInCodes } = context;
  await consumeRateLimits(context, [{ limit: CODE_ATTEMPTS_PER_IP, key: ipKey }]);
  await signInCodes.consumeCode(email, code);
  const uses = listResettableUses(signInCodes.getAddressKey(email), ipKey);
  await Promise.all(uses.map((use) => resetRateLimit(context, use)));

  const uid = await resolveUid(context, email);
  const [customToken, entitlement, profile] = await Promise.all([
    auth.createCustomToken(uid),
    readEntitlement(context, uid),
    getUserReference(firestore, uid).get(),
  ]);
  const preferences = profileSchema.safeParse(profile.data()).data ?? null;
  return { customToken, account: { uid, email }, entitlement, preferences };
}
