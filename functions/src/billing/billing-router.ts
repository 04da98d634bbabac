import { millisecondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { AppError } from '@/domain/errors/app-error';
import type { Dependencies } from '../dependencies';
import { consumeRateLimits, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';
import { applyPurchase } from './purchases';

const VERIFICATIONS_PER_ACCOUNT: RateLimit = {
  name: 'purchase-verifications',
  maxCount: 120,
  windowMs: millisecondsInHour,
};

export function createBillingRouter(dependencies: Dependencies): Router {
  const router = Router();
  registerEndpoint(
    router,
    dependencies,
    verifyPurchaseEndpoint,
    async ({ purchaseToken }, { account: { uid } }) => {
      await consumeRateLimits(dependencies, [{ limit: VERIFICATIONS_PER_ACCOUNT, key: uid }]);
      const purchase = await dependencies.purchaseVerifier.verifyPurchase(purchaseToken);
      if (!purchase) {
        throw new AppError('purchase-refused', 'the store refused purchaseToken');
      }
      return applyPurchase(dependencies, uid, purchase);
    },
  );
  return router;
}
