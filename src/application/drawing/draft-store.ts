import type { LatLon } from '@/domain/geometry/geometry-types';
import type { PersistedStore } from '../core/persisted-store';

export interface PointDraft {
  points: readonly LatLon[];
}

/**
 * The unsaved drawing of the current user, hidden from every other. An account that signs in takes
 * over the guest's draft, and its own earlier draft returns once that one is removed.
 */
export interface DraftStore<Draft extends PointDraft> extends PersistedStore<Draft> {
  /**
   * Removes a saved or discarded draft. It is identified by its `points` array, so a repeated call
   * cannot remove the earlier draft.
   */
  removeDraft(draft: PointDraft): Promise<void>;
}
