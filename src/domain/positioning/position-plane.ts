import type { MultiPolygon, Position } from '../geometry/geometry-types';
import { mapRings, toLatLon, toLonLatPosition } from '../geometry/positions';
import { createLocalPlane } from './local-plane';

/** Converts between `[lon, lat]` and `[eastM, northM]`. */
interface PositionPlane {
  projectPosition(position: Position): Position;
  unprojectPosition(position: Position): Position;
  projectGeometry(geometry: MultiPolygon): MultiPolygon;
}

/** `createLocalPlane` for positions. Parcels in different national grids can share it. */
export function createPositionPlane(origin: Position): PositionPlane {
  const { projectPoint, unprojectOffset } = createLocalPlane(toLatLon(origin));
  function projectPosition(position: Position): Position {
    const { eastM, northM } = projectPoint(toLatLon(position));
    return [eastM, northM];
  }
  return {
    projectPosition,
    unprojectPosition: ([eastM, northM]) => toLonLatPosition(unprojectOffset({ eastM, northM })),
    projectGeometry: (geometry) => mapRings(geometry, (ring) => ring.map(projectPosition)),
  };
}
