import { describe, expect, it } from 'vitest';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import {
  createSyncedAccount,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { createParcelRow, listNoteTexts } from '../../support/project-fixtures';
import { createTestDrawingDraft } from '../../support/test-parcels';

const LOT = { name: 'Lot 1', colorIndex: 2 };
const server = setUpSyncServer();

/** Restarts `device` as a release that states `formatVersion`. Returns the function that updates it. */
async function installRelease(device, formatVersion) {
  const { api } = device;
  device.api = {
    callEndpoint: (endpoint, request) => api.callEndpoint(endpoint, { ...request, formatVersion }),
  };
  await device.restart();
  return async () => {
    device.api = api;
    await device.restart();
  };
}

/** The current app adds fields to two records, and an older app then edits both without them. */
async function editOnTwoReleases() {
  const account = await createSyncedAccount(server, { parcels: await createParcelRow(1) });
  const { deviceA: currentApp, deviceB: olderApp, projectId, parcels } = account;
  const drawing = await currentApp.drawings.addDrawing(projectId, await createTestDrawingDraft());
  await syncInOrder(currentApp, olderApp);
  const updateOlderApp = await installRelease(olderApp, undefined);

  await currentApp.records.updateLabels([parcels[0].id, drawing.id], { lot: LOT });
  await currentApp.sync.syncNow();
  await olderApp.savedParcels.updateSnapshot(parcels[0].id, (snapshot) => snapshot);
  await olderApp.drawings.updateDrawing(drawing.id, { name: 'Fence' });
  await olderApp.notes.addNote(projectId, 'Written before the update');
  return { ...account, currentApp, olderApp, updateOlderApp };
}

describe('an app of another format version', () => {
  it.each([
    [undefined, 'update-required'],
    [SYNC_FORMAT_VERSION - 1, 'update-required'],
    [SYNC_FORMAT_VERSION + 1, 'server-unavailable'],
  ])('with formatVersion=%s is answered with %s', async (formatVersion, code) => {
    const { deviceB } = await createSyncedAccount(server);
    await installRelease(deviceB, formatVersion);

    await expect(deviceB.sync.syncNow()).rejects.toMatchObject({ code });
  });

  it('changes nothing on the server', async () => {
    const { uid, projectId, olderApp } = await editOnTwoReleases();
    const expectedContent = await readProjectContent(server, uid, projectId);

    await expect(olderApp.sync.syncNow()).rejects.toThrow();

    expect(await readProjectContent(server, uid, projectId)).toEqual(expectedContent);
  });

  it('keeps its edits on the device', async () => {
    const { projectId, olderApp } = await editOnTwoReleases();

    await expect(olderApp.sync.syncNow()).rejects.toThrow();

    expect(await listNoteTexts(olderApp, projectId)).toEqual(['Written before the update']);
  });

  it('loses no pending edit and no newer field after its update', async () => {
    const { projectId, currentApp, olderApp, updateOlderApp } = await editOnTwoReleases();
    await expect(olderApp.sync.syncNow()).rejects.toThrow();

    await updateOlderApp();
    await syncInOrder(olderApp, currentApp);

    for (const { projects } of [currentApp, olderApp]) {
      expect(await projects.loadProjectContent(projectId)).toMatchObject({
        parcels: [{ lot: LOT }],
        drawings: [{ lot: LOT, name: 'Fence' }],
        notes: [{ text: 'Written before the update' }],
      });
    }
  });
});
