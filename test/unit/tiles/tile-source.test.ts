import { afterAll, describe, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { createTileSource } from '../../../functions/src/tiles/create-tile-source';
import { getTileAtPoint, getTileBoundingBox } from '../../../functions/src/raster/tile-math';
import { createSourceContext } from '../../support/functions/source-context';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';
import {
  countVisiblePixels,
  createPhotoImage,
  createTerrariumImage,
  createTileImage,
  readAlpha,
  readPixel,
} from '../../support/functions/tile-images';
import { createBoxGeometry } from '../../support/test-land-data';

const MADRID = { lat: 40.4, lon: -3.7 };
const OXFORD = { lat: 51.75, lon: -1.26 };
const PERTH = { lat: 56.4, lon: -3.43 };
const ROME = { lat: 41.85, lon: 12.5 };
const HELSINKI = { lat: 60.2, lon: 24.9 };
const BUCHAREST = { lat: 44.43, lon: 26.1 };
const BREMERHAVEN = { lat: 53.55, lon: 8.58 };
const LYON = { lat: 45.76, lon: 4.84 };

const RED = [200, 40, 40];
const GREEN = [40, 160, 40];
const WHITE = [255, 255, 255];
const ORTHOPHOTO = { body: await createPhotoImage(RED) };
const SATELLITE = { body: await createPhotoImage(GREEN) };
const TRANSPARENT = { body: await createTileImage(() => [0, 0, 0, 0]) };

const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());

/** `replies` holds the reply of each source id, or a function of the request that returns it. */
function createTileGetter(replies, { environment, findParcelsInBox = async () => [] } = {}) {
  sourceServer.setHandler((request) => {
    const reply = replies[request.sourceId];
    return typeof reply === 'function' ? reply(request) : reply;
  });
  const source = createTileSource(createSourceContext(sourceServer, environment), {
    findParcelsInBox,
  });
  return (layer, tile, options) =>
    source.getTile({ layer, tile, purpose: 'screen', clientKey: 'client', ...options });
}

/** Allows for JPEG compression. */
function matchColor([red, green, blue, alpha = 255]) {
  return [red, green, blue, alpha].map((level) => expect.closeTo(level, -1));
}

function listRequestedSources() {
  return sourceServer.requests.map(({ sourceId }) => sourceId);
}

function createWesternHalf(tile) {
  const [west, south, east, north] = getTileBoundingBox(tile);
  return createBoxGeometry([west - 1, south - 1, (west + east) / 2, north + 1]);
}

