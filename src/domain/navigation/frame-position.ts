import {
  computePointsBoundingBox,
  expandBoundingBox,
  isInBoundingBox,
} from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';

const MARGINS_M = [15, 30, 60, 120, 250, 500, 1000];
/** Four decimals of a degree are about 10 m. */
const COARSE_DECIMAL_COUNT = 4;

/**
 * Expands `subject` until it contains `position`, in steps, so that a map does not move with every
 * fix. Returns null when `position` is more than 1 km away.
 */
export function framePosition(subject: BoundingBox, position: LatLon): BoundingBox | null {
  const frames = MARGINS_M.map((marginM) => expandBoundingBox(subject, marginM));
  return frames.find((frame) => isInBoundingBox(toLonLatPosition(position), frame)) ?? null;
}

/** The box of the marked corners or, before the first one, of the coarsely rounded position. */
export function computeWalkExtent(
  points: readonly LatLon[],
  position: LatLon | null,
): BoundingBox | null {
  if (points.length > 0) {
    return computePointsBoundingBox(points);
  }
  const roundDegrees = (degrees: number): number => Number(degrees.toFixed(COARSE_DECIMAL_COUNT));
  return (
    position &&
    computePointsBoundingBox([{ lat: roundDegrees(position.lat), lon: roundDegrees(position.lon) }])
  );
}
