import type { PurchaseVerifier } from '../../functions/src/billing/purchase-verifier';
import { decodeFakePurchaseToken } from '../account/fake-purchase-token';

/** Accepts the tokens of `FakeBilling` and refuses all others. */
export function createFakePurchaseVerifier(): PurchaseVerifier {
  return { verifyPurchase: async (purchaseToken) => decodeFakePurchaseToken(purchaseToken) };
}
