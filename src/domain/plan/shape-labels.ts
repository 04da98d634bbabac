import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { abbreviateText } from '../format/abbreviate-text';
import { computeBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox, MultiPolygon, Position } from '../geometry/geometry-types';
import { findLabelPosition } from '../geometry/interior-point';
import { computePlanarDistance, computePolygonsArea } from '../geometry/planar';
import { closeRing } from '../geometry/positions';
import type { Label, LabelSpace } from './label-space';
import {
  createLabelBeside,
  LABEL_GAP,
  listPositions,
  MAX_LABEL_LENGTH,
  type ProjectedShape,
} from './dimension-labels';
import { decimatePath } from '../geometry/decimate-path';
import { listParts } from '../shape/plan-shape';

interface LabelTarget {
  text: string;
  firstPosition: Position;
  /** In plan units. Turf tests `bbox` first. */
  geometry: MultiPolygon & { bbox: BoundingBox };
  /** 0 for a line and a point list. */
  area: number;
}

/** Finer detail, in plan units, does not move a label but slows the search for its position. */
const TARGET_VERTEX_SPACING = 3;
const SIDE_DIRECTIONS_RAD = [-Math.PI / 2, Math.PI / 2, 0, Math.PI];
/** The positions along each axis of a polygon at which a displaced label is tried. */
const SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];

function createLabelTarget(shape: ProjectedShape, text: string): LabelTarget {
  const parts = shape.geometryType === 'polygon' ? listParts(shape.boundary) : [];
  const coordinates = parts.map((rings) =>
    rings.map((ring) =>
      closeRing(decimatePath(listPositions(shape, ring.corners), TARGET_VERTEX_SPACING)),
    ),
  );
  return {
    text,
    firstPosition: shape.positions[0],
    geometry: { type: 'MultiPolygon', coordinates, bbox: computeBoundingBox(shape.positions) },
    area: computePolygonsArea(coordinates),
  };
}

/** Prefers positions outside `smallerTargets`, where the label would seem to name one of them. */
function listInteriorCandidates(
  { text, geometry }: LabelTarget,
  smallerTargets: LabelTarget[],
  fontSize: number,
): Label[] {
  const isInSmallerTarget = (position: Position): boolean =>
    smallerTargets.some((target) => booleanPointInPolygon(position, target.geometry));
  const center = findLabelPosition(geometry);
  const centralLabel = { text, fontSize, center, mayCoverLines: true };
  if (!isInSmallerTarget(center)) {
    return [centralLabel];
  }

  const [left, top, right, bottom] = geometry.bbox;
  const displacedLabels = SAMPLE_FRACTIONS.flatMap((x) =>
    SAMPLE_FRACTIONS.map((y): Position => [left + x * (right - left), top + y * (bottom - top)]),
  )
    .filter((position) => booleanPointInPolygon(position, geometry) && !isInSmallerTarget(position))
    .sort(
      (first, second) =>
        computePlanarDistance(first, center) - computePlanarDistance(second, center),
    )
    .map((position) => ({ text, fontSize, center: position }));
  return [...displacedLabels, centralLabel];
}

/** A polygon is labelled inside, and a line, a point list or a tiny polygon beside. */
function listCandidates(target: LabelTarget, targets: LabelTarget[], fontSize: number): Label[] {
  const { text, area, geometry, firstPosition } = target;
  const [left, top, right, bottom] = geometry.bbox;
  const radius = Math.max(right - left, bottom - top) / 2;
  const isTiny = radius < fontSize;
  if (area > 0 && !isTiny) {
    return listInteriorCandidates(
      target,
      targets.filter((other) => other.area < area),
      fontSize,
    );
  }
  const anchor: Position = isTiny ? [(left + right) / 2, (top + bottom) / 2] : firstPosition;
  const gap = isTiny ? radius + LABEL_GAP / 2 : LABEL_GAP;
  const candidates = SIDE_DIRECTIONS_RAD.map((directionRad) =>
    createLabelBeside({ text, fontSize }, anchor, directionRad, gap),
  );
  return [...candidates, { ...candidates[0], mayCoverLines: true }];
}

/** Lays out the `label` of each shape, and omits one that does not fit. */
export function layOutShapeLabels(
  shapes: readonly ProjectedShape[],
  space: LabelSpace,
  fontSize: number,
): Label[] {
  const targets = shapes.flatMap((shape) =>
    shape.label ? createLabelTarget(shape, abbreviateText(shape.label, MAX_LABEL_LENGTH)) : [],
  );
  return targets.flatMap(
    (target) => space.reserveLabel(listCandidates(target, targets, fontSize)) ?? [],
  );
}
