import { loadImagery, type ReadImageryTile } from '../plan/load-imagery';
import { createRectangleData } from '../plan/path-data';
import {
  DOCUMENT_PLAN_STYLE,
  drawPath,
  type Plan,
  type PlanElement,
  type TextAttributes,
} from '../plan/plan';
import { createFittedFrame } from '../plan/plan-frame';
import { wrapText } from '../plan/text-metrics';
import type { ReportProgress } from '../shape/load-shapes';
import { listSourceNotices } from '../shape/source-notices';
import { createSiteFigures } from './create-figures';
import { describeMeasurements } from './describe-shape';
import { describeTotals, listAreaNotes } from './describe-summary';
import { computeFigureExtent, drawFigure, type DrawnFigure } from './draw-figure';
import type { DocumentContext, Fact, Report } from './report';

type CaptionParagraph = { text: string } & Pick<TextAttributes, 'fontSize' | 'fontWeight'>;

export const IMAGE_WIDTH_PX = 2160;
const FRAME_SIZE = { width: 540, height: 450, margin: 36 };
const LABEL_FONT_SIZE = 9;
const MAX_LEGEND_ENTRY_COUNT = 64;
/** Each site embeds about 20 imagery tiles. */
const MAX_IMAGERY_SITE_COUNT = 4;
const CAPTION_PADDING = 12;
const LINE_HEIGHT_FACTOR = 1.4;

/** No-break spaces keep each value on one line with its unit. */
export function formatFacts(facts: readonly Fact[]): string {
  return facts.map(({ label, value }) => `${label}: ${value.replace(/ /g, '\u00a0')}`).join(' · ');
}

/** The caption's background also covers the tiles that reach below the plan. */
function appendCaption(plan: Plan, paragraphs: CaptionParagraph[]): Plan {
  const { backgroundColor, textColor: fill } = DOCUMENT_PLAN_STYLE;
  const lines: PlanElement[] = [];
  let y = plan.height + CAPTION_PADDING / 2;
  for (const { text: paragraph, ...font } of paragraphs) {
    for (const text of wrapText(paragraph, font.fontSize, plan.width - 2 * CAPTION_PADDING)) {
      y += Math.round(font.fontSize * LINE_HEIGHT_FACTOR);
      const attributes = { ...font, x: CAPTION_PADDING, y, fill, textAnchor: 'start' } as const;
      lines.push({ type: 'text', text, attributes });
    }
    y += Math.round(font.fontSize / 3);
  }
  const height = y + CAPTION_PADDING;
  const d = createRectangleData(0, plan.height, plan.width, height - plan.height);
  const background: PlanElement = { type: 'path', attributes: { d, fill: backgroundColor } };
  return { width: plan.width, height, elements: [...plan.elements, background, ...lines] };
}

/** Arranges the plans of several sites in a grid that is about square. */
function arrangePlans(plans: Plan[]): Plan {
  if (plans.length === 1) {
    return plans[0];
  }
  const { backgroundColor, textColor } = DOCUMENT_PLAN_STYLE;
  const columnCount = Math.ceil(Math.sqrt(plans.length));
  const cellHeight = Math.max(...plans.map((plan) => plan.height));
  const width = columnCount * FRAME_SIZE.width;
  const height = Math.ceil(plans.length / columnCount) * cellHeight;
  const cells = plans.flatMap((plan, index): PlanElement[] => {
    const x = (index % columnCount) * plan.width;
    const y = Math.floor(index / columnCount) * cellHeight;
    return [
      { type: 'inset', attributes: { x, y }, plan },
      drawPath({
        d: createRectangleData(x, y, plan.width, cellHeight),
        fill: 'none',
        stroke: textColor,
        strokeWidth: 1,
      }),
    ];
  });
  return {
    width,
    height,
    elements: [
      drawPath({ d: createRectangleData(0, 0, width, height), fill: backgroundColor }),
      ...cells,
    ],
  };
}

export interface PlanImage extends Plan {
  hasImagery: boolean;
}

/** The exported image: a plan of each site over whatever imagery `readTile` has, above a caption. */
export async function createPlanImage(
  report: Report,
  context: DocumentContext,
  readTile: ReadImageryTile,
  reportProgress?: ReportProgress,
): Promise<PlanImage> {
  const { title, shapes } = report;
  const isDetailed = shapes.length === 1;
  const figures = createSiteFigures(
    report,
    { listsItems: !isDetailed, maxEntryCount: MAX_LEGEND_ENTRY_COUNT },
    context,
  );
  const drawnFigures: DrawnFigure[] = [];
  const reportFigureProgress: ReportProgress = async (fraction) =>
    reportProgress?.((drawnFigures.length + fraction) / figures.length);
  let hasImagery = false;
  for (const figure of figures) {
    const frame = createFittedFrame(computeFigureExtent(figure, 'true'), FRAME_SIZE);
    const images =
      figures.length <= MAX_IMAGERY_SITE_COUNT ? await loadImagery(frame, readTile) : [];
    hasImagery ||= images.length > 0;
    const options = { fontSize: LABEL_FONT_SIZE, images };
    drawnFigures.push(
      await drawFigure({ ...figure, isDetailed }, frame, context, options, reportFigureProgress),
    );
  }
  const facts = isDetailed
    ? describeMeasurements(shapes[0], context)
    : describeTotals(report, context);
  const notices = new Set([
    ...listAreaNotes(report, context),
    ...drawnFigures.flatMap(({ notes }) => notes),
    ...listSourceNotices(shapes),
    context.t('common.disclaimer'),
  ]);
  const plan = appendCaption(arrangePlans(drawnFigures.map((figure) => figure.plan)), [
    { text: title, fontSize: 15, fontWeight: '600' },
    { text: formatFacts(facts), fontSize: 10, fontWeight: '400' },
    ...[...notices].map((text): CaptionParagraph => ({ text, fontSize: 6, fontWeight: '400' })),
  ]);
  return { ...plan, hasImagery };
}
