import { clamp } from '../clamp';
import type { Position } from './geometry-types';
import { computePlanarDistance } from './planar';
import { closeRing } from './positions';

const MIN_TURN_DEG = 20;
const MIN_TURN_TANGENT = Math.tan((MIN_TURN_DEG * Math.PI) / 180);
const MIN_TOLERANCE_M = 0.1;
const MAX_TOLERANCE_M = 2;
/** Detail smaller than this fraction of a path's extent makes no major corner. */
const TOLERANCE_FRACTION = 0.005;

/** The vertex between two indexes that is farthest from the segment which joins them. */
function findFarthestVertex(
  path: readonly Position[],
  startIndex: number,
  endIndex: number,
): { index: number; distanceM: number } {
  const start = path[startIndex];
  const end = path[endIndex];
  const startX = start[0];
  const startY = start[1];
  const segmentX = end[0] - startX;
  const segmentY = end[1] - startY;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  let farthestIndex = startIndex;
  let maxSquaredDistance = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vertex = path[index];
    let offsetX = vertex[0] - startX;
    let offsetY = vertex[1] - startY;
    const dotProduct = offsetX * segmentX + offsetY * segmentY;
    if (dotProduct > 0) {
      const fraction = dotProduct < squaredLength ? dotProduct / squaredLength : 1;
      offsetX -= fraction * segmentX;
      offsetY -= fraction * segmentY;
    }
    const squaredDistance = offsetX * offsetX + offsetY * offsetY;
    if (squaredDistance > maxSquaredDistance) {
      farthestIndex = index;
      maxSquaredDistance = squaredDistance;
    }
  }
  return { index: farthestIndex, distanceM: Math.sqrt(maxSquaredDistance) };
}

/** Douglas-Peucker simplification that returns the ascending indexes of the retained vertices. */
function simplifyPath(path: readonly Position[]): number[] {
  const lastIndex = path.length - 1;
  const farthestOfPath = findFarthestVertex(path, 0, lastIndex);
  const extentM = Math.max(
    farthestOfPath.distanceM,
    computePlanarDistance(path[0], path[lastIndex]),
  );
  const toleranceM = clamp(extentM * TOLERANCE_FRACTION, MIN_TOLERANCE_M, MAX_TOLERANCE_M);
  const retainedIndexes = [0];
  const pendingIndexes =
    farthestOfPath.distanceM > toleranceM ? [lastIndex, farthestOfPath.index] : [lastIndex];
  let startIndex = 0;
  let pendingCount = pendingIndexes.length;
  while (pendingCount > 0) {
    const endIndex = pendingIndexes[pendingCount - 1];
    const farthest = endIndex > startIndex + 1 && findFarthestVertex(path, startIndex, endIndex);
    if (farthest && farthest.distanceM > toleranceM) {
      pendingIndexes[pendingCount] = farthest.index;
      pendingCount++;
    } else {
      retainedIndexes.push(endIndex);
      startIndex = endIndex;
      pendingCount--;
    }
  }
  return retainedIndexes;
}

function isMajorTurn(previous: Position, vertex: Position, next: Position): boolean {
  const inX = vertex[0] - previous[0];
  const inY = vertex[1] - previous[1];
  const outX = next[0] - vertex[0];
  const outY = next[1] - vertex[1];
  return Math.abs(inX * outY - inY * outX) >= MIN_TURN_TANGENT * (inX * outX + inY * outY);
}

/**
 * The indexes of the vertices at which the simplified boundary turns by `MIN_TURN_DEG` or more,
 * and of the ends of an open path. `vertices` are in metres, without a closing vertex.
 */
export function findMajorCornerIndexes(vertices: readonly Position[], isClosed: boolean): number[] {
  if (vertices.length <= 2) {
    return vertices.map((_vertex, index) => index);
  }
  const path = isClosed ? closeRing(vertices) : vertices;
  const indexes = simplifyPath(path);
  const majorIndexes: number[] = [];
  let previous = path[indexes[indexes.length - 2]];
  for (let sideIndex = 0; sideIndex < indexes.length - 1; sideIndex++) {
    const index = indexes[sideIndex];
    const vertex = path[index];
    if ((index === 0 && !isClosed) || isMajorTurn(previous, vertex, path[indexes[sideIndex + 1]])) {
      majorIndexes.push(index);
    }
    previous = vertex;
  }
  return isClosed ? majorIndexes : [...majorIndexes, path.length - 1];
}
