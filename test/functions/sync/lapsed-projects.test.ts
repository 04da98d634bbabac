import { millisecondsInDay } from 'date-fns/constants';
import { expect, it } from 'vitest';
import {
  createSyncedAccount,
  listRefusalReasons,
  setUpSyncServer,
} from '../../support/functions/sync-accounts';

const server = setUpSyncServer();

async function createThreePaidProjects() {
  const { deviceA: device, projectId } = await createSyncedAccount(server, { plan: 'pro' });
  const second = await device.projects.createProject('Second');
  const third = await device.projects.createProject('Third');
  await device.sync.syncNow();
  return { device, projectIds: [projectId, second.id, third.id] };
}

function lapsePlan() {
  server.clock.offsetMs = 31 * millisecondsInDay;
}

async function applyAndSync(device, operationName, recordIds) {
  for (const recordId of recordIds) {
    await device.records[operationName](recordId);
  }
  await device.sync.syncNow();
}

async function createAndSync(device) {
  const { id } = await device.projects.createProject('Further');
  await device.sync.syncNow();
  return id;
}

it('restores a project that was active when the plan lapsed, every time', async () => {
  const { device, projectIds } = await createThreePaidProjects();
  lapsePlan();

  for (const operationName of ['deleteRecord', 'restoreRecord', 'deleteRecord', 'restoreRecord']) {
    await applyAndSync(device, operationName, [projectIds[2]]);
  }

  expect(await listRefusalReasons(device)).toEqual([]);
});

it('refuses to restore a project that was deleted before the lapse', async () => {
  const { device, projectIds } = await createThreePaidProjects();
  await applyAndSync(device, 'deleteRecord', [projectIds[2]]);
  lapsePlan();

  await applyAndSync(device, 'restoreRecord', [projectIds[2]]);

  expect(await listRefusalReasons(device)).toEqual(['project-limit']);
});

it('gives no further project while the deleted ones can be restored', async () => {
  const { device, projectIds } = await createThreePaidProjects();
  lapsePlan();
  await applyAndSync(device, 'deleteRecord', projectIds);

  await createAndSync(device);

  expect(await listRefusalReasons(device)).toEqual(['project-slot-reserved']);
});

it('accepts a new project once the deleted ones are erased', async () => {
  const { device, projectIds } = await createThreePaidProjects();
  lapsePlan();
  await applyAndSync(device, 'deleteRecord', projectIds);
  await createAndSync(device);

  await applyAndSync(device, 'eraseRecord', projectIds);

  expect(await listRefusalReasons(device)).toEqual([]);
});

it('does not trust a creation date before the lapse that a device wrote afterwards', async () => {
  const { device } = await createThreePaidProjects();
  lapsePlan();
  const projectId = await createAndSync(device);
  await applyAndSync(device, 'deleteRecord', [projectId]);

  await applyAndSync(device, 'restoreRecord', [projectId]);

  expect(await listRefusalReasons(device)).toEqual(['project-limit']);
});
