import type { DrawingPoint } from '../project/entities';
import { isOutlineSimplified } from '../parcel/simplified-outline';
import { roundDecimal } from '../round-decimal';
import { getShapeName, type Shape } from '../shape/shape';
import { listSourceNotices } from '../shape/source-notices';
import type { CornerFinding } from './corner-findings';
import { METRE_DECIMAL_COUNT } from './file-encoder';

export type AttributeValue = string | number | undefined;

/** What every data file says about a feature. An undefined attribute is omitted from the file. */
export type Attributes = Record<string, AttributeValue> & {
  name: string;
  type: 'parcel' | 'drawing' | 'corner_record';
};

function roundMetres(value: number | null | undefined): number | undefined {
  return typeof value === 'number' ? roundDecimal(value, METRE_DECIMAL_COUNT) : undefined;
}

/** The stored point of each corner, in corner order; empty for a parcel. */
export function listDrawingPoints({ drawing }: Shape): DrawingPoint[] {
  return drawing ? [drawing.points, ...drawing.holes].flat() : [];
}

export function describeShape(shape: Shape): Attributes {
  const { parcel, drawing, item } = shape;
  const name = getShapeName(shape);
  if (drawing) {
    return {
      name,
      type: 'drawing',
      kind: drawing.kind,
      area_m2: roundMetres(shape.areaM2),
      length_m: roundMetres(shape.lengthM),
      lot: item?.lot?.name,
    };
  }
  return {
    name,
    type: 'parcel',
    parcel_id: parcel.inspireId,
    country: parcel.countryCode,
    locality: parcel.locality,
    area_m2: roundMetres(shape.areaM2),
    registered_area_m2: parcel.registeredAreaM2,
    perimeter_m: roundMetres(shape.lengthM),
    land_use: parcel.landUse,
    data_date: parcel.dataDate,
    retrieved_at: new Date(parcel.fetchedAt).toISOString(),
    source: listSourceNotices([shape]).join(' ') || parcel.sourceId,
    reference: parcel.nationalReference,
    lot: item?.lot?.name,
    outline: isOutlineSimplified(parcel) ? 'simplified' : undefined,
  };
}

/** `number` is the point's corner number in `shape`, which is a point or a point list. */
export function describePoint(shape: Shape, point: DrawingPoint, number: number): Attributes {
  const { drawing, title } = shape;
  const defaultName = drawing?.kind === 'point' ? title : String(number);
  return {
    name: point.name || defaultName,
    type: 'drawing',
    drawing: title,
    lot: drawing?.lot?.name,
    point_type: drawing?.pointType,
    accuracy_m: roundMetres(point.accuracyM),
    height_m: roundMetres(point.heightM),
    code: point.code,
    note: drawing?.note || undefined,
  };
}

/** A corner that the outline no longer has is without a number. */
export function describeFinding(
  shape: Shape,
  { record, corner, measurement }: CornerFinding,
): Attributes {
  const shapeName = getShapeName(shape);
  return {
    name: corner ? `${shapeName} #${corner.name ?? corner.number}` : shapeName,
    type: 'corner_record',
    parcel_id: shape.parcel?.inspireId,
    lot: shape.item?.lot?.name,
    corner: corner?.number,
    finding: record.status,
    marker: record.markerType ?? undefined,
    recorded_at: new Date(record.recordedAt).toISOString(),
    position: measurement ? 'measured' : 'corner',
    offset_east_m: roundMetres(measurement?.offsetEastM),
    offset_north_m: roundMetres(measurement?.offsetNorthM),
    accuracy_m: roundMetres(measurement?.accuracyM),
  };
}
