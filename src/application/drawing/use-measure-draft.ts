import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import { revertLastDraftStep, type MeasureDraft } from '@/domain/drawing/measure-draft';
import { useServices } from '../core/use-services';

type DraftEdit = (draft: MeasureDraft) => MeasureDraft;

export interface MeasureDraftEditor {
  draft: MeasureDraft;
  canUndo: boolean;
  editDraft(applyEdit: DraftEdit): void;
  undoEdit(): void;
}

/** Stores each edit before showing it, so the draft persists across navigation and restarts. */
export function useMeasureDraft(): MeasureDraftEditor {
  const { measureDraft } = useServices();
  const draft = useStore(measureDraft);
  const [previousDrafts] = useState(() => new WeakMap<MeasureDraft, MeasureDraft>());
  const { mutate: updateDraft } = useMutation({
    mutationFn: (applyEdit: DraftEdit) => measureDraft.updateState(applyEdit),
  });

  return {
    draft,
    canUndo: draft.points.length > 0 || previousDrafts.has(draft),
    editDraft: (applyEdit) =>
      updateDraft((current) => {
        const next = applyEdit(current);
        if (next !== current) {
          previousDrafts.set(next, current);
        }
        return next;
      }),
    // A resumed draft has no history, so it is undone step by step.
    undoEdit: () =>
      updateDraft((current) => previousDrafts.get(current) ?? revertLastDraftStep(current)),
  };
}
