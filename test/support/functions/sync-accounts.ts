import { afterAll, afterEach, beforeAll } from 'vitest';
import { grantTestPlan } from './grant-test-plan';
import { startSyncingDevice, syncTestProject } from './test-projects';
import { startTestServer } from './test-server';

/** Runs one server for the calling test file. The returned object is filled before the first test. */
export function setUpSyncServer() {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await startTestServer());
  });
  afterEach(() => {
    server.clock.offsetMs = 0;
  });
  afterAll(() => server.stop());
  return server;
}

/**
 * A new account whose project is synced to `deviceA` and `deviceB`. `plan` is the server's; both
 * devices assume the paid plan, so only the server enforces the project limit.
 */
export async function createSyncedAccount(server, { plan = 'free', ...projectOptions } = {}) {
  const client = await server.createSignedInClient();
  const { uid } = client.account;
  if (plan === 'pro') {
    await grantTestPlan(server, uid);
  }
  const { device: deviceA, ...content } = await syncTestProject(client, projectOptions);
  const deviceB = await startSyncingDevice(client);
  await deviceB.sync.syncNow();
  return { client, uid, deviceA, deviceB, projectId: content.project.id, ...content };
}

export async function syncInOrder(...devices) {
  for (const device of devices) {
    await device.sync.syncNow();
  }
}

export async function listRefusalReasons(device) {
  return (await device.records.listRefusedRecords()).map(({ reason }) => reason);
}
