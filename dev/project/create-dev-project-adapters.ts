import type { CoreAdapters } from '@/application/core/core-services';
import type { ProjectAdapters } from '@/application/project/project-services';

export async function createDevProjectAdapters(core: CoreAdapters): Promise<ProjectAdapters> {
  return {};
}
