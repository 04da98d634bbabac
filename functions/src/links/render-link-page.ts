import { countCorners } from '@/domain/shape/load-shapes';
import { markup, type Markup } from '@/domain/format/markup';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { listImageryTiles } from '@/domain/plan/frame-tiles';
import { computePlanExtent, createFittedFrame } from '@/domain/plan/plan-frame';
import { renderPlanSvg } from '@/domain/plan/render-plan-svg';
import { describeCorners } from '@/domain/report/describe-corners';
import { drawFigure, formatImageryCredits } from '@/domain/report/draw-figure';
import { renderPlanFigure, renderSection } from '@/domain/report/render-blocks';
import type { PlanFigure, Report, ReportContext, ReportSection } from '@/domain/report/report';
import {
  createShapeSection,
  createSourcesSection,
  generateReportSections,
} from '@/domain/report/report-sections';
import { getTilePath } from '@/domain/tiles/tile-layers';
import { createTranslator } from '@/i18n/create-translator';
import {
  renderNotice,
  renderWebDocument,
  WEB_PLAN_FONT_SIZE,
  WEB_PLAN_SIZE,
} from '../reports/web-document';

// Every URL is relative to `/l/{linkId}`, so the page works under the function's path prefix.

/** In a report of more corners, the tables of each large shape move to a page of their own. */
const MAX_PAGE_CORNER_COUNT = 500;
const MAX_INLINE_CORNER_COUNT = 60;

function createPageUrl(language: Language, shapeIndex: number | null): string {
  return shapeIndex === null ? `?lang=${language}` : `?lang=${language}&item=${shapeIndex + 1}`;
}

function renderLanguageSwitcher(
  { t, language }: Pick<ReportContext, 't' | 'language'>,
  shapeIndex: number | null,
): Markup {
  const links = LANGUAGES.map(
    (option) =>
      markup`<a href="${createPageUrl(option, shapeIndex)}" lang="${option}">${LANGUAGE_NAMES[option]}</a>`,
  );
  return markup`<nav aria-label="${t('common.language')}">
    <details><summary>${LANGUAGE_NAMES[language]}</summary>${links}</details>
  </nav>`;
}

function renderFigureOverImagery(figure: PlanFigure, context: ReportContext): Markup {
  const frame = createFittedFrame(
    computePlanExtent(figure.shapes.flatMap((shape) => shape.boundary.corners)),
    WEB_PLAN_SIZE,
  );
  const images = listImageryTiles(frame).map((placedTile) => ({
    ...placedTile,
    href: `..${getTilePath('imagery', placedTile.tile)}`,
  }));
  const plan = drawFigure(figure, frame, context, { fontSize: WEB_PLAN_FONT_SIZE, images });
  return renderPlanFigure(renderPlanSvg(plan, figure.description), [
    formatImageryCredits(figure, context),
  ]);
}

function listReportSections(report: Report, context: ReportContext): ReportSection[] {
  const isLarge = countCorners(report.shapes) > MAX_PAGE_CORNER_COUNT;
  const sections = generateReportSections(report, context, (shape) => {
    if (!isLarge || shape.boundary.corners.length <= MAX_INLINE_CORNER_COUNT) {
      return describeCorners(shape, context);
    }
    const url = createPageUrl(context.language, report.shapes.indexOf(shape));
    return [{ type: 'link', text: context.t('linkPage.showCorners'), url }];
  });
  return [...sections];
}

function listShapePageSections(
  report: Report,
  shapeIndex: number,
  context: ReportContext,
): ReportSection[] {
  const url = createPageUrl(context.language, null);
  return [
    {
      isSummary: true,
      heading: report.title,
      blocks: [{ type: 'link', text: context.t('linkPage.showReport'), url }],
    },
    createShapeSection(report, shapeIndex, context),
    createSourcesSection(report, context),
  ];
}

/** The whole report, or only the shape at `shapeIndex` with all its corners. */
export function renderLinkPage(
  report: Report,
  context: ReportContext,
  shapeIndex: number | null,
): string {
  const { t, formatters } = context;
  const sections =
    shapeIndex === null
      ? listReportSections(report, context)
      : listShapePageSections(report, shapeIndex, context);
  const cards = sections.map((section) =>
    renderSection(section, (figure) => renderFigureOverImagery(figure, context)),
  );
  const notice = renderNotice([
    t('linkPage.snapshotNotice', { date: formatters.formatDate(report.createdAt) }),
    t('common.disclaimer'),
  ]);
  return renderWebDocument(
    context,
    report.title,
    markup`${notice}${cards}`,
    renderLanguageSwitcher(context, shapeIndex),
  );
}

/** The same for a revoked link as for one that never existed. */
export function renderUnavailablePage(language: Language): string {
  const context = { language, t: createTranslator(language) };
  const title = context.t('linkPage.unavailable');
  const content = markup`<div class="card">
    <h1 class="block">${title}</h1>
    <p class="block">${context.t('linkPage.unavailableHint')}</p>
  </div>`;
  return renderWebDocument(context, title, content, renderLanguageSwitcher(context, null));
}
