import { LRUCache } from 'lru-cache';
import { BYTES_PER_MB } from '@/domain/limits';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Requester } from '../upstream/requester';
import type { UpstreamClient } from '../upstream/upstream-client';
import { cropToTile } from './crop-to-tile';
import { parseTileResponse, type RasterService } from './raster-service';
import { getAncestorTile } from './tile-math';
import type { Pixels } from './tile-pixels';

/** Resolves to null where the service has no image. */
export type RasterLoader<Service = RasterService> = (
  service: Service,
  request: Requester & { tile: Tile },
) => Promise<Pixels | null>;

interface SourceImage {
  pixels: Pixels | null;
}

/** Holds the eight images of 2048 px that one view of a layer can take. */
const CACHE_SIZE_BYTES = 144 * BYTES_PER_MB;
/** Decoded images are large, and the tiles of one are requested within seconds. */
const CACHE_TTL_MS = 20_000;

/**
 * Decodes and filters a source's image once for all the tiles that are cut out of it.
 * `filterImage` may return null to discard the image.
 */
export function createRasterLoader<Service extends RasterService = RasterService>(
  client: UpstreamClient,
  filterImage: (pixels: Pixels, service: Service) => Pixels | null = (pixels) => pixels,
): RasterLoader<Service> {
  const cache = new LRUCache<string, SourceImage, () => Promise<SourceImage>>({
    max: 200,
    maxSize: CACHE_SIZE_BYTES,
    sizeCalculation: ({ pixels }) => pixels?.length ?? 1,
    ttl: CACHE_TTL_MS,
    ttlAutopurge: true,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleImage, { context: loadImage }) => loadImage(),
  });

  return async (service, { tile, ...requester }) => {
    const sourceZoom = Math.min(tile.z, service.maxZoom) - (service.metatileLevelCount ?? 0);
    const sourceTile = getAncestorTile(tile, sourceZoom);
    const request = service.createRequest(sourceTile);

    async function loadImage(): Promise<SourceImage> {
      const image = await client.sendRequest(service, { ...request, requester }, parseTileResponse);
      return { pixels: image && filterImage(image, service) };
    }

    const { pixels } = await (sourceTile.z === tile.z
      ? loadImage()
      : cache.forceFetch(JSON.stringify([service.id, request]), { context: loadImage }));
    return pixels && cropToTile(pixels, sourceTile, tile);
  };
}
