import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useStore } from 'zustand';
import {
  createEmptyDraft,
  revertLastDraftStep,
  type MeasureDraft,
} from '@/domain/drawing/measure-draft';
import { useServices } from '../core/use-services';
import { findDraftEntry } from './draft-store';

export type DraftEdit = (draft: MeasureDraft) => MeasureDraft;

export interface MeasureDraftEditor {
  draft: MeasureDraft;
  canUndo: boolean;
  /** `onSuccess` is called once `draft` shows the edit. */
  editDraft(applyEdit: DraftEdit, options?: { onSuccess: () => void }): void;
  undoEdit(): void;
}

const EMPTY_DRAFT = createEmptyDraft();

/** Edits the new drawing of a project. Each edit is stored before it shows, so it survives a restart. */
export function useMeasureDraft(projectId: string | null): MeasureDraftEditor {
  const { measureDraft } = useServices();
  const draft = findDraftEntry(useStore(measureDraft), projectId)?.draft ?? EMPTY_DRAFT;
  const [previousDrafts] = useState(() => new WeakMap<MeasureDraft, MeasureDraft>());
  const { mutate: updateDraft } = useMutation({
    mutationFn: (applyEdit: DraftEdit) => measureDraft.updateDraft(projectId, applyEdit),
  });

  return {
    draft,
    canUndo: draft.points.length > 0 || previousDrafts.has(draft),
    editDraft: (applyEdit, options) =>
      updateDraft((current) => {
        const next = applyEdit(current);
        if (next !== current) {
          previousDrafts.set(next, current);
        }
        return next;
      }, options),
    // A resumed draft has no history, so it is undone step by step.
    undoEdit: () =>
      updateDraft((current) => previousDrafts.get(current) ?? revertLastDraftStep(current)),
  };
}
