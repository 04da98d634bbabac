import { createLocalConverter } from '../geometry/local-converter';
import type { Boundary, Side } from '../geometry/boundary';
import type { LatLon, Position } from '../geometry/geometry-types';
import { computePlanarBearing, computePlanarDistance } from '../geometry/planar';
import { isPointInOutline } from '../geometry/point-in-outline';
import { toGridPosition } from '../geometry/positions';
import type { Outline } from '../geometry/geometry-types';
import type { PositionEstimate } from '../positioning/signal-quality';

const ON_LINE_DISTANCE_M = 0.3;

export interface LineGuidance {
  side: Side;
  /** To the nearest point of `side`, which can be one of its ends. */
  distanceM: number;
  /** To that point, clockwise from true north. */
  bearingDeg: number;
  /** From `side.from` to that point, in the same metres as `side.lengthM`. */
  alongM: number;
  /** Null for a shape that encloses no area. */
  placement: 'inside' | 'outside' | null;
  /** Never true for a weak or stale signal. */
  isOnLine: boolean;
}

/** Guides to `chosenSide`, or to the nearest side when that is null. */
export type LineGuide = (position: PositionEstimate, chosenSide: Side | null) => LineGuidance;

interface SidePoint {
  side: Side;
  fraction: number;
  point: Position;
  distanceM: number;
}

/** `vertices[number - 1]` is the corner `number` in the plane of `origin`. */
function findNearestSidePoint(side: Side, vertices: Position[], origin: Position): SidePoint {
  const from = vertices[side.from.number - 1];
  const to = vertices[side.to.number - 1];
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (origin[0] - from[0]) * deltaX + (origin[1] - from[1]) * deltaY;
  const fraction = squaredLength === 0 ? 0 : Math.min(Math.max(dotProduct / squaredLength, 0), 1);
  const point: Position = [from[0] + fraction * deltaX, from[1] + fraction * deltaY];
  return { side, fraction, point, distanceM: computePlanarDistance(origin, point) };
}

/** Projects the corners once. `boundary` must have at least one side. */
export function createLineGuide(boundary: Boundary, outline: Outline | null): LineGuide {
  const converter = createLocalConverter(boundary.corners[0]);
  const projectPoint = (point: LatLon): Position => toGridPosition(converter.convertToGrid(point));
  const vertices = boundary.corners.map(projectPoint);

  return (position, chosenSide) => {
    const origin = projectPoint(position);
    const { side, fraction, point, distanceM } = (chosenSide ? [chosenSide] : boundary.sides)
      .map((candidate) => findNearestSidePoint(candidate, vertices, origin))
      .reduce((nearest, other) => (other.distanceM < nearest.distanceM ? other : nearest));
    return {
      side,
      distanceM,
      bearingDeg: computePlanarBearing(origin, point),
      alongM: fraction * side.lengthM,
      placement: outline && (isPointInOutline(position, outline) ? 'inside' : 'outside'),
      isOnLine: distanceM <= ON_LINE_DISTANCE_M && position.signal === 'good',
    };
  };
}
