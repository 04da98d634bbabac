import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { EMPTY_WALK, type Walk } from '@/domain/navigation/walk';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useChooseProject } from '../project/use-choose-project';
import type { Services } from '../services';

export function useWalk(): Walk {
  return useStore(useServices().walk);
}

export function useUpdateWalk(): (computeNextWalk: (walk: Walk) => Walk) => void {
  const { walk } = useServices();
  return useMutation({ mutationFn: walk.updateState }).mutate;
}

/** The walk is cleared only after the drawing is on disk. */
async function saveWalk(services: Services, walk: Walk, projectId: string): Promise<Drawing> {
  const draft = await createDrawingDraft({ ...walk, kind: 'walk' }, services.readGridFile);
  const drawing = await services.drawings.addDrawing(projectId, draft);
  await services.walk.updateState(() => EMPTY_WALK);
  return drawing;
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
      return targetProjectId === null ? null : saveWalk(services, walk, targetProjectId);
    },
  });
}
