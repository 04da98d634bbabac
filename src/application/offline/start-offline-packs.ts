import { startBackgroundTask, type TaskContext } from '../core/background-task';
import type { Services } from '../services';
import type { OfflinePacks } from './offline-services';
import { createPackCommands } from './pack-commands';
import { createPackLookups } from './pack-lookups';
import { createPackQueue } from './pack-queue';
import type { PackRepository } from './pack-repository';
import { createPackStore } from './pack-store';
import type { PackContext } from './process-packs';

/** Loads the account's packs, and continues their downloads at start-up, on reconnection and on foreground. */
export async function startOfflinePacks(
  services: PackContext & TaskContext & Pick<Services, 'createUuid' | 'accountErasureHandlers'>,
  repository: PackRepository,
): Promise<OfflinePacks> {
  const { session, crashReporter } = services;
  const store = createPackStore(repository);
  const changeQueue = createPackQueue(services, store);

  async function loadAccountPacks(): Promise<void> {
    const { account } = session.getState();
    store.clearPacks();
    if (account) {
      await store.loadPacks(account.uid).catch(crashReporter.reportError);
    }
  }

  function requeueFailedPacks(): void {
    const { uid, packs } = store.getState();
    for (const pack of packs) {
      if (uid !== null && pack.state === 'failed') {
        store.publishPack(uid, { ...pack, state: 'queued', errorCode: null });
      }
    }
  }

  const unsubscribe = session.subscribe(({ account }, previous) => {
    if (account?.uid !== previous.account?.uid) {
      store.clearPacks();
      void changeQueue(loadAccountPacks);
    }
  });
  services.shutdownSignal.addEventListener('abort', unsubscribe);
  // Waits for the download to stop, so that no tile is written after the directory is removed.
  services.accountErasureHandlers.add(() => changeQueue(() => undefined));

  await changeQueue(loadAccountPacks);
  startBackgroundTask(services, {
    async runOnce() {
      if (store.getState().packs.some(({ state }) => state === 'queued' || state === 'failed')) {
        await changeQueue(requeueFailedPacks);
      }
    },
  });
  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe: store.subscribe,
    ...createPackCommands(services, store, repository, changeQueue),
    ...createPackLookups(services, store, repository),
  };
}
