import { QueryClient } from '@tanstack/react-query';
import { expect, onTestFinished, test, vi } from 'vitest';
import { yieldToEventLoop } from '@/application/core/yield-to-event-loop';
import { startLandDataBackfill } from '@/application/land/land-data-backfill';
import { createBackfillStorage } from '@/database/backfill-storage';
import { AppError } from '@/domain/errors/app-error';
import { createStore } from 'zustand/vanilla';
import { startProjectDevice } from '../../support/project-device';
import { createTestLandData } from '../../support/test-land-data';
import { createTestParcel } from '../../support/test-parcels';

const LAND_DATA = createTestLandData();
const PARTIAL_LAND_DATA = createTestLandData({ floodZones: 'unavailable' });

/** Saves a parcel on a device whose backfill is running. */
async function saveParcel({
  isOnline = true,
  callEndpoint = vi.fn(async () => LAND_DATA),
  landData,
} = {}) {
  const device = await startProjectDevice();
  const network = createStore(() => ({ isOnline }));
  let shutdown;
  function startBackfill(firstRetryDelayMs) {
    shutdown?.abort();
    shutdown = new AbortController();
    return startLandDataBackfill(
      {
        ...device,
        network,
        api: { callEndpoint },
        queryClient: new QueryClient(),
        shutdownSignal: shutdown.signal,
      },
      createBackfillStorage(device.keyValueStore),
      firstRetryDelayMs,
    );
  }
  const backfill = startBackfill();
  onTestFinished(() => device.stop());
  const project = await device.projects.createProject('Farm North');
  const { id: itemId } = await device.savedParcels.addParcel(
    project.id,
    await createTestParcel({ landData }),
  );
  return {
    device,
    network,
    backfill,
    callEndpoint,
    readLandData: async () => (await device.savedParcels.getParcel(itemId)).snapshot.landData,
    countPending: async () =>
      (await device.keyValueStore.listKeys('accounts/user-1/pending-land-data/')).length,
    async restartOnline(firstRetryDelayMs = 0) {
      shutdown.abort();
      await device.restart();
      network.setState({ isOnline: true });
      startBackfill(firstRetryDelayMs);
    },
  };
}

test('adds land data to a parcel after it is saved', async () => {
  const { readLandData } = await saveParcel();

  await expect.poll(readLandData).toEqual(LAND_DATA);
});

test('makes no request for a parcel that has land data', async () => {
  const { backfill, callEndpoint } = await saveParcel({ landData: LAND_DATA });

  await backfill.retryPending();

  expect(callEndpoint).not.toHaveBeenCalled();
});

test('completes a parcel that was saved offline when the connection returns', async () => {
  const { network, readLandData, countPending } = await saveParcel({ isOnline: false });
  await expect.poll(countPending).toBe(1);

  network.setState({ isOnline: true });

  await expect.poll(readLandData).toEqual(LAND_DATA);
});

test('fills an unavailable section after a restart', async () => {
  const callEndpoint = vi.fn(async () => LAND_DATA).mockResolvedValueOnce(PARTIAL_LAND_DATA);
  const { readLandData, restartOnline } = await saveParcel({ callEndpoint });
  await expect.poll(readLandData).toEqual(PARTIAL_LAND_DATA);

  await restartOnline();

  await expect.poll(readLandData).toEqual(LAND_DATA);
  expect(callEndpoint).toHaveBeenCalledTimes(2);
});

test('does not retry a pending parcel during start-up', async () => {
  const { callEndpoint, countPending, restartOnline } = await saveParcel({ isOnline: false });
  await expect.poll(countPending).toBe(1);

  await restartOnline(30_000);
  await yieldToEventLoop();

  expect(callEndpoint).not.toHaveBeenCalled();
});

test('stops retrying a parcel that is too large', async () => {
  const callEndpoint = vi.fn().mockRejectedValue(new AppError('land-area-too-large', 'sizeKm=40'));
  const { backfill } = await saveParcel({ callEndpoint });
  await expect.poll(() => callEndpoint).toHaveBeenCalled();
  await backfill.retryPending();
  callEndpoint.mockClear();

  await backfill.retryPending();

  expect(callEndpoint).not.toHaveBeenCalled();
});

test.each([0, 1, 2, 3])(
  'completes a parcel whose update was interrupted after %d writes',
  async (writeCount) => {
    const { device, network, backfill, readLandData, countPending, restartOnline } =
      await saveParcel({ isOnline: false });
    await expect.poll(countPending).toBe(1);
    device.disk.failAfterWrites(writeCount);
    network.setState({ isOnline: true });
    await Promise.allSettled([backfill.retryPending()]);

    await restartOnline();

    await expect.poll(readLandData).toEqual(LAND_DATA);
  },
);
