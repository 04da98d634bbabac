import { expect, onTestFinished, test } from 'vitest';
import { deleteAccount, removeAccountIfDeleted } from '@/application/account/delete-account';
import { signOut } from '@/application/account/sign-in';
import { startAccountTasks } from '@/application/account/start-account-tasks';
import { getAccountDirectory, getAccountKeyPrefix } from '@/application/core/account-namespace';
import { deleteAccountEndpoint } from '@/domain/api/account-endpoints';
import { AppError } from '@/domain/errors/app-error';
import {
  createAccountContext,
  restartAccountContext,
  TEST_UID,
} from '../../support/account-context';

/** Starts with `TEST_UID`, so that a prefix match without a separator would erase it. */
const OTHER_UID = `${TEST_UID}2`;
const ENTRY_COUNT = 4;

/** `lostPart` is `'request'` or `'response'` to fail the deletion call at that point. */
function createDeletionApi(lostPart) {
  let isDeleted = false;
  return {
    async callEndpoint(endpoint, request) {
      if (endpoint !== deleteAccountEndpoint) {
        return { isDeleted: isDeleted && request.uid === TEST_UID };
      }
      isDeleted = lostPart !== 'request';
      if (lostPart) {
        throw new AppError('network-unavailable', `injected fault with lostPart=${lostPart}`);
      }
      return {};
    },
  };
}

async function createContextWithData({ lostPart } = {}) {
  const context = await createAccountContext({ api: createDeletionApi(lostPart) });
  for (const uid of [TEST_UID, OTHER_UID]) {
    await context.keyValueStore.setItem(`${getAccountKeyPrefix(uid)}project`, '{}');
    await context.keyValueStore.setItem(`${getAccountKeyPrefix(uid)}note`, '{}');
    await context.documentFiles.writeFile(`${getAccountDirectory(uid)}/photo.jpg`, 'photo');
    await context.cacheFiles.writeFile(`${getAccountDirectory(uid)}/export.csv`, 'export');
  }
  return context;
}

async function listStoredEntries({ keyValueStore, documentFiles, cacheFiles }, uid) {
  return [
    ...(await keyValueStore.listKeys(getAccountKeyPrefix(uid))),
    ...documentFiles.listPaths(getAccountDirectory(uid)),
    ...cacheFiles.listPaths(getAccountDirectory(uid)),
  ];
}

/** Launches the app again. The rules refuse every read of a deleted account. */
async function restartAfterDeletion(context) {
  const shutdown = new AbortController();
  onTestFinished(() => shutdown.abort());
  const refuseRead = () => Promise.reject(new AppError('unauthenticated', 'account is deleted'));
  const restartedContext = await restartAccountContext({
    ...context,
    accountDocuments: { readEntitlement: refuseRead, readPreferences: refuseRead },
    shutdownSignal: shutdown.signal,
  });
  startAccountTasks(restartedContext);
  return restartedContext;
}

test("erases the account's keys and files", async () => {
  const context = await createContextWithData();

  await deleteAccount(context, TEST_UID);

  expect(await listStoredEntries(context, TEST_UID)).toEqual([]);
});

test("keeps another account's keys and files", async () => {
  const context = await createContextWithData();

  await deleteAccount(context, TEST_UID);

  expect(await listStoredEntries(context, OTHER_UID)).toHaveLength(ENTRY_COUNT);
});

test('erases nothing when the request did not reach the server', async () => {
  const context = await createContextWithData({ lostPart: 'request' });

  await expect(deleteAccount(context, TEST_UID)).rejects.toThrow('injected fault');

  expect(await listStoredEntries(context, TEST_UID)).toHaveLength(ENTRY_COUNT);
});

test('completes the deletion when only the response was lost', async () => {
  const context = await createContextWithData({ lostPart: 'response' });

  await deleteAccount(context, TEST_UID);

  expect(await listStoredEntries(context, TEST_UID)).toEqual([]);
});

test('erases nothing of an account that the server still has', async () => {
  const context = await createContextWithData();

  await removeAccountIfDeleted(context, TEST_UID);

  expect(await listStoredEntries(context, TEST_UID)).toHaveLength(ENTRY_COUNT);
});

test('erases an account at start-up that was deleted after its sign-out', async () => {
  const context = await createContextWithData();
  await signOut(context);
  await context.api.callEndpoint(deleteAccountEndpoint);

  await restartAfterDeletion(context);

  await expect.poll(() => listStoredEntries(context, TEST_UID)).toEqual([]);
  expect(await listStoredEntries(context, OTHER_UID)).toHaveLength(ENTRY_COUNT);
});

// The deletion writes the session, removes each entry, and writes the session again.
test.each([0, 1, 2, 3, 4, 5])(
  'resumes at start-up after an interruption at write %i',
  async (writeCount) => {
    const context = await createContextWithData();
    context.disk.failAfterWrites(writeCount);
    await expect(deleteAccount(context, TEST_UID)).rejects.toThrow('injected fault');
    context.disk.clearFault();

    const { session } = await restartAfterDeletion(context);

    await expect
      .poll(() => session.getState())
      .toMatchObject({ account: null, pendingErasureUids: [] });
    expect(await listStoredEntries(context, TEST_UID)).toEqual([]);
  },
);
