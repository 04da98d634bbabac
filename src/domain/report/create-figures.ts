import { mergeBoundingBoxes } from '../geometry/bounding-box';
import { groupIntoSites, measureDiagonalM } from '../plan/group-sites';
import { LOT_FILL_OPACITY } from '../plan/plan';
import type { LegendEntry } from '../plan/plan-legend';
import { getLotColor, type Lot } from '../project/lots';
import { getShapeName, type Shape } from '../shape/shape';
import type { PlanFigure, Report, ReportContext } from './report';
import type { ScheduleGroup } from './schedule';
import { joinParts } from './table';

interface LegendOptions {
  /** A plan without a schedule beside it names each number. */
  listsItems: boolean;
  maxEntryCount: number;
}

/** A shape is illegible on its site's plan when the site is this many times larger. */
const SMALL_SHAPE_RATIO = 20;
const MIN_ENLARGED_SHAPE_COUNT = 4;

/** The plan of one shape with its corners and sides, unless `overrides` says otherwise. */
export function createFigure(
  { shapes, converters }: Report,
  subjects: Shape[],
  { t }: ReportContext,
  overrides: Partial<PlanFigure> = {},
): PlanFigure {
  return {
    subjects,
    shapes,
    converter: converters.get(subjects[0].grid) ?? null,
    isDetailed: true,
    description: t('report.planOf', { name: getShapeName(subjects[0]) }),
    hasLocationMap: shapes.length === 1,
    legend: [],
    ...overrides,
  };
}

function createLotSwatch(lot: Lot): LegendEntry['swatch'] {
  return { fill: getLotColor(lot), fillOpacity: LOT_FILL_OPACITY };
}

/** A lot's area is shown only where the whole lot is on the site. */
function describeLot(
  { lot, items, total }: ScheduleGroup,
  site: ReadonlySet<Shape>,
  { formatters }: ReportContext,
): LegendEntry[] {
  if (!lot || !items.some(({ shape }) => site.has(shape))) {
    return [];
  }
  const value = items.every(({ shape }) => site.has(shape))
    ? formatters.formatArea(total.areaM2)
    : '';
  return [{ text: lot.name, value, isBold: true, swatch: createLotSwatch(lot) }];
}

function describeItem(
  shape: Shape,
  number: number | null,
  { formatters }: ReportContext,
): LegendEntry {
  const { areaM2, lengthM, item } = shape;
  const length = lengthM > 0 ? formatters.formatLength(lengthM) : '';
  return {
    text: joinParts([number?.toString(), getShapeName(shape)]),
    value: areaM2 === null ? length : formatters.formatArea(areaM2),
    swatch: item?.lot && createLotSwatch(item.lot),
  };
}

function createLegend(
  { shapes, schedule }: Report,
  site: ReadonlySet<Shape>,
  { listsItems, maxEntryCount }: LegendOptions,
  context: ReportContext,
): LegendEntry[] {
  const entries = [
    ...schedule.groups.flatMap((group) => describeLot(group, site, context)),
    ...shapes.flatMap((shape, index) =>
      listsItems && site.has(shape)
        ? describeItem(shape, shapes.length > 1 ? index + 1 : null, context)
        : [],
    ),
  ];
  if (entries.length <= maxEntryCount) {
    return entries;
  }
  const omittedCount = entries.length - maxEntryCount + 1;
  return [...entries.slice(0, -omittedCount), { text: `+ ${omittedCount}` }];
}

/** One plan for each site, with its location map and legend. */
export function createSiteFigures(
  report: Report,
  legendOptions: LegendOptions,
  context: ReportContext,
): PlanFigure[] {
  const sites = groupIntoSites(report.shapes);
  return sites.map((site, index) =>
    createFigure(report, site, context, {
      isDetailed: false,
      description:
        sites.length > 1
          ? context.t('report.siteNumber', { number: index + 1, total: sites.length })
          : context.t('report.overviewPlan'),
      hasLocationMap: true,
      legend: createLegend(report, new Set(site), legendOptions, context),
    }),
  );
}

function measureExtentM(shapes: readonly Shape[]): number {
  return measureDiagonalM(mergeBoundingBoxes(shapes.map((shape) => shape.boundingBox)));
}

/** A larger plan of each cluster of small parcels on a site, such as the houses beside a farm. */
export function createEnlargements(
  report: Report,
  { subjects }: PlanFigure,
  context: ReportContext,
): PlanFigure[] {
  const siteExtentM = measureExtentM(subjects);
  const smallShapes = subjects.filter(
    (shape) => shape.outline && SMALL_SHAPE_RATIO * measureExtentM([shape]) < siteExtentM,
  );
  return groupIntoSites(smallShapes)
    .filter(
      (cluster) =>
        cluster.length >= MIN_ENLARGED_SHAPE_COUNT && 2 * measureExtentM(cluster) < siteExtentM,
    )
    .map((cluster) =>
      createFigure(report, cluster, context, {
        isDetailed: false,
        description: context.t('report.enlargement'),
      }),
    );
}