describe('imagery', () => {
  const madridTile = getTileAtPoint(MADRID, 17);

  test("serves the orthophoto of the tile's country", async () => {
    const getTile = createTileGetter({ 'es-orthophoto': ORTHOPHOTO });

    const { bytes, isFinal } = await getTile('imagery', madridTile);

    expect(await readPixel(bytes)).toEqual(matchColor(RED));
    expect(isFinal).toBe(true);
  });

  test('includes the Bremerhaven layer in a request to the Bremen service', async () => {
    const getTile = createTileGetter({ 'de-hb-orthophoto': ORTHOPHOTO });

    await getTile('imagery', getTileAtPoint(BREMERHAVEN, 17));

    expect(sourceServer.requests[0].query.LAYERS).toContain('dop10_2025_BHV');
  });

  test('makes one upstream request for 20 concurrent requests', async () => {
    const getTile = createTileGetter({ 'es-orthophoto': ORTHOPHOTO });

    await Promise.all(Array.from({ length: 20 }, () => getTile('imagery', madridTile)));

    expect(listRequestedSources()).toEqual(['es-orthophoto']);
  });

  test.each([
    ['white', async () => ({ body: await createTileImage(() => WHITE) })],
    ['transparent', () => TRANSPARENT],
    ['missing', () => ({ status: 404 })],
  ])('replaces a %s tile with final Sentinel-2 imagery', async (_description, reply) => {
    const getTile = createTileGetter({ 'es-orthophoto': reply, 'sentinel-2': SATELLITE });

    const { bytes, isFinal } = await getTile('imagery', madridTile);

    expect(await readPixel(bytes)).toEqual(matchColor(GREEN));
    expect(isFinal).toBe(true);
  });

  test.each(SOURCE_FAULTS)(
    'marks the fallback after the fault "%s" as not final',
    async (fault) => {
      const getTile = createTileGetter(
        { 'es-orthophoto': { fault }, 'sentinel-2': SATELLITE },
        { environment: { SOURCE_TIMEOUT_MS: '3000' } },
      );

      const { bytes, isFinal } = await getTile('imagery', madridTile);

      expect(await readPixel(bytes)).toEqual(matchColor(GREEN));
      expect(isFinal).toBe(false);
    },
  );

  test('treats an image that ends early as a failure', async () => {
    const body = ORTHOPHOTO.body.subarray(0, ORTHOPHOTO.body.length / 2);
    const getTile = createTileGetter({ 'es-orthophoto': { body }, 'sentinel-2': SATELLITE });

    expect((await getTile('imagery', madridTile)).isFinal).toBe(false);
  });

  test('serves the orthophoto as soon as its source recovers', async () => {
    const replies = { 'es-orthophoto': { fault: 'error' }, 'sentinel-2': SATELLITE };
    const getTile = createTileGetter(replies);
    await getTile('imagery', madridTile);

    replies['es-orthophoto'] = ORTHOPHOTO;

    expect(await readPixel((await getTile('imagery', madridTile)).bytes)).toEqual(matchColor(RED));
  });

  test('fills the white half of a tile on the edge of coverage', async () => {
    const body = await createTileImage((column) => (column < 128 ? RED : WHITE));
    const getTile = createTileGetter({ 'es-orthophoto': { body }, 'sentinel-2': SATELLITE });

    const { bytes } = await getTile('imagery', madridTile);

    expect([await readPixel(bytes, 60), await readPixel(bytes, 200)]).toEqual(
      [RED, GREEN].map(matchColor),
    );
  });

  test("enlarges the right quarter of a source's last zoom", async () => {
    const parent = getTileAtPoint(ROME, 18);
    const body = await createTileImage((column, row) => (column >= 128 && row < 128 ? RED : GREEN));
    const getTile = createTileGetter({
      'it-2022-orthophoto': TRANSPARENT,
      'it-2023-orthophoto': ({ path }) =>
        path === `/tile/18/${parent.y}/${parent.x}` ? { body } : undefined,
    });

    const { bytes } = await getTile('imagery', { z: 19, x: 2 * parent.x + 1, y: 2 * parent.y });

    expect([await readPixel(bytes, 24, 230), await readPixel(bytes, 255, 0)]).toEqual(
      [RED, RED].map(matchColor),
    );
  });

  test('darkens English imagery by the LIDAR hillshade above zoom 14', async () => {
    const hillshade = { body: await createPhotoImage([60, 60, 60]) };
    const getTile = createTileGetter({ 'sentinel-2': SATELLITE, 'gb-eng-lidar': hillshade });

    const { bytes } = await getTile('imagery', getTileAtPoint(OXFORD, 15));

    expect(await readPixel(bytes)).toEqual(matchColor([20, 80, 20]));
  });

  test('marks English imagery without its hillshade as not final', async () => {
    const getTile = createTileGetter({ 'sentinel-2': SATELLITE });

    expect((await getTile('imagery', getTileAtPoint(OXFORD, 19))).isFinal).toBe(false);
  });

  test.each([
    ['England at zoom 14', getTileAtPoint(OXFORD, 14), {}],
    ['Scotland', getTileAtPoint(PERTH, 19), {}],
    ['Finland without an API key', getTileAtPoint(HELSINKI, 17), {}],
    [
      'a country whose source is disabled',
      madridTile,
      { DISABLED_TILE_SOURCES: 'ro-orthophoto, es-orthophoto' },
    ],
    ['the whole world', { x: 0, y: 0, z: 0 }, {}],
  ])('requests only Sentinel-2 for %s', async (_description, tile, environment) => {
    const getTile = createTileGetter({ 'sentinel-2': SATELLITE }, { environment });

    await getTile('imagery', tile);

    expect(listRequestedSources()).toEqual(['sentinel-2']);
  });

  test('gives a Romanian pack Sentinel-2 without trying the unreliable orthophoto', async () => {
    const getTile = createTileGetter({ 'sentinel-2': SATELLITE });

    await getTile('imagery', getTileAtPoint(BUCHAREST, 17), { purpose: 'pack' });

    expect(listRequestedSources()).toEqual(['sentinel-2']);
  });

  test('uses the licensed source that is configured for a country', async () => {
    const environment = { IMAGERY_URL_GB: `${sourceServer.url}/aerial/{z}/{x}/{y}.jpg?key=secret` };
    const getTile = createTileGetter({ 'gb-licensed-imagery': ORTHOPHOTO }, { environment });
    const tile = getTileAtPoint(OXFORD, 19);

    await getTile('imagery', tile);

    expect(sourceServer.requests).toMatchObject([
      { path: `/aerial/19/${tile.x}/${tile.y}.jpg`, query: { key: 'secret' } },
    ]);
  });
});

