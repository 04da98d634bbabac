import type { FetchQueryOptions } from '@tanstack/react-query';
import { landDataEndpoint } from '@/domain/api/land-endpoints';
import {
  isLandDataComplete,
  listIncompleteSections,
  mergeLandData,
  type LandData,
} from '@/domain/land/land-data';
import { getParcelKey, type Parcel } from '@/domain/parcel/parcel';
import type { ApiClient } from '../core/api-client';

/** How long a result with an unavailable section is reused before it is requested again. */
const INCOMPLETE_STALE_TIME_MS = 30_000;

/** The Data tab, the 3D tab and the backfill share this query, and so one request for what is missing. */
export function createLandDataQuery(api: ApiClient, parcel: Parcel): FetchQueryOptions<LandData> {
  const { countryCode, inspireId, geometry, landData } = parcel;
  const request = { countryCode, inspireId, geometry, sections: listIncompleteSections(landData) };
  return {
    queryKey: ['land-data', getParcelKey(parcel), parcel.fetchedAt],
    queryFn: async () => mergeLandData(landData, await api.callEndpoint(landDataEndpoint, request)),
    staleTime: ({ state }) =>
      isLandDataComplete(state.data) ? Infinity : INCOMPLETE_STALE_TIME_MS,
  };
}
