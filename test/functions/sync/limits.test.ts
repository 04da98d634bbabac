import { describe, expect, it } from 'vitest';
import { readProjectContent } from '../../../functions/src/sync/read-project-content';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import {
  createSyncedAccount,
  listRefusalReasons,
  setUpSyncServer,
  syncInOrder,
} from '../../support/functions/sync-accounts';
import { createParcelRow, listNoteTexts } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';

const server = setUpSyncServer();

async function createRefusedProject() {
  const account = await createSyncedAccount(server);
  const { project } = await createTestProject(account.deviceA, { name: 'Second', notes: ['Kept'] });
  await account.deviceA.sync.syncNow();
  return { ...account, refusedProjectId: project.id };
}

/** Each device adds a fiftieth parcel, and both sync at once. */
async function overfillProject() {
  const [first, second, ...parcels] = await createParcelRow(51);
  const account = await createSyncedAccount(server, { parcels });
  const { deviceA, deviceB, projectId } = account;
  await deviceA.savedParcels.addParcel(projectId, first);
  await deviceB.savedParcels.addParcel(projectId, second);
  await Promise.all([deviceA.sync.syncNow(), deviceB.sync.syncNow()]);
  return {
    ...account,
    refusedDevice: deviceA.sync.getState().refusedCount > 0 ? deviceA : deviceB,
  };
}

describe('project limit', () => {
  it('refuses a second free project and keeps it on the device', async () => {
    const { deviceA, refusedProjectId } = await createRefusedProject();

    await deviceA.restart();

    expect(await listRefusalReasons(deviceA)).toEqual(['project-limit', 'project-not-synced']);
    expect(await listNoteTexts(deviceA, refusedProjectId)).toEqual(['Kept']);
  });

  it('syncs later edits past a refused record', async () => {
    const { deviceA, deviceB, projectId } = await createRefusedProject();

    await deviceA.notes.addNote(projectId, 'Later');
    await syncInOrder(deviceA, deviceB);

    expect(await listNoteTexts(deviceB, projectId)).toEqual(['Later']);
  });

  it('rejects syncProject for the refused project', async () => {
    const { deviceA, refusedProjectId } = await createRefusedProject();

    await expect(deviceA.sync.syncProject(refusedProjectId)).rejects.toMatchObject({
      code: 'project-not-synced',
    });
  });

  it('accepts the refused project after a purchase', async () => {
    const { uid, deviceA, deviceB, refusedProjectId } = await createRefusedProject();

    await grantTestPlan(server, uid);
    await syncInOrder(deviceA, deviceB);

    expect(await listNoteTexts(deviceB, refusedProjectId)).toEqual(['Kept']);
  });

  it('syncs the items of a refused project once they are moved', async () => {
    const { deviceA, deviceB, projectId, refusedProjectId } = await createRefusedProject();

    await deviceA.records.moveRecord(refusedProjectId, projectId);
    await syncInOrder(deviceA, deviceB);

    expect(await listNoteTexts(deviceB, projectId)).toEqual(['Kept']);
    expect(await listRefusalReasons(deviceA)).toEqual([]);
  });

  it('stops listing the items of a refused project as soon as it is deleted', async () => {
    const { deviceA, refusedProjectId } = await createRefusedProject();

    await deviceA.records.deleteRecord(refusedProjectId);

    expect(await listRefusalReasons(deviceA)).toEqual([]);
  });

  it('refuses to restore a project beyond the limit', async () => {
    const { deviceA, projectId } = await createSyncedAccount(server);
    await deviceA.records.deleteRecord(projectId);
    await deviceA.projects.createProject('Replacement');
    await deviceA.sync.syncNow();

    await deviceA.records.restoreRecord(projectId);
    await deviceA.sync.syncNow();

    expect(await deviceA.records.listRefusedRecords()).toMatchObject([
      { record: { id: projectId }, reason: 'project-limit' },
    ]);
  });

  it('keeps every project editable after a lapse', async () => {
    const { uid, deviceA } = await createSyncedAccount(server, { plan: 'pro' });
    const { id } = await deviceA.projects.createProject('Second');
    await deviceA.sync.syncNow();
    await grantTestPlan(server, uid, { dayCount: -1 });

    await deviceA.projects.renameProject(id, 'Renamed');
    await deviceA.notes.addNote(id, 'After the lapse');
    await deviceA.sync.syncNow();

    expect(await readProjectContent(server, uid, id)).toMatchObject({
      project: { name: 'Renamed' },
      notes: [{ text: 'After the lapse' }],
    });
  });
});

describe('parcel limit', () => {
  it('stores 50 parcels when two devices add the fiftieth at once', async () => {
    const { uid, projectId, refusedDevice } = await overfillProject();

    expect((await readProjectContent(server, uid, projectId)).parcels).toHaveLength(50);
    expect(await listRefusalReasons(refusedDevice)).toEqual(['parcel-limit']);
  });

  it('accepts the refused parcel once another is deleted', async () => {
    const { parcels, refusedDevice } = await overfillProject();

    await refusedDevice.records.deleteRecord(parcels[0].id);
    await refusedDevice.sync.syncNow();

    expect(refusedDevice.sync.getState()).toMatchObject({ refusedCount: 0, waitingCount: 0 });
  });
});
