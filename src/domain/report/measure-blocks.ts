import { sumBy } from '../collections';
import { splitIntoBatches } from '../export/file-encoder';
import type { Markup } from '../format/markup';
import { wrapText } from '../plan/text-metrics';
import type { ReportProgress } from '../shape/load-shapes';
import {
  BLOCK_GAP,
  CAPTION_GAP,
  CELL_PADDING,
  COLUMN_GAP,
  CONTENT_WIDTH,
  PHOTO_HEIGHT,
  PHOTOS_PER_ROW,
  READOUT_HEIGHT,
  RULE_WIDTH,
  TEXT_STYLES,
  type TextStyle,
} from './print-layout';
import { renderBlock } from './render-blocks';
import { renderScaledFigure } from './render-scaled-figure';
import type {
  CaptionedPhoto,
  ContentBlock,
  DocumentContext,
  PlanFigure,
  ReportSection,
  Table,
} from './report';
import { listColumnFractions } from './table';

/** The printed size of a block in points, as rows between which a page may break. */
export interface MeasuredBlock {
  /** What every part of the block repeats: its title, column labels, footnote and the gap below. */
  fixedHeight: number;
  rowHeights: number[];
  renderRows(startIndex: number, endIndex: number): Markup;
}

const CELL_BORDER_HEIGHT = 2 * CELL_PADDING.vertical + RULE_WIDTH;

function measureText(text: string, { fontSize, lineHeight }: TextStyle, width: number): number {
  // No character is wider than the font size, so most cells need no measuring.
  const fitsOneLine = text.length * fontSize <= width;
  return lineHeight * (fitsOneLine ? 1 : wrapText(text, fontSize, width).length);
}

function getColumnWidth(columnCount: number): number {
  return (CONTENT_WIDTH - (columnCount - 1) * COLUMN_GAP) / columnCount;
}

function createRowMeasurer(table: Table, tableWidth: number): (cells: string[]) => number {
  const widths = listColumnFractions(table).map(
    (fraction) => fraction * tableWidth - 2 * CELL_PADDING.horizontal,
  );
  return (cells) =>
    CELL_BORDER_HEIGHT +
    cells.reduce(
      (height, cell, index) => Math.max(height, measureText(cell, TEXT_STYLES.cell, widths[index])),
      0,
    );
}

function measureTables(tables: Table[], footnote?: string): MeasuredBlock {
  const width = getColumnWidth(tables.length);
  const rowHeights: number[] = [];
  let headHeight = 0;
  for (const table of tables) {
    const measureRow = createRowMeasurer(table, width);
    const titleHeight = measureText(table.title, TEXT_STYLES.body, width) + CELL_BORDER_HEIGHT;
    const labels = table.columns.map((column) => column.label);
    headHeight = Math.max(
      headHeight,
      titleHeight + (table.hasColumnLabels ? measureRow(labels) : 0),
    );
    table.rows.forEach((row, index) => {
      const rowHeight = Array.isArray(row)
        ? measureRow(row)
        : CELL_BORDER_HEIGHT + measureText(row.cells[0], TEXT_STYLES.cell, width / 2);
      rowHeights[index] = Math.max(rowHeights[index] ?? 0, rowHeight);
    });
  }
  const footnoteHeight = footnote
    ? CAPTION_GAP + measureText(footnote, TEXT_STYLES.small, CONTENT_WIDTH)
    : 0;
  return {
    fixedHeight: headHeight + footnoteHeight + BLOCK_GAP,
    rowHeights,
    renderRows: (startIndex, endIndex) =>
      renderBlock({
        type: 'tables',
        footnote,
        tables: tables
          .map((table) => ({ ...table, rows: table.rows.slice(startIndex, endIndex) }))
          .filter((table) => table.rows.length > 0),
      }),
  };
}

function measureParagraphs(
  block: Extract<ContentBlock, { text: string }>,
  { fontSize, lineHeight }: TextStyle,
  titleHeight: number,
): MeasuredBlock {
  const lines = block.text
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapText(`${paragraph}\n`, fontSize, CONTENT_WIDTH));
  return {
    fixedHeight: titleHeight + BLOCK_GAP,
    rowHeights: lines.map(() => lineHeight),
    renderRows: (startIndex, endIndex) =>
      renderBlock({
        ...block,
        text: lines.slice(startIndex, endIndex).join(''),
      }),
  };
}

function measurePhotos(photos: CaptionedPhoto[]): MeasuredBlock {
  const width = getColumnWidth(PHOTOS_PER_ROW);
  const rows = splitIntoBatches(photos, PHOTOS_PER_ROW);
  return {
    fixedHeight: BLOCK_GAP,
    rowHeights: rows.map((row) => {
      const captionHeights = row.map(({ caption }) =>
        measureText(caption, TEXT_STYLES.small, width),
      );
      return PHOTO_HEIGHT + CAPTION_GAP + Math.max(...captionHeights) + BLOCK_GAP;
    }),
    renderRows: (startIndex, endIndex) =>
      renderBlock({
        type: 'photos',
        photos: rows.slice(startIndex, endIndex).flat(),
      }),
  };
}

function measureUnbreakable(html: Markup, height: number): MeasuredBlock {
  return { fixedHeight: BLOCK_GAP, rowHeights: [height], renderRows: () => html };
}

export async function measureFigure(
  figure: PlanFigure,
  context: DocumentContext,
  reportProgress: ReportProgress,
): Promise<MeasuredBlock> {
  const { html, height, captions } = await renderScaledFigure(figure, context, reportProgress);
  const textHeight = sumBy(captions, (text) => measureText(text, TEXT_STYLES.small, CONTENT_WIDTH));
  return measureUnbreakable(html, height + CAPTION_GAP + textHeight);
}

/** Text heights are upper estimates, so a page may end early but does not overflow. */
export function measureBlock(block: ContentBlock): MeasuredBlock {
  const { body, small } = TEXT_STYLES;
  switch (block.type) {
    case 'readouts':
      return measureUnbreakable(renderBlock(block), READOUT_HEIGHT);
    case 'tables':
      return measureTables(block.tables, block.footnote);
    case 'text':
      return measureParagraphs(block, body, measureText(block.title, body, CONTENT_WIDTH));
    case 'footnote':
    case 'link':
      return measureParagraphs(block, small, 0);
    case 'photos':
      return measurePhotos(block.photos);
  }
}

export function measureHeading({ isSummary, overline, heading }: ReportSection): number {
  const { title, heading: headingStyle, small } = TEXT_STYLES;
  const overlineHeight =
    overline === undefined ? 0 : measureText(overline.toUpperCase(), small, CONTENT_WIDTH);
  const headingHeight = measureText(heading, isSummary ? title : headingStyle, CONTENT_WIDTH);
  return overlineHeight + headingHeight + BLOCK_GAP;
}
