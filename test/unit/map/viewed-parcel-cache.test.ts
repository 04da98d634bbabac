import { expect, test } from 'vitest';
import { loadViewedParcelCache } from '@/database/map/viewed-parcel-cache';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
} from '../../support/test-parcels';

/** More than the longest day, which has 25 hours. */
const NEXT_DAY_OFFSET_MS = 26 * 3_600_000;

async function createCacheWithParcel(parcelOptions) {
  const adapters = createTestCoreAdapters();
  const cache = await loadViewedParcelCache(adapters);
  const parcel = await createTestParcel(parcelOptions);
  await cache.storeParcel(parcel);
  return { adapters, cache, parcel };
}

test('finds a parcel after a restart', async () => {
  const { adapters, parcel } = await createCacheWithParcel();

  const restartedCache = await loadViewedParcelCache(adapters);

  expect(await restartedCache.findParcel(parcel)).toEqual(parcel);
});

test('does not find a parcel at a point in its hole', async () => {
  const { cache } = await createCacheWithParcel({ holes: [createRectangle(530_040, 180_040, 20)] });
  const [holeCenter] = await convertGridPositions([[530_050, 180_050]]);

  expect(await cache.listAtPoint(holeCenter)).toEqual([]);
});

test('on the next day finds a parcel only as the one that is still open', async () => {
  const { adapters, cache, parcel } = await createCacheWithParcel();

  adapters.clock.offsetMs = NEXT_DAY_OFFSET_MS;

  expect([await cache.findParcel(parcel), await cache.findOpenParcel(parcel)]).toEqual([
    null,
    parcel,
  ]);
});

test("deletes an earlier day's files on the next view", async () => {
  const { adapters, cache, parcel } = await createCacheWithParcel();
  adapters.clock.offsetMs = NEXT_DAY_OFFSET_MS;

  await cache.storeParcel({ ...parcel, inspireId: '10000002' });

  expect(adapters.cacheFiles.files.size).toBe(1);
});

test('treats an evicted file as a miss', async () => {
  const { adapters, parcel } = await createCacheWithParcel();
  adapters.cacheFiles.files.clear();

  const restartedCache = await loadViewedParcelCache(adapters);

  expect(await restartedCache.findParcel(parcel)).toBeNull();
});

test.each([0, 1, 2])(
  'keeps both parcels usable when storing fails after %i writes',
  async (writeCount) => {
    const { adapters, cache, parcel } = await createCacheWithParcel();
    const secondParcel = { ...parcel, inspireId: '10000002' };
    adapters.disk.failAfterWrites(writeCount);

    await cache.storeParcel(secondParcel);

    expect(await cache.findOpenParcel(secondParcel)).toBe(secondParcel);
    expect(await (await loadViewedParcelCache(adapters)).findParcel(parcel)).toEqual(parcel);
  },
);
