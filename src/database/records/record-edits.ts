import type { ItemDraft } from '@/domain/project/entities';
import type { RecordEntry } from '@/domain/records/record-entry';
import {
  recordSchema,
  type GeometryRecord,
  type RecordOf,
  type RecordType,
} from '@/domain/records/records';
import { validateValue } from '@/domain/records/validate-value';
import type { GetRecordStore, RecordStore } from './record-store';

export type RecordFields<Type extends RecordType> = Omit<
  ItemDraft<RecordOf<Type>>,
  'type' | 'mutationId'
>;

export interface RecordIdentity {
  id: string;
  projectId: string;
  createdAt: number;
  updatedAt: number;
}

/** The record fields of a parcel or drawing, and the bytes of the file that they name. */
export interface EncodedShape<Type extends GeometryRecord['type']> {
  fields: RecordFields<Type>;
  geometry: Uint8Array;
}

const lastCreationTimes = new WeakMap<RecordStore, number>();

/** Runs `operation` exclusively on the store of the signed-in account. */
export function runWrite<Result>(
  getStore: GetRecordStore,
  operation: (store: RecordStore) => Promise<Result>,
): Promise<Result> {
  return getStore().then((store) => store.runExclusively(() => operation(store)));
}

/**
 * Without `projectId`, the identity is that of a project. `createdAt` increases strictly, so records
 * of the same millisecond keep their order.
 */
export function createIdentity(store: RecordStore, projectId?: string): RecordIdentity {
  const id = store.context.createUuid();
  const createdAt = Math.max(store.context.clock.now(), (lastCreationTimes.get(store) ?? 0) + 1);
  lastCreationTimes.set(store, createdAt);
  return { id, projectId: projectId ?? id, createdAt, updatedAt: store.context.clock.now() };
}

/** The identity of a copy in another project. It keeps the dates that users see. */
export function createCopyIdentity(
  store: RecordStore,
  { createdAt, updatedAt }: RecordIdentity,
  projectId: string,
): RecordIdentity {
  return { id: store.context.createUuid(), projectId, createdAt, updatedAt };
}

/** Validates the record, because the server would reject a whole request for an invalid one. */
function createVersion<Type extends RecordType>(
  store: RecordStore,
  fields: object,
  previous: RecordEntry | null,
): RecordEntry<Type> {
  const mutationId = store.context.createUuid();
  return {
    record: validateValue(recordSchema, { ...fields, mutationId }) as RecordOf<Type>,
    sequenceNumber: previous?.sequenceNumber ?? null,
    pending: previous?.pending
      ? { ...previous.pending, refusalReason: null }
      : {
          branchId: mutationId,
          baseMutationId: previous?.record.mutationId ?? null,
          refusalReason: null,
        },
  };
}

export function createEntry<Type extends RecordType>(
  store: RecordStore,
  type: Type,
  identity: RecordIdentity,
  fields: RecordFields<Type>,
): RecordEntry<Type> {
  return createVersion(store, { ...fields, ...identity, type, deletedAt: null }, null);
}

/** A user's edit. Its timestamp is greater than the one it replaces, whatever the device's clock. */
export function editEntry<Type extends RecordType>(
  store: RecordStore,
  entry: RecordEntry<Type>,
  changes: Partial<RecordOf<Type>>,
): RecordEntry<Type> {
  const updatedAt = Math.max(store.context.clock.now(), entry.record.updatedAt + 1);
  return createVersion(store, { ...entry.record, ...changes, updatedAt }, entry);
}

/** An update by the app. It takes the least possible timestamp, so it loses to any user's edit. */
export function editEntryInBackground<Type extends RecordType>(
  store: RecordStore,
  entry: RecordEntry<Type>,
  changes: Partial<RecordOf<Type>>,
): RecordEntry<Type> {
  const updatedAt = entry.record.updatedAt + 1;
  return createVersion(store, { ...entry.record, ...changes, updatedAt }, entry);
}

/** Writes the file before the record that names it. The replaced file is left as an orphan. */
export async function putShape(
  store: RecordStore,
  entry: RecordEntry<GeometryRecord['type']>,
  geometry: Uint8Array,
): Promise<void> {
  await store.context.documentFiles.writeFile(store.files.getPath(entry.record), geometry);
  await store.putEntry(entry, 'local');
}
