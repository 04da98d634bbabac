import proj4 from 'proj4';
import type { GridPoint } from '../geometry/geometry-types';
import { toGridPosition } from '../geometry/positions';
import type { InvalidCoordinate } from './coordinate-error';
import { getGrid } from './grids';
import { parseGridReference } from './parse-grid-reference';

/** TM75 / Irish Grid (EPSG:29903). Its datum shift is accurate to 1 m, like the finest reference. */
const IRISH_GRID_DEFINITION =
  '+proj=tmerc +lat_0=53.5 +lon_0=-8 +k=1.000035 +x_0=200000 +y_0=250000 +ellps=mod_airy +towgs84=482.5,-130.6,564.6,-1.042,-0.214,-0.631,8.15';
const ITM_EPSG_CODE = 2157;
const IRISH_GRID_REFERENCE = /^(?:(?:irish )?grid ref[a-z]*[.: ]+)?([a-hj-z] ?\d[\d ,]*)$/;
/** The 25 Irish squares are lettered and placed like those of the first British block. */
const FIRST_BRITISH_BLOCK = 'S';

/**
 * Reads a lower-case reference such as `n 12 45` as the south-west corner of its square, in Irish
 * Transverse Mercator. Returns null when `text` does not have that form.
 */
export function parseIrishGridReference(text: string): GridPoint | InvalidCoordinate | null {
  const reference = IRISH_GRID_REFERENCE.exec(text)?.[1];
  const point = reference ? parseGridReference(FIRST_BRITISH_BLOCK + reference) : null;
  if (!point || 'reason' in point) {
    return point;
  }
  const lonLat = proj4(IRISH_GRID_DEFINITION).inverse(toGridPosition(point));
  const [easting, northing] = proj4(getGrid('IE', ITM_EPSG_CODE).definition).forward(lonLat);
  return { easting: Math.round(easting), northing: Math.round(northing) };
}
