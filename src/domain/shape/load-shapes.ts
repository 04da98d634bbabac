import type { TFunction } from 'i18next';
import { loadDrawingConverter } from '../drawing/load-drawing-converter';
import type { ReadGridFile } from '../geodesy/grid-converter';
import { createDrawingShape, createParcelShape, type Shape, type ShapeItem } from './shape';
import type { Drawing, ProjectParcel } from '../project/entities';

/** A parcel that is in no project has no `id` and `projectId`. */
export type ParcelSource = Pick<ProjectParcel, 'snapshot'> & Partial<ShapeItem>;

export interface ShapeSources {
  parcels: ParcelSource[];
  drawings: Drawing[];
}

/** Receives a fraction from 0 to 1. It may yield to the event loop, or reject to stop the work. */
export type ReportProgress = (fraction: number) => Promise<void>;

function isSaved(source: ParcelSource): source is ParcelSource & ShapeItem {
  return source.id !== undefined;
}

/** Numbers and measures the parcels, then the drawings. */
export async function loadShapes(
  { parcels, drawings }: ShapeSources,
  t: TFunction,
  readGridFile: ReadGridFile,
  reportProgress?: ReportProgress,
): Promise<Shape[]> {
  const shapes: Shape[] = [];
  const shapeCount = parcels.length + drawings.length;
  for (const source of parcels) {
    shapes.push(createParcelShape(source.snapshot, isSaved(source) ? source : null));
    await reportProgress?.(shapes.length / shapeCount);
  }
  for (const drawing of drawings) {
    const converter = await loadDrawingConverter(drawing, readGridFile);
    shapes.push(createDrawingShape(drawing, converter, t('shape.untitledDrawing')));
    await reportProgress?.(shapes.length / shapeCount);
  }
  return shapes;
}

export function hasShapes({ parcels, drawings }: ShapeSources): boolean {
  return parcels.length + drawings.length > 0;
}

export function countCorners(shapes: readonly Shape[]): number {
  return shapes.reduce((count, shape) => count + shape.boundary.corners.length, 0);
}
