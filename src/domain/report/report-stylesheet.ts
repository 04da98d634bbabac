import { markup } from '../format/markup';
import { LOT_FILL_OPACITY } from '../plan/plan';
import { LIGHT_COLORS } from '../tokens';

/** The app's light theme. Mail clients do not support CSS variables, so the values are inserted. */
export const DOCUMENT_COLORS = {
  canvas: LIGHT_COLORS.canvas,
  surface: LIGHT_COLORS.surface,
  tile: LIGHT_COLORS.surfaceSunken,
  border: LIGHT_COLORS.border,
  text: LIGHT_COLORS.text,
  secondaryText: LIGHT_COLORS.textSecondary,
  brand: LIGHT_COLORS.primary,
  link: LIGHT_COLORS.info,
};

/** The rules that the PDF, the link page and the email share. Each adds its own sizes. */
export const REPORT_STYLESHEET = markup`
body, div, p, h1, h2, h3, dl, dd, figure, th, td { box-sizing: border-box; margin: 0; }
body {
  color: ${DOCUMENT_COLORS.text};
  font-family: Helvetica, Arial, sans-serif;
  font-variant-numeric: tabular-nums;
  overflow-wrap: break-word;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
}
h1, h2, .brand { color: ${DOCUMENT_COLORS.brand}; font-weight: 700; }
h3, caption, dd { font-weight: 700; text-align: left; }
.overline { font-weight: 700; letter-spacing: 0.05em; text-transform: uppercase; }
.overline, .footnote, figcaption, th { color: ${DOCUMENT_COLORS.secondaryText}; }
.text, .footnote { white-space: pre-line; }
.readout { background: ${DOCUMENT_COLORS.tile}; }
.picture svg, .picture img, .photo img { display: block; width: 100%; }
table { width: 100%; border-spacing: 0; }
th, td {
  border-bottom: 1px solid ${DOCUMENT_COLORS.border};
  font-weight: 400;
  text-align: left;
  vertical-align: top;
}
caption { border-bottom: 1px solid ${DOCUMENT_COLORS.brand}; }
thead th { background: ${DOCUMENT_COLORS.tile}; font-weight: 700; }
.heading th, .total th, .total td { color: ${DOCUMENT_COLORS.text}; font-weight: 700; }
.total:last-child th, .total:last-child td { background: ${DOCUMENT_COLORS.tile}; }
.swatch { display: inline-block; width: 1.4em; height: 0.75em; margin-right: 0.5em; opacity: ${LOT_FILL_OPACITY}; }
.numeric { text-align: right; }
td.numeric { white-space: nowrap; }
.tables + .footnote { padding-top: 8px; }
@media screen and (max-width: 680px) {
  th.numeric { overflow-wrap: normal; }
  .wide thead, .wide colgroup { display: none; }
  .wide th, .wide td { display: flex; justify-content: space-between; gap: 12px; }
  .wide th { background: ${DOCUMENT_COLORS.tile}; font-weight: 700; }
  .wide td { text-align: right; }
  .wide td::before { content: attr(data-label); color: ${DOCUMENT_COLORS.secondaryText}; text-align: left; }
}
`;
