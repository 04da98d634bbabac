import type { CoreServices } from '@/application/core/core-services';
import { layerSettingsSchema, type LayerServices } from '@/application/layer/layer-services';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { DEFAULT_BASE_MAP } from '@/domain/map/base-maps';

export async function createLayerServices(base: CoreServices): Promise<LayerServices> {
  return {
    layerSettings: await loadPersistedStore(base, {
      key: 'device/map-layers',
      schema: layerSettingsSchema,
      defaultState: { baseMap: DEFAULT_BASE_MAP, overlays: [] },
    }),
  };
}
