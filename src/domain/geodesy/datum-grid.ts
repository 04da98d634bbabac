import type { Position } from '../geometry/geometry-types';

/** Shifts `[lon, lat]` between a national datum and ETRS89. The result is NaN outside the grid. */
export interface DatumGrid {
  shiftToEtrs89(position: Position): Position;
  shiftFromEtrs89(position: Position): Position;
}

const SECONDS_PER_DEGREE = 3600;
/** Where the values of the first subgrid start. */
const BYTE_OFFSETS = {
  south: 248,
  north: 264,
  east: 280,
  west: 296,
  latStep: 312,
  lonStep: 328,
  nodes: 352,
};
/** The northward shift, the westward shift and the accuracy of each. */
const VALUES_PER_NODE = 4;

/**
 * Reads a little-endian NTv2 file with one subgrid. NTv2 angles are in seconds, longitude is
 * positive west, and the nodes run east to west in rows from south to north.
 *
 * proj4's `+nadgrids` gives the same result, but it logs the coordinates of a point outside the
 * grid, and its geocentric round trip makes each conversion three times slower.
 */
export function parseDatumGrid(buffer: ArrayBuffer): DatumGrid {
  const readDegrees = (byteOffset: number): number =>
    new DataView(buffer).getFloat64(byteOffset, true) / SECONDS_PER_DEGREE;
  const south = readDegrees(BYTE_OFFSETS.south);
  const north = readDegrees(BYTE_OFFSETS.north);
  const east = -readDegrees(BYTE_OFFSETS.east);
  const west = -readDegrees(BYTE_OFFSETS.west);
  const latStep = readDegrees(BYTE_OFFSETS.latStep);
  const lonStep = readDegrees(BYTE_OFFSETS.lonStep);
  const lastRowIndex = Math.round((north - south) / latStep);
  const lastColumnIndex = Math.round((east - west) / lonStep);
  const valuesPerRow = (lastColumnIndex + 1) * VALUES_PER_NODE;
  const values = new Float32Array(buffer, BYTE_OFFSETS.nodes, (lastRowIndex + 1) * valuesPerRow);

  /**
   * Adds `direction` times the shift at `lookupPosition` to `position`. The shift is interpolated
   * bilinearly between the four nodes around `lookupPosition`.
   */
  function applyShift(position: Position, lookupPosition: Position, direction: 1 | -1): Position {
    const column = (east - lookupPosition[0]) / lonStep;
    const row = (lookupPosition[1] - south) / latStep;
    const isInGrid = column >= 0 && column < lastColumnIndex && row >= 0 && row < lastRowIndex;
    if (!isInGrid) {
      return [NaN, NaN];
    }
    const columnIndex = Math.floor(column);
    const rowIndex = Math.floor(row);
    const southEast = rowIndex * valuesPerRow + columnIndex * VALUES_PER_NODE;
    const southWest = southEast + VALUES_PER_NODE;
    const northEast = southEast + valuesPerRow;
    const northWest = northEast + VALUES_PER_NODE;

    const westFraction = column - columnIndex;
    const northFraction = row - rowIndex;
    const southEastWeight = (1 - northFraction) * (1 - westFraction);
    const southWestWeight = (1 - northFraction) * westFraction;
    const northEastWeight = northFraction * (1 - westFraction);
    const northWestWeight = northFraction * westFraction;
    const northwardSeconds =
      values[southEast] * southEastWeight +
      values[southWest] * southWestWeight +
      values[northEast] * northEastWeight +
      values[northWest] * northWestWeight;
    const westwardSeconds =
      values[southEast + 1] * southEastWeight +
      values[southWest + 1] * southWestWeight +
      values[northEast + 1] * northEastWeight +
      values[northWest + 1] * northWestWeight;
    return [
      position[0] - (direction * westwardSeconds) / SECONDS_PER_DEGREE,
      position[1] + (direction * northwardSeconds) / SECONDS_PER_DEGREE,
    ];
  }

  return {
    shiftToEtrs89: (position) => applyShift(position, position, 1),
    // The shift is indexed by the unknown result, so it is read again at a first estimate of it.
    shiftFromEtrs89: (position) => applyShift(position, applyShift(position, position, -1), -1),
  };
}
