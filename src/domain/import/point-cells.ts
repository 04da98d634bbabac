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
}

export type InvalidCell = InvalidCoordinate & { value: string };
export type CellReading =
  { kind: 'valid'; point: LatLon | GridPoint; grids: readonly Grid[] } | InvalidCell;

const MAX_NUMERIC_CELL_LENGTH = 60;

/** Whether a trimmed cell is a number, an angle or a grid reference. */
export function isNumericCell(cell: string): boolean {
  if (cell.length > MAX_NUMERIC_CELL_LENGTH) {
    return false;
  }
  // The country decides only what an axis label means, not whether the cell is a number.
  return Boolean(
    parseGridValue(cell, 'GB') || parseAngle(cell).kind === 'angle' || parseGridReference(cell),
  );
}

function readDegreeCells(lonCell: string, latCell: string): CellReading {
  const lat = parseAngleField(latCell, 'lat');
  if (lat.kind === 'invalid') {
    return { ...lat, value: latCell };
  }
  const lon = parseAngleField(lonCell, 'lon');
  if (lon.kind === 'invalid') {
    return { ...lon, value: lonCell };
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

/** `grids` are the grids that the row can be in, and must not be empty. */
export function readCoordinateCells(
  cells: readonly string[],
  { notation, eastIndex, northIndex }: CoordinateColumns,
  grids: readonly Grid[],
): CellReading {
  const eastCell = getCellText(cells, eastIndex);
  const northCell = getCellText(cells, northIndex);
  switch (notation) {
    case 'degrees':
      return readDegreeCells(eastCell, northCell);
    case 'grid':
      return readGridCells(eastCell, northCell, grids);
    case 'grid-reference':
      return readGridReferenceCell(eastCell, grids);
  }
}
