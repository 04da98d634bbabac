import { useQuery } from '@tanstack/react-query';
import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import { formatGridPoint, formatLatLon } from '@/domain/geodesy/format-coordinate';
import { convertWithinGrid, type ReadGridFile } from '@/domain/geodesy/grid-converter';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { usePreferences } from '../core/use-preferences';
import { useServices } from '../core/use-services';

async function formatInNationalGrid(
  point: LatLon,
  readGridFile: ReadGridFile,
): Promise<string | null> {
  const converter = await loadDrawingConverter({ points: [point] }, readGridFile);
  const gridPoint = converter && convertWithinGrid(() => converter.convertToGrid(point));
  return converter && gridPoint && formatGridPoint(gridPoint, converter.grid.epsgCode);
}

/** `point` in the user's coordinate system, or in degrees outside the grids. Empty while loading. */
export function useCoordinateText(point: LatLon): string {
  const { readGridFile } = useServices();
  const isNational = usePreferences().coordDisplay === 'national';
  const { data: gridText, isLoading } = useQuery({
    queryKey: ['grid-coordinate', point],
    queryFn: () => formatInNationalGrid(point, readGridFile),
    enabled: isNational,
  });
  if (isLoading) {
    return '';
  }
  return isNational && gridText ? gridText : formatLatLon(point);
}
