import Flatbush from 'flatbush';
import { computeBoundingBox } from './bounding-box';
import type { BoundingBox, Position } from './geometry-types';
import { computeCrossProduct } from './planar';
import { isSamePosition } from './positions';

interface Segment {
  from: Position;
  to: Position;
  ringIndex: number;
  /** The index of `from` among the vertices of all rings. */
  sideIndex: number;
  boundingBox: BoundingBox;
}

/** Leaves out sides of zero length. */
function listSegments(rings: readonly (readonly Position[])[]): Segment[] {
  let vertexCount = 0;
  return rings.flatMap((ring, ringIndex) => {
    const starts = ring
      .map((from, index) => ({ from, sideIndex: vertexCount + index }))
      .filter(({ from }, index) => !isSamePosition(from, ring[(index + 1) % ring.length]));
    vertexCount += ring.length;
    return starts.map(({ from, sideIndex }, index) => {
      const to = starts[(index + 1) % starts.length].from;
      return { from, to, ringIndex, sideIndex, boundingBox: computeBoundingBox([from, to]) };
    });
  });
}

/** Negative when the ends of `segment` are on opposite sides of `line`; 0 when one is on it. */
function compareEndSides(line: Segment, segment: Segment): number {
  return (
    Math.sign(computeCrossProduct(line.from, line.to, segment.from)) *
    Math.sign(computeCrossProduct(line.from, line.to, segment.to))
  );
}

/** Requires intersecting bounding boxes, which is what rules out disjoint collinear segments. */
function doSegmentsCross(first: Segment, second: Segment): boolean {
  const areConsecutive = first.to === second.from || second.to === first.from;
  if (areConsecutive) {
    return false;
  }
  const separation = Math.max(compareEndSides(first, second), compareEndSides(second, first));
  // A hole may touch another ring. A ring that touches itself can change direction there.
  return first.ringIndex === second.ringIndex ? separation <= 0 : separation < 0;
}

/**
 * The first `maxCount` pairs of sides of a planar polygon that cross. A side has the index of its
 * first vertex, counted through all rings. The rings may be closed or unclosed.
 */
export function listCrossings(
  rings: readonly (readonly Position[])[],
  maxCount: number,
): [number, number][] {
  const segments = listSegments(rings);
  if (segments.length === 0) {
    return [];
  }
  const spatialIndex = new Flatbush(segments.length);
  segments.forEach(({ boundingBox }) => spatialIndex.add(...boundingBox));
  spatialIndex.finish();
  const crossings: [number, number][] = [];
  for (let index = 0; index < segments.length && crossings.length < maxCount; index++) {
    const segment = segments[index];
    for (const otherIndex of spatialIndex.search(...segment.boundingBox)) {
      if (otherIndex > index && doSegmentsCross(segment, segments[otherIndex])) {
        crossings.push([segment.sideIndex, segments[otherIndex].sideIndex]);
      }
    }
  }
  return crossings.slice(0, maxCount);
}

export function hasCrossingSides(rings: readonly (readonly Position[])[]): boolean {
  return listCrossings(rings, 1).length > 0;
}
