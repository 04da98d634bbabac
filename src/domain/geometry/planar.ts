import type { Position, Ring } from './geometry-types';

// On Hermes each `Math.x` is two property lookups, and these functions run for every vertex.
const { atan2, floor, sqrt } = Math;
const DEGREES_PER_RADIAN = 180 / Math.PI;

export function computeVectorLength(deltaX: number, deltaY: number): number {
  return sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function computePlanarDistance(from: Position, to: Position): number {
  return computeVectorLength(to[0] - from[0], to[1] - from[1]);
}

/** The equivalent angle from 0 up to, but not including, 360. */
export function normalizeAngleDeg(angleDeg: number): number {
  const normalizedDeg = angleDeg - 360 * floor(angleDeg / 360);
  // A tiny negative angle rounds to 360.
  return normalizedDeg === 360 ? 0 : normalizedDeg;
}

/** Degrees clockwise from grid north, in [0, 360). */
export function computeVectorBearing(deltaX: number, deltaY: number): number {
  const angleDeg = atan2(deltaX, deltaY) * DEGREES_PER_RADIAN;
  return angleDeg > 0 ? angleDeg : (angleDeg + 360) % 360;
}

export function computePlanarBearing(from: Position, to: Position): number {
  return computeVectorBearing(to[0] - from[0], to[1] - from[1]);
}

/** Twice the signed area of the triangle: positive when `point` is left of the directed line. */
export function computeCrossProduct(from: Position, to: Position, point: Position): number {
  return (to[0] - from[0]) * (point[1] - from[1]) - (to[1] - from[1]) * (point[0] - from[0]);
}

/**
 * The shoelace formula for a closed or unclosed ring; positive when counter-clockwise. It is taken
 * about the first vertex, because products of seven-digit coordinates lose precision.
 */
export function computeSignedArea(ring: readonly Position[]): number {
  let doubleArea = 0;
  let previousX = 0;
  let previousY = 0;
  const origin = ring[0];
  for (let index = 1; index < ring.length; index++) {
    const vertex = ring[index];
    const x = vertex[0] - origin[0];
    const y = vertex[1] - origin[1];
    doubleArea += previousX * y - previousY * x;
    previousX = x;
    previousY = y;
  }
  return doubleArea / 2;
}

export function computePlanarLength(path: readonly Position[]): number {
  let length = 0;
  for (let index = 1; index < path.length; index++) {
    length += computePlanarDistance(path[index - 1], path[index]);
  }
  return length;
}

/** The area of the exterior rings minus that of the holes, in either winding order. */
export function computePolygonsArea(
  polygons: readonly Ring[][],
  computeRingArea: (ring: Ring) => number = computeSignedArea,
): number {
  return polygons
    .flatMap((rings) =>
      rings.map((ring, ringIndex) => (ringIndex === 0 ? 1 : -1) * Math.abs(computeRingArea(ring))),
    )
    .reduce((totalArea, ringArea) => totalArea + ringArea, 0);
}

/** From the x axis towards the y axis. */
export function computeAngleRad(from: Position, to: Position): number {
  return Math.atan2(to[1] - from[1], to[0] - from[0]);
}
