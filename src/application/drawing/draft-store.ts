import type { LatLon } from '@/domain/geometry/geometry-types';
import type { ReadonlyStore } from '../core/persisted-store';

export interface PointDraft {
  points: readonly LatLon[];
}

export interface DraftEntry<Draft> {
  id: string;
  /** The project in which the draft was started; null for one started on the map. */
  projectId: string | null;
  draft: Draft;
}

/**
 * The unsaved drawings of the current user, oldest first, hidden from every other user. An account
 * that signs in takes over the guest's draft, and its own earlier one returns once that is removed.
 */
export interface DraftEntryStore<Draft> extends ReadonlyStore<DraftEntry<Draft>[]> {
  /** Resolves once the entries are on disk. */
  updateEntries(
    computeNextEntries: (entries: DraftEntry<Draft>[]) => DraftEntry<Draft>[],
  ): Promise<void>;
  removeDraft(draftId: string): Promise<void>;
}

/** Holds one new drawing for each project. */
export interface DraftStore<Draft extends PointDraft> extends DraftEntryStore<Draft> {
  /** Changes the entry of `findDraftEntry`, or adds one. Resolves once it is on disk. */
  updateDraft(projectId: string | null, computeNextDraft: (draft: Draft) => Draft): Promise<void>;
}

export function findDraftEntry<Entry extends DraftEntry<PointDraft>>(
  entries: readonly Entry[],
  projectId: string | null,
): Entry | undefined {
  return entries.findLast((entry) => entry.projectId === projectId);
}

/** The most recently changed draft that has a point, in any project. */
export function findUnfinishedEntry<Draft extends PointDraft>(
  entries: readonly DraftEntry<Draft>[],
): DraftEntry<Draft> | undefined {
  return entries.findLast(({ draft }) => draft.points.length > 0);
}
