import { clamp } from '../clamp';
import type { GridPoint } from './geometry-types';
import { computeVectorLength } from './planar';

// On Hermes each `Math.x` is two property lookups.
const { abs, max, sqrt } = Math;

const MIN_TURN_DEG = 20;
const MIN_TURN_TANGENT = Math.tan((MIN_TURN_DEG * Math.PI) / 180);
const MIN_TOLERANCE_M = 0.1;
const MAX_TOLERANCE_M = 2;
/** Detail smaller than this fraction of a path's extent makes no major corner. */
const TOLERANCE_FRACTION = 0.005;

/** The vertex between two indexes that is farthest from the segment which joins them. */
function findFarthestVertex(
  path: readonly GridPoint[],
  startIndex: number,
  endIndex: number,
): { index: number; squaredDistanceM2: number } {
  const { easting: startX, northing: startY } = path[startIndex];
  const end = path[endIndex];
  const segmentX = end.easting - startX;
  const segmentY = end.northing - startY;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  let farthestIndex = startIndex;
  let maxSquaredDistance = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    const vertex = path[index];
    let offsetX = vertex.easting - startX;
    let offsetY = vertex.northing - startY;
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
  return { index: farthestIndex, squaredDistanceM2: maxSquaredDistance };
}

/** Douglas-Peucker simplification that returns the ascending indexes of the retained vertices. */
function simplifyPath(path: readonly GridPoint[]): number[] {
  const lastIndex = path.length - 1;
  const farthestOfPath = findFarthestVertex(path, 0, lastIndex);
  const extentM = max(
    sqrt(farthestOfPath.squaredDistanceM2),
    computeVectorLength(
      path[lastIndex].easting - path[0].easting,
      path[lastIndex].northing - path[0].northing,
    ),
  );
  const toleranceM = clamp(extentM * TOLERANCE_FRACTION, MIN_TOLERANCE_M, MAX_TOLERANCE_M);
  const squaredToleranceM2 = toleranceM * toleranceM;
  const retainedIndexes = [0];
  const pendingIndexes =
    farthestOfPath.squaredDistanceM2 > squaredToleranceM2
      ? [lastIndex, farthestOfPath.index]
      : [lastIndex];
  let startIndex = 0;
  let pendingCount = pendingIndexes.length;
  while (pendingCount > 0) {
    const endIndex = pendingIndexes[pendingCount - 1];
    const farthest = endIndex > startIndex + 1 && findFarthestVertex(path, startIndex, endIndex);
    if (farthest && farthest.squaredDistanceM2 > squaredToleranceM2) {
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

function isMajorTurn(previous: GridPoint, vertex: GridPoint, next: GridPoint): boolean {
  const inX = vertex.easting - previous.easting;
  const inY = vertex.northing - previous.northing;
  const outX = next.easting - vertex.easting;
  const outY = next.northing - vertex.northing;
  return abs(inX * outY - inY * outX) >= MIN_TURN_TANGENT * (inX * outX + inY * outY);
}

/**
 * The indexes of the vertices at which the simplified boundary turns by `MIN_TURN_DEG` or more,
 * and of the ends of an open path. `vertices` have no closing vertex. They are points, because
 * Hermes reads a property faster than an array element.
 */
export function findMajorCornerIndexes(
  vertices: readonly GridPoint[],
  isClosed: boolean,
): number[] {
  if (vertices.length <= 2) {
    return vertices.map((_vertex, index) => index);
  }
  const path = isClosed ? vertices.concat(vertices[0]) : vertices;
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
