import { hasErrorCode } from '@/domain/errors/app-error';
import { isLandDataComplete, mergeLandData } from '@/domain/land/land-data';
import type { ParcelReference } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import { runInBackground, startBackgroundTask, type TaskContext } from '../core/background-task';
import type { CoreServices } from '../core/core-services';
import type { PendingItemSet } from '../core/pending-item-set';
import { reportUntypedError } from '../core/report-untyped-error';
import type { ProjectServices } from '../project/project-services';
import { createLandDataQuery } from './land-data-query';

export type BackfillContext = TaskContext &
  Pick<CoreServices, 'api' | 'queryClient'> &
  Pick<ProjectServices, 'savedParcels' | 'subscribeToProjectChanges'>;

export interface LandDataBackfill {
  /** Tries each pending parcel once. Never rejects. */
  retryPending(): Promise<void>;
  /** Includes a saved parcel that is not pending, such as one from another device. Never rejects. */
  includeParcel(reference: ParcelReference): Promise<void>;
}

/** A run reads snapshots outside the visible map, which must not compete with start-up. */
const START_DELAY_MS = 30_000;

/** Resolves to true when a later attempt could add more. */
async function completeSnapshot(context: BackfillContext, itemId: string): Promise<boolean> {
  const { api, queryClient, savedParcels } = context;
  const snapshot = (await savedParcels.getParcel(itemId))?.snapshot;
  if (!snapshot || isLandDataComplete(snapshot.landData)) {
    return false;
  }
  const loaded = await queryClient.fetchQuery(createLandDataQuery(api, snapshot));
  const landData = mergeLandData(snapshot.landData, loaded);
  if (JSON.stringify(landData) !== JSON.stringify(snapshot.landData)) {
    // A snapshot that was refreshed meanwhile may have another outline.
    await savedParcels.updateSnapshot(itemId, (current) =>
      current.fetchedAt === snapshot.fetchedAt ? { ...current, landData } : current,
    );
  }
  return !isLandDataComplete(landData);
}

/** Adds land data to each parcel that is saved on this device, until every section has loaded. */
export function startLandDataBackfill(
  context: BackfillContext,
  pendingItems: PendingItemSet,
  startDelayMs: number = START_DELAY_MS,
): LandDataBackfill {
  const { savedParcels, network, session, shutdownSignal } = context;
  const getUid = (): string | undefined => session.getState().account?.uid;

  async function processParcel(uid: string, itemId: string): Promise<void> {
    const isStillPending = await completeSnapshot(context, itemId).catch((error: unknown) => {
      reportUntypedError(context, error);
      return !hasErrorCode(error, 'land-area-too-large');
    });
    if (!isStillPending) {
      await pendingItems.removeItem(uid, itemId);
    }
  }

  async function runOnce(): Promise<void> {
    const uid = getUid();
    if (uid === undefined) {
      return;
    }
    for (const itemId of await pendingItems.listItemIds(uid)) {
      if (shutdownSignal.aborted || !network.getState().isOnline || uid !== getUid()) {
        return;
      }
      await processParcel(uid, itemId);
    }
  }

  const task = startBackgroundTask(context, { runOnce, startDelayMs });

  async function enqueueParcel(item: ProjectParcel | null): Promise<void> {
    const uid = getUid();
    if (uid && item && !isLandDataComplete(item.snapshot.landData)) {
      await pendingItems.addItem(uid, item.id);
      await task.runNow();
    }
  }

  context.subscribeToProjectChanges((changes) => {
    for (const { id, type, origin, isDeleted } of changes) {
      if (type === 'parcel' && origin === 'local' && !isDeleted) {
        runInBackground(context, savedParcels.getParcel(id).then(enqueueParcel));
      }
    }
  });
  return {
    retryPending: () => runInBackground(context, task.runNow()),
    includeParcel: (reference) =>
      runInBackground(context, savedParcels.findByReference(reference).then(enqueueParcel)),
  };
}
