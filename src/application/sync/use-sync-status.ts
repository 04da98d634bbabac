import { useStore } from 'zustand';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { getSyncStatus, type SyncStatus } from './sync-status';

export function useSyncStatus(): SyncStatus {
  const { sync, mediaQueue } = useServices();
  return getSyncStatus(useStore(sync), useStore(mediaQueue), useIsOnline());
}
