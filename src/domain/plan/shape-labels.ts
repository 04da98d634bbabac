import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { abbreviateText } from '../format/abbreviate-text';
import { computeBoundingBox, isInBoundingBox } from '../geometry/bounding-box';
import { decimatePath } from '../geometry/decimate-path';
import type { Position } from '../geometry/geometry-types';
import { computeCentroid, findLabelPosition } from '../geometry/interior-point';
import { computePlanarDistance } from '../geometry/planar';
import { toLonLatPosition } from '../geometry/positions';
import { interpolatePosition } from '../geometry/segment-projection';
import { mapInSteps, scaleSteps, type Steps } from '../steps';
import { computeUprightRotationDeg, MAX_LABEL_LENGTH, type Label } from './label-geometry';
import type { LabelSpace } from './label-space';
import { reserveLeaderLabel } from './leader-labels';
import { rasterizePolygons, type FindPolygon } from './polygon-raster';
import type { ProjectedShape } from './project-shape';
import { estimateTextWidth } from './text-metrics';

export interface ShapeLabel {
  shape: ProjectedShape;
  label: Label;
  /** From a position on the shape to the edge of the label. */
  leader?: Position[];
}

interface InteriorResult {
  shape: ProjectedShape;
  center: Position;
  label: Label | null;
}

interface Layout {
  space: LabelSpace;
  fontSize: number;
  polygons: readonly ProjectedShape[];
  findPolygon: FindPolygon;
}

/** A search that fails has scanned the whole plan, so a full plan stops searching. */
const MAX_FAILED_SEARCH_COUNT = 5;
/** Finer detail, as a fraction of the root of the area, does not move a label but slows the search. */
const DETAIL_FRACTION = 0.05;
/** The positions along each axis of a polygon at which a displaced label is tried. */
const SAMPLE_FRACTIONS = [0.1, 0.2, 0.3, 0.4, 0.5, 0.6, 0.7, 0.8, 0.9];
const MAX_SAMPLE_COUNT = 12;
const BACKGROUND_FONT_FACTOR = 0.75;
/** A number stays upright, so that 6 and 9 are not confused. */
const MIN_ROTATED_TEXT_LENGTH = 4;
const LABELS_PER_STEP = 10;

function listTexts({ label, shortLabel }: ProjectedShape): string[] {
  return [label, shortLabel].flatMap((text) =>
    text ? abbreviateText(text, MAX_LABEL_LENGTH) : [],
  );
}

function getFontSize({ isBackground }: ProjectedShape, { fontSize }: Layout): number {
  return isBackground ? BACKGROUND_FONT_FACTOR * fontSize : fontSize;
}

function isInPolygon(position: Position, { parts, box }: ProjectedShape): boolean {
  return (
    isInBoundingBox(position, box) &&
    booleanPointInPolygon(position, { type: 'MultiPolygon', coordinates: parts })
  );
}

/** The centroid where it is inside, because the pole of inaccessibility costs far more. */
function findPolygonCenter(shape: ProjectedShape): Position {
  const centroid = toLonLatPosition(
    computeCentroid({ type: 'MultiPolygon', coordinates: shape.parts }),
  );
  if (isInPolygon(centroid, shape)) {
    return centroid;
  }
  const spacing = DETAIL_FRACTION * Math.sqrt(shape.area);
  const coordinates = shape.parts.map((rings) => rings.map((ring) => decimatePath(ring, spacing)));
  return findLabelPosition({ type: 'MultiPolygon', coordinates });
}

/** The first point of a point list, or a position halfway through the vertices of a path. */
function findPathAnchor({ parts }: ProjectedShape): Position {
  const path = parts[0][0];
  const middleIndex = (path.length - 1) / 2;
  return interpolatePosition(path[Math.floor(middleIndex)], path[Math.ceil(middleIndex)], 0.5);
}

function computeLongestSideRotationDeg({ parts }: ProjectedShape): number {
  const ring = parts[0][0];
  const lengths = ring
    .slice(1)
    .map((position, index) => computePlanarDistance(ring[index], position));
  const index = lengths.reduce(
    (longest, length, candidate) => (length > lengths[longest] ? candidate : longest),
    0,
  );
  return computeUprightRotationDeg(ring[index], ring[index + 1]);
}

