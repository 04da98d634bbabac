import type { CoreServices } from '@/application/core/core-services';
import type { ProjectAdapters, ProjectServices } from '@/application/project/project-services';

export async function createProjectServices(
  base: CoreServices & ProjectAdapters,
): Promise<ProjectServices> {
  return {};
}
