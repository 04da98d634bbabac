import { getCountryBoundingBox } from '../country/country-bounds';
import { COUNTRY_CODES, type CountryCode } from '../country/country-code';
import { AppError } from '../errors/app-error';
import { expandBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { toLonLatPosition } from '../geometry/positions';
import { getGridAxes, type GridAxes } from './grid-axes';
import { GRID_DEFINITIONS, type GridDefinition } from './grid-definitions';

export interface Grid extends GridDefinition {
  countryCode: CountryCode;
  zone: BoundingBox;
  axes: GridAxes;
}

/** Identifies a grid: Czechia and Slovakia share an EPSG code but not the datum shift. */
export type GridReference = Pick<Grid, 'countryCode' | 'epsgCode'>;

const DEFAULT_ZONE_MARGIN_M = 20_000;

function createGrids(countryCode: CountryCode): Grid[] {
  const zone = expandBoundingBox(getCountryBoundingBox(countryCode), DEFAULT_ZONE_MARGIN_M);
  const axes = getGridAxes(countryCode);
  return GRID_DEFINITIONS[countryCode].map((grid) => ({ countryCode, zone, axes, ...grid }));
}

const GRIDS_BY_COUNTRY = new Map(COUNTRY_CODES.map((code) => [code, createGrids(code)]));

/** The options of a zone picker. Every supported country has at least one. */
export function listGrids(countryCode: CountryCode): readonly Grid[] {
  return GRIDS_BY_COUNTRY.get(countryCode) ?? [];
}

export function findGrid(countryCode: CountryCode, epsgCode: number): Grid | null {
  return (
    listGrids(countryCode).find(
      (grid) => grid.epsgCode === epsgCode || grid.equivalentEpsgCodes?.includes(epsgCode),
    ) ?? null
  );
}

export function createUnsupportedCrsError(name: string): AppError {
  return new AppError('crs-unsupported', `CRS name="${name}" is not supported`, {
    details: { name },
  });
}

/** Throws `crs-unsupported` when `epsgCode` is not a grid of the country. */
export function getGrid(countryCode: CountryCode, epsgCode: number): Grid {
  const grid = findGrid(countryCode, epsgCode);
  if (!grid) {
    throw createUnsupportedCrsError(`EPSG:${epsgCode}`);
  }
  return grid;
}

/** The grid in which land at `point` is measured; null where none applies, as in the Azores. */
export function selectGrid(countryCode: CountryCode, point: LatLon): Grid | null {
  const position = toLonLatPosition(point);
  return listGrids(countryCode).find((grid) => isInBoundingBox(position, grid.zone)) ?? null;
}

/** The grids that have `epsgCode`, which several countries can share. */
export function listGridsByEpsgCode(epsgCode: number): Grid[] {
  return COUNTRY_CODES.flatMap((countryCode) => findGrid(countryCode, epsgCode) ?? []);
}
