import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { KeyValueStore } from '@/application/core/key-value-store';
import type { UpgradeMarker } from '@/application/land/upgrade-marker';

export function createLandDataUpgradeMarker(keyValueStore: KeyValueStore): UpgradeMarker {
  const getKey = (uid: string): string => `${getAccountKeyPrefix(uid)}land-data-upgraded`;
  return {
    isSet: async (uid) => (await keyValueStore.getItem(getKey(uid))) !== null,
    setMarker: (uid) => keyValueStore.setItem(getKey(uid), 'true'),
  };
}
