import { millisecondsInMinute } from 'date-fns/constants';
import { expect, it } from 'vitest';
import {
  createSyncedAccount,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { listNoteTexts } from '../../support/project-fixtures';

const server = setUpSyncServer();

async function deleteProject() {
  const account = await createSyncedAccount(server, { notes: ['Gate'], photoCount: 2 });
  await account.deviceA.records.deleteRecord(account.projectId);
  await syncInOrder(account.deviceA, account.deviceB);
  return account;
}

it('frees the file of a photo before any sync, and keeps the other photo', async () => {
  const { deviceA, attachments } = await createSyncedAccount(server, { photoCount: 2 });
  await deviceA.records.deleteRecord(attachments[0].id);

  await deviceA.records.eraseRecord(attachments[0].id);

  expect([...deviceA.documentFiles.files.keys()]).toEqual([
    expect.stringContaining(attachments[1].id),
  ]);
});

it('takes a project off the deleted list before any sync', async () => {
  const { deviceA, projectId } = await deleteProject();

  await deviceA.records.eraseRecord(projectId);

  expect(await deviceA.records.listDeletedRecords()).toEqual([]);
});

it('erases a project with its records and files on another device', async () => {
  const { uid, deviceA, deviceB, projectId } = await deleteProject();

  await deviceB.records.eraseRecord(projectId);
  await syncInOrder(deviceB, deviceA);

  expect(await deviceA.keyValueStore.listKeys(`accounts/${uid}/records/`)).toEqual([]);
  expect(deviceA.documentFiles.files.size).toBe(0);
});

it('keeps a project that another device has restored meanwhile', async () => {
  const { deviceA, deviceB, projectId } = await deleteProject();
  await deviceA.records.restoreRecord(projectId);
  deviceB.clock.offsetMs = millisecondsInMinute;

  await deviceB.records.eraseRecord(projectId);
  await syncInOrder(deviceA, deviceB);

  expect(await listNoteTexts(deviceB, projectId)).toEqual(['Gate']);
});
