import { millisecondsInMinute } from 'date-fns/constants';
import { Router } from 'express';
import {
  getViewQuotaEndpoint,
  lookupParcelEndpoint,
  searchParcelsEndpoint,
} from '@/domain/api/parcel-endpoints';
import type { Dependencies } from '../dependencies';
import type { Caller } from '../http/caller';
import { createMemoryRateLimiter, getIpAddressKey, type RateLimit } from '../http/rate-limit';
import { registerEndpoint } from '../http/register-endpoint';
import { lookUpParcel } from './lookup-parcel';
import { summarizeParcel } from './summarize-parcel';
import { readViewQuota, recordParcelView } from './view-quota';

export const PARCEL_REQUEST_LIMIT: RateLimit = {
  name: 'parcel-requests',
  maxCount: 120,
  windowMs: millisecondsInMinute,
};

function getClientKey({ account, ipAddress }: Caller): string {
  return account?.uid ?? getIpAddressKey(ipAddress);
}

export function createParcelRouter(dependencies: Dependencies): Router {
  const { cadastre, localitySource, clock } = dependencies;
  const router = Router();
  const countRequest = createMemoryRateLimiter(clock, PARCEL_REQUEST_LIMIT);

  registerEndpoint(router, dependencies, lookupParcelEndpoint, async (query, caller) => {
    const clientKey = getClientKey(caller);
    countRequest(clientKey);
    const parcel = await lookUpParcel(dependencies, query, clientKey);
    return { parcel, quota: await recordParcelView(dependencies, caller, parcel) };
  });

  registerEndpoint(router, dependencies, searchParcelsEndpoint, async (search, caller) => {
    const clientKey = getClientKey(caller);
    countRequest(clientKey);
    const matches = await cadastre.findParcelsById(search.countryCode, search.text, clientKey);
    return {
      parcels: await Promise.all(matches.map((match) => summarizeParcel(localitySource, match))),
    };
  });

  registerEndpoint(router, dependencies, getViewQuotaEndpoint, async ({ countryCode }, caller) => {
    countRequest(getClientKey(caller));
    return readViewQuota(dependencies, caller, countryCode);
  });

  return router;
}
