import { hasErrorCode } from '@/domain/errors/app-error';
import type { MediaQueueState } from '../project/media-queue';
import type { SyncState } from './sync-service';

export type SyncStatus = 'synced' | 'syncing' | 'offline' | 'error' | 'refused' | 'outdated';

export function getSyncStatus(
  records: SyncState,
  files: MediaQueueState,
  isOnline: boolean,
): SyncStatus {
  if (hasErrorCode(records.error, 'update-required')) {
    return 'outdated';
  }
  if (records.refusedCount > 0) {
    return 'refused';
  }
  if (!isOnline) {
    return 'offline';
  }
  if (records.error && !records.isSyncing) {
    return hasErrorCode(records.error, 'network-unavailable') ? 'offline' : 'error';
  }
  if (files.failures.size > 0) {
    return 'refused';
  }
  const isWaiting = records.waitingCount + files.waitingCount > 0 || records.lastSyncedAt === null;
  return records.isSyncing || isWaiting ? 'syncing' : 'synced';
}
