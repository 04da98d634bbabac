import { compose, inverse, scale, translate, type Matrix } from 'transformation-matrix';
import { clamp } from '../clamp';
import { convertWithinGrid } from '../geodesy/grid-converter';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  getBoundingBoxCenter,
  getLongitudeScale,
} from '../geometry/bounding-box';
import type { BoundingBox, LatLon, Position } from '../geometry/geometry-types';
import type { PlaneConverter } from '../geometry/local-converter';
import { MAX_MERCATOR_LAT, projectToWorld, unprojectFromWorld } from '../geometry/web-mercator';
import { computeCurvatureRadii } from '../positioning/local-plane';
import type { PlanSize } from './plan';

/** What a plan must show, on a plane in metres east and south. The plane is affine to Web Mercator. */
export interface PlanExtent {
  box: BoundingBox;
  north: 'grid' | 'true';
  worldToPlane: Matrix;
  /** Null without a national grid. */
  worldToGrid: Matrix | null;
}

/** Maps the ground onto a plan, north up, with an extent in its centre. */
export interface PlanFrame extends PlanSize {
  metresPerUnit: number;
  worldToPlan: Matrix;
  planToGrid: Matrix | null;
  projectPoint(point: LatLon): Position;
}

export interface FrameSize extends PlanSize {
  /** The least distance from a shape to the edge, which leaves space for labels. */
  margin: number;
}

const PAPER_METRES_PER_POINT = 0.0254 / 72;
/** The ground that a fitted plan of a single point shows. */
const MIN_EXTENT_M = 10;
/** About 25 m, in world coordinates. */
const DERIVATIVE_STEP = 1e-6;

/** The site plan scales, then 1:2500, 1:5000 and 1:10000 times each power of ten. */
export const STANDARD_SCALES = [100, 200, 250, 500, 1250].concat(
  [1, 10, 100, 1e3, 1e4, 1e5].flatMap((factor) => [2500 * factor, 5000 * factor, 10_000 * factor]),
);

function createProjection({ a, b, c, d, e, f }: Matrix): PlanFrame['projectPoint'] {
  return (point) => {
    const { x, y } = projectToWorld(point);
    return [a * x + c * y + e, b * x + d * y + f];
  };
}

/** On the ellipsoid, Web Mercator's scale differs between the axes by up to 0.7%. */
function computeWorldToMetres(center: LatLon): Matrix {
  const lat = clamp(center.lat, -MAX_MERCATOR_LAT, MAX_MERCATOR_LAT);
  const { primeVerticalM, meridianM } = computeCurvatureRadii(lat);
  const factor = 2 * Math.PI * getLongitudeScale(lat);
  return scale(factor * primeVerticalM, factor * meridianM);
}

/** Linearises a grid at `center`. The error is 1 mm at 100 m from it, and 0.1 m at 1 km. */
function computeWorldToGrid(center: LatLon, converter: PlaneConverter): Matrix {
  const { x, y } = projectToWorld(center);
  const [origin, east, south] = [
    { x, y },
    { x: x + DERIVATIVE_STEP, y },
    { x, y: y + DERIVATIVE_STEP },
  ].map((point) => converter.convertToGrid(unprojectFromWorld(point)));
  const stepsToGrid = {
    a: east.easting - origin.easting,
    b: east.northing - origin.northing,
    c: south.easting - origin.easting,
    d: south.northing - origin.northing,
    e: origin.easting,
    f: origin.northing,
  };
  return compose(stepsToGrid, scale(1 / DERIVATIVE_STEP), translate(-x, -y));
}

interface ExtentOptions {
  converter?: PlaneConverter | null;
  /** `grid` applies only with a `converter`. Imagery needs `true`. */
  north?: PlanExtent['north'];
  /** The ground that is included on each side of the points. */
  paddingM?: number;
}

/** `points` must not be empty. */
export function computePlanExtent(
  points: readonly LatLon[],
  { converter = null, north = 'true', paddingM = 0 }: ExtentOptions = {},
): PlanExtent {
  const center = getBoundingBoxCenter(computePointsBoundingBox(points));
  const worldToGrid = converter && convertWithinGrid(() => computeWorldToGrid(center, converter));
  const isGridNorth = north === 'grid' && worldToGrid !== null;
  const worldToPlane = isGridNorth
    ? compose(scale(1, -1), worldToGrid)
    : computeWorldToMetres(center);
  const [left, top, right, bottom] = computeBoundingBox(points.map(createProjection(worldToPlane)));
  return {
    box: [left - paddingM, top - paddingM, right + paddingM, bottom + paddingM],
    north: isGridNorth ? 'grid' : 'true',
    worldToPlane,
    worldToGrid,
  };
}

function computeMinMetresPerUnit(
  { box: [left, top, right, bottom] }: PlanExtent,
  { width, height, margin }: FrameSize,
): number {
  return Math.max(
    Math.max(right - left, MIN_EXTENT_M) / (width - 2 * margin),
    (bottom - top) / (height - 2 * margin),
  );
}

function createFrame(
  { box: [left, top, right, bottom], worldToPlane, worldToGrid }: PlanExtent,
  { width, height }: PlanSize,
  metresPerUnit: number,
): PlanFrame {
  const worldToPlan = compose(
    translate(width / 2, height / 2),
    scale(1 / metresPerUnit),
    translate(-(left + right) / 2, -(top + bottom) / 2),
    worldToPlane,
  );
  return {
    width,
    height,
    metresPerUnit,
    worldToPlan,
    planToGrid: worldToGrid && compose(worldToGrid, inverse(worldToPlan)),
    projectPoint: createProjection(worldToPlan),
  };
}

/** Shows `extent` as large as `size` allows. */
export function createFittedFrame(extent: PlanExtent, size: FrameSize): PlanFrame {
  return createFrame(extent, size, computeMinMetresPerUnit(extent, size));
}

/** The denominator of the largest standard scale at which `extent` fits `size`, in points. */
export function findStandardScale(extent: PlanExtent, size: FrameSize): number {
  const minDenominator = computeMinMetresPerUnit(extent, size) / PAPER_METRES_PER_POINT;
  return (
    STANDARD_SCALES.find((denominator) => denominator >= minDenominator) ??
    Math.ceil(minDenominator)
  );
}

/** The height of `extent` in points, at a scale of 1 to `scaleDenominator`. */
export function measurePrintedHeight({ box }: PlanExtent, scaleDenominator: number): number {
  return (box[3] - box[1]) / (scaleDenominator * PAPER_METRES_PER_POINT);
}

/** The scale is 1 to `scaleDenominator` when one plan unit is printed as one point. */
export function createScaledFrame(
  extent: PlanExtent,
  size: PlanSize,
  scaleDenominator: number,
): PlanFrame {
  return createFrame(extent, size, scaleDenominator * PAPER_METRES_PER_POINT);
}
