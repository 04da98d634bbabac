import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { markup, type Markup } from '@/domain/format/markup';
import { findInteriorPoint } from '@/domain/geometry/interior-point';
import { LANGUAGE_NAMES, LANGUAGES, type Language } from '@/domain/language';
import { listImageryTiles } from '@/domain/plan/frame-tiles';
import { createFittedFrame } from '@/domain/plan/plan-frame';
import { renderPlanSvg } from '@/domain/plan/render-plan-svg';
import { describeCorners, hasLongCornerTable } from '@/domain/report/describe-corners';
import { computeFigureExtent, drawFigure } from '@/domain/report/draw-figure';
import { renderPlanFigure, renderSection } from '@/domain/report/render-blocks';
import type {
  DocumentContext,
  PlanFigure,
  Report,
  ReportBlock,
  ReportContext,
  ReportSection,
} from '@/domain/report/report';
import {
  createShapeSection,
  createSourcesSection,
  generateReportSections,
} from '@/domain/report/report-sections';
import type { Shape } from '@/domain/shape/shape';
import { getTilePath } from '@/domain/tiles/tile-layers';
import { createTranslator } from '@/i18n/create-translator';
import { REPORT_FILE_FORMATS } from '../reports/report-files';
import {
  renderNotice,
  renderWebDocument,
  WEB_PLAN_FONT_SIZE,
  WEB_PLAN_SIZE,
} from '../reports/web-document';

// Every URL of ours is relative to `/l/{linkId}`, so the page works under the function's path prefix.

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

/** A page without scripts cannot tell the platform. This URL opens a maps app, or else a web map. */
function createMapsUrl({ outline, boundary }: Shape): string {
  const { lat, lon } = outline ? findInteriorPoint(outline.geometry) : boundary.corners[0];
  return `https://www.google.com/maps/search/?api=1&query=${lat.toFixed(6)}%2C${lon.toFixed(6)}`;
}

function renderActions(actions: { text: string; url: string }[]): Markup {
  const links = actions.map(({ text, url }) => markup`<a href="${url}">${text}</a>`);
  return markup`<p class="block actions">${links}</p>`;
}

async function renderFigureOverImagery(
  figure: PlanFigure,
  context: DocumentContext,
): Promise<Markup> {
  const frame = createFittedFrame(computeFigureExtent(figure, 'true'), WEB_PLAN_SIZE);
  const images = listImageryTiles(frame).map((rectangle) => ({
    ...rectangle,
    href: `..${getTilePath('imagery', rectangle.tile)}`,
  }));
  const { plan, notes } = await drawFigure(figure, frame, context, {
    fontSize: WEB_PLAN_FONT_SIZE,
    images,
  });
  const mapsAction = {
    text: context.t('linkPage.openInMaps'),
    url: createMapsUrl(figure.subjects[0]),
  };
  return markup`${renderPlanFigure(renderPlanSvg(plan, figure.description), notes)}${renderActions([mapsAction])}`;
}

function listReportSections(report: Report, context: ReportContext): ReportSection[] {
  function describeShapeCorners(shape: Shape): ReportBlock[] {
    const tables = describeCorners(shape, context);
    const url = createPageUrl(context.language, report.shapes.indexOf(shape));
    return hasLongCornerTable(shape)
      ? [...tables, { type: 'link', text: context.t('linkPage.showCorners'), url }]
      : tables;
  }
  return [...generateReportSections(report, context, { describeShapeCorners })];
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
    createShapeSection(report, shapeIndex, context, { listsAllCorners: true }),
    createSourcesSection(report, context),
  ];
}

/** The whole report, or only the shape at `shapeIndex` with all its corners. */
export async function renderLinkPage(
  report: Report,
  context: DocumentContext,
  shapeIndex: number | null,
): Promise<string> {
  const { t, formatters } = context;
  const sections =
    shapeIndex === null
      ? listReportSections(report, context)
      : listShapePageSections(report, shapeIndex, context);
  const cards = await Promise.all(
    sections.map((section) =>
      renderSection(section, (figure) => renderFigureOverImagery(figure, context)),
    ),
  );
  const downloads = renderActions(
    REPORT_FILE_FORMATS.map((format) => ({
      text: t('linkPage.download', { format: EXPORT_FORMATS[format].name }),
      url: `${createPageUrl(context.language, null)}&download=${format}`,
    })),
  );
  const notice = renderNotice([
    t('linkPage.snapshotNotice', { date: formatters.formatDate(report.createdAt) }),
    t('common.disclaimer'),
  ]);
  return renderWebDocument(
    context,
    report.title,
    markup`${notice}${downloads}${cards}`,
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