describe('outlines', () => {
  const oxfordTile = getTileAtPoint(OXFORD, 18);
  const rejectWith = (code) => () => Promise.reject(new AppError(code, 'test failure'));

  test('draws a side where it crosses the tile, and leaves the parcel unfilled', async () => {
    const findParcelsInBox = async () => [{ geometry: createWesternHalf(oxfordTile) }];
    const getTile = createTileGetter({}, { findParcelsInBox });

    const { bytes } = await getTile('outlines', oxfordTile);

    expect(await readAlpha(bytes, 128)).toBeGreaterThan(100);
    expect([await readAlpha(bytes, 124), await readAlpha(bytes, 132)]).toEqual([0, 0]);
  });

  test('queries the cadastre once for all zooms of one location', async () => {
    const findParcelsInBox = vi.fn(async () => []);
    const getTile = createTileGetter({}, { findParcelsInBox });

    await Promise.all(
      [15, 16, 17, 18, 19].map((zoom) => getTile('outlines', getTileAtPoint(OXFORD, zoom))),
    );

    expect(findParcelsInBox.mock.calls).toEqual([
      ['GB', getTileBoundingBox(getTileAtPoint(OXFORD, 16))],
    ]);
  });

  test("serves Scotland's outlines from its WMS", async () => {
    const getTile = createTileGetter({ 'gb-sct-outlines': ORTHOPHOTO });

    const { bytes } = await getTile('outlines', getTileAtPoint(PERTH, 17));

    expect(await readPixel(bytes)).toEqual(matchColor(RED));
  });

  test('requests one Spanish image for 16 tiles', async () => {
    const getTile = createTileGetter({
      'es-outlines': { body: await createPhotoImage(RED, 1024) },
    });
    const { x, y } = getTileAtPoint(MADRID, 16);

    for (let index = 0; index < 16; index += 1) {
      await getTile('outlines', { z: 18, x: 4 * x + (index % 4), y: 4 * y + (index >> 2) });
    }

    expect(listRequestedSources()).toEqual(['es-outlines']);
  });

  test('limits the Spanish images that one client can request', async () => {
    const getTile = createTileGetter({ 'es-outlines': TRANSPARENT });
    const { x, y } = getTileAtPoint(MADRID, 19);

    await Promise.all(
      Array.from({ length: 130 }, (_value, index) =>
        getTile('outlines', { z: 19, x: x + 4 * index, y }),
      ),
    );

    expect(sourceServer.requests).toHaveLength(120);
  });

  test.each([
    ['source-unavailable', false],
    ['region-not-covered', true],
  ])('after the cadastre error %s the tile has isFinal=%s', async (code, isFinal) => {
    const getTile = createTileGetter({}, { findParcelsInBox: rejectWith(code) });

    expect(await getTile('outlines', oxfordTile)).toMatchObject({ isFinal });
  });

  test.each([
    ['Spain', MADRID],
    ['Italy', ROME],
    ['Romania', BUCHAREST],
  ])(
    'gives a pack in %s a final empty tile although the source is failing',
    async (_name, point) => {
      const getTile = createTileGetter({}, { findParcelsInBox: rejectWith('source-unavailable') });

      const { bytes, isFinal } = await getTile('outlines', getTileAtPoint(point, 18), {
        purpose: 'pack',
      });

      expect(await countVisiblePixels(bytes)).toBe(0);
      expect(isFinal).toBe(true);
    },
  );
});

