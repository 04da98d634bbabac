import type { Clock } from '@/domain/clock';
import { AppError } from '@/domain/errors/app-error';
import { selectRefusedRecords } from '@/domain/sync/pending-changes';
import { startBackgroundTask, type TaskContext } from '../core/background-task';
import { runSyncPass, type SyncPassContext } from './run-sync-pass';
import type { SyncService, SyncState } from './sync-service';

interface AccountSyncContext extends SyncPassContext, TaskContext {
  clock: Clock;
  publishState(changes: Partial<SyncState>): void;
}

export interface AccountSync extends Pick<
  SyncService,
  'schedulePass' | 'syncNow' | 'syncProject' | 'repairCorruptRecords'
> {
  /** Starts a pass once the user pauses, so that typing does not send a request for each key. */
  schedulePassAfterEdit(): void;
  /** Lets the next pass push the refused records again. */
  clearRefusals(): void;
}

const EDIT_DEBOUNCE_MS = 800;

/** The sync of one account, from its sign-in until `context.signal` aborts. */
export function createAccountSync(context: AccountSyncContext): AccountSync {
  const { repository, signal, publishState } = context;
  let refusedChangeKeys = new Set<string>();
  let isRepairRequested = false;
  let hasDeletedOrphans = false;

  async function publishStoredState(): Promise<void> {
    try {
      const entries = await repository.listPendingEntries();
      const refusedCount = selectRefusedRecords(entries).length;
      const lastSyncedAt = await repository.readLastSyncTime();
      publishState({ lastSyncedAt, refusedCount, waitingCount: entries.length - refusedCount });
    } catch (error) {
      publishState({ error });
    }
  }

  async function syncAndMaintainStore(): Promise<void> {
    if (isRepairRequested) {
      await repository.quarantineCorruptRecords();
      isRepairRequested = false;
    }
    await runSyncPass(context, refusedChangeKeys);
    if (signal.aborted) {
      return;
    }
    await repository.saveLastSyncTime(context.clock.now());
    // Before a complete pull, a file without a record may be a photo from a device backup.
    if (!hasDeletedOrphans) {
      hasDeletedOrphans = true;
      await repository.deleteOrphanFiles();
    }
  }

  async function runOnce(): Promise<void> {
    publishState({ isSyncing: true });
    try {
      await syncAndMaintainStore();
      publishState({ error: null });
    } catch (error) {
      publishState({ error });
      throw error;
    } finally {
      await publishStoredState();
      publishState({ isSyncing: false });
    }
  }

  const task = startBackgroundTask(context, { runOnce, signal });
  void publishStoredState();

  function schedulePass(delayMs = 0): void {
    void publishStoredState();
    task.scheduleRun(delayMs);
  }

  // A new set, because a pass that is running would add its refusals to a cleared one.
  function clearRefusals(): void {
    refusedChangeKeys = new Set();
  }

  function syncNow(): Promise<void> {
    clearRefusals();
    return task.runNow();
  }

  return {
    syncNow,
    clearRefusals,
    schedulePass: () => schedulePass(),
    schedulePassAfterEdit: () => schedulePass(EDIT_DEBOUNCE_MS),

    async syncProject(projectId) {
      await syncNow();
      const hasRefusal = selectRefusedRecords(await repository.listPendingEntries()).some(
        ({ record }) => record.projectId === projectId,
      );
      if (hasRefusal) {
        throw new AppError('project-not-synced', `projectId=${projectId} has a refused record`);
      }
    },

    repairCorruptRecords() {
      isRepairRequested = true;
      return syncNow();
    },
  };
}
