import type { BoundingBox, Position } from '../geometry/geometry-types';
import { scaleSteps, type Steps } from '../steps';
import { layOutLocalityLabels, layOutRoadLabels } from './context-labels';
import { layOutCornerLabels, layOutSideLabels } from './dimension-labels';
import { getShapeColor, MARKER_RADIUS } from './draw-shapes';
import { listGridTicks } from './grid-ticks';
import { drawLabel, type LabelStyle } from './label-elements';
import { LabelSpace } from './label-space';
import type { PlanContext } from './load-plan-context';
import { createCircleData, createLineData } from './path-data';
import { drawPath, type ImageAttributes, type PlanElement, type PlanStyle } from './plan';
import type { PlanFrame } from './plan-frame';
import type { ProjectedShape } from './project-shape';
import { layOutShapeLabels, type ShapeLabel } from './shape-labels';

export interface LabelOptions {
  frame: PlanFrame;
  style: PlanStyle;
  /** Imagery below the plan context. */
  images?: readonly ImageAttributes[];
  context?: PlanContext;
  hasCornerLabels?: boolean;
  /** Present to write the length along each major side. */
  formatSideLength?: (lengthM: number) => string;
}

const THIN_LINE_WIDTH = 0.5;
const LEADER_DOT_RADIUS = 0.9;
/** Relative to the font size of the style. */
const FONT_SIZE_OFFSETS = { shape: 1, context: -0.5, gridTick: -2 };

function drawThinLines(lines: Position[][], { textColor }: PlanStyle): PlanElement[] {
  const d = lines.map(createLineData).join('');
  return d ? [drawPath({ d, fill: 'none', stroke: textColor, strokeWidth: THIN_LINE_WIDTH })] : [];
}

/** On white the text needs no halo, which would repeat it in the text of a PDF. */
function getContextLabelStyle({ style, images = [] }: LabelOptions): LabelStyle {
  const haloColor = images.length > 0 ? style.backgroundColor : undefined;
  return { fill: style.secondaryTextColor, fontWeight: '400', haloColor };
}

function drawGridTicks(space: LabelSpace, options: LabelOptions): PlanElement[] {
  const { frame, style } = options;
  const ticks = listGridTicks(frame, style.fontSize + FONT_SIZE_OFFSETS.gridTick);
  const labels = ticks.flatMap(
    ({ label }) => (label && space.reserveLabel([{ ...label, mayCoverLines: true }])) ?? [],
  );
  return [
    ...drawThinLines(
      ticks.map(({ line }) => line),
      style,
    ),
    ...labels.flatMap((label) => drawLabel(label, getContextLabelStyle(options))),
  ];
}

function drawContextLabels(space: LabelSpace, options: LabelOptions): PlanElement[] {
  const { frame, style, context } = options;
  const fontSize = style.fontSize + FONT_SIZE_OFFSETS.context;
  return [
    ...layOutRoadLabels(context?.roads ?? [], space, fontSize),
    ...layOutLocalityLabels(context?.tiles ?? [], frame, space, style.fontSize),
  ].flatMap((label) => drawLabel(label, getContextLabelStyle(options)));
}

/** A dot marks each end of a labelled side. */
function drawDimensions(
  shape: ProjectedShape,
  space: LabelSpace,
  options: LabelOptions,
): PlanElement[] {
  const {
    frame: { metresPerUnit },
    style,
    hasCornerLabels,
    formatSideLength: formatLength,
  } = options;
  const { fontSize, textColor: fill, backgroundColor: haloColor } = style;
  const color = getShapeColor(shape, style);
  const corners =
    (shape.hasCornerLabels ?? hasCornerLabels) ? layOutCornerLabels(shape, space, fontSize) : [];
  const namesEnds = corners.some(({ isMajor }) => !isMajor);
  const sides = formatLength
    ? layOutSideLabels(shape, space, { fontSize, metresPerUnit, formatLength, namesEnds })
    : [];
  return [
    ...sides
      .flatMap((side) => side.endPositions)
      .map((position) => drawPath({ d: createCircleData(position, MARKER_RADIUS), fill: color })),
    ...corners.map(({ cornerPosition }) =>
      drawPath({
        d: createCircleData(cornerPosition, MARKER_RADIUS),
        fill: haloColor,
        stroke: color,
        strokeWidth: 1,
      }),
    ),
    ...corners.flatMap(({ label }) => drawLabel(label, { fill, haloColor, fontWeight: '600' })),
    ...sides.flatMap(({ label }) => drawLabel(label, { fill, haloColor, fontWeight: '400' })),
  ];
}

function drawLeaders(labels: readonly ShapeLabel[], style: PlanStyle): PlanElement[] {
  const leaders = labels.flatMap(({ leader }) => (leader ? [leader] : []));
  return [
    ...drawThinLines(leaders, style),
    ...leaders.map(([anchor]) =>
      drawPath({ d: createCircleData(anchor, LEADER_DOT_RADIUS), fill: style.textColor }),
    ),
  ];
}

/** The label of a drawing has the colour of its line. */
function drawShapeLabel({ shape, label }: ShapeLabel, style: PlanStyle): PlanElement[] {
  const fill = shape.kind === 'parcel' ? style.textColor : getShapeColor(shape, style);
  return drawLabel(label, {
    fill,
    haloColor: style.backgroundColor,
    fontWeight: shape.isBackground ? '400' : '600',
  });
}

function createLabelSpace(
  shapes: readonly ProjectedShape[],
  reservedBoxes: BoundingBox[],
  frame: PlanFrame,
): LabelSpace {
  const space = new LabelSpace(frame);
  reservedBoxes.forEach((box) => space.reserveBox(box));
  for (const { geometryType, parts } of shapes) {
    for (const path of parts.flat()) {
      if (geometryType === 'points') {
        space.reserveSquare(path[0], MARKER_RADIUS);
      } else {
        space.addLine(path);
      }
    }
  }
  return space;
}

/** Reserves the labels in their order of priority, so that none overlaps another. */
export function* drawLabels(
  shapes: readonly ProjectedShape[],
  reservedBoxes: BoundingBox[],
  options: LabelOptions,
): Steps<PlanElement[]> {
  const { frame, style } = options;
  const space = createLabelSpace(shapes, reservedBoxes, frame);
  yield 0.25;
  const gridTicks = drawGridTicks(space, options);
  const dimensions = shapes
    .filter((shape) => !shape.isBackground)
    .flatMap((shape) => drawDimensions(shape, space, options));
  yield 0.5;
  const labelSteps = layOutShapeLabels(shapes, space, style.fontSize + FONT_SIZE_OFFSETS.shape);
  const shapeLabels = yield* scaleSteps(labelSteps, 0.5, 1);
  return [
    ...gridTicks,
    ...drawContextLabels(space, options),
    ...drawLeaders(shapeLabels, style),
    ...dimensions,
    ...shapeLabels.flatMap((label) => drawShapeLabel(label, style)),
  ];
}
