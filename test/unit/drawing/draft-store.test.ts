import { expect, test } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { findDraftEntry } from '@/application/drawing/draft-store';
import { loadDraftStore } from '@/database/load-draft-store';
import { EMPTY_WALK, walkSchema } from '@/domain/navigation/walk';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';

const GUEST_DRAFT = { ...EMPTY_WALK, points: [{ lat: 51, lon: 0 }] };
const ACCOUNT_DRAFT = { ...EMPTY_WALK, points: [{ lat: 48, lon: 2 }] };

function getDraft(store, projectId = null) {
  return findDraftEntry(store.getState(), projectId)?.draft;
}

/** Stores each `[uid, draft]` in order, and leaves the last uid signed in. */
async function startDevice(...draftsByUid) {
  const session = createStore(() => ({ account: null }));
  const services = { ...createTestCoreAdapters(), session, accountErasureHandlers: new Set() };
  const loadStore = () =>
    loadDraftStore(services, { key: 'drafts', schema: walkSchema, defaultState: EMPTY_WALK });
  const store = await loadStore();

  async function switchAccount(uid) {
    session.setState({ account: uid && { uid } });
    // Writes are serial, so this one completes after any that the switch started.
    await store.removeDraft('missing');
  }

  for (const [uid, draft] of draftsByUid) {
    await switchAccount(uid);
    await store.updateDraft(null, () => draft);
  }
  const [eraseAccount] = services.accountErasureHandlers;
  return { store, loadStore, switchAccount, eraseAccount };
}

test("keeps a guest's draft through sign-in", async () => {
  const { store, switchAccount } = await startDevice(['first', ACCOUNT_DRAFT], [null, GUEST_DRAFT]);

  await switchAccount('first');

  expect(getDraft(store)).toEqual(GUEST_DRAFT);
});

test("hides a guest's draft once the account that took it over signs out", async () => {
  const { store, switchAccount } = await startDevice([null, GUEST_DRAFT]);

  await switchAccount('first');
  await switchAccount(null);

  expect(getDraft(store)).toBeUndefined();
});

test("returns to an account's own draft after the guest's is removed, even twice", async () => {
  const { store, switchAccount } = await startDevice(['first', ACCOUNT_DRAFT], [null, GUEST_DRAFT]);
  await switchAccount('first');
  const { id } = findDraftEntry(store.getState(), null);

  await Promise.all([store.removeDraft(id), store.removeDraft(id)]);

  expect(getDraft(store)).toEqual(ACCOUNT_DRAFT);
});

test("returns to an account's own draft at a restart after the guest's was emptied", async () => {
  const device = await startDevice(['first', ACCOUNT_DRAFT], [null, GUEST_DRAFT]);
  await device.switchAccount('first');
  await device.store.updateDraft(null, () => EMPTY_WALK);

  expect(getDraft(await device.loadStore())).toEqual(ACCOUNT_DRAFT);
});

test.each([null, 'second'])("hides an account's draft from uid %s", async (uid) => {
  const { store, switchAccount } = await startDevice(['first', ACCOUNT_DRAFT]);

  await switchAccount(uid);

  expect(getDraft(store)).toBeUndefined();
});

test("restores an account's draft after another account has drawn", async () => {
  const device = await startDevice(['first', ACCOUNT_DRAFT], ['second', GUEST_DRAFT]);

  await device.switchAccount('first');

  expect(getDraft(device.store)).toEqual(ACCOUNT_DRAFT);
});

test("erases a deleted account's draft", async () => {
  const { loadStore, eraseAccount } = await startDevice(['first', ACCOUNT_DRAFT]);

  await eraseAccount('first');

  expect(getDraft(await loadStore())).toBeUndefined();
});

test('keeps the draft when another account is deleted', async () => {
  const { store, eraseAccount } = await startDevice(['first', ACCOUNT_DRAFT]);

  await eraseAccount('second');

  expect(getDraft(store)).toEqual(ACCOUNT_DRAFT);
});

test('keeps a separate draft for each project through a restart', async () => {
  const { store, loadStore } = await startDevice(['first', EMPTY_WALK]);
  await store.updateDraft('north', () => ACCOUNT_DRAFT);
  await store.updateDraft('south', () => GUEST_DRAFT);

  expect(getDraft(await loadStore(), 'north')).toEqual(ACCOUNT_DRAFT);
});

test('removes a draft by its id after its points have changed', async () => {
  const { store } = await startDevice([null, GUEST_DRAFT]);
  const [{ id }] = store.getState();
  await store.updateDraft(null, () => ACCOUNT_DRAFT);

  await store.removeDraft(id);

  expect(store.getState()).toEqual([]);
});

test('hides a draft that is still being written at sign-out', async () => {
  const { store, switchAccount } = await startDevice(['first', EMPTY_WALK]);

  await Promise.all([store.updateDraft(null, () => ACCOUNT_DRAFT), switchAccount(null)]);

  expect(getDraft(store)).toBeUndefined();
});

test('refuses a draft that Android could not read back', async () => {
  const { store } = await startDevice(['first', ACCOUNT_DRAFT]);
  const points = Array(5000).fill({ lat: 51, lon: 0, name: 'Ж'.repeat(200) });

  await expect(store.updateDraft('north', () => ({ ...EMPTY_WALK, points }))).rejects.toMatchObject(
    {
      code: 'storage-full',
    },
  );
});
