import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import type { SaveTarget } from '../project/use-save-target';
import { findDraftEntry } from './draft-store';
import { saveDraft } from './save-draft';

/** Saves the new drawing of `projectId` under a name. The result is null when the user cancels. */
export function useSaveMeasureDraft(
  projectId: string | null,
  target: SaveTarget,
): UseMutationResult<Drawing | null, Error, string> {
  const services = useServices();
  return useMutation({
    mutationFn: async (name: string) => {
      const entry = findDraftEntry(services.measureDraft.getState(), projectId);
      const targetProjectId = await target.resolveProjectId();
      if (!entry || targetProjectId === null) {
        return null;
      }
      return saveDraft(services, services.measureDraft, {
        draftId: entry.id,
        projectId: targetProjectId,
        input: { ...entry.draft, kind: 'measure', name },
      });
    },
  });
}
