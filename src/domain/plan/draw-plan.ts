import type { BoundingBox, Position } from '../geometry/geometry-types';
import { drawMarginalia, type MarginaliaOptions } from './draw-marginalia';
import { LabelSpace, type Label } from './label-space';
import { createCircleData, createLineData, createRectangleData, roundUnits } from './path-data';
import {
  listPositions,
  layOutCornerLabels,
  layOutSideLabels,
  type ProjectedShape,
} from './dimension-labels';
import { layOutShapeLabels } from './shape-labels';
import type { ImageAttributes, PathAttributes, Plan, PlanElement, PlanStyle } from './plan';
import type { PlanFrame, PlanPoint } from './plan-frame';
import { isRingClosed, listPathCorners, type PlanShape } from '../shape/plan-shape';

interface PlanOptions {
  frame: PlanFrame;
  shapes: readonly PlanShape[];
  style: PlanStyle;
  /** Imagery below the shapes. */
  images?: readonly ImageAttributes[];
  hasCornerLabels?: boolean;
  /** Present to write the length along each side. */
  formatSideLength?: (lengthM: number) => string;
  /** Present to draw the north arrow and the scale bar. */
  marginalia?: MarginaliaOptions;
  highlightedSide?: { from: PlanPoint; to: PlanPoint };
}

const EDGE_WIDTH = 1.6;
const IMAGERY_EDGE_WIDTH = 2.4;
const CASING_WIDTH = 3.6;
const HIGHLIGHT_WIDTH = 4.5;
const MARKER_RADIUS = 2;
const DRAWING_DASHES = '5 4.5';
/** Tiles overlap by this many plan units, which hides the anti-aliased seam between them. */
const TILE_OVERLAP = 0.5;
/** From the centre of a line of digits down to its baseline, as a fraction of the font size. */
const BASELINE_OFFSET = 0.36;

function drawPath(attributes: PathAttributes): PlanElement {
  return { type: 'path', attributes };
}

function drawImage({ x, y, width, height, href }: ImageAttributes): PlanElement {
  return {
    type: 'image',
    attributes: {
      x: roundUnits(x),
      y: roundUnits(y),
      width: roundUnits(width + TILE_OVERLAP),
      height: roundUnits(height + TILE_OVERLAP),
      href,
    },
  };
}

function getShapeColor({ kind, isHighlighted }: PlanShape, style: PlanStyle): string {
  if (isHighlighted) {
    return style.highlightColor;
  }
  return kind === 'parcel' ? style.parcelColor : style.drawingColor;
}

function createShapePath(shape: ProjectedShape, color: string): PathAttributes {
  if (shape.geometryType === 'points') {
    const d = shape.positions.map((position) => createCircleData(position, 1)).join('');
    return { d, fill: 'none', stroke: color, strokeWidth: MARKER_RADIUS };
  }
  return {
    d: shape.boundary.rings
      .map((ring) => createLineData(listPositions(shape, ring.corners), isRingClosed(ring)))
      .join(''),
    fill: shape.geometryType === 'polygon' ? color : 'none',
    fillOpacity: shape.isHighlighted ? 0.25 : 0.07,
    stroke: color,
    strokeWidth: EDGE_WIDTH,
    // Dashes tell a drawing from a parcel on a monochrome copy.
    strokeDasharray: shape.kind === 'drawing' && !shape.isHighlighted ? DRAWING_DASHES : undefined,
  };
}

function drawShapes(shapes: ProjectedShape[], { style, images = [] }: PlanOptions): PlanElement[] {
  const paths = shapes.map((shape) => createShapePath(shape, getShapeColor(shape, style)));
  if (images.length === 0) {
    return paths.map(drawPath);
  }
  const widePaths = paths.map((path) => ({ ...path, strokeWidth: IMAGERY_EDGE_WIDTH }));
  const casings = paths.map(({ d }) => ({
    d,
    fill: 'none',
    stroke: style.backgroundColor,
    strokeWidth: CASING_WIDTH,
  }));
  return [...casings, ...widePaths].map(drawPath);
}

