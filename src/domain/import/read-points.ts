import { AppError } from '../errors/app-error';
import { assembleShapes, type PointRow } from './assemble-shapes';
import { hasNonDegreeUnit, hasNonMetreUnit, normalizeHeading } from './header-roles';
import { abbreviateValue, assertImportPointLimit, type ImportedShape } from './imported-shape';
import {
  getCellText,
  isNumericCell,
  type CoordinateColumns,
  type InvalidCell,
} from './point-cells';
import { listColumnIndexes, readRow, type PointTable } from './point-table';
import { createRowError, type TableRow } from './read-table';

export interface PointList {
  /** In file order. A point without a name cell is named by its 1-based position. */
  points: PointRow['point'][];
  /** The same points: one list, or the shapes of a Merestone export. */
  shapes: ImportedShape[];
  /** Titles and comments. */
  skippedRowNumbers: number[];
}

const COMMENT_MARKER = /^(?:#|\/\/)/;
const PLAIN_NUMBER = /^[\d.,+-]+$/;
const UNIT_OR_RULE = /^[([]?(?:m|metres|meters|deg|degrees|°|-{3,}|={3,})[)\]]?$/i;

function createCellError({ rowNumber }: TableRow, { reason, value }: InvalidCell): AppError {
  const details = { row: rowNumber, value: abbreviateValue(value) };
  const message = `rowNumber=${rowNumber} has the invalid value="${details.value}": ${reason}`;
  if (value === '') {
    return new AppError('import-cell-empty', message, { details });
  }
  const code = reason === 'outside-grid' ? 'import-row-outside-grid' : 'import-cell-invalid';
  return new AppError(code, message, { details });
}

/** Every row below the titles that is not a comment or a row of units, whether or not it is valid. */
function listDataRows(table: PointTable, columns: CoordinateColumns): TableRow[] {
  const { rows, headerRowNumber } = table;
  const listCoordinateCells = ({ cells }: TableRow): string[] =>
    [columns.eastIndex, columns.northIndex].map((index) => getCellText(cells, index));
  const hasNumber = (row: TableRow): boolean => listCoordinateCells(row).some(isNumericCell);
  const isAnnotation = (row: TableRow): boolean =>
    COMMENT_MARKER.test(row.cells[0])
      ? !hasNumber(row)
      : listCoordinateCells(row).every((cell) => UNIT_OR_RULE.test(cell));

  const startIndex = rows.findIndex((row) =>
    headerRowNumber === null ? hasNumber(row) : row.rowNumber > headerRowNumber,
  );
  return startIndex < 0 ? [] : rows.slice(startIndex).filter((row) => !isAnnotation(row));
}

/** The columns that can name a point, best first. */
function listNameIndexes(table: PointTable, columns: CoordinateColumns, row: TableRow): number[] {
  const firstCoordinateIndex = Math.min(columns.eastIndex, columns.northIndex);
  const unnamedIndex = row.cells.findIndex(
    (cell, index) => cell !== '' && (index < firstCoordinateIndex || !isNumericCell(cell)),
  );
  const parcelIdIndex = table.headings.map(normalizeHeading).indexOf('parcel id');
  const reservedIndexes = [columns.eastIndex, columns.northIndex, parcelIdIndex];
  return [
    ...listColumnIndexes(table, 'name'),
    ...listColumnIndexes(table, 'identifier'),
    ...(table.roles[unnamedIndex] ? [] : [unnamedIndex]),
  ].filter((index) => !reservedIndexes.includes(index));
}

function findFirstText({ cells }: TableRow, indexes: number[]): string | undefined {
  return indexes
    .map((index) => getCellText(cells, index).replace(/\s+/g, ' '))
    .find((text) => text !== '');
}

/**
 * A column of minutes or seconds, or a packed `DD.MMSS` value, would be read as decimal degrees.
 * A cell with its own symbols, such as `51°30'`, is unambiguous under any heading.
 */
function findUnsupportedHeading(
  { headings, roles }: PointTable,
  { notation, eastIndex, northIndex }: CoordinateColumns,
  { cells }: TableRow,
): string | undefined {
  const hasPlainAngles = notation === 'degrees' && PLAIN_NUMBER.test(cells[northIndex]);
  return headings.find((heading, index) =>
    hasPlainAngles && (roles[index] === 'lat' || roles[index] === 'lon')
      ? hasNonDegreeUnit(heading)
      : (index === eastIndex || index === northIndex) && hasNonMetreUnit(heading),
  );
}

function assertSupportedUnits(table: PointTable, columns: CoordinateColumns, row: TableRow): void {
  const heading = findUnsupportedHeading(table, columns, row);
  if (heading) {
    const value = abbreviateValue(heading);
    throw new AppError('import-unit-unsupported', `heading="${value}" has an unsupported unit`, {
      details: { value },
    });
  }
}

/** Unquoted decimal commas in a comma-separated row turn `51,5,-0,12` into the point 51, 5. */
function assertUnsplitNumbers(table: PointTable, row: TableRow, columns: CoordinateColumns): void {
  const hasSurplusCells =
    table.headings.length > 0 && row.cells.slice(table.headings.length).some((cell) => cell !== '');
  const areIntegers = /^[\d-]+$/.test(row.cells[columns.eastIndex] + row.cells[columns.northIndex]);
  if (hasSurplusCells && areIntegers && columns.notation === 'degrees') {
    throw createRowError(row.rowNumber, 'more cells than the header');
  }
}

/** Reads every data row with `columns`. Throws an `AppError` that names the first bad row. */
export function readPoints(table: PointTable, columns: CoordinateColumns): PointList {
  const dataRows = listDataRows(table, columns);
  if (dataRows.length === 0) {
    throw new AppError('import-empty', 'table has no data row');
  }
  assertImportPointLimit(dataRows.length);
  assertSupportedUnits(table, columns, dataRows[0]);
  const nameIndexes = listNameIndexes(table, columns, dataRows[0]);

  const pointRows = dataRows.map((row, index): PointRow => {
    const reading = readRow(table, row, columns);
    if (reading.kind === 'invalid') {
      throw createCellError(row, reading);
    }
    assertUnsplitNumbers(table, row, columns);
    return {
      point: { name: findFirstText(row, nameIndexes) ?? String(index + 1), ...reading.point },
      cells: row.cells,
      grids: reading.grids,
    };
  });

  const dataRowSet = new Set(dataRows);
  return {
    points: pointRows.map(({ point }) => point),
    shapes: assembleShapes(table.headings, pointRows),
    skippedRowNumbers: table.rows.filter((row) => !dataRowSet.has(row)).map((row) => row.rowNumber),
  };
}
