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

  /** Bilinear interpolation in the cell whose south-east value is at `index`. */
  function interpolateDegrees(index: number, westFraction: number, northFraction: number): number {
    const northIndex = index + valuesPerRow;
    const southValue =
      values[index] * (1 - westFraction) + values[index + VALUES_PER_NODE] * westFraction;
    const northValue =
      values[northIndex] * (1 - westFraction) + values[northIndex + VALUES_PER_NODE] * westFraction;
    return (southValue * (1 - northFraction) + northValue * northFraction) / SECONDS_PER_DEGREE;
  }

  /** The degrees to add to a position in the national datum. */
  function computeShift(position: Position): Position {
    const column = (east - position[0]) / lonStep;
    const row = (position[1] - south) / latStep;
    const isInGrid = column >= 0 && column < lastColumnIndex && row >= 0 && row < lastRowIndex;
    if (!isInGrid) {
      return [NaN, NaN];
    }
    const index = Math.floor(row) * valuesPerRow + Math.floor(column) * VALUES_PER_NODE;
    return [
      -interpolateDegrees(index + 1, column % 1, row % 1),
      interpolateDegrees(index, column % 1, row % 1),
    ];
  }

  return {
    shiftToEtrs89(position) {
      const shift = computeShift(position);
      return [position[0] + shift[0], position[1] + shift[1]];
    },
    // The shift is indexed by the unknown result, so it is read again at a first estimate of it.
    shiftFromEtrs89(position) {
      const firstShift = computeShift(position);
      const shift = computeShift([position[0] - firstShift[0], position[1] - firstShift[1]]);
      return [position[0] - shift[0], position[1] - shift[1]];
    },
  };
}
