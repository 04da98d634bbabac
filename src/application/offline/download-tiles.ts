import pRetry from 'p-retry';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { isCompleteImage } from '@/domain/offline/is-complete-image';
import type { PackTile } from '@/domain/offline/pack-tiles';
import { getPackTilePath } from '@/domain/tiles/tile-layers';
import type { CoreServices } from '../core/core-services';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import { getTileFilePath } from './pack-paths';

export interface TileProgress {
  storedTileCount: number;
  bytes: number;
}

interface TileDownload {
  uid: string;
  tiles: IterableIterator<PackTile>;
  /** Downloads a tile even when it is stored, to bring it to the current pack version. */
  replacesStoredTiles: boolean;
  signal: AbortSignal;
  onProgress(progress: TileProgress): void;
}

type DownloadServices = Pick<CoreServices, 'api' | 'documentFiles'>;

const WORKER_COUNT = 8;
const RETRY_DELAY_MS = 500;
/** Above this count the source is down, and further requests would only use the battery. */
const MAX_FAILED_TILE_COUNT = 24;
const TILES_PER_YIELD = 20;

/** True when the other tiles can still succeed. */
function isSingleTileFailure(error: unknown): boolean {
  return hasErrorCode(error, 'source-unavailable', 'pack-incomplete', 'internal');
}

async function requestTile(
  { api }: DownloadServices,
  { uid, signal }: TileDownload,
  tile: PackTile,
): Promise<Uint8Array> {
  const bytes = await api.getBytes(getPackTilePath(tile.layer, tile), 'account', { uid, signal });
  if (!isCompleteImage(bytes)) {
    throw new AppError(
      'pack-incomplete',
      `tile with sizeBytes=${bytes.length} is not a complete JPEG or PNG`,
    );
  }
  return bytes;
}

/** Resolves to the size of the stored file. */
async function storeTile(
  services: DownloadServices,
  download: TileDownload,
  tile: PackTile,
): Promise<number> {
  const path = getTileFilePath(download.uid, tile.layer, tile);
  const storedBytes = download.replacesStoredTiles
    ? null
    : await services.documentFiles.getFileSize(path);
  if (storedBytes !== null) {
    return storedBytes;
  }
  const bytes = await pRetry(() => requestTile(services, download, tile), {
    retries: 1,
    minTimeout: RETRY_DELAY_MS,
    shouldRetry: (error) =>
      !download.signal.aborted &&
      (isSingleTileFailure(error) || hasErrorCode(error, 'network-unavailable', 'request-timeout')),
  });
  await services.documentFiles.writeFile(path, bytes);
  return bytes.length;
}

/**
 * Stores each tile that is missing. Resolves when all are stored or `signal` is aborted, and never
 * settles while a write is in progress. Rejects with `pack-incomplete` when single tiles failed.
 */
export async function downloadTiles(
  services: DownloadServices,
  download: TileDownload,
): Promise<void> {
  const progress: TileProgress = { storedTileCount: 0, bytes: 0 };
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
        const sizeBytes = await storeTile(services, download, tile);
        progress.storedTileCount += 1;
        progress.bytes += sizeBytes;
        download.onProgress(progress);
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
}
