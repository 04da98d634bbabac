import { applyToPoint } from 'transformation-matrix';
import { isInBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, Position } from '../geometry/geometry-types';
import { computeAngleRad, computePlanarDistance } from '../geometry/planar';
import { interpolatePosition } from '../geometry/segment-projection';
import { computeUprightRotationDeg, movePosition, type Label } from './label-geometry';
import type { LabelSpace } from './label-space';
import type { VisibleRoad, VisibleTile } from './load-plan-context';
import type { PlanSize } from './plan';

const MAX_SEGMENTS_PER_ROAD = 4;
const SEGMENT_FRACTIONS = [0.5, 0.2, 0.8];
/** A name goes beside a lane that is too narrow for it between two boundaries. */
const OFFSETS_EM = [0, -1.4, 1.4];
const MAX_LOCALITY_COUNT = 8;

function* generateRoadCandidates(
  { name: text, segments }: VisibleRoad,
  fontSize: number,
): Generator<Label> {
  const measureSegment = (segment: Position[]): number =>
    computePlanarDistance(segment[0], segment[1]);
  const longestSegments = [...segments]
    .sort((first, second) => measureSegment(second) - measureSegment(first))
    .slice(0, MAX_SEGMENTS_PER_ROAD);
  for (const offsetEm of OFFSETS_EM) {
    for (const [from, to] of longestSegments) {
      const rotationDeg = computeUprightRotationDeg(from, to);
      const normalRad = computeAngleRad(from, to) + Math.PI / 2;
      for (const fraction of SEGMENT_FRACTIONS) {
        yield {
          text,
          fontSize,
          rotationDeg,
          center: movePosition(
            interpolatePosition(from, to, fraction),
            normalRad,
            offsetEm * fontSize,
          ),
        };
      }
    }
  }
}

/** Names each road once, along one of its longest segments. */
export function layOutRoadLabels(
  roads: readonly VisibleRoad[],
  space: LabelSpace,
  fontSize: number,
): Label[] {
  return roads.flatMap((road) => space.reserveLabel(generateRoadCandidates(road, fontSize)) ?? []);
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
    .filter(
      ({ text }, index, localities) =>
        localities.findIndex((locality) => locality.text === text) === index,
    )
    .slice(0, MAX_LOCALITY_COUNT)
    .flatMap(({ text, center: [x, y] }) => {
      const candidates = OFFSETS_EM.map((offsetEm): Label => ({
        text,
        fontSize,
        center: [x, y + offsetEm * fontSize],
      }));
      return space.reserveLabel(candidates) ?? [];
    });
}
