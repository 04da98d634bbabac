import type { Position } from '../geometry/geometry-types';
import { runSteps } from '../steps';
import { readArc, readBulgedPath } from './dxf-curves';
import { getNumber, getPosition, GROUP, splitRecord, type DxfRecord } from './dxf-records';
import { joinLines } from './join-lines';
import { nestRings } from './nest-rings';
import { createVertices, type CountVertices, type GeometryPart, type Vertex } from './source-layer';

const HATCH_GROUP = {
  edgeType: 72,
  isCounterClockwise: 73,
  /** The first group after the boundary paths. */
  style: 75,
  pathFlags: 92,
};
const PATH_FLAGS = { polyline: 2, textBox: 8 };
const EDGE_TYPES = { line: 1, arc: 2 };

/** Null for an ellipse or a spline. */
function readEdge(edge: DxfRecord, countVertices: CountVertices): Position[] | null {
  switch (getNumber(edge, HATCH_GROUP.edgeType)) {
    case EDGE_TYPES.line:
      return [getPosition(edge), getPosition(edge, GROUP.endX)];
    case EDGE_TYPES.arc:
      return readArc(edge, countVertices, getNumber(edge, HATCH_GROUP.isCounterClockwise, 1) === 0);
    default:
      return null;
  }
}

/** Empty where the path has an unsupported edge or a gap. */
function readPathRings(path: DxfRecord, countVertices: CountVertices): Vertex[][] {
  if (getNumber(path, HATCH_GROUP.pathFlags) & PATH_FLAGS.polyline) {
    return [readBulgedPath(splitRecord(path, GROUP.x), true, countVertices)];
  }
  const edges = splitRecord(path, HATCH_GROUP.edgeType).map((edge) =>
    readEdge(edge, countVertices),
  );
  const parts = edges.every((edge) => edge !== null)
    ? runSteps(joinLines(edges.map(createVertices)))
    : [];
  const isClosed = parts.every(({ geometryType }) => geometryType === 'polygon');
  return isClosed ? parts.flatMap(({ rings }) => rings) : [];
}

/** A hatch with an unreadable path has no parts, because its area would be wrong. */
export function readHatch(hatch: DxfRecord, countVertices: CountVertices): GeometryPart[] {
  // The seed points that follow the paths have the same group codes as vertices.
  const styleIndex = hatch.codes.indexOf(HATCH_GROUP.style);
  const codes = styleIndex < 0 ? hatch.codes : hatch.codes.slice(0, styleIndex);
  const ringsByPath = splitRecord({ ...hatch, codes }, HATCH_GROUP.pathFlags)
    .filter((path) => !(getNumber(path, HATCH_GROUP.pathFlags) & PATH_FLAGS.textBox))
    .map((path) => readPathRings(path, countVertices));
  return ringsByPath.every((rings) => rings.length > 0) ? nestRings(ringsByPath.flat()) : [];
}
