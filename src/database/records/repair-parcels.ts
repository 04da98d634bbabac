import { correctScottishCorner, mayBeScottish } from '@/domain/migration/correct-scottish-records';
import { correctScottishSnapshot } from '@/domain/parcel/scottish-correction';
import type { RecordEntry } from '@/domain/records/record-entry';
import { encodeParcel } from './encode-shapes';
import { reattachCornerRecords } from './reattach-corner-records';
import { editEntryInBackground, putShape } from './record-edits';
import type { RecordStore } from './record-store';

async function correctScottishItem(
  store: RecordStore,
  entry: RecordEntry<'parcel'>,
): Promise<void> {
  const { readGridFile, createUuid } = store.context;
  const [item] = await store.files.loadParcels([entry.record]);
  if (!item) {
    return;
  }
  const snapshot = await correctScottishSnapshot(item.snapshot, readGridFile);
  if (snapshot !== item.snapshot) {
    const { fields, geometry } = encodeParcel({ snapshot }, createUuid());
    await putShape(store, editEntryInBackground(store, entry, fields), geometry);
  }
  const cornerEntries = await store.listEntries('corner-record', item.projectId);
  for (const cornerEntry of cornerEntries.filter(({ record }) => record.itemId === item.id)) {
    const changes = await correctScottishCorner(cornerEntry.record, snapshot, readGridFile);
    if (changes) {
      await store.putEntry(editEntryInBackground(store, cornerEntry, changes), 'local');
    }
  }
}

/**
 * Corrects the Scottish snapshots of format 1 among `itemIds` with their corner records, and then
 * reattaches corner records. It is idempotent, because such records also arrive by sync and from
 * archives, in any order. Ids that name no parcel are ignored.
 */
export async function repairParcels(store: RecordStore, itemIds: string[]): Promise<void> {
  const projectIds = new Set<string>();
  for (const itemId of new Set(itemIds)) {
    const entry = await store.getEntry('parcel', itemId);
    if (entry) {
      projectIds.add(entry.record.projectId);
      if (mayBeScottish(entry.record.summary, entry.record.boundingBox)) {
        await correctScottishItem(store, entry);
      }
    }
  }
  for (const projectId of projectIds) {
    await reattachCornerRecords(store, projectId);
  }
}
