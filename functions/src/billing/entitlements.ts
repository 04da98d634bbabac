import type { DocumentReference, Firestore, Transaction } from 'firebase-admin/firestore';
import {
  canUseFeature,
  entitlementSchema,
  FREE_ENTITLEMENT,
  type Entitlement,
  type PaidFeature,
} from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';

export function getEntitlementReference(firestore: Firestore, uid: string): DocumentReference {
  return firestore.collection('entitlements').doc(uid);
}

/** Resolves to the stored entitlement, which may have expired: pass it to `canUseFeature`. */
export async function readEntitlement(
  { firestore }: Pick<ServerContext, 'firestore'>,
  uid: string,
  transaction?: Transaction,
): Promise<Entitlement> {
  const reference = getEntitlementReference(firestore, uid);
  const snapshot = await (transaction ? transaction.get(reference) : reference.get());
  return entitlementSchema.parse({ ...FREE_ENTITLEMENT, ...snapshot.data() });
}

/** Rejects with `subscription-required` unless the plan of `uid` includes `feature` now. */
export async function assertFeatureAllowed(
  context: Pick<ServerContext, 'firestore' | 'clock'>,
  uid: string,
  feature: PaidFeature,
): Promise<void> {
  if (!canUseFeature(await readEntitlement(context, uid), feature, context.clock.now())) {
    throw new AppError('subscription-required', `the active plan lacks feature=${feature}`, {
      details: { feature },
    });
  }
}

/** Sets the paid plan of `uid` to end at `planExpiresAt`, without a purchase. */
export async function grantPlan(
  { firestore }: Pick<ServerContext, 'firestore'>,
  uid: string,
  planExpiresAt: number,
): Promise<void> {
  const entitlement: Entitlement = { plan: 'pro', planExpiresAt };
  await getEntitlementReference(firestore, uid).set(entitlement, { merge: true });
}
