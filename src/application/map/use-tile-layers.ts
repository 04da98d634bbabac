import { listDownloadedLayers, listOnlineLayers } from '@/domain/map/base-maps';
import {
  getMaxTileZoom,
  getTileSizePx,
  getTileUrlTemplate,
  MAX_TILE_ZOOM,
  type TileLayer,
} from '@/domain/tiles/tile-layers';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { useMapLayers } from '../layer/use-map-layers';
import { usePackDirectories } from '../offline/use-pack-directories';
import type { MapTileLayer } from './map-view';

/**
 * From bottom to top. The downloaded layers lie below the online ones, so they show through where a
 * weak connection delivers no tile.
 */
export function useTileLayers(): MapTileLayer[] {
  const { apiBaseUrl, streetTileScale } = useServices();
  const isOnline = useIsOnline();
  const { baseMap, overlays } = useMapLayers();
  const packDirectories = usePackDirectories(listDownloadedLayers(baseMap));

  function createLayer(layer: TileLayer): MapTileLayer {
    return {
      id: layer,
      urlTemplate: getTileUrlTemplate(apiBaseUrl, layer, streetTileScale),
      tileSizePx: getTileSizePx(layer),
      maxNativeZoom: getMaxTileZoom(layer),
    };
  }

  const packLayers = packDirectories.map(({ layer, directoryUri }) => ({
    ...createLayer(layer),
    id: `offline-${layer}`,
    maxNativeZoom: MAX_TILE_ZOOM,
    offlineDirectoryUri: directoryUri,
  }));
  return isOnline
    ? [...packLayers, ...listOnlineLayers(baseMap, overlays).map(createLayer)]
    : packLayers;
}
