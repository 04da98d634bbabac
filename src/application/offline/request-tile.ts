import { millisecondsInSecond } from 'date-fns/constants';
import pRetry from 'p-retry';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import { isCompleteImage } from '@/domain/offline/is-complete-image';
import type { PackTile } from '@/domain/offline/pack-tiles';
import { PLAIN_IMAGERY_HEADER } from '@/domain/tiles/pack-tile-response';
import { getPackTilePath } from '@/domain/tiles/tile-layers';
import type { Services } from '../services';

export interface TileRequestContext extends Pick<Services, 'api' | 'streetTileScale'> {
  uid: string;
  signal: AbortSignal;
}

interface TileResponse {
  bytes: Uint8Array;
  /** True for imagery that lacks its LIDAR shading. */
  isPlain: boolean;
}

const RETRY_DELAY_MS = 500;

/** True when the other tiles can still succeed. */
export function isSingleTileFailure(error: unknown): boolean {
  return hasErrorCode(
    error,
    'source-unavailable',
    'server-unavailable',
    'pack-incomplete',
    'internal',
  );
}

/** Resolves early when `signal` aborts. */
function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    function finishWait(): void {
      clearTimeout(timer);
      signal.removeEventListener('abort', finishWait);
      resolve();
    }
    const timer = setTimeout(finishWait, delayMs);
    signal.addEventListener('abort', finishWait);
  });
}

async function sendRequest(
  { api, streetTileScale, uid, signal }: TileRequestContext,
  tile: PackTile,
): Promise<TileResponse> {
  let isPlain = false;
  const bytes = await api.getBytes(getPackTilePath(tile.layer, tile, streetTileScale), 'account', {
    uid,
    signal,
    onHeaders: (headers) => {
      isPlain = PLAIN_IMAGERY_HEADER in headers;
    },
  });
  if (!isCompleteImage(bytes)) {
    throw new AppError(
      'pack-incomplete',
      `tile with sizeBytes=${bytes.length} is not a complete JPEG or PNG`,
    );
  }
  return { bytes, isPlain };
}

/** A source with a request budget makes the server name a delay, which is no failure. */
async function sendWithinRateLimit(
  context: TileRequestContext,
  tile: PackTile,
): Promise<TileResponse> {
  try {
    return await sendRequest(context, tile);
  } catch (error) {
    const retryAfterSeconds = error instanceof AppError && error.details.retryAfterSeconds;
    if (typeof retryAfterSeconds !== 'number' || context.signal.aborted) {
      throw error;
    }
    await waitForDelay(retryAfterSeconds * millisecondsInSecond, context.signal);
    return sendWithinRateLimit(context, tile);
  }
}

export function requestTile(context: TileRequestContext, tile: PackTile): Promise<TileResponse> {
  return pRetry(() => sendWithinRateLimit(context, tile), {
    retries: 1,
    minTimeout: RETRY_DELAY_MS,
    shouldRetry: (error) =>
      !context.signal.aborted &&
      (isSingleTileFailure(error) || hasErrorCode(error, 'network-unavailable', 'request-timeout')),
  });
}
