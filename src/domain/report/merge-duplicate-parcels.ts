import { getParcelKey } from '../parcel/parcel';
import type { ParcelSource } from '../shape/load-shapes';
import type { ReportContent } from './report';

/** Two phones can each add the same parcel. Its first item takes the others' corner records. */
export function mergeDuplicateParcels<
  Content extends Pick<ReportContent, 'parcels' | 'cornerRecords'>,
>(content: Content): Content {
  const parcelsByKey = new Map<string, ParcelSource>();
  const mergedIds = new Map<string | undefined, string | undefined>();
  for (const parcel of content.parcels) {
    const key = getParcelKey(parcel.snapshot);
    const first = parcelsByKey.get(key) ?? parcel;
    parcelsByKey.set(key, {
      ...first,
      name: first.name ?? parcel.name,
      lot: first.lot ?? parcel.lot,
    });
    mergedIds.set(parcel.id, first.id);
  }
  const cornerRecords = content.cornerRecords.map((record) => ({
    ...record,
    itemId: mergedIds.get(record.itemId) ?? record.itemId,
  }));
  return { ...content, parcels: [...parcelsByKey.values()], cornerRecords };
}
