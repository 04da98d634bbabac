import { markup, type Markup } from '@/domain/format/markup';
import { renderDocument } from '@/domain/report/render-blocks';
import type { ReportContext } from '@/domain/report/report';
import { DOCUMENT_COLORS, REPORT_STYLESHEET } from '@/domain/report/report-stylesheet';

/** Labels stay legible when this plan is scaled down to a phone's width. */
export const WEB_PLAN_SIZE = { width: 440, height: 380, margin: 36 };
export const WEB_PLAN_FONT_SIZE = 11;

/** Mail clients that ignore `flex` stack the readouts and tables instead. */
const WEB_STYLESHEET = markup`${REPORT_STYLESHEET}
body { background: ${DOCUMENT_COLORS.canvas}; font-size: 16px; line-height: 1.45; }
a { color: ${DOCUMENT_COLORS.link}; }
h1 { font-size: 26px; line-height: 1.2; }
h2 { font-size: 20px; }
h3, caption { font-size: 15px; }
dd { font-size: 19px; }
.column { max-width: 720px; margin: 0 auto; padding: 0 12px; }
.masthead { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; }
.brand { padding: 14px 4px; font-size: 19px; }
.card {
  margin-bottom: 16px;
  padding: 20px 16px 4px;
  border: 1px solid ${DOCUMENT_COLORS.border};
  border-radius: 16px;
  background: ${DOCUMENT_COLORS.surface};
}
.block { margin-bottom: 16px; }
.notice {
  padding: 10px 12px;
  border-left: 4px solid ${DOCUMENT_COLORS.link};
  border-radius: 8px;
  background: ${DOCUMENT_COLORS.tile};
  font-size: 14px;
}
.overline { font-size: 12px; }
.footnote, figcaption { font-size: 13px; }
.readouts, .tables, .photos { display: flex; flex-wrap: wrap; gap: 16px; }
.readouts { gap: 4px; }
.readout { flex: 1 1 auto; margin: 2px; padding: 10px 12px; border-radius: 12px; }
.table, .photo { flex: 1 1 280px; min-width: 0; }
.picture, .photo img { overflow: hidden; border-radius: 12px; }
.picture { border: 1px solid ${DOCUMENT_COLORS.border}; }
figcaption, caption { padding: 4px 0; }
th, td { padding: 6px 4px; font-size: 14px; overflow-wrap: anywhere; }
thead th:first-child { white-space: nowrap; }
summary { padding: 13px 4px; color: ${DOCUMENT_COLORS.link}; font-weight: 700; text-align: right; cursor: pointer; }
details a { display: inline-block; min-width: 128px; padding: 12px 4px; }
.actions { display: flex; flex-wrap: wrap; gap: 8px; }
.actions a { flex: 1 1 auto; max-width: 220px; padding: 12px 8px; text-align: center; border: 1px solid ${DOCUMENT_COLORS.border}; border-radius: 12px; background: ${DOCUMENT_COLORS.surface}; font-weight: 700; text-decoration: none; }
@media (max-width: 480px) {
  .card { padding: 16px 12px 0; }
  th, td { padding: 6px 2px; font-size: 12px; }
  td.numeric { padding-left: 6px; }
  figcaption { font-size: 11px; }
}
@media print {
  body { background: none; }
  nav, .actions { display: none; }
  .card { padding: 0; border: 0; }
  .card + .card:has(.plan) { break-before: page; }
  figure, tr { break-inside: avoid; }
}
`;

/** The frame of the link page and of the email. `navigation` goes beside the brand. */
export function renderWebDocument(
  { language, t }: Pick<ReportContext, 'language' | 't'>,
  title: string,
  content: Markup,
  navigation?: Markup,
): string {
  const body = markup`<div class="column">
    <div class="masthead" role="banner"><p class="brand">${t('common.appName')}</p>${navigation}</div>
    <div role="main">${content}</div>
  </div>`;
  return renderDocument({ language, title, stylesheet: WEB_STYLESHEET, body });
}

export function renderNotice(sentences: string[]): Markup {
  return markup`<p class="block notice">${sentences.join(' ')}</p>`;
}
