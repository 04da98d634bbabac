import { z } from 'zod';
import { accountSchema, uidSchema } from '@/domain/account/account';
import { entitlementSchema, FREE_ENTITLEMENT } from '@/domain/billing/entitlement';

/** The cached account and plan, from which the app starts without the network. */
export const sessionSchema = z.object({
  /** Null for a guest. */
  account: accountSchema.nullable(),
  entitlement: entitlementSchema,
  /** Deleted accounts whose data is not yet completely erased from this device. */
  pendingErasureUids: z.array(uidSchema),
  /** True from the store's charge until the server has verified or refused the purchase. */
  hasUnverifiedPurchase: z.boolean().default(false),
  /** True until the user has read that the signed-in account was deleted by another device. */
  hasDeletionNotice: z.boolean().default(false),
});
export type Session = z.infer<typeof sessionSchema>;

export const GUEST_SESSION: Session = {
  account: null,
  entitlement: FREE_ENTITLEMENT,
  pendingErasureUids: [],
  hasUnverifiedPurchase: false,
  hasDeletionNotice: false,
};
