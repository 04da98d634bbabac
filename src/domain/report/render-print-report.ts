import type { ReportProgress } from '../export/load-shapes';
import { markup, type Markup } from '../export/markup';
import { createScaledFrame } from '../plan/plan-frame';
import { renderPlanSvg } from '../plan/render-plan-svg';
import { drawFigure } from './draw-figure';
import { measureBlock, measureHeading, type MeasuredBlock } from './measure-blocks';
import { CONTENT_HEIGHT, PLAN_SIZE, PRINT_STYLESHEET, TEXT_STYLES } from './print-layout';
import {
  renderBlock,
  renderDocument,
  renderHeading,
  renderPlanFigure,
  type RenderFigure,
} from './render-blocks';
import type { PlanFigure, Report, ReportContext, ReportSection } from './report';
import { generateReportSections } from './report-sections';

/** A block starts on the next page rather than leave fewer rows at the foot of this one. */
const MIN_LEADING_ROW_COUNT = 3;
const MAX_LEADING_HEIGHT = 220;

function measureLeadingRows({ fixedHeight, rowHeights }: MeasuredBlock): number {
  const rowsHeight = rowHeights
    .slice(0, MIN_LEADING_ROW_COUNT)
    .reduce((sum, height) => sum + height);
  return fixedHeight + Math.max(rowHeights[0], Math.min(rowsHeight, MAX_LEADING_HEIGHT));
}

/** Breaks pages itself, because WebViews differ in how they break tables and repeat headers. */
class Paginator {
  readonly pages: (Markup | null)[][] = [];
  private remainingHeight = 0;

  constructor(private readonly renderFigure: RenderFigure) {}

  /** A section with a plan starts a page. */
  addSection(section: ReportSection): void {
    const blocks = section.blocks.map(measureBlock);
    const headingHeight = measureHeading(section);
    const hasPlan = section.blocks.some((block) => block.type === 'plan');
    if (hasPlan || headingHeight + measureLeadingRows(blocks[0]) > this.remainingHeight) {
      this.startPage();
    }
    this.addContent(renderHeading(section), headingHeight);
    blocks.forEach((block) => this.addBlock(block));
  }

  private addBlock(block: MeasuredBlock): void {
    if (measureLeadingRows(block) > this.remainingHeight) {
      this.startPage();
    }
    let startIndex = 0;
    let height = block.fixedHeight;
    const addRows = (endIndex: number): void =>
      this.addContent(
        renderBlock(block.sliceRows(startIndex, endIndex), this.renderFigure),
        height,
      );

    block.rowHeights.forEach((rowHeight, rowIndex) => {
      if (rowIndex > startIndex && height + rowHeight > this.remainingHeight) {
        addRows(rowIndex);
        this.startPage();
        startIndex = rowIndex;
        height = block.fixedHeight;
      }
      height += rowHeight;
    });
    addRows(block.rowHeights.length);
  }

  private startPage(): void {
    this.pages.push([]);
    this.remainingHeight = CONTENT_HEIGHT;
  }

  private addContent(content: Markup | null, height: number): void {
    this.pages[this.pages.length - 1].push(content);
    this.remainingHeight -= height;
  }
}

function renderScaledFigure(figure: PlanFigure, context: ReportContext): Markup {
  const frame = createScaledFrame(figure.shapes, PLAN_SIZE);
  const plan = drawFigure(figure, frame, context, { fontSize: TEXT_STYLES.small.fontSize });
  return renderPlanFigure(renderPlanSvg(plan, figure.description), [
    context.t('report.scale', { denominator: frame.scaleDenominator }),
    context.t(`report.north.${frame.north}`),
  ]);
}

/** The static A4 HTML that becomes the PDF. */
export async function renderPrintReport(
  report: Report,
  context: ReportContext,
  reportProgress?: ReportProgress,
): Promise<string> {
  const { t, formatters, language } = context;
  const paginator = new Paginator((figure) => renderScaledFigure(figure, context));
  let sectionCount = 0;
  for (const section of generateReportSections(report, context)) {
    paginator.addSection(section);
    await reportProgress?.(Math.min(sectionCount / report.shapes.length, 1));
    sectionCount += 1;
  }

  const { pages } = paginator;
  const header = markup`<div class="page-header"><span class="brand">${t('common.appName')}</span>
    <span>${report.title} · ${formatters.formatDate(report.createdAt)}</span></div>`;
  const disclaimer = t('common.disclaimer');
  const body = markup`${pages.map((content, index) => {
    const pageNumber = t('report.pageNumber', { number: index + 1, total: pages.length });
    const footer = markup`<div class="page-footer"><span>${disclaimer}</span><span>${pageNumber}</span></div>`;
    return markup`<div class="page">${header}${content}${footer}</div>`;
  })}`;
  return renderDocument({ language, title: report.title, stylesheet: PRINT_STYLESHEET, body });
}
