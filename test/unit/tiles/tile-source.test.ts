import { describe, expect, test, vi } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { OVERLAY_LAYERS } from '@/domain/tiles/tile-layers';
import { getTileAtPoint, getTileBoundingBox } from '../../../functions/src/raster/tile-math';
import { SOURCE_FAULTS } from '../../support/functions/source-server';
import {
  countVisiblePixels,
  createPhotoImage,
  createTerrariumImage,
  createTileImage,
  readAlpha,
  readPixel,
} from '../../support/functions/tile-images';
import { EMPTY_CADASTRE, matchColor, startTileSource } from '../../support/functions/tile-sources';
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

function createWesternHalf(tile) {
  const [west, south, east, north] = getTileBoundingBox(tile);
  return createBoxGeometry([west - 1, south - 1, (west + east) / 2, north + 1]);
}

describe('imagery', () => {
  const madridTile = getTileAtPoint(MADRID, 17);

  test("serves the orthophoto of the tile's country", async () => {
    const { getTile } = await startTileSource({ 'es-orthophoto': ORTHOPHOTO });

    const { bytes, isFinal } = await getTile('imagery', madridTile);

    expect(await readPixel(bytes)).toEqual(matchColor(RED));
    expect(isFinal).toBe(true);
  });

  test('includes the Bremerhaven layer in a request to the Bremen service', async () => {
    const { getTile, requests } = await startTileSource({ 'de-hb-orthophoto': ORTHOPHOTO });

    await getTile('imagery', getTileAtPoint(BREMERHAVEN, 17));

    expect(requests[0].query.LAYERS).toContain('dop10_2025_BHV');
  });

  test('makes one upstream request for 20 concurrent requests', async () => {
    const { getTile, listRequestedSources } = await startTileSource({
      'es-orthophoto': ORTHOPHOTO,
    });

    await Promise.all(Array.from({ length: 20 }, () => getTile('imagery', madridTile)));

    expect(listRequestedSources()).toEqual(['es-orthophoto']);
  });

  test.each([
    ['white', async () => ({ body: await createTileImage(() => WHITE) })],
    ['transparent', () => TRANSPARENT],
    ['missing', () => ({ status: 404 })],
  ])('replaces a %s tile with final Sentinel-2 imagery', async (_description, reply) => {
    const { getTile } = await startTileSource({ 'es-orthophoto': reply, 'sentinel-2': SATELLITE });

    const { bytes, isFinal } = await getTile('imagery', madridTile);

    expect(await readPixel(bytes)).toEqual(matchColor(GREEN));
    expect(isFinal).toBe(true);
  });

  test.each(SOURCE_FAULTS)(
    'marks the fallback after the fault "%s" as not final',
    async (fault) => {
      const { getTile } = await startTileSource(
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
    const { getTile } = await startTileSource({
      'es-orthophoto': { body },
      'sentinel-2': SATELLITE,
    });

    expect((await getTile('imagery', madridTile)).isFinal).toBe(false);
  });

  test('serves the orthophoto as soon as its source recovers', async () => {
    const replies = { 'es-orthophoto': { fault: 'error' }, 'sentinel-2': SATELLITE };
    const { getTile } = await startTileSource(replies);
    await getTile('imagery', madridTile);

    replies['es-orthophoto'] = ORTHOPHOTO;

    expect(await readPixel((await getTile('imagery', madridTile)).bytes)).toEqual(matchColor(RED));
  });

  test('fills the white half of a tile on the edge of coverage', async () => {
    const body = await createTileImage((column) => (column < 128 ? RED : WHITE));
    const { getTile } = await startTileSource({
      'es-orthophoto': { body },
      'sentinel-2': SATELLITE,
    });

    const { bytes } = await getTile('imagery', madridTile);

    expect([await readPixel(bytes, 60), await readPixel(bytes, 200)]).toEqual(
      [RED, GREEN].map(matchColor),
    );
  });

  test("enlarges the right quarter of a source's last zoom", async () => {
    const parent = getTileAtPoint(ROME, 18);
    const body = await createTileImage((column, row) => (column >= 128 && row < 128 ? RED : GREEN));
    const { getTile } = await startTileSource({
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
    const { getTile } = await startTileSource({
      'sentinel-2': SATELLITE,
      'gb-eng-lidar': hillshade,
    });

    const { bytes } = await getTile('imagery', getTileAtPoint(OXFORD, 15));

    expect(await readPixel(bytes)).toEqual(matchColor([20, 80, 20]));
  });

  test('marks English imagery without its hillshade as not final', async () => {
    const { getTile } = await startTileSource({ 'sentinel-2': SATELLITE });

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
    const { getTile, listRequestedSources } = await startTileSource(
      { 'sentinel-2': SATELLITE },
      { environment },
    );

    await getTile('imagery', tile);

    expect(listRequestedSources()).toEqual(['sentinel-2']);
  });

  test('gives a Romanian pack Sentinel-2 without trying the unreliable orthophoto', async () => {
    const { getTile, listRequestedSources } = await startTileSource({ 'sentinel-2': SATELLITE });

    await getTile('imagery', getTileAtPoint(BUCHAREST, 17), { purpose: 'pack' });

    expect(listRequestedSources()).toEqual(['sentinel-2']);
  });

  test('uses the licensed source that is configured for a country', async () => {
    const environment = {
      IMAGERY_URL_GB: 'https://tiles.example/aerial/{z}/{x}/{y}.jpg?key=secret',
    };
    const { getTile, requests } = await startTileSource(
      { 'gb-licensed-imagery': ORTHOPHOTO },
      { environment },
    );
    const tile = getTileAtPoint(OXFORD, 19);

    await getTile('imagery', tile);

    expect(requests).toMatchObject([
      { path: `/aerial/19/${tile.x}/${tile.y}.jpg`, query: { key: 'secret' } },
    ]);
  });
});

describe('outlines', () => {
  const oxfordTile = getTileAtPoint(OXFORD, 18);
  const createFailingCadastre = (code) => ({
    findLinesInBox: () => Promise.reject(new AppError(code, 'test failure')),
  });

  test('draws a side where it crosses the tile, and leaves the parcel unfilled', async () => {
    const findLinesInBox = async () => ({ lines: createWesternHalf(oxfordTile).coordinates[0] });
    const { getTile } = await startTileSource({}, { cadastre: { findLinesInBox } });

    const { bytes } = await getTile('outlines', oxfordTile);

    expect(await readAlpha(bytes, 128)).toBeGreaterThan(100);
    expect([await readAlpha(bytes, 124), await readAlpha(bytes, 132)]).toEqual([0, 0]);
  });

  test('draws a diagonal side without gaps', async () => {
    const [west, south, east, north] = getTileBoundingBox(oxfordTile);
    // prettier-ignore
    const findLinesInBox = async () => ({ lines: [[[west, north], [east, south]]] });
    const { getTile } = await startTileSource({}, { cadastre: { findLinesInBox } });

    const { bytes } = await getTile('outlines', oxfordTile);

    // The diagonal, and the two pixels on each side of it that are within 1.5 px.
    expect(await countVisiblePixels(bytes)).toBe(256 + 2 * 255 + 2 * 254);
  });

  test('queries the cadastre once for all zooms of one location', async () => {
    const findLinesInBox = vi.fn(async () => ({ lines: [] }));
    const { getTile } = await startTileSource({}, { cadastre: { findLinesInBox } });

    await Promise.all(
      [15, 16, 17, 18, 19].map((zoom) => getTile('outlines', getTileAtPoint(OXFORD, zoom))),
    );

    expect(findLinesInBox.mock.calls).toEqual([
      [
        'GB',
        getTileBoundingBox(getTileAtPoint(OXFORD, 16)),
        expect.objectContaining({ purpose: 'screen' }),
      ],
    ]);
  });

  test("serves Scotland's outlines from its WMS", async () => {
    const { getTile } = await startTileSource(
      { 'gb-sct-outlines': ORTHOPHOTO },
      { cadastre: EMPTY_CADASTRE },
    );

    const { bytes } = await getTile('outlines', getTileAtPoint(PERTH, 17));

    expect(await readPixel(bytes)).toEqual(matchColor(RED));
  });

  test('requests one Spanish image for 16 tiles', async () => {
    const { getTile, listRequestedSources } = await startTileSource({
      'es-outlines': { body: await createPhotoImage(RED, 1024) },
    });
    const { x, y } = getTileAtPoint(MADRID, 16);

    for (let index = 0; index < 16; index += 1) {
      await getTile('outlines', { z: 18, x: 4 * x + (index % 4), y: 4 * y + (index >> 2) });
    }

    expect(listRequestedSources()).toEqual(['es-outlines']);
  });

  test.each([
    ['source-unavailable', false],
    ['region-not-covered', true],
  ])('after the cadastre error %s the tile has isFinal=%s', async (code, isFinal) => {
    const { getTile } = await startTileSource({}, { cadastre: createFailingCadastre(code) });

    expect(await getTile('outlines', oxfordTile)).toMatchObject({ isFinal });
  });

  test.each([
    ['Spain', MADRID],
    ['Italy', ROME],
    ['Romania', BUCHAREST],
  ])(
    'gives a pack in %s a final empty tile although the source is failing',
    async (_name, point) => {
      const { getTile } = await startTileSource(
        {},
        { cadastre: createFailingCadastre('source-unavailable') },
      );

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
    const { getTile } = await startTileSource({ 'eu-tree-cover': { body } });

    const { bytes } = await getTile('forests', lyonTile);

    expect(await readPixel(bytes, 60)).toEqual(matchColor([0x12, 0xc2, 0x6a, 128]));
    expect(await readAlpha(bytes, 200)).toBe(0);
  });

  test.each([
    ['gb-eng-flood', OXFORD, "flood_zone='FZ3'"],
    ['gb-wls-flood', { lat: 52.41, lon: -4.0 }, "risk='Flood Zone 3'"],
  ])('paints the higher risk from the filtered WMS of %s', async (sourceId, point, filter) => {
    const { getTile } = await startTileSource({
      [sourceId]: ({ query }) => (query.CQL_FILTER === filter ? ORTHOPHOTO : TRANSPARENT),
    });

    const { bytes } = await getTile('flood-zones', getTileAtPoint(point, 16));

    expect(await readPixel(bytes)).toEqual(matchColor([0x43, 0x38, 0xf2, 148]));
  });

  test('draws woodland from its polygons', async () => {
    const tile = getTileAtPoint(OXFORD, 16);
    const features = [{ properties: {}, geometry: createWesternHalf(tile) }];
    const { getTile } = await startTileSource({
      'gb-woodland': { body: { type: 'FeatureCollection', features } },
    });

    const { bytes } = await getTile('forests', tile);

    expect(await readPixel(bytes, 120)).toEqual(matchColor([0x12, 0xc2, 0x6a, 128]));
    expect(await readAlpha(bytes, 136)).toBe(0);
  });

  test.each([
    ['a lake', [0x33, 0x38, 0xff], 0],
    ['the edge of a lake', [0x33, 0x66, 0xff], 0],
    ['the deepest flooding', [0x67, 0x99, 0xff], 148],
  ])(
    'gives %s in the GloFAS image the right opacity',
    async (_description, color, expectedAlpha) => {
      const { getTile } = await startTileSource({
        'eu-flood': { body: await createTileImage(() => color) },
      });

      expect(await readAlpha((await getTile('flood-zones', lyonTile)).bytes)).toBe(expectedAlpha);
    },
  );

  test.each(OVERLAY_LAYERS)('hatches a tile of %s whose sources fail', async (layer) => {
    const { getTile } = await startTileSource({});

    const { bytes } = await getTile(layer, lyonTile);

    expect([await readAlpha(bytes, 0, 0), await readAlpha(bytes, 10, 0)]).toEqual([128, 0]);
  });

  test('keeps the image of one source between the stripes when another fails', async () => {
    const { getTile } = await startTileSource({ 'eu-natura': ORTHOPHOTO });

    const { bytes } = await getTile('protected-areas', lyonTile);

    expect(await readPixel(bytes, 10, 16)).toEqual(matchColor([0xe8, 0x5b, 0xd0, 107]));
    expect(await readAlpha(bytes, 0, 16)).toBeGreaterThan(128);
  });

  test('serves a transparent tile outside every source without a request', async () => {
    const { getTile, listRequestedSources } = await startTileSource({});

    const { bytes } = await getTile('water', getTileAtPoint({ lat: 0, lon: 20 }, 14));

    expect(await countVisiblePixels(bytes)).toBe(0);
    expect(listRequestedSources()).toEqual([]);
  });

  test.each(['terrain', 'relief'])(
    'leaves flat ground transparent in the %s layer',
    async (layer) => {
      const { getTile } = await startTileSource({
        mapterhorn: { body: await createTerrariumImage(() => 100) },
      });

      expect(await countVisiblePixels((await getTile(layer, lyonTile)).bytes)).toBe(0);
    },
  );

  test('draws a contour where the ground crosses its height', async () => {
    const body = await createTerrariumImage((column) => 100 + (column - 63.5) / 32);
    const { getTile } = await startTileSource({ mapterhorn: { body } });
    const westernChildTile = { ...lyonTile, x: lyonTile.x - (lyonTile.x % 2) };

    const { bytes } = await getTile('terrain', westernChildTile);

    expect(await Promise.all([124, 128, 132].map((column) => readAlpha(bytes, column)))).toEqual([
      0, 255, 0,
    ]);
  });

  test('shades a slope that faces away from the north-west', async () => {
    const body = await createTerrariumImage((column) => 2000 - 5 * column);
    const { getTile } = await startTileSource({ mapterhorn: { body } });

    const [red, , , alpha] = await readPixel((await getTile('relief', lyonTile)).bytes);

    expect(red).toBeLessThan(30);
    expect(alpha).toBeGreaterThan(50);
  });
});
