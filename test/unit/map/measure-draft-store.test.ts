import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { loadMeasureDraftStore } from '@/database/map/measure-draft-store';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';

const DRAFT = { points: [{ lat: 51, lon: 0 }], closed: false };

async function createStoreWithDraft(authorUid) {
  const session = createStore(() => ({ account: null }));
  const accountErasureHandlers = new Set();
  const store = await loadMeasureDraftStore({
    ...createTestCoreAdapters(),
    session,
    accountErasureHandlers,
  });
  const switchAccount = (uid) => session.setState({ account: uid && { uid } });
  switchAccount(authorUid);
  await store.updateState(() => DRAFT);
  const [eraseAccount] = accountErasureHandlers;
  return { store, switchAccount, eraseAccount };
}

test("keeps a guest's draft through sign-in", async () => {
  const { store, switchAccount } = await createStoreWithDraft(null);

  switchAccount('first');

  expect(store.getState()).toEqual(DRAFT);
});

test.each([null, 'second'])("hides an account's draft from uid %s", async (uid) => {
  const { store, switchAccount } = await createStoreWithDraft('first');

  switchAccount(uid);

  expect(store.getState().points).toEqual([]);
});

test("restores an account's draft after another account has drawn", async () => {
  const { store, switchAccount } = await createStoreWithDraft('first');
  switchAccount('second');
  await store.updateState(() => ({ points: [{ lat: 48, lon: 2 }], closed: false }));

  switchAccount('first');

  expect(store.getState()).toEqual(DRAFT);
});

test("erases a deleted account's draft", async () => {
  const { store, eraseAccount } = await createStoreWithDraft('first');

  await eraseAccount('first');

  expect(store.getState().points).toEqual([]);
});
