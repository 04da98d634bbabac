import { expect } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { startOfflinePacks } from '@/application/offline/start-offline-packs';
import { createPackRepository } from '@/database/offline-pack-repository';
import { createTestCoreAdapters } from './adapters/core-adapters';

export const TILE_BYTES = new Uint8Array([0xff, 0xd8, 0xff, 0, 0, 0, 0xff, 0xd9]);

/** A signed-in device whose tile requests `respond(path)` answers. */
export function createPackDevice() {
  let shutdown = new AbortController();
  const device = {
    ...createTestCoreAdapters(),
    session: createStore(() => ({ account: { uid: 'first-user' } })),
    accountErasureHandlers: new Set(),
    requestedPaths: [],
    respond: async (_path) => TILE_BYTES,
    getHeaders: (_path) => ({}),
    // Progress is saved only when a test advances this clock.
    clock: { timeMs: Date.now(), now: () => device.clock.timeMs },
    api: {
      getBytes(path, _access, { onHeaders }) {
        onHeaders(device.getHeaders(path));
        device.requestedPaths.push(path);
        return device.respond(path);
      },
    },
    listTilePaths: () => device.documentFiles.listPaths('accounts/first-user/offline/tiles').sort(),
    /** Ends the previous launch and starts the pack service again. */
    launch() {
      shutdown.abort();
      shutdown = new AbortController();
      return startOfflinePacks(
        { ...device, shutdownSignal: shutdown.signal },
        createPackRepository(device),
      );
    },
  };
  return device;
}

export async function waitForPackStates(offlinePacks, expectedStates) {
  await expect
    .poll(() => offlinePacks.getState().packs.map(({ state }) => state), { interval: 5 })
    .toEqual(expectedStates);
  return offlinePacks.getState().packs;
}
