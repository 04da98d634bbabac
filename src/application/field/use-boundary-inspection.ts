import type { UseQueryResult } from '@tanstack/react-query';
import {
  summarizeInspection,
  type BoundaryInspection,
} from '@/domain/navigation/boundary-inspection';
import type { CornerRecord } from '@/domain/project/entities';
import type { Shape } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { listShapeItems } from '../shape/use-shape-save-target';

/** Until the user chooses among the projects of a parcel, its records in all of them are listed. */
export function useCornerRecords(shape: Shape): UseQueryResult<CornerRecord[]> {
  const services = useServices();
  return useProjectQuery(['corner-records', shape.reference], async () => {
    const items = await listShapeItems(services, shape);
    const recordLists = items.map(({ id }) => services.cornerRecords.listCornerRecords(id));
    return (await Promise.all(recordLists)).flat();
  });
}

export function useBoundaryInspection(shape: Shape): BoundaryInspection {
  return summarizeInspection(shape.boundary, useCornerRecords(shape).data ?? []);
}
