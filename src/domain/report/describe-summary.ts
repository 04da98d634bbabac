import type { Shape } from '../shape/shape';
import type { Parcel } from '../parcel/parcel';
import { createPlanShape } from '../shape/plan-shape';
import { formatShapeArea } from './describe-shape';
import type { Fact, Report, ReportBlock, ReportContext, ReportSection, Table } from './report';

function listParcels(shapes: readonly Shape[]): Parcel[] {
  return shapes.flatMap((shape) => shape.parcel ?? []);
}

/** The total area covers the parcels only, because drawings usually lie on them. */
export function describeTotals(
  parcels: readonly Parcel[],
  drawingCount: number,
  { t, formatters }: ReportContext,
): Fact[] {
  const totals: Fact[] = [];
  if (parcels.length > 0) {
    const totalAreaM2 = parcels.reduce((sum, parcel) => sum + parcel.areaM2, 0);
    totals.push(
      { label: t('common.parcels'), value: formatters.formatNumber(parcels.length) },
      { label: t('common.totalArea'), value: formatters.formatArea(totalAreaM2) },
    );
  }
  if (drawingCount > 0) {
    totals.push({ label: t('common.drawings'), value: formatters.formatNumber(drawingCount) });
  }
  return totals;
}

export function describeShapeTotals(shapes: readonly Shape[], context: ReportContext): Fact[] {
  const parcels = listParcels(shapes);
  return describeTotals(parcels, shapes.length - parcels.length, context);
}

function createSchedule(
  shapes: readonly Shape[],
  isOfParcels: boolean,
  context: ReportContext,
): Table {
  const { t, formatters } = context;
  return {
    title: t(isOfParcels ? 'common.parcels' : 'common.drawings'),
    hasColumnLabels: true,
    columns: [
      { label: t('report.number'), weight: 1 },
      { label: t(isOfParcels ? 'common.parcel' : 'common.name'), weight: 5 },
      { label: t('common.area'), weight: 3.5, isNumeric: true },
      {
        label: t(isOfParcels ? 'common.perimeter' : 'common.length'),
        weight: 2.5,
        isNumeric: true,
      },
    ],
    rows: shapes
      .map((shape, index) => ({ shape, number: index + 1 }))
      .filter(({ shape }) => (shape.parcel !== null) === isOfParcels)
      .map(({ shape, number }) => [
        String(number),
        [shape.title, shape.parcel?.locality].filter(Boolean).join(' · '),
        formatShapeArea(shape, context) ?? '–',
        shape.lengthM > 0 ? formatters.formatLength(shape.lengthM) : '–',
      ]),
  };
}

function describeOverlaps(shapes: readonly Shape[], { t }: ReportContext): ReportBlock[] {
  const parcels = listParcels(shapes);
  const parcelIds = new Set(parcels.map((parcel) => parcel.inspireId));
  const hasOverlap = parcels.some((parcel) =>
    parcel.overlappingIds.some((id) => parcelIds.has(id)),
  );
  return hasOverlap ? [{ type: 'footnote', text: t('report.overlapNote') }] : [];
}

/** The overview plan, whose numbers refer to the schedules below it, and the totals. */
export function describeSummary(report: Report, context: ReportContext): ReportSection {
  const { t, formatters } = context;
  const { shapes } = report;
  const figure = {
    shapes: shapes.map((shape, index) => createPlanShape(shape, String(index + 1))),
    isDetailed: false,
    description: t('report.overviewPlan'),
  };
  const schedules = [createSchedule(shapes, true, context), createSchedule(shapes, false, context)]
    .filter((table) => table.rows.length > 0)
    .map((table): ReportBlock => ({ type: 'tables', tables: [table] }));
  return {
    isSummary: true,
    overline: t('report.datedTitle', { date: formatters.formatDate(report.createdAt) }),
    heading: report.title,
    blocks: [
      { type: 'readouts', facts: describeShapeTotals(shapes, context) },
      ...describeOverlaps(shapes, context),
      { type: 'plan', figure },
      ...schedules,
    ],
  };
}
