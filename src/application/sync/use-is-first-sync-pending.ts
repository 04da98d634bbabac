import { useStore } from 'zustand';
import { useAccount } from '../account/use-account';
import { useServices } from '../core/use-services';

/** True while the account may have projects that this device has never received. */
export function useIsFirstSyncPending(): boolean {
  const account = useAccount();
  const hasSynced = useStore(useServices().sync, ({ lastSyncedAt }) => lastSyncedAt !== null);
  return account !== null && !hasSynced;
}
