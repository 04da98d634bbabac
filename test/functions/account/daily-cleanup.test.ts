import { millisecondsInDay } from 'date-fns/constants';
import { afterEach, expect, test, vi } from 'vitest';
import { LIMITS } from '@/domain/limits';
import { runCleanupSteps } from '../../../functions/src/run-cleanup-steps';
import { createSyncedAccount, setUpSyncServer } from '../../support/functions/sync-accounts';

const server = setUpSyncServer();
afterEach(() => vi.restoreAllMocks());

/** Resolves to a function that counts how many of the notes the server has erased. */
async function createExpiredNotes(texts) {
  const { uid, deviceA, notes } = await createSyncedAccount(server, { notes: texts });
  for (const { id } of notes) {
    await deviceA.records.deleteRecord(id);
  }
  await deviceA.sync.syncNow();
  server.clock.offsetMs = (LIMITS.restoreDays + 1) * millisecondsInDay;
  const records = server.firestore.collection(`users/${uid}/records`);
  return async () => (await records.get()).docs.filter((doc) => doc.get('record') === null).length;
}

test('erases expired records although the account deletion step fails', async () => {
  const countErasedNotes = await createExpiredNotes(['Gate']);
  const getCollection = server.firestore.collection.bind(server.firestore);
  vi.spyOn(server.firestore, 'collection').mockImplementation((path) => {
    if (path === 'accountDeletions') {
      throw new Error('injected fault');
    }
    return getCollection(path);
  });

  await expect(runCleanupSteps(server)).rejects.toThrow('injected fault');

  expect(await countErasedNotes()).toBe(1);
});

test('erases the records after one whose erasure fails', async () => {
  const countErasedNotes = await createExpiredNotes(['Gate', 'Hedge', 'Ditch']);
  vi.spyOn(server.logger, 'error').mockReturnValue();
  vi.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce(new Error('injected fault'));

  await runCleanupSteps(server);

  expect(await countErasedNotes()).toBe(2);
});
