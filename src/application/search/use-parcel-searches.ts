import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { searchParcelsEndpoint } from '@/domain/api/parcel-endpoints';
import {
  searchDeedReferenceEndpoint,
  type DeedResult,
  type SearchQuery,
} from '@/domain/api/search-endpoints';
import type { ParcelReading } from '@/domain/search/classify-search-text';
import { useServices } from '../core/use-services';

export const RESULT_STALE_MS = 60_000;

/**
 * Sends one request for each reading, so that a failure hides no other parcel and extending a list
 * requests only its new numbers.
 */
export function useParcelSearches(
  readings: ParcelReading[],
  { countryCode, mapCenter }: SearchQuery,
  isEnabled: boolean,
): UseQueryResult<DeedResult>[] {
  const { api } = useServices();

  function findParcels(reading: ParcelReading, signal: AbortSignal): Promise<DeedResult> {
    return reading.kind === 'parcel-id'
      ? api.callEndpoint(
          searchParcelsEndpoint,
          { text: reading.identifier, countryCode },
          { signal },
        )
      : api.callEndpoint(
          searchDeedReferenceEndpoint,
          { ...reading, countryCode, mapCenter },
          { signal },
        );
  }

  return useQueries({
    queries: readings.map((reading) => ({
      queryKey: ['parcel-search', reading, countryCode, mapCenter],
      queryFn: ({ signal }: { signal: AbortSignal }) => findParcels(reading, signal),
      enabled: isEnabled,
      staleTime: RESULT_STALE_MS,
    })),
  });
}
