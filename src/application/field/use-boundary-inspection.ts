import type { Shape } from '@/domain/shape/shape';
import {
  summarizeInspection,
  type BoundaryInspection,
} from '@/domain/navigation/boundary-inspection';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

/** The corner records of `shape`. A shape that is in no project has none. */
export function useBoundaryInspection({ boundary, item }: Shape): BoundaryInspection {
  const { cornerRecords } = useServices();
  const { data: records } = useProjectQuery(['corner-records', item?.id], async () =>
    item ? cornerRecords.listCornerRecords(item.id) : [],
  );
  return summarizeInspection(boundary, records ?? []);
}
