import {
  getTileUrlTemplate,
  MAX_TILE_ZOOM,
  TILE_SIZE_PX,
  type TileLayer,
} from '@/domain/tiles/tile-layers';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import { useMapLayers } from '../layer/use-map-layers';
import { useOfflineTileDirectoryUri } from '../offline/use-offline-tile-directory-uri';
import type { MapTileLayer } from './map-view';

/**
 * From bottom to top. The downloaded layers lie below the online ones, so they show through where a
 * weak connection delivers no tile.
 */
export function useTileLayers(): MapTileLayer[] {
  const { apiBaseUrl } = useServices();
  const isOnline = useIsOnline();
  const { overlays } = useMapLayers();
  const imageryDirectoryUri = useOfflineTileDirectoryUri('imagery');
  const outlinesDirectoryUri = useOfflineTileDirectoryUri('outlines');

  function createLayer(layer: TileLayer): MapTileLayer {
    const urlTemplate = getTileUrlTemplate(apiBaseUrl, layer);
    return { id: layer, urlTemplate, tileSizePx: TILE_SIZE_PX, maxNativeZoom: MAX_TILE_ZOOM };
  }

  function createPackLayers(layer: TileLayer, offlineDirectoryUri: string | null): MapTileLayer[] {
    return offlineDirectoryUri === null
      ? []
      : [{ ...createLayer(layer), id: `offline-${layer}`, offlineDirectoryUri }];
  }

  const onlineLayers: TileLayer[] = isOnline ? ['imagery', ...overlays, 'outlines'] : [];
  return [
    ...createPackLayers('imagery', imageryDirectoryUri),
    ...createPackLayers('outlines', outlinesDirectoryUri),
    ...onlineLayers.map(createLayer),
  ];
}
