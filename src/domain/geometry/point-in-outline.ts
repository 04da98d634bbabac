import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import type { Outline, LatLon } from './geometry-types';
import { toLonLatPosition } from './positions';

/** A point on the boundary is inside; a point in a hole is outside. */
export function isPointInOutline(point: LatLon, { geometry }: Pick<Outline, 'geometry'>): boolean {
  return booleanPointInPolygon(toLonLatPosition(point), geometry);
}
