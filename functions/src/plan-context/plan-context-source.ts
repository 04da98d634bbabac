import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import {
  getContextTileKey,
  type ContextTile,
  type ReadContextTile,
} from '@/domain/plan/context-tile';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Requester } from '../upstream/requester';
import { buildContextTile, type ContextSources } from './build-context-tile';

export interface PlanContextSource {
  loadTile(tile: Tile, requester: Requester): Promise<ContextTile>;
  /** For one link page or email. After its deadline it returns only cached tiles. */
  createDocumentReader(clientKey: string): ReadContextTile;
}

/** A tile of a dense town takes about 0.5 MB. */
const CACHED_TILE_COUNT = 200;
const INCOMPLETE_TILE_TTL_MS = 20_000;
const DOCUMENT_CONCURRENCY = 4;
const DOCUMENT_DEADLINE_MS = 10_000;

export function createPlanContextSource(sources: ContextSources): PlanContextSource {
  const { clock } = sources;
  const cache = new LRUCache<string, ContextTile, { tile: Tile; requester: Requester }>({
    max: CACHED_TILE_COUNT,
    ttl: millisecondsInHour,
    perf: clock,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleTile, { context: { tile, requester }, options }) => {
      const content = await buildContextTile(sources, tile, requester);
      if (!content.isComplete) {
        options.ttl = INCOMPLETE_TILE_TTL_MS;
      }
      return content;
    },
  });

  function loadTile(tile: Tile, requester: Requester): Promise<ContextTile> {
    return cache.forceFetch(getContextTileKey(tile), { context: { tile, requester } });
  }

  function createDocumentReader(clientKey: string): ReadContextTile {
    const deadline = clock.now() + DOCUMENT_DEADLINE_MS;
    const limitConcurrency = pLimit(DOCUMENT_CONCURRENCY);
    return (tile) =>
      limitConcurrency(async () =>
        clock.now() < deadline
          ? loadTile(tile, { clientKey, purpose: 'screen' })
          : (cache.get(getContextTileKey(tile)) ?? null),
      );
  }

  return { loadTile, createDocumentReader };
}
