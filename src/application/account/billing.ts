/** A monthly subscription that the app store sells. */
export interface Offering {
  id: string;
  /** Formatted by the store, in the currency of the user's storefront. */
  priceText: string;
}

export interface StorePurchase {
  /** The store's proof of purchase, which the server's `PurchaseVerifier` checks. */
  purchaseToken: string;
  /** Epoch milliseconds. It only tells the app when to have the token verified again. */
  expiresAt: number;
}

/** The app store's billing. A store failure rejects with `purchase-failed`. */
export interface Billing {
  /** Resolves to an empty array when purchases are unavailable. */
  listOfferings(): Promise<Offering[]>;
  /** Resolves to null when the user cancels. */
  purchaseOffering(offeringId: string): Promise<StorePurchase | null>;
  /** May ask for the store's password. Resolves to null when the store account has no purchase. */
  restorePurchase(): Promise<StorePurchase | null>;
  /** The store's current entitlement, including renewals. It never shows a prompt. */
  getCurrentPurchase(): Promise<StorePurchase | null>;
}
