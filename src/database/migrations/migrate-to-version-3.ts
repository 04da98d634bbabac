import { createBackfillStorage } from '../backfill-storage';
import type { RecordStore } from '../records/record-store';
import { repairDrawings } from '../records/repair-drawings';
import type { StorageContext } from '../records/storage-context';
import { migrateAccounts } from './migrate-accounts';

/** Version 2 omits zones under 3% of a parcel. Up to this area, that is less than 2,000 m². */
const MAX_UNAFFECTED_AREA_M2 = 66_000;

async function markOutdatedConstraints(store: RecordStore): Promise<void> {
  const { pendingItems, outdatedItems } = createBackfillStorage(store.context.keyValueStore);
  for (const { record } of await store.listEntries('parcel')) {
    if (record.summary.areaM2 > MAX_UNAFFECTED_AREA_M2) {
      await outdatedItems.addItem(store.uid, record.id);
      await pendingItems.addItem(store.uid, record.id);
    }
  }
}

/**
 * Makes drawings follow the Scottish parcels that version 2 moved, and queues large parcels for new
 * planning constraints. No schema changes.
 */
export function migrateToVersion3(context: StorageContext): Promise<void> {
  return migrateAccounts(context, async (store) => {
    const projectIds = (await store.listEntries('project')).map(({ record }) => record.id);
    await repairDrawings(store, projectIds);
    await markOutdatedConstraints(store);
  });
}
