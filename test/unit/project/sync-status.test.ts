import { expect, test } from 'vitest';
import { getSyncStatus } from '@/application/sync/sync-status';
import { AppError } from '@/domain/errors/app-error';

const SYNCED_RECORDS = {
  isSyncing: false,
  error: null,
  waitingCount: 0,
  refusedCount: 0,
  lastSyncedAt: 1,
};
const SYNCED_FILES = { failures: new Map(), waitingCount: 0 };

test.each([
  ['nothing waits', {}, {}, 'synced'],
  ['no pass has completed', { lastSyncedAt: null }, {}, 'syncing'],
  ['a file is being uploaded', {}, { waitingCount: 1 }, 'syncing'],
  ['an upload failed', {}, { failures: new Map([['photo', 'failed']]) }, 'refused'],
  ['an upload was refused', {}, { failures: new Map([['photo', 'refused']]) }, 'refused'],
  ['the app is too old', { error: new AppError('update-required', '') }, {}, 'outdated'],
  ['the server fails', { error: new AppError('server-unavailable', '') }, {}, 'error'],
  ['a response is invalid', { error: new AppError('invalid-response', '') }, {}, 'error'],
])('gives the status for when %s', (_description, records, files, expectedStatus) => {
  expect(
    getSyncStatus({ ...SYNCED_RECORDS, ...records }, { ...SYNCED_FILES, ...files }, true),
  ).toBe(expectedStatus);
});
