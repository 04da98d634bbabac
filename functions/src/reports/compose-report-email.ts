import type { Account } from '@/domain/account/account';
import type { EmailReportRequest } from '@/domain/api/sharing-endpoints';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { encodeFile } from '@/domain/export/file-encoder';
import { createFileName } from '@/domain/export/file-name';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { countCorners, loadShapes } from '@/domain/shape/load-shapes';
import { markup, type Markup } from '@/domain/format/markup';
import { loadImagery } from '@/domain/plan/load-imagery';
import { computePlanExtent, createFittedFrame } from '@/domain/plan/plan-frame';
import { describeCorners } from '@/domain/report/describe-corners';
import { describeShapeTotals } from '@/domain/report/describe-summary';
import { drawFigure, formatImageryCredits } from '@/domain/report/draw-figure';
import { formatFacts } from '@/domain/report/plan-image';
import { renderPlanFigure, renderSection } from '@/domain/report/render-blocks';
import {
  createReportContext,
  type PlanFigure,
  type Report,
  type ReportContext,
} from '@/domain/report/report';
import { generateReportSections } from '@/domain/report/report-sections';
import { createTranslator } from '@/i18n/create-translator';
import type { Dependencies } from '../dependencies';
import type { MailAttachment, MailMessage } from '../mail/mailer';
import { rasterizePlan } from './rasterize-plan';
import { readReportContent } from './read-report-content';
import { renderNotice, renderWebDocument, WEB_PLAN_FONT_SIZE, WEB_PLAN_SIZE } from './web-document';

interface InlineFigure {
  figure: PlanFigure;
  html: Markup;
  attachment: MailAttachment;
}

/** Mail clients clip long messages, so a larger project leaves these details to its attachments. */
const MAX_TABULATED_CORNER_COUNT = 300;
const MAX_DETAILED_PLAN_COUNT = 10;

/** Only the overview has imagery, which would make each further plan about 1 MB. */
async function createInlineFigure(
  { tileSource, assetDirectory }: Dependencies,
  { figure, cid, clientKey }: { figure: PlanFigure; cid: string; clientKey: string },
  context: ReportContext,
): Promise<InlineFigure> {
  const frame = createFittedFrame(
    computePlanExtent(figure.shapes.flatMap((shape) => shape.boundary.corners)),
    WEB_PLAN_SIZE,
  );
  const images = figure.isDetailed
    ? []
    : await loadImagery(frame, async (tile) => {
        const { bytes } = await tileSource.getTile({
          layer: 'imagery',
          tile,
          purpose: 'screen',
          clientKey,
        });
        return bytes;
      });
  const plan = drawFigure(figure, frame, context, { fontSize: WEB_PLAN_FONT_SIZE, images });
  const content = await rasterizePlan(plan, assetDirectory);
  return {
    figure,
    html: renderPlanFigure(
      markup`<img src="cid:${cid}" width="${plan.width}" alt="${figure.description}">`,
      images.length > 0 ? [formatImageryCredits(figure, context)] : [],
    ),
    attachment: { cid, filename: `${cid}.png`, contentType: EXPORT_FORMATS.png.mime, content },
  };
}

function createDataAttachments(
  { title, shapes }: Report,
  context: ReportContext,
): MailAttachment[] {
  const coordinateSystem = shapes.every((shape) => shape.grid) ? context.coordDisplay : 'wgs84';
  const encoders = {
    csv: createCsvEncoder({ coordinateSystem, hasDecimalComma: false }),
    kml: createKmlEncoder(title),
  };
  return (['csv', 'kml'] as const).map((format) => ({
    filename: createFileName(title, format),
    contentType: EXPORT_FORMATS[format].mime,
    content: encodeFile(encoders[format], shapes),
  }));
}

async function loadReport(
  dependencies: Dependencies,
  uid: string,
  projectId: string,
  { t }: ReportContext,
): Promise<Report> {
  const content = await readReportContent(dependencies, uid, projectId);
  const shapes = await loadShapes(content, t, dependencies.readGridFile);
  const { project, notes, cornerRecords } = content;
  const createdAt = dependencies.clock.now();
  return { title: project.name, createdAt, shapes, notes, cornerRecords, photos: [] };
}

/** Builds the whole message from the synced project of `account`. */
export async function composeReportEmail(
  dependencies: Dependencies,
  account: Account,
  { projectId, recipient, settings }: EmailReportRequest,
): Promise<MailMessage> {
  const t = createTranslator(settings.language);
  const context = createReportContext(settings, t);
  const report = await loadReport(dependencies, account.uid, projectId, context);

  const hasCornerTables = countCorners(report.shapes) <= MAX_TABULATED_CORNER_COUNT;
  const sections = [
    ...generateReportSections(report, context, hasCornerTables ? describeCorners : () => []),
  ];
  const figures = sections
    .flatMap((section) =>
      section.blocks.flatMap((block) => (block.type === 'plan' ? block.figure : [])),
    )
    .filter((figure) => !figure.isDetailed || report.shapes.length <= MAX_DETAILED_PLAN_COUNT);
  const inlineFigures = await Promise.all(
    figures.map((figure, index) =>
      createInlineFigure(
        dependencies,
        { figure, cid: `plan-${index}`, clientKey: account.uid },
        context,
      ),
    ),
  );
  const renderFigure = (figure: PlanFigure): Markup | null =>
    inlineFigures.find((inlineFigure) => inlineFigure.figure === figure)?.html ?? null;

  const subject = t('emailReport.subject', { name: report.title });
  const introduction = [
    t('emailReport.introduction', { email: account.email }),
    t('emailReport.attachments'),
    t('common.disclaimer'),
  ];
  const cards = sections.map((section) => renderSection(section, renderFigure));
  return {
    to: recipient,
    replyTo: account.email,
    subject,
    text: [subject, formatFacts(describeShapeTotals(report.shapes, context)), ...introduction].join(
      '\n\n',
    ),
    html: renderWebDocument(context, subject, markup`${renderNotice(introduction)}${cards}`),
    attachments: [
      ...inlineFigures.map((inlineFigure) => inlineFigure.attachment),
      ...createDataAttachments(report, context),
    ],
  };
}
