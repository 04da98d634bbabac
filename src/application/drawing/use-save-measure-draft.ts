import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { saveDraft } from './save-draft';
import { useChooseProject } from '../project/use-choose-project';

/**
 * Saves the draft under a name, asking for a project unless `projectId` is given. The result is null
 * when the user cancels.
 */
export function useSaveMeasureDraft(
  projectId: string | undefined,
): UseMutationResult<Drawing | null, Error, string> {
  const services = useServices();
  const chooseProject = useChooseProject();
  return useMutation({
    mutationFn: async (name: string) => {
      const { measureDraft } = services;
      const draft = measureDraft.getState();
      const targetProjectId = projectId ?? (await chooseProject());
      return targetProjectId === null
        ? null
        : saveDraft(services, measureDraft, targetProjectId, { ...draft, kind: 'measure', name });
    },
  });
}
