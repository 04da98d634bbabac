import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useStore } from 'zustand';
import type { Walk } from '@/domain/navigation/walk';
import type { Drawing } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { findDraftEntry, findUnfinishedEntry, type DraftEntry } from '../drawing/draft-store';
import { saveDraft } from '../drawing/save-draft';
import type { SaveTarget } from '../project/use-save-target';

export type WalkEntry = DraftEntry<Walk>;
type WalkEdit = (walk: Walk) => Walk;

export function useWalkEntry(projectId: string | null): WalkEntry | undefined {
  return findDraftEntry(useStore(useServices().walk), projectId);
}

export function useUnfinishedWalk(): WalkEntry | undefined {
  return findUnfinishedEntry(useStore(useServices().walk));
}

export function useUpdateWalk(projectId: string | null): (applyEdit: WalkEdit) => void {
  const { walk } = useServices();
  return useMutation({
    mutationFn: (applyEdit: WalkEdit) => walk.updateDraft(projectId, applyEdit),
  }).mutate;
}

export function useDiscardWalk(draftId: string): UseMutationResult<void, Error, void> {
  const { walk } = useServices();
  return useMutation({ mutationFn: () => walk.removeDraft(draftId) });
}

/** The result is null when the user cancels, which keeps the walk. */
export function useSaveWalk(
  draftId: string,
  target: SaveTarget,
): UseMutationResult<Drawing | null, Error, Walk> {
  const services = useServices();
  return useMutation({
    mutationFn: async (walk) => {
      const projectId = await target.resolveProjectId();
      if (projectId === null) {
        return null;
      }
      const input = { ...walk, kind: 'walk' } as const;
      return saveDraft(services, services.walk, { draftId, projectId, input });
    },
  });
}
