import type { Markup } from '../format/markup';
import { measureHeading, type MeasuredBlock } from './measure-blocks';
import { CONTENT_HEIGHT } from './print-layout';
import { renderHeading } from './render-blocks';
import type { ReportSection } from './report';

export interface Page {
  /** The heading of the section at the top of the page. */
  heading: string;
  content: Markup[];
}

/** A block of up to this many points moves to the next page rather than being split. */
const MAX_UNBROKEN_HEIGHT = 300;
const MIN_LEADING_HEIGHT = 60;

/** The height that must be free for `block` to start on a page. */
function measureLeadingRows({ fixedHeight, rowHeights }: MeasuredBlock): number {
  const totalHeight = rowHeights.reduce((sum, height) => sum + height, fixedHeight);
  return totalHeight <= MAX_UNBROKEN_HEIGHT
    ? totalHeight
    : fixedHeight + Math.max(rowHeights[0], MIN_LEADING_HEIGHT);
}

/** Breaks pages itself, because WebViews differ in how they break tables and repeat headers. */
export class Paginator {
  readonly pages: Page[] = [];
  private remainingHeight = 0;

  /** `blocks` are those of `section`, measured. */
  addSection(section: ReportSection, blocks: MeasuredBlock[]): void {
    const headingHeight = measureHeading(section);
    if (
      section.startsPage ||
      headingHeight + measureLeadingRows(blocks[0]) > this.remainingHeight
    ) {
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
      this.addContent(block.renderRows(startIndex, endIndex), height);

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

  private startPage({ heading }: ReportSection): void {
    this.pages.push({ heading, content: [] });
    this.remainingHeight = CONTENT_HEIGHT;
  }

  private addContent(content: Markup, height: number): void {
    this.pages[this.pages.length - 1].content.push(content);
    this.remainingHeight -= height;
  }
}
