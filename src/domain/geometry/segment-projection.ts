import { clamp } from '../clamp';
import type { Position } from './geometry-types';
import { computePlanarDistance } from './planar';

export interface SegmentProjection {
  /** The foot of the perpendicular: 0 at `from`, 1 at `to`, and outside that range beyond them. */
  fraction: number;
  /** The nearest position of the segment, which can be one of its ends. */
  nearestPosition: Position;
  distance: number;
}

export function interpolatePosition(from: Position, to: Position, fraction: number): Position {
  return [from[0] + fraction * (to[0] - from[0]), from[1] + fraction * (to[1] - from[1])];
}

export function projectOntoSegment(
  position: Position,
  from: Position,
  to: Position,
): SegmentProjection {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const dotProduct = (position[0] - from[0]) * deltaX + (position[1] - from[1]) * deltaY;
  const fraction = squaredLength === 0 ? 0 : dotProduct / squaredLength;
  const nearestPosition = interpolatePosition(from, to, clamp(fraction, 0, 1));
  return { fraction, nearestPosition, distance: computePlanarDistance(position, nearestPosition) };
}
