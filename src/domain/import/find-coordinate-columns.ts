import { getCartesianCoordinate, getGridAxes } from '../geodesy/grid-axes';
import { selectGrid } from '../geodesy/grids';
import { listGridsWithDistinctAxes } from '../geodesy/written-grid-values';
import type { ColumnRole } from './header-roles';
import { isNumericCell, type CoordinateColumns } from './point-cells';
import { listColumnIndexes, readRow, type PointTable } from './point-table';
import { SAMPLE_ROW_COUNT, type TableRow } from './read-table';

type IndexPair = [eastIndex: number, northIndex: number];

/** Equally likely readings of the columns. */
interface Hypothesis {
  notation: CoordinateColumns['notation'];
  pairs: IndexPair[];
  /** Degrees in either order are valid somewhere, so the country decides between them. */
  mustBeInCountry?: boolean;
}

/** Without a header, coordinates are looked for in this many leading columns. */
const MAX_UNNAMED_COLUMN_COUNT = 20;

function swapPair([eastIndex, northIndex]: IndexPair): IndexPair {
  return [northIndex, eastIndex];
}

function listBothOrders(pairs: IndexPair[]): IndexPair[] {
  return pairs.flatMap((pair) => [pair, swapPair(pair)]);
}

function listRolePairs(
  table: PointTable,
  eastRole: ColumnRole,
  northRole: ColumnRole,
): IndexPair[] {
  const northIndexes = listColumnIndexes(table, northRole);
  return listColumnIndexes(table, eastRole).flatMap((eastIndex): IndexPair[] => {
    const distances = northIndexes.map((northIndex) => Math.abs(northIndex - eastIndex));
    const nearestIndex = northIndexes[distances.lastIndexOf(Math.min(...distances))];
    return nearestIndex === undefined ? [] : [[eastIndex, nearestIndex]];
  });
}

function listNamedHypotheses(table: PointTable): Hypothesis[] {
  const compassPairs = listRolePairs(table, 'easting', 'northing');
  const xEastPairs = listRolePairs(table, 'x', 'y');
  const isXEast = getCartesianCoordinate('x', table.countryCode) === 'easting';
  const cartesianPairs = isXEast ? xEastPairs : xEastPairs.map(swapPair);
  const canDetectSwap = listGridsWithDistinctAxes(table.countryCode).length > 0;
  return [
    { notation: 'grid', pairs: compassPairs },
    { notation: 'grid', pairs: cartesianPairs },
    { notation: 'degrees', pairs: listRolePairs(table, 'lon', 'lat') },
    { notation: 'grid-reference', pairs: listRolePairs(table, 'grid-reference', 'grid-reference') },
    // GIS programs write the easting as X in every country.
    { notation: 'grid', pairs: canDetectSwap ? cartesianPairs.map(swapPair) : [] },
    { notation: 'degrees', pairs: compassPairs, mustBeInCountry: true },
    { notation: 'degrees', pairs: listBothOrders(xEastPairs), mustBeInCountry: true },
  ];
}

/** Whether a column counts its rows, as point numbers do. */
function isSequenceColumn(rows: TableRow[], index: number): boolean {
  const values = rows.map(({ cells }) => Number(cells[index])).filter(Number.isInteger);
  return values.length > 1 && values.every((value, rowIndex) => value === values[0] + rowIndex);
}

function listUnnamedHypotheses(table: PointTable, sampleRows: TableRow[]): Hypothesis[] {
  const indexes = Array.from({ length: MAX_UNNAMED_COLUMN_COUNT }, (_value, index) => index).filter(
    (index) =>
      sampleRows.some(({ cells }) => index < cells.length && isNumericCell(cells[index])) &&
      !(index === 0 && isSequenceColumn(sampleRows, index) && sampleRows[0].cells.length > 2),
  );
  const pairs = indexes.slice(1).map((index, position): IndexPair => [indexes[position], index]);
  const hasFraction = (index: number): boolean =>
    sampleRows.some(({ cells }) => /\d\D+\d/.test(cells[index] ?? ''));
  const degreePairs = listBothOrders(pairs.filter((pair) => pair.every(hasFraction)).map(swapPair));
  const isEastFirst = getGridAxes(table.countryCode)[0].coordinate === 'easting';
  return [
    { notation: 'degrees', pairs: degreePairs, mustBeInCountry: true },
    { notation: 'grid', pairs: listBothOrders(isEastFirst ? pairs : pairs.map(swapPair)) },
    {
      notation: 'grid-reference',
      pairs: table.countryCode === 'GB' ? indexes.map((index) => [index, index]) : [],
    },
    { notation: 'degrees', pairs: degreePairs },
  ];
}

function listHypothesisColumns({ notation, pairs }: Hypothesis): CoordinateColumns[] {
  return pairs.map(([eastIndex, northIndex]) => ({ notation, eastIndex, northIndex }));
}

/**
 * The equally likely readings of the table's columns, the country's usual order first. When no
 * reading fits any row, the result is the most likely one, which then reports the first bad cell.
 */
export function findCoordinateColumns(table: PointTable): CoordinateColumns[] {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const hypotheses =
    table.headings.length > 0
      ? listNamedHypotheses(table)
      : listUnnamedHypotheses(table, sampleRows);

  function isRowValid(row: TableRow, columns: CoordinateColumns, hypothesis: Hypothesis): boolean {
    const reading = readRow(table, row, columns);
    if (reading.kind === 'valid' && hypothesis.mustBeInCountry && 'lat' in reading.point) {
      return selectGrid(table.countryCode, reading.point) !== null;
    }
    return reading.kind === 'valid';
  }

  for (const hypothesis of hypotheses) {
    const fittingColumns = listHypothesisColumns(hypothesis).filter((columns) =>
      sampleRows.some((row) => isRowValid(row, columns, hypothesis)),
    );
    if (fittingColumns.length > 0) {
      return fittingColumns;
    }
  }
  return hypotheses
    .filter((hypothesis) => !hypothesis.mustBeInCountry)
    .flatMap(listHypothesisColumns)
    .slice(0, 1);
}
