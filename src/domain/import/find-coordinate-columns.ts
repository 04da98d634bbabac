import { COUNTRY_CODES } from '../country/country-code';
import { getCartesianCoordinate, getGridAxes } from '../geodesy/grid-axes';
import { selectGrid } from '../geodesy/grids';
import { listGridsWithDistinctAxes } from '../geodesy/written-grid-values';
import type { LatLon } from '../geometry/geometry-types';
import { mapInSteps, type Steps } from '../steps';
import { findSquareColumn } from './find-square-column';
import { isWestPositive, type ColumnRole } from './header-roles';
import { listAgreeingGrids, readDegreeSample } from './match-degree-columns';
import { parseFileNumber } from './number-format';
import { isNumericCell, type CoordinateColumns } from './point-cells';
import { listColumnIndexes, listSampleRows, type PointTable } from './point-table';
import { createRowReader } from './read-row';
import type { TableRow } from './read-table';

type IndexPair = [eastIndex: number, northIndex: number];

interface Candidate extends CoordinateColumns {
  /** Degrees in either order are valid somewhere, so the country decides between them. */
  mustBeInCountry?: boolean;
}

/** Groups of equally likely candidates, the most likely group first. */
type RankedCandidates = Candidate[][];

/** Without a header, coordinates are looked for in this many leading columns. */
const MAX_UNNAMED_COLUMN_COUNT = 20;
/** Heights, and most point numbers, are below this. */
const MAX_HEIGHT_M = 10_000;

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
  const { pairIndex } = table;
  const leadingIndexes = Array.from({ length: MAX_UNNAMED_COLUMN_COUNT }, (_value, index) => index);
  const indexes = (pairIndex === undefined ? leadingIndexes : [pairIndex, pairIndex + 1]).filter(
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

/** Trying a candidate reads every sample row, so each is a step of its own. */
function mapCandidates<Result>(
  candidates: readonly Candidate[],
  tryCandidate: (candidate: Candidate) => Result,
): Steps<Result[]> {
  return mapInSteps(candidates, tryCandidate, 1);
}

function fitsAnyRow(table: PointTable, candidate: Candidate): boolean {
  const readRow = createRowReader(table, candidate);
  return listSampleRows(table).some((row) => {
    const reading = readRow(row);
    if (reading.kind === 'valid' && candidate.mustBeInCountry && 'lat' in reading.point) {
      return selectGrid(table.countryCode, reading.point) !== null;
    }
    return reading.kind === 'valid';
  });
}

/** Counts the signs that a pair has a point number or a height: small values, or unlike decimals. */
function countMismatches(table: PointTable, { eastIndex, northIndex }: Candidate): number {
  const columns = [eastIndex, northIndex].map((index) =>
    listSampleRows(table).map(({ cells }) => cells[index] ?? ''),
  );
  const isSmall = (cell: string): boolean =>
    Math.abs(parseFileNumber(cell, table.thousandsSeparator) ?? 0) < MAX_HEIGHT_M;
  const [hasEastDecimals, hasNorthDecimals] = columns.map((cells) =>
    cells.some((cell) => /\d[.,]\d/.test(cell)),
  );
  return (
    Number(columns.some((cells) => cells.every(isSmall))) +
    Number(hasEastDecimals !== hasNorthDecimals)
  );
}

function removeMismatchedPairs(table: PointTable, candidates: Candidate[]): Candidate[] {
  const counts = candidates.map((candidate) =>
    candidate.notation === 'grid' ? countMismatches(table, candidate) : Infinity,
  );
  return candidates.filter(
    ({ notation }, index) => notation !== 'grid' || counts[index] === Math.min(...counts),
  );
}

function isInCoveredCountry(point: LatLon | undefined): boolean {
  return point !== undefined && COUNTRY_CODES.some((countryCode) => selectGrid(countryCode, point));
}

/**
 * Where rows have both grid values and degrees, the degrees select the columns and the grid. Named
 * degrees are used themselves when no grid agrees with them. Empty for any other table.
 */
function* selectByDegrees(table: PointTable, candidates: Candidate[]): Steps<Candidate[]> {
  const gridCandidates = candidates.filter(({ notation }) => notation === 'grid');
  const degreeCandidates = candidates
    .filter(({ notation }) => notation === 'degrees' && gridCandidates.length > 0)
    .map((candidate) => ({ ...candidate, isBesideGridValues: true }));
  const allSamples = yield* mapCandidates(degreeCandidates, (candidate) => ({
    candidate,
    ...readDegreeSample(table, candidate),
  }));
  // "Länge" and "Breite" can also head a length and a width, which are valid degrees too.
  const samples = allSamples.filter(({ points }) =>
    isInCoveredCountry(points.find((point) => point !== null)),
  );
  if (samples.length === 0) {
    return [];
  }
  const comparedCandidates = yield* mapCandidates(gridCandidates, (candidate) => ({
    ...candidate,
    grids: listAgreeingGrids(table, candidate, samples),
  }));
  const agreeingCandidates = comparedCandidates.filter(({ grids }) => grids.length > 0);
  const namedDegreeCandidates = samples
    .map(({ candidate }) => candidate)
    .filter(({ northIndex }) => table.roles[northIndex] === 'lat');
  return agreeingCandidates.length > 0 ? agreeingCandidates : namedDegreeCandidates;
}

/**
 * The equally likely readings of the table's columns, the country's usual order first. When no
 * reading fits any row, the result is the most likely one, which then reports the first bad cell.
 */
export function* findCoordinateColumns(table: PointTable): Steps<CoordinateColumns[]> {
  const areNamed = table.headerRowNumber !== null && table.pairIndex === undefined;
  const rankedCandidates = areNamed
    ? rankNamedCandidates(table)
    : rankUnnamedCandidates(table, listSampleRows(table));
  const allCandidates = yield* mapCandidates(rankedCandidates.flat(), (candidate) => ({
    ...candidate,
    square: findSquareColumn(table, candidate),
  }));
  const squareCandidates = allCandidates.filter(({ square }) => square);
  const groups = squareCandidates.length > 0 ? [squareCandidates] : rankedCandidates;
  for (const candidates of [yield* selectByDegrees(table, allCandidates), ...groups]) {
    const fits = yield* mapCandidates(candidates, (candidate) => fitsAnyRow(table, candidate));
    const fittingCandidates = candidates.filter((_candidate, index) => fits[index]);
    if (fittingCandidates.length > 0) {
      return areNamed ? fittingCandidates : removeMismatchedPairs(table, fittingCandidates);
    }
  }
  const reportingCandidates = groups.flat().filter((candidate) => !candidate.mustBeInCountry);
  return removeMismatchedPairs(table, reportingCandidates).slice(0, 1);
}
