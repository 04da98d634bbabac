import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Endpoint } from '@/domain/api/endpoint';
import { searchLocalitiesEndpoint, type Locality } from '@/domain/api/locality-endpoints';
import {
  searchAddressesEndpoint,
  searchStreetsEndpoint,
  type Address,
  type DeedResult,
  type SearchQuery,
  type StreetResult,
} from '@/domain/api/search-endpoints';
import {
  findReading,
  listParcelReadings,
  type ParcelReading,
  type SearchReading,
} from '@/domain/search/classify-search-text';
import { hasAddressSearch } from '@/domain/search/search-capabilities';
import { useDebouncedValue } from '../core/use-debounced-value';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { RESULT_STALE_MS, useParcelSearches } from './use-parcel-searches';

export interface RemoteResults extends DeedResult, StreetResult {
  /** The parcels of the text that their source does not have. */
  unmatchedReadings: ParcelReading[];
  localities: Locality[];
  addresses: Address[];
  isLoading: boolean;
  /** The first failure. The results of the other sources are still present. */
  error: Error | null;
  retrySearch(): void;
}

/** A null `body` means that the text is not one for this endpoint. */
function useEndpointSearch<RequestSchema extends z.ZodType, ResponseSchema extends z.ZodType>(
  endpoint: Endpoint<RequestSchema, ResponseSchema, 'optional'>,
  body: z.input<RequestSchema> | null,
  isEnabled: boolean,
): UseQueryResult<z.output<ResponseSchema>> | null {
  const { api } = useServices();
  const result = useQuery({
    queryKey: ['remote-search', endpoint.path, body],
    queryFn:
      body === null ? skipToken : ({ signal }) => api.callEndpoint(endpoint, body, { signal }),
    enabled: isEnabled,
    staleTime: RESULT_STALE_MS,
  });
  return body === null ? null : result;
}

/** Asks each source separately after `debounceMs`, so that a slow one delays no other. */
export function useRemoteSearch(
  query: SearchQuery,
  readings: SearchReading[],
  debounceMs: number,
): RemoteResults {
  const { text, countryCode } = query;
  const isOnline = useIsOnline();
  const isTyping = useDebouncedValue(text, debounceMs) !== text;
  const isEnabled = isOnline && !isTyping;
  const parcelReadings = listParcelReadings(readings, countryCode);
  const isText = findReading(readings, 'text') !== undefined;

  const parcelSearches = useParcelSearches(parcelReadings, query, isEnabled);
  const localitySearch = useEndpointSearch(
    searchLocalitiesEndpoint,
    isText ? { text, countryCode } : null,
    isEnabled,
  );
  const addressSearch = useEndpointSearch(
    searchAddressesEndpoint,
    isText && hasAddressSearch(countryCode) ? query : null,
    isEnabled,
  );
  const addresses = addressSearch?.data?.addresses ?? [];
  // The street data also covers Wallonia, Spanish streets, and a register that is unavailable.
  const needsStreets =
    isText && !addressSearch?.isPending && addresses.every(({ kind }) => kind === 'near-miss');
  const streetSearch = useEndpointSearch(
    searchStreetsEndpoint,
    needsStreets ? query : null,
    isEnabled,
  );

  // Offline, the screen's notice explains the missing results. Reconnecting repeats a failed search.
  const searches = [...parcelSearches, localitySearch, addressSearch, streetSearch];
  const activeSearches = isOnline ? searches.filter((search) => search !== null) : [];
  const failedSearches = activeSearches.filter(({ isError }) => isError);
  const parcelResults = parcelSearches.flatMap(({ data }) => data ?? []);
  return {
    parcels: parcelResults.flatMap(({ parcels }) => parcels),
    assumedMunicipality: parcelResults.at(0)?.assumedMunicipality,
    unmatchedReadings: parcelReadings.filter(
      (_reading, index) => parcelSearches[index].data?.parcels.length === 0,
    ),
    localities: localitySearch?.data?.localities ?? [],
    addresses,
    ...(streetSearch?.data ?? { streets: [], isNearMapCenter: false }),
    isLoading: activeSearches.some(({ isPending }) => isPending),
    error: failedSearches[0]?.error ?? null,
    retrySearch: () => failedSearches.forEach((search) => void search.refetch()),
  };
}
