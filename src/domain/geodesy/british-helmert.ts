import proj4 from 'proj4';
import type { Position } from '../geometry/geometry-types';
import { getGrid } from './grids';

/** The parameters of EPSG:1314, which is up to 5 m from the official OSTN15 transformation. */
const HELMERT_PARAMETERS = '446.448,-125.157,542.06,0.15,0.247,0.842,-20.489';

/** Converts between the National Grid and the degrees of a service that does not use OSTN15. */
export interface HelmertProjection {
  /** `[lon, lat]` to `[easting, northing]`. */
  projectPosition(position: Position): Position;
  /** `[easting, northing]` to `[lon, lat]`. */
  unprojectPosition(gridPosition: Position): Position;
}

export function createHelmertProjection(): HelmertProjection {
  const { definition } = getGrid('GB', 27700);
  const { forward, inverse } = proj4(`${definition} +towgs84=${HELMERT_PARAMETERS}`);
  return {
    // Each direction assumes a height of 0 on its own ellipsoid, so a round trip moves a point by
    // about 4 mm. Subtracting that error gives the exact inverse of `unprojectPosition`.
    projectPosition(position) {
      const estimate = forward(position);
      const roundTrip = forward(inverse(estimate));
      return [2 * estimate[0] - roundTrip[0], 2 * estimate[1] - roundTrip[1]];
    },
    unprojectPosition: (gridPosition) => inverse(gridPosition),
  };
}
