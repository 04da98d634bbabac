import type { CoreAdapters } from '@/application/core/core-services';
import type { MapAdapters } from '@/application/map/map-services';

export async function createDevMapAdapters(core: CoreAdapters): Promise<MapAdapters> {
  return {};
}
