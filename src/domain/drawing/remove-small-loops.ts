import { listCrossings } from '../geometry/crossing-sides';
import { projectToLocalPlane } from '../geometry/local-converter';
import {
  computeCrossProduct,
  computePlanarDistance,
  computePlanarLength,
} from '../geometry/planar';
import { toLatLon, toLonLatPosition } from '../geometry/positions';
import { interpolatePosition } from '../geometry/segment-projection';
import type { DrawingPoint } from '../project/entities';
import type { MeasureDraft } from './measure-draft';
import { MIN_CLOSED_POINT_COUNT } from './measure-drawing';

/** A longer loop is corners in the wrong order, which only the user can correct. */
const MAX_LOOP_SHARE = 0.1;
const CROSSINGS_PER_PASS = 500;

/** The vertices that lie between two sides that cross. */
interface Loop {
  /** From the start of the first side to the end of the second, which both stay. */
  vertexIndexes: number[];
  crossingPoint: DrawingPoint;
  lengthM: number;
}

/** Longest first. */
function listSmallLoops(points: readonly DrawingPoint[]): Loop[] {
  const vertices = projectToLocalPlane(points.map(toLonLatPosition));
  const vertexCount = vertices.length;
  const distancesM = [0];
  vertices.forEach((vertex, index) => {
    const sideLengthM = computePlanarDistance(vertex, vertices[(index + 1) % vertexCount]);
    distancesM.push(distancesM[index] + sideLengthM);
  });
  const perimeterM = distancesM[vertexCount];

  function createLoop(firstSideIndex: number, secondSideIndex: number): Loop {
    const loopVertexCount = (secondSideIndex - firstSideIndex + vertexCount) % vertexCount;
    const vertexIndexes = Array.from(
      { length: loopVertexCount + 2 },
      (_value, offset) => (firstSideIndex + offset) % vertexCount,
    );
    const path = vertexIndexes.map((index) => vertices[index]);
    const [otherFrom, otherTo] = path.slice(-2);
    const fromOffset = computeCrossProduct(otherFrom, otherTo, path[0]);
    const toOffset = computeCrossProduct(otherFrom, otherTo, path[1]);
    const fraction = fromOffset === toOffset ? 1 : fromOffset / (fromOffset - toOffset);
    const crossing = interpolatePosition(path[0], path[1], fraction);
    const [from, to] = vertexIndexes.slice(0, 2).map((index) => points[index]);
    const position = interpolatePosition(toLonLatPosition(from), toLonLatPosition(to), fraction);
    return {
      vertexIndexes,
      crossingPoint: { ...toLatLon(position), accuracyM: to.accuracyM, receiver: to.receiver },
      lengthM: computePlanarLength([crossing, ...path.slice(1, -1), crossing]),
    };
  }

  /** Two sides that cross divide the ring into two loops. */
  function createShorterLoop([first, second]: [number, number]): Loop {
    const betweenM = distancesM[second] - distancesM[first + 1];
    const aroundStartM = perimeterM - distancesM[second + 1] + distancesM[first];
    return betweenM < aroundStartM ? createLoop(first, second) : createLoop(second, first);
  }

  return listCrossings([vertices], CROSSINGS_PER_PASS)
    .map(createShorterLoop)
    .filter(({ lengthM }) => lengthM < MAX_LOOP_SHARE * perimeterM)
    .sort((first, second) => second.lengthM - first.lengthM);
}

/** Cuts off the small loops that share no vertex. Returns null when there is none. */
function cutSeparateLoops(points: readonly DrawingPoint[]): DrawingPoint[] | null {
  const nextPoints: (DrawingPoint | null)[] = [...points];
  const usedIndexes = new Set<number>();
  for (const { vertexIndexes, crossingPoint } of listSmallLoops(points)) {
    if (!vertexIndexes.some((index) => usedIndexes.has(index))) {
      vertexIndexes.forEach((index) => usedIndexes.add(index));
      vertexIndexes.slice(1, -1).forEach((index, offset) => {
        nextPoints[index] = offset === 0 ? crossingPoint : null;
      });
    }
  }
  const remainingPoints = nextPoints.filter((point) => point !== null);
  const isReduced =
    remainingPoints.length < points.length && remainingPoints.length >= MIN_CLOSED_POINT_COUNT;
  return isReduced ? remainingPoints : null;
}

export function hasSmallLoops({ points }: MeasureDraft): boolean {
  return cutSeparateLoops(points) !== null;
}

/**
 * Replaces each small loop of a closed outline by the point where its sides cross. A track has such
 * loops where the walker stood still or passed the start. Returns `draft` itself if it has none.
 */
export function removeSmallLoops(draft: MeasureDraft): MeasureDraft {
  const points = cutSeparateLoops(draft.points);
  return points ? removeSmallLoops({ ...draft, points }) : draft;
}
