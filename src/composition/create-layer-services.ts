import type { CoreServices } from '@/application/core/core-services';
import { layerSettingsSchema, type LayerServices } from '@/application/layer/layer-services';
import { loadPersistedStore } from '@/database/load-persisted-store';

export async function createLayerServices(base: CoreServices): Promise<LayerServices> {
  return {
    layerSettings: await loadPersistedStore(base, {
      key: 'device/map-layers',
      schema: layerSettingsSchema,
      defaultState: { overlays: [] },
    }),
  };
}
