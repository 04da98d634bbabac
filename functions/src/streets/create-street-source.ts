import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { AppError } from '@/domain/errors/app-error';
import { BYTES_PER_MB } from '@/domain/limits';
import type { Tile } from '@/domain/tiles/tile-layers';
import { getTileKey } from '../raster/tile-math';
import type { Logger } from '../server-context';
import { addCircuitBreaker } from '../upstream/circuit-breaker';
import { createUpstreamClient, type UpstreamContext } from '../upstream/upstream-client';
import { decodeStreetTile } from './decode-street-tile';
import { findFeaturesInBox } from './find-features-in-box';
import { openStreetArchive, type VectorTileReader } from './street-archive';
import { MAX_STREET_DATA_ZOOM, type StreetSource, type StreetTile } from './street-source';

/** Of encoded tiles. With their decoded attributes they take about five times as much. */
const CACHE_SIZE_BYTES = 32 * BYTES_PER_MB;

export function composeStreetSource(readTile: VectorTileReader, logger: Logger): StreetSource {
  const cache = new LRUCache<string, StreetTile, Tile>({
    max: 4000,
    maxSize: CACHE_SIZE_BYTES,
    ttl: millisecondsInDay,
    ignoreFetchAbort: true,
    async fetchMethod(_key, _staleTile, { context: tile, options }) {
      const bytes = await readTile(tile);
      options.size = (bytes?.length ?? 0) + 1;
      return decodeStreetTile(tile, bytes);
    },
  });

  async function loadTile(tile: Tile): Promise<StreetTile> {
    try {
      return await cache.forceFetch(getTileKey(tile), { context: tile });
    } catch (cause) {
      if (cause instanceof AppError) {
        throw cause;
      }
      logger.warn(`street data is unreadable: ${String(cause)}`);
      throw new AppError('source-unavailable', 'street data is unreadable', { cause });
    }
  }

  return {
    loadTile,
    findFeatures: (layer, box, zoom = MAX_STREET_DATA_ZOOM, isIncluded = () => true) =>
      findFeaturesInBox(loadTile, { layer, box, zoom, isIncluded }),
  };
}

export function createStreetSource(context: UpstreamContext): StreetSource {
  const client = addCircuitBreaker(createUpstreamClient(context), context.clock);
  return composeStreetSource(openStreetArchive(context.environment, client), context.logger);
}
