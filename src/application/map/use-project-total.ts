import { computeTotalArea } from '@/domain/geometry/compute-total-area';
import { getParcelKey } from '@/domain/parcel/parcel';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

export interface ProjectTotal {
  name: string;
  parcelCount: number;
  areaM2: number;
  hasOverlap: boolean;
}

/** Undefined while loading and without `projectId`; null for a missing or deleted project. */
export function useProjectTotal(projectId: string | undefined): ProjectTotal | null | undefined {
  const { projects } = useServices();
  return useProjectQuery(
    ['project-total', projectId],
    async () => {
      const content = projectId === undefined ? null : await projects.loadProjectContent(projectId);
      return (
        content && {
          name: content.project.name,
          parcelCount: new Set(content.parcels.map(getParcelKey)).size,
          ...computeTotalArea(content.parcels.map(({ snapshot }) => snapshot)),
        }
      );
    },
    { enabled: projectId !== undefined, recordTypes: ['project', 'parcel'] },
  ).data;
}
