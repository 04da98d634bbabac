import { millisecondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';

const SEARCH_RATE_LIMIT: RateLimit = {
  name: 'locality-search',
  maxCount: 120,
  windowMs: millisecondsInMinute,
};

export function createSearchRouter(dependencies: Dependencies): Router {
  const router = Router();
  const countRequest = createMemoryRateLimiter(dependencies.clock, SEARCH_RATE_LIMIT);
  registerEndpoint(
    router,
    dependencies,
    searchLocalitiesEndpoint,
    async ({ text, countryCode }, { clientKey }) => {
      countRequest(clientKey);
      return { localities: await dependencies.localitySource.searchLocalities(text, countryCode) };
    },
  );
  return router;
}
