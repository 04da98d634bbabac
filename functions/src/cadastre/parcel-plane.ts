import type { MultiPolygon, Position } from '@/domain/geometry/geometry-types';
import { mapRings, toLatLon } from '@/domain/geometry/positions';
import { createLocalPlane } from '@/domain/positioning/local-plane';

/**
 * Returns a function that projects a geometry in degrees to metres from the first vertex of
 * `originGeometry`. Adjacent parcels can be in different national grids, but share this plane.
 */
export function createPlaneProjector(
  originGeometry: MultiPolygon,
): (geometry: MultiPolygon) => MultiPolygon {
  const { projectPoint } = createLocalPlane(toLatLon(originGeometry.coordinates[0][0][0]));
  function projectPosition(position: Position): Position {
    const { eastM, northM } = projectPoint(toLatLon(position));
    return [eastM, northM];
  }
  return (geometry) => mapRings(geometry, (ring) => ring.map(projectPosition));
}
