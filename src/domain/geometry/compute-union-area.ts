import { computeUnitedArea } from './clip-polygons';
import type { MultiPolygon, Ring } from './geometry-types';

type PolygonalGeometry = MultiPolygon | { type: 'Polygon'; coordinates: Ring[] };

/** The area that at least one of `geometries` covers. They must be in metres of one grid. */
export function computeUnionAreaM2(geometries: readonly PolygonalGeometry[]): number {
  const polygons = geometries.flatMap(({ type, coordinates }) =>
    type === 'Polygon' ? [coordinates] : coordinates,
  );
  return computeUnitedArea(polygons);
}
