import { findReplacementIds } from '@/domain/records/find-replacement-ids';
import { editEntryInBackground } from './record-edits';
import type { RecordStore } from './record-store';

/** Moves the corner records of each parcel that was removed and added again to its new item. */
export async function reattachCornerRecords(store: RecordStore, projectId: string): Promise<void> {
  const parcels = await store.listEntries('parcel', projectId);
  const replacementIds = findReplacementIds(parcels.map(({ record }) => record));
  if (replacementIds.size === 0) {
    return;
  }
  for (const entry of await store.listEntries('corner-record', projectId)) {
    const itemId = replacementIds.get(entry.record.itemId);
    if (itemId) {
      await store.putEntry(editEntryInBackground(store, entry, { itemId }), 'local');
    }
  }
}
