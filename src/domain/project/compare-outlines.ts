import { computeBoundary } from '../geometry/boundary';
import type { Outline } from '../geometry/geometry-types';

/** About 1 cm, which is above the rounding of stored coordinates and below any real change. */
const TOLERANCE_DEG = 1e-7;

/** Ignores the start vertex and direction of each ring, which a source may vary between requests. */
export function hasOutlineChanged(savedOutline: Outline, currentOutline: Outline): boolean {
  const savedCorners = computeBoundary(savedOutline).corners;
  const currentCorners = computeBoundary(currentOutline).corners;
  return (
    savedCorners.length !== currentCorners.length ||
    savedCorners.some(
      ({ lat, lon }, index) =>
        Math.abs(lat - currentCorners[index].lat) > TOLERANCE_DEG ||
        Math.abs(lon - currentCorners[index].lon) > TOLERANCE_DEG,
    )
  );
}
