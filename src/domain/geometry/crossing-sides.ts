import Flatbush from 'flatbush';
import { computeBoundingBox } from './bounding-box';
import type { BoundingBox, Position } from './geometry-types';
import { computeCrossProduct } from './planar';
import { listDistinctVertices } from './positions';

interface Segment {
  from: Position;
  to: Position;
  ringIndex: number;
  boundingBox: BoundingBox;
}

function listSegments(ring: readonly Position[], ringIndex: number): Segment[] {
  return listDistinctVertices(ring).map((from, index, vertices) => {
    const to = vertices[(index + 1) % vertices.length];
    return { from, to, ringIndex, boundingBox: computeBoundingBox([from, to]) };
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

/** Whether any two sides of a planar polygon cross. The rings may be closed or unclosed. */
export function hasCrossingSides(rings: readonly (readonly Position[])[]): boolean {
  const segments = rings.flatMap(listSegments);
  if (segments.length === 0) {
    return false;
  }
  const spatialIndex = new Flatbush(segments.length);
  segments.forEach(({ boundingBox }) => spatialIndex.add(...boundingBox));
  spatialIndex.finish();
  return segments.some((segment, index) =>
    spatialIndex
      .search(...segment.boundingBox)
      .some((otherIndex) => otherIndex > index && doSegmentsCross(segment, segments[otherIndex])),
  );
}