function drawHighlightedSide({ frame, style, highlightedSide }: PlanOptions): PlanElement[] {
  if (!highlightedSide) {
    return [];
  }
  const positions = [highlightedSide.from, highlightedSide.to].map(frame.projectPoint);
  const stroke = { stroke: style.highlightColor, strokeWidth: HIGHLIGHT_WIDTH };
  return [drawPath({ d: createLineData(positions, false), fill: 'none', ...stroke })];
}

function drawCornerMarker(position: Position, color: string, style: PlanStyle): PlanElement {
  const d = createCircleData(position, MARKER_RADIUS);
  return drawPath({ d, fill: style.backgroundColor, stroke: color, strokeWidth: 1 });
}

/** react-native-svg has no `paint-order`, so the halo is an element of its own. */
function drawLabel(label: Label, style: PlanStyle): PlanElement[] {
  const { text, fontSize, rotationDeg } = label;
  const [x, y] = label.center.map(roundUnits);
  const attributes = {
    x,
    y: roundUnits(y + BASELINE_OFFSET * fontSize),
    fontSize,
    fontWeight: rotationDeg === undefined ? '600' : '400',
    textAnchor: 'middle',
    transform: rotationDeg ? `rotate(${roundUnits(rotationDeg)} ${x} ${y})` : undefined,
  } as const;
  const halo = { fill: 'none', stroke: style.backgroundColor, strokeWidth: fontSize / 2.5 };
  return [
    { type: 'text', text, attributes: { ...attributes, ...halo } },
    { type: 'text', text, attributes: { ...attributes, fill: style.textColor } },
  ];
}

/** A dot marks each end of a labelled side, which can be only part of a straight run. */
function drawDimensions(
  shape: ProjectedShape,
  space: LabelSpace,
  { style, hasCornerLabels, formatSideLength }: PlanOptions,
): PlanElement[] {
  const color = getShapeColor(shape, style);
  const corners =
    (shape.hasCornerLabels ?? hasCornerLabels)
      ? layOutCornerLabels(shape, space, style.fontSize)
      : [];
  const sides = formatSideLength
    ? layOutSideLabels(shape, space, style.fontSize, formatSideLength)
    : [];
  return [
    ...sides
      .flatMap((side) => side.endPositions)
      .map((position) => drawPath({ d: createCircleData(position, MARKER_RADIUS), fill: color })),
    ...corners.map(({ cornerPosition }) => drawCornerMarker(cornerPosition, color, style)),
    ...[...corners, ...sides].flatMap(({ label }) => drawLabel(label, style)),
  ];
}

function drawLabels(
  shapes: ProjectedShape[],
  reservedBoxes: BoundingBox[],
  options: PlanOptions,
): PlanElement[] {
  const { frame, style } = options;
  const space = new LabelSpace(frame);
  reservedBoxes.forEach((box) => space.reserveBox(box));
  for (const shape of shapes) {
    if (shape.geometryType === 'points') {
      shape.positions.forEach((position) => space.reservePoint(position));
    } else {
      shape.boundary.rings.forEach((ring) =>
        space.addLine(listPositions(shape, listPathCorners(ring))),
      );
    }
  }

  const shapeLabels = layOutShapeLabels(shapes, space, style.fontSize + 1);
  return [
    ...shapes.flatMap((shape) => drawDimensions(shape, space, options)),
    ...shapeLabels.flatMap((label) => drawLabel(label, style)),
  ];
}

/** Draws the plan of every screen, image and report. No label overlaps another. */
export function drawPlan(options: PlanOptions): Plan {
  const { frame, style, images = [] } = options;
  const { width, height } = frame;
  const shapes = options.shapes.map((shape) => ({
    ...shape,
    positions: shape.boundary.corners.map(frame.projectPoint),
  }));
  const marginalia = options.marginalia ? drawMarginalia(frame, options.marginalia, style) : [];
  const reservedBoxes = marginalia.map(({ box }) => box);
  const elements = [
    drawPath({ d: createRectangleData(0, 0, width, height), fill: style.backgroundColor }),
    ...images.map(drawImage),
    ...drawShapes(shapes, options),
    ...drawHighlightedSide(options),
    ...drawLabels(shapes, reservedBoxes, options),
    ...marginalia.flatMap((marginal) => marginal.elements),
  ];
  return { width, height, elements };
}
