import { beforeEach, expect, test } from 'vitest';
import { z } from 'zod';
import { loadPersistedStore } from '@/database/load-persisted-store';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';

const COUNTER = {
  key: 'device/counter',
  schema: z.object({ count: z.int() }),
  defaultState: { count: 0 },
};
const incrementCount = ({ count }) => ({ count: count + 1 });

let device;
beforeEach(() => {
  device = createTestCoreAdapters();
});

test('keeps concurrent updates across a restart', async () => {
  const store = await loadPersistedStore(device, COUNTER);

  await Promise.all([store.updateState(incrementCount), store.updateState(incrementCount)]);

  expect((await loadPersistedStore(device, COUNTER)).getState()).toEqual({ count: 2 });
});

test('does not publish a state whose write failed', async () => {
  const store = await loadPersistedStore(device, COUNTER);
  device.disk.availableBytes = 0;

  await expect(store.updateState(incrementCount)).rejects.toMatchObject({ code: 'storage-full' });

  expect(store.getState()).toEqual({ count: 0 });
});

test('keeps a copy of a corrupt value', async () => {
  await device.keyValueStore.setItem(COUNTER.key, '{"count":');

  await loadPersistedStore(device, COUNTER);

  expect(await device.keyValueStore.getItem('device/counter.corrupt')).toBe('{"count":');
});

test('pads a value to the length at which iOS writes it atomically', async () => {
  const store = await loadPersistedStore(device, COUNTER);

  await store.updateState(incrementCount);

  expect(await device.keyValueStore.getItem(COUNTER.key)).toHaveLength(1025);
});
