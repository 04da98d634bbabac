import { listSourceNotices } from '../shape/source-notices';
import type { Shape } from '../shape/shape';
import { loadImagery, type ReadImageryTile } from '../plan/load-imagery';
import { createRectangleData } from '../plan/path-data';
import {
  DOCUMENT_PLAN_STYLE,
  type Plan,
  type PlanElement,
  type TextAttributes,
} from '../plan/plan';
import { computePlanExtent, createFittedFrame } from '../plan/plan-frame';
import { createPlanShape } from '../shape/plan-shape';
import { wrapText } from '../plan/text-metrics';
import { describeMeasurements } from './describe-shape';
import { describeShapeTotals } from './describe-summary';
import { drawFigure, formatImageryCredits } from './draw-figure';
import type { Fact, ReportContext } from './report';

type CaptionParagraph = { text: string } & Pick<TextAttributes, 'fontSize' | 'fontWeight'>;

const FRAME_SIZE = { width: 480, height: 440, margin: 48 };
const LABEL_FONT_SIZE = 11;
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

/** The exported image: a plan over whatever imagery `readTile` has, above a caption. */
export async function createPlanImage(
  title: string,
  shapes: readonly Shape[],
  context: ReportContext,
  readTile: ReadImageryTile,
): Promise<Plan> {
  const isDetailed = shapes.length === 1;
  const figure = {
    shapes: shapes.map((shape) => createPlanShape(shape, shape.title)),
    isDetailed,
    description: title,
  };
  const frame = createFittedFrame(
    computePlanExtent(figure.shapes.flatMap((shape) => shape.boundary.corners)),
    FRAME_SIZE,
  );
  const images = await loadImagery(frame, readTile);
  const facts = isDetailed
    ? describeMeasurements(shapes[0], context)
    : describeShapeTotals(shapes, context);
  const notices = [
    context.t('common.disclaimer'),
    ...listSourceNotices(shapes),
    ...(images.length > 0 ? [formatImageryCredits(figure, context)] : []),
  ];
  return appendCaption(drawFigure(figure, frame, context, { fontSize: LABEL_FONT_SIZE, images }), [
    { text: title, fontSize: 16, fontWeight: '600' },
    { text: formatFacts(facts), fontSize: 11, fontWeight: '400' },
    ...notices.map((text): CaptionParagraph => ({ text, fontSize: 7, fontWeight: '400' })),
  ]);
}
