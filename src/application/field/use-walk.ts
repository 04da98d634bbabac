import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Walk } from '@/domain/navigation/walk';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { saveDraft } from '../drawing/save-draft';
import { useChooseProject } from '../project/use-choose-project';

export function useWalk(): Walk {
  return useStore(useServices().walk);
}

export function useUpdateWalk(): (computeNextWalk: (walk: Walk) => Walk) => void {
  const { walk } = useServices();
  return useMutation({ mutationFn: walk.updateState }).mutate;
}

export function useDiscardWalk(): UseMutationResult<void, Error, Walk> {
  const { walk } = useServices();
  return useMutation({ mutationFn: (discardedWalk: Walk) => walk.removeDraft(discardedWalk) });
}

/**
 * Saves a walk to the project `projectId`, or to one that the user chooses when that is missing.
 * The result is null when the user cancels, which keeps the walk.
 */
export function useSaveWalk(projectId?: string): UseMutationResult<Drawing | null, Error, Walk> {
  const services = useServices();
  const chooseProject = useChooseProject();
  return useMutation({
    mutationFn: async (walk) => {
      const project = projectId ? await services.projects.getProject(projectId) : null;
      const targetProjectId = project?.id ?? (await chooseProject());
      if (targetProjectId === null) {
        return null;
      }
      return saveDraft(services, services.walk, targetProjectId, { ...walk, kind: 'walk' });
    },
  });
}
