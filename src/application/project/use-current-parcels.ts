import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import type { Parcel } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import type { Services } from '../services';

const MAX_CONCURRENT_LOOKUPS = 2;

async function fetchCurrentParcel(
  { api, sync }: Services,
  { countryCode, inspireId, lookupPoint }: Parcel,
  signal: AbortSignal,
): Promise<Parcel> {
  // The lookup counts no view once the server knows that the parcel is saved.
  if (sync.getState().waitingCount > 0) {
    await sync.syncNow();
  }
  const query = { kind: 'id', countryCode, inspireId, lookupPoint } as const;
  return (await api.callEndpoint(lookupParcelEndpoint, query, { signal })).parcel;
}

/** Requests the source's current version of each item. Returns one result for each, in order. */
export function useCurrentParcels(items: ProjectParcel[]): UseQueryResult<Parcel>[] {
  const services = useServices();
  const [runLookup] = useState(() => pLimit(MAX_CONCURRENT_LOOKUPS));
  return useQueries({
    queries: items.map(({ id, snapshot }) => ({
      queryKey: ['current-parcel', id],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        runLookup(() => fetchCurrentParcel(services, snapshot, signal)),
      gcTime: 0,
    })),
  });
}
