import type { Position, Ring } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import { closeRing, listDistinctVertices } from '@/domain/geometry/positions';
import { interpolatePosition } from '@/domain/geometry/segment-projection';

const MAX_SIDE_LENGTH_M = 75;
const MAX_LINE_STEP_M = 20;
const COLLINEARITY_TOLERANCE_M = 1e-9;
const ROTATION_RAD = 0.24;

/** Bends and turns the layout smoothly, and rounds to millimetres from the site's origin. */
export function warpPosition([x, y]: Position, [easting, northing]: Position): Position {
  const bentX = x + 20 * Math.sin(y / 170 + x / 420) + 3 * Math.sin(y / 41);
  const bentY = y + 46 * Math.sin(x / 215 + y / 520) + 6 * Math.sin(x / 58 + y / 130);
  const [cosine, sine] = [Math.cos(ROTATION_RAD), Math.sin(ROTATION_RAD)];
  return [
    Math.round((easting + bentX * cosine - bentY * sine) * 1000) / 1000,
    Math.round((northing + bentX * sine + bentY * cosine) * 1000) / 1000,
  ];
}

function mapSides(
  vertices: Position[],
  mapSide: (start: Position, end: Position) => Position[],
): Position[] {
  return vertices.flatMap((start, index) =>
    mapSide(start, vertices[(index + 1) % vertices.length]),
  );
}

function insertJunctions(start: Position, end: Position, junctions: Position[]): Position[] {
  const maxPathM = computePlanarDistance(start, end) + COLLINEARITY_TOLERANCE_M;
  const measureFromStart = (position: Position): number => computePlanarDistance(start, position);
  const junctionsOnSide = junctions.filter(
    (junction) => measureFromStart(junction) + computePlanarDistance(junction, end) <= maxPathM,
  );
  return [start, ...junctionsOnSide].sort(
    (first, second) => measureFromStart(first) - measureFromStart(second),
  );
}

function subdivideSide(start: Position, end: Position, maxLengthM = MAX_SIDE_LENGTH_M): Position[] {
  const lengthM = computePlanarDistance(start, end) - COLLINEARITY_TOLERANCE_M;
  const stepCount = Math.ceil(lengthM / maxLengthM);
  return Array.from({ length: stepCount }, (_, step) =>
    interpolatePosition(start, end, step / stepCount),
  );
}

/**
 * Converts layout vertices to a ring in the national grid. A side first receives the `junctions`
 * at which other parcels meet it, so that both sides of a boundary bend identically.
 */
export function warpRing(vertices: Position[], junctions: Position[], origin: Position): Ring {
  const joinedVertices = mapSides(vertices, (start, end) => insertJunctions(start, end, junctions));
  const gridVertices = mapSides(joinedVertices, subdivideSide).map((vertex) =>
    warpPosition(vertex, origin),
  );
  return closeRing(listDistinctVertices(gridVertices));
}

/** Converts a layout line to the national grid. */
export function warpLine(line: Position[], origin: Position): Position[] {
  const steps = line
    .slice(1)
    .flatMap((end, index) => subdivideSide(line[index], end, MAX_LINE_STEP_M));
  return [...steps, line[line.length - 1]].map((vertex) => warpPosition(vertex, origin));
}
