import { describe, expect, it } from 'vitest';
import expectedContent from '../../fixtures/storage-v2/expected-content.json';
import storedDocuments from '../../fixtures/storage-v2/firestore.json';
import { createStoredAccount } from '../../support/functions/stored-documents';
import { setUpSyncServer, syncInOrder } from '../../support/functions/sync-accounts';
import { startSyncingDevice } from '../../support/functions/test-projects';
import { expectCorrectedSplit } from '../../support/storage-v2';

const server = setUpSyncServer();

describe('Firestore records of format version 2', () => {
  it('reach a new device whole', async () => {
    const { sync, projects } = await startSyncingDevice(
      await createStoredAccount(server, storedDocuments),
    );

    await sync.syncNow();

    expect(await projects.loadProjectContent(expectedContent.project.id)).toMatchObject(
      expectedContent,
    );
  });

  it('have a Scottish split moved once although two devices move it', async () => {
    const client = await createStoredAccount(server, storedDocuments);
    const devices = [await startSyncingDevice(client), await startSyncingDevice(client)];

    await Promise.all(devices.map(({ sync }) => sync.syncNow()));
    await syncInOrder(...devices);

    for (const device of devices) {
      await expectCorrectedSplit(device);
    }
  });
});
