import { z } from 'zod';
import { accountSchema, emailSchema, uidSchema } from '../account/account';
import { signInCodeSchema } from '../account/sign-in-code';
import { entitlementSchema } from '../billing/entitlement';
import { languageSchema } from '../language';
import { profileSchema } from '../preferences';
import { defineEndpoint } from './endpoint';

/** Everything that the app needs to start a session without a further request to the functions. */
const signInGrantSchema = z.object({
  customToken: z.string(),
  account: accountSchema,
  entitlement: entitlementSchema,
  /** Null until a device has written the profile document. */
  preferences: profileSchema.nullable(),
});
export type SignInGrant = z.infer<typeof signInGrantSchema>;

export const requestSignInCodeEndpoint = defineEndpoint({
  path: '/account/request-code',
  access: 'public',
  requestSchema: z.object({ email: emailSchema, language: languageSchema }),
  responseSchema: z.object({}),
});

export const verifySignInCodeEndpoint = defineEndpoint({
  path: '/account/verify-code',
  access: 'public',
  requestSchema: z.object({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: signInGrantSchema,
});

export const deleteAccountEndpoint = defineEndpoint({
  path: '/account/delete',
  access: 'account',
  requestSchema: z.object({ isConfirmed: z.literal(true) }),
  responseSchema: z.object({}),
});

/** Public, because a device of a deleted account can no longer obtain an ID token. */
export const readDeletionStatusEndpoint = defineEndpoint({
  path: '/account/deletion-status',
  access: 'public',
  requestSchema: z.object({ uid: uidSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
});
