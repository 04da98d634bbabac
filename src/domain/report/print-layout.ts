import { markup, type Markup } from '../format/markup';
import { DOCUMENT_COLORS, REPORT_STYLESHEET } from './report-stylesheet';

// Every length is in points. The stylesheet and the pagination both read these values.

export const A4_SIZE = { width: 595, height: 842 };
const PAGE_MARGIN = 42.5;
export const CONTENT_WIDTH = A4_SIZE.width - 2 * PAGE_MARGIN;
export const CONTENT_HEIGHT = 729;
const CONTENT_TOP = 66;

export const BLOCK_GAP = 9;
export const COLUMN_GAP = 18;
export const PLAN_SIZE = { width: CONTENT_WIDTH, height: 420, margin: 30 };
export const LARGE_PLAN_SIZE = { ...PLAN_SIZE, height: 531 };
/** Two site plans of this height share a page. */
export const MIN_PLAN_HEIGHT = 210;
export const READOUT_HEIGHT = 39;
export const PHOTO_HEIGHT = 180;
export const PHOTOS_PER_ROW = 2;
export const CAPTION_GAP = 3;
export const CELL_PADDING = { horizontal: 3, vertical: 0.75 };
/** One CSS pixel, the thinnest border that a WebView lays out. */
export const RULE_WIDTH = 0.75;

/** Brings the street of a house into its plan. */
export const FIGURE_PADDING_M = 8;

/** The scale of a location plan. At a larger one a site's plan would show too little around it. */
export const SITE_SCALE = 1250;

export interface TextStyle {
  fontSize: number;
  lineHeight: number;
}

export const TEXT_STYLES = {
  title: { fontSize: 22, lineHeight: 27 },
  heading: { fontSize: 15, lineHeight: 19.5 },
  readout: { fontSize: 12, lineHeight: 15 },
  body: { fontSize: 9.5, lineHeight: 13.5 },
  cell: { fontSize: 8, lineHeight: 9.75 },
  small: { fontSize: 7.5, lineHeight: 10.5 },
} satisfies Record<string, TextStyle>;

function declareFont({ fontSize, lineHeight }: TextStyle): Markup {
  return markup`font-size: ${fontSize}pt; line-height: ${lineHeight}pt;`;
}

/**
 * A page is exactly as wide as the paper, because WebKit scales a document to the paper's width.
 * It is 2 points shorter, so that rounding cannot add a blank page.
 */
export const PRINT_STYLESHEET = markup`${REPORT_STYLESHEET}
@page { size: ${A4_SIZE.width}pt ${A4_SIZE.height}pt; margin: 0; }
.page {
  position: relative;
  width: ${A4_SIZE.width}pt;
  min-height: ${A4_SIZE.height - 2}pt;
  padding: ${CONTENT_TOP}pt ${PAGE_MARGIN}pt 45pt;
}
.page + .page { page-break-before: always; }
.page-header, .page-footer {
  position: absolute;
  left: ${PAGE_MARGIN}pt;
  width: ${CONTENT_WIDTH}pt;
  color: ${DOCUMENT_COLORS.secondaryText};
}
.page-header { top: 30pt; padding-bottom: 4.5pt; border-bottom: 1.5pt solid ${DOCUMENT_COLORS.brand}; }
.page-footer { bottom: 24pt; padding-top: 4.5pt; border-top: 1px solid ${DOCUMENT_COLORS.border}; }
.page-header, .page-footer { display: flex; justify-content: space-between; align-items: baseline; }
span + span { padding-left: ${COLUMN_GAP}pt; white-space: nowrap; }
.page-header span + span { overflow: hidden; text-overflow: ellipsis; }
.brand { flex: none; font-size: 11pt; }
.block { margin-bottom: ${BLOCK_GAP}pt; }
h1 { ${declareFont(TEXT_STYLES.title)} }
h2 { ${declareFont(TEXT_STYLES.heading)} }
dd { ${declareFont(TEXT_STYLES.readout)} white-space: nowrap; }
h3, caption, .text { ${declareFont(TEXT_STYLES.body)} }
.overline, .footnote, figcaption, .page-header, .page-footer { ${declareFont(TEXT_STYLES.small)} }
.readouts, .tables, .photos { display: flex; }
.readout { flex: 1 1 auto; height: ${READOUT_HEIGHT}pt; padding: 7.5pt 9pt 0; border-radius: 4pt; }
.readout + .readout { margin-left: 6pt; }
.picture { outline: 1px solid ${DOCUMENT_COLORS.text}; }
figcaption { padding-top: ${CAPTION_GAP}pt; }
caption { padding: ${CELL_PADDING.vertical}pt 0; }
.tables + .footnote { padding-top: ${CAPTION_GAP}pt; }
.table { flex: 1 1 0; }
.table + .table { margin-left: ${COLUMN_GAP}pt; }
table { table-layout: fixed; }
th, td { ${declareFont(TEXT_STYLES.cell)} padding: ${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt; }
.photos { flex-wrap: wrap; justify-content: space-between; }
.photo { width: ${(CONTENT_WIDTH - COLUMN_GAP) / PHOTOS_PER_ROW}pt; margin-bottom: ${BLOCK_GAP}pt; }
.photo img { height: ${PHOTO_HEIGHT}pt; object-fit: contain; background: ${DOCUMENT_COLORS.tile}; }
`;
