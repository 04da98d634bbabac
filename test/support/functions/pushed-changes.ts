// Builds the changes of a sync request without a device.
import { randomUUID } from 'node:crypto';
import type { PushedChange } from '@/domain/sync/sync-protocol';
import {
  computeGeometryBoundingBox,
  computePointsBoundingBox,
} from '@/domain/geometry/bounding-box';
import { parcelSummarySchema, type Parcel } from '@/domain/parcel/parcel';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { encodeDrawingGeometry, encodeSnapshot } from '@/domain/records/geometry-codec';
import { recordSchema } from '@/domain/records/records';

function createChange(fields: Record<string, unknown>, geometry?: Uint8Array): PushedChange {
  const now = Date.now();
  const version = { mutationId: randomUUID(), createdAt: now, updatedAt: now, deletedAt: null };
  return {
    branchId: randomUUID(),
    baseMutationId: null,
    record: recordSchema.parse({
      id: randomUUID(),
      geometryId: randomUUID(),
      ...version,
      ...fields,
    }),
    geometry: geometry && Buffer.from(geometry).toString('base64'),
  };
}

export function createProjectChange(projectId: string): PushedChange {
  return createChange({ type: 'project', id: projectId, projectId, name: 'Farm North' });
}

export function createNoteChange(projectId: string, text: string): PushedChange {
  return createChange({ type: 'note', projectId, text });
}

export function createParcelChange(projectId: string, parcel: Parcel): PushedChange {
  const summary = parcelSummarySchema.parse(parcel);
  const boundingBox = computeGeometryBoundingBox(parcel.geometry);
  return createChange({ type: 'parcel', projectId, summary, boundingBox }, encodeSnapshot(parcel));
}

export function createDrawingChange(projectId: string, draft: ItemDraft<Drawing>): PushedChange {
  const boundingBox = computePointsBoundingBox(draft.points);
  return createChange(
    { ...draft, type: 'drawing', projectId, boundingBox },
    encodeDrawingGeometry(draft),
  );
}

export function createPhotoChange(projectId: string): PushedChange {
  const file = { fileName: 'photo.jpg', mime: 'image/jpeg', sizeBytes: 1, remoteKey: null };
  return createChange({ type: 'attachment', attachmentType: 'photo', projectId, ...file });
}
