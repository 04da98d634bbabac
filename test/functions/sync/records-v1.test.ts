import { describe, expect, it } from 'vitest';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import storedContent from '../../fixtures/scottish-project-v1/expected-content.json';
import storedDocuments from '../../fixtures/scottish-project-v1/firestore.json';
import { createStoredAccount } from '../../support/functions/stored-documents';
import { setUpSyncServer, syncInOrder } from '../../support/functions/sync-accounts';
import { startSyncingDevice } from '../../support/functions/test-projects';
import { listNoteTexts } from '../../support/project-fixtures';
import {
  expectCorrectedScottishParcel,
  expectUnchangedOtherItems,
} from '../../support/scottish-project-v1';

const PROJECT_ID = storedContent.project.id;
const server = setUpSyncServer();

describe('Firestore records of format version 1', () => {
  it('reach a new device whole', async () => {
    const device = await startSyncingDevice(await createStoredAccount(server, storedDocuments));

    await device.sync.syncNow();

    expectUnchangedOtherItems(await device.projects.loadProjectContent(PROJECT_ID));
  });

  it('keep a deleted note restorable', async () => {
    const device = await startSyncingDevice(await createStoredAccount(server, storedDocuments));
    device.clock.offsetMs = storedContent.project.createdAt - Date.now();
    await device.sync.syncNow();

    const [{ record }] = await device.records.listDeletedRecords();
    await device.records.restoreRecord(record.id);
    await device.sync.syncProject(PROJECT_ID);

    expect(await listNoteTexts(device, PROJECT_ID)).toContain('Deleted note');
  });

  it('have a Scottish parcel corrected once although two devices correct it', async () => {
    const client = await createStoredAccount(server, storedDocuments);
    const devices = [await startSyncingDevice(client), await startSyncingDevice(client)];

    await Promise.all(devices.map(({ sync }) => sync.syncNow()));
    await syncInOrder(...devices);

    expectCorrectedScottishParcel(await readProjectContent(server, client.account.uid, PROJECT_ID));
    for (const { projects } of devices) {
      expectCorrectedScottishParcel(await projects.loadProjectContent(PROJECT_ID));
    }
  });
});
