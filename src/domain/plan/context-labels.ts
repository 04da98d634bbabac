import { applyToPoint } from 'transformation-matrix';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { clipLines } from './clip-paths';
import { computeUprightRotationDeg, interpolatePosition } from './label-geometry';
import type { Label, LabelSpace } from './label-space';
import type { VisibleTile } from './load-plan-context';
import type { PlanSize } from './plan';

/** Along a shorter segment, in plan units, a name would leave its road. */
const MIN_SEGMENT_LENGTH = 14;
const MAX_SEGMENTS_PER_ROAD = 4;
const SEGMENT_FRACTIONS = [0.5, 0.3, 0.7, 0.15, 0.85];
const MAX_LOCALITY_COUNT = 8;

function groupSegmentsByName(tiles: readonly VisibleTile[]): Map<string, Position[][]> {
  const segmentsByName = new Map<string, Position[][]>();
  for (const { cells, tileToPlan } of tiles) {
    const minLength = MIN_SEGMENT_LENGTH / Math.hypot(tileToPlan.a, tileToPlan.b);
    for (const { name, from, to } of cells.flatMap((cell) => cell.roadSegments)) {
      if (computePlanarDistance(from, to) >= minLength) {
        const segments = segmentsByName.get(name) ?? [];
        segments.push([applyToPoint(tileToPlan, from), applyToPoint(tileToPlan, to)]);
        segmentsByName.set(name, segments);
      }
    }
  }
  return segmentsByName;
}

function* generateRoadCandidates(
  text: string,
  segments: Position[][],
  fontSize: number,
): Generator<Label> {
  const measureSegment = (segment: Position[]): number =>
    computePlanarDistance(segment[0], segment[1]);
  const longestSegments = segments
    .sort((first, second) => measureSegment(second) - measureSegment(first))
    .slice(0, MAX_SEGMENTS_PER_ROAD);
  for (const [from, to] of longestSegments) {
    const rotationDeg = computeUprightRotationDeg(from, to);
    for (const fraction of SEGMENT_FRACTIONS) {
      yield { text, fontSize, rotationDeg, center: interpolatePosition(from, to, fraction) };
    }
  }
}

/** Names each road once, along one of its longest visible segments. */
export function layOutRoadLabels(
  tiles: readonly VisibleTile[],
  { width, height }: PlanSize,
  space: LabelSpace,
  fontSize: number,
): Label[] {
  return [...groupSegmentsByName(tiles)].flatMap(([name, segments]) => {
    const visibleSegments = clipLines(segments, [0, 0, width, height]);
    return space.reserveLabel(generateRoadCandidates(name, visibleSegments, fontSize)) ?? [];
  });
}

export function layOutLocalityLabels(
  tiles: readonly VisibleTile[],
  { width, height }: PlanSize,
  space: LabelSpace,
  fontSize: number,
): Label[] {
  const frameBox: BoundingBox = [0, 0, width, height];
  return tiles
    .flatMap(({ localities, tileToPlan }) =>
      localities.map(({ name, position }) => ({
        text: name,
        center: applyToPoint(tileToPlan, position),
      })),
    )
    .filter(({ center }) => isInBoundingBox(center, frameBox))
    .slice(0, MAX_LOCALITY_COUNT)
    .flatMap(({ text, center: [x, y] }) => {
      const candidates = [0, -1.5, 1.5].map((lineCount): Label => ({
        text,
        fontSize,
        center: [x, y + lineCount * fontSize],
      }));
      return space.reserveLabel(candidates) ?? [];
    });
}
