import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { AccountServices } from '@/application/account/account-services';
import type { CoreAdapters } from '@/application/core/core-services';
import type { PersistedStoreDefinition } from '@/application/core/persisted-store';
import {
  findDraftEntry,
  type DraftEntry,
  type DraftEntryStore,
  type DraftStore,
  type PointDraft,
} from '@/application/drawing/draft-store';
import { loadPersistedStore } from './load-persisted-store';

type DraftStoreServices = Pick<CoreAdapters, 'keyValueStore' | 'crashReporter' | 'createUuid'> &
  Pick<AccountServices, 'session' | 'accountErasureHandlers'>;

interface StoredEntry<Draft> extends DraftEntry<Draft> {
  /** Null for the guest. */
  uid: string | null;
}

function isVisibleTo(entry: StoredEntry<PointDraft>, uid: string | null): boolean {
  return entry.uid === null || entry.uid === uid;
}

/** Keeps the drafts of all users under `key`, so that a change of owner is one write. */
export async function loadDraftEntryStore<Draft extends PointDraft>(
  services: DraftStoreServices,
  { key, schema }: Omit<PersistedStoreDefinition<Draft>, 'defaultState'>,
): Promise<DraftEntryStore<Draft>> {
  const { session, accountErasureHandlers, crashReporter, createUuid } = services;
  // The first release stored neither `id` nor `projectId`.
  const entrySchema = z.object({
    id: z.string().default(createUuid),
    uid: z.string().nullable(),
    projectId: z.string().nullable().default(null),
    draft: schema,
  });
  const entryStore = await loadPersistedStore<StoredEntry<Draft>[]>(services, {
    key,
    schema: z.array(entrySchema),
    defaultState: [],
  });
  const getUid = (): string | null => session.getState().account?.uid ?? null;
  const listVisibleEntries = (): StoredEntry<Draft>[] =>
    entryStore.getState().filter((entry) => isVisibleTo(entry, getUid()));

  /** Also drops drafts without points, which would hide an earlier draft. */
  async function assignGuestDraft(uid: string): Promise<void> {
    const hasPoints = ({ draft }: StoredEntry<Draft>): boolean => draft.points.length > 0;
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
  const { setState, ...store } = createStore(listVisibleEntries);
  entryStore.subscribe(() => setState(listVisibleEntries(), true));
  session.subscribe(({ account }, { account: previousAccount }) => {
    setState(listVisibleEntries(), true);
    if (account && account.uid !== previousAccount?.uid) {
      void assignGuestDraft(account.uid);
    }
  });
  accountErasureHandlers.add((erasedUid) =>
    entryStore.updateState((entries) => entries.filter(({ uid }) => uid !== erasedUid)),
  );

  return {
    ...store,
    updateEntries(computeNextEntries) {
      const uid = getUid();
      return entryStore.updateState((entries) => {
        const nextEntries = computeNextEntries(entries.filter((entry) => isVisibleTo(entry, uid)));
        return [
          ...entries.filter((entry) => !isVisibleTo(entry, uid)),
          ...nextEntries.map((entry) => ({ ...entry, uid })),
        ];
      });
    },
    removeDraft: (draftId) =>
      entryStore.updateState((entries) => entries.filter(({ id }) => id !== draftId)),
  };
}

/** A new draft starts as `defaultState`. */
export async function loadDraftStore<Draft extends PointDraft>(
  services: DraftStoreServices,
  { defaultState, ...definition }: PersistedStoreDefinition<Draft>,
): Promise<DraftStore<Draft>> {
  const store = await loadDraftEntryStore(services, definition);
  return {
    ...store,
    updateDraft: (projectId, computeNextDraft) =>
      store.updateEntries((entries) => {
        const current = findDraftEntry(entries, projectId);
        const id = current?.id ?? services.createUuid();
        const draft = computeNextDraft(current?.draft ?? defaultState);
        return [...entries.filter((entry) => entry !== current), { id, projectId, draft }];
      }),
  };
}
