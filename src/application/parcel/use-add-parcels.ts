import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import type { ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { openParcel, type ParcelRequest } from './open-parcel';
import { useEndFirstParcelHints } from './use-end-first-parcel-hints';
import { useUnlockViews } from './use-unlock-views';

export interface ParcelAdder {
  pendingRequest: ParcelRequest | null;
  /** Every call adds its parcel or shows its failure, also while earlier calls are pending. */
  addParcel(projectId: string, request: ParcelRequest): void;
  canUndo: boolean;
  /** Deletes the most recent of the items that were added since `clearHistory`. */
  undoAddition(): void;
  clearHistory(): void;
}

interface Addition {
  projectId: string;
  request: ParcelRequest;
}

export function useAddParcels(
  onAdded: (item: ProjectParcel, request: ParcelRequest) => void,
): ParcelAdder {
  const services = useServices();
  const unlockViews = useUnlockViews();
  const endFirstParcelHints = useEndFirstParcelHints();
  const [addedItemIds, setAddedItemIds] = useState<string[]>([]);

  const { mutate, isPending, variables } = useMutation({
    mutationFn: async ({ projectId, request }: Addition) => {
      const { parcel } = await openParcel(services, request).catch(async (error: unknown) => {
        if (await unlockViews(error)) {
          return openParcel(services, request);
        }
        throw error;
      });
      return services.savedParcels.addParcel(projectId, parcel);
    },
    onSuccess: (item, { request }) => {
      setAddedItemIds((itemIds) => [...itemIds, item.id]);
      endFirstParcelHints();
      onAdded(item, request);
    },
  });
  const { mutate: deleteItem } = useMutation({
    mutationFn: (itemId: string) => services.records.deleteRecord(itemId),
  });

  return {
    pendingRequest: isPending ? variables.request : null,
    addParcel: (projectId, request) => mutate({ projectId, request }),
    canUndo: addedItemIds.length > 0,
    undoAddition: () => {
      deleteItem(addedItemIds[addedItemIds.length - 1]);
      setAddedItemIds(addedItemIds.slice(0, -1));
    },
    clearHistory: () => setAddedItemIds([]),
  };
}
