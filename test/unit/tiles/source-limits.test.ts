import { describe, expect, test } from 'vitest';
import { getTileAtPoint, getTileMercatorBox } from '../../../functions/src/raster/tile-math';
import { createGeoJson } from '../../support/cadastre-fixtures';
import { createPhotoImage, createTileImage } from '../../support/functions/tile-images';
import { EMPTY_CADASTRE, startTileSource } from '../../support/functions/tile-sources';
import { listViewTiles } from '../../support/functions/view-tiles';

const OXFORD = { lat: 51.75, lon: -1.26 };
const LYON = { lat: 45.76, lon: 4.84 };
const ROME = { lat: 41.85, lon: 12.5 };
const INVERNESS = { lat: 57.4779, lon: -4.225 };

const PHOTO = { body: await createPhotoImage([200, 40, 40]) };
const TRANSPARENT = { body: await createTileImage(() => [0, 0, 0, 0]) };
const NO_FEATURES = { body: createGeoJson([]) };

test('serves four simultaneous French views from a 400 ms orthophoto service', async () => {
  const { getTile } = await startTileSource({ 'fr-orthophoto': { ...PHOTO, delayMs: 400 } });
  const tiles = [0, 1, 2, 3].flatMap((viewOffset) => listViewTiles(LYON, 16, viewOffset));

  const images = await Promise.all(tiles.map((tile) => getTile('imagery', tile)));

  expect(images.filter(({ isFinal }) => isFinal)).toHaveLength(160);
});

test.each([
  ['water', 'gb-eng-rivers', 4],
  ['protected-areas', 'gb-eng-sssi', 4],
  ['flood-zones', 'gb-eng-flood', 8],
])('draws an English view of %s with few requests to %s', async (layer, sourceId, maxCount) => {
  const { getTile, listRequestedSources } = await startTileSource({
    [sourceId]: TRANSPARENT,
    'eu-hydro': TRANSPARENT,
  });

  const images = await Promise.all(listViewTiles(OXFORD, 14).map((tile) => getTile(layer, tile)));

  expect(images.filter(({ isFinal }) => isFinal)).toHaveLength(40);
  expect(listRequestedSources().filter((id) => id === sourceId).length).toBeLessThanOrEqual(
    maxCount,
  );
});

describe('a cancelled view', () => {
  async function startCancelledView() {
    let endStall;
    const stall = new Promise((resolve) => (endStall = () => resolve(NO_FEATURES)));
    const { getTile, requests } = await startTileSource({ 'lv-vzd': () => stall });
    const tiles = listViewTiles({ lat: 56.9, lon: 25 }, 16);
    const connection = new AbortController();
    const outcomes = Promise.allSettled(
      tiles.map((tile) => getTile('outlines', tile, { signal: connection.signal })),
    );
    await expect.poll(() => requests).toHaveLength(6);
    async function cancelView() {
      connection.abort();
      endStall();
      await outcomes;
    }
    return { getTile, requests, tiles, cancelView };
  }

  test('sends none of its queued requests', async () => {
    const { requests, cancelView } = await startCancelledView();

    await cancelView();

    expect(requests).toHaveLength(6);
  });

  test('leaves a tile that another client also awaits to that client', async () => {
    const { getTile, tiles, cancelView } = await startCancelledView();
    const sharedTile = getTile('outlines', tiles[20]);

    await cancelView();

    expect((await sharedTile).isFinal).toBe(true);
  });
});

test('does not treat an empty Italian outline tile as final', async () => {
  const { getTile } = await startTileSource({ 'it-entrate': NO_FEATURES });

  expect((await getTile('outlines', getTileAtPoint(ROME, 17))).isFinal).toBe(false);
});

test('requests Scottish outlines 1.8 m north of an Inverness tile, where the service has them', async () => {
  const { getTile, requests } = await startTileSource(
    { 'gb-sct-outlines': TRANSPARENT },
    { cadastre: EMPTY_CADASTRE },
  );
  const tile = getTileAtPoint(INVERNESS, 19);

  await getTile('outlines', tile);

  const mercatorShiftM = requests[0].query.BBOX.split(',')[1] - getTileMercatorBox(tile)[1];
  expect(mercatorShiftM * Math.cos((INVERNESS.lat * Math.PI) / 180)).toBeCloseTo(1.8, 1);
});
