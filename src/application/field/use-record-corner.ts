import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { Corner } from '@/domain/geometry/boundary';
import { getCurrentPoint } from '@/domain/positioning/signal-quality';
import type { Shape, ShapeItem } from '@/domain/shape/shape';
import { useAddParcelToProject } from '../project/use-add-parcel-to-project';
import { useShapeSaveTarget } from '../shape/use-shape-save-target';
import type { PositionTracker } from './position-tracker';

/** Opens the record form of a corner, after asking for the project if it is not known. */
export function useRecordCorner(shape: Shape, tracker: PositionTracker): (corner: Corner) => void {
  const addParcelToProject = useAddParcelToProject();
  const target = useShapeSaveTarget(shape);
  const resolveItem = (): Promise<ShapeItem | null> =>
    shape.parcel && !shape.item ? addParcelToProject(shape.parcel) : target.resolveItem();

  return useMutation({
    mutationFn: async (corner: Corner) => {
      // The position is read now, while the user stands at the marker and before any photo.
      const position = getCurrentPoint(tracker.getState().estimate);
      const item = await resolveItem();
      if (item) {
        // The Navigator keeps the answer, so the next corner needs no question.
        router.setParams({ itemId: item.id });
        router.navigate({
          pathname: '/corner-record',
          params: { itemId: item.id, corner: corner.number, ...position },
        });
      }
    },
  }).mutate;
}
