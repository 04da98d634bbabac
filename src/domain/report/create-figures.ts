import { groupIntoSites } from '../plan/group-sites';
import { LOT_FILL_OPACITY } from '../plan/plan';
import type { LegendEntry } from '../plan/plan-legend';
import { getLotColor } from '../project/lots';
import { getShapeName, type Shape } from '../shape/shape';
import type { PlanFigure, Report, ReportContext } from './report';
import type { ScheduleGroup } from './schedule';

interface LegendOptions {
  /** A plan without a schedule beside it names each number. */
  listsItems: boolean;
  maxEntryCount: number;
}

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
  return [
    {
      text: lot.name,
      value,
      isBold: true,
      swatch: { fill: getLotColor(lot), fillOpacity: LOT_FILL_OPACITY },
    },
  ];
}

function describeItem(shape: Shape, number: number, { formatters }: ReportContext): LegendEntry {
  const { areaM2, lengthM, item } = shape;
  const length = lengthM > 0 ? formatters.formatLength(lengthM) : '';
  return {
    text: `${number} · ${getShapeName(shape)}`,
    value: areaM2 === null ? length : formatters.formatArea(areaM2),
    swatch: item?.lot && { fill: getLotColor(item.lot), fillOpacity: LOT_FILL_OPACITY },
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
      listsItems && site.has(shape) ? describeItem(shape, index + 1, context) : [],
    ),
  ];
  if (entries.length <= maxEntryCount) {
    return entries;
  }
  const omittedCount = entries.length - maxEntryCount + 1;
  return [...entries.slice(0, -omittedCount), { text: `+ ${omittedCount}`, value: '' }];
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
