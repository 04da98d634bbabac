import { z } from 'zod';
import { formatDecimal } from '../geodesy/format-coordinate';
import { getAxisValue } from '../geodesy/grid-axes';
import { loadGridConverter, type ReadGridFile } from '../geodesy/grid-converter';
import type { Grid } from '../geodesy/grids';
import {
  parseAngleField,
  parseGridField,
  type ParsedField,
} from '../geodesy/parse-coordinate-fields';
import type { LatLon } from '../geometry/geometry-types';

/** Latitude and longitude, or a grid's two axes in their written order. */
export const COORDINATE_FIELD_NAMES = ['first', 'second'] as const;
export type CoordinateFields<Value> = Record<(typeof COORDINATE_FIELD_NAMES)[number], Value>;

const DEGREE_AXES = ['lat', 'lon'] as const;

// In this module, a null `grid` selects WGS84.

function parseCoordinateField(text: string, fieldIndex: number, grid: Grid | null): ParsedField {
  return grid
    ? parseGridField(text, grid, grid.axes[fieldIndex])
    : parseAngleField(text, DEGREE_AXES[fieldIndex]);
}

/** `describeError` translates the reason of an invalid field into its message. */
export function createCoordinateFormSchema(
  grid: Grid | null,
  describeError: (reason: Extract<ParsedField, { kind: 'invalid' }>['reason']) => string,
): z.ZodType<CoordinateFields<number>, CoordinateFields<string>> {
  const [first, second] = COORDINATE_FIELD_NAMES.map((_name, fieldIndex) =>
    z.string().transform((text, context) => {
      const field = parseCoordinateField(text, fieldIndex, grid);
      if (field.kind === 'valid') {
        return field.value;
      }
      context.addIssue(describeError(field.reason));
      return z.NEVER;
    }),
  );
  return z.object({ first, second });
}

/** A valid value for a field's placeholder: the centre of the grid, or `mapCenter` in degrees. */
export function getFieldExample(fieldIndex: number, grid: Grid | null, mapCenter: LatLon): string {
  if (!grid) {
    return formatDecimal(mapCenter[DEGREE_AXES[fieldIndex]], 6);
  }
  const [west, south, east, north] = grid.bounds;
  const gridCenter = { easting: (west + east) / 2, northing: (south + north) / 2 };
  return formatDecimal(getAxisValue(gridCenter, grid.axes[fieldIndex]), 2);
}

/** Rejects with `outside-grid`. */
export async function convertCoordinateFields(
  { first, second }: CoordinateFields<number>,
  grid: Grid | null,
  readGridFile: ReadGridFile,
): Promise<LatLon> {
  if (!grid) {
    return { lat: first, lon: second };
  }
  const converter = await loadGridConverter(grid.countryCode, grid.epsgCode, readGridFile);
  return converter.convertToWgs84(
    grid.axes[0].coordinate === 'easting'
      ? { easting: first, northing: second }
      : { easting: second, northing: first },
  );
}
