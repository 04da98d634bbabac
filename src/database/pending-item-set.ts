import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { KeyValueStore } from '@/application/core/key-value-store';
import type { PendingItemSet } from '@/application/core/pending-item-set';

/** One key marks each item, so that a retry finds them without reading every record. */
export function createPendingItemSet(
  keyValueStore: KeyValueStore,
  taskName: string,
): PendingItemSet {
  const getKeyPrefix = (uid: string): string => `${getAccountKeyPrefix(uid)}pending-${taskName}/`;
  return {
    async listItemIds(uid) {
      const keys = await keyValueStore.listKeys(getKeyPrefix(uid));
      return keys.map((key) => key.slice(getKeyPrefix(uid).length));
    },
    hasItem: async (uid, itemId) =>
      (await keyValueStore.getItem(getKeyPrefix(uid) + itemId)) !== null,
    addItem: (uid, itemId) => keyValueStore.setItem(getKeyPrefix(uid) + itemId, 'true'),
    removeItem: (uid, itemId) => keyValueStore.removeItems([getKeyPrefix(uid) + itemId]),
  };
}
