import { describeConstraints, getConstraintCaveat } from '../land/describe-constraints';
import { describeFloodZones, describeLandCharacter } from '../land/describe-land-data';
import { getNearestStreetName } from '../land/land-data';
import type { Shape } from '../shape/shape';
import type { Parcel } from '../parcel/parcel';
import { getSourceAttribution } from '../parcel/source-attributions';
import { isOutlineSimplified } from '../parcel/simplified-outline';
import { computeAreaUncertaintyM2 } from '../positioning/area-uncertainty';
import { formatAreaUncertainty } from '../positioning/format-uncertainty';
import { createFigure } from './create-figures';
import type { Fact, Report, ReportBlock, ReportContext, Table } from './report';
import { joinParts } from './table';

type OptionalFact = [label: string, value: string | false | null | undefined];

export function listPresentFacts(facts: OptionalFact[]): Fact[] {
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

function describeDetails(parcel: Parcel, { t, formatters }: ReportContext): Fact[] {
  const street = getNearestStreetName(parcel.landData);
  return listPresentFacts([
    [t('common.parcelId'), joinParts([parcel.nationalReference, parcel.inspireId])],
    [
      t('common.locality'),
      joinParts([street && t('land.nearStreet', { street }), parcel.locality]),
    ],
    [t('common.country'), t(`countries.${parcel.countryCode}`)],
    [t('report.landUse'), parcel.landUse],
    [t('common.source'), getSourceAttribution(parcel)?.name ?? parcel.sourceId],
    [t('report.dataDate'), parcel.dataDate && formatters.formatDate(parcel.dataDate)],
    [t('report.retrieved'), formatters.formatDate(parcel.fetchedAt)],
  ]);
}

function describeParcel(parcel: Parcel, context: ReportContext): ReportBlock {
  const { t, formatters } = context;
  const { landData } = parcel;
  const landFacts = landData
    ? [
        ...describeFloodZones(landData, t, formatters),
        ...describeLandCharacter(landData, t, formatters),
      ]
    : [{ label: t('land.title'), value: t('common.unavailable') }];
  const caveats = [
    isOutlineSimplified(parcel) && t('common.simplifiedOutline'),
    Array.isArray(landData?.floodZones) && t('land.floodCaveat'),
  ];
  return {
    type: 'tables',
    tables: [
      createFactTable(t('common.parcel'), describeDetails(parcel, context)),
      createFactTable(t('land.title'), landFacts),
    ],
    footnote: caveats.filter(Boolean).join(' '),
  };
}

/** Empty in a country that has no source of constraints. */
export function describePlanningConstraints(
  { landData }: Parcel,
  { t }: ReportContext,
): ReportBlock[] {
  const title = t('land.planning');
  if (!landData) {
    return [{ type: 'text', title, text: t('common.unavailable') }];
  }
  const facts = describeConstraints(landData, t);
  const footnote = getConstraintCaveat(landData, t) ?? undefined;
  return facts.length > 0
    ? [{ type: 'tables', tables: [createFactTable(title, facts)], footnote }]
    : [];
}

/** The measurements, the plan and the origin of one parcel or drawing. */
export function describeShape(report: Report, shape: Shape, context: ReportContext): ReportBlock[] {
  const { t, formatters } = context;
  return [
    { type: 'readouts', facts: describeMeasurements(shape, context) },
    { type: 'plan', figure: createFigure(report, [shape], context) },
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
