import { assertLimit } from '../errors/assert-limit';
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
  assertLimit('drawing-too-large', 'pointCount', pointCount, LIMITS.drawingVertexCount);
}
