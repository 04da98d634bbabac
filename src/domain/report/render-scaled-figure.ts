import type { Markup } from '../format/markup';
import { computePlanExtent, createScaledFrame, findStandardScale } from '../plan/plan-frame';
import { renderPlanSvg } from '../plan/render-plan-svg';
import { drawFigure } from './draw-figure';
import { LARGE_PLAN_SIZE, PLAN_SIZE, TEXT_STYLES } from './print-layout';
import { renderPlanFigure } from './render-blocks';
import type { PlanFigure, ReportContext } from './report';

/** A longer table continues on a second page anyway, so its plan can fill the first. */
const MAX_SINGLE_PAGE_ROW_COUNT = 22;

/** A printed plan at a standard scale. `height` is in points and excludes the caption. */
export function renderScaledFigure(
  figure: PlanFigure,
  context: ReportContext,
): { html: Markup; height: number } {
  const { shapes, isDetailed, description } = figure;
  const rowCount = isDetailed ? shapes[0].boundary.corners.length : shapes.length;
  const size = rowCount > MAX_SINGLE_PAGE_ROW_COUNT ? LARGE_PLAN_SIZE : PLAN_SIZE;
  const extent = computePlanExtent(shapes.flatMap((shape) => shape.boundary.corners));
  const denominator = findStandardScale(extent, size);
  const frame = createScaledFrame(extent, size, denominator);
  const plan = drawFigure(figure, frame, context, { fontSize: TEXT_STYLES.small.fontSize });
  const html = renderPlanFigure(renderPlanSvg(plan, description), [
    context.t('report.scale', { denominator }),
    context.t(`report.north.${extent.north}`),
  ]);
  return { html, height: frame.height };
}
