import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { GUEST_SESSION } from '@/application/account/session';
import { createNoteWriter } from '@/application/project/note-writer';
import { AppError } from '@/domain/errors/app-error';
import { startProjectDevice } from '../../support/project-device';
import { createAcceptingApi } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestParcel } from '../../support/test-parcels';

beforeEach(() => {
  vi.useFakeTimers();
});
afterEach(() => {
  vi.useRealTimers();
});

/** Resolves after the start-up pass, which `sendRequest` does not record. */
async function startOnlineDevice() {
  const api = createAcceptingApi();
  const device = await startProjectDevice({ api });
  device.network.setState({ isOnline: true });
  await vi.runAllTimersAsync();
  return { device, sendRequest: vi.spyOn(api, 'callEndpoint') };
}

describe('sync scheduling', () => {
  it('sends one request for a burst of edits', async () => {
    const { device, sendRequest } = await startOnlineDevice();

    await createTestProject(device, { notes: ['Gate', 'Hedge'] });
    await vi.runAllTimersAsync();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('does not send a request for each keystroke that arrives during a pass', async () => {
    const { device, sendRequest } = await startOnlineDevice();
    const { notes } = await createTestProject(device, { notes: [''] });
    const writeText = createNoteWriter(device.notes, notes[0].projectId, notes[0]);
    const typedTexts = ['G', 'Ga', 'Gat', 'Gate'];
    sendRequest.mockImplementation(async () => {
      await writeText(typedTexts.shift() ?? 'Gate');
      return createAcceptingApi().callEndpoint();
    });

    await device.sync.syncNow();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('schedules a further pass for an edit that is made during a request', async () => {
    const { device, sendRequest } = await startOnlineDevice();
    const { project } = await createTestProject(device);
    sendRequest.mockImplementationOnce(async () => {
      await device.projects.renameProject(project.id, 'Farm South');
      return createAcceptingApi().callEndpoint();
    });

    await vi.runAllTimersAsync();

    expect(sendRequest.mock.lastCall[1].changes).toMatchObject([
      { record: { name: 'Farm South' } },
    ]);
  });

  it('waits while offline and syncs on reconnection', async () => {
    const { device } = await startOnlineDevice();
    device.network.setState({ isOnline: false });
    await createTestProject(device);
    await vi.runAllTimersAsync();
    expect(device.sync.getState().waitingCount).toBe(1);

    device.network.setState({ isOnline: true });
    await vi.runAllTimersAsync();

    expect(device.sync.getState().waitingCount).toBe(0);
  });

  it('syncs when the app returns to the foreground', async () => {
    const { device, sendRequest } = await startOnlineDevice();

    device.appState.setState({ isForeground: false });
    device.appState.setState({ isForeground: true });
    await vi.runAllTimersAsync();

    expect(sendRequest).toHaveBeenCalledTimes(1);
  });

  it('merges the triggers that arrive during a pass into one further pass', async () => {
    const { device, sendRequest } = await startOnlineDevice();
    sendRequest.mockImplementationOnce(() => {
      void device.sync.syncNow();
      void device.sync.syncNow();
      return createAcceptingApi().callEndpoint();
    });

    await device.sync.syncNow();
    await vi.runAllTimersAsync();

    expect(sendRequest).toHaveBeenCalledTimes(2);
  });

  it('retries a failed pass without a further trigger', async () => {
    const { device, sendRequest } = await startOnlineDevice();
    sendRequest.mockRejectedValueOnce(new AppError('request-timeout', 'injected timeout'));

    await createTestProject(device);
    await vi.runAllTimersAsync();

    expect(device.sync.getState()).toMatchObject({ error: null, waitingCount: 0 });
  });

  it('sends nothing after a sign-out', async () => {
    const { device, sendRequest } = await startOnlineDevice();

    await createTestProject(device);
    device.session.setState(GUEST_SESSION);
    await vi.runAllTimersAsync();

    expect(sendRequest).not.toHaveBeenCalled();
  });
});

describe('start-up', () => {
  it('lists synced projects and syncs without reading a record', async () => {
    const { device } = await startOnlineDevice();
    await createTestProject(device, { parcels: [await createTestParcel()], notes: ['Gate'] });
    await device.sync.syncNow();
    device.appState.setState({ isForeground: false });
    await vi.runAllTimersAsync();
    const readValues = vi.spyOn(device.keyValueStore, 'getItems');

    await device.restart();
    await vi.runAllTimersAsync();

    expect(await device.projects.listProjects()).toMatchObject([{ parcelCount: 1 }]);
    expect(readValues).not.toHaveBeenCalled();
  });

  it('reads no record after a pass that ended in the background', async () => {
    const { device } = await startOnlineDevice();
    await createTestProject(device, { notes: ['Gate'] });
    device.appState.setState({ isForeground: false });
    await vi.runAllTimersAsync();
    const readValues = vi.spyOn(device.keyValueStore, 'getItems');

    await device.restart();
    await device.projects.listProjects();

    expect(readValues).not.toHaveBeenCalled();
  });

  it('deletes replaced geometry and files without a record, and keeps the rest', async () => {
    const { device } = await startOnlineDevice();
    const parcel = await createTestParcel();
    const { parcels } = await createTestProject(device, { parcels: [parcel], photoCount: 1 });
    await device.savedParcels.replaceSnapshot(parcels[0].id, parcel);
    await device.documentFiles.writeFile('accounts/user-1/records/interrupted.jpg', 'x');

    await device.restart();
    await vi.runAllTimersAsync();

    expect(device.documentFiles.files.size).toBe(2);
    expect(await device.savedParcels.getParcel(parcels[0].id)).not.toBeNull();
  });
});
