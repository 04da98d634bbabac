import type { Position } from './geometry-types';
import { computePlanarBearing, computePlanarDistance, normalizeAngleDeg } from './planar';
import { closeRing } from './positions';

const MIN_TURN_DEG = 20;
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
  const startX = path[startIndex][0];
  const startY = path[startIndex][1];
  const segmentX = path[endIndex][0] - startX;
  const segmentY = path[endIndex][1] - startY;
  const squaredLength = segmentX * segmentX + segmentY * segmentY;
  let farthestIndex = startIndex;
  let maxSquaredDistance = 0;
  for (let index = startIndex + 1; index < endIndex; index++) {
    let offsetX = path[index][0] - startX;
    let offsetY = path[index][1] - startY;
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
  const extentM = Math.max(
    findFarthestVertex(path, 0, lastIndex).distanceM,
    computePlanarDistance(path[0], path[lastIndex]),
  );
  const toleranceM = Math.min(
    Math.max(extentM * TOLERANCE_FRACTION, MIN_TOLERANCE_M),
    MAX_TOLERANCE_M,
  );
  const retainedIndexes = [0];
  const pendingIndexes = [lastIndex];
  while (pendingIndexes.length > 0) {
    const startIndex = retainedIndexes[retainedIndexes.length - 1];
    const endIndex = pendingIndexes[pendingIndexes.length - 1];
    const farthest = endIndex > startIndex + 1 && findFarthestVertex(path, startIndex, endIndex);
    if (farthest && farthest.distanceM > toleranceM) {
      pendingIndexes.push(farthest.index);
    } else {
      retainedIndexes.push(endIndex);
      pendingIndexes.pop();
    }
  }
  return retainedIndexes;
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
  const bearingsDeg = indexes
    .slice(1)
    .map((endIndex, sideIndex) => computePlanarBearing(path[indexes[sideIndex]], path[endIndex]));
  const sideCount = bearingsDeg.length;

  return indexes.filter((_vertexIndex, sideIndex) => {
    if (sideIndex === sideCount || (sideIndex === 0 && !isClosed)) {
      return !isClosed;
    }
    const previousBearingDeg = bearingsDeg[(sideIndex + sideCount - 1) % sideCount];
    const turnDeg = normalizeAngleDeg(bearingsDeg[sideIndex] - previousBearingDeg);
    return turnDeg >= MIN_TURN_DEG && turnDeg <= 360 - MIN_TURN_DEG;
  });
}
