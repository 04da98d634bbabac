import { getTileUrlTemplate, MAX_TILE_ZOOM, PACK_LAYERS } from '@/domain/tiles/tile-layers';
import { useServices } from '../core/use-services';
import type { MapTileLayer } from './map-view';

export function useTileLayers(): MapTileLayer[] {
  const { apiBaseUrl } = useServices();
  return PACK_LAYERS.map((layer) => ({
    id: layer,
    urlTemplate: getTileUrlTemplate(apiBaseUrl, layer),
    maxNativeZoom: MAX_TILE_ZOOM,
  }));
}
