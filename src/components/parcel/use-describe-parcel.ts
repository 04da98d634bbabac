import { useFormatters } from '@/application/core/use-preferences';
import type { ParcelSummary } from '@/domain/parcel/parcel';

/** Returns a function that writes a parcel's locality and area on one line. */
export function useDescribeParcel(): (parcel: ParcelSummary) => string {
  const { formatArea } = useFormatters();
  return ({ locality, areaM2 }) => [locality, formatArea(areaM2)].filter(Boolean).join(' · ');
}
