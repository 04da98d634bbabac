import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';
import type { PersistedStoreDefinition } from '@/application/core/persisted-store';
import type { DraftStore, PointDraft } from '@/application/drawing/draft-store';
import { loadPersistedStore } from './load-persisted-store';

type DraftStoreServices = Pick<CoreAdapters, 'keyValueStore' | 'crashReporter'> &
  Pick<AccountServices, 'session' | 'accountErasureHandlers'>;

interface DraftEntry<Draft> {
  /** Null for the guest. */
  uid: string | null;
  draft: Draft;
}

/**
 * Keeps the drafts of all users under `key`, oldest first, so that a change of owner is one write.
 * `defaultState` is the state of a user without a draft.
 */
export async function loadDraftStore<Draft extends PointDraft>(
  services: DraftStoreServices,
  { key, schema, defaultState }: PersistedStoreDefinition<Draft>,
): Promise<DraftStore<Draft>> {
  const { session, accountErasureHandlers, crashReporter } = services;
  const entryStore = await loadPersistedStore<DraftEntry<Draft>[]>(services, {
    key,
    schema: z.array(z.object({ uid: z.string().nullable(), draft: schema })),
    defaultState: [],
  });
  const getUid = (): string | null => session.getState().account?.uid ?? null;
  const findCurrentEntry = (): DraftEntry<Draft> | undefined =>
    entryStore.getState().findLast(({ uid }) => uid === null || uid === getUid());
  const getCurrentDraft = (): Draft => findCurrentEntry()?.draft ?? defaultState;

  /** Also drops drafts without points, which would hide an earlier draft. */
  async function assignGuestDraft(uid: string): Promise<void> {
    const hasPoints = ({ draft }: DraftEntry<Draft>): boolean => draft.points.length > 0;
    await entryStore
      .updateState((entries) =>
        entries.every((entry) => entry.uid !== null && hasPoints(entry))
          ? entries
          : entries.filter(hasPoints).map((entry) => ({ ...entry, uid: entry.uid ?? uid })),
      )
      .catch(crashReporter.reportError);
  }

  const initialUid = getUid();
  if (initialUid !== null) {
    await assignGuestDraft(initialUid);
  }
  const { setState, ...store } = createStore(getCurrentDraft);
  entryStore.subscribe(() => setState(getCurrentDraft(), true));
  session.subscribe(({ account }, { account: previousAccount }) => {
    setState(getCurrentDraft(), true);
    if (account && account.uid !== previousAccount?.uid) {
      void assignGuestDraft(account.uid);
    }
  });
  accountErasureHandlers.add((erasedUid) =>
    entryStore.updateState((entries) => entries.filter(({ uid }) => uid !== erasedUid)),
  );

  return {
    ...store,
    updateState: (computeNextDraft) =>
      entryStore.updateState((entries) => [
        ...entries.filter((entry) => entry !== findCurrentEntry()),
        { uid: getUid(), draft: computeNextDraft(getCurrentDraft()) },
      ]),
    removeDraft: ({ points }) =>
      entryStore.updateState((entries) => entries.filter(({ draft }) => draft.points !== points)),
  };
}
