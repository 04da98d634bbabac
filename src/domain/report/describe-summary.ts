import { isOutlineSimplified } from '../parcel/simplified-outline';
import { createEnlargements, createSiteFigures } from './create-figures';
import { isPointShape } from './describe-points';
import { createScheduleTable } from './describe-schedule';
import { formatShapeArea, listPresentFacts } from './describe-shape';
import type { Fact, Report, ReportBlock, ReportContext, ReportSection, Table } from './report';
import { createTable, joinParts } from './table';

const LEGEND_OPTIONS = { listsItems: false, maxEntryCount: 18 };

export function describeTotals(
  { shapes, schedule }: Pick<Report, 'shapes' | 'schedule'>,
  { t, formatters }: ReportContext,
): Fact[] {
  const parcelCount = shapes.filter((shape) => shape.parcel).length;
  const drawingCount = shapes.length - parcelCount;
  const { groups, total } = schedule;
  return listPresentFacts([
    [t('common.parcels'), parcelCount > 0 && formatters.formatNumber(parcelCount)],
    [t('common.totalArea'), groups.length > 0 && formatters.formatArea(total.areaM2)],
    [t('common.drawings'), drawingCount > 0 && formatters.formatNumber(drawingCount)],
  ]);
}

/** What must be said wherever the areas of a report are shown. */
export function listAreaNotes(
  { shapes, schedule }: Pick<Report, 'shapes' | 'schedule'>,
  { t }: ReportContext,
  hasTotal = true,
): string[] {
  const isSimplified = shapes.some(({ parcel }) => parcel && isOutlineSimplified(parcel));
  return [
    ...(hasTotal && schedule.total.hasOverlap ? [t('common.overlapNote')] : []),
    ...(isSimplified ? [t('common.simplifiedOutline')] : []),
  ];
}

/** The lines and outlines that the schedule does not list. */
function createDrawingTable({ shapes, schedule }: Report, context: ReportContext): Table {
  const { t, formatters } = context;
  const scheduledShapes = new Set(
    schedule.groups.flatMap(({ items }) => items.map(({ shape }) => shape)),
  );
  const rows = shapes
    .map((shape, index) => ({ shape, number: index + 1 }))
    .filter(({ shape }) => !scheduledShapes.has(shape) && !isPointShape(shape));
  return createTable(
    t('common.drawings'),
    [
      { label: t('report.number'), weight: 1, formatCell: ({ number }) => String(number) },
      {
        label: t('common.name'),
        weight: 7,
        formatCell: ({ shape }) => joinParts([shape.title, shape.item?.lot?.name]),
      },
      {
        label: t('common.area'),
        weight: 4,
        isNumeric: true,
        formatCell: ({ shape }) => formatShapeArea(shape, context) ?? '–',
      },
      {
        label: t('common.length'),
        weight: 2.5,
        isNumeric: true,
        formatCell: ({ shape }) => formatters.formatLength(shape.lengthM),
      },
    ],
    rows,
  );
}

/** The totals and the schedule, then a plan of each site. A single shape has only its own plan. */
export function describeSummary(report: Report, context: ReportContext): ReportSection {
  const { t, formatters } = context;
  const { shapes, schedule } = report;
  const blocks: ReportBlock[] = [{ type: 'readouts', facts: describeTotals(report, context) }];
  if (schedule.groups.length > 0) {
    blocks.push({
      type: 'tables',
      tables: [createScheduleTable(schedule, context)],
      footnote: listAreaNotes(report, context).join(' '),
    });
  }
  const drawingTable = createDrawingTable(report, context);
  if (drawingTable.rows.length > 0) {
    blocks.push({ type: 'tables', tables: [drawingTable] });
  }
  const siteFigures = shapes.length > 1 ? createSiteFigures(report, LEGEND_OPTIONS, context) : [];
  const figures = siteFigures.flatMap((figure) => [
    figure,
    ...createEnlargements(report, figure, context),
  ]);
  return {
    isSummary: true,
    overline: t('report.datedTitle', { date: formatters.formatDate(report.createdAt) }),
    heading: report.title,
    blocks: [...blocks, ...figures.map((figure): ReportBlock => ({ type: 'plan', figure }))],
  };
}
