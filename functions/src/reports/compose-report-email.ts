import pLimit from 'p-limit';
import type { Account } from '@/domain/account/account';
import type { EmailReportRequest } from '@/domain/api/sharing-endpoints';
import { EXPORT_FORMATS } from '@/domain/export/export-format';
import { markup, type Markup } from '@/domain/format/markup';
import { loadImagery, type ReadImageryTile } from '@/domain/plan/load-imagery';
import { createFittedFrame } from '@/domain/plan/plan-frame';
import { describeCorners } from '@/domain/report/describe-corners';
import { describeTotals, listAreaNotes } from '@/domain/report/describe-summary';
import { computeFigureExtent, drawFigure } from '@/domain/report/draw-figure';
import { loadReport } from '@/domain/report/load-report';
import { formatFacts } from '@/domain/report/plan-image';
import { renderPlanFigure, renderSection } from '@/domain/report/render-blocks';
import type { DocumentContext, PlanFigure, Report } from '@/domain/report/report';
import { generateReportSections } from '@/domain/report/report-sections';
import { countCorners } from '@/domain/shape/load-shapes';
import type { Dependencies } from '../dependencies';
import type { MailAttachment, MailMessage } from '../mail/mailer';
import { createDocumentContext } from './create-document-context';
import { rasterizePlan } from './rasterize-plan';
import { readReportContent } from './read-report-content';
import { createReportFile, REPORT_FILE_FORMATS } from './report-files';
import { renderNotice, renderWebDocument, WEB_PLAN_FONT_SIZE, WEB_PLAN_SIZE } from './web-document';

interface InlineFigure {
  figure: PlanFigure;
  html: Markup;
  attachment: MailAttachment;
}

/** Mail clients clip long messages, so a larger project leaves these details to its attachments. */
const MAX_TABULATED_CORNER_COUNT = 300;
const MAX_DETAILED_PLAN_COUNT = 10;
const MAX_PLAN_COUNT = 50;
const FIGURE_CONCURRENCY = 4;

/** Only the first plan has imagery, which would make each further plan about 1 MB. */
async function createInlineFigure(
  { tileSource, assetDirectory }: Dependencies,
  { figure, index, clientKey }: { figure: PlanFigure; index: number; clientKey: string },
  context: DocumentContext,
): Promise<InlineFigure> {
  const cid = `plan-${index}`;
  const frame = createFittedFrame(computeFigureExtent(figure, 'true'), WEB_PLAN_SIZE);
  const readTile: ReadImageryTile = async (tile) =>
    (await tileSource.getTile({ layer: 'imagery', tile, purpose: 'screen', clientKey })).bytes;
  const images = index > 0 ? [] : await loadImagery(frame, readTile);
  const { plan, notes } = await drawFigure(figure, frame, context, {
    fontSize: WEB_PLAN_FONT_SIZE,
    images,
  });
  const content = await rasterizePlan(plan, assetDirectory);
  return {
    figure,
    html: renderPlanFigure(
      markup`<img src="cid:${cid}" width="${plan.width}" alt="${figure.description}">`,
      notes,
    ),
    attachment: { cid, filename: `${cid}.png`, contentType: EXPORT_FORMATS.png.mime, content },
  };
}

async function renderCards(
  dependencies: Dependencies,
  clientKey: string,
  report: Report,
  context: DocumentContext,
): Promise<{ cards: Markup[]; images: MailAttachment[] }> {
  const hasCornerTables = countCorners(report.shapes) <= MAX_TABULATED_CORNER_COUNT;
  const sections = [
    ...generateReportSections(report, context, {
      describeShapeCorners: (shape) => (hasCornerTables ? describeCorners(shape, context) : []),
    }),
  ];
  const allFigures = sections.flatMap((section) =>
    section.blocks.flatMap((block) => (block.type === 'plan' ? block.figure : [])),
  );
  const hasDetailedPlans =
    allFigures.filter((figure) => figure.isDetailed).length <= MAX_DETAILED_PLAN_COUNT;
  const figures = allFigures
    .filter((figure) => hasDetailedPlans || !figure.isDetailed)
    .slice(0, MAX_PLAN_COUNT);
  const inlineFigures = await pLimit(FIGURE_CONCURRENCY).map(figures, (figure, index) =>
    createInlineFigure(dependencies, { figure, index, clientKey }, context),
  );
  const renderFigure = async (figure: PlanFigure): Promise<Markup | null> =>
    inlineFigures.find((inlineFigure) => inlineFigure.figure === figure)?.html ?? null;
  return {
    cards: await Promise.all(sections.map((section) => renderSection(section, renderFigure))),
    images: inlineFigures.map(({ attachment }) => attachment),
  };
}

/** Builds the whole message from the selected records of a synced project of `account`. */
export async function composeReportEmail(
  dependencies: Dependencies,
  account: Account,
  request: EmailReportRequest,
): Promise<MailMessage> {
  const { clock, planContextSource, readGridFile } = dependencies;
  const content = await readReportContent(dependencies, account.uid, request);
  const context = createDocumentContext(
    request.settings,
    content,
    planContextSource.createDocumentReader(account.uid),
  );
  const report = await loadReport(
    { ...content, photos: [], createdAt: clock.now() },
    context,
    readGridFile,
  );
  const { cards, images } = await renderCards(dependencies, account.uid, report, context);
  const files = await Promise.all(
    REPORT_FILE_FORMATS.map((format) => createReportFile(format, report, context, readGridFile)),
  );

  const { t } = context;
  const subject = t('emailReport.subject', { name: report.title });
  const introduction = [
    t('emailReport.introduction', { email: account.email }),
    t('emailReport.attachments'),
    t('common.disclaimer'),
  ];
  return {
    to: request.recipient,
    replyTo: account.email,
    subject,
    text: [
      subject,
      formatFacts(describeTotals(report, context)),
      ...listAreaNotes(report, context),
      ...introduction,
    ].join('\n\n'),
    html: renderWebDocument(context, subject, markup`${renderNotice(introduction)}${cards}`),
    attachments: [...images, ...files],
  };
}
