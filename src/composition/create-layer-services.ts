import type { CoreServices } from '@/application/core/core-services';
import type { LayerServices } from '@/application/layer/layer-services';

export async function createLayerServices(base: CoreServices): Promise<LayerServices> {
  return {};
}
