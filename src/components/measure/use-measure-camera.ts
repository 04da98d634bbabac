import { useState } from 'react';
import { useServices } from '@/application/core/use-services';
import type { MapCamera } from '@/application/map/map-camera';
import { useMapOrigin } from '@/application/map/use-map-origin';
import { useProjectQuery } from '@/application/project/use-project-query';
import { computePointsBoundingBox, mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { SPACING } from '@/ui/tokens';
import { CONTROL_COLUMN_WIDTH } from '../map/map-canvas';

const MAX_FIT_ZOOM = 19;
/** The hint and the round controls cover these edges. */
const PADDING = { top: SPACING.lg, right: CONTROL_COLUMN_WIDTH };

interface MeasureCamera {
  camera: MapCamera;
  /** Moves to where a new drawing would have started. */
  leaveInitialPoints(): void;
}

/** Shows the first of these that exists: `initialPoints`, the project, the Map tab's view. */
export function useMeasureCamera(
  projectId: string | null,
  initialPoints: readonly LatLon[],
): MeasureCamera {
  const { savedParcels } = useServices();
  const origin = useMapOrigin();
  const [draftBox, setDraftBox] = useState(() =>
    initialPoints.length > 0 ? computePointsBoundingBox(initialPoints) : null,
  );
  const { data: projectBox } = useProjectQuery(['project-bounding-box', projectId], async () => {
    const parcels = projectId === null ? [] : await savedParcels.listSummaries(projectId);
    return parcels.length > 0
      ? mergeBoundingBoxes(parcels.map((parcel) => parcel.boundingBox))
      : null;
  });
  const boundingBox = draftBox ?? projectBox;
  return {
    camera: boundingBox ? { boundingBox, maxZoom: MAX_FIT_ZOOM, padding: PADDING } : origin.camera,
    leaveInitialPoints: () => setDraftBox(null),
  };
}