/** Positions at which `shape` is the smallest polygon, nearest to `center` first. */
function listSamples(shape: ProjectedShape, center: Position, { findPolygon }: Layout): Position[] {
  const [left, top, right, bottom] = computeBoundingBox(shape.parts.flatMap((rings) => rings[0]));
  return SAMPLE_FRACTIONS.flatMap((x) =>
    SAMPLE_FRACTIONS.map((y): Position => [left + x * (right - left), top + y * (bottom - top)]),
  )
    .filter((position) => findPolygon(position) === shape)
    .map((position) => ({ position, distance: computePlanarDistance(position, center) }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ position }) => position);
}

function* generateInteriorCandidates(
  shape: ProjectedShape,
  center: Position,
  layout: Layout,
): Generator<Label> {
  const { space, findPolygon } = layout;
  const fontSize = getFontSize(shape, layout);
  const isUsable = (position: Position): boolean =>
    findPolygon(position) === shape && space.isSquareFree(position, fontSize);
  let samples: Position[] | undefined;
  for (const text of listTexts(shape)) {
    if (estimateTextWidth(text, fontSize) * fontSize < shape.area) {
      const rotationsDeg =
        text.length < MIN_ROTATED_TEXT_LENGTH ? [0] : [0, computeLongestSideRotationDeg(shape)];
      const listCandidates = (position: Position): Label[] =>
        rotationsDeg.map((rotationDeg) => ({ text, fontSize, rotationDeg, center: position }));
      yield* [center].filter(isUsable).flatMap(listCandidates);
      samples ??= listSamples(shape, center, layout).filter(isUsable).slice(0, MAX_SAMPLE_COUNT);
      yield* samples.flatMap(listCandidates);
    }
  }
}

/** A leader that starts inside a smaller polygon would seem to name that one. */
function findPolygonAnchor(shape: ProjectedShape, center: Position, layout: Layout): Position {
  const isExclusive = (position: Position): boolean =>
    isInPolygon(position, shape) &&
    !layout.polygons.some((polygon) => polygon.area < shape.area && isInPolygon(position, polygon));
  return isExclusive(center)
    ? center
    : (listSamples(shape, center, layout).find(isExclusive) ?? findPathAnchor(shape));
}

/** Identifies every shape that has a `label`: inside it where the text fits, or with a leader line. */
export function* layOutShapeLabels(
  shapes: readonly ProjectedShape[],
  space: LabelSpace,
  fontSize: number,
): Steps<ShapeLabel[]> {
  const labelledShapes = [
    ...shapes.filter(({ label, isBackground }) => label && !isBackground),
    ...shapes.filter(({ label, isBackground }) => label && isBackground),
  ];
  if (labelledShapes.length === 0) {
    return [];
  }
  const polygons = shapes.filter(
    ({ area, kind, label }) => area > 0 && (kind === 'parcel' || label !== undefined),
  );
  const findPolygon = rasterizePolygons(polygons, space.size);
  const layout = { space, fontSize, polygons, findPolygon };

  function reserveInteriorLabel(shape: ProjectedShape): InteriorResult {
    const center = shape.area > 0 ? findPolygonCenter(shape) : findPathAnchor(shape);
    return {
      shape,
      center,
      label: space.reserveLabel(generateInteriorCandidates(shape, center, layout)),
    };
  }

  let failedSearchCount = 0;
  function resolveLabel({ shape, center, label }: InteriorResult): ShapeLabel {
    if (label) {
      return { shape, label };
    }
    const anchor = shape.area > 0 ? findPolygonAnchor(shape, center, layout) : center;
    const text = { text: listTexts(shape).slice(-1)[0], fontSize: getFontSize(shape, layout) };
    // Only a line or a point can be labelled in the polygon that it lies in.
    const allowedPolygons = shape.area > 0 ? [undefined] : [undefined, findPolygon(anchor)];
    const isAllowed = (position: Position): boolean =>
      allowedPolygons.includes(findPolygon(position));
    const leaderLabel =
      failedSearchCount < MAX_FAILED_SEARCH_COUNT &&
      reserveLeaderLabel(space, text, anchor, isAllowed);
    if (leaderLabel) {
      return { shape, ...leaderLabel };
    }
    // On a full plan a label stays on its own shape, even if it covers another label.
    failedSearchCount += 1;
    return { shape, label: { ...text, center: anchor } };
  }

  const interiorSteps = mapInSteps(labelledShapes, reserveInteriorLabel, LABELS_PER_STEP);
  const interiorResults = yield* scaleSteps(interiorSteps, 0, 0.5);
  return yield* scaleSteps(mapInSteps(interiorResults, resolveLabel, LABELS_PER_STEP), 0.5, 1);
}
