import { AppError } from '../errors/app-error';
import type { Grid } from '../geodesy/grids';
import { hasNonMetreUnit, normalizeHeading } from './header-roles';
import {
  abbreviateValue,
  assertImportPointLimit,
  groupByName,
  type ImportedPoint,
  type ImportedShape,
} from './imported-shape';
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
  points: (ImportedPoint & { name: string })[];
  /** The same points: one shape, or one for each parcel and drawing of a Merestone export. */
  shapes: ImportedShape[];
  /** Titles and comments. */
  skippedRowNumbers: number[];
}

interface PointRow {
  point: PointList['points'][number];
  /** The name of the point's shape. */
  name: string;
  grids: readonly Grid[];
}

/** The columns of a Merestone CSV export that name the shape of a row. */
const SHAPE_NAME_HEADINGS = ['parcel id', 'drawing'];
const COMMENT_MARKER = /^(?:#|\/\/)/;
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

function listShapeNameIndexes({ headings }: PointTable): number[] {
  const indexes = SHAPE_NAME_HEADINGS.map((name) => headings.map(normalizeHeading).indexOf(name));
  return indexes.includes(-1) ? [] : indexes;
}

/** The columns that can name a point, best first. */
function listNameIndexes(table: PointTable, columns: CoordinateColumns, row: TableRow): number[] {
  const firstCoordinateIndex = Math.min(columns.eastIndex, columns.northIndex);
  const unnamedIndex = row.cells.findIndex(
    (cell, index) => cell !== '' && (index < firstCoordinateIndex || !isNumericCell(cell)),
  );
  const reservedIndexes = [columns.eastIndex, columns.northIndex, ...listShapeNameIndexes(table)];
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

function assertMetres({ headings }: PointTable, columns: CoordinateColumns): void {
  const heading = [headings[columns.eastIndex], headings[columns.northIndex]].find((text = '') =>
    hasNonMetreUnit(text),
  );
  if (heading) {
    const value = abbreviateValue(heading);
    throw new AppError('import-unit-unsupported', `heading="${value}" is not in metres`, {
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

function createShape(pointRows: PointRow[]): ImportedShape {
  const [{ name, grids: firstGrids }] = pointRows;
  const grids = firstGrids.filter((grid) => pointRows.every((row) => row.grids.includes(grid)));
  if (firstGrids.length > 0 && grids.length === 0) {
    throw new AppError('import-zones-mixed', 'no single grid contains every point of the list');
  }
  const points = pointRows.map(({ point }) => point);
  return { name, geometryType: 'points', points, holes: [], grids };
}

/** Reads every data row with `columns`. Throws an `AppError` that names the first bad row. */
export function readPoints(table: PointTable, columns: CoordinateColumns): PointList {
  const dataRows = listDataRows(table, columns);
  if (dataRows.length === 0) {
    throw new AppError('import-empty', 'table has no data row');
  }
  assertImportPointLimit(dataRows.length);
  assertMetres(table, columns);
  const nameIndexes = listNameIndexes(table, columns, dataRows[0]);
  const shapeNameIndexes = listShapeNameIndexes(table);

  const pointRows = dataRows.map((row, index): PointRow => {
    const reading = readRow(table, row, columns);
    if (reading.kind === 'invalid') {
      throw createCellError(row, reading);
    }
    assertUnsplitNumbers(table, row, columns);
    return {
      point: { name: findFirstText(row, nameIndexes) ?? String(index + 1), ...reading.point },
      name: findFirstText(row, shapeNameIndexes) ?? '',
      grids: reading.grids,
    };
  });

  const dataRowSet = new Set(dataRows);
  return {
    points: pointRows.map(({ point }) => point),
    shapes: groupByName(pointRows).map(createShape),
    skippedRowNumbers: table.rows.filter((row) => !dataRowSet.has(row)).map((row) => row.rowNumber),
  };
}
