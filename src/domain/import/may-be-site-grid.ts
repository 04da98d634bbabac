import { doBoundingBoxesIntersect, expandBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import { toGridPosition } from '../geometry/positions';
import { mayBeLocalPosition } from './grid-misfit';
import type { ImportedShape } from './imported-shape';

/** A site grid is unlikely to land this close to the project's land by chance. */
const MAX_ITEM_DISTANCE_M = 100;

/**
 * True for grid values that are as small as a site grid's, unless the project's land confirms their
 * position. Only Portugal's grid has land there.
 */
export function mayBeSiteGrid(
  shapes: readonly ImportedShape[],
  draftBoundingBoxes: readonly BoundingBox[],
  itemBoundingBoxes: readonly BoundingBox[],
): boolean {
  const hasSmallValues = shapes.some(
    ({ points: [point] }) => 'easting' in point && mayBeLocalPosition(toGridPosition(point)),
  );
  function isNearDraft(itemBox: BoundingBox): boolean {
    const vicinity = expandBoundingBox(itemBox, MAX_ITEM_DISTANCE_M);
    return draftBoundingBoxes.some((draftBox) => doBoundingBoxesIntersect(draftBox, vicinity));
  }
  return hasSmallValues && !itemBoundingBoxes.some(isNearDraft);
}
