import { expandBoundingBox, mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { MIN_TILE_ZOOMS } from '@/domain/tiles/tile-layers';
import type { SavedParcelSummary } from '../project/repositories';
import type { Services } from '../services';
import type { MapCamera } from './map-camera';
import type { ProjectFocus } from './map-link';

/** Shows a parcel with neighbours of its own size, at a zoom at which they can be tapped. */
export function createParcelSurroundingsCamera({
  boundingBox,
  areaM2,
}: Pick<SavedParcelSummary, 'boundingBox' | 'areaM2'>): MapCamera {
  return {
    boundingBox: expandBoundingBox(boundingBox, Math.sqrt(areaM2)),
    minZoom: MIN_TILE_ZOOMS.outlines,
  };
}

/**
 * Frames the whole project or, for adding parcels, the surroundings of its newest parcel. Resolves
 * to null for a project without parcels and drawings.
 */
export async function loadProjectCamera(
  { projects, savedParcels }: Pick<Services, 'projects' | 'savedParcels'>,
  { projectId, isAddingParcels }: ProjectFocus,
): Promise<MapCamera | null> {
  const newestParcel = (await savedParcels.listSummaries(projectId)).at(-1);
  if (isAddingParcels && newestParcel) {
    return createParcelSurroundingsCamera(newestParcel);
  }
  const itemBoxes = await projects.listItemBoundingBoxes(projectId);
  return itemBoxes.length > 0 ? { boundingBox: mergeBoundingBoxes(itemBoxes) } : null;
}
