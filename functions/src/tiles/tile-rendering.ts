import { millisecondsInDay } from 'date-fns/constants';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import { MIN_TILE_ZOOMS, type TileLayer } from '@/domain/tiles/tile-layers';
import { createLoadingCache } from '../upstream/create-loading-cache';
import { applyTimeout } from '../upstream/deadline';
import { getTileKey } from '../raster/tile-math';
import {
  createTransparentPixels,
  encodePixels,
  stackPixels,
  type Pixels,
} from '../raster/tile-pixels';
import type { EncodedTile } from '../raster/tile-pixels';
import type { TileRequest, TileSource } from './tile-source';

export interface RenderedTile extends Pick<EncodedTile, 'isFinal'> {
  /** Null is a transparent tile. */
  pixels: Pixels | null;
}

export type TileRenderer = (request: TileRequest) => Promise<RenderedTile>;

const CACHE_SIZE_BYTES = 96 * BYTES_PER_MB;
/** A drawn image may need several pages of features, each with its own deadline. */
const SOURCE_IMAGE_TIMEOUT_MS = 17_000;

/** Turns a source's typed failure into a transparent tile that is not final. */
export async function settleTile(loading: Promise<Pixels | null>): Promise<RenderedTile> {
  try {
    return { pixels: await applyTimeout(loading, SOURCE_IMAGE_TIMEOUT_MS), isFinal: true };
  } catch (error) {
    if (error instanceof AppError) {
      return { pixels: null, isFinal: false };
    }
    throw error;
  }
}

/** Composites `tiles`, lowest first. */
export async function stackTiles(tiles: RenderedTile[]): Promise<RenderedTile> {
  return {
    pixels: await stackPixels(tiles.map(({ pixels }) => pixels)),
    isFinal: tiles.every(({ isFinal }) => isFinal),
  };
}

/** Composites the images of several sources, lowest first, omitting those that fail. */
export async function stackSourceImages(loadings: Promise<Pixels | null>[]): Promise<RenderedTile> {
  return stackTiles(await Promise.all(loadings.map(settleTile)));
}

/** Adds the zoom limits, encoding, coalescing and a cache of final tiles to `renderers`. */
export function createRenderingTileSource(renderers: Record<TileLayer, TileRenderer>): TileSource {
  const loadCached = createLoadingCache<EncodedTile>(
    {
      maxSize: CACHE_SIZE_BYTES,
      max: 20_000,
      sizeCalculation: ({ bytes }) => bytes.length,
      ttl: millisecondsInDay,
    },
    ({ isFinal }) => isFinal,
  );

  async function renderTile(request: TileRequest): Promise<EncodedTile> {
    const { pixels, isFinal } =
      request.tile.z < MIN_TILE_ZOOMS[request.layer]
        ? { pixels: null, isFinal: true }
        : await renderers[request.layer](request);
    return { ...(await encodePixels(pixels ?? createTransparentPixels())), isFinal };
  }

  return {
    getTile: (request) =>
      loadCached(`${request.purpose}/${request.layer}/${getTileKey(request.tile)}`, () =>
        renderTile(request),
      ),
  };
}
