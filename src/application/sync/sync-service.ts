import type { ReadonlyStore } from '../core/persisted-store';

export interface SyncState {
  isSyncing: boolean;
  /** The failure of the last pass, or null. */
  error: unknown;
  /** The number of records that wait to be sent. */
  waitingCount: number;
  refusedCount: number;
  /** The end of the last complete pass on this device, in epoch milliseconds; null before the first. */
  lastSyncedAt: number | null;
}

export interface SyncService extends ReadonlyStore<SyncState> {
  /** Starts a pass, unless the device is offline or the user is a guest. */
  schedulePass(): void;
  /** Runs a pass that also retries refused records. Rejects with the pass's failure. */
  syncNow(): Promise<void>;
  /**
   * Resolves once the server holds the project as it is on this device. Rejects with the pass's
   * failure, or with `project-not-synced` when the server refused the project or one of its items.
   */
  syncProject(projectId: string): Promise<void>;
  /** Sets corrupt records aside and pulls every record again. Rejects with the pass's failure. */
  repairCorruptRecords(): Promise<void>;
}

export interface SyncServices {
  sync: SyncService;
}
