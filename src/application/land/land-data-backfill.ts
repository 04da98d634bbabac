import pLimit from 'p-limit';
import { hasErrorCode } from '@/domain/errors/app-error';
import { isLandDataComplete } from '@/domain/land/land-data';
import type { ParcelReference } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import { runInBackground, startAccountTask, type TaskContext } from '../core/background-task';
import type { PendingItemSet } from '../core/pending-item-set';
import { reportUntypedError } from '../core/report-untyped-error';
import type { ProjectServices } from '../project/project-services';
import { completeLandData, reloadConstraints, type LandDataContext } from './update-land-data';
import type { UpgradeMarker } from './upgrade-marker';

export type BackfillContext = TaskContext &
  LandDataContext &
  Pick<ProjectServices, 'subscribeToProjectChanges'>;

export interface BackfillStorage {
  pendingItems: PendingItemSet;
  /** The pending items whose saved planning constraints must also be replaced. */
  outdatedItems: PendingItemSet;
  upgradeMarker: UpgradeMarker;
}

export interface LandDataBackfill {
  /** Tries each pending parcel once. Never rejects. */
  retryPending(): Promise<void>;
  /** Completes a saved parcel without waiting for the next run. Never rejects. */
  includeParcel(reference: ParcelReference): Promise<void>;
}

/** A run reads snapshots outside the visible map, which must not compete with start-up. */
const START_DELAY_MS = 30_000;
/** The server answers 120 requests a minute, and the open parcel must still get its own. */
const MAX_RUN_ITEM_COUNT = 60;
const NEXT_RUN_DELAY_MS = 60_000;

/** Adds land data to each parcel that is saved on this device, until every section has loaded. */
export function startLandDataBackfill(
  context: BackfillContext,
  { pendingItems, outdatedItems, upgradeMarker }: BackfillStorage,
  startDelayMs: number = START_DELAY_MS,
): LandDataBackfill {
  const { savedParcels, network, session, shutdownSignal } = context;
  const getUid = (): string | undefined => session.getState().account?.uid;

  const runSerially = pLimit(1);

  /** Resolves to true when a later attempt could add more. */
  async function updateLandData(uid: string, itemId: string): Promise<boolean> {
    const isIncomplete = await completeLandData(context, itemId);
    if (await outdatedItems.hasItem(uid, itemId)) {
      await reloadConstraints(context, itemId);
      await outdatedItems.removeItem(uid, itemId);
    }
    return isIncomplete;
  }

  async function processParcel(uid: string, itemId: string): Promise<void> {
    if (shutdownSignal.aborted || !network.getState().isOnline || uid !== getUid()) {
      return;
    }
    const isStillPending = await updateLandData(uid, itemId).catch((error: unknown) => {
      reportUntypedError(context, error);
      return !hasErrorCode(error, 'land-area-too-large');
    });
    if (!isStillPending) {
      await pendingItems.removeItem(uid, itemId);
      // A source's rate limit may have left others incomplete. Passes end when one completes none.
      task.scheduleRun(NEXT_RUN_DELAY_MS);
    }
  }

  /** A snapshot that an earlier release completed is no longer pending, but lacks newer sections. */
  async function enqueueEarlierParcels(uid: string): Promise<void> {
    if (await upgradeMarker.isSet(uid)) {
      return;
    }
    const summaries = await savedParcels.listSummaries();
    if (uid === getUid()) {
      for (const { itemId } of summaries) {
        await pendingItems.addItem(uid, itemId);
      }
      await upgradeMarker.setMarker(uid);
    }
  }

  /** The items that the current pass has tried. A long pass takes several runs. */
  const triedItemIds = new Set<string>();

  async function processPendingItems(uid: string): Promise<void> {
    await enqueueEarlierParcels(uid);
    const itemIds = (await pendingItems.listItemIds(uid)).filter((id) => !triedItemIds.has(id));
    for (const itemId of itemIds.slice(0, MAX_RUN_ITEM_COUNT)) {
      triedItemIds.add(itemId);
      await runSerially(processParcel, uid, itemId);
    }
    if (itemIds.length > MAX_RUN_ITEM_COUNT) {
      task.scheduleRun(NEXT_RUN_DELAY_MS);
    } else {
      triedItemIds.clear();
    }
  }

  const task = startAccountTask(context, processPendingItems, startDelayMs);

  async function enqueueParcel(item: ProjectParcel | null): Promise<void> {
    const uid = getUid();
    if (uid && item && !isLandDataComplete(item.snapshot.landData)) {
      await pendingItems.addItem(uid, item.id);
      await runSerially(processParcel, uid, item.id);
    }
  }

  context.subscribeToProjectChanges((changes) => {
    for (const { id, type, origin, isDeleted } of changes) {
      const uid = getUid();
      if (uid !== undefined && type === 'parcel' && !isDeleted) {
        // A pulled parcel waits for the next run, by which its own device has usually completed it.
        runInBackground(
          context,
          origin === 'local'
            ? savedParcels.getParcel(id).then(enqueueParcel)
            : pendingItems.addItem(uid, id),
        );
      }
    }
  });
  return {
    retryPending: () => runInBackground(context, task.runNow()),
    includeParcel: (reference) =>
      runInBackground(context, savedParcels.findByReference(reference).then(enqueueParcel)),
  };
}
