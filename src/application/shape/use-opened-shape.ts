import { createParcelShape, type ParcelShape } from '@/domain/shape/shape';
import { getParcelKey } from '@/domain/parcel/parcel';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import type { OpenedParcel } from '../parcel/open-parcel';

/**
 * Follows the open parcel's project item as it is saved or refreshed. A parcel that was opened from
 * a project closes when its item is deleted or its account signs out.
 */
export function useOpenedShape(opened: OpenedParcel | null): ParcelShape | null {
  const { savedParcels } = useServices();
  const { data: item = opened?.item ?? null } = useProjectQuery(
    ['opened-parcel', opened && getParcelKey(opened.parcel), opened?.item?.id],
    async () => {
      if (opened?.item) {
        return savedParcels.getParcel(opened.item.id);
      }
      return opened && savedParcels.findByReference(opened.parcel);
    },
  );
  if (!opened || (opened.item && !item)) {
    return null;
  }
  if (!item || opened.item) {
    return createParcelShape(item?.snapshot ?? opened.parcel, item);
  }
  // A saved outline changes only through "Check for changes", but a lookup's neighbours are newer.
  const { neighbourStatus, neighbourIds, overlappingIds, relatedParcels } = opened.parcel;
  const relations = { neighbourStatus, neighbourIds, overlappingIds, relatedParcels };
  return createParcelShape({ ...item.snapshot, ...relations }, item);
}
