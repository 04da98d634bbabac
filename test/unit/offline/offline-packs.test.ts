import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { keepAwakeWhileDownloading } from '@/application/offline/keep-awake-while-downloading';
import { AppError } from '@/domain/errors/app-error';
import { computeGeometryBoundingBox, getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import { PACK_VERSION } from '@/domain/offline/offline-pack';
import { getPackStatus } from '@/domain/offline/pack-status';
import { estimateStoredBytes } from '@/domain/offline/pack-tiles';
import { createTestFieldAdapters } from '../../support/adapters/field-adapters';
import { createPackDevice, TILE_BYTES, waitForPackStates } from '../../support/offline-packs';
import { createTestParcel } from '../../support/test-parcels';

const FIELD_BOX = [-1.871, 51.811, -1.87, 51.812];
const ADJACENT_BOX = [-1.869, 51.811, -1.868, 51.812];

let device;
let offlinePacks;

beforeEach(async () => {
  device = createPackDevice();
  offlinePacks = await device.launch();
});

function queueProject(boundingBoxes = [FIELD_BOX], projectId = randomUUID()) {
  device.clock.timeMs += 1;
  return offlinePacks.queuePack({ name: 'Farm North', subject: { projectId }, boundingBoxes });
}

async function downloadProject() {
  await queueProject();
  const [pack] = await waitForPackStates(offlinePacks, ['ready']);
  return pack;
}

function answerFirstTileWith(respond) {
  device.respond = async (path) => (path === device.requestedPaths[0] ? respond() : TILE_BYTES);
}

function throwSourceUnavailable() {
  throw new AppError('source-unavailable', 'injected fault');
}

describe('downloading', () => {
  test('stores every tile and records the size', async () => {
    const pack = await downloadProject();

    expect(device.listTilePaths()).toHaveLength(pack.tileCount);
    expect(pack.bytes).toBe(pack.tileCount * TILE_BYTES.length);
  });

  test('requests only the failed tile on a retry', async () => {
    answerFirstTileWith(throwSourceUnavailable);
    await queueProject();
    const [pack] = await waitForPackStates(offlinePacks, ['failed']);
    const [failedPath] = device.requestedPaths.splice(0);
    device.respond = async () => TILE_BYTES;

    await offlinePacks.resumePack(pack.id);

    await waitForPackStates(offlinePacks, ['ready']);
    expect(device.requestedPaths).toEqual([failedPath]);
  });

  test.each([
    ['a truncated image', TILE_BYTES.slice(0, 5)],
    ['an HTML page', new TextEncoder().encode('<html>Sign in to this network</html>')],
  ])('does not store %s as a tile', async (_description, body) => {
    answerFirstTileWith(() => body);

    await queueProject();

    const [pack] = await waitForPackStates(offlinePacks, ['failed']);
    expect(device.listTilePaths()).toHaveLength(pack.tileCount - 1);
  });

  test('stops requesting when the source is down', async () => {
    device.respond = async () => throwSourceUnavailable();

    await queueProject();

    const [pack] = await waitForPackStates(offlinePacks, ['failed']);
    expect(new Set(device.requestedPaths).size).toBeLessThan(pack.tileCount / 4);
  });

  test('requests a tile of two packs once', async () => {
    await downloadProject();

    await queueProject([ADJACENT_BOX]);

    await waitForPackStates(offlinePacks, ['ready', 'ready']);
    expect(new Set(device.requestedPaths).size).toBe(device.requestedPaths.length);
  });

  test('counts a tile of two packs once in the total size', async () => {
    await downloadProject();

    await queueProject([ADJACENT_BOX]);

    const packs = await waitForPackStates(offlinePacks, ['ready', 'ready']);
    expect(estimateStoredBytes(packs)).toBe(device.listTilePaths().length * TILE_BYTES.length);
  });

  test('keeps the display on only while it downloads', async () => {
    const { keepAwake } = createTestFieldAdapters(device);
    keepAwakeWhileDownloading(offlinePacks, keepAwake);
    const lockCounts = new Set();
    device.respond = async () => {
      lockCounts.add(keepAwake.lockCount);
      return TILE_BYTES;
    };

    await downloadProject();

    expect([...lockCounts, keepAwake.lockCount]).toEqual([1, 0]);
  });

  test('starts a pack that was queued offline on reconnection', async () => {
    device.network.setState({ isOnline: false });
    await queueProject();
    expect(device.requestedPaths).toEqual([]);

    device.network.setState({ isOnline: true });

    await waitForPackStates(offlinePacks, ['ready']);
  });

  test('keeps a paused pack paused after a restart', async () => {
    await queueProject();
    await offlinePacks.pausePack(offlinePacks.getState().packs[0].id);

    const [pack] = await waitForPackStates(await device.launch(), ['paused']);

    expect(device.listTilePaths().length).toBeLessThan(pack.tileCount);
  });

  test('reports a full disk on the pack', async () => {
    device.disk.availableBytes = 2000;

    await queueProject();

    const [pack] = await waitForPackStates(offlinePacks, ['failed']);
    expect(pack.errorCode).toBe('storage-full');
  });

  test('accepts a pack just under the tile limit', async () => {
    device.network.setState({ isOnline: false });

    await queueProject([[-1.9, 51.8, -1.775, 51.877]]);

    expect(offlinePacks.getState().packs[0].tileCount).toBeGreaterThan(2 * 47_000);
  });

  test('refuses a pack above the tile limit and names the limit', async () => {
    await expect(queueProject([[-5, 50, 1, 55]])).rejects.toMatchObject({
      code: 'pack-too-large',
      details: { limit: 50_000 },
    });
  });
});

describe('interruption', () => {
  test.each([
    ['the first tile', () => 0],
    ['a middle tile', (tileCount) => Math.floor(tileCount / 2)],
    ['the last tile', (tileCount) => tileCount - 1],
    ['the final record', (tileCount) => tileCount],
  ])('completes after a restart when writing %s was interrupted', async (_step, getStoredCount) => {
    device.network.setState({ isOnline: false });
    await queueProject();
    const [{ tileCount }] = offlinePacks.getState().packs;
    device.disk.failAfterWrites(getStoredCount(tileCount));
    device.network.setState({ isOnline: true });
    await waitForPackStates(offlinePacks, ['failed']);
    device.disk.clearFault();
    device.requestedPaths.length = 0;

    await waitForPackStates(await device.launch(), ['ready']);

    expect(device.requestedPaths).toHaveLength(tileCount - getStoredCount(tileCount));
  });

  test('finishes an interrupted deletion after a restart', async () => {
    const pack = await downloadProject();
    device.disk.failAfterWrites(50);
    await offlinePacks.deletePack(pack.id);
    await expect.poll(() => device.crashReporter.errors).toHaveLength(1);
    device.disk.clearFault();

    await waitForPackStates(await device.launch(), []);

    expect(device.listTilePaths()).toEqual([]);
  });
});

describe('deleting', () => {
  test('keeps exactly the tiles that another pack needs', async () => {
    await downloadProject();
    const expectedPaths = device.listTilePaths();
    await queueProject([ADJACENT_BOX]);
    const [, adjacentPack] = await waitForPackStates(offlinePacks, ['ready', 'ready']);

    await offlinePacks.deletePack(adjacentPack.id);

    await waitForPackStates(offlinePacks, ['ready']);
    expect(device.listTilePaths()).toEqual(expectedPaths);
  });

  test('works on a full disk', async () => {
    const pack = await downloadProject();
    device.disk.availableBytes = 0;

    await offlinePacks.deletePack(pack.id);

    await waitForPackStates(offlinePacks, []);
    expect(device.listTilePaths()).toEqual([]);
  });
});

describe('staleness', () => {
  test('is ready while the project is unchanged', async () => {
    expect(getPackStatus(await downloadProject(), [FIELD_BOX])).toBe('ready');
  });

  test('is stale when the project grows', async () => {
    expect(getPackStatus(await downloadProject(), [FIELD_BOX, ADJACENT_BOX])).toBe('stale');
  });

  test('is stale when the pack version changes', async () => {
    const pack = { ...(await downloadProject()), version: PACK_VERSION - 1 };

    expect(getPackStatus(pack, [FIELD_BOX])).toBe('stale');
  });

  test('is ready again after an update', async () => {
    const { projectId } = await downloadProject();

    await queueProject([FIELD_BOX, ADJACENT_BOX], projectId);

    const [pack] = await waitForPackStates(offlinePacks, ['ready']);
    expect(getPackStatus(pack, [FIELD_BOX, ADJACENT_BOX])).toBe('ready');
  });
});

describe('a single parcel', () => {
  let parcel;
  let boundingBox;

  beforeEach(async () => {
    parcel = await createTestParcel();
    boundingBox = computeGeometryBoundingBox(parcel.geometry);
    await offlinePacks.queuePack({
      name: parcel.inspireId,
      subject: { parcel },
      boundingBoxes: [boundingBox],
    });
    await waitForPackStates(offlinePacks, ['ready']);
  });

  test('is found at a point after a restart', async () => {
    const restartedPacks = await device.launch();

    expect(await restartedPacks.findParcelAtPoint(getBoundingBoxCenter(boundingBox))).toEqual(
      parcel,
    );
  });

  test('is not found in the buffer around it', async () => {
    expect(
      await offlinePacks.findParcelAtPoint({ lon: boundingBox[0] - 0.001, lat: boundingBox[1] }),
    ).toBeNull();
  });

  test('is hidden from another account', async () => {
    device.session.setState({ account: { uid: 'second-user' } });

    expect(await offlinePacks.findParcel(parcel)).toBeNull();
  });
});
