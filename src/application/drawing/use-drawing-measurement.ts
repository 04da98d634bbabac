import { useQuery } from '@tanstack/react-query';
import { loadDrawingConverter, selectDrawingGrid } from '@/domain/drawing/load-drawing-converter';
import {
  measureDrawing,
  type DrawingGeometry,
  type DrawingMeasurement,
} from '@/domain/drawing/measure-drawing';
import type { GridReference } from '@/domain/geodesy/grids';
import { useServices } from '../core/use-services';

/**
 * Measures a drawing in progress in `fixedGrid`, by default the grid of its points, or geodesically
 * until that has loaded.
 */
export function useDrawingMeasurement(
  drawing: DrawingGeometry,
  fixedGrid?: GridReference | null,
): DrawingMeasurement {
  const { readGridFile } = useServices();
  const grid = fixedGrid === undefined ? selectDrawingGrid(drawing.points) : fixedGrid;
  const { data: converter = null } = useQuery({
    queryKey: ['drawing-converter', grid],
    queryFn: () => loadDrawingConverter({ points: [], grid }, readGridFile),
    staleTime: Infinity,
  });
  return measureDrawing(drawing, converter);
}
