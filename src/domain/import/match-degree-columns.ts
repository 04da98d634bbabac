import proj4 from 'proj4';
import { AppError, catchAppError } from '../errors/app-error';
import type { Grid } from '../geodesy/grids';
import type { LatLon } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { toGridPosition, toLonLatPosition } from '../geometry/positions';
import type { CoordinateColumns } from './point-cells';
import { listSampleRows, type PointTable } from './point-table';
import { createRowReader } from './read-row';
import type { TableRow } from './read-table';

/**
 * The EPSG Helmert parameters of the grids whose datum shift is a file. They are within 5 m, and
 * only compare columns; no imported point is converted with them.
 */
const APPROXIMATE_SHIFTS: Partial<Record<number, string>> = {
  5514: '570.8,85.7,462.8,4.998,1.587,5.261,3.56',
  27700: '446.448,-125.157,542.06,0.15,0.247,0.842,-20.489',
  28992: '565.417,50.3319,465.552,-0.398957,0.343988,-1.8774,4.0725',
  31370: '-106.8686,52.2978,-103.7239,0.3366,-0.457,1.8422,-1.2747',
};
/** Allows for an approximate shift here and another in the program that wrote the file. */
const MAX_DISAGREEMENT_M = 15;
const METRES_PER_DEGREE = 111_000;

export interface DegreeSample {
  /** One for each leading row; null where the row has no valid degrees. */
  points: (LatLon | null)[];
  toleranceM: number;
}

/** How far rounding can have moved the degrees. Minutes and seconds count as decimal digits. */
function computeRoundingM(rows: TableRow[], { eastIndex, northIndex }: CoordinateColumns): number {
  const digitCounts = rows
    .flatMap(({ cells }) => [cells[eastIndex], cells[northIndex]])
    .map((cell = '') => cell.replace(/\d+/, '').replace(/\D/g, '').length);
  return METRES_PER_DEGREE / 10 ** Math.max(...digitCounts);
}

export function readDegreeSample(table: PointTable, columns: CoordinateColumns): DegreeSample {
  const rows = listSampleRows(table);
  const points = rows
    .map(createRowReader(table, columns))
    .map((reading) => (reading.kind === 'valid' && 'lat' in reading.point ? reading.point : null));
  return { points, toleranceM: MAX_DISAGREEMENT_M + computeRoundingM(rows, columns) };
}

/** The grids in which the leading rows' grid values are at the points of one of `samples`. */
export function listAgreeingGrids(
  table: PointTable,
  gridColumns: CoordinateColumns,
  samples: readonly DegreeSample[],
): Grid[] {
  const readings = catchAppError(() =>
    listSampleRows(table).map(createRowReader(table, gridColumns)),
  );
  const gridRows = (readings instanceof AppError ? [] : readings).flatMap((reading, rowIndex) =>
    reading.kind === 'valid' && 'easting' in reading.point
      ? [{ rowIndex, position: toGridPosition(reading.point), grids: reading.grids }]
      : [],
  );
  return (gridRows.at(0)?.grids ?? []).filter(({ definition, epsgCode }) => {
    const shift = APPROXIMATE_SHIFTS[epsgCode];
    const { forward } = proj4(shift ? `${definition} +towgs84=${shift}` : definition);
    return samples.some(({ points, toleranceM }) => {
      const pairs = gridRows.flatMap(({ rowIndex, position }) => {
        const point = points[rowIndex];
        return point ? [{ point, position }] : [];
      });
      const doAllAgree = pairs.every(({ point, position }) => {
        const expectedPosition = forward(toLonLatPosition(point));
        return expectedPosition && computePlanarDistance(expectedPosition, position) <= toleranceM;
      });
      return pairs.length > 0 && doAllAgree;
    });
  });
}
