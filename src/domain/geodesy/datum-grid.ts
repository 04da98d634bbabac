/** Longitude `x` and latitude `y` in degrees, in the form of a proj4 point. */
interface DatumPoint {
  x: number;
  y: number;
}

/** Shifts `point` in place between a national datum and ETRS89. It becomes NaN outside the grid. */
export interface DatumGrid {
  shiftToEtrs89(point: DatumPoint): void;
  shiftFromEtrs89(point: DatumPoint): void;
}

/** A shift in degrees, as a bilinear function of the fractions of a column and a row. */
type BilinearCoefficients = Record<'constant' | 'perColumn' | 'perRow' | 'perBoth', number>;

interface Cell {
  columnIndex: number;
  rowIndex: number;
  northward: BilinearCoefficients;
  westward: BilinearCoefficients;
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

  /** The coefficients of one of the two values of the cell whose south-east node is at `index`. */
  function readCoefficients(index: number): BilinearCoefficients {
    const southEast = values[index] / SECONDS_PER_DEGREE;
    const southWest = values[index + VALUES_PER_NODE] / SECONDS_PER_DEGREE;
    const northEast = values[index + valuesPerRow] / SECONDS_PER_DEGREE;
    const northWest = values[index + valuesPerRow + VALUES_PER_NODE] / SECONDS_PER_DEGREE;
    return {
      constant: southEast,
      perColumn: southWest - southEast,
      perRow: northEast - southEast,
      perBoth: northWest - northEast - southWest + southEast,
    };
  }

  function readCell(columnIndex: number, rowIndex: number): Cell {
    const index = rowIndex * valuesPerRow + columnIndex * VALUES_PER_NODE;
    return {
      columnIndex,
      rowIndex,
      northward: readCoefficients(index),
      westward: readCoefficients(index + 1),
    };
  }

  // A cell is kilometres wide, so nearly every vertex is in the cell of the previous one.
  let lastCell = readCell(0, 0);

  /**
   * The function adds `direction` times the shift to its point. Each iteration reads the shift at
   * the result of the previous one.
   */
  function createShift(direction: 1 | -1, iterationCount: number): (point: DatumPoint) => void {
    return (point) => {
      const { x: startLon, y: startLat } = point;
      let lon = startLon;
      let lat = startLat;
      for (let iteration = 0; iteration < iterationCount; iteration++) {
        const column = (east - lon) / lonStep;
        const row = (lat - south) / latStep;
        let x = column - lastCell.columnIndex;
        let y = row - lastCell.rowIndex;
        if (!(x >= 0 && x < 1 && y >= 0 && y < 1)) {
          if (!(column >= 0 && column < lastColumnIndex && row >= 0 && row < lastRowIndex)) {
            lon = NaN;
            lat = NaN;
            break;
          }
          lastCell = readCell(Math.floor(column), Math.floor(row));
          x = column % 1;
          y = row % 1;
        }
        const { westward, northward } = lastCell;
        const westwardDeg =
          westward.constant + westward.perColumn * x + (westward.perRow + westward.perBoth * x) * y;
        const northwardDeg =
          northward.constant +
          northward.perColumn * x +
          (northward.perRow + northward.perBoth * x) * y;
        lon = startLon - direction * westwardDeg;
        lat = startLat + direction * northwardDeg;
      }
      point.x = lon;
      point.y = lat;
    };
  }

  return {
    shiftToEtrs89: createShift(1, 1),
    // The shift is indexed by the unknown result, so it is read again at a first estimate of it.
    shiftFromEtrs89: createShift(-1, 2),
  };
}
