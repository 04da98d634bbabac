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
import type { ReportProgress } from '../shape/load-shapes';
import { computeFigureExtent, drawFigure } from './draw-figure';
import {
  LARGE_PLAN_SIZE,
  MIN_PLAN_HEIGHT,
  PLAN_SIZE,
  SITE_SCALE,
  TEXT_STYLES,
} from './print-layout';
import { renderPlanFigure } from './render-blocks';
import type { DocumentContext, PlanFigure } from './report';
import { joinParts } from './table';

/** With more corners or shapes to label, a plan can fill its page. */
const MAX_SPARSE_LABEL_COUNT = 22;
/** Leaves room for leader labels above and below the shapes. */
const CROPPED_MARGIN = 54;

function getPlanSize({ subjects, isDetailed }: PlanFigure): FrameSize {
  const labelCount = isDetailed ? subjects[0].boundary.corners.length : subjects.length;
  return labelCount > MAX_SPARSE_LABEL_COUNT ? LARGE_PLAN_SIZE : PLAN_SIZE;
}

/** A printed plan at a standard scale. `height` is in points and excludes the two captions. */
export async function renderScaledFigure(
  figure: PlanFigure,
  context: DocumentContext,
  reportProgress?: ReportProgress,
): Promise<{ html: Markup; height: number; captions: string[] }> {
  const { t } = context;
  const { isDetailed, description } = figure;
  const size = getPlanSize(figure);
  const extent = computeFigureExtent(figure, 'grid');
  const denominator = Math.max(findStandardScale(extent, size), isDetailed ? 0 : SITE_SCALE);
  const croppedHeight = measurePrintedHeight(extent, denominator) + 2 * CROPPED_MARGIN;
  const height = roundUpPrintedHeight(clamp(croppedHeight, MIN_PLAN_HEIGHT, size.height));
  const frame = createScaledFrame(extent, { ...size, height }, denominator);
  const { plan, notes } = await drawFigure(
    figure,
    frame,
    context,
    TEXT_STYLES.small,
    reportProgress,
  );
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
