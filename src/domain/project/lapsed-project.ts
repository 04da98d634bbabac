import type { Entitlement } from '../billing/entitlement';

/** Epoch milliseconds. */
interface ActivePeriod {
  activatedAt: number;
  deletedAt: number | null;
}

/** True for a deleted project that was active when the plan lapsed. It can always be restored. */
export function wasDeletedAfterLapse(
  { activatedAt, deletedAt }: ActivePeriod,
  { planExpiresAt }: Entitlement,
): boolean {
  return (
    planExpiresAt !== null &&
    deletedAt !== null &&
    activatedAt <= planExpiresAt &&
    planExpiresAt <= deletedAt
  );
}
