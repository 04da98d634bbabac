import { rejectCoordinate, type InvalidCoordinate } from '../geodesy/coordinate-error';
import type { Grid } from '../geodesy/grids';
import { parseAngle } from '../geodesy/parse-angle';
import { parseAngleField } from '../geodesy/parse-coordinate-fields';
import { parseGridReference } from '../geodesy/parse-grid-reference';
import { parseGridValue } from '../geodesy/parse-grid-value';
import { arePlausibleGridValues, matchGridPoint } from '../geodesy/written-grid-values';
import type { GridPoint, LatLon } from '../geometry/geometry-types';

/** Which cells of a row hold its coordinates. A grid reference has the same index twice. */
export interface CoordinateColumns {
  notation: 'grid' | 'degrees' | 'grid-reference';
  /** The easting or the longitude. */
  eastIndex: number;
  /** The northing or the latitude. */
  northIndex: number;
  /** The heading says that longitudes without a sign are west. */
  isWestPositive?: boolean;
}

export type InvalidCell = InvalidCoordinate & { value: string };
export type CellReading =
  { kind: 'valid'; point: LatLon | GridPoint; grids: readonly Grid[] } | InvalidCell;

/** Excludes `5.30E+05`, which a spreadsheet has rounded by up to 500 m. */
const UNROUNDED_EXPONENT = /^-?\d(?:[.,]\d{5,}e\+?|(?:[.,]\d+)?e-)\d{1,3}$/i;

function expandExponent(cell: string): string {
  return UNROUNDED_EXPONENT.test(cell) ? Number(cell.replace(',', '.')).toFixed(10) : cell;
}

/** Whether a trimmed cell is a number, an angle or a grid reference. */
export function isNumericCell(text: string): boolean {
  const cell = expandExponent(text);
  // The country decides only what an axis label means, not whether the cell is a number.
  return Boolean(
    parseGridValue(cell, 'GB') || parseAngle(cell).kind === 'angle' || parseGridReference(cell),
  );
}

/** The numeric cells of a row that has enough of them for a point, and otherwise none. */
export function listPointCells(cells: readonly string[]): string[] {
  const numericCells = cells.map((cell) => cell.trim()).filter(isNumericCell);
  return numericCells.length >= 2 || numericCells.some(parseGridReference) ? numericCells : [];
}

function readDegreeCells(
  lonCell: string,
  latCell: string,
  hemispheres: Record<keyof LatLon, string>,
): CellReading {
  const lat = parseAngleField(latCell + hemispheres.lat, 'lat');
  if (lat.kind === 'invalid') {
    return { ...lat, value: latCell };
  }
  const lon = parseAngleField(lonCell + hemispheres.lon, 'lon');
  if (lon.kind === 'invalid') {
    return { ...lon, value: lonCell };
  }
  // Receivers write 0, 0 for a point without a fix.
  if (lat.value === 0 && lon.value === 0) {
    return { ...rejectCoordinate('unrecognised'), value: `${latCell}; ${lonCell}` };
  }
  return { kind: 'valid', point: { lat: lat.value, lon: lon.value }, grids: [] };
}

function readGridCells(eastCell: string, northCell: string, grids: readonly Grid[]): CellReading {
  const { countryCode } = grids[0];
  const easting = parseGridValue(eastCell, countryCode);
  if (!easting || easting.coordinate === 'northing') {
    return { ...rejectCoordinate('unrecognised'), value: eastCell };
  }
  const northing = parseGridValue(northCell, countryCode);
  if (!northing || northing.coordinate === 'easting') {
    return { ...rejectCoordinate('unrecognised'), value: northCell };
  }
  const match =
    arePlausibleGridValues([easting.value, northing.value], countryCode) &&
    matchGridPoint({ easting: easting.value, northing: northing.value }, grids);
  return match
    ? { kind: 'valid', ...match }
    : { ...rejectCoordinate('outside-grid'), value: `${eastCell}; ${northCell}` };
}

function readGridReferenceCell(cell: string, grids: readonly Grid[]): CellReading {
  const point = parseGridReference(cell) ?? rejectCoordinate('unrecognised');
  return 'reason' in point ? { ...point, value: cell } : { kind: 'valid', point, grids };
}

/** Removes the markers with which spreadsheets keep a cell as text: `'007` and `="007"`. */
export function getCellText(cells: readonly string[], index: number): string {
  return (cells[index] ?? '').replace(/^'(?=[\d\s=+@-])|^="(.*)"$/, '$1');
}

/** GPS loggers write each hemisphere letter in the cell after its angle. */
function findHemispheres(
  cells: readonly string[],
  { eastIndex, northIndex, isWestPositive }: CoordinateColumns,
): Record<keyof LatLon, string> {
  const lat = cells[northIndex + 1];
  const lon = cells[eastIndex + 1];
  return /^[NS],[EW]$/i.test(`${lat},${lon}`)
    ? { lat, lon }
    : { lat: '', lon: isWestPositive ? 'W' : '' };
}

/** `grids` are the grids that the row can be in, and must not be empty. */
export function readCoordinateCells(
  cells: readonly string[],
  columns: CoordinateColumns,
  grids: readonly Grid[],
): CellReading {
  const { notation, eastIndex, northIndex } = columns;
  const eastCell = expandExponent(getCellText(cells, eastIndex));
  const northCell = expandExponent(getCellText(cells, northIndex));
  switch (notation) {
    case 'degrees':
      return readDegreeCells(eastCell, northCell, findHemispheres(cells, columns));
    case 'grid':
      return readGridCells(eastCell, northCell, grids);
    case 'grid-reference':
      return readGridReferenceCell(eastCell, grids);
  }
}
