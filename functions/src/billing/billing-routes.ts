import { millisecondsInHour } from 'date-fns/constants';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { AppError } from '@/domain/errors/app-error';
import type { Dependencies } from '../dependencies';
import { consumeRateLimits, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { applyPurchase } from './purchases';

const VERIFICATIONS_PER_ACCOUNT: RateLimit = {
  name: 'purchase-verifications',
  maxCount: 120,
  windowMs: millisecondsInHour,
};

export function addBillingRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  addEndpoint(verifyPurchaseEndpoint, async ({ purchaseToken }, { account: { uid } }) => {
    await consumeRateLimits(dependencies, [{ limit: VERIFICATIONS_PER_ACCOUNT, key: uid }]);
    const purchase = await dependencies.purchaseVerifier.verifyPurchase(purchaseToken);
    if (!purchase) {
      throw new AppError('purchase-refused', 'the store refused purchaseToken');
    }
    return applyPurchase(dependencies, uid, purchase);
  });
}
