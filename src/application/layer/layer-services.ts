import { z } from 'zod';
import { overlayLayerSchema } from '@/domain/tiles/tile-layers';
import type { PersistedStore } from '../core/persisted-store';

export const layerSettingsSchema = z.object({ overlays: z.array(overlayLayerSchema) });
export type LayerSettings = z.infer<typeof layerSettingsSchema>;

export interface LayerServices {
  layerSettings: PersistedStore<LayerSettings>;
}
