import {
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { useProjects } from '../project/use-projects';
import { useProjectSaveTarget, type SaveTarget } from '../project/use-save-target';

/** A gate or a marker stands on a boundary, and can be measured to either side of it. */
const PARCEL_MARGIN_M = 50;

/**
 * The project of a point: `projectId`, the account's only project, or the only one that has a
 * parcel at `position`. Otherwise the user chooses.
 */
export function usePointTarget(projectId: string | undefined, position: LatLon | null): SaveTarget {
  const { savedParcels } = useServices();
  const { data: projects = [] } = useProjects();
  const { data: parcels = [] } = useProjectQuery(['all-parcel-summaries'], () =>
    savedParcels.listSummaries(),
  );

  function findOnlyProjectId(): string | null {
    if (projects.length === 1) {
      return projects[0].id;
    }
    if (!position) {
      return null;
    }
    const searchBox = expandBoundingBox(computePointsBoundingBox([position]), PARCEL_MARGIN_M);
    const nearbyIds = parcels
      .filter(({ boundingBox }) => doBoundingBoxesIntersect(boundingBox, searchBox))
      .map((parcel) => parcel.projectId);
    return new Set(nearbyIds).size === 1 ? nearbyIds[0] : null;
  }

  return useProjectSaveTarget(projectId ?? findOnlyProjectId());
}
