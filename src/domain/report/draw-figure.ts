import { doBoundingBoxesIntersect, mergeBoundingBoxes } from '../geometry/bounding-box';
import { drawPlanInSteps } from '../plan/draw-plan';
import { getFrameBoundingBox } from '../plan/frame-tiles';
import { loadPlanContext, type PlanContext } from '../plan/load-plan-context';
import { createLocationFrame, drawLocationMap } from '../plan/location-map';
import { DOCUMENT_PLAN_STYLE, type ImageAttributes, type Plan } from '../plan/plan';
import { computePlanExtent, type PlanExtent, type PlanFrame } from '../plan/plan-frame';
import { appendLegend, layOutLegend, type LegendEntry } from '../plan/plan-legend';
import type { ReportProgress } from '../shape/load-shapes';
import { createPlanShape, listShapeCorners, type PlanShape } from '../shape/plan-shape';
import { getShapeName, type Shape } from '../shape/shape';
import { listAttributionNotices, listSourceNotices } from '../shape/source-notices';
import { runStepsWithProgress } from '../steps';
import { findRegionsAtPoint, formatCredits, listLayerSources } from '../tiles/layer-attribution';
import { STREET_CREDIT } from '../tiles/street-credit';
import { PLAN_CONTEXT_COLORS } from '../tokens';
import { FIGURE_PADDING_M } from './print-layout';
import type { DocumentContext, PlanFigure, ReportContext } from './report';

export interface DrawnFigure {
  plan: Plan;
  /** Its nearest roads, what it lacks, and its credits. They must be shown with the plan. */
  notes: string[];
}

const LISTED_ROAD_COUNT = 3;
const KEY_LAYERS = ['buildings', 'minorRoads', 'waterAreas'] as const;

export function computeFigureExtent(
  { subjects, converter }: PlanFigure,
  north: PlanExtent['north'],
): PlanExtent {
  return computePlanExtent(listShapeCorners(subjects), {
    converter,
    north,
    paddingM: FIGURE_PADDING_M,
  });
}

/** The flats of one block can all have its outline, which then hides theirs. */
function hasSameOutline(first: Shape, second: Shape): boolean {
  return (
    first.areaM2 === second.areaM2 &&
    first.lengthM === second.lengthM &&
    first.boundingBox.join() === second.boundingBox.join()
  );
}

/** Beside corner numbers, a bare shape number would be ambiguous. */
function listPlanShapes(
  { subjects, shapes, isDetailed }: PlanFigure,
  frame: PlanFrame,
  { t }: ReportContext,
): PlanShape[] {
  const frameBox = getFrameBoundingBox(frame);
  const subjectSet = new Set(subjects);
  const numberPrefix = isDetailed ? `${t('report.number')} ` : '';
  return shapes.flatMap((shape, index) => {
    const isBackground = !subjectSet.has(shape);
    const isHidden =
      !doBoundingBoxesIntersect(shape.boundingBox, frameBox) || hasSameOutline(shape, subjects[0]);
    if (isBackground && isHidden) {
      return [];
    }
    const name = getShapeName(shape);
    const isNumbered = shapes.length > 1;
    return {
      ...createPlanShape(shape, isNumbered && !isDetailed ? `${index + 1} · ${name}` : name),
      shortLabel: isNumbered ? `${numberPrefix}${index + 1}` : undefined,
      hasCornerLabels: isDetailed && shape.boundary.corners.length > 1,
      isBackground,
    };
  });
}

function formatImageryCredits({ subjects }: PlanFigure, { t }: ReportContext): string {
  const regions = new Set(
    subjects.flatMap((shape) => findRegionsAtPoint(shape.boundary.corners[0])),
  );
  return t('report.imageryCredits', {
    credits: formatCredits(listLayerSources('imagery', [...regions])),
  });
}

/** Some PDF readers cannot search the rotated names on the plan itself. */
function describeRoads({ roads }: PlanContext, { t }: ReportContext): string[] {
  const names = roads.slice(0, LISTED_ROAD_COUNT).map(({ name }) => name);
  return names.length > 0 ? [`${t('plan.layers.minorRoads')}: ${names.join(', ')}`] : [];
}

