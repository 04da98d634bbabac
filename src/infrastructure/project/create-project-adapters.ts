import type { CoreAdapters } from '@/application/core/core-services';
import type { ProjectAdapters } from '@/application/project/project-services';

export function createProjectAdapters(core: CoreAdapters): ProjectAdapters {
  return {};
}
