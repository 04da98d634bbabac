import type { ReportProgress } from '../shape/load-shapes';
import { markup, type Markup } from '../format/markup';
import { getShapeName } from '../shape/shape';
import { measureBlock, measureFigure, type MeasuredBlock } from './measure-blocks';
import { Paginator, type Page } from './paginator';
import { PRINT_STYLESHEET } from './print-layout';
import { renderDocument } from './render-blocks';
import type { DocumentContext, Report, ReportContext } from './report';
import { generateReportSections } from './report-sections';

function renderPages(pages: Page[], report: Report, { t, formatters }: ReportContext): Markup[] {
  const brand = markup`<span class="brand">${t('common.appName')}</span>`;
  const disclaimer = t('common.disclaimer');
  const date = formatters.formatDate(report.createdAt);
  return pages.map(({ heading, content }, index) => {
    const subject = heading === report.title ? heading : `${report.title} · ${heading}`;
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
  context: DocumentContext,
  {
    listsAllCorners,
    reportProgress,
  }: { listsAllCorners?: boolean; reportProgress?: ReportProgress } = {},
): Promise<string> {
  const { title, shapes } = report;
  // The summary of a single exported parcel or drawing would only repeat its own page.
  const hasSummary = shapes.length > 1 || title !== getShapeName(shapes[0]);
  const paginator = new Paginator();
  let sectionIndex = 0;
  const reportSectionProgress = async (): Promise<void> =>
    reportProgress?.(Math.min(sectionIndex / shapes.length, 1));
  for (const section of generateReportSections(report, context, { listsAllCorners })) {
    if (hasSummary || !section.isSummary) {
      const blocks: MeasuredBlock[] = [];
      for (const block of section.blocks) {
        blocks.push(
          block.type === 'plan'
            ? await measureFigure(block.figure, context, reportSectionProgress)
            : measureBlock(block),
        );
        await reportSectionProgress();
      }
      paginator.addSection(section, blocks);
    }
    sectionIndex += 1;
  }
  const body = renderPages(paginator.pages, report, context);
  await reportProgress?.(1);
  return renderDocument({ language: context.language, title, stylesheet: PRINT_STYLESHEET, body });
}
