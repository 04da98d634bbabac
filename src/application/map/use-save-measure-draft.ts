import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { createEmptyDraft } from '@/domain/map/measure-draft';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useChooseProject } from '../project/use-choose-project';

/**
 * Saves the draft under a name, asking for a project unless `projectId` is given. The result is null
 * when the user backs out. The draft is cleared only after the drawing is stored.
 */
export function useSaveMeasureDraft(
  projectId: string | undefined,
): UseMutationResult<Drawing | null, Error, string> {
  const { measureDraft, drawings, readGridFile } = useServices();
  const chooseProject = useChooseProject();
  return useMutation({
    mutationFn: async (name: string) => {
      const targetProjectId = projectId ?? (await chooseProject());
      if (targetProjectId === null) {
        return null;
      }
      const drawing = await drawings.addDrawing(
        targetProjectId,
        await createDrawingDraft(
          { kind: 'measure', name, ...measureDraft.getState() },
          readGridFile,
        ),
      );
      await measureDraft.updateState(createEmptyDraft);
      return drawing;
    },
  });
}
