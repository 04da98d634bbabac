import { millisecondsInHour } from 'date-fns/constants';
import { countVertices } from '@/domain/geometry/positions';
import { isSourceInRegions } from '@/domain/tiles/map-sources';
import { OVERLAY_STYLES } from '@/domain/tiles/overlay-styles';
import { findRegions } from '@/domain/tiles/regions';
import type { Tile } from '@/domain/tiles/tile-layers';
import { findServiceZones, type Zone } from '../land/find-zones';
import type { ZoneService } from '../land/zone-services';
import { createLoadingCache } from '../upstream/create-loading-cache';
import type { UpstreamClient } from '../upstream/upstream-client';
import { drawZones } from './draw-zones';
import type { OverlayServices } from './overlay-services';
import { tintPixels } from './pixel-filters';
import { loadRasterTile } from '../raster/raster-service';
import { getAncestorTile, getTileBoundingBox, getTileKey } from '../raster/tile-math';
import type { Pixels } from '../raster/tile-pixels';
import { stackSourceImages, type TileRenderer } from './tile-rendering';

/** One query for a tile of this zoom, about 1.5 km wide, serves all the tiles inside it. */
const ZONE_QUERY_ZOOM = 14;
const CACHED_VERTEX_COUNT = 400_000;

export function createOverlayRenderer(
  client: UpstreamClient,
  { rasterServices, zoneServices }: OverlayServices,
): TileRenderer {
  const loadCached = createLoadingCache<Zone[]>({
    maxSize: CACHED_VERTEX_COUNT,
    max: 2000,
    sizeCalculation: (zones) => zones.reduce((sum, zone) => sum + countVertices(zone.geometry), 1),
    ttl: millisecondsInHour,
  });

  async function drawServiceZones(service: ZoneService, tile: Tile): Promise<Pixels | null> {
    const queryTile = getAncestorTile(tile, ZONE_QUERY_ZOOM);
    const zones = await loadCached(`${service.id}/${getTileKey(queryTile)}`, () =>
      findServiceZones(client, service, getTileBoundingBox(queryTile)),
    );
    return drawZones(zones, tile);
  }

  return ({ tile }) => {
    const regions = findRegions(getTileBoundingBox(tile));
    const providerImages = rasterServices
      .filter(({ id }) => isSourceInRegions(id, regions))
      .map((service) =>
        loadRasterTile(client, service, tile, {
          filterImage: (pixels) => tintPixels(pixels, OVERLAY_STYLES[service.styleId]),
        }),
      );
    const drawnImages = zoneServices
      .filter(({ id }) => isSourceInRegions(id, regions))
      .map((service) => drawServiceZones(service, tile));
    return stackSourceImages([...providerImages, ...drawnImages]);
  };
}
