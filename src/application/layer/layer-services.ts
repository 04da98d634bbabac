import { z } from 'zod';
import { baseMapSchema, DEFAULT_BASE_MAP } from '@/domain/map/base-maps';
import { overlayLayerSchema } from '@/domain/tiles/tile-layers';
import type { PersistedStore } from '../core/persisted-store';

export const layerSettingsSchema = z.object({
  baseMap: baseMapSchema.default(DEFAULT_BASE_MAP),
  overlays: z.array(overlayLayerSchema),
});
export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export interface LayerServices {
  layerSettings: PersistedStore<LayerSettings>;
}
