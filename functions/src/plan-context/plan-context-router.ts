import { millisecondsInHour } from 'date-fns/constants';
import { Router } from 'express';
import { planContextEndpoint } from '@/domain/api/plan-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';

/** Applies to background and other requests separately, so that a backlog never blocks an export. */
export const PLAN_CONTEXT_LIMIT: RateLimit = {
  name: 'plan-context',
  maxCount: 300,
  windowMs: millisecondsInHour,
};

export function createPlanContextRouter(dependencies: Dependencies): Router {
  const router = Router();
  const countRequest = createMemoryRateLimiter(dependencies.clock, PLAN_CONTEXT_LIMIT);
  registerEndpoint(
    router,
    dependencies,
    planContextEndpoint,
    async ({ tile, isBackground }, { clientKey }) => {
      const purpose = isBackground ? 'pack' : 'screen';
      countRequest(`${purpose}/${clientKey}`);
      return dependencies.planContextSource.loadTile(tile, { clientKey, purpose });
    },
  );
  return router;
}
