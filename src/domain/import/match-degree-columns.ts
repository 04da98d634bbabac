import proj4 from 'proj4';
import { AppError } from '../errors/app-error';
import type { Grid } from '../geodesy/grids';
import { computePlanarDistance } from '../geometry/planar';
import { toGridPosition, toLonLatPosition } from '../geometry/positions';
import { catchAppError } from './catch-app-error';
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

/** How far rounding can have moved the degrees. Minutes and seconds count as decimal digits. */
function computeRoundingM(rows: TableRow[], { eastIndex, northIndex }: CoordinateColumns): number {
  const digitCounts = rows
    .flatMap(({ cells }) => [cells[eastIndex], cells[northIndex]])
    .map((cell = '') => cell.replace(/\d+/, '').replace(/\D/g, '').length);
  return METRES_PER_DEGREE / 10 ** Math.max(...digitCounts);
}

/** The grids in which the leading rows' grid values are at the position of their degrees. */
export function listAgreeingGrids(
  table: PointTable,
  gridColumns: CoordinateColumns,
  degreeColumns: CoordinateColumns,
): Grid[] {
  const rows = listSampleRows(table);
  const gridReadings = catchAppError(() => rows.map(createRowReader(table, gridColumns)));
  if (gridReadings instanceof AppError) {
    return [];
  }
  const pairs = rows.map(createRowReader(table, degreeColumns)).flatMap((degrees, index) => {
    const reading = gridReadings[index];
    return degrees.kind === 'valid' &&
      'lat' in degrees.point &&
      reading.kind === 'valid' &&
      'easting' in reading.point
      ? [
          {
            lonLat: toLonLatPosition(degrees.point),
            position: toGridPosition(reading.point),
            grids: reading.grids,
          },
        ]
      : [];
  });
  const toleranceM = MAX_DISAGREEMENT_M + computeRoundingM(rows, degreeColumns);
  return (pairs.at(0)?.grids ?? []).filter(({ definition, epsgCode }) => {
    const shift = APPROXIMATE_SHIFTS[epsgCode];
    const { forward } = proj4(shift ? `${definition} +towgs84=${shift}` : definition);
    return pairs.every(({ lonLat, position }) => {
      const expectedPosition = forward(lonLat);
      return expectedPosition && computePlanarDistance(expectedPosition, position) <= toleranceM;
    });
  });
}
