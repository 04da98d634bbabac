import { clamp } from '../clamp';
import type { Markup } from '../format/markup';
import {
  createScaledFrame,
  findStandardScale,
  measurePrintedHeight,
  type FrameSize,
} from '../plan/plan-frame';
import { roundUpPrintedHeight } from '../plan/plan-legend';
import { renderPlanSvg } from '../plan/render-plan-svg';
import { computeFigureExtent, drawFigure } from './draw-figure';
import {
  LARGE_PLAN_SIZE,
  MIN_PLAN_HEIGHT,
  PLAN_SIZE,
  SITE_PLAN_SIZE,
  SITE_SCALE,
  TEXT_STYLES,
} from './print-layout';
import { renderPlanFigure } from './render-blocks';
import type { DocumentContext, PlanFigure } from './report';
import { joinParts } from './table';

/** A longer table continues on a second page anyway, so its plan can fill the first. */
const MAX_SINGLE_PAGE_ROW_COUNT = 22;
function getPlanSize({ subjects, isDetailed }: PlanFigure): FrameSize {
  const rowCount = isDetailed ? subjects[0].boundary.corners.length : subjects.length;
  if (rowCount > MAX_SINGLE_PAGE_ROW_COUNT) {
    return LARGE_PLAN_SIZE;
  }
  return isDetailed ? PLAN_SIZE : SITE_PLAN_SIZE;
}

/** A printed plan at a standard scale. `height` is in points and excludes the two captions. */
export async function renderScaledFigure(
  figure: PlanFigure,
  context: DocumentContext,
): Promise<{ html: Markup; height: number; captions: string[] }> {
  const { t } = context;
  const { isDetailed, description } = figure;
  const size = getPlanSize(figure);
  const extent = computeFigureExtent(figure, 'grid');
  const denominator = Math.max(findStandardScale(extent, size), isDetailed ? 0 : SITE_SCALE);
  const croppedHeight = measurePrintedHeight(extent, denominator) + 2 * size.margin;
  const height = roundUpPrintedHeight(
    clamp(croppedHeight, isDetailed ? PLAN_SIZE.height : MIN_PLAN_HEIGHT, size.height),
  );
  const frame = createScaledFrame(extent, { ...size, height }, denominator);
  const { plan, notes } = await drawFigure(figure, frame, context, TEXT_STYLES.small);
  const captions = [
    joinParts([
      !isDetailed && description,
      t('report.scale', { denominator }),
      t(`report.north.${extent.north}`),
    ]),
    joinParts(notes),
  ];
  return {
    html: renderPlanFigure(renderPlanSvg(plan, description), captions),
    height: plan.height,
    captions,
  };
}
