import { getErrorCode } from '@/domain/errors/app-error';
import { PACK_VERSION, type OfflinePack } from '@/domain/offline/offline-pack';
import { iteratePackTiles } from '@/domain/offline/pack-tiles';
import type { CoreServices } from '../core/core-services';
import { deleteUnusedTiles } from './delete-unused-tiles';
import { downloadTiles, type DownloadServices, type TileProgress } from './download-tiles';
import type { PackStore } from './pack-store';

export type PackContext = DownloadServices & Pick<CoreServices, 'clock' | 'network'>;

const PROGRESS_INTERVAL_MS = 500;

async function downloadPack(
  services: PackContext,
  store: PackStore,
  uid: string,
  queuedPack: OfflinePack,
  signal: AbortSignal,
): Promise<void> {
  let pack = queuedPack;
  let savedAt = services.clock.now();

  /** Only saved progress is shown, so a restart never shows less. */
  async function saveProgress({ storedTileCount, bytes }: TileProgress): Promise<void> {
    const now = services.clock.now();
    // A resumed download first counts the stored tiles again.
    if (storedTileCount > pack.storedTileCount && now - savedAt >= PROGRESS_INTERVAL_MS) {
      savedAt = now;
      pack = { ...pack, storedTileCount, bytes: Math.max(bytes, pack.bytes) };
      await store.savePack(uid, { ...pack, state: 'downloading' });
    }
  }

  store.publishPack(uid, { ...pack, state: 'downloading' });
  try {
    const tiles = iteratePackTiles(pack.regions);
    const progress = await downloadTiles(services, {
      uid,
      signal,
      tiles,
      onProgress: saveProgress,
    });
    if (signal.aborted) {
      store.publishPack(uid, pack);
    } else {
      const { contentBeforeUpdate, ...fields } = pack;
      await store.savePack(uid, { ...fields, ...progress, state: 'ready', version: PACK_VERSION });
    }
  } catch (error) {
    // The failure is not stored, so the next launch tries again, even after a full disk.
    const failedPack: OfflinePack = { ...pack, state: 'failed', errorCode: getErrorCode(error) };
    store.publishPack(uid, services.network.getState().isOnline ? failedPack : pack);
  }
}

/** Erases the deleted packs and then downloads the queued ones, until none is left or `signal` aborts. */
export async function processPacks(
  services: PackContext,
  store: PackStore,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const { uid, packs } = store.getState();
    const deletedPack = packs.find(({ state }) => state === 'deleting');
    const queuedPack = packs.find(({ state }) => state === 'queued');
    if (uid !== null && deletedPack) {
      await deleteUnusedTiles(services.documentFiles, store);
      await store.removePack(uid, deletedPack.id);
    } else if (uid !== null && queuedPack && services.network.getState().isOnline) {
      await downloadPack(services, store, uid, queuedPack, signal);
      // The regions of an updated pack can exclude tiles that it had stored.
      if (queuedPack.bytes > 0 && !signal.aborted) {
        await deleteUnusedTiles(services.documentFiles, store);
      }
    } else {
      return;
    }
  }
}
