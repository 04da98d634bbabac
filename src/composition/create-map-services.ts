import type { CoreServices } from '@/application/core/core-services';
import type { MapAdapters, MapServices } from '@/application/map/map-services';

export async function createMapServices(base: CoreServices & MapAdapters): Promise<MapServices> {
  return {};
}
