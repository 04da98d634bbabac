import { hash } from 'node:crypto';
import { getActivePlan, type Entitlement } from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import type { ServerContext } from '../server-context';
import { getEntitlementReference, readEntitlement } from './entitlements';
import type { VerifiedPurchase } from './purchase-verifier';

interface PurchaseDocument {
  uid: string;
  planExpiresAt: number;
}

const PURCHASE_COLLECTION = 'purchases';

/**
 * Binds the purchase to `uid` and copies its expiry to the entitlement. A purchase never shortens a
 * plan that came from an operator grant or from another purchase.
 */
export function applyPurchase(
  context: ServerContext,
  uid: string,
  { purchaseId, expiresAt }: VerifiedPurchase,
): Promise<Entitlement> {
  const { firestore } = context;
  const reference = firestore.collection(PURCHASE_COLLECTION).doc(hash('sha256', purchaseId));

  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(reference);
    const storedPurchase = snapshot.data() as PurchaseDocument | undefined;
    if (storedPurchase && storedPurchase.uid !== uid) {
      throw new AppError('purchase-in-use', 'purchaseToken is bound to another account');
    }
    const storedEntitlement = await readEntitlement(context, uid, transaction);
    const purchase: PurchaseDocument = { uid, planExpiresAt: expiresAt };
    transaction.set(reference, purchase);

    const isFromThisPurchase = storedEntitlement.planExpiresAt === storedPurchase?.planExpiresAt;
    const outlastsPurchase = getActivePlan(storedEntitlement, expiresAt) === 'pro';
    if (outlastsPurchase && !isFromThisPurchase) {
      return storedEntitlement;
    }
    const entitlement: Entitlement = { plan: 'pro', planExpiresAt: expiresAt };
    transaction.set(getEntitlementReference(firestore, uid), entitlement, { merge: true });
    return entitlement;
  });
}

/** Unbinds the purchases of `uid`, so that a new account can restore them. */
export async function deletePurchases({ firestore }: ServerContext, uid: string): Promise<void> {
  const { docs } = await firestore.collection(PURCHASE_COLLECTION).where('uid', '==', uid).get();
  await Promise.all(docs.map(({ ref }) => ref.delete()));
}
