import type { Markup } from '../export/markup';
import { measureBlock, measureHeading, type MeasuredBlock } from './measure-blocks';
import { CONTENT_HEIGHT } from './print-layout';
import { renderBlock, renderHeading, type RenderFigure } from './render-blocks';
import type { ReportSection } from './report';

export interface Page {
  /** The section at the top of the page, which the page's header names. */
  section: Pick<ReportSection, 'heading' | 'isSummary'>;
  content: (Markup | null)[];
}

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
export class Paginator {
  readonly pages: Page[] = [];
  private remainingHeight = 0;

  constructor(private readonly renderFigure: RenderFigure) {}

  /** A section with a plan starts a page. */
  addSection(section: ReportSection): void {
    const blocks = section.blocks.map(measureBlock);
    const headingHeight = measureHeading(section);
    const hasPlan = section.blocks.some((block) => block.type === 'plan');
    if (hasPlan || headingHeight + measureLeadingRows(blocks[0]) > this.remainingHeight) {
      this.startPage(section);
    }
    this.addContent(renderHeading(section), headingHeight);
    blocks.forEach((block) => this.addBlock(block, section));
  }

  private addBlock(block: MeasuredBlock, section: ReportSection): void {
    if (measureLeadingRows(block) > this.remainingHeight) {
      this.startPage(section);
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
        this.startPage(section);
        startIndex = rowIndex;
        height = block.fixedHeight;
      }
      height += rowHeight;
    });
    addRows(block.rowHeights.length);
  }

  private startPage({ heading, isSummary }: ReportSection): void {
    this.pages.push({ section: { heading, isSummary }, content: [] });
    this.remainingHeight = CONTENT_HEIGHT;
  }

  private addContent(content: Markup | null, height: number): void {
    this.pages[this.pages.length - 1].content.push(content);
    this.remainingHeight -= height;
  }
}
