import { getErrorCode } from '@/domain/errors/app-error';
import { PACK_VERSION, type OfflinePack } from '@/domain/offline/offline-pack';
import { iteratePackTiles } from '@/domain/offline/pack-tiles';
import type { CoreServices } from '../core/core-services';
import { deleteUnusedTiles } from './delete-unused-tiles';
import { downloadTiles } from './download-tiles';
import type { PackStore } from './pack-store';

const PROGRESS_INTERVAL_MS = 250;

async function erasePack(
  { documentFiles }: CoreServices,
  store: PackStore,
  uid: string,
  packId: string,
): Promise<void> {
  const otherPacks = store.getState().packs.filter(({ id }) => id !== packId);
  await deleteUnusedTiles(
    documentFiles,
    uid,
    otherPacks.flatMap(({ regions }) => regions),
  );
  await store.removePack(uid, packId);
}

async function downloadPack(
  services: CoreServices,
  store: PackStore,
  uid: string,
  queuedPack: OfflinePack,
  signal: AbortSignal,
): Promise<void> {
  let pack = queuedPack;
  let publishedAt = services.clock.now();
  store.publishPack(uid, { ...pack, state: 'downloading' });
  try {
    await downloadTiles(services, {
      uid,
      signal,
      tiles: iteratePackTiles(pack.regions),
      replacesStoredTiles: pack.version !== PACK_VERSION,
      onProgress: (progress) => {
        // A resumed download first counts the stored tiles again; the display does not go back.
        if (progress.storedTileCount >= pack.storedTileCount) {
          pack = { ...pack, ...progress };
        }
        if (services.clock.now() - publishedAt >= PROGRESS_INTERVAL_MS) {
          publishedAt = services.clock.now();
          store.publishPack(uid, { ...pack, state: 'downloading' });
        }
      },
    });
    if (signal.aborted) {
      store.publishPack(uid, pack);
    } else {
      await store.savePack(uid, { ...pack, state: 'ready', version: PACK_VERSION });
    }
  } catch (error) {
    // The stored record stays `queued`, so the next launch tries again, even after a full disk.
    store.publishPack(uid, { ...pack, state: 'failed', errorCode: getErrorCode(error) });
  }
}

/** Erases the deleted packs and then downloads the queued ones, until none is left or `signal` aborts. */
export async function processPacks(
  services: CoreServices,
  store: PackStore,
  signal: AbortSignal,
): Promise<void> {
  while (!signal.aborted) {
    const { uid, packs } = store.getState();
    const deletedPack = packs.find(({ state }) => state === 'deleting');
    const queuedPack = packs.find(({ state }) => state === 'queued');
    if (uid !== null && deletedPack) {
      await erasePack(services, store, uid, deletedPack.id);
    } else if (uid !== null && queuedPack && services.network.getState().isOnline) {
      await downloadPack(services, store, uid, queuedPack, signal);
    } else {
      return;
    }
  }
}
