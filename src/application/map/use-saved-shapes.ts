import { keepPreviousData } from '@tanstack/react-query';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { getViewportBounds, type Viewport } from '@/domain/map/viewport';
import type { Drawing, ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import type { Services } from '../services';

/** Below this zoom a field is a few pixels wide, and the view can hold every saved shape. */
const MIN_ZOOM = 12;

export interface SavedShapes {
  parcels: ProjectParcel[];
  drawings: Drawing[];
}

const NO_SHAPES: SavedShapes = { parcels: [], drawings: [] };

async function loadSavedShapes(services: Services, bounds: BoundingBox): Promise<SavedShapes> {
  const [parcels, drawings] = await Promise.all([
    services.savedParcels.listInBoundingBox(bounds),
    services.drawings.listInBoundingBox(bounds),
  ]);
  return { parcels, drawings };
}

/** The saved parcels and drawings in view. The previous ones stay while the next ones load. */
export function useSavedShapes(viewport: Viewport | null): SavedShapes {
  const services = useServices();
  const bounds = viewport && viewport.zoom >= MIN_ZOOM ? getViewportBounds(viewport) : null;
  const { data = NO_SHAPES } = useProjectQuery(
    ['saved-shapes', bounds],
    async () => (bounds ? loadSavedShapes(services, bounds) : NO_SHAPES),
    { placeholderData: keepPreviousData },
  );
  return data;
}
