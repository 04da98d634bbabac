import { isInBoundingBox } from '../geometry/bounding-box';
import type { LatLon } from '../geometry/geometry-types';
import { getLotColor } from '../project/lots';
import type { PlanShape } from '../shape/plan-shape';
import { listBoxCorners } from './frame-tiles';
import { createCircleData, createLineData } from './path-data';
import { LOT_FILL_OPACITY, type Paint, type PathAttributes, type PlanStyle } from './plan';
import type { PlanFrame } from './plan-frame';
import type { ProjectedShape } from './project-shape';

/** The land between a drawing and a boundary. */
export interface ShadedArea {
  placement: 'inside' | 'outside';
  rings: readonly (readonly LatLon[])[];
}

export interface MarkedSide {
  from: LatLon;
  to: LatLon;
  color: string;
}

export interface ShapeOptions {
  frame: PlanFrame;
  style: PlanStyle;
  shadedAreas?: readonly ShadedArea[];
  markedSides?: readonly MarkedSide[];
}

const EDGE_WIDTH = 1.6;
const THIN_EDGE_WIDTH = 0.8;
/** In square plan units. The full edge would fill a smaller polygon. */
const SMALL_POLYGON_AREA = 250;
const MARKED_SIDE_WIDTH = 4.5;
const DRAWING_DASHES = '5 4.5';
export const MARKER_RADIUS = 2;

export function getShapeColor({ kind, isHighlighted }: PlanShape, style: PlanStyle): string {
  if (isHighlighted) {
    return style.highlightColor;
  }
  return kind === 'parcel' ? style.parcelColor : style.drawingColor;
}

/** The two opacities differ, so that a grey print tells the sides apart. */
export function getShadingPaint(placement: ShadedArea['placement'], style: PlanStyle): Paint {
  return placement === 'inside'
    ? { fill: style.highlightColor, fillOpacity: 0.45 }
    : { fill: style.warningColor, fillOpacity: 0.8 };
}

function getFill(shape: ProjectedShape, color: string): Paint {
  if (shape.geometryType !== 'polygon') {
    return { fill: shape.geometryType === 'points' ? color : 'none' };
  }
  if (shape.isHighlighted) {
    return { fill: color, fillOpacity: 0.25 };
  }
  const emphasis = shape.isBackground ? 0.2 : 1;
  return shape.lot
    ? { fill: getLotColor(shape.lot), fillOpacity: emphasis * LOT_FILL_OPACITY }
    : { fill: color, fillOpacity: emphasis * 0.14 };
}

function createShapePath(shape: ProjectedShape, style: PlanStyle): PathAttributes {
  const { kind, geometryType, parts, isHighlighted, isBackground } = shape;
  const isPointList = geometryType === 'points';
  const isSmall = shape.area > 0 && shape.area < SMALL_POLYGON_AREA;
  const color = getShapeColor(shape, style);
  return {
    d: parts
      .flat()
      .map((path) =>
        isPointList ? createCircleData(path[0], MARKER_RADIUS) : createLineData(path),
      )
      .join(''),
    ...getFill(shape, color),
    stroke: color,
    strokeOpacity: isBackground ? 0.6 : undefined,
    strokeWidth: isBackground || isPointList || isSmall ? THIN_EDGE_WIDTH : EDGE_WIDTH,
    // Dashes tell a drawing from a parcel on a monochrome copy.
    strokeDasharray:
      kind === 'drawing' && !isHighlighted && !isPointList ? DRAWING_DASHES : undefined,
  };
}

/** Keeps the colour of a lot from mixing with that of another lot around it. */
function listUnderlays(
  shape: ProjectedShape,
  shapes: readonly ProjectedShape[],
  style: PlanStyle,
): PathAttributes[] {
  const isInOtherLot =
    shape.lot !== undefined &&
    shapes.some(
      ({ lot, box }) =>
        lot &&
        lot.colorIndex !== shape.lot?.colorIndex &&
        listBoxCorners(shape.box).every((corner) => isInBoundingBox(corner, box)),
    );
  return shape.area > 0 && isInOtherLot
    ? [{ d: createShapePath(shape, style).d, fill: style.backgroundColor, fillOpacity: 0.85 }]
    : [];
}

/** Larger shapes are drawn first, so that their fill hides no smaller one. Shading replaces the fills. */
export function listShapePaths(
  shapes: readonly ProjectedShape[],
  { frame, style, shadedAreas = [], markedSides = [] }: ShapeOptions,
): PathAttributes[] {
  const createPathData = (points: readonly LatLon[]): string =>
    createLineData(points.map(frame.projectPoint));
  return [
    ...shadedAreas.map(({ placement, rings }) => ({
      d: rings.map(createPathData).join(''),
      ...getShadingPaint(placement, style),
    })),
    ...[...shapes]
      .sort((first, second) => second.area - first.area)
      .flatMap((shape) =>
        shadedAreas.length > 0 && shape.area > 0
          ? [{ ...createShapePath(shape, style), fill: 'none' }]
          : [...listUnderlays(shape, shapes, style), createShapePath(shape, style)],
      ),
    ...markedSides.map(({ from, to, color }) => ({
      d: createPathData([from, to]),
      fill: 'none',
      stroke: color,
      strokeWidth: MARKED_SIDE_WIDTH,
    })),
  ];
}
