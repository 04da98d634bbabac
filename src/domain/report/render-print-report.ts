import type { ReportProgress } from '../export/load-shapes';
import { markup, type Markup } from '../export/markup';
import { createScaledFrame } from '../plan/plan-frame';
import { renderPlanSvg } from '../plan/render-plan-svg';
import { drawFigure } from './draw-figure';
import { Paginator, type Page } from './paginator';
import { PLAN_SIZE, PRINT_STYLESHEET, TEXT_STYLES } from './print-layout';
import { renderDocument, renderPlanFigure } from './render-blocks';
import type { PlanFigure, Report, ReportContext } from './report';
import { generateReportSections } from './report-sections';

function renderScaledFigure(figure: PlanFigure, context: ReportContext): Markup {
  const frame = createScaledFrame(figure.shapes, PLAN_SIZE);
  const plan = drawFigure(figure, frame, context, { fontSize: TEXT_STYLES.small.fontSize });
  return renderPlanFigure(renderPlanSvg(plan, figure.description), [
    context.t('report.scale', { denominator: frame.scaleDenominator }),
    context.t(`report.north.${frame.north}`),
  ]);
}

function renderPages(pages: Page[], report: Report, { t, formatters }: ReportContext): Markup[] {
  const brand = markup`<span class="brand">${t('common.appName')}</span>`;
  const disclaimer = t('common.disclaimer');
  const date = formatters.formatDate(report.createdAt);
  return pages.map(({ section, content }, index) => {
    const subject = section.isSummary ? report.title : `${report.title} · ${section.heading}`;
    const pageNumber = t('report.pageNumber', { number: index + 1, total: pages.length });
    return markup`<div class="page">
      <div class="page-header">${brand}<span>${subject}</span></div>
      ${content}
      <div class="page-footer"><span>${disclaimer}</span><span>${date} · ${pageNumber}</span></div>
    </div>`;
  });
}

/** The static A4 HTML that becomes the PDF. */
export async function renderPrintReport(
  report: Report,
  context: ReportContext,
  reportProgress?: ReportProgress,
): Promise<string> {
  const paginator = new Paginator((figure) => renderScaledFigure(figure, context));
  let sectionIndex = 0;
  for (const section of generateReportSections(report, context)) {
    paginator.addSection(section);
    await reportProgress?.(Math.min(sectionIndex / report.shapes.length, 1));
    sectionIndex += 1;
  }
  return renderDocument({
    language: context.language,
    title: report.title,
    stylesheet: PRINT_STYLESHEET,
    body: markup`${renderPages(paginator.pages, report, context)}`,
  });
}
