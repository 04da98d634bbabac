import { z } from 'zod';
import { boundingBoxSchema } from '../geometry/geometry-types';
import { parcelSummarySchema } from '../parcel/parcel';
import {
  attachmentSchema,
  cornerRecordSchema,
  drawingSchema,
  noteSchema,
  projectItemSchema,
  projectNameSchema,
  projectParcelSchema,
} from '../project/entities';

const versionShape = {
  /** Identifies one version of a record. */
  mutationId: z.uuid(),
  /** Set on a deleted record that the server must erase without waiting for its restore period. */
  isErasureRequested: z.boolean().optional(),
};

/** The geometry is stored apart from the record. `geometryId` changes whenever its bytes do. */
const geometryShape = { geometryId: z.uuid(), boundingBox: boundingBoxSchema };

/** The synced form of each entity. The `projectId` of a project is its own `id`. */
export const recordSchema = z.discriminatedUnion('type', [
  projectItemSchema
    .extend({ type: z.literal('project'), name: projectNameSchema, ...versionShape })
    .refine(({ id, projectId }) => id === projectId, 'projectId of a project must equal its id'),
  projectParcelSchema.omit({ countryCode: true, inspireId: true, snapshot: true }).extend({
    type: z.literal('parcel'),
    summary: parcelSummarySchema,
    ...geometryShape,
    ...versionShape,
  }),
  drawingSchema
    .omit({ points: true, holes: true })
    .extend({ type: z.literal('drawing'), ...geometryShape, ...versionShape }),
  noteSchema.extend({ type: z.literal('note'), ...versionShape }),
  attachmentSchema.extend({
    type: z.literal('attachment'),
    attachmentType: attachmentSchema.shape.type,
    ...versionShape,
  }),
  cornerRecordSchema.extend({ type: z.literal('corner-record'), ...versionShape }),
]);
export type SyncRecord = z.infer<typeof recordSchema>;

export type RecordType = SyncRecord['type'];
export type RecordOf<Type extends RecordType> = SyncRecord & { type: Type };
export type GeometryRecord = RecordOf<'parcel' | 'drawing'>;

/** A record refers only to records of the types before its own. */
const RECORD_TYPE_SET: Record<RecordType, true> = {
  project: true,
  attachment: true,
  parcel: true,
  drawing: true,
  note: true,
  'corner-record': true,
};
export const RECORD_TYPES = Object.keys(RECORD_TYPE_SET) as RecordType[];

export function hasGeometry(record: SyncRecord): record is GeometryRecord {
  return record.type === 'parcel' || record.type === 'drawing';
}

export function isActive({ deletedAt }: Pick<SyncRecord, 'deletedAt'>): boolean {
  return deletedAt === null;
}

/** The project, and the parcel or drawing of a corner record. Deleting one of them hides `record`. */
export function listParentIds(record: SyncRecord): string[] {
  if (record.type === 'project') {
    return [];
  }
  return record.type === 'corner-record' ? [record.projectId, record.itemId] : [record.projectId];
}

/** Gives the same order on every device and on the server. */
export function compareByCreation(first: SyncRecord, second: SyncRecord): number {
  return first.createdAt - second.createdAt || (first.id < second.id ? -1 : 1);
}
