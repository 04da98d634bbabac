import { findMinBy } from '../collections';
import { createLocalConverter } from '../geometry/local-converter';
import type { Boundary, Side } from '../geometry/boundary';
import type { LatLon, Outline, Position } from '../geometry/geometry-types';
import { computePlanarBearing } from '../geometry/planar';
import { isPointInOutline } from '../geometry/point-in-outline';
import { toGridPosition } from '../geometry/positions';
import { projectOntoSegment, type SegmentProjection } from '../geometry/segment-projection';
import type { PositionEstimate } from '../positioning/signal-quality';

const ON_LINE_DISTANCE_M = 0.3;

export interface LineGuidance {
  side: Side;
  /** To the nearest point of `side`, which can be one of its ends. */
  distanceM: number;
  /** To that point, clockwise from true north. */
  bearingDeg: number;
  /** From `side.from` along the side: below 0 or above `side.lengthM` past one of its ends. */
  alongM: number;
  /**
   * `uncertain` when the signal is lost or the boundary passes through the accuracy circle. Null for
   * a shape that encloses no area.
   */
  placement: 'inside' | 'outside' | 'uncertain' | null;
  /** Never true for a weak or stale signal. */
  isOnLine: boolean;
}

/** Guides to `chosenSide`, or to the nearest side when that is null. */
export type LineGuide = (position: PositionEstimate, chosenSide: Side | null) => LineGuidance;

function findPlacement(
  position: PositionEstimate,
  outline: Outline,
  boundaryDistanceM: number,
): LineGuidance['placement'] {
  if (position.signal === 'stale' || boundaryDistanceM < position.accuracyM) {
    return 'uncertain';
  }
  return isPointInOutline(position, outline) ? 'inside' : 'outside';
}

/** Projects the corners once. `boundary` must have at least one side. */
export function createLineGuide(boundary: Boundary, outline: Outline | null): LineGuide {
  const converter = createLocalConverter(boundary.corners[0]);
  const projectPoint = (point: LatLon): Position => toGridPosition(converter.convertToGrid(point));
  const vertices = boundary.corners.map(projectPoint);

  return (position, chosenSide) => {
    const origin = projectPoint(position);
    const projectOntoSide = (side: Side): SegmentProjection =>
      projectOntoSegment(origin, vertices[side.from.number - 1], vertices[side.to.number - 1]);
    const measureDistanceM = (side: Side): number => projectOntoSide(side).distance;
    const nearestSide = findMinBy(boundary.sides, measureDistanceM);
    const side = chosenSide ?? nearestSide;
    const { fraction, nearestPosition, distance } = projectOntoSide(side);
    return {
      side,
      distanceM: distance,
      bearingDeg: computePlanarBearing(origin, nearestPosition),
      alongM: fraction * side.lengthM,
      placement: outline && findPlacement(position, outline, measureDistanceM(nearestSide)),
      isOnLine: distance <= ON_LINE_DISTANCE_M && position.signal === 'good',
    };
  };
}
