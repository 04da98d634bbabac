import { assertDrawingPointLimit, countDrawingPoints } from '../drawing/drawing-limits';
import { AppError } from '../errors/app-error';
import { abbreviateText } from '../format/abbreviate-text';
import type { Grid } from '../geodesy/grids';
import type { GridPoint, LatLon } from '../geometry/geometry-types';

export type ImportedPoint = (LatLon | GridPoint) & { name?: string };

/** The geometry of one future drawing, in the coordinates of the file. */
export interface ImportedShape {
  /** Empty when the file gives none. */
  name: string;
  geometryType: 'points' | 'line' | 'polygon';
  /** A polygon does not repeat its first point. */
  points: ImportedPoint[];
  holes: ImportedPoint[][];
  /** The grids that the coordinates can be in; empty for degrees. */
  grids: readonly Grid[];
}

const IMPORT_LIMITS = { pointCount: 50_000, shapeCount: 500, pointNameLength: 200 } as const;

const QUOTED_VALUE_LENGTH = 40;

/** A value from the file, short enough for an error message. */
export function abbreviateValue(value: string): string {
  return abbreviateText(value, QUOTED_VALUE_LENGTH);
}

function assertCountLimit(
  code: 'import-too-many-points' | 'import-too-many-shapes' | 'import-name-too-long',
  count: number,
  limit: number,
): void {
  if (count > limit) {
    throw new AppError(code, `count=${count} exceeds limit=${limit}`, { details: { limit } });
  }
}

export function assertImportPointLimit(pointCount: number): void {
  assertCountLimit('import-too-many-points', pointCount, IMPORT_LIMITS.pointCount);
}

export function assertImportLimits(shapes: readonly ImportedShape[]): void {
  assertCountLimit('import-too-many-shapes', shapes.length, IMPORT_LIMITS.shapeCount);
  assertImportPointLimit(shapes.reduce((count, shape) => count + countDrawingPoints(shape), 0));
  shapes.forEach(assertDrawingPointLimit);
  for (const { name = '' } of shapes.flatMap((shape) => shape.points)) {
    assertCountLimit('import-name-too-long', name.length, IMPORT_LIMITS.pointNameLength);
  }
}
