import type {
  CollectionReference,
  DocumentReference,
  DocumentSnapshot,
  Firestore,
} from 'firebase-admin/firestore';
import { getParcelKey } from '@/domain/parcel/parcel';
import { getRestoreDeadline } from '@/domain/project/restore-period';
import { estimateChangeBytes } from '@/domain/sync/page-size';
import { isActive, listParentIds, type SyncRecord } from '@/domain/records/records';
import type { ServerVersion } from '@/domain/sync/resolve-change';

export const RECORD_COLLECTION_ID = 'records';
export const PROJECT_LIMIT_GROUP = 'projects';
export const DELETED_PROJECT_GROUP = 'deleted-projects';

/** The fields beside `record` exist so that every query uses a single-field index. */
export interface ContentDocument extends ServerVersion {
  sequenceNumber: number;
  geometry: Uint8Array | null;
  /** The size of the record and its geometry in a sync response. */
  sizeBytes: number;
  /** Erasing one of them erases this record. A project lists itself, so one query reads it whole. */
  parentIds: string[];
  limitGroup: string | null;
  /** Set for a parcel that is not deleted. */
  parcelKey: string | null;
  /** When the server last accepted the record's creation or restore. Format 1 did not store it. */
  activatedAt?: number;
  /** Set for a deleted record. */
  eraseAt: number | null;
}

export interface TombstoneDocument {
  sequenceNumber: number;
  record: null;
  /** Set until the record's children are erased too. */
  eraseAt: number | null;
}

export type RecordDocument = ContentDocument | TombstoneDocument;

/** A `RecordDocument` that was read with `HEADER_FIELDS`, which omit the geometry. */
export type RecordHeader =
  | (ServerVersion & Pick<ContentDocument, 'sequenceNumber' | 'sizeBytes' | 'activatedAt'>)
  | TombstoneDocument;
export const HEADER_FIELDS = [
  'sequenceNumber',
  'sizeBytes',
  'activatedAt',
  'record',
  'branchId',
  'processedEdits',
];

interface SequenceDocument {
  lastSequenceNumber: number;
}

export function getRecordCollection(
  firestore: Firestore,
  uid: string,
): CollectionReference<RecordDocument> {
  return firestore.collection(
    `users/${uid}/${RECORD_COLLECTION_ID}`,
  ) as CollectionReference<RecordDocument>;
}

/** Every transaction that writes records updates this counter, which serializes them per account. */
export function getSequenceDocument(
  firestore: Firestore,
  uid: string,
): DocumentReference<SequenceDocument> {
  return firestore.doc(`users/${uid}/sync/sequence`) as DocumentReference<SequenceDocument>;
}

/** False for a record that is missing, deleted or erased. */
export function isActiveDocument(snapshot: DocumentSnapshot<RecordDocument>): boolean {
  return snapshot.data()?.record?.deletedAt === null;
}

/** The records of one group count towards the same limit. Null when `record` counts towards none. */
export function getLimitGroup(record: SyncRecord): string | null {
  if (record.type === 'project') {
    return isActive(record) ? PROJECT_LIMIT_GROUP : DELETED_PROJECT_GROUP;
  }
  return record.type === 'parcel' && isActive(record) ? `parcels/${record.projectId}` : null;
}

function getErasureTime({ deletedAt, isErasureRequested }: SyncRecord): number | null {
  return deletedAt === null || isErasureRequested ? deletedAt : getRestoreDeadline(deletedAt);
}

export function createContentDocument(
  { record, branchId, processedEdits }: ServerVersion,
  sequenceNumber: number,
  geometry?: string,
): ContentDocument {
  return {
    record,
    branchId,
    processedEdits,
    sequenceNumber,
    geometry: geometry === undefined ? null : Buffer.from(geometry, 'base64'),
    sizeBytes: estimateChangeBytes({ record, geometry }),
    parentIds: record.type === 'project' ? [record.id] : listParentIds(record),
    limitGroup: getLimitGroup(record),
    parcelKey: record.type === 'parcel' && isActive(record) ? getParcelKey(record.summary) : null,
    eraseAt: getErasureTime(record),
  };
}
