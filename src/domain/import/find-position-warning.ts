import { findCountryAtPoint } from '../country/find-country';
import {
  expandBoundingBox,
  getBoundingBoxCenter,
  isInBoundingBox,
  mergeBoundingBoxes,
} from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';

export type PositionWarning = 'far-from-project' | 'outside-countries';

const MAX_PROJECT_DISTANCE_M = 20_000;

/**
 * Swapped columns, a wrong zone and a local site grid all give valid coordinates, so only their
 * position reveals them. `itemBoundingBoxes` are those of the project's parcels and drawings.
 */
export function findPositionWarning(
  draftBoundingBoxes: readonly BoundingBox[],
  itemBoundingBoxes: readonly BoundingBox[],
): PositionWarning | null {
  if (itemBoundingBoxes.length === 0) {
    const isCovered = draftBoundingBoxes.every(
      (box) => findCountryAtPoint(getBoundingBoxCenter(box)) !== null,
    );
    return isCovered ? null : 'outside-countries';
  }
  const vicinity = expandBoundingBox(mergeBoundingBoxes(itemBoundingBoxes), MAX_PROJECT_DISTANCE_M);
  const [west, south, east, north] = mergeBoundingBoxes(draftBoundingBoxes);
  const isNear =
    isInBoundingBox([west, south], vicinity) && isInBoundingBox([east, north], vicinity);
  return isNear ? null : 'far-from-project';
}