function describeMissingContext(
  { tiles, isComplete }: PlanContext,
  { t }: ReportContext,
): string[] {
  if (!isComplete) {
    return [t('report.surroundingsMissing')];
  }
  return tiles.some(({ sourceIds }) => sourceIds.length > 0)
    ? []
    : [t('report.parcelLinesMissing')];
}

/** Every document already credits the sources of its own parcels. */
function listLineCredits({ tiles }: PlanContext, { shapes }: PlanFigure): string[] {
  const sources = tiles.flatMap(({ sourceIds, fetchedAt }) =>
    sourceIds.map((sourceId) => ({ sourceId, fetchedAt })),
  );
  const notices = listAttributionNotices(
    sources.filter(({ sourceId }) => !shapes.some(({ parcel }) => parcel?.sourceId === sourceId)),
  );
  const documentNotices = notices.length > 0 ? listSourceNotices(shapes) : [];
  return notices.filter((notice) => !documentNotices.includes(notice));
}

async function loadLocationMap(
  { subjects }: PlanFigure,
  { readContextTile }: DocumentContext,
): Promise<Plan | null> {
  const siteBox = mergeBoundingBoxes(subjects.map((shape) => shape.boundingBox));
  const frame = createLocationFrame(siteBox);
  const { tiles } = await loadPlanContext(frame, readContextTile);
  return tiles.some(({ cells }) => cells.length > 0)
    ? drawLocationMap(siteBox, frame, tiles, DOCUMENT_PLAN_STYLE)
    : null;
}

/** Explains the colours of the context, where the legend has rows to spare beside the location map. */
function addContextKey(
  { legend }: PlanFigure,
  { width }: PlanFrame,
  fontSize: number,
  { t }: ReportContext,
): LegendEntry[] {
  const entries = [
    ...legend,
    ...KEY_LAYERS.map((layer) => ({
      text: t(`plan.layers.${layer}`),
      swatch: { fill: PLAN_CONTEXT_COLORS[layer] },
    })),
  ];
  return layOutLegend(entries.length, width, fontSize).height >
    layOutLegend(0, width, fontSize).height
    ? legend
    : entries;
}

/** Draws a plan of any document, with its context, north arrow, scale bar and legend. */
export async function drawFigure(
  figure: PlanFigure,
  frame: PlanFrame,
  context: DocumentContext,
  { fontSize, images = [] }: { fontSize: number; images?: readonly ImageAttributes[] },
  reportProgress: ReportProgress = async () => undefined,
): Promise<DrawnFigure> {
  const {
    lengthUnit,
    formatters: { formatLength },
  } = context;
  const [planContext, locationMap] = await Promise.all([
    loadPlanContext(frame, context.readContextTile),
    figure.hasLocationMap ? loadLocationMap(figure, context) : null,
  ]);
  await reportProgress(0);
  const style = { ...DOCUMENT_PLAN_STYLE, fontSize };
  const steps = drawPlanInSteps({
    frame,
    shapes: listPlanShapes(figure, frame, context),
    shadedAreas: figure.shadedAreas,
    images,
    context: planContext,
    style,
    formatSideLength: figure.isDetailed ? formatLength : undefined,
    marginalia: { lengthUnit, formatLength },
  });
  const plan = await runStepsWithProgress(steps, reportProgress);
  const legend = locationMap ? addContextKey(figure, frame, fontSize, context) : figure.legend;
  return {
    plan: appendLegend(plan, locationMap, legend, style),
    notes: [
      ...describeRoads(planContext, context),
      ...describeMissingContext(planContext, context),
      ...(planContext.tiles.length > 0 || locationMap
        ? [`© ${STREET_CREDIT.name} · ${STREET_CREDIT.licenceUrl}`]
        : []),
      ...listLineCredits(planContext, figure),
      ...(images.length > 0 ? [formatImageryCredits(figure, context)] : []),
    ],
  };
}
