export interface PurchaseVerifier {}
export const refusingPurchaseVerifier: PurchaseVerifier = {};
