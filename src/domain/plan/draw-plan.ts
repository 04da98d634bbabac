import type { PlanShape } from '../shape/plan-shape';
import { mapInSteps, runSteps, scaleSteps, type Steps } from '../steps';
import { drawContext } from './draw-context';
import { drawLabels, type LabelOptions } from './draw-labels';
import { drawMarginalia, type MarginaliaOptions } from './draw-marginalia';
import { listShapePaths, type ShapeOptions } from './draw-shapes';
import { createRectangleData, roundUnits } from './path-data';
import { drawPath, type ImageAttributes, type Plan, type PlanElement } from './plan';
import { projectShape } from './project-shape';

interface PlanOptions extends ShapeOptions, LabelOptions {
  shapes: readonly PlanShape[];
  /** Present to draw the north arrow and the scale bar. */
  marginalia?: MarginaliaOptions;
}

/** Tiles overlap by this many plan units, which hides the anti-aliased seam between them. */
const TILE_OVERLAP = 0.5;
/** Lightens imagery until grey lines and dark text are legible on it. */
const IMAGERY_OVERLAY_OPACITY = 0.55;
const SHAPES_PER_STEP = 10;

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

function drawBackground({ frame, style, images = [], context }: PlanOptions): PlanElement[] {
  const rectangle = {
    d: createRectangleData(0, 0, frame.width, frame.height),
    fill: style.backgroundColor,
  };
  const hasImagery = images.length > 0;
  return [
    drawPath(rectangle),
    ...images.map(drawImage),
    ...(hasImagery ? [drawPath({ ...rectangle, fillOpacity: IMAGERY_OVERLAY_OPACITY })] : []),
    ...drawContext(context?.tiles ?? [], frame, hasImagery),
  ];
}

/** Draws the plan of every screen, image and report. */
export function* drawPlanInSteps(options: PlanOptions): Steps<Plan> {
  const { frame, style } = options;
  const background = drawBackground(options);
  yield 0.25;
  const projection = mapInSteps(
    options.shapes,
    (shape) => projectShape(shape, frame),
    SHAPES_PER_STEP,
  );
  const shapes = (yield* scaleSteps(projection, 0.25, 0.5)).filter((shape) => shape !== null);
  const paths = listShapePaths(shapes, options).map(drawPath);
  yield 0.5;
  const marginalia = options.marginalia ? drawMarginalia(frame, options.marginalia, style) : [];
  const reservedBoxes = marginalia.map(({ box }) => box);
  const labels = yield* scaleSteps(drawLabels(shapes, reservedBoxes, options), 0.5, 1);
  const elements = [
    ...background,
    ...paths,
    ...labels,
    ...marginalia.flatMap((marginal) => marginal.elements),
  ];
  return { width: frame.width, height: frame.height, elements };
}

export function drawPlan(options: PlanOptions): Plan {
  return runSteps(drawPlanInSteps(options));
}
