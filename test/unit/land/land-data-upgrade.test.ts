import { QueryClient } from '@tanstack/react-query';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startLandDataBackfill } from '@/application/land/land-data-backfill';
import { createBackfillStorage } from '@/database/backfill-storage';
import { migrateToVersion3 } from '@/database/migrations/migrate-to-version-3';
import { startProjectDevice } from '../../support/project-device';
import { createParcelRow } from '../../support/project-fixtures';
import { createTestProject } from '../../support/screens/test-projects';
import { createTestLandData } from '../../support/test-land-data';
import { createRectangle, createTestParcel } from '../../support/test-parcels';

const LAND_DATA = createTestLandData();

/** Starts a backfill on a device that already holds `parcels`, none of them pending. */
async function startAfterSaving(parcels, callEndpoint = async () => LAND_DATA) {
  const device = await startProjectDevice();
  const shutdown = new AbortController();
  onTestFinished(() => {
    shutdown.abort();
    return device.stop();
  });
  const project = await device.projects.createProject('Farm North');
  for (const parcel of parcels) {
    await device.savedParcels.addParcel(project.id, parcel);
  }
  const backfill = startLandDataBackfill(
    {
      ...device,
      network: createStore(() => ({ isOnline: true })),
      api: { callEndpoint },
      queryClient: new QueryClient(),
      shutdownSignal: shutdown.signal,
    },
    createBackfillStorage(device.keyValueStore),
  );
  return {
    device,
    backfill,
    readLandData: async (parcel) =>
      (await device.savedParcels.findByReference(parcel)).snapshot.landData,
  };
}

test('completes a saved parcel that was never marked as pending once it is included', async () => {
  const parcel = await createTestParcel();
  const { backfill, readLandData } = await startAfterSaving([parcel]);

  await backfill.includeParcel(parcel);

  expect(await readLandData(parcel)).toEqual(LAND_DATA);
});

test('adds constraints and the street to a snapshot from an earlier release, keeping its other sections', async () => {
  const earlierLandData = createTestLandData({ constraints: undefined, nearestStreet: undefined });
  const newSections = {
    constraints: [{ kind: 'green-belt', status: 'present', names: ['London'] }],
    nearestStreet: { name: 'Church Lane' },
  };
  const parcel = await createTestParcel({ landData: earlierLandData });
  const { backfill, readLandData } = await startAfterSaving([parcel], async () =>
    createTestLandData({ ...newSections, floodZones: [] }),
  );

  await backfill.retryPending();

  expect(await readLandData(parcel)).toEqual({ ...earlierLandData, ...newSections });
});

describe('planning constraints of store version 2', () => {
  const createZoning = (names, status = 'present') =>
    createTestLandData({ constraints: [{ kind: 'zoning', status, names }] });
  const SAVED = createZoning(['A']);
  const CURRENT = createZoning(['A', 'Ub, <1%']);

  async function migrateSquare(sideM, callEndpoint) {
    const ring = createRectangle(530_000, 180_000, sideM);
    const parcel = await createTestParcel({ ring, landData: SAVED });
    const { device, backfill, readLandData } = await startAfterSaving([parcel], callEndpoint);
    await migrateToVersion3(device);
    return { backfill, readLandData: () => readLandData(parcel) };
  }

  test('are replaced on a 100 ha parcel, whose other sections stay', async () => {
    const { backfill, readLandData } = await migrateSquare(1000, async () => ({
      constraints: CURRENT.constraints,
      terrain: 'unavailable',
      sourceIds: [],
    }));

    await backfill.retryPending();

    expect(await readLandData()).toEqual(CURRENT);
  });

  test('stay while their source fails', async () => {
    const { backfill, readLandData } = await migrateSquare(1000, async () =>
      createZoning([], 'unavailable'),
    );

    await backfill.retryPending();

    expect(await readLandData()).toEqual(SAVED);
  });

  test('are requested until their source has answered', async () => {
    const callEndpoint = vi.fn(async () => CURRENT);
    callEndpoint.mockResolvedValueOnce(createZoning([], 'unavailable'));
    const { backfill } = await migrateSquare(1000, callEndpoint);

    await backfill.retryPending();
    await backfill.retryPending();
    await backfill.retryPending();

    expect(callEndpoint).toHaveBeenCalledTimes(2);
  });

  test('are not requested for a 1 ha parcel', async () => {
    const callEndpoint = vi.fn(async () => CURRENT);
    const { backfill } = await migrateSquare(100, callEndpoint);

    await backfill.retryPending();

    expect(callEndpoint).not.toHaveBeenCalled();
  });
});

test('completes earlier parcels in runs that stay below the rate limit', async () => {
  const device = await startProjectDevice();
  const shutdown = new AbortController();
  onTestFinished(() => shutdown.abort());
  const parcels = await createParcelRow(70);
  await createTestProject(device, { parcels: parcels.slice(0, 35) });
  await createTestProject(device, { parcels: parcels.slice(35) });
  const callEndpoint = vi.fn(async () => LAND_DATA);
  const backfill = startLandDataBackfill(
    {
      ...device,
      network: createStore(() => ({ isOnline: true })),
      api: { callEndpoint },
      queryClient: new QueryClient(),
      shutdownSignal: shutdown.signal,
    },
    createBackfillStorage(device.keyValueStore),
  );

  await backfill.retryPending();
  const firstRunCount = callEndpoint.mock.calls.length;
  await backfill.retryPending();

  expect([firstRunCount, callEndpoint.mock.calls.length]).toEqual([60, 70]);
});
