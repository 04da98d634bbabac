import type { CoreAdapters } from '@/application/core/core-services';
import type { MapAdapters } from '@/application/map/map-services';

export function createMapAdapters(core: CoreAdapters): MapAdapters {
  return {};
}
