import { getAccountKeyPrefix } from '@/application/core/account-namespace';
import type { KeyValueStore } from '@/application/core/key-value-store';
import type { PlanServices } from '@/application/plan/plan-services';

export function createPreparerNames(keyValueStore: KeyValueStore): PlanServices['preparerNames'] {
  const getKey = (uid: string): string => `${getAccountKeyPrefix(uid)}prepared-by`;
  return {
    readName: async (uid) => (await keyValueStore.getItem(getKey(uid))) ?? '',
    writeName: (uid, name) => keyValueStore.setItem(getKey(uid), name),
  };
}
