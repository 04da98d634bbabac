import { computeBoundingBox } from '../geometry/bounding-box';
import type { GridPoint, LatLon, Position } from '../geometry/geometry-types';
import { createMercatorPlane, type TileRectangle } from './mercator-plane';
import type { PlanSize } from './plan';
import type { PlanShape } from '../shape/plan-shape';

export type PlanPoint = LatLon & { gridPoint?: GridPoint | null };

/** Maps the ground onto a plan, north up, with the shapes in its centre. */
export interface PlanFrame extends PlanSize {
  metresPerUnit: number;
  projectPoint(point: PlanPoint): Position;
}

export interface FittedFrame extends PlanFrame {
  /** The imagery tiles that cover the frame, in plan units. */
  tiles: TileRectangle[];
}

interface ScaledFrame extends PlanFrame {
  /** 1250 for a scale of 1:1250, when one plan unit is printed as one point. */
  scaleDenominator: number;
  north: 'grid' | 'true';
}

interface FrameSize extends PlanSize {
  /** The least distance from a shape to the edge, which leaves space for labels. */
  margin: number;
}

interface PrintSize extends FrameSize {
  /** The frame is cropped to its shapes, from `height` down to this. */
  minHeight: number;
}

/** Four CSS pixels. A WebView rounds an SVG to whole pixels, which would alter the scale. */
const PRINT_HEIGHT_STEP = 3;
const PAPER_METRES_PER_POINT = 0.0254 / 72;
/** The ground that a fitted plan of a single point shows. */
const MIN_EXTENT_M = 10;

/** The site plan scales, then 1:2500, 1:5000 and 1:10000 times each power of ten. */
const STANDARD_SCALES = [100, 200, 250, 500, 1250].concat(
  [1, 10, 100, 1e3, 1e4, 1e5].flatMap((factor) => [2500 * factor, 5000 * factor, 10_000 * factor]),
);

/** The largest standard scale whose denominator is at least `minDenominator`. */
function selectStandardScale(minDenominator: number): number {
  return STANDARD_SCALES.find((scale) => scale >= minDenominator) ?? Math.ceil(minDenominator);
}

interface PlaneFit {
  center: Position;
  heightM: number;
  minMetresPerUnit: number;
}

/** `positions` are metres east and south. */
function fitPositions(positions: Position[], { width, height, margin }: FrameSize): PlaneFit {
  const [left, top, right, bottom] = computeBoundingBox(positions);
  return {
    center: [(left + right) / 2, (top + bottom) / 2],
    heightM: bottom - top,
    minMetresPerUnit: Math.max(
      Math.max(right - left, MIN_EXTENT_M) / (width - 2 * margin),
      (bottom - top) / (height - 2 * margin),
    ),
  };
}

function createFrame(
  projectToPlane: (point: PlanPoint) => Position,
  center: Position,
  metresPerUnit: number,
  { width, height }: PlanSize,
): PlanFrame {
  return {
    width,
    height,
    metresPerUnit,
    projectPoint: (point) => {
      const position = projectToPlane(point);
      return [
        width / 2 + (position[0] - center[0]) / metresPerUnit,
        height / 2 + (position[1] - center[1]) / metresPerUnit,
      ];
    },
  };
}

function listCorners(shapes: readonly PlanShape[]): PlanPoint[] {
  return shapes.flatMap((shape) => shape.boundary.corners);
}

/** Shows `shapes` as large as `size` allows, with true north up. They must have a corner. */
export function createFittedFrame(shapes: readonly PlanShape[], size: FrameSize): FittedFrame {
  const corners = listCorners(shapes);
  const plane = createMercatorPlane(corners);
  const { center, minMetresPerUnit } = fitPositions(corners.map(plane.projectPoint), size);
  return {
    ...createFrame(plane.projectPoint, center, minMetresPerUnit, size),
    tiles: plane.listTiles(center, minMetresPerUnit, size),
  };
}

function projectToGrid({ gridPoint }: PlanPoint): Position {
  if (!gridPoint) {
    throw new Error('a frame with north=grid cannot project a point without gridPoint');
  }
  return [gridPoint.easting, -gridPoint.northing];
}

/** Shows `shapes` at the largest standard scale that fits, in their grid if they share one. */
export function createScaledFrame(shapes: readonly PlanShape[], size: PrintSize): ScaledFrame {
  const corners = listCorners(shapes);
  const { epsgCode } = shapes[0].boundary;
  const hasOneGrid =
    epsgCode !== null && shapes.every((shape) => shape.boundary.epsgCode === epsgCode);
  const projectToPlane = hasOneGrid ? projectToGrid : createMercatorPlane(corners).projectPoint;
  const { center, heightM, minMetresPerUnit } = fitPositions(corners.map(projectToPlane), size);
  const scaleDenominator = selectStandardScale(minMetresPerUnit / PAPER_METRES_PER_POINT);
  const metresPerUnit = scaleDenominator * PAPER_METRES_PER_POINT;
  const croppedHeight = Math.max(heightM / metresPerUnit + 2 * size.margin, size.minHeight);
  const height = PRINT_HEIGHT_STEP * Math.ceil(croppedHeight / PRINT_HEIGHT_STEP);
  return {
    ...createFrame(projectToPlane, center, metresPerUnit, { width: size.width, height }),
    scaleDenominator,
    north: hasOneGrid ? 'grid' : 'true',
  };
}
