import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';
import type { PersistedStore } from '@/application/core/persisted-store';
import {
  createEmptyDraft,
  measureDraftSchema,
  type MeasureDraft,
} from '@/domain/map/measure-draft';
import { loadPersistedStore } from '../load-persisted-store';

/** A null `uid` is the guest. */
const entriesSchema = z.array(z.object({ uid: z.string().nullable(), draft: measureDraftSchema }));

/**
 * The draft of whoever is signed in. Each account has its own, and an account that signs in takes
 * over a guest's, so that the draft outlasts the sign-in on the way to saving it.
 */
export async function loadMeasureDraftStore(
  services: CoreAdapters & Pick<AccountServices, 'session' | 'accountErasureHandlers'>,
): Promise<PersistedStore<MeasureDraft>> {
  const { session, accountErasureHandlers } = services;
  const entries = await loadPersistedStore(services, {
    key: 'device/measure-drafts',
    schema: entriesSchema,
    defaultState: [],
  });
  const emptyDraft = createEmptyDraft();
  const getUid = (): string | null => session.getState().account?.uid ?? null;

  function selectDraft(): MeasureDraft {
    const findDraft = (uid: string | null): MeasureDraft | undefined =>
      entries.getState().find((entry) => entry.uid === uid)?.draft;
    const guestDraft = findDraft(null);
    return guestDraft?.points.length ? guestDraft : (findDraft(getUid()) ?? emptyDraft);
  }

  const { setState, ...store } = createStore(selectDraft);
  const publishDraft = (): void => setState(selectDraft(), true);
  entries.subscribe(publishDraft);
  session.subscribe(publishDraft);
  accountErasureHandlers.add((erasedUid) =>
    entries.updateState((state) => state.filter(({ uid }) => uid !== erasedUid)),
  );

  return {
    ...store,
    updateState: (computeNextDraft) =>
      entries.updateState((state) => [
        ...state.filter(({ uid }) => uid !== null && uid !== getUid()),
        { uid: getUid(), draft: computeNextDraft(store.getState()) },
      ]),
  };
}
