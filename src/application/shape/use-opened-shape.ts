import { getParcelKey, type Parcel } from '@/domain/parcel/parcel';
import { createLookedUpShape, createParcelShape, type ParcelShape } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';
import type { OpenedParcel } from '../parcel/open-parcel';
import { useProjectQuery } from '../project/use-project-query';

/** A saved outline changes only through "Check for changes", but a lookup's neighbours are newer. */
function mergeRelations(snapshot: Parcel, lookedUp: Parcel): Parcel {
  const { neighbourStatus, neighbourIds, overlappingIds } = lookedUp;
  // A shared boundary refers to the vertices of the outline that it came with.
  const isSameOutline = JSON.stringify(snapshot.geometry) === JSON.stringify(lookedUp.geometry);
  const relatedParcels = isSameOutline
    ? lookedUp.relatedParcels
    : lookedUp.relatedParcels.map((related) => ({ ...related, sharedBoundary: undefined }));
  return { ...snapshot, neighbourStatus, neighbourIds, overlappingIds, relatedParcels };
}

/**
 * Follows the open parcel's project item as it is saved or refreshed. A parcel that was opened from
 * a project closes when its item is deleted.
 */
export function useOpenedShape(opened: OpenedParcel | null): ParcelShape | null {
  const { savedParcels } = useServices();
  const { data } = useProjectQuery(
    ['opened-parcel', opened && getParcelKey(opened.parcel), opened?.item?.id],
    async () => {
      if (opened?.item) {
        return savedParcels.getParcel(opened.item.id);
      }
      return opened && savedParcels.findByReference(opened.parcel);
    },
  );
  // React Compiler skips a hook that has this as a destructuring default, and every render of the
  // map would then compute the boundary again.
  const item = data === undefined ? opened?.item : data;
  if (!opened || (opened.item && !item)) {
    return null;
  }
  if (!item) {
    return createLookedUpShape(opened.parcel, null);
  }
  if (opened.isItemRequested) {
    return createParcelShape(item.snapshot, item);
  }
  return createLookedUpShape(
    opened.item ? item.snapshot : mergeRelations(item.snapshot, opened.parcel),
    item,
  );
}
