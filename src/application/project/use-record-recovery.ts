import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { wasDeletedAfterLapse } from '@/domain/project/lapsed-project';
import type { SyncRecord } from '@/domain/records/records';
import { useServices } from '../core/use-services';
import { useChooseProject } from './use-choose-project';
import { useRequireProjectSlot } from './use-require-project-slot';

type RecoveryMutation = UseMutationResult<void, Error, SyncRecord>;

/** Shows the Paywall for a project that the server would refuse. */
export function useRestoreRecord(onRestored: () => void): RecoveryMutation {
  const { records, session } = useServices();
  const requireProjectSlot = useRequireProjectSlot();
  return useMutation({
    mutationFn: async ({ id, type, createdAt, deletedAt }) => {
      const { entitlement } = session.getState();
      const needsSlot =
        type === 'project' &&
        !wasDeletedAfterLapse({ activatedAt: createdAt, deletedAt }, entitlement);
      if (!needsSlot || (await requireProjectSlot())) {
        await records.restoreRecord(id);
        onRestored();
      }
    },
  });
}

/** Asks for the target project. A corner record moves together with its parcel or drawing. */
export function useMoveRecord(onMoved: () => void): RecoveryMutation {
  const { records } = useServices();
  const chooseProject = useChooseProject();
  return useMutation({
    mutationFn: async (record) => {
      const projectId = await chooseProject();
      if (projectId !== null) {
        await records.moveRecord(
          record.type === 'corner-record' ? record.itemId : record.id,
          projectId,
        );
        onMoved();
      }
    },
  });
}
