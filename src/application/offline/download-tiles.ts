import { AppError } from '@/domain/errors/app-error';
import type { PackTile } from '@/domain/offline/pack-tiles';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import type { Services } from '../services';
import { getPlainMarkerDirectory, getPlainMarkerName, getTileFilePath } from './pack-paths';
import { isSingleTileFailure, requestTile } from './request-tile';

export interface TileProgress {
  storedTileCount: number;
  bytes: number;
  hasPlainImagery: boolean;
}

interface TileDownload {
  uid: string;
  tiles: IterableIterator<PackTile>;
  signal: AbortSignal;
  onProgress(progress: TileProgress): Promise<void> | void;
}

export type DownloadServices = Pick<Services, 'api' | 'documentFiles' | 'streetTileScale'>;

const WORKER_COUNT = 8;
/** Above this count the source is down, and further requests would only use the battery. */
const MAX_FAILED_TILE_COUNT = 24;
const TILES_PER_YIELD = 20;

/** Downloads a tile that is missing, or that `plainMarkerNames` lists. */
async function storeTile(
  services: DownloadServices,
  { uid, signal }: TileDownload,
  tile: PackTile,
  plainMarkerNames: Set<string>,
): Promise<{ sizeBytes: number; isPlain: boolean }> {
  const { api, streetTileScale, documentFiles } = services;
  const path = getTileFilePath(uid, tile.layer, tile);
  const markerName = getPlainMarkerName(tile.layer, tile);
  const wasPlain = plainMarkerNames.has(markerName);
  const storedBytes = wasPlain ? null : await documentFiles.getFileSize(path);
  if (storedBytes !== null) {
    return { sizeBytes: storedBytes, isPlain: false };
  }

  const { bytes, isPlain } = await requestTile({ api, streetTileScale, uid, signal }, tile);
  // The marker exists whenever the stored tile may be plain, also after an interruption.
  const markerPath = `${getPlainMarkerDirectory(uid)}/${markerName}`;
  if (isPlain) {
    await documentFiles.writeFile(markerPath, '');
  }
  await documentFiles.writeFile(path, bytes);
  if (wasPlain && !isPlain) {
    await documentFiles.deleteFile(markerPath);
  }
  return { sizeBytes: bytes.length, isPlain };
}

/**
 * Stores each tile that is missing. Resolves when all are stored or `signal` is aborted, and never
 * settles while a write is in progress. Rejects with `pack-incomplete` when single tiles failed.
 */
export async function downloadTiles(
  services: DownloadServices,
  download: TileDownload,
): Promise<TileProgress> {
  const progress: TileProgress = { storedTileCount: 0, bytes: 0, hasPlainImagery: false };
  const plainMarkerNames = new Set(
    await services.documentFiles.listDirectory(getPlainMarkerDirectory(download.uid)),
  );
  const fatalErrors: unknown[] = [];
  let failedTileCount = 0;

  async function runWorker(): Promise<void> {
    let processedCount = 0;
    // All workers share one iterator, so each tile goes to exactly one of them.
    for (const tile of download.tiles) {
      if (
        download.signal.aborted ||
        fatalErrors.length > 0 ||
        failedTileCount > MAX_FAILED_TILE_COUNT
      ) {
        return;
      }
      try {
        const { sizeBytes, isPlain } = await storeTile(services, download, tile, plainMarkerNames);
        progress.storedTileCount += 1;
        progress.bytes += sizeBytes;
        progress.hasPlainImagery ||= isPlain;
        await download.onProgress(progress);
      } catch (error) {
        failedTileCount += 1;
        if (!isSingleTileFailure(error)) {
          fatalErrors.push(error);
        }
      }
      processedCount += 1;
      if (processedCount % TILES_PER_YIELD === 0) {
        await yieldToEventLoop();
      }
    }
  }

  await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));
  if (failedTileCount > 0 && !download.signal.aborted) {
    throw (
      fatalErrors[0] ??
      new AppError('pack-incomplete', `failedTileCount=${failedTileCount} tiles were not stored`)
    );
  }
  return progress;
}
