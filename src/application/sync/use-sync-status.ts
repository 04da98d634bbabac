import { useStore } from 'zustand';
import { hasErrorCode } from '@/domain/errors/app-error';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import type { SyncState } from './sync-service';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'error' | 'refused';

function getSyncStatus(
  { isSyncing, error, waitingCount, refusedCount }: SyncState,
  isOnline: boolean,
): SyncStatus {
  if (refusedCount > 0) {
    return 'refused';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (error && !isSyncing) {
    return hasErrorCode(error, 'network-unavailable') ? 'offline' : 'error';
  }
  return isSyncing || waitingCount > 0 ? 'syncing' : 'synced';
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  return useStore(useServices().sync, (state) => getSyncStatus(state, isOnline));
}
