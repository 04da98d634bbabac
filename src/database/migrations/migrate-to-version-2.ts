import { RecordStore } from '../records/record-store';
import { repairParcels } from '../records/repair-parcels';
import type { StorageContext } from '../records/storage-context';

/** No screen or sync pass is running yet. */
const NO_LISTENER = { onChange: () => undefined, onCorruption: () => undefined };

/** Corrects Scottish parcels and reattaches corner records, for every account on the device. */
export async function migrateToVersion2(context: StorageContext): Promise<void> {
  const { keyValueStore } = context;
  await keyValueStore.removeItems(['device/viewed-parcels']);
  const uids = (await keyValueStore.listKeys('accounts/')).map((key) => key.split('/')[1]);
  for (const uid of new Set(uids)) {
    const store = await RecordStore.open(context, uid, NO_LISTENER);
    const itemIds = (await store.listEntries('parcel')).map(({ record }) => record.id);
    await store.runExclusively(() => repairParcels(store, itemIds));
  }
}
