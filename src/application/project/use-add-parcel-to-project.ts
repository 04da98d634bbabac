import { useMutation } from '@tanstack/react-query';
import type { Parcel } from '@/domain/parcel/parcel';
import type { ProjectParcel } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useChooseProject } from './use-choose-project';

/**
 * Returns a function that asks for a project and saves `parcel` in it. It resolves to null when the
 * user cancels, and after a failure, which the mutation shows as a toast.
 */
export function useAddParcelToProject(): (parcel: Parcel) => Promise<ProjectParcel | null> {
  const { savedParcels } = useServices();
  const chooseProject = useChooseProject();
  const { mutateAsync } = useMutation({
    mutationFn: async (parcel: Parcel) => {
      const projectId = await chooseProject();
      return projectId === null ? null : savedParcels.addParcel(projectId, parcel);
    },
  });
  return (parcel) => mutateAsync(parcel).catch(() => null);
}
