import pLimit from 'p-limit';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { isLandDataComplete, mergeLandData } from '@/domain/land/land-data';
import type { ParcelReference } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import type { AccountServices } from '../account/account-services';
import { getAccountKeyPrefix } from '../core/account-namespace';
import type { CoreServices } from '../core/core-services';
import type { ProjectServices } from '../project/project-services';
import { createLandDataQuery } from './land-data-query';

export type BackfillContext = CoreServices &
  Pick<AccountServices, 'session'> &
  Pick<ProjectServices, 'savedParcels' | 'subscribeToProjectChanges'>;

export interface LandDataBackfill {
  /** Tries each pending parcel once. Never rejects. */
  retryPending(): Promise<void>;
  /** Includes a saved parcel that is not pending, such as one from another device. Never rejects. */
  includeParcel(reference: ParcelReference): Promise<void>;
}

/** A retry reads snapshots outside the visible map, which must not compete with start-up. */
const FIRST_RETRY_DELAY_MS = 30_000;

/** One key marks each pending parcel, so that a retry finds them without reading every snapshot. */
function getPendingKeyPrefix({ session }: BackfillContext): string | null {
  const { account } = session.getState();
  return account && `${getAccountKeyPrefix(account.uid)}pending-land-data/`;
}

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

/**
 * Adds land data to each parcel that is saved on this device. A parcel stays pending until every
 * section has loaded, and is retried after start-up, on reconnection and on return to the foreground.
 */
export function startLandDataBackfill(
  context: BackfillContext,
  firstRetryDelayMs: number = FIRST_RETRY_DELAY_MS,
): LandDataBackfill {
  const { keyValueStore, savedParcels, network, appState, session, crashReporter, shutdownSignal } =
    context;
  const runSerially = pLimit(1);

  function reportUntypedError(error: unknown): void {
    if (!(error instanceof AppError) && !shutdownSignal.aborted) {
      crashReporter.reportError(error);
    }
  }

  async function processParcel(keyPrefix: string, itemId: string): Promise<void> {
    const isSameAccount = keyPrefix === getPendingKeyPrefix(context);
    if (shutdownSignal.aborted || !network.getState().isOnline || !isSameAccount) {
      return;
    }
    const isStillPending = await completeSnapshot(context, itemId).catch((error: unknown) => {
      reportUntypedError(error);
      return !hasErrorCode(error, 'land-area-too-large');
    });
    if (!isStillPending) {
      await keyValueStore.removeItems([keyPrefix + itemId]);
    }
  }

  async function enqueueParcel(item: ProjectParcel | null): Promise<void> {
    const keyPrefix = getPendingKeyPrefix(context);
    if (keyPrefix && item && !isLandDataComplete(item.snapshot.landData)) {
      await keyValueStore.setItem(keyPrefix + item.id, 'true');
      await runSerially(() => processParcel(keyPrefix, item.id));
    }
  }

  async function processPendingParcels(): Promise<void> {
    const keyPrefix = getPendingKeyPrefix(context);
    if (keyPrefix) {
      for (const key of await keyValueStore.listKeys(keyPrefix)) {
        await runSerially(() => processParcel(keyPrefix, key.slice(keyPrefix.length)));
      }
    }
  }

  const retryPending = (): Promise<void> => processPendingParcels().catch(reportUntypedError);

  const firstRetryTimer = setTimeout(retryPending, firstRetryDelayMs);
  const unsubscribeFunctions = [
    () => clearTimeout(firstRetryTimer),
    context.subscribeToProjectChanges((changes) =>
      changes
        .filter(
          ({ type, origin, isDeleted }) => type === 'parcel' && origin === 'local' && !isDeleted,
        )
        .forEach(({ id }) =>
          savedParcels.getParcel(id).then(enqueueParcel).catch(reportUntypedError),
        ),
    ),
    network.subscribe(({ isOnline }) => isOnline && retryPending()),
    appState.subscribe(({ isForeground }) => isForeground && retryPending()),
    session.subscribe(
      ({ account }, previous) => account?.uid !== previous.account?.uid && retryPending(),
    ),
  ];
  shutdownSignal.addEventListener('abort', () =>
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe()),
  );
  return {
    retryPending,
    includeParcel: (reference) =>
      savedParcels.findByReference(reference).then(enqueueParcel).catch(reportUntypedError),
  };
}
