import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { ReadGridFile } from '@/domain/geodesy/grid-converter';
import { countVertices } from '@/domain/geometry/positions';
import { isSourceInRegions } from '@/domain/tiles/map-sources';
import { OVERLAY_STYLES } from '@/domain/tiles/overlay-styles';
import { findRegions } from '@/domain/tiles/regions';
import { findServiceZones, type Zone } from '../land/find-zones';
import type { ZoneService } from '../land/zone-services';
import { createRasterLoader } from '../raster/raster-loader';
import { getAncestorTile, getTileBoundingBox, getTileKey } from '../raster/tile-math';
import { stackPixels, type Pixels } from '../raster/tile-pixels';
import { bindRequester, type UpstreamClient } from '../upstream/upstream-client';
import { drawZones } from './draw-zones';
import { FAILURE_HATCHING } from './failure-hatching';
import type { OverlayServices, RasterOverlayService } from './overlay-services';
import { tintPixels } from './pixel-filters';
import { stackSourceImages, type TileRenderer } from './tile-rendering';
import type { TileRequest } from './tile-source';

/** One query for a tile of this zoom, about 1.5 km wide, serves all the tiles inside it. */
const ZONE_QUERY_ZOOM = 14;
const CACHED_VERTEX_COUNT = 400_000;

export function createOverlayRenderer(
  client: UpstreamClient,
  { rasterServices, zoneServices }: OverlayServices,
  readGridFile: ReadGridFile,
): TileRenderer {
  const loadRasterTile = createRasterLoader<RasterOverlayService>(
    client,
    (pixels, { styleId, ignoredColor }) =>
      tintPixels(pixels, OVERLAY_STYLES[styleId], ignoredColor),
  );
  const zoneCache = new LRUCache<string, Zone[], TileRequest & { service: ZoneService }>({
    max: 2000,
    maxSize: CACHED_VERTEX_COUNT,
    sizeCalculation: (zones) => zones.reduce((sum, zone) => sum + countVertices(zone.geometry), 1),
    ttl: millisecondsInHour,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _staleZones, { context: { service, tile, ...requester } }) =>
      findServiceZones(
        bindRequester(client, requester),
        service,
        getTileBoundingBox(tile),
        readGridFile,
      ),
  });

  async function drawServiceZones(
    service: ZoneService,
    request: TileRequest,
  ): Promise<Pixels | null> {
    const tile = getAncestorTile(request.tile, ZONE_QUERY_ZOOM);
    const zones = await zoneCache.forceFetch(`${service.id}/${getTileKey(tile)}`, {
      context: { ...request, service, tile },
    });
    return drawZones(zones, request.tile);
  }

  return async (request) => {
    const regions = findRegions(getTileBoundingBox(request.tile));
    const providerImages = rasterServices
      .filter(({ id }) => isSourceInRegions(id, regions))
      .map((service) => loadRasterTile(service, request));
    const drawnImages = zoneServices
      .filter(({ id }) => isSourceInRegions(id, regions))
      .map((service) => drawServiceZones(service, request));
    const { pixels, isFinal } = await stackSourceImages([...providerImages, ...drawnImages]);
    return { pixels: isFinal ? pixels : await stackPixels([pixels, FAILURE_HATCHING]), isFinal };
  };
}
