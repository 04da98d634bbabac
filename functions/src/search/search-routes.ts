import { millisecondsInMinute } from 'date-fns/constants';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import {
  searchAddressesEndpoint,
  searchDeedReferenceEndpoint,
  searchStreetsEndpoint,
} from '@/domain/api/search-endpoints';
import type { Dependencies } from '../dependencies';
import { createMemoryRateLimiter, type RateLimit } from '../http/rate-limit';
import type { AddEndpoint } from '../http/register-endpoint';
import { applyTimeout } from '../upstream/deadline';
import type { Requester } from '../upstream/requester';
import { searchAddresses } from './search-addresses';
import { searchStreets } from './search-streets';

/** One pause in typing can call all four endpoints. */
const SEARCH_RATE_LIMIT: RateLimit = {
  name: 'search',
  maxCount: 300,
  windowMs: millisecondsInMinute,
};
/** A search can query several sources in sequence, and must end before the app's 20 s timeout. */
const SEARCH_TIMEOUT_MS = 17_000;

export function addSearchRoutes(addEndpoint: AddEndpoint, dependencies: Dependencies): void {
  const { clock, localitySource, addressRegister, deedRegister } = dependencies;
  const countRequest = createMemoryRateLimiter(clock, SEARCH_RATE_LIMIT);

  async function runSearch<Result>(
    { clientKey }: Requester,
    search: () => Promise<Result>,
  ): Promise<Result> {
    countRequest(clientKey);
    return applyTimeout(search(), SEARCH_TIMEOUT_MS);
  }

  addEndpoint(searchLocalitiesEndpoint, (query, caller) =>
    runSearch(caller, async () => ({
      localities: await localitySource.searchLocalities(query.text, query.countryCode, caller),
    })),
  );
  addEndpoint(searchAddressesEndpoint, (query, caller) =>
    runSearch(caller, async () => ({
      addresses: await searchAddresses(addressRegister, query, caller),
    })),
  );
  addEndpoint(searchStreetsEndpoint, (query, caller) =>
    runSearch(caller, () => searchStreets(dependencies, query, caller)),
  );
  addEndpoint(searchDeedReferenceEndpoint, (query, caller) =>
    runSearch(caller, () => deedRegister.findParcels(query, caller)),
  );
}
