import { z } from 'zod';
import { isInEurope } from '../country/country-bounds';
import { rejectCoordinate, type CoordinateErrorReason } from '../geodesy/coordinate-error';
import { formatDecimal } from '../geodesy/format-coordinate';
import { getAxisValue } from '../geodesy/grid-axes';
import type { ReadGridFile } from '../geodesy/grid-converter';
import type { Grid } from '../geodesy/grids';
import { parseAngle } from '../geodesy/parse-angle';
import {
  parseCoordinate,
  parseValuePairs,
  type ParsedCoordinate,
  type ValidCoordinate,
} from '../geodesy/parse-coordinate';
import { parseAngleField, removeTrailingSeparator } from '../geodesy/parse-coordinate-fields';
import { parseGridValue } from '../geodesy/parse-grid-value';
import type { LatLon } from '../geometry/geometry-types';
import type { CoordinateSystem } from '../preferences';
import { findCoordinateMatches } from './find-coordinate-matches';

/** Latitude and longitude, or a grid's two axes in their written order. */
export const COORDINATE_FIELD_NAMES = ['first', 'second'] as const;
type FieldName = (typeof COORDINATE_FIELD_NAMES)[number];
type CoordinateFields = Record<FieldName, string>;

/** The choices above the fields. */
export interface CoordinateFormOptions {
  system: CoordinateSystem;
  /** Also the zone of a grid pair that is pasted while `system` is `wgs84`. */
  grid: Grid;
}

/** An error without `fieldName` concerns both values, and is shown below the second. */
type FormReading = ParsedCoordinate & { fieldName?: FieldName };

const DEGREE_AXES = ['lat', 'lon'] as const;

/** The coordinate of a first field that holds both values; null when it holds one or none. */
export function parsePastedCoordinate(text: string, grid: Grid): ValidCoordinate | null {
  // `51 30` and `77 000` could also be divided into two angles.
  const valueText = removeTrailingSeparator(text);
  if (parseAngle(valueText).kind === 'angle' || parseGridValue(valueText, grid.countryCode)) {
    return null;
  }
  const coordinate = parseCoordinate(text, grid.countryCode);
  // `51 75` is a latitude with too many minutes.
  const isIntegerDegrees = coordinate.kind === 'wgs84' && /^[\d ]+$/.test(valueText);
  return coordinate.kind === 'invalid' || isIntegerDegrees ? null : coordinate;
}

function parseDegreeFields({ first, second }: CoordinateFields): FormReading {
  const lat = parseAngleField(first, 'lat');
  if (lat.kind === 'invalid') {
    return { ...lat, fieldName: 'first' };
  }
  const lon = parseAngleField(second, 'lon');
  return lon.kind === 'invalid' ? lon : { kind: 'wgs84', lat: lat.value, lon: lon.value };
}

function parseGridFields(fields: CoordinateFields, { countryCode, epsgCode }: Grid): FormReading {
  const first = removeTrailingSeparator(fields.first);
  const second = removeTrailingSeparator(fields.second);
  // `291900,92500` is a pair, unless a second value shows that its comma is a decimal one.
  const pair = second === '' && parseCoordinate(first, countryCode);
  if (pair && pair.kind === 'grid') {
    return pair;
  }
  const fieldName = COORDINATE_FIELD_NAMES.find(
    (name) => !parseGridValue({ first, second }[name], countryCode),
  );
  if (fieldName) {
    const isEmpty = fields[fieldName].trim() === '';
    return { ...rejectCoordinate(isEmpty ? 'empty' : 'unrecognised'), fieldName };
  }
  const coordinate = parseValuePairs([[first, second]], countryCode);
  if (coordinate.kind === 'wgs84' && isInEurope(coordinate)) {
    return rejectCoordinate('degrees-in-grid-fields');
  }
  return coordinate.kind === 'grid' && coordinate.epsgCodes.includes(epsgCode)
    ? { ...coordinate, epsgCodes: [epsgCode] }
    : rejectCoordinate('outside-grid');
}

function parseFields(
  fields: CoordinateFields,
  { system, grid }: CoordinateFormOptions,
): FormReading {
  return (
    parsePastedCoordinate(fields.first, grid) ??
    (system === 'national' ? parseGridFields(fields, grid) : parseDegreeFields(fields))
  );
}

/** An asynchronous schema that yields the point. `describeError` translates an error's reason. */
export function createCoordinateFormSchema(
  options: CoordinateFormOptions,
  readGridFile: ReadGridFile,
  describeError: (reason: CoordinateErrorReason) => string,
): z.ZodType<LatLon, CoordinateFields> {
  return z.object({ first: z.string(), second: z.string() }).transform(async (fields, context) => {
    function addIssue(reason: CoordinateErrorReason, fieldName: FieldName = 'second'): never {
      context.addIssue({ code: 'custom', message: describeError(reason), path: [fieldName] });
      return z.NEVER;
    }
    const reading = parseFields(fields, options);
    if (reading.kind === 'invalid') {
      return addIssue(reading.reason, reading.fieldName);
    }
    const matches = await findCoordinateMatches(reading, options.grid, readGridFile);
    return matches.length > 0 ? matches[0].point : addIssue('outside-grid');
  });
}

/** A valid value for a field's placeholder: the centre of the grid, or `mapCenter` in degrees. */
export function getFieldExample(
  fieldIndex: number,
  { system, grid }: CoordinateFormOptions,
  mapCenter: LatLon,
): string {
  if (system === 'wgs84') {
    return formatDecimal(mapCenter[DEGREE_AXES[fieldIndex]], 6);
  }
  const [west, south, east, north] = grid.bounds;
  const gridCenter = { easting: (west + east) / 2, northing: (south + north) / 2 };
  return formatDecimal(getAxisValue(gridCenter, grid.axes[fieldIndex]), 2);
}
