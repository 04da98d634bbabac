import { assertDrawingPointLimit, countDrawingPoints } from '../drawing/drawing-limits';
import { AppError } from '../errors/app-error';
import { assertLimit } from '../errors/assert-limit';
import { abbreviateText } from '../format/abbreviate-text';
import type { Grid } from '../geodesy/grids';
import type { GridPoint, LatLon } from '../geometry/geometry-types';
import type { DrawingPoint } from '../project/entities';

export type PointDetails = Pick<DrawingPoint, 'name' | 'heightM' | 'code' | 'accuracyM'>;
export type ImportedPoint = (LatLon | GridPoint) & PointDetails;

/** The geometry of one future drawing, in the coordinates of the file. */
export interface ImportedShape {
  /** Empty when the file gives none. */
  name: string;
  /** Names a shape that has no name of its own. */
  layerName?: string;
  geometryType: 'points' | 'line' | 'polygon';
  /** A polygon does not repeat its first point. */
  points: ImportedPoint[];
  holes: ImportedPoint[][];
  /** The grids that the coordinates can be in; empty for degrees. */
  grids: readonly Grid[];
}

/** One way to read a file. */
export interface FileReading {
  shapes: ImportedShape[];
  /** Follows the country's convention, so it is selected without asking. */
  isDefault?: boolean;
  /** The projection from which shapes without a grid were converted to degrees. */
  crsName?: string;
  /** Titles, comments and footers. */
  skippedRowNumbers?: number[];
  /** The columns that hold values which are not imported. */
  skippedHeadings?: string[];
  /** Empty geometries, texts, images and unsupported curves. */
  skippedFeatureCount?: number;
  /** Geometries outside the grid of the rest of the file, such as a drawing's legend. */
  outsideFeatureCount?: number;
}

export const IMPORT_LIMITS = { pointCount: 50_000, shapeCount: 500, pointNameLength: 200 } as const;

const QUOTED_VALUE_LENGTH = 40;

/** A value from the file, short enough for an error message. */
export function abbreviateValue(value: string): string {
  return abbreviateText(value, QUOTED_VALUE_LENGTH);
}

export function createCoordinateError(text: string): AppError {
  const value = abbreviateValue(text);
  return new AppError('import-coordinate-invalid', `value="${value}" is not a valid coordinate`, {
    details: { value },
  });
}

export function assertImportPointLimit(pointCount: number): void {
  assertLimit('import-too-many-points', 'pointCount', pointCount, IMPORT_LIMITS.pointCount);
}

export function assertImportLimits(shapes: readonly ImportedShape[]): void {
  assertLimit('import-too-many-shapes', 'shapeCount', shapes.length, IMPORT_LIMITS.shapeCount);
  assertImportPointLimit(shapes.reduce((count, shape) => count + countDrawingPoints(shape), 0));
  shapes.forEach(assertDrawingPointLimit);
  for (const ring of shapes.flatMap(({ points, holes }) => [points, ...holes])) {
    const maxLength = ring.reduce(
      (length, { name = '', code = '' }) => Math.max(length, name.length, code.length),
      0,
    );
    assertLimit('import-name-too-long', 'nameLength', maxLength, IMPORT_LIMITS.pointNameLength);
  }
}
