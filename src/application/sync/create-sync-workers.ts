import { createStore, type StoreApi } from 'zustand/vanilla';
import { AppError } from '@/domain/errors/app-error';
import type { ReadonlyStore } from '../core/persisted-store';
import {
  createMediaQueue,
  type MediaQueueState,
  type TransferRepository,
} from '../project/media-queue';
import type { RecordChange } from '../project/project-services';
import type { Services } from '../services';
import { createAccountSync, type AccountSync } from './account-sync';
import type { BackgroundTask, TaskContext } from '../core/background-task';
import type { SyncRepository } from './sync-repository';
import type { SyncService, SyncState } from './sync-service';

interface SyncWorkersContext
  extends
    TaskContext,
    Pick<Services, 'api' | 'clock' | 'documentFiles' | 'mediaStore' | 'subscribeToProjectChanges'> {
  getSyncRepository(uid: string): SyncRepository;
  getTransferRepository(uid: string): TransferRepository;
}

interface AccountWorkers {
  uid: string;
  controller: AbortController;
  sync: AccountSync;
  /** Null when `mediaStore` is unavailable. */
  mediaQueue: BackgroundTask | null;
}

const IDLE_SYNC_STATE: SyncState = {
  isSyncing: false,
  error: null,
  waitingCount: 0,
  refusedCount: 0,
  lastSyncedAt: null,
};
const IDLE_MEDIA_STATE: MediaQueueState = { failures: new Map(), waitingCount: 0 };

/** A worker can finish after its account has signed out, and must not publish then. */
function createPublisher<State>(
  store: StoreApi<State>,
  signal: AbortSignal,
): (changes: Partial<State>) => void {
  return (changes) => {
    if (!signal.aborted) {
      store.setState(changes);
    }
  };
}

/**
 * Runs sync and the media queue for the signed-in account: at sign-in, after an edit, on reconnection,
 * on a change of plan, and when the app enters or leaves the foreground.
 */
export function createSyncWorkers(context: SyncWorkersContext): {
  sync: SyncService;
  mediaQueue: ReadonlyStore<MediaQueueState>;
} {
  const { session, appState, mediaStore, shutdownSignal } = context;
  const syncState = createStore(() => IDLE_SYNC_STATE);
  const mediaState = createStore(() => IDLE_MEDIA_STATE);
  let workers: AccountWorkers | null = null;

  function createAccountWorkers(uid: string): AccountWorkers {
    const controller = new AbortController();
    const { signal } = controller;
    return {
      uid,
      controller,
      sync: createAccountSync({
        ...context,
        uid,
        signal,
        repository: context.getSyncRepository(uid),
        publishState: createPublisher(syncState, signal),
      }),
      mediaQueue:
        mediaStore &&
        createMediaQueue({
          ...context,
          mediaStore,
          signal,
          repository: context.getTransferRepository(uid),
          publishState: createPublisher(mediaState, signal),
        }),
    };
  }

  function scheduleWork(): void {
    workers?.sync.schedulePass();
    workers?.mediaQueue?.scheduleRun();
  }

  function handleSessionChange(): void {
    const uid = session.getState().account?.uid;
    if (uid !== workers?.uid) {
      workers?.controller.abort();
      syncState.setState(IDLE_SYNC_STATE);
      mediaState.setState(IDLE_MEDIA_STATE);
      workers = uid === undefined ? null : createAccountWorkers(uid);
    } else if (syncState.getState().refusedCount > 0 || syncState.getState().error) {
      workers?.sync.clearRefusals();
      scheduleWork();
    }
  }

  function handleRecordChanges(changes: RecordChange[]): void {
    if (changes.some(({ origin }) => origin === 'local')) {
      workers?.sync.schedulePassAfterEdit();
    }
    if (changes.some(({ type }) => type === 'attachment' || type === 'project')) {
      workers?.mediaQueue?.scheduleRun();
    }
  }

  function getAccountSync(): AccountSync {
    if (!workers) {
      throw new AppError('unauthenticated', 'sync requires a signed-in account');
    }
    return workers.sync;
  }

  const unsubscribers = [
    session.subscribe(handleSessionChange),
    context.subscribeToProjectChanges(handleRecordChanges),
    appState.subscribe(({ isForeground }) => {
      if (!isForeground && syncState.getState().waitingCount > 0) {
        scheduleWork();
      }
    }),
  ];
  shutdownSignal.addEventListener('abort', () => {
    unsubscribers.forEach((unsubscribe) => unsubscribe());
    workers?.controller.abort();
  });
  handleSessionChange();

  return {
    mediaQueue: mediaState,
    sync: {
      ...syncState,
      schedulePass: () => workers?.sync.schedulePass(),
      syncNow: async () => getAccountSync().syncNow(),
      syncProject: async (projectId) => getAccountSync().syncProject(projectId),
      repairCorruptRecords: async () => getAccountSync().repairCorruptRecords(),
    },
  };
}
