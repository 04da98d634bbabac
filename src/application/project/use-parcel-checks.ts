import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { useState } from 'react';
import { lookupParcelEndpoint } from '@/domain/api/parcel-endpoints';
import { AppError } from '@/domain/errors/app-error';
import type { Parcel } from '@/domain/parcel/parcel';
import { hasOutlineChanged } from '@/domain/project/compare-outlines';
import type { RecordOf } from '@/domain/records/records';
import { useServices } from '../core/use-services';
import type { Services } from '../services';

export interface OutlineChange {
  savedParcel: Parcel;
  currentParcel: Parcel;
}

/** `data` is null when the source's outline equals the saved one. */
export type ParcelCheck = UseQueryResult<OutlineChange | null>;

const MAX_CONCURRENT_LOOKUPS = 2;

async function findOutlineChange(
  { api, sync, savedParcels }: Pick<Services, 'api' | 'sync' | 'savedParcels'>,
  { id, summary: { countryCode, inspireId, lookupPoint } }: RecordOf<'parcel'>,
  signal: AbortSignal,
): Promise<OutlineChange | null> {
  // The lookup counts no view once the server knows that the parcel is saved.
  if (sync.getState().waitingCount > 0) {
    await sync.syncNow();
  }
  const query = { kind: 'id', countryCode, inspireId, lookupPoint } as const;
  const { parcel: currentParcel } = await api.callEndpoint(lookupParcelEndpoint, query, { signal });
  const savedParcel = (await savedParcels.getParcel(id))?.snapshot;
  if (!savedParcel) {
    throw new AppError('item-not-found', `no saved parcel has itemId=${id}`);
  }
  return hasOutlineChanged(savedParcel, currentParcel) ? { savedParcel, currentParcel } : null;
}

/** Compares each item with its source. Returns one result for each, in order. */
export function useParcelChecks(items: RecordOf<'parcel'>[]): ParcelCheck[] {
  const services = useServices();
  const [runLookup] = useState(() => pLimit(MAX_CONCURRENT_LOOKUPS));
  return useQueries({
    queries: items.map((item) => ({
      queryKey: ['parcel-check', item.id, item.geometryId],
      queryFn: ({ signal }: { signal: AbortSignal }) =>
        runLookup(() => findOutlineChange(services, item, signal)),
      gcTime: 0,
    })),
  });
}
