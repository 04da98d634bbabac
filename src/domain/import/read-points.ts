import { AppError } from '../errors/app-error';
import { mapInSteps, type Steps } from '../steps';
import { assembleShapes, type PointRow } from './assemble-shapes';
import { findDetailColumns, listSkippedHeadings, readPointDetails } from './detail-columns';
import { classifyMisfit } from './grid-misfit';
import { hasNonDegreeUnit, hasNonMetreUnit } from './header-roles';
import { abbreviateValue, assertImportPointLimit, type FileReading } from './imported-shape';
import {
  getCellText,
  isNumericCell,
  type CoordinateColumns,
  type InvalidCell,
} from './point-cells';
import type { PointTable } from './point-table';
import { createRowReader } from './read-row';
import { createRowError, type TableRow } from './read-table';

export interface PointList extends FileReading {
  /** The points of `shapes` in file order. One without a name cell is named by its 1-based index. */
  points: PointRow['point'][];
}

/** The area or a total below a list of corners. */
const FOOTER =
  /^(?:s ?=|total|sum\b|summe|area|perim|supraf|surface|superf|fl[aä]che|pow\.|powierzchnia|v[yý]m[eě]ra)/i;
/** A spreadsheet's row of sums can look like a point. */
const SUM_LABEL = /^(?:total|sum|summe|average|mean):?$/i;
const COMMENT_MARKER = /^(?:#|\/\/)/;
const PLAIN_NUMBER = /^[\d.,+-]+$/;
const UNIT_OR_RULE = /^[([]?(?:m|metres|meters|deg|degrees|°|-{3,}|={3,})[)\]]?$/i;

/** A first row outside the grids reveals another CRS, and a later one a wrong value. */
function createCellError(
  { countryCode }: PointTable,
  { rowNumber, isFirst }: { rowNumber: number; isFirst: boolean },
  { reason, value, position }: InvalidCell,
): AppError {
  const details = { row: rowNumber, value: abbreviateValue(value) };
  const message = `rowNumber=${rowNumber} has the invalid value="${details.value}": ${reason}`;
  if (value === '') {
    return new AppError('import-cell-empty', message, { details });
  }
  const misfitCode = position && isFirst ? classifyMisfit(position, countryCode) : null;
  if (misfitCode && misfitCode !== 'import-outside-country') {
    return new AppError(misfitCode, message, { details });
  }
  const code = position ? 'import-row-outside-grid' : 'import-cell-invalid';
  return new AppError(code, message, { details });
}

/** Every row between the titles and the footer that is not a comment or a row of units. */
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
  const isFooter = (row: TableRow): boolean => {
    const coordinateCells = listCoordinateCells(row);
    return (
      row.cells.some((cell) => SUM_LABEL.test(cell)) ||
      coordinateCells.every((cell) => cell === '') ||
      (FOOTER.test(row.cells.join(' ').trim()) && !coordinateCells.every(isNumericCell))
    );
  };
  let endIndex = rows.length;
  while (endIndex > startIndex + 1 && isFooter(rows[endIndex - 1])) {
    endIndex -= 1;
  }
  return startIndex < 0 ? [] : rows.slice(startIndex, endIndex).filter((row) => !isAnnotation(row));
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
export function* readPoints(table: PointTable, columns: CoordinateColumns): Steps<PointList> {
  const dataRows = listDataRows(table, columns);
  if (dataRows.length === 0) {
    throw new AppError('import-empty', 'table has no data row');
  }
  assertImportPointLimit(dataRows.length);
  assertSupportedUnits(table, columns, dataRows[0]);
  const detailColumns = findDetailColumns(table, columns, dataRows);
  const readRow = createRowReader(table, columns);

  const pointRows = yield* mapInSteps(dataRows, (row, index): PointRow => {
    const reading = readRow(row);
    if (reading.kind === 'invalid') {
      throw createCellError(table, { rowNumber: row.rowNumber, isFirst: index === 0 }, reading);
    }
    assertUnsplitNumbers(table, row, columns);
    return {
      point: {
        name: String(index + 1),
        ...readPointDetails(table, detailColumns, row),
        ...reading.point,
      },
      cells: row.cells,
      grids: reading.grids,
    };
  });

  const dataRowSet = new Set(dataRows);
  return {
    points: pointRows.map(({ point }) => point),
    shapes: assembleShapes(table.headings, pointRows),
    skippedHeadings: listSkippedHeadings(table, columns, detailColumns, dataRows),
    skippedRowNumbers: table.rows.filter((row) => !dataRowSet.has(row)).map((row) => row.rowNumber),
  };
}
