import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { createDrawingDraft } from '@/domain/drawing/create-drawing-draft';
import type { MeasureDraft } from '@/domain/drawing/measure-draft';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import type { DraftEdit, MeasureDraftEditor } from './use-measure-draft';

/** Edits a copy of a saved drawing. `canUndo` is true while the copy has unsaved changes. */
export function useDrawingEditor({
  points,
  holes,
  closed,
  connected,
}: Drawing): MeasureDraftEditor {
  const [history, setHistory] = useState<MeasureDraft[]>([{ points, holes, closed, connected }]);
  const draft = history[history.length - 1];
  // A mutation, so that a refused edit shows its error.
  const { mutate: editDraft } = useMutation({
    mutationFn: async (applyEdit: DraftEdit) => {
      const nextDraft = applyEdit(draft);
      if (nextDraft !== draft) {
        setHistory([...history, nextDraft]);
      }
    },
  });
  return {
    draft,
    canUndo: history.length > 1,
    editDraft,
    undoEdit: () => setHistory(history.slice(0, -1)),
  };
}

/** Replaces the geometry of `drawing` and keeps its other fields. */
export function useSaveDrawingGeometry({
  id,
  kind,
  name,
  grid,
}: Drawing): UseMutationResult<void, Error, MeasureDraft> {
  const { drawings, readGridFile } = useServices();
  return useMutation({
    mutationFn: async (draft: MeasureDraft) =>
      drawings.updateDrawing(
        id,
        await createDrawingDraft({ ...draft, kind, name, grid }, readGridFile),
      ),
  });
}
