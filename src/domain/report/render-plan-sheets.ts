import { markup, type Markup } from '../format/markup';
import type { PlanSize } from '../plan/plan';
import { createScaledFrame } from '../plan/plan-frame';
import { renderPlanSvg } from '../plan/render-plan-svg';
import type { ReportProgress } from '../shape/load-shapes';
import { listSourceNotices } from '../shape/source-notices';
import { listAreaNotes } from './describe-summary';
import { drawFigure } from './draw-figure';
import { layOutSheets, type Orientation, type PlanSheet } from './plan-sheet-layout';
import { TEXT_STYLES } from './print-layout';
import { renderDocument } from './render-blocks';
import type { DocumentContext, Fact, Report } from './report';
import { DOCUMENT_COLORS, REPORT_STYLESHEET } from './report-stylesheet';
import { joinParts } from './table';

export interface SheetOptions {
  /** By default 1250, or the largest scale that fits. */
  scaleDenominator?: number;
  preparedBy?: string;
  reference?: string;
}

/** Two lines of a title block cell. */
export const MAX_SHEET_FIELD_LENGTH = 60;

/** A page is 2 points shorter than the paper, so that rounding cannot add a blank page. */
function createStylesheet({ page, picture }: Orientation): Markup {
  return markup`${REPORT_STYLESHEET}
@page { size: ${page.width}pt ${page.height}pt; margin: 0; }
.page { width: ${page.width}pt; height: ${page.height - 2}pt; padding-top: 27pt; overflow: hidden; }
.page + .page { page-break-before: always; }
.sheet, .credits { width: ${picture.width}pt; margin: 0 auto; }
.sheet { outline: 1px solid ${DOCUMENT_COLORS.text}; }
.title, .fields { display: flex; border-top: 1px solid ${DOCUMENT_COLORS.text}; }
.title { justify-content: space-between; align-items: baseline; padding: 6pt; }
h1 { min-width: 0; font-size: 13pt; line-height: 15pt; }
.brand { flex: none; padding-left: 12pt; font-size: 9pt; }
.field { flex: 1 1 auto; max-width: 34%; min-width: 15%; padding: 4.5pt 6pt; }
.field + .field { border-left: 1px solid ${DOCUMENT_COLORS.text}; }
dt { font-size: 6pt; line-height: 9pt; }
dd { font-size: 8pt; line-height: 10.5pt; }
.credits { padding-top: 4.5pt; color: ${DOCUMENT_COLORS.secondaryText}; font-size: 6pt; line-height: 7.5pt; }
`;
}

function renderField({ label, value }: Fact): Markup {
  return markup`<div class="field"><dt class="overline">${label}</dt><dd>${value}</dd></div>`;
}

async function renderSheet(
  { figure, extent, size, scaleDenominator }: PlanSheet,
  report: Report,
  { preparedBy = '', reference = '' }: SheetOptions,
  context: DocumentContext,
  reportProgress: ReportProgress,
): Promise<Markup> {
  const { t, formatters } = context;
  const { plan, notes } = await drawFigure(
    figure,
    createScaledFrame(extent, size, scaleDenominator),
    context,
    TEXT_STYLES.small,
    reportProgress,
  );
  const isWholeProject = figure.subjects.length === report.shapes.length;
  const { groups, total } = report.schedule;
  const hasTotal = isWholeProject && groups.flatMap(({ items }) => items).length > 1;
  const fields = [
    { label: t('planSheet.preparedBy'), value: preparedBy },
    { label: t('planSheet.reference'), value: reference },
    ...(hasTotal
      ? [{ label: t('schedule.netTotal'), value: formatters.formatArea(total.areaM2) }]
      : []),
    { label: t('report.date'), value: formatters.formatDate(report.createdAt) },
    { label: t('planSheet.scale'), value: `1:${scaleDenominator} (A4)` },
  ];
  // Blank paper would otherwise read as open land.
  const warning = notes.find((note) => note === t('report.surroundingsMissing')) ?? '';
  const credits = joinParts([
    t('report.scale', { denominator: scaleDenominator }),
    t(`report.north.${extent.north}`),
    ...listAreaNotes(report, context, hasTotal),
    ...notes.filter((note) => note !== warning),
    ...listSourceNotices(report.shapes),
  ]);
  return markup`<div class="page">
    <div class="sheet">
      <div class="picture">${renderPlanSvg(plan, figure.description)}</div>
      <div class="title"><h1>${joinParts([report.title, !isWholeProject && figure.description])}</h1><span class="brand">${t('common.appName')}</span></div>
      <dl class="fields">${fields.map(renderField)}</dl>
    </div>
    <p class="credits"><strong>${warning}</strong> ${credits} ${t('report.boundaryNote')} ${t('common.disclaimer')}</p>
  </div>`;
}

/** The static HTML that becomes the "Plan" PDF: one A4 page with a title block for each site. */
export async function renderPlanSheets(
  report: Report,
  context: DocumentContext,
  options: SheetOptions = {},
  reportProgress?: ReportProgress,
): Promise<{ html: string; pageSize: PlanSize }> {
  const { orientation, sheets } = layOutSheets(report, context, options.scaleDenominator);
  const body: Markup[] = [];
  const reportSheetProgress: ReportProgress = async (fraction) =>
    reportProgress?.((body.length + fraction) / sheets.length);
  for (const sheet of sheets) {
    await reportSheetProgress(0);
    body.push(await renderSheet(sheet, report, options, context, reportSheetProgress));
  }
  const html = renderDocument({
    language: context.language,
    title: report.title,
    stylesheet: createStylesheet(orientation),
    body,
  });
  return { html, pageSize: orientation.page };
}
