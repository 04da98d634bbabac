import type { CountryCode } from '../country/country-code';
import { rejectCoordinate, type InvalidCoordinate } from '../geodesy/coordinate-error';
import type { Grid } from '../geodesy/grids';
import { parseAngle } from '../geodesy/parse-angle';
import { parseAngleField } from '../geodesy/parse-coordinate-fields';
import { isCanonicalDecimal } from '../geodesy/parse-decimal';
import { parseGridReference } from '../geodesy/parse-grid-reference';
import { parseGridValue } from '../geodesy/parse-grid-value';
import { arePlausibleGridValues, matchGridPoint } from '../geodesy/written-grid-values';
import type { GridPoint, LatLon, Position } from '../geometry/geometry-types';
import { toGridPoint } from '../geometry/positions';
import type { FileCrs } from './file-crs';
import { isLocalPosition } from './grid-misfit';
import { isAmbiguousNumber, parseFileNumber } from './number-format';

/** Which cells of a row hold its coordinates. A grid reference has the same index twice. */
export interface CoordinateColumns {
  notation: 'grid' | 'degrees' | 'grid-reference';
  /** The easting or the longitude. */
  eastIndex: number;
  /** The northing or the latitude. */
  northIndex: number;
  /** The heading says that longitudes without a sign are west. */
  isWestPositive?: boolean;
  /** The grid values are relative to the British 100 km square that this column names. */
  square?: { index: number; unitM: number };
  /** The grids that agree with the degrees in the same rows. */
  grids?: readonly Grid[];
  /** The degrees stand beside grid values, which are what any CRS in the table describes. */
  isBesideGridValues?: boolean;
}

export interface InvalidCell extends InvalidCoordinate {
  value: string;
  /** The numbers of a pair that is outside the grids. */
  position?: Position;
}
export type CellReading =
  { kind: 'valid'; point: LatLon | GridPoint; grids: readonly Grid[] } | InvalidCell;

/** How the grid values of a row are written. */
export interface CellFormat {
  countryCode: CountryCode;
  thousandsSeparator: string | null;
  crs: Omit<FileCrs, 'name'>;
}

export const SQUARE_SIZE_M = 100_000;
/** The usual grid value, which needs none of the slower patterns. */
const UNAMBIGUOUS_NUMBER = /^-?\d{4,9}(?:\.\d+)?$/;
/** Excludes `5.30E+05`, which a spreadsheet has rounded by up to 500 m. */
const UNROUNDED_EXPONENT = /^-?\d(?:[.,]\d{5,}e\+?|(?:[.,]\d+)?e-)\d{1,3}$/i;

function expandExponent(cell: string): string {
  return UNROUNDED_EXPONENT.test(cell) ? Number(cell.replace(',', '.')).toFixed(10) : cell;
}

/** Whether a trimmed cell is a number, an angle or a grid reference. */
export function isNumericCell(text: string): boolean {
  if (isCanonicalDecimal(text)) {
    return true;
  }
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

function parseGridCell(
  cell: string,
  coordinate: keyof GridPoint,
  { countryCode, thousandsSeparator }: CellFormat,
): number | null {
  if (UNAMBIGUOUS_NUMBER.test(cell)) {
    return Number(cell);
  }
  const written = parseGridValue(cell, countryCode, (text) =>
    parseFileNumber(text, thousandsSeparator),
  );
  return written && (written.coordinate ?? coordinate) === coordinate ? written.value : null;
}

/** The south-west corner of the British 100 km square that `cell` names. */
export function findSquareOrigin(cell: string): GridPoint | null {
  const origin = /^[a-z]{2}$/i.test(cell) ? parseGridReference(`${cell} 00 00`) : null;
  return origin && 'easting' in origin ? origin : null;
}

function locateGridPosition(
  position: Position,
  { crs, countryCode }: CellFormat,
): CellReading | null {
  const gridCountryCode = crs.grids[0]?.countryCode ?? countryCode;
  if (
    !arePlausibleGridValues(position, gridCountryCode) ||
    isLocalPosition(position, gridCountryCode)
  ) {
    return null;
  }
  const match = matchGridPoint(toGridPoint(position), crs.grids);
  const point = match?.point ?? crs.convertToDegrees?.(position);
  return point ? { kind: 'valid', point, grids: match?.grids ?? [] } : null;
}

function readGridCells(
  [eastCell, northCell]: string[],
  square: { cell: string; unitM: number } | undefined,
  format: CellFormat,
): CellReading {
  const easting = parseGridCell(eastCell, 'easting', format);
  const northing = parseGridCell(northCell, 'northing', format);
  if (easting === null || northing === null) {
    return { ...rejectCoordinate('unrecognised'), value: easting === null ? eastCell : northCell };
  }
  let position: Position = [easting, northing];
  // A row can have complete coordinates beside its square. `96.552; 3.097` could be either metres
  // or kilometres in it, and is refused as local values are.
  const isAmbiguous = [eastCell, northCell].every((cell) =>
    isAmbiguousNumber(cell, format.thousandsSeparator),
  );
  if (square && !isAmbiguous && Math.max(easting, northing) < SQUARE_SIZE_M) {
    const origin = findSquareOrigin(square.cell);
    if (!origin) {
      return { ...rejectCoordinate('grid-reference-letters'), value: square.cell };
    }
    position = [origin.easting + easting * square.unitM, origin.northing + northing * square.unitM];
  }
  const value = `${eastCell}; ${northCell}`;
  return (
    locateGridPosition(position, format) ?? { ...rejectCoordinate('outside-grid'), value, position }
  );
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

export function readCoordinateCells(
  cells: readonly string[],
  columns: CoordinateColumns,
  format: CellFormat,
): CellReading {
  const { notation, eastIndex, northIndex, square } = columns;
  const eastCell = expandExponent(getCellText(cells, eastIndex));
  const northCell = expandExponent(getCellText(cells, northIndex));
  switch (notation) {
    case 'degrees':
      return readDegreeCells(eastCell, northCell, findHemispheres(cells, columns));
    case 'grid':
      return readGridCells(
        [eastCell, northCell],
        square && { cell: getCellText(cells, square.index), unitM: square.unitM },
        format,
      );
    case 'grid-reference':
      return readGridReferenceCell(eastCell, format.crs.grids);
  }
}
