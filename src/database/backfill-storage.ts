import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { KeyValueStore } from '@/application/core/key-value-store';
import type { BackfillStorage } from '@/application/land/land-data-backfill';
import type { UpgradeMarker } from '@/application/land/upgrade-marker';
import { createPendingItemSet } from './pending-item-set';

function createUpgradeMarker(keyValueStore: KeyValueStore): UpgradeMarker {
  const getKey = (uid: string): string => `${getAccountKeyPrefix(uid)}land-data-upgraded`;
  return {
    isSet: async (uid) => (await keyValueStore.getItem(getKey(uid))) !== null,
    setMarker: (uid) => keyValueStore.setItem(getKey(uid), 'true'),
  };
}

export function createBackfillStorage(keyValueStore: KeyValueStore): BackfillStorage {
  return {
    pendingItems: createPendingItemSet(keyValueStore, 'land-data'),
    outdatedItems: createPendingItemSet(keyValueStore, 'constraints'),
    upgradeMarker: createUpgradeMarker(keyValueStore),
  };
}
