import { z } from 'zod';
import type { OverlayLayer, PackLayer, TileLayer } from '../tiles/tile-layers';

export const baseMapSchema = z.enum(['satellite', 'hybrid', 'map']);
export type BaseMap = z.infer<typeof baseMapSchema>;
export const DEFAULT_BASE_MAP: BaseMap = 'hybrid';

/** From bottom to top. */
export function listOnlineLayers(baseMap: BaseMap, overlays: readonly OverlayLayer[]): TileLayer[] {
  switch (baseMap) {
    case 'satellite':
      return ['imagery', ...overlays, 'outlines'];
    case 'hybrid':
      return ['imagery', ...overlays, 'streets', 'outlines'];
    case 'map':
      return ['street-map', ...overlays, 'map-outlines'];
  }
}

/** From bottom to top. A pack has no `street-map`, so Map falls back to Hybrid. */
export function listDownloadedLayers(baseMap: BaseMap): PackLayer[] {
  return baseMap === 'satellite' ? ['imagery', 'outlines'] : ['imagery', 'streets', 'outlines'];
}
