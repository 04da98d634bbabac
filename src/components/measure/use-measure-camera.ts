import { useState } from 'react';
import { useServices } from '@/application/core/use-services';
import type { MapCamera } from '@/application/map/map-camera';
import { useMapOrigin } from '@/application/map/use-map-origin';
import { useProjectQuery } from '@/application/project/use-project-query';
import { computePointsBoundingBox, mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { SPACING } from '@/ui/tokens';
import { CONTROL_COLUMN_WIDTH } from '../map/map-canvas';

const MAX_FIT_ZOOM = 19;
/** The hint and the round controls cover these edges. */
const PADDING = { top: SPACING.lg, right: CONTROL_COLUMN_WIDTH };

interface MeasureCamera {
  camera: MapCamera;
  /** Moves from a resumed draft to where a new one would have started. */
  leaveResumedDraft(): void;
}

/** Shows the first of these that exists: a resumed draft, the project, the Map tab's view. */
export function useMeasureCamera(projectId: string | undefined): MeasureCamera {
  const { measureDraft, savedParcels } = useServices();
  const origin = useMapOrigin();
  const [draftBox, setDraftBox] = useState(() => {
    const { points } = measureDraft.getState();
    return points.length > 0 ? computePointsBoundingBox(points) : null;
  });
  const { data: projectBox } = useProjectQuery(['project-bounding-box', projectId], async () => {
    const parcels = projectId === undefined ? [] : await savedParcels.listSummaries(projectId);
    return parcels.length > 0
      ? mergeBoundingBoxes(parcels.map((parcel) => parcel.boundingBox))
      : null;
  });
  const boundingBox = draftBox ?? projectBox;
  return {
    camera: boundingBox ? { boundingBox, maxZoom: MAX_FIT_ZOOM, padding: PADDING } : origin.camera,
    leaveResumedDraft: () => setDraftBox(null),
  };
}
