import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { getPackStatus } from '@/domain/offline/pack-status';
import { PLAIN_IMAGERY_HEADER } from '@/domain/tiles/pack-tile-response';
import { createPackDevice, TILE_BYTES, waitForPackStates } from '../../support/offline-packs';

const FIELD_BOX = [-1.871, 51.811, -1.87, 51.812];
const ADJACENT_BOX = [-1.869, 51.811, -1.868, 51.812];
const PROJECT_ID = randomUUID();

let device;
let offlinePacks;

beforeEach(async () => {
  device = createPackDevice();
  offlinePacks = await device.launch();
});

async function queueUntil(expectedState, boundingBoxes = [FIELD_BOX]) {
  await offlinePacks.queuePack({
    name: 'Farm North',
    subject: { projectId: PROJECT_ID },
    boundingBoxes,
  });
  const [pack] = await waitForPackStates(offlinePacks, [expectedState]);
  return pack;
}

/** Each tile takes a second, and the signal is lost after `tileCount` further tiles. */
function loseSignalAfter(tileCount) {
  device.requestedPaths.length = 0;
  device.respond = async () => {
    device.clock.timeMs += 1000;
    if (device.requestedPaths.length > tileCount) {
      device.network.setState({ isOnline: false });
      throw new AppError('network-unavailable', 'injected fault');
    }
    return TILE_BYTES;
  };
}

test('includes the street layer', async () => {
  await queueUntil('ready');

  expect(device.listTilePaths()).toContainEqual(expect.stringContaining('/streets/19/'));
});

test('stores the outlines although the street data fails', async () => {
  device.respond = async (path) => (path.includes('/streets/') ? new Uint8Array() : TILE_BYTES);

  await queueUntil('failed');

  expect(device.listTilePaths()).toContainEqual(expect.stringContaining('/outlines/19/'));
});

test('waits as long as the server asks, however often', async () => {
  device.respond = async () => {
    if (device.requestedPaths.length <= 100) {
      throw new AppError('rate-limited', 'injected limit', {
        details: { retryAfterSeconds: 0.001 },
      });
    }
    return TILE_BYTES;
  };

  const pack = await queueUntil('ready');

  expect(device.listTilePaths()).toHaveLength(pack.tileCount);
});

describe('progress', () => {
  test('keeps the stored size when an update is queued', async () => {
    const { bytes, storedTileCount } = await queueUntil('ready');
    device.network.setState({ isOnline: false });

    expect(await queueUntil('queued', [FIELD_BOX, ADJACENT_BOX])).toMatchObject({
      bytes,
      storedTileCount,
    });
  });

  test('is the same after a restart', async () => {
    loseSignalAfter(100);
    const pack = await queueUntil('queued');

    const restartedPacks = await device.launch();

    expect(pack.storedTileCount).toBeGreaterThan(50);
    expect(restartedPacks.getState().packs).toEqual([pack]);
  });
});

test('deletes the tiles that an updated pack no longer covers', async () => {
  await queueUntil('ready', [FIELD_BOX]);

  const pack = await queueUntil('ready', [ADJACENT_BOX]);

  await expect.poll(() => device.listTilePaths()).toHaveLength(pack.tileCount);
});

describe('cancelling', () => {
  test('removes a first download with its tiles', async () => {
    loseSignalAfter(100);
    const { id } = await queueUntil('queued');

    await offlinePacks.cancelDownload(id);

    await waitForPackStates(offlinePacks, []);
    expect(device.listTilePaths()).toEqual([]);
  });

  test('returns an update to the previous pack', async () => {
    const expectedPack = await queueUntil('ready');
    const expectedPaths = device.listTilePaths();
    loseSignalAfter(20);
    await queueUntil('queued', [FIELD_BOX, ADJACENT_BOX]);

    await offlinePacks.cancelDownload(expectedPack.id);

    expect(offlinePacks.getState().packs).toEqual([expectedPack]);
    expect(device.listTilePaths()).toEqual(expectedPaths);
  });

  test('keeps the previous tiles when the account signs out meanwhile', async () => {
    const { id } = await queueUntil('ready');
    const expectedPaths = device.listTilePaths();
    device.network.setState({ isOnline: false });
    await queueUntil('queued', [FIELD_BOX, ADJACENT_BOX]);
    const setItem = device.keyValueStore.setItem.bind(device.keyValueStore);
    device.keyValueStore.setItem = (key, value) => {
      device.session.setState({ account: null });
      return setItem(key, value);
    };

    await offlinePacks.cancelDownload(id);

    expect(device.listTilePaths()).toEqual(expectedPaths);
  });
});

describe('imagery without its LIDAR shading', () => {
  const isAffected = (path) => path.includes('/imagery/15/');

  beforeEach(() => {
    device.getHeaders = (path) => (isAffected(path) ? { [PLAIN_IMAGERY_HEADER]: 'true' } : {});
  });

  test('completes a pack that is out of date', async () => {
    expect(getPackStatus(await queueUntil('ready'), [FIELD_BOX])).toBe('stale');
  });

  test('is all that an update requests again', async () => {
    await queueUntil('ready');
    const expectedPaths = device.requestedPaths.splice(0).filter(isAffected);
    device.getHeaders = () => ({});

    const pack = await queueUntil('ready');

    expect(device.requestedPaths).toEqual(expectedPaths);
    expect(getPackStatus(pack, [FIELD_BOX])).toBe('ready');
  });
});
