import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import type { Side } from '@/domain/geometry/boundary';
import type { Shape } from '@/domain/shape/shape';
import { splitBoundary, type Split } from '@/domain/split/split-boundary';
import { useServices } from '../core/use-services';
import { useProjectQuery } from '../project/use-project-query';

/** `data` is null without a target. The previous split stays while a new one is computed. */
export function useSplit(
  { reference, boundary, grid, areaM2 }: Shape,
  side: Side,
  targetAreaM2: number | null,
): UseQueryResult<Split | null> {
  const { readGridFile } = useServices();
  return useProjectQuery(
    ['split', reference, areaM2, side.number, targetAreaM2],
    async () => {
      const converter = await loadDrawingConverter(
        { points: boundary.corners, grid },
        readGridFile,
      );
      return targetAreaM2 === null
        ? null
        : splitBoundary({ boundary, side, targetAreaM2, converter });
    },
    { placeholderData: keepPreviousData },
  );
}
