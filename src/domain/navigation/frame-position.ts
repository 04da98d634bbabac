import { computePointsBoundingBox, expandBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';

const MARGINS_M = [15, 30, 60, 120, 250, 500, 1000];
/** Four decimals of a degree are about 10 m. */
const COARSE_DECIMAL_COUNT = 4;

/**
 * Moves each edge of `subject` outwards until the box contains `position`. The edges move in steps,
 * so that a map does not follow every fix. Returns null when `position` is more than 1 km away.
 */
export function framePosition(subject: BoundingBox, { lat, lon }: LatLon): BoundingBox | null {
  const frames = MARGINS_M.map((marginM) => expandBoundingBox(subject, marginM));
  const westFrame = frames.find(([west]) => west <= lon);
  const southFrame = frames.find(([, south]) => south <= lat);
  const eastFrame = frames.find(([, , east]) => east >= lon);
  const northFrame = frames.find(([, , , north]) => north >= lat);
  return westFrame && southFrame && eastFrame && northFrame
    ? [westFrame[0], southFrame[1], eastFrame[2], northFrame[3]]
    : null;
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
