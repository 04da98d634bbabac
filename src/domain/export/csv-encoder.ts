import Papa from 'papaparse';
import { formatDecimal } from '../geodesy/format-coordinate';
import type { BoundaryRing, Corner } from '../geometry/boundary';
import type { Shape } from '../shape/shape';
import { isRingClosed } from '../shape/plan-shape';
import type { CoordinateSystem } from '../preferences';
import {
  DEGREE_DECIMAL_COUNT,
  METRE_DECIMAL_COUNT,
  requireGridPoint,
  splitIntoBatches,
  type FileEncoder,
} from './file-encoder';

interface CsvOptions {
  coordinateSystem: CoordinateSystem;
  /** Writes `51,5;-0,12`, which spreadsheets expect in most of Europe. */
  hasDecimalComma: boolean;
}

const WGS84_EPSG_CODE = 4326;
/** Without it, Excel reads the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
const LINE_BREAK = '\r\n';
/** A cell that a spreadsheet would evaluate. A negative decimal number is not one. */
const FORMULA_PATTERN = /^(?!-\d+[.,]\d+$)(?:[\t\r]|\s*[=+\-@])/;
const COORDINATE_COLUMNS = { wgs84: ['latitude', 'longitude'], national: ['easting', 'northing'] };

function getRingType(ring: BoundaryRing): 'exterior' | 'hole' | 'line' | 'points' {
  if (isRingClosed(ring)) {
    return ring.isHole ? 'hole' : 'exterior';
  }
  return ring.sides.length > 0 ? 'line' : 'points';
}

/** One row for each corner. `ring` counts the exterior rings and holes of a shape from 1. */
export function createCsvEncoder({ coordinateSystem, hasDecimalComma }: CsvOptions): FileEncoder {
  const isNational = coordinateSystem === 'national';

  function encodeRows(rows: unknown[][]): string {
    const delimiter = hasDecimalComma ? ';' : ',';
    const config = { delimiter, newline: LINE_BREAK, escapeFormulae: FORMULA_PATTERN };
    return Papa.unparse(rows, config) + LINE_BREAK;
  }

  function formatNumber(value: number, decimalCount: number): string {
    const text = formatDecimal(value, decimalCount);
    return hasDecimalComma ? text.replace('.', ',') : text;
  }

  function formatCoordinates(corner: Corner, shape: Shape): string[] {
    if (!isNational) {
      return [corner.lat, corner.lon].map((value) => formatNumber(value, DEGREE_DECIMAL_COUNT));
    }
    const { easting, northing } = requireGridPoint(corner, shape);
    return [easting, northing].map((value) => formatNumber(value, METRE_DECIMAL_COUNT));
  }

  const coordinateColumns = COORDINATE_COLUMNS[coordinateSystem];
  const columns = [
    'parcel_id',
    'corner',
    ...coordinateColumns,
    'epsg',
    'ring',
    'drawing',
    'point_name',
    'ring_type',
  ];
  return {
    header: BYTE_ORDER_MARK + encodeRows([columns]),
    *encodeShape(shape) {
      const { parcel, drawing, title, boundary } = shape;
      for (const [ringIndex, ring] of boundary.rings.entries()) {
        for (const corners of splitIntoBatches(ring.corners)) {
          yield encodeRows(
            corners.map((corner) => [
              parcel?.inspireId,
              corner.number,
              ...formatCoordinates(corner, shape),
              isNational ? boundary.epsgCode : WGS84_EPSG_CODE,
              ringIndex + 1,
              drawing && title,
              corner.name,
              getRingType(ring),
            ]),
          );
        }
      }
    },
    footer: '',
  };
}
