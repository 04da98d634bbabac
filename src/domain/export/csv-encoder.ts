import { WGS84_EPSG_CODE } from '../formats/crs-name';
import type { BoundaryRing } from '../geometry/boundary';
import type { CoordinateSystem } from '../preferences';
import type { DrawingPoint } from '../project/entities';
import { isRingClosed } from '../shape/plan-shape';
import type { Shape } from '../shape/shape';
import { describeShape, listDrawingPoints } from './attributes';
import type { CornerFinding, Location } from './corner-findings';
import { BYTE_ORDER_MARK, encodeCsvRows, formatCsvNumber } from './csv-text';
import {
  DEGREE_DECIMAL_COUNT,
  METRE_DECIMAL_COUNT,
  requireGridPoint,
  splitIntoBatches,
  type FileEncoder,
} from './file-encoder';

interface CsvOptions {
  coordinateSystem: CoordinateSystem;
  hasDecimalComma: boolean;
}

const COORDINATE_COLUMNS = { wgs84: ['latitude', 'longitude'], national: ['easting', 'northing'] };
const ITEM_COLUMNS = ['parcel_name', 'lot', 'outline', 'point_type', 'note'];
const POINT_COLUMNS = ['accuracy_m', 'height_m', 'code'];

function getRingType(ring: BoundaryRing): 'exterior' | 'hole' | 'line' | 'points' {
  if (isRingClosed(ring)) {
    return ring.isHole ? 'hole' : 'exterior';
  }
  return ring.sides.length > 0 ? 'line' : 'points';
}

function listItemCells(shape: Shape): unknown[] {
  const { parcel, drawing, item } = shape;
  const { lot, outline } = describeShape(shape);
  return [parcel && item?.name, lot, outline, drawing?.pointType, drawing?.note];
}

/** One row for each corner. `ring` counts the exterior rings and holes of a shape from 1. */
export function createCsvEncoder({ coordinateSystem, hasDecimalComma }: CsvOptions): FileEncoder {
  const isNational = coordinateSystem === 'national';
  const coordinateColumns = COORDINATE_COLUMNS[coordinateSystem];
  const findingColumns = [
    'finding',
    'marker',
    'recorded_at',
    ...coordinateColumns.map((column) => `measured_${column}`),
    'offset_east_m',
    'offset_north_m',
    'measured_accuracy_m',
  ];
  const columns = [
    'parcel_id',
    'corner',
    ...coordinateColumns,
    'epsg',
    'ring',
    'drawing',
    'point_name',
    'ring_type',
    ...ITEM_COLUMNS,
    ...POINT_COLUMNS,
    ...findingColumns,
  ];
  const emptyFindingCells = findingColumns.map(() => null);

  function formatMetres(value: number | undefined): string | null {
    return value === undefined
      ? null
      : formatCsvNumber(value, METRE_DECIMAL_COUNT, hasDecimalComma);
  }

  function formatCoordinates(location: Location, shape: Shape): unknown[] {
    if (isNational) {
      const { easting, northing } = requireGridPoint(location, shape);
      return [easting, northing].map(formatMetres);
    }
    return [location.lat, location.lon].map((value) =>
      formatCsvNumber(value, DEGREE_DECIMAL_COUNT, hasDecimalComma),
    );
  }

  function listPointCells(point: DrawingPoint | undefined): unknown[] {
    return [formatMetres(point?.accuracyM), formatMetres(point?.heightM), point?.code];
  }

  function listFindingCells({ record, measurement }: CornerFinding, shape: Shape): unknown[] {
    return [
      record.status,
      record.markerType,
      new Date(record.recordedAt).toISOString(),
      ...(measurement ? formatCoordinates(measurement, shape) : [null, null]),
      formatMetres(measurement?.offsetEastM),
      formatMetres(measurement?.offsetNorthM),
      formatMetres(measurement?.accuracyM),
    ];
  }

  return {
    header: BYTE_ORDER_MARK + encodeCsvRows([columns], hasDecimalComma),
    *encodeShape(shape) {
      const { parcel, drawing, title, boundary, findings = [] } = shape;
      const itemCells = listItemCells(shape);
      const points = listDrawingPoints(shape);
      const findingCellsByCorner = new Map(
        findings.map((finding) => [finding.corner, listFindingCells(finding, shape)]),
      );
      for (const [ringIndex, ring] of boundary.rings.entries()) {
        for (const corners of splitIntoBatches(ring.corners)) {
          const rows = corners.map((corner) => [
            parcel?.inspireId,
            corner.number,
            ...formatCoordinates(corner, shape),
            isNational ? boundary.epsgCode : WGS84_EPSG_CODE,
            ringIndex + 1,
            drawing && title,
            corner.name,
            getRingType(ring),
            ...itemCells,
            ...listPointCells(points[corner.number - 1]),
            ...(findingCellsByCorner.get(corner) ?? emptyFindingCells),
          ]);
          yield encodeCsvRows(rows, hasDecimalComma);
        }
      }
    },
    footer: '',
  };
}
