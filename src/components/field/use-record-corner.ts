import { router } from 'expo-router';
import type { PositionTracker } from '@/application/field/position-tracker';
import { useAddParcelToProject } from '@/application/project/use-add-parcel-to-project';
import type { Corner } from '@/domain/geometry/boundary';
import type { Shape } from '@/domain/shape/shape';

/** Opens the record form of a corner, after adding an unsaved parcel to a project. */
export function useRecordCorner(
  shape: Shape,
  tracker: PositionTracker,
): (corner: Corner) => Promise<void> {
  const addParcelToProject = useAddParcelToProject();
  return async (corner) => {
    // The position is read now, while the user stands at the marker and before any photo.
    const { estimate } = tracker.getState();
    const position =
      estimate && estimate.signal !== 'stale'
        ? { lat: estimate.lat, lon: estimate.lon, accuracyM: estimate.accuracyM }
        : {};
    const item = shape.item ?? (shape.parcel && (await addParcelToProject(shape.parcel)));
    if (item) {
      router.navigate({
        pathname: '/corner-record',
        params: { itemId: item.id, corner: corner.number, ...position },
      });
    }
  };
}
