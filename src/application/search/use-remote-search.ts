import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { z } from 'zod';
import type { Endpoint } from '@/domain/api/endpoint';
import { searchLocalitiesEndpoint, type Locality } from '@/domain/api/locality-endpoints';
import { searchParcelsEndpoint } from '@/domain/api/parcel-endpoints';
import {
  searchAddressesEndpoint,
  searchDeedReferenceEndpoint,
  searchStreetsEndpoint,
  type Address,
  type DeedResult,
  type SearchQuery,
  type StreetResult,
} from '@/domain/api/search-endpoints';
import { findReading, type SearchReading } from '@/domain/search/classify-search-text';
import { hasAddressSearch, hasDeedSearch } from '@/domain/search/search-capabilities';
import { useDebouncedValue } from '../core/use-debounced-value';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';

const RESULT_STALE_MS = 60_000;

export interface RemoteResults extends DeedResult, StreetResult {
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
  const { text, countryCode, mapCenter } = query;
  const isOnline = useIsOnline();
  const isTyping = useDebouncedValue(text, debounceMs) !== text;
  const isEnabled = isOnline && !isTyping;
  const parcelId = findReading(readings, 'parcel-id');
  const deed = hasDeedSearch(countryCode) && findReading(readings, 'deed-reference');
  const isText = findReading(readings, 'text') !== undefined;

  const idSearch = useEndpointSearch(
    searchParcelsEndpoint,
    parcelId ? { text: parcelId.identifier, countryCode } : null,
    isEnabled,
  );
  const deedSearch = useEndpointSearch(
    searchDeedReferenceEndpoint,
    deed ? { ...deed, countryCode, mapCenter } : null,
    isEnabled,
  );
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
  const searches = [idSearch, deedSearch, localitySearch, addressSearch, streetSearch];
  const activeSearches = isOnline ? searches.filter((search) => search !== null) : [];
  const failedSearches = activeSearches.filter(({ isError }) => isError);
  return {
    parcels: (idSearch ?? deedSearch)?.data?.parcels ?? [],
    assumedMunicipality: deedSearch?.data?.assumedMunicipality,
    localities: localitySearch?.data?.localities ?? [],
    addresses,
    ...(streetSearch?.data ?? { streets: [], isNearMapCenter: false }),
    isLoading: activeSearches.some(({ isPending }) => isPending),
    error: failedSearches[0]?.error ?? null,
    retrySearch: () => failedSearches.forEach((search) => void search.refetch()),
  };
}
