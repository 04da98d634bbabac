import { z } from 'zod';

const planSchema = z.enum(['free', 'pro']);
export type Plan = z.infer<typeof planSchema>;

/** The server-written plan of an account. */
export const entitlementSchema = z.object({
  plan: planSchema,
  /** Epoch milliseconds; null when `plan` does not expire. */
  planExpiresAt: z.int().nullable(),
});
export type Entitlement = z.infer<typeof entitlementSchema>;

export const FREE_ENTITLEMENT: Entitlement = { plan: 'free', planExpiresAt: null };

export const PAID_FEATURES = [
  'unlimited-views',
  'unlimited-projects',
  'offline-maps',
  'dxf-export',
  'public-links',
] as const;
export type PaidFeature = (typeof PAID_FEATURES)[number];

export const PLAN_FEATURES: Record<Plan, readonly PaidFeature[]> = { free: [], pro: PAID_FEATURES };

/** Returns `free` from the instant `planExpiresAt`. `now` is epoch milliseconds. */
export function getActivePlan({ plan, planExpiresAt }: Entitlement, now: number): Plan {
  return planExpiresAt === null || now < planExpiresAt ? plan : 'free';
}

/** The one plan check of the app and the functions. `now` is epoch milliseconds. */
export function canUseFeature(
  entitlement: Entitlement,
  feature: PaidFeature,
  now: number,
): boolean {
  return PLAN_FEATURES[getActivePlan(entitlement, now)].includes(feature);
}
