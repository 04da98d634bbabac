export interface VerifiedPurchase {
  /** The store's identifier of the subscription. It is the same for every renewal. */
  purchaseId: string;
  /** End of the paid period in epoch milliseconds; in the past after a lapse or a refund. */
  expiresAt: number;
}

/** Asks an app store for the current state of the subscription that a token belongs to. */
export interface PurchaseVerifier {
  /** Resolves to null when the store refuses `purchaseToken`. */
  verifyPurchase(purchaseToken: string): Promise<VerifiedPurchase | null>;
}

/** The verifier of a deployment that is connected to no store. */
export const refusingPurchaseVerifier: PurchaseVerifier = { verifyPurchase: async () => null };
