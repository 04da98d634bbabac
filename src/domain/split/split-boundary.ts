import { AppError } from '../errors/app-error';
import { createLocalConverter, type PlaneConverter } from '../geometry/local-converter';
import type { Boundary, BoundaryRing, Corner, Side } from '../geometry/boundary';
import type { Position } from '../geometry/geometry-types';
import { computePolygonsArea, computeSignedArea } from '../geometry/planar';
import { toLonLatPosition } from '../geometry/positions';
import type { Drawing, DrawingPoint } from '../project/entities';
import { divideRings } from './divide-rings';
import { getNewCornerName } from './new-corners';
import { createSideFrame, type SideFrame } from './side-frame';

export interface SplitRequest {
  /** Closed, with no crossing sides. */
  boundary: Boundary;
  side: Side;
  targetAreaM2: number;
  /** The converter of the boundary's grid; null when it has none. */
  converter: PlaneConverter | null;
}

/** Its corners run clockwise, and those that the split creates are named A, B, C along the line. */
export interface SplitPart extends Pick<Drawing, 'points' | 'holes'> {
  /** True for the target area, false for the remainder. A concave shape can have several of each. */
  isCutOff: boolean;
  areaM2: number;
}

export interface Split {
  parts: SplitPart[];
  /** The distance of the dividing line from the side; negative where it runs behind the side. */
  offsetM: number;
}

function hasInteriorOnLeft({ corners, isHole }: BoundaryRing): boolean {
  const isCounterClockwise = computeSignedArea(corners.map(toLonLatPosition)) > 0;
  return isCounterClockwise !== isHole;
}

function listCornersWithInteriorOnLeft(ring: BoundaryRing): Corner[] {
  return hasInteriorOnLeft(ring) ? ring.corners : [...ring.corners].reverse();
}

/** The frame whose y axis points from `side` into the shape. */
function createInwardFrame({ boundary, side, converter }: SplitRequest): SideFrame {
  const isForward = boundary.rings.some(
    (ring) => ring.sides.includes(side) && hasInteriorOnLeft(ring),
  );
  const [from, to] = isForward ? [side.from, side.to] : [side.to, side.from];
  return createSideFrame(from, to, converter ?? createLocalConverter(from));
}

/** Rings that touch share that vertex, by which `clipRings` sees where a part would touch itself. */
function projectBoundary(
  boundary: Boundary,
  frame: SideFrame,
): { rings: Position[][]; pointsByVertex: Map<Position, DrawingPoint> } {
  const verticesByKey = new Map<string, Position>();
  const pointsByVertex = new Map<Position, DrawingPoint>();
  const rings = boundary.rings.map((ring) =>
    listCornersWithInteriorOnLeft(ring).map(({ lat, lon }) => {
      const key = `${lat},${lon}`;
      const vertex = verticesByKey.get(key) ?? frame.projectPoint({ lat, lon });
      verticesByKey.set(key, vertex);
      pointsByVertex.set(vertex, { lat, lon });
      return vertex;
    }),
  );
  return { rings, pointsByVertex };
}

function assertValidTarget(targetAreaM2: number, rings: Position[][]): void {
  const totalAreaM2 = rings.reduce((sumM2, ring) => sumM2 + computeSignedArea(ring), 0);
  if (!(targetAreaM2 > 0 && targetAreaM2 < totalAreaM2)) {
    throw new AppError(
      'invalid-request',
      `targetAreaM2=${targetAreaM2} must be between 0 and totalAreaM2=${totalAreaM2}`,
    );
  }
}

/** Cuts `targetAreaM2` off the end of a shape at which `side` lies, with a line parallel to it. */
export function splitBoundary(request: SplitRequest): Split {
  const frame = createInwardFrame(request);
  const { rings, pointsByVertex } = projectBoundary(request.boundary, frame);
  assertValidTarget(request.targetAreaM2, rings);

  const { lineY, cutPolygons, remainingPolygons } = divideRings(rings, request.targetAreaM2);
  const polygons = [...cutPolygons, ...remainingPolygons];

  const newVertices = polygons.flat(2).filter((vertex) => !pointsByVertex.has(vertex));
  const newXs = [...new Set(newVertices.map(([x]) => x))].sort((first, second) => first - second);
  const newCorners = newXs.map((x, index) => ({
    ...frame.unprojectPosition([x, lineY]),
    name: getNewCornerName(index),
  }));

  const parts = polygons.map((polygon, index) => {
    const [points, ...holes] = polygon.map((ring) =>
      ring
        .map((vertex) => pointsByVertex.get(vertex) ?? newCorners[newXs.indexOf(vertex[0])])
        .reverse(),
    );
    const isCutOff = index < cutPolygons.length;
    return { points, holes, isCutOff, areaM2: computePolygonsArea([polygon]) };
  });
  return { parts, offsetM: lineY };
}
