import { toByteArray } from 'base64-js';
import { z } from 'zod';
import type { SyncRepository } from '@/application/sync/sync-repository';
import type { RefusalReason } from '@/domain/records/record-entry';
import type { PulledChange, PushedChange, SyncResponse } from '@/domain/sync/sync-protocol';
import { hasGeometry, type SyncRecord } from '@/domain/records/records';
import { runWrite } from '../records/record-edits';
import { hasFile } from '../records/record-files';
import { deleteOrphanFiles, quarantineCorruptRecords } from '../records/record-maintenance';
import { listPendingEntries } from '../records/record-queries';
import type { GetRecordStore, RecordStore } from '../records/record-store';
import { repairDrawings } from '../records/repair-drawings';
import { repairParcels } from '../records/repair-parcels';
import { queueRemoteDeletion } from './transfer-repository';

/** A missing or corrupt cursor only causes a full pull. */
const cursorSchema = z.coerce.number().int().nonnegative().catch(0);

function getCursorKey(store: RecordStore): string {
  return `${store.keyPrefix}sync-cursor`;
}

function getSyncTimeKey(store: RecordStore): string {
  return `${store.keyPrefix}last-synced-at`;
}

async function readCursor(store: RecordStore): Promise<number> {
  return cursorSchema.parse(await store.context.keyValueStore.getItem(getCursorKey(store)));
}

async function saveCursor(store: RecordStore, cursor: number): Promise<void> {
  if (cursor !== (await readCursor(store))) {
    await store.context.keyValueStore.setItem(getCursorKey(store), String(cursor));
  }
}

async function eraseRecord(store: RecordStore, record: SyncRecord): Promise<void> {
  if (record.type === 'attachment') {
    await queueRemoteDeletion(store, record.id);
  }
  await store.removeEntry(record);
  if (hasFile(record)) {
    await store.context.documentFiles.deleteFile(store.files.getPath(record));
  }
}

/** Never rewrites the file that the local record names, because overwriting is not atomic. */
async function storePulledGeometry(
  store: RecordStore,
  record: SyncRecord,
  localRecord: SyncRecord | undefined,
  geometry: string | undefined,
): Promise<void> {
  const localGeometryId = localRecord && hasGeometry(localRecord) ? localRecord.geometryId : null;
  if (geometry !== undefined && hasGeometry(record) && record.geometryId !== localGeometryId) {
    await store.context.documentFiles.writeFile(store.files.getPath(record), toByteArray(geometry));
  }
}

/** Skips a record that has an unprocessed local edit; the server decides when that edit is pushed. */
async function applyPulledChange(
  store: RecordStore,
  { id, sequenceNumber, record, geometry }: PulledChange,
  processedMutationIds: Set<string>,
): Promise<void> {
  const local = await store.findEntry(id);
  if (local?.pending && !processedMutationIds.has(local.record.mutationId)) {
    return;
  }
  if (record) {
    await storePulledGeometry(store, record, local?.record, geometry);
    await store.putEntry({ record, sequenceNumber, pending: null }, 'sync');
  } else if (local) {
    await eraseRecord(store, local.record);
  }
}

/** Leaves a record pending when it was edited again during the request. */
async function applyPushOutcome(
  store: RecordStore,
  { type, id, mutationId }: SyncRecord,
  refusalReason: RefusalReason | undefined,
): Promise<void> {
  const entry = await store.getEntry(type, id);
  if (entry?.pending && entry.record.mutationId === mutationId) {
    const pending = refusalReason ? { ...entry.pending, refusalReason } : null;
    await store.putEntry({ ...entry, pending }, 'sync');
    if (refusalReason === 'record-invalid' && hasGeometry(entry.record)) {
      await store.files.checkGeometry(entry.record);
    }
  }
}

function getItemId({ id, record }: PulledChange): string {
  return record?.type === 'corner-record' ? record.itemId : id;
}

function listProjectIdsToRepair(changes: PulledChange[]): string[] {
  return changes
    .flatMap(({ record }) => record ?? [])
    .filter(({ type }) => type !== 'note' && type !== 'attachment')
    .map(({ projectId }) => projectId);
}

async function applyResponse(
  store: RecordStore,
  pushedChanges: PushedChange[],
  { refusals, changes, cursor }: SyncResponse,
): Promise<void> {
  const reasonById = new Map(refusals.map(({ id, reason }) => [id, reason]));
  const pushedRecords = pushedChanges.map(({ record }) => record);
  const processedMutationIds = new Set(
    pushedRecords.filter(({ id }) => !reasonById.has(id)).map(({ mutationId }) => mutationId),
  );
  for (const change of changes) {
    await applyPulledChange(store, change, processedMutationIds);
  }
  for (const record of pushedRecords) {
    await applyPushOutcome(store, record, reasonById.get(record.id));
  }
  await repairParcels(store, changes.map(getItemId));
  await repairDrawings(store, listProjectIdsToRepair(changes));
  await saveCursor(store, cursor);
}

export function createSyncRepository(getStore: GetRecordStore): SyncRepository {
  return {
    readCursor: async () => readCursor(await getStore()),
    async readLastSyncTime() {
      const store = await getStore();
      const value = await store.context.keyValueStore.getItem(getSyncTimeKey(store));
      return value === null ? null : Number(value);
    },
    saveLastSyncTime: (time) =>
      runWrite(getStore, (store) =>
        store.context.keyValueStore.setItem(getSyncTimeKey(store), String(time)),
      ),
    listPendingEntries: async () => listPendingEntries(await getStore()),
    readEncodedGeometry: async (record) => (await getStore()).files.readEncodedGeometry(record),
    applyResponse: (pushedChanges, response) =>
      runWrite(getStore, (store) => applyResponse(store, pushedChanges, response)),
    quarantineCorruptRecords: () =>
      runWrite(getStore, async (store) => {
        await saveCursor(store, 0);
        await quarantineCorruptRecords(store);
      }),
    deleteOrphanFiles: () => runWrite(getStore, deleteOrphanFiles),
  };
}
