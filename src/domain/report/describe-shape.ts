import { describeLandData } from '../land/describe-land-data';
import type { Shape } from '../shape/shape';
import type { Parcel } from '../parcel/parcel';
import { getSourceAttribution } from '../parcel/source-attributions';
import { createPlanShape } from '../shape/plan-shape';
import { computeAreaUncertaintyM2 } from '../positioning/area-uncertainty';
import { formatAreaUncertainty } from '../positioning/format-uncertainty';
import type { Fact, ReportBlock, ReportContext, Table } from './report';

type OptionalFact = [label: string, value: string | false | null | undefined];

function listPresentFacts(facts: OptionalFact[]): Fact[] {
  return facts.flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

function createFactTable(title: string, facts: Fact[]): Table {
  return {
    title,
    hasColumnLabels: false,
    columns: [
      { label: '', weight: 1 },
      { label: '', weight: 1 },
    ],
    rows: facts.map(({ label, value }) => [label, value]),
  };
}

/** A walked area is followed by its uncertainty. Null for a shape that encloses no area. */
export function formatShapeArea(
  shape: Shape,
  { formatters, areaUnit }: ReportContext,
): string | null {
  if (shape.areaM2 === null) {
    return null;
  }
  const area = formatters.formatArea(shape.areaM2);
  const uncertaintyM2 = shape.drawing && computeAreaUncertaintyM2(shape.drawing.points);
  return uncertaintyM2
    ? `${area} ${formatAreaUncertainty(uncertaintyM2, areaUnit, formatters)}`
    : area;
}

export function describeMeasurements(shape: Shape, context: ReportContext): Fact[] {
  const { t, formatters } = context;
  const registeredAreaM2 = shape.parcel?.registeredAreaM2;
  return listPresentFacts([
    [t('common.area'), formatShapeArea(shape, context)],
    [
      t('common.registeredArea'),
      registeredAreaM2 !== undefined && formatters.formatArea(registeredAreaM2),
    ],
    [
      t(shape.outline ? 'common.perimeter' : 'common.length'),
      shape.lengthM > 0 && formatters.formatLength(shape.lengthM),
    ],
    [t('common.corners'), formatters.formatNumber(shape.boundary.corners.length)],
  ]);
}

function describeParcel(parcel: Parcel, { t, formatters }: ReportContext): ReportBlock {
  const details = listPresentFacts([
    [t('common.parcelId'), parcel.inspireId],
    [t('common.locality'), parcel.locality],
    [t('common.country'), t(`countries.${parcel.countryCode}`)],
    [t('report.landUse'), parcel.landUse],
  ]);
  const origin = listPresentFacts([
    [t('common.source'), getSourceAttribution(parcel)?.name ?? parcel.sourceId],
    [t('report.dataDate'), parcel.dataDate && formatters.formatDate(parcel.dataDate)],
    [t('report.retrieved'), formatters.formatDate(parcel.fetchedAt)],
  ]);
  const landData = parcel.landData ? describeLandData(parcel.landData, t, formatters) : [];
  const tables =
    landData.length > 0
      ? [
          createFactTable(t('common.parcel'), [...details, ...origin]),
          createFactTable(t('land.title'), landData),
        ]
      : [createFactTable(t('common.parcel'), details), createFactTable(t('common.source'), origin)];
  return { type: 'tables', tables };
}

/** The measurements, the plan and the origin of one parcel or drawing. */
export function describeShape(shape: Shape, context: ReportContext): ReportBlock[] {
  const { t, formatters } = context;
  const description = t('report.planOf', { name: shape.title });
  return [
    { type: 'readouts', facts: describeMeasurements(shape, context) },
    { type: 'plan', figure: { shapes: [createPlanShape(shape)], isDetailed: true, description } },
    shape.parcel
      ? describeParcel(shape.parcel, context)
      : {
          type: 'text',
          title: t('common.source'),
          text: t(`report.drawingOrigin.${shape.drawing.kind}`, {
            date: formatters.formatDate(shape.drawing.createdAt),
          }),
        },
  ];
}
