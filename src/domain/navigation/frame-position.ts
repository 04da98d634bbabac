import { expandBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';

const MARGINS_M = [15, 30, 60, 120, 250, 500, 1000];

/**
 * Expands `subject` until it contains `position`, in steps, so that a map does not move with every
 * fix. Returns null when `position` is more than 1 km away.
 */
export function framePosition(subject: BoundingBox, position: LatLon): BoundingBox | null {
  const frames = MARGINS_M.map((marginM) => expandBoundingBox(subject, marginM));
  return frames.find((frame) => isInBoundingBox(toLonLatPosition(position), frame)) ?? null;
}
