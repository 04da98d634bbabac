import { expandBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { LatLon, Position, Outline } from '../geometry/geometry-types';
import { toLatLon, toLonLatPosition } from '../geometry/positions';
import type { Drawing } from '../project/entities';
import { createScreenProjection, getMetresPerPixel, type Viewport } from './viewport';

const SNAP_RADIUS_PX = 22;

export function listSnapTargets(
  outlines: readonly Outline[],
  drawings: readonly Drawing[],
): Position[] {
  return [
    ...outlines.flatMap(({ geometry }) => geometry.coordinates.flat(2)),
    ...drawings.flatMap(({ points, holes }) => [points, ...holes].flat().map(toLonLatPosition)),
  ];
}

/** Returns the nearest `[lon, lat]` target within `SNAP_RADIUS_PX` of `point`, or `point`. */
export function snapPoint(point: LatLon, targets: readonly Position[], viewport: Viewport): LatLon {
  const searchBox = expandBoundingBox(
    [point.lon, point.lat, point.lon, point.lat],
    SNAP_RADIUS_PX * getMetresPerPixel(viewport),
  );
  const candidates = targets.filter((target) => isInBoundingBox(target, searchBox)).map(toLatLon);
  const projectToScreen = createScreenProjection(viewport);
  const origin = projectToScreen(point);
  let nearest = { point, distancePx: SNAP_RADIUS_PX };
  for (const candidate of candidates) {
    const { x, y } = projectToScreen(candidate);
    const distancePx = Math.hypot(x - origin.x, y - origin.y);
    if (distancePx < nearest.distancePx) {
      nearest = { point: candidate, distancePx };
    }
  }
  return nearest.point;
}
