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
});
export type Session = z.infer<typeof sessionSchema>;

export const GUEST_SESSION: Session = {
  account: null,
  entitlement: FREE_ENTITLEMENT,
  pendingErasureUids: [],
};
