import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { DrawingEdit } from '@/domain/drawing/drawing-edit';
import { useServices } from '../core/use-services';
import type { DraftEntry } from './draft-store';
import type { DraftEdit, MeasureDraftEditor } from './use-measure-draft';

export type DrawingEditEntry = DraftEntry<DrawingEdit>;
/** Undefined while the drawing has no unsaved change. */
type StoredEdit = DrawingEdit | undefined;

interface DrawingEditor extends MeasureDraftEditor {
  discardEdits(): void;
}

export function useStoredEdit(drawingId: string): DrawingEditEntry | undefined {
  return useStore(useServices().drawingEdits).find(({ id }) => id === drawingId);
}

export function useLatestStoredEdit(): DrawingEditEntry | undefined {
  return useStore(useServices().drawingEdits).at(-1);
}

/**
 * Edits a copy of a saved drawing. Each edit is stored before it shows, so it survives a restart.
 * The undo history does not.
 */
export function useDrawingEditor({ id, projectId, draft }: DrawingEditEntry): DrawingEditor {
  const { drawingEdits } = useServices();
  const [previousEdits] = useState(() => new Map<StoredEdit, StoredEdit>());
  const { mutate: updateStoredEdit } = useMutation({
    mutationFn: (computeNextEdit: (edit: StoredEdit) => StoredEdit) =>
      drawingEdits.updateEntries((entries) => {
        const nextEdit = computeNextEdit(entries.find((entry) => entry.id === id)?.draft);
        const otherEntries = entries.filter((entry) => entry.id !== id);
        return nextEdit ? [...otherEntries, { id, projectId, draft: nextEdit }] : otherEntries;
      }),
  });

  function applyUndoableEdit(storedEdit: StoredEdit, applyEdit: DraftEdit): StoredEdit {
    const currentEdit = storedEdit ?? draft;
    const geometry = applyEdit(currentEdit);
    if (geometry === currentEdit) {
      return storedEdit;
    }
    const nextEdit = { ...currentEdit, ...geometry };
    previousEdits.set(nextEdit, storedEdit);
    return nextEdit;
  }

  return {
    draft,
    canUndo: previousEdits.has(draft),
    editDraft: (applyEdit, options) =>
      updateStoredEdit((edit) => applyUndoableEdit(edit, applyEdit), options),
    undoEdit: () =>
      updateStoredEdit((edit) => (previousEdits.has(edit) ? previousEdits.get(edit) : edit)),
    discardEdits: () => updateStoredEdit(() => undefined),
  };
}
