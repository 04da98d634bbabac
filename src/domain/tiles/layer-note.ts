import type { MapSource } from './map-sources';
import { MIN_TILE_ZOOMS, type OverlayLayer } from './tile-layers';

export type LayerNote = 'noData' | 'zoomIn' | 'coarse';

/** The reason why an empty overlay does not mean that there is nothing to map, if there is one. */
export function getLayerNote(
  layer: OverlayLayer,
  sources: readonly MapSource[],
  zoom?: number,
): LayerNote | null {
  if (sources.length === 0) {
    return 'noData';
  }
  if (zoom !== undefined && zoom < MIN_TILE_ZOOMS[layer]) {
    return 'zoomIn';
  }
  return sources.some(({ isCoarse }) => isCoarse) ? 'coarse' : null;
}
