import proj4 from 'proj4';
import type { GridPoint, LatLon, Position } from './geometry-types';
import { toGridPoint, toGridPosition, toLatLon, toLonLatPosition } from './positions';

/** Converts between degrees and a plane in metres. */
export interface PlaneConverter {
  convertToGrid(point: LatLon): GridPoint;
  convertToWgs84(point: GridPoint): LatLon;
}

/**
 * An equal-area plane with `origin` at (0, 0) and true north up, for planar geometry where there
 * is no national grid. Within 10 km of `origin`, lengths are correct to 1 part in a million.
 */
export function createLocalConverter(origin: LatLon): PlaneConverter {
  const projection = proj4(`+proj=laea +lat_0=${origin.lat} +lon_0=${origin.lon} +ellps=GRS80`);
  return {
    convertToGrid: (point) => toGridPoint(projection.forward(toLonLatPosition(point))),
    convertToWgs84: (point) => toLatLon(projection.inverse(toGridPosition(point))),
  };
}

/** Projects `[lon, lat]` positions to metres east and north of the first. */
export function projectToLocalPlane(positions: readonly Position[]): Position[] {
  if (positions.length === 0) {
    return [];
  }
  const converter = createLocalConverter(toLatLon(positions[0]));
  return positions.map((position) => toGridPosition(converter.convertToGrid(toLatLon(position))));
}
