import type { Billing } from '@/application/account/billing';
import { AppError } from '@/domain/errors/app-error';

/** The billing of a build that is connected to no store. */
export const unavailableBilling: Billing = {
  listOfferings: async () => [],
  purchaseOffering: async (offeringId) => {
    throw new AppError('purchase-failed', `no store sells offeringId=${offeringId}`);
  },
  restorePurchase: async () => null,
  getCurrentPurchase: async () => null,
};
