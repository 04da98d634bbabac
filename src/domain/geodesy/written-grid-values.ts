import type { CountryCode } from '../country/country-code';
import type { GridPoint } from '../geometry/geometry-types';
import { listGrids, type Grid } from './grids';

export interface GridMatch {
  point: GridPoint;
  /** The grids whose bounds contain the point. The values alone do not identify a zone. */
  grids: Grid[];
}

const ZONE_PREFIX_UNIT_M = 1_000_000;
const MIN_LAND_COORDINATE_M = 1000;
const MAX_ANGLE_DEG = 360;

/** Only Portugal's grid has its origin on land; in the others, land is over 1 km from each axis. */
export function isPlausibleGridValue(value: number, countryCode: CountryCode): boolean {
  return countryCode === 'PT' || Math.abs(value) >= MIN_LAND_COORDINATE_M;
}

/** False also for a pair that is small enough to be degrees. */
export function arePlausibleGridValues(values: number[], countryCode: CountryCode): boolean {
  return (
    values.every((value) => isPlausibleGridValue(value, countryCode)) &&
    values.some((value) => Math.abs(value) > MAX_ANGLE_DEG)
  );
}

/**
 * Converts a value as people write it to the stored one: S-JTSK values may have either sign, and a
 * German easting may start with its zone number. Returns null outside the grid's bounds.
 */
function resolveGridValue(
  writtenValue: number,
  coordinate: keyof GridPoint,
  { bounds, eastingPrefix = 0 }: Grid,
): number | null {
  const min = coordinate === 'easting' ? bounds[0] : bounds[1];
  const max = coordinate === 'easting' ? bounds[2] : bounds[3];
  let value = max < 0 ? -Math.abs(writtenValue) : writtenValue;
  if (coordinate === 'easting' && value > max) {
    value -= eastingPrefix * ZONE_PREFIX_UNIT_M;
  }
  return value >= min && value <= max ? value : null;
}

/** Resolves a written point in each of `grids`; null when it is outside all of them. */
export function matchGridPoint(writtenPoint: GridPoint, grids: readonly Grid[]): GridMatch | null {
  let match: GridMatch | null = null;
  for (const grid of grids) {
    const easting = resolveGridValue(writtenPoint.easting, 'easting', grid);
    const northing = resolveGridValue(writtenPoint.northing, 'northing', grid);
    if (easting !== null && northing !== null) {
      match ??= { point: { easting, northing }, grids: [] };
      match.grids.push(grid);
    }
  }
  return match;
}

/** The grids in which the size of a value tells an easting from a northing. */
export function listGridsWithDistinctAxes(countryCode: CountryCode): Grid[] {
  return listGrids(countryCode).filter(({ bounds: [west, south, east, north] }) => {
    const centralEasting = (west + east) / 2;
    return centralEasting < south || centralEasting > north;
  });
}