describe('overlays', () => {
  const lyonTile = getTileAtPoint(LYON, 13);

  test("repaints a provider's image in the legend's colour, without its background", async () => {
    const body = await createTileImage((column) => (column < 128 ? RED : [240, 240, 240]));
    const getTile = createTileGetter({ 'eu-tree-cover': { body } });

    const { bytes } = await getTile('forests', lyonTile);

    expect(await readPixel(bytes, 60)).toEqual(matchColor([0x12, 0xc2, 0x6a, 128]));
    expect(await readAlpha(bytes, 200)).toBe(0);
  });

  test('draws English flood zones from their polygons', async () => {
    const tile = getTileAtPoint(OXFORD, 16);
    const features = [{ properties: { flood_zone: 'FZ3' }, geometry: createWesternHalf(tile) }];
    const getTile = createTileGetter({
      'gb-eng-flood': { body: { type: 'FeatureCollection', features } },
    });

    const { bytes } = await getTile('flood-zones', tile);

    expect(await readPixel(bytes, 120)).toEqual(matchColor([0x43, 0x38, 0xf2, 148]));
    expect(await readAlpha(bytes, 136)).toBe(0);
  });

  test('keeps the image of one source when another fails', async () => {
    const getTile = createTileGetter({ 'eu-natura': ORTHOPHOTO });

    const { bytes, isFinal } = await getTile('protected-areas', lyonTile);

    expect(await readAlpha(bytes)).toBeGreaterThan(0);
    expect(isFinal).toBe(false);
  });

  test('serves a transparent tile outside every source without a request', async () => {
    const getTile = createTileGetter({});

    const { bytes } = await getTile('water', getTileAtPoint({ lat: 0, lon: 20 }, 14));

    expect(await countVisiblePixels(bytes)).toBe(0);
    expect(listRequestedSources()).toEqual([]);
  });

  test.each(['terrain', 'relief'])(
    'leaves flat ground transparent in the %s layer',
    async (layer) => {
      const getTile = createTileGetter({
        mapterhorn: { body: await createTerrariumImage(() => 100) },
      });

      expect(await countVisiblePixels((await getTile(layer, lyonTile)).bytes)).toBe(0);
    },
  );

  test('draws a contour where the ground crosses its height', async () => {
    const body = await createTerrariumImage((column) => 100 + (column - 63.5) / 32);
    const getTile = createTileGetter({ mapterhorn: { body } });
    const westernChildTile = { ...lyonTile, x: lyonTile.x - (lyonTile.x % 2) };

    const { bytes } = await getTile('terrain', westernChildTile);

    expect(await Promise.all([124, 128, 132].map((column) => readAlpha(bytes, column)))).toEqual([
      0, 255, 0,
    ]);
  });

  test('shades a slope that faces away from the north-west', async () => {
    const body = await createTerrariumImage((column) => 2000 - 5 * column);
    const getTile = createTileGetter({ mapterhorn: { body } });

    const [red, , , alpha] = await readPixel((await getTile('relief', lyonTile)).bytes);

    expect(red).toBeLessThan(30);
    expect(alpha).toBeGreaterThan(50);
  });
});
