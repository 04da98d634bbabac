import { repairParcels } from '../records/repair-parcels';
import type { StorageContext } from '../records/storage-context';
import { migrateAccounts } from './migrate-accounts';

/** Corrects Scottish parcels and reattaches corner records. */
export async function migrateToVersion2(context: StorageContext): Promise<void> {
  await context.keyValueStore.removeItems(['device/viewed-parcels']);
  await migrateAccounts(context, async (store) => {
    const itemIds = (await store.listEntries('parcel')).map(({ record }) => record.id);
    await repairParcels(store, itemIds);
  });
}
