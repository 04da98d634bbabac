import { getCartesianCoordinate, getGridAxes } from '../geodesy/grid-axes';
import { selectGrid } from '../geodesy/grids';
import { listGridsWithDistinctAxes } from '../geodesy/written-grid-values';
import { isWestPositive, type ColumnRole } from './header-roles';
import { isNumericCell, type CoordinateColumns } from './point-cells';
import { listColumnIndexes, readRow, type PointTable } from './point-table';
import { SAMPLE_ROW_COUNT, type TableRow } from './read-table';

type IndexPair = [eastIndex: number, northIndex: number];

interface Candidate extends CoordinateColumns {
  /** Degrees in either order are valid somewhere, so the country decides between them. */
  mustBeInCountry?: boolean;
}

/** Groups of equally likely candidates, the most likely group first. */
type RankedCandidates = Candidate[][];

/** Without a header, coordinates are looked for in this many leading columns. */
const MAX_UNNAMED_COLUMN_COUNT = 20;

function swapPair([eastIndex, northIndex]: IndexPair): IndexPair {
  return [northIndex, eastIndex];
}

function listBothOrders(pairs: IndexPair[]): IndexPair[] {
  return pairs.flatMap((pair) => [pair, swapPair(pair)]);
}

function listCandidates(notation: Candidate['notation'], pairs: IndexPair[]): Candidate[] {
  return pairs.map(([eastIndex, northIndex]) => ({ notation, eastIndex, northIndex }));
}

function listLocalDegreeCandidates(pairs: IndexPair[]): Candidate[] {
  return listCandidates('degrees', pairs).map((columns) => ({ ...columns, mustBeInCountry: true }));
}

/** Pairs each column of `eastRole` with the nearest column of `northRole`. */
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

function rankNamedCandidates(table: PointTable): RankedCandidates {
  const compassPairs = listRolePairs(table, 'easting', 'northing');
  const xEastPairs = listRolePairs(table, 'x', 'y');
  const isXEast = getCartesianCoordinate('x', table.countryCode) === 'easting';
  const cartesianPairs = isXEast ? xEastPairs : xEastPairs.map(swapPair);
  const canDetectSwap = listGridsWithDistinctAxes(table.countryCode).length > 0;
  return [
    listCandidates('grid', compassPairs),
    listCandidates('grid', cartesianPairs),
    listCandidates('degrees', listRolePairs(table, 'lon', 'lat')).map((columns) => ({
      ...columns,
      isWestPositive: isWestPositive(table.headings[columns.eastIndex]),
    })),
    listCandidates('grid-reference', listRolePairs(table, 'grid-reference', 'grid-reference')),
    // GIS programs write the easting as X in every country.
    listCandidates('grid', canDetectSwap ? cartesianPairs.map(swapPair) : []),
    listLocalDegreeCandidates([...compassPairs, ...listBothOrders(xEastPairs)]),
  ];
}

/** Whether a column counts its rows, as point numbers do. */
function isSequenceColumn(rows: TableRow[], index: number): boolean {
  const values = rows.map(({ cells }) => Number(cells[index])).filter(Number.isInteger);
  return values.length > 1 && values.every((value, rowIndex) => value === values[0] + rowIndex);
}

function rankUnnamedCandidates(table: PointTable, sampleRows: TableRow[]): RankedCandidates {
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
  const gridPairs = listBothOrders(isEastFirst ? pairs : pairs.map(swapPair));
  const referencePairs = indexes.map((index): IndexPair => [index, index]);
  return [
    [...listCandidates('grid', gridPairs), ...listLocalDegreeCandidates(degreePairs)],
    listCandidates('grid-reference', table.countryCode === 'GB' ? referencePairs : []),
    listCandidates('degrees', degreePairs),
  ];
}

/**
 * The equally likely readings of the table's columns, the country's usual order first. When no
 * reading fits any row, the result is the most likely one, which then reports the first bad cell.
 */
export function findCoordinateColumns(table: PointTable): CoordinateColumns[] {
  const sampleRows = table.rows.slice(0, SAMPLE_ROW_COUNT);
  const rankedCandidates =
    table.headerRowNumber === null
      ? rankUnnamedCandidates(table, sampleRows)
      : rankNamedCandidates(table);

  function isRowValid(row: TableRow, candidate: Candidate): boolean {
    const reading = readRow(table, row, candidate);
    if (reading.kind === 'valid' && candidate.mustBeInCountry && 'lat' in reading.point) {
      return selectGrid(table.countryCode, reading.point) !== null;
    }
    return reading.kind === 'valid';
  }

  for (const candidates of rankedCandidates) {
    const fittingCandidates = candidates.filter((candidate) =>
      sampleRows.some((row) => isRowValid(row, candidate)),
    );
    if (fittingCandidates.length > 0) {
      return fittingCandidates;
    }
  }
  return rankedCandidates
    .flat()
    .filter((candidate) => !candidate.mustBeInCountry)
    .slice(0, 1);
}
