import { keepPreviousData } from '@tanstack/react-query';
import type { Viewport } from '@/domain/map/viewport';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';
import { loadSavedShapes, type SavedShapes } from './load-saved-shapes';

const NO_SHAPES: SavedShapes = { parcels: [], drawings: [], isPartial: false };

/** The saved parcels and drawings in view. The previous ones stay while the next ones load. */
export function useSavedShapes(viewport: Viewport | null, focusedProjectId?: string): SavedShapes {
  const services = useServices();
  const { data = NO_SHAPES } = useProjectQuery(
    ['saved-shapes', viewport, focusedProjectId],
    async () => (viewport ? loadSavedShapes(services, viewport, focusedProjectId) : NO_SHAPES),
    { placeholderData: keepPreviousData },
  );
  return data;
}
