import { useState } from 'react';
import { getViewportBounds, type Viewport } from '@/domain/map/viewport';
import type { Drawing, ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

/** Below this zoom a field is a few pixels wide, and the view can hold every saved shape. */
const MIN_ZOOM = 12;

export interface SavedShapes {
  parcels: ProjectParcel[];
  drawings: Drawing[];
}

const NO_SHAPES: SavedShapes = { parcels: [], drawings: [] };

/** The saved parcels and drawings in view. The previous ones stay while the next ones load. */
export function useSavedShapes(viewport: Viewport | null): SavedShapes {
  const services = useServices();
  const bounds = viewport && viewport.zoom >= MIN_ZOOM ? getViewportBounds(viewport) : null;
  const { data } = useProjectQuery(['saved-shapes', bounds], async () => {
    if (!bounds) {
      return NO_SHAPES;
    }
    const [parcels, drawings] = await Promise.all([
      services.savedParcels.listInBoundingBox(bounds),
      services.drawings.listInBoundingBox(bounds),
    ]);
    return { parcels, drawings };
  });
  const [loadedShapes, setLoadedShapes] = useState(NO_SHAPES);
  if (data && data !== loadedShapes) {
    setLoadedShapes(data);
  }
  return loadedShapes;
}
