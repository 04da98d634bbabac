import type { UseQueryResult } from '@tanstack/react-query';
import { groupAreaItems, type ShapeListing } from '@/domain/records/area-items';
import { useServices } from '../core/use-services';
import { loadProjectTotals, type ProjectTotals } from './load-project-totals';
import { useGeometryQuery } from './use-geometry-query';

export function useProjectTotals(listing: ShapeListing): UseQueryResult<ProjectTotals> {
  const services = useServices();
  const groups = groupAreaItems(listing);
  const version = groups.map(({ lot, items }) => [
    lot?.name,
    items.map(({ geometryId }) => geometryId),
  ]);
  return useGeometryQuery(['project-totals', listing.project.id, version], (signal) =>
    loadProjectTotals(services, groups, signal),
  );
}
