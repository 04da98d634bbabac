import { AppError } from '../errors/app-error';
import { LIMITS } from '../limits';

interface PointRings {
  points: readonly unknown[];
  holes: readonly (readonly unknown[])[];
}

export function countDrawingPoints({ points, holes }: PointRings): number {
  return holes.reduce((count, hole) => count + hole.length, points.length);
}

export function assertDrawingPointLimit(drawing: PointRings): void {
  const pointCount = countDrawingPoints(drawing);
  const limit = LIMITS.drawingVertexCount;
  if (pointCount > limit) {
    throw new AppError('drawing-too-large', `pointCount=${pointCount} exceeds limit=${limit}`, {
      details: { limit },
    });
  }
}
