import { findCountryAtPoint } from '../country/find-country';
import { expandBoundingBox, isInBoundingBox, mergeBoundingBoxes } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import type { Drawing } from '../project/entities';

export type PositionWarning = 'far-from-project' | 'outside-countries';

const MAX_PROJECT_DISTANCE_M = 20_000;

/**
 * Swapped columns, a wrong zone and a local site grid all give valid coordinates, so only their
 * position reveals them. `itemBoundingBoxes` are those of the project's parcels and drawings.
 */
export function findPositionWarning(
  drafts: readonly Pick<Drawing, 'points'>[],
  itemBoundingBoxes: readonly BoundingBox[],
): PositionWarning | null {
  if (itemBoundingBoxes.length === 0) {
    const isCovered = drafts.every(({ points }) => findCountryAtPoint(points[0]) !== null);
    return isCovered ? null : 'outside-countries';
  }
  const vicinity = expandBoundingBox(mergeBoundingBoxes(itemBoundingBoxes), MAX_PROJECT_DISTANCE_M);
  const isNear = drafts.every(({ points }) =>
    points.every((point) => isInBoundingBox(toLonLatPosition(point), vicinity)),
  );
  return isNear ? null : 'far-from-project';
}
