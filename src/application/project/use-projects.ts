import type { UseQueryResult } from '@tanstack/react-query';
import type { ShapeListing } from '@/domain/records/area-items';
import type { ProjectListing } from '@/domain/records/project-listing';
import type { ProjectSummary } from '@/domain/records/project-summary';
import { RECORD_TYPES } from '@/domain/records/records';
import type { RefusedRecord } from '@/domain/sync/pending-changes';
import { useServices } from '../core/use-services';
import { useProjectQuery } from './use-project-query';

export function useProjects(): UseQueryResult<ProjectSummary[]> {
  const { projects } = useServices();
  return useProjectQuery(['projects'], () => projects.listProjects(), {
    recordTypes: RECORD_TYPES,
  });
}

/** `data` is null for a missing or deleted project. */
export function useProjectListing(projectId: string): UseQueryResult<ProjectListing | null> {
  const { projects } = useServices();
  return useProjectQuery(['listing', projectId], () => projects.loadProjectListing(projectId), {
    recordTypes: RECORD_TYPES,
  });
}

/** The parcels and drawings of a project, without geometry. Empty while they load. */
export function useShapeListing(projectId: string): ShapeListing {
  const { projects } = useServices();
  const { data } = useProjectQuery(
    ['shape-listing', projectId],
    () => projects.loadProjectListing(projectId),
    { recordTypes: ['parcel', 'drawing'] },
  );
  return data ?? { project: { id: projectId }, parcels: [], drawings: [] };
}

export function useRefusedRecords(): UseQueryResult<RefusedRecord[]> {
  const { records } = useServices();
  return useProjectQuery(['refused'], () => records.listRefusedRecords(), {
    recordTypes: RECORD_TYPES,
  });
}
