import type { CountryCode } from '../country/country-code';
import type { GridPoint } from '../geometry/geometry-types';

export interface GridAxis {
  /** The name that the country's surveyors write. Label a field with `gridAxes.<direction>`. */
  name: string;
  /** The direction in which the written value increases. */
  direction: 'east' | 'north' | 'west' | 'south';
  coordinate: keyof GridPoint;
}

/** Both axes, in the order in which the country's surveyors write them. */
export type GridAxes = readonly [GridAxis, GridAxis];

function createEastAxis(name: string): GridAxis {
  return { name, direction: 'east', coordinate: 'easting' };
}

function createNorthAxis(name: string): GridAxis {
  return { name, direction: 'north', coordinate: 'northing' };
}

const E_N_AXES: GridAxes = [createEastAxis('E'), createNorthAxis('N')];
const N_E_AXES: GridAxes = [createNorthAxis('N'), createEastAxis('E')];
const X_EAST_AXES: GridAxes = [createEastAxis('X'), createNorthAxis('Y')];
const X_NORTH_AXES: GridAxes = [createNorthAxis('X'), createEastAxis('Y')];
const KROVAK_AXES: GridAxes = [
  { name: 'Y', direction: 'west', coordinate: 'easting' },
  { name: 'X', direction: 'south', coordinate: 'northing' },
];

const AXES_BY_COUNTRY: Record<CountryCode, GridAxes> = {
  BE: X_EAST_AXES,
  CH: E_N_AXES,
  CZ: KROVAK_AXES,
  DE: [createEastAxis('Ost'), createNorthAxis('Nord')],
  EE: X_NORTH_AXES,
  ES: X_EAST_AXES,
  FI: N_E_AXES,
  FR: X_EAST_AXES,
  GB: E_N_AXES,
  HR: E_N_AXES,
  IE: E_N_AXES,
  IT: [createNorthAxis('Nord'), createEastAxis('Est')],
  LT: X_NORTH_AXES,
  LU: [createEastAxis('Est'), createNorthAxis('Nord')],
  LV: X_NORTH_AXES,
  NL: X_EAST_AXES,
  NO: N_E_AXES,
  PL: X_NORTH_AXES,
  PT: [createEastAxis('M'), createNorthAxis('P')],
  RO: X_NORTH_AXES,
  SI: E_N_AXES,
  SK: KROVAK_AXES,
};

export function getGridAxes(countryCode: CountryCode): GridAxes {
  return AXES_BY_COUNTRY[countryCode];
}

/** The value of `point` as it is written on `axis`: Czech and Slovak values are negated. */
export function getAxisValue(point: GridPoint, axis: GridAxis): number {
  const isNegated = axis.direction === 'west' || axis.direction === 'south';
  return isNegated ? -point[axis.coordinate] : point[axis.coordinate];
}

/** Countries whose plans follow the geodetic convention: X along the meridian, Y across it. */
// prettier-ignore
const X_NORTH_COUNTRIES: readonly CountryCode[] = [
  'CH', 'CZ', 'EE', 'FI', 'HR', 'LT', 'LU', 'LV', 'NO', 'PL', 'RO', 'SI', 'SK',
];

/** The coordinate that a value labelled X or Y is in the country's convention. */
export function getCartesianCoordinate(
  letter: 'x' | 'y',
  countryCode: CountryCode,
): keyof GridPoint {
  return (letter === 'x') === X_NORTH_COUNTRIES.includes(countryCode) ? 'northing' : 'easting';
}
