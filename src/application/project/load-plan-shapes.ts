import type { DrawingGeometry } from '@/domain/drawing/measure-drawing';
import { mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { Outline } from '@/domain/geometry/geometry-types';
import type { GeometryRecord } from '@/domain/records/records';
import {
  computeToleranceDeg,
  simplifyDrawing,
  simplifyOutline,
} from '@/domain/shape/simplify-shapes';
import { createProgressReporter } from '../core/progress';
import type { Services } from '../services';

export interface PlanShapes {
  parcels: (Outline & { id: string })[];
  drawings: (DrawingGeometry & { id: string })[];
}

/** Loads `items` with the detail that a plan of `planSize` points can show, in time slices. */
export async function loadPlanShapes(
  { savedParcels, drawings, clock }: Pick<Services, 'savedParcels' | 'drawings' | 'clock'>,
  items: GeometryRecord[],
  planSize: number,
  signal: AbortSignal,
): Promise<PlanShapes> {
  const reportProgress = createProgressReporter(clock, signal);
  const extent = mergeBoundingBoxes(items.map(({ boundingBox }) => boundingBox));
  const toleranceDeg = computeToleranceDeg(extent, planSize);
  const shapes: PlanShapes = { parcels: [], drawings: [] };
  for (const [index, { id }] of items.entries()) {
    await reportProgress(index / items.length);
    const [parcel, drawing] = await Promise.all([
      savedParcels.getParcel(id),
      drawings.getDrawing(id),
    ]);
    if (parcel) {
      shapes.parcels.push({ ...simplifyOutline(parcel.snapshot, toleranceDeg), id });
    }
    if (drawing) {
      shapes.drawings.push({ ...simplifyDrawing(drawing, toleranceDeg), id });
    }
  }
  return shapes;
}
