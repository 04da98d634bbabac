import {
  startLandDataBackfill,
  type BackfillContext,
} from '@/application/layer/land-data-backfill';
import { layerSettingsSchema, type LayerServices } from '@/application/layer/layer-services';
import { loadPersistedStore } from '@/database/load-persisted-store';

export async function createLayerServices(base: BackfillContext): Promise<LayerServices> {
  return {
    layerSettings: await loadPersistedStore(base, {
      key: 'device/map-layers',
      schema: layerSettingsSchema,
      defaultState: { overlays: [] },
    }),
    landDataBackfill: startLandDataBackfill(base),
  };
}
