import { RecordStore } from '../records/record-store';
import type { StorageContext } from '../records/storage-context';

/** No screen or sync pass is running yet. */
const NO_LISTENER = { onChange: () => undefined, onCorruption: () => undefined };

/** Runs `migrateStore` on the records of every account on the device. */
export async function migrateAccounts(
  context: StorageContext,
  migrateStore: (store: RecordStore) => Promise<void>,
): Promise<void> {
  const uids = (await context.keyValueStore.listKeys('accounts/')).map((key) => key.split('/')[1]);
  for (const uid of new Set(uids)) {
    const store = await RecordStore.open(context, uid, NO_LISTENER);
    await store.runExclusively(() => migrateStore(store));
  }
}
