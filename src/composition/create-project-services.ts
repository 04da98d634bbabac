import type { AccountServices } from '@/application/account/account-services';
import { GUEST_UID } from '@/application/core/account-namespace';
import type { CoreServices } from '@/application/core/core-services';
import { addPhotos, recoverPhotos } from '@/application/project/add-attachments';
import { eraseAttachmentCopies } from '@/application/project/erase-attachment-copies';
import type { TransferRepository } from '@/application/project/media-queue';
import { createProjectPrompt } from '@/application/project/project-prompt';
import type {
  ProjectAdapters,
  ProjectServices,
  RecordChange,
} from '@/application/project/project-services';
import { refetchProjectQueries } from '@/application/project/project-queries';
import { createSyncWorkers } from '@/application/sync/create-sync-workers';
import type { SyncServices } from '@/application/sync/sync-service';
import { createPhotoTarget } from '@/database/photo-target';
import type { RecordStore } from '@/database/records/record-store';
import { createRecordStoreRegistry } from '@/database/records/record-store-registry';
import { createRepositories } from '@/database/repositories/create-repositories';
import { createSyncRepository } from '@/database/repositories/sync-repository';
import { createTransferRepository } from '@/database/repositories/transfer-repository';
import { canUseFeature } from '@/domain/billing/entitlement';
import { LIMITS } from '@/domain/limits';
import { RECORD_TYPES } from '@/domain/records/records';

type BaseServices = CoreServices &
  ProjectAdapters &
  Pick<AccountServices, 'session' | 'accountErasureHandlers'>;

function getProjectLimit({ session, clock }: BaseServices): number {
  const { account, entitlement } = session.getState();
  if (!account) {
    return 0;
  }
  const isUnlimited = canUseFeature(entitlement, 'unlimited-projects', clock.now());
  return isUnlimited ? Infinity : LIMITS.freeProjectCount;
}

export async function createProjectServices(
  base: BaseServices,
): Promise<ProjectServices & SyncServices> {
  const { session, appState, crashReporter, queryClient, shutdownSignal } = base;
  const changeListeners = new Set<(changes: RecordChange[]) => void>();
  const getUid = (): string => session.getState().account?.uid ?? GUEST_UID;

  const openStore = createRecordStoreRegistry(base, (uid) => ({
    onCorruption: () => refetchProjectQueries(queryClient, RECORD_TYPES),
    onChange: (changes) => {
      if (uid === getUid()) {
        refetchProjectQueries(
          queryClient,
          changes.map(({ type }) => type),
        );
        changeListeners.forEach((listener) => listener(changes));
      }
    },
  }));
  const getStore = (): Promise<RecordStore> => openStore(getUid());
  const getTransferRepository = (uid: string): TransferRepository =>
    createTransferRepository(() => openStore(uid));
  const subscribeToProjectChanges: ProjectServices['subscribeToProjectChanges'] = (listener) => {
    changeListeners.add(listener);
    return () => changeListeners.delete(listener);
  };

  const repositories = createRepositories(getStore, () => getProjectLimit(base));
  const workers = createSyncWorkers({
    ...base,
    subscribeToProjectChanges,
    getTransferRepository,
    getSyncRepository: (uid) => createSyncRepository(() => openStore(uid)),
  });
  // A download changes the local path of an attachment, but not its record.
  workers.mediaQueue.subscribe(() => refetchProjectQueries(queryClient, ['attachment']));

  function saveIndexInBackground(): void {
    if (!appState.getState().isForeground && session.getState().account) {
      getStore()
        .then((store) => store.saveIndex())
        .catch(crashReporter.reportError);
    }
  }
  shutdownSignal.addEventListener('abort', appState.subscribe(saveIndexInBackground));
  subscribeToProjectChanges(saveIndexInBackground);

  base.accountErasureHandlers.add(async (uid) => {
    // Waits for a write that is in progress, which would otherwise outlast the erasure.
    await (await openStore(uid)).runExclusively(async () => undefined);
    await eraseAttachmentCopies(base, await getTransferRepository(uid).listRemoteKeys());
  });

  const attachmentContext = {
    ...base,
    ...repositories,
    photoTarget: createPhotoTarget(base.keyValueStore),
  };
  recoverPhotos(attachmentContext).catch(crashReporter.reportError);

  return {
    ...repositories,
    ...workers,
    subscribeToProjectChanges,
    projectPrompt: createProjectPrompt(),
    addPhotos: (projectId, source, maxCount) =>
      addPhotos(attachmentContext, projectId, source, maxCount),
  };
}
