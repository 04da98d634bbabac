import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import { getTileSizePx, MIN_TILE_ZOOMS, type TileLayer } from '@/domain/tiles/tile-layers';
import { getTileKey } from '../raster/tile-math';
import {
  createTransparentPixels,
  encodePixels,
  stackPixels,
  type EncodedImage,
  type Pixels,
} from '../raster/tile-pixels';
import { applyTimeout } from '../upstream/deadline';
import { HostBusyError } from '../upstream/host-queue';
import { RequestDroppedError, retryDroppedLoad } from '../upstream/requester';
import type { EncodedTile, TileRequest, TileSource, TileStatus } from './tile-source';

export interface RenderedTile extends TileStatus {
  /** Null is a transparent tile. */
  pixels: Pixels | null;
  /** Replaces the default encoding, which suits photographs and fills. */
  encodePixels?: (pixels: Pixels) => Promise<EncodedImage>;
}

export type TileRenderer = (request: TileRequest) => Promise<RenderedTile>;
/** A layer's last step may encode the tile itself. */
export type LayerRenderer = (request: TileRequest) => Promise<RenderedTile | EncodedTile>;

const CACHE_SIZE_BYTES = 96 * BYTES_PER_MB;
/** A drawn image may need several pages of features, each with its own deadline. */
const SOURCE_IMAGE_TIMEOUT_MS = 17_000;

/** Turns a source's typed failure into a transparent tile that is not final. */
export async function catchRenderingFailure<FinalTile>(
  rendering: Promise<FinalTile>,
): Promise<FinalTile | RenderedTile> {
  try {
    return await applyTimeout(rendering, SOURCE_IMAGE_TIMEOUT_MS);
  } catch (error) {
    if (!(error instanceof AppError) || error instanceof RequestDroppedError) {
      throw error;
    }
    const retryAfterSeconds = error instanceof HostBusyError ? error.retryAfterSeconds : undefined;
    return { pixels: null, isFinal: false, retryAfterSeconds };
  }
}

export function catchSourceFailure(loading: Promise<Pixels | null>): Promise<RenderedTile> {
  return catchRenderingFailure(loading.then((pixels) => ({ pixels, isFinal: true })));
}

/** Composites `tiles`, lowest first. */
export async function stackTiles(tiles: RenderedTile[]): Promise<RenderedTile> {
  const substitutes = tiles.filter(({ isFinal }) => !isFinal);
  const delaysSeconds = substitutes.flatMap(({ retryAfterSeconds }) => retryAfterSeconds ?? []);
  return {
    pixels: await stackPixels(tiles.map(({ pixels }) => pixels)),
    isFinal: substitutes.length === 0,
    retryAfterSeconds: delaysSeconds.length > 0 ? Math.max(...delaysSeconds) : undefined,
    isPlainImagery: substitutes.length === 1 && substitutes[0].isPlainImagery,
  };
}

/** Composites the images of several sources, lowest first, omitting those that fail. */
export async function stackSourceImages(loadings: Promise<Pixels | null>[]): Promise<RenderedTile> {
  return stackTiles(await Promise.all(loadings.map(catchSourceFailure)));
}

/** Adds the zoom limits, encoding, coalescing and a cache of final tiles to `renderers`. */
export function createRenderingTileSource(renderers: Record<TileLayer, LayerRenderer>): TileSource {
  const blankImages = new LRUCache<number, EncodedImage>({
    max: 2,
    fetchMethod: (sizePx) => encodePixels(createTransparentPixels(sizePx)),
  });

  async function renderTile(request: TileRequest): Promise<EncodedTile> {
    const { layer, tile } = request;
    const renderedTile: RenderedTile | EncodedTile =
      tile.z < MIN_TILE_ZOOMS[layer]
        ? { pixels: null, isFinal: true }
        : await renderers[layer](request);
    if ('bytes' in renderedTile) {
      return renderedTile;
    }
    const { pixels, encodePixels: encodeTile = encodePixels, ...status } = renderedTile;
    const image = await (pixels
      ? encodeTile(pixels)
      : blankImages.forceFetch(getTileSizePx(layer)));
    return { ...image, ...status };
  }

  const cache = new LRUCache<string, EncodedTile, TileRequest>({
    max: 20_000,
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: ({ bytes }) => bytes.length,
    ttl: millisecondsInDay,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleTile, { context }) => renderTile(context),
  });

  return {
    async getTile(request) {
      const key = [request.purpose, request.layer, request.scale, getTileKey(request.tile)].join();
      const tile = await retryDroppedLoad(request, () =>
        cache.forceFetch(key, { context: request }),
      );
      if (!tile.isFinal) {
        cache.delete(key);
      }
      return tile;
    },
  };
}
