import type { VerifiedPurchase } from '../../functions/src/billing/purchase-verifier';

const TOKEN_PATTERN = /^fake-purchase:([\w-]+):(\d{1,14})$/;

export function encodeFakePurchaseToken({ purchaseId, expiresAt }: VerifiedPurchase): string {
  return `fake-purchase:${purchaseId}:${expiresAt}`;
}

export function decodeFakePurchaseToken(purchaseToken: string): VerifiedPurchase | null {
  const match = TOKEN_PATTERN.exec(purchaseToken);
  return match && { purchaseId: match[1], expiresAt: Number(match[2]) };
}
