import { RecordStore, type RecordStoreListener } from './record-store';
import type { StorageContext } from './storage-context';

/** Returns a function that opens each account's store once, so that its writes never overlap. */
export function createRecordStoreRegistry(
  context: StorageContext,
  createListener: (uid: string) => RecordStoreListener,
): (uid: string) => Promise<RecordStore> {
  const storesByUid = new Map<string, Promise<RecordStore>>();

  function openStore(uid: string): Promise<RecordStore> {
    const store = RecordStore.open(context, uid, createListener(uid));
    storesByUid.set(uid, store);
    store.catch(() => storesByUid.delete(uid));
    return store;
  }

  return (uid) => storesByUid.get(uid) ?? openStore(uid);
}
