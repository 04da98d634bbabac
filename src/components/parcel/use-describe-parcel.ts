import { useFormatters } from '@/application/core/use-preferences';
import type { ParcelSummary } from '@/domain/parcel/parcel';
import { joinParts } from '@/domain/report/table';

/** Returns a function that writes a parcel's locality and area on one line. */
export function useDescribeParcel(): (parcel: ParcelSummary) => string {
  const { formatArea } = useFormatters();
  return ({ locality, areaM2 }) => joinParts([locality, formatArea(areaM2)]);
}
