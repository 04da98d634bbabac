import type { RecordRepository } from '@/application/project/repositories';
import { AppError } from '@/domain/errors/app-error';
import { countRestoreDays } from '@/domain/project/restore-period';
import { selectRefusedRecords } from '@/domain/sync/pending-changes';
import type { RecordEntry } from '@/domain/records/record-entry';
import { isActive, type SyncRecord } from '@/domain/records/records';
import { editEntry, editEntryInBackground, runWrite } from '../records/record-edits';
import { assertCanAddParcels } from '../records/record-limits';
import {
  listActiveProjects,
  listPendingEntries,
  requireVisibleEntry,
} from '../records/record-queries';
import type { GetRecordStore, RecordStore } from '../records/record-store';
import { copyItems, listMovedEntries } from './copy-items';

async function requireEntry(store: RecordStore, recordId: string): Promise<RecordEntry> {
  const entry = await store.findEntry(recordId);
  if (!entry) {
    throw new AppError('item-not-found', `no record has recordId=${recordId}`);
  }
  return entry;
}

async function assertCanAddItems(
  store: RecordStore,
  projectId: string,
  items: SyncRecord[],
): Promise<void> {
  await requireVisibleEntry(store, 'project', projectId);
  const parcels = items.flatMap((item) => (item.type === 'parcel' ? item.summary : []));
  await assertCanAddParcels(store, projectId, parcels);
}

async function deleteEntry(store: RecordStore, entry: RecordEntry): Promise<void> {
  if (isActive(entry.record)) {
    const deletedAt = store.context.clock.now();
    await store.putEntry(editEntry(store, entry, { deletedAt }), 'local');
  }
}

/** The files go first, because the disk may be too full to write the record. */
async function requestErasure(store: RecordStore, entry: RecordEntry): Promise<void> {
  const { id, projectId } = entry.record;
  for (const { record } of await store.listEntries('attachment', projectId)) {
    if (record.id === id || record.projectId === id) {
      await store.context.documentFiles.deleteFile(store.files.getPath(record));
    }
  }
  // The least timestamp lets a restore on another device win.
  await store.putEntry(editEntryInBackground(store, entry, { isErasureRequested: true }), 'local');
}

export function createRecordRepository(getStore: GetRecordStore): RecordRepository {
  return {
    updateLabels: (itemIds, changes) =>
      runWrite(getStore, async (store) => {
        for (const itemId of itemIds) {
          const entry = await requireEntry(store, itemId);
          await store.putEntry(editEntry(store, entry, changes), 'local');
        }
      }),

    deleteRecord: (recordId) =>
      runWrite(getStore, async (store) => deleteEntry(store, await requireEntry(store, recordId))),

    restoreRecord: (recordId) =>
      runWrite(getStore, async (store) => {
        const entry = await requireEntry(store, recordId);
        const { record } = entry;
        if (isActive(record)) {
          return;
        }
        if (record.type !== 'project') {
          await assertCanAddItems(store, record.projectId, [record]);
        }
        await store.putEntry(editEntry(store, entry, { deletedAt: null }), 'local');
      }),

    eraseRecord: (recordId) =>
      runWrite(getStore, async (store) => {
        const entry = await requireEntry(store, recordId);
        if (!isActive(entry.record)) {
          await requestErasure(store, entry);
        }
      }),

    moveRecord: (recordId, projectId) =>
      runWrite(getStore, async (store) => {
        const entry = await requireEntry(store, recordId);
        if (recordId === projectId) {
          throw new AppError('same-project', `projectId=${projectId} cannot move into itself`);
        }
        const movedEntries = await listMovedEntries(store, entry);
        const items = movedEntries.map(({ record }) => record);
        await assertCanAddItems(store, projectId, items);
        await copyItems(store, items, projectId);
        // The originals are deleted last, so an interruption duplicates an item and never loses it.
        for (const original of entry.record.type === 'project' ? [entry] : movedEntries) {
          await deleteEntry(store, original);
        }
      }),

    async listDeletedRecords() {
      const store = await getStore();
      const now = store.context.clock.now();
      const projects = await listActiveProjects(store);
      const projectNames = new Map(projects.map(({ id, name }) => [id, name]));
      const entries = await store.listAllEntries();
      return entries
        .map(({ record }) => ({
          record,
          projectName: projectNames.get(record.projectId) ?? null,
          remainingDayCount:
            record.deletedAt === null ? 0 : countRestoreDays(record.deletedAt, now),
        }))
        .filter(
          ({ record, remainingDayCount }) => remainingDayCount > 0 && !record.isErasureRequested,
        )
        .filter(({ record, projectName }) => record.type === 'project' || projectName !== null)
        .sort((first, second) => second.record.updatedAt - first.record.updatedAt);
    },

    listRefusedRecords: async () =>
      selectRefusedRecords(await listPendingEntries(await getStore())),

    countCorruptRecords: async () => (await getStore()).corruptIds.size,
  };
}
