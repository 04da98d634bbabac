import type { CornerRecordRepository } from '@/application/project/repositories';
import { convertToCornerRecord } from '@/domain/records/record-conversion';
import { createEntry, createIdentity, editEntry, runWrite } from '../records/record-edits';
import { listVisibleRecords, requireVisibleEntry } from '../records/record-queries';
import type { GetRecordStore } from '../records/record-store';

export function createCornerRecordRepository(getStore: GetRecordStore): CornerRecordRepository {
  return {
    addCornerRecord: (projectId, draft) =>
      runWrite(getStore, async (store) => {
        await requireVisibleEntry(store, 'project', projectId);
        const entry = createEntry(store, 'corner-record', createIdentity(store, projectId), draft);
        await store.putEntry(entry, 'local');
        return convertToCornerRecord(entry.record);
      }),

    updateCornerRecord: (recordId, changes) =>
      runWrite(getStore, async (store) => {
        const entry = await requireVisibleEntry(store, 'corner-record', recordId);
        await store.putEntry(editEntry(store, entry, changes), 'local');
      }),

    async listCornerRecords(itemId) {
      const store = await getStore();
      const item = await store.locateRecord(itemId);
      if (!item) {
        return [];
      }
      const records = await listVisibleRecords(store, 'corner-record', {
        projectId: item.projectId,
        isMatch: (record) => record.itemId === itemId,
      });
      return records.map(convertToCornerRecord);
    },
  };
}
