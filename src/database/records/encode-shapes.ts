import {
  computeGeometryBoundingBox,
  computePointsBoundingBox,
} from '@/domain/geometry/bounding-box';
import { parcelSummarySchema, type Parcel } from '@/domain/parcel/parcel';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { encodeDrawingGeometry, encodeSnapshot } from '@/domain/sync/geometry-codec';
import type { EncodedShape } from './record-edits';

export function encodeParcel(parcel: Parcel, geometryId: string): EncodedShape<'parcel'> {
  return {
    geometry: encodeSnapshot(parcel),
    fields: {
      geometryId,
      summary: parcelSummarySchema.parse(parcel),
      boundingBox: computeGeometryBoundingBox(parcel.geometry),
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
