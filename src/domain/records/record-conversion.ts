import type { Parcel } from '../parcel/parcel';
import type {
  Attachment,
  CornerRecord,
  Drawing,
  Note,
  Project,
  ProjectParcel,
} from '../project/entities';
import type { DrawingGeometry } from './geometry-codec';
import type { RecordOf } from './records';

export function convertToProject(record: RecordOf<'project'>): Project {
  const { id, name, createdAt, updatedAt, deletedAt } = record;
  return { id, name, createdAt, updatedAt, deletedAt };
}

export function convertToParcel(record: RecordOf<'parcel'>, snapshot: Parcel): ProjectParcel {
  const { type, mutationId, geometryId, boundingBox, summary, ...item } = record;
  return { ...item, countryCode: summary.countryCode, inspireId: summary.inspireId, snapshot };
}

export function convertToDrawing(record: RecordOf<'drawing'>, geometry: DrawingGeometry): Drawing {
  const { type, mutationId, geometryId, boundingBox, ...fields } = record;
  return { ...fields, ...geometry };
}

export function convertToNote(record: RecordOf<'note'>): Note {
  const { type, mutationId, ...note } = record;
  return note;
}

export function convertToAttachment(record: RecordOf<'attachment'>): Attachment {
  const { attachmentType, mutationId, ...fields } = record;
  return { ...fields, type: attachmentType };
}

export function convertToCornerRecord(record: RecordOf<'corner-record'>): CornerRecord {
  const { type, mutationId, ...cornerRecord } = record;
  return cornerRecord;
}
