import type { CountryCode } from '../country/country-code';
import { AppError, assertAppError, catchAppError, hasErrorCode } from '../errors/app-error';
import { chainSteps, runSteps, scaleSteps, type Steps } from '../steps';
import { findCoordinateColumns } from './find-coordinate-columns';
import type { CoordinateColumns } from './point-cells';
import {
  createPointTable,
  parsePointTable,
  type ParsedTable,
  type PointTable,
} from './point-table';
import { readPoints, type PointList } from './read-points';

type PointListReadings =
  /** `swappedReading` takes X as the easting, where that is valid and not the convention. */
  | ({ kind: 'parsed'; swappedReading?: PointList } & PointList)
  /** `readings` has the points of each possibility, the country's usual order first. */
  | { kind: 'ambiguous'; reason: 'axis-order' | 'columns'; readings: PointList[] };

export type ParsedPointList =
  | PointListReadings
  /** `reason` is the message of `error`, and names the row and value of a bad cell. */
  | { kind: 'invalid'; reason: string; error: AppError };

function* tryReadPoints(
  table: PointTable,
  columns: CoordinateColumns,
): Steps<PointList | AppError> {
  try {
    return yield* readPoints(table, columns);
  } catch (error) {
    assertAppError(error);
    return error;
  }
}

function areSwapped(first: CoordinateColumns, second: CoordinateColumns): boolean {
  return first.eastIndex === second.northIndex && first.northIndex === second.eastIndex;
}

/** GIS programs write the easting as X, also in countries whose surveyors do the opposite. */
function* readSwappedPoints(
  table: PointTable,
  columns: CoordinateColumns,
): Steps<PointList | undefined> {
  const { notation, eastIndex, northIndex, grids } = columns;
  if (notation !== 'grid' || table.roles[northIndex] !== 'x' || grids) {
    return undefined;
  }
  const result = yield* tryReadPoints(table, {
    notation,
    eastIndex: northIndex,
    northIndex: eastIndex,
  });
  return result instanceof AppError ? undefined : result;
}

/** Throws an `AppError` unless the table has at least one reading. */
export function* readPointList(
  parsedTable: ParsedTable,
  countryCode: CountryCode,
): Steps<PointListReadings> {
  const table = createPointTable(parsedTable, countryCode);
  const candidateColumns = yield* scaleSteps(findCoordinateColumns(table), 0, 0);
  if (candidateColumns.length === 0) {
    throw new AppError('import-empty', 'text has no row with a coordinate pair');
  }
  const results = yield* chainSteps(candidateColumns, (columns) => tryReadPoints(table, columns));
  // A bad cell must not leave a reading of other, unnamed columns as the only valid one.
  const cellError = results.find((result) =>
    hasErrorCode(result, 'import-cell-invalid', 'import-cell-empty'),
  );
  if (cellError && table.headerRowNumber === null) {
    throw cellError;
  }
  const readings = results.filter((result): result is PointList => !(result instanceof AppError));
  if (readings.length === 0) {
    throw results[0];
  }
  if (readings.length === 1) {
    const columns = candidateColumns[results.indexOf(readings[0])];
    const swappedReading = yield* scaleSteps(readSwappedPoints(table, columns), 1, 1);
    return { kind: 'parsed', ...readings[0], swappedReading };
  }
  const [first, ...others] = candidateColumns;
  const isAxisOrder = others.every((columns) => areSwapped(first, columns));
  return { kind: 'ambiguous', reason: isAxisOrder ? 'axis-order' : 'columns', readings };
}

/** Reads a CSV, TSV or TXT point list as people save it. X and Y follow the country's convention. */
export function parsePointList(text: string, countryCode: CountryCode): ParsedPointList {
  const result = catchAppError(() => runSteps(readPointList(parsePointTable(text), countryCode)));
  return result instanceof AppError
    ? { kind: 'invalid', reason: result.message, error: result }
    : result;
}
