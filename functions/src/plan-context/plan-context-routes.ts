import { millisecondsInHour } from 'date-fns/constants';
import { planContextEndpoint } from '@/domain/api/plan-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';

/** Applies to background and other requests separately, so that a backlog never blocks an export. */
export const PLAN_CONTEXT_LIMIT: RateLimit = {
  name: 'plan-context',
  maxCount: 300,
  windowMs: millisecondsInHour,
};

export function addPlanContextRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const countRequest = createMemoryRateLimiter(dependencies.clock, PLAN_CONTEXT_LIMIT);
  addEndpoint(planContextEndpoint, async ({ tile, isBackground }, { clientKey }) => {
    const purpose = isBackground ? 'pack' : 'screen';
    countRequest(`${purpose}/${clientKey}`);
    return dependencies.planContextSource.loadTile(tile, { clientKey, purpose });
  });
}
