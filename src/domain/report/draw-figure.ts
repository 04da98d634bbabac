import { drawPlan } from '../plan/draw-plan';
import { DOCUMENT_PLAN_STYLE, type ImageAttributes, type Plan } from '../plan/plan';
import type { PlanFrame } from '../plan/plan-frame';
import { findRegionsAtPoint, formatCredits, listLayerSources } from '../tiles/layer-attribution';
import type { PlanFigure, ReportContext } from './report';

/** Draws a plan of a document, with its north arrow and scale bar. */
export function drawFigure(
  { shapes, isDetailed }: PlanFigure,
  frame: PlanFrame,
  { lengthUnit, formatters: { formatLength } }: ReportContext,
  { fontSize, images }: { fontSize: number; images?: readonly ImageAttributes[] },
): Plan {
  return drawPlan({
    frame,
    shapes,
    images,
    style: { ...DOCUMENT_PLAN_STYLE, fontSize },
    hasCornerLabels: isDetailed,
    formatSideLength: isDetailed ? formatLength : undefined,
    marginalia: { lengthUnit, formatLength },
  });
}

/** The credit line of the imagery below a figure. */
export function formatImageryCredits({ shapes }: PlanFigure, { t }: ReportContext): string {
  const regions = new Set(shapes.flatMap((shape) => findRegionsAtPoint(shape.boundary.corners[0])));
  const credits = formatCredits(listLayerSources('imagery', [...regions]));
  return t('report.imageryCredits', { credits });
}
