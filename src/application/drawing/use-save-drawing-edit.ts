import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import { canApplyDrawingEdit } from '@/domain/drawing/drawing-edit';
import type { Drawing } from '@/domain/project/entities';
import { findUnusedName } from '@/domain/project/find-unused-name';
import { useServices } from '../core/use-services';
import type { SaveTarget } from '../project/use-save-target';
import { saveDraft } from './save-draft';
import type { DrawingEditEntry } from './use-drawing-editor';

/**
 * Saves an edit into its drawing, or as a new drawing if that was changed or deleted since the edit
 * began. The result is the id of the drawing, or null when the user cancels the choice of a project.
 */
export function useSaveDrawingEdit(
  target: SaveTarget,
): UseMutationResult<string | null, Error, DrawingEditEntry> {
  const services = useServices();
  const { drawings, drawingEdits, readGridFile } = services;

  async function replaceGeometry(
    { id, draft }: DrawingEditEntry,
    drawing: Drawing,
  ): Promise<string> {
    await drawings.updateDrawing(
      id,
      await createDrawingDraft({ ...drawing, ...draft }, readGridFile),
    );
    await drawingEdits.removeDraft(id);
    return id;
  }

  async function saveCopy(
    { id, draft }: DrawingEditEntry,
    drawing: Drawing | null,
  ): Promise<string | null> {
    const projectId = await target.resolveProjectId();
    if (projectId === null) {
      return null;
    }
    const name = findUnusedName(draft.original.name, drawing?.name ? [drawing.name] : []);
    const input = { ...draft, ...draft.original, name };
    return (await saveDraft(services, drawingEdits, { draftId: id, projectId, input })).id;
  }

  return useMutation({
    mutationFn: async (entry) => {
      const drawing = await drawings.getDrawing(entry.id);
      return drawing && canApplyDrawingEdit(drawing, entry.draft)
        ? replaceGeometry(entry, drawing)
        : saveCopy(entry, drawing);
    },
  });
}
