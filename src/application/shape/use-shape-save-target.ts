import type { Shape, ShapeItem } from '@/domain/shape/shape';
import { useServices } from '../core/use-services';
import { useSaveTarget, type SaveTarget } from '../project/use-save-target';
import type { Services } from '../services';

/** The item that `shape.reference` names or, if it names a parcel, every item that holds it. */
export async function listShapeItems(
  { savedParcels }: Pick<Services, 'savedParcels'>,
  { reference, item }: Pick<Shape, 'reference' | 'item'>,
): Promise<ShapeItem[]> {
  if ('itemId' in reference) {
    return item ? [item] : [];
  }
  const summaries = await savedParcels.listByReference(reference);
  return summaries.map(({ itemId, ...summary }) => ({ ...summary, id: itemId }));
}

export interface ShapeSaveTarget extends SaveTarget {
  /** For a saved shape: its item in the project of `resolveProjectId`, or null after Cancel. */
  resolveItem(): Promise<ShapeItem | null>;
}

/** The project of `shape`. A parcel in several projects has none until the user chooses. */
export function useShapeSaveTarget(shape: Shape): ShapeSaveTarget {
  const services = useServices();
  const target = useSaveTarget([shape.reference], async () =>
    (await listShapeItems(services, shape)).map(({ projectId }) => projectId),
  );
  return {
    ...target,
    async resolveItem() {
      const projectId = await target.resolveProjectId();
      const items = await listShapeItems(services, shape);
      return items.findLast((item) => item.projectId === projectId) ?? null;
    },
  };
}
