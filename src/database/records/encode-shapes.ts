import {
  computeGeometryBoundingBox,
  computePointsBoundingBox,
} from '@/domain/geometry/bounding-box';
import { parcelSummarySchema, type ParcelReference } from '@/domain/parcel/parcel';
import type { Drawing, ItemDraft, ProjectParcel } from '@/domain/project/entities';
import { encodeDrawingGeometry, encodeSnapshot } from '@/domain/records/geometry-codec';
import type { EncodedShape } from './record-edits';

export function encodeParcel(
  { snapshot, ...fields }: Omit<ItemDraft<ProjectParcel>, keyof ParcelReference>,
  geometryId: string,
): EncodedShape<'parcel'> {
  return {
    geometry: encodeSnapshot(snapshot),
    fields: {
      ...fields,
      geometryId,
      summary: parcelSummarySchema.parse(snapshot),
      boundingBox: computeGeometryBoundingBox(snapshot.geometry),
    },
  };
}

export function encodeDrawing(
  { points, holes, ...fields }: ItemDraft<Drawing>,
  geometryId: string,
): EncodedShape<'drawing'> {
  return {
    geometry: encodeDrawingGeometry({ points, holes }),
    fields: { ...fields, geometryId, boundingBox: computePointsBoundingBox(points) },
  };
}
