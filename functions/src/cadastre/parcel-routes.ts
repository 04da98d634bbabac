import { millisecondsInMinute } from 'date-fns/constants';
import {
  getViewQuotaEndpoint,
  lookupParcelEndpoint,
  searchParcelsEndpoint,
} from '@/domain/api/parcel-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { lookUpParcel, searchParcels } from './lookup-parcel';
import { readViewQuota, recordParcelView } from './view-quota';

export const PARCEL_REQUEST_LIMIT: RateLimit = {
  name: 'parcel-requests',
  maxCount: 120,
  windowMs: millisecondsInMinute,
};

export function addParcelRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const countRequest = createMemoryRateLimiter(dependencies.clock, PARCEL_REQUEST_LIMIT);

  addEndpoint(lookupParcelEndpoint, async (query, caller) => {
    countRequest(caller.clientKey);
    const parcel = await lookUpParcel(dependencies, query, caller);
    return { parcel, quota: await recordParcelView(dependencies, caller, parcel) };
  });

  addEndpoint(searchParcelsEndpoint, async (search, caller) => {
    countRequest(caller.clientKey);
    return { parcels: await searchParcels(dependencies, search, caller) };
  });

  addEndpoint(getViewQuotaEndpoint, async ({ countryCode }, caller) => {
    countRequest(caller.clientKey);
    return readViewQuota(dependencies, caller, countryCode);
  });
}
