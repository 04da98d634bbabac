import { interpolatePosition, projectOntoSegment } from '../geometry/segment-projection';
import type { BoundaryLocation, LocatePosition } from './boundary-locator';

const TOLERANCE_M = 0.001;

/**
 * No position between `start` and `end` is farther than this from the boundary, because the distance
 * to the one side that is nearest to `start` is greatest at one of the two.
 */
function computeDistanceLimit(start: BoundaryLocation, end: BoundaryLocation): number {
  const { ring, sideIndex } = start;
  const { distance } = projectOntoSegment(end.position, ring[sideIndex], ring[sideIndex + 1]);
  return Math.max(start.distance, distance);
}

/**
 * The position between `from` and `to` that is farthest from the boundary, found by bisection. Null
 * when none is farther than `minDistanceM`, which must be at least the distance of both ends.
 */
export function findFarthestLocation(
  from: BoundaryLocation,
  to: BoundaryLocation,
  minDistanceM: number,
  locatePosition: LocatePosition,
): BoundaryLocation | null {
  const limitM = Math.min(computeDistanceLimit(from, to), computeDistanceLimit(to, from));
  if (limitM <= minDistanceM + TOLERANCE_M) {
    return null;
  }
  const middle = locatePosition(interpolatePosition(from.position, to.position, 0.5));
  let farthest = middle.distance > minDistanceM ? middle : null;
  for (const end of [from, to]) {
    const thresholdM = farthest?.distance ?? minDistanceM;
    farthest = findFarthestLocation(end, middle, thresholdM, locatePosition) ?? farthest;
  }
  return farthest;
}
