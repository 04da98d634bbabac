import proj4 from 'proj4';
import { findEpsgCode, GEOGRAPHIC_CODES } from '../formats/crs-name';
import { createUnsupportedCrsError, listGridsByEpsgCode, type Grid } from '../geodesy/grids';
import type { LatLon, Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { isFinitePosition, toLatLon } from '../geometry/positions';
import { HORIZONTAL_CODES, OLDER_DATUMS, PROJECTIONS } from './epsg-codes';
import { abbreviateValue } from './imported-shape';

/** The CRS of a file. One without grids and without `convertToDegrees` is unsupported. */
export interface FileCrs {
  name: string;
  /** The app's grids that have the same coordinates. */
  grids: readonly Grid[];
  /** For a position in none of `grids`. Returns null where the position is not valid. */
  convertToDegrees?: (position: Position) => LatLon | null;
}

const MAX_ROUND_TRIP_ERROR_M = 0.01;

function readDegrees(position: Position): LatLon | null {
  return Math.abs(position[0]) <= 180 && Math.abs(position[1]) <= 90 ? toLatLon(position) : null;
}

export const DEGREES_CRS = { name: 'WGS84', grids: [], convertToDegrees: readDegrees };

/** `definition` is a proj4 string or WKT, and must need no datum shift. */
export function createProjectedCrs(name: string, definition: string): FileCrs {
  const { forward, inverse } = proj4(definition);

  // Far outside its area, a projection returns null or degrees that do not project back.
  function convertToDegrees(position: Position): LatLon | null {
    const degrees: Position | null = isFinitePosition(position) ? inverse(position) : null;
    const point = degrees && readDegrees(degrees);
    const roundTripPosition = point && forward(degrees);
    return roundTripPosition &&
      computePlanarDistance(position, roundTripPosition) <= MAX_ROUND_TRIP_ERROR_M
      ? point
      : null;
  }

  return { name, grids: [], convertToDegrees };
}

export function resolveEpsgCode(declaredCode: number): FileCrs {
  if (GEOGRAPHIC_CODES.includes(declaredCode)) {
    return DEGREES_CRS;
  }
  const epsgCode = HORIZONTAL_CODES.get(declaredCode) ?? declaredCode;
  const grids = listGridsByEpsgCode(epsgCode);
  const projection = PROJECTIONS.get(epsgCode);
  if (projection) {
    return { ...createProjectedCrs(projection.name, projection.definition), grids };
  }
  const datum = OLDER_DATUMS.find(({ codes }) => codes.includes(epsgCode));
  return { name: datum ? `${datum.name} (EPSG:${epsgCode})` : `EPSG:${epsgCode}`, grids };
}

/** The name of the older datum that `text` mentions. */
export function findOlderDatumName(text: string): string | undefined {
  return OLDER_DATUMS.find(({ pattern }) => pattern.test(text))?.name;
}

export function resolveCrsName(crsName: string): FileCrs {
  const epsgCode = findEpsgCode(crsName);
  return epsgCode === null
    ? { name: findOlderDatumName(crsName) ?? abbreviateValue(crsName), grids: [] }
    : resolveEpsgCode(epsgCode);
}

export function assertSupportedCrs({ name, grids, convertToDegrees }: FileCrs): void {
  if (grids.length === 0 && !convertToDegrees) {
    throw createUnsupportedCrsError(name);
  }
}
