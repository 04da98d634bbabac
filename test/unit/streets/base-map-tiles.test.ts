import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { getTileKey } from '../../../functions/src/raster/tile-math';
import { createTileSource } from '../../../functions/src/tiles/create-tile-source';
import { createSourceContext } from '../../support/functions/source-context';
import { startSourceServer } from '../../support/functions/source-server';
import {
  createArea,
  createFontDirectory,
  createPoint,
  createTestStreetSource,
  createTownLayers,
  listOriginTiles,
  locateOffset,
} from '../../support/functions/street-fixtures';
import { createPhotoImage } from '../../support/functions/tile-images';

const PHOTO = { body: await createPhotoImage([40, 160, 40]) };
const BUILDING_LAYERS = { buildings: [createArea([20, -60, 60, -20])] };
const PARCEL_LINE = [locateOffset([10, -50]), locateOffset([80, -50])];

const { assetDirectory, removeDirectory } = await createFontDirectory();
const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());
afterAll(removeDirectory);

function createTileGetter(streetSource, { environment, imageryReply = PHOTO } = {}) {
  sourceServer.setHandler(() => imageryReply);
  const source = createTileSource(
    { ...createSourceContext(sourceServer, environment), assetDirectory },
    { findLinesInBox: async () => ({ lines: [PARCEL_LINE] }) },
    streetSource,
  );
  return (layer, tile, scale) =>
    source.getTile({ layer, tile, scale, purpose: 'screen', clientKey: 'client' });
}

/** The tile whose north-west corner is the fixtures' origin. */
function getOriginTile(zoom) {
  return listOriginTiles(zoom).at(-1);
}

async function readChannels({ bytes }) {
  const [red, green, blue, alpha] = (await sharp(bytes).stats()).channels;
  return { red, green, blue, alpha };
}

test('Hybrid draws buildings where the imagery is only Sentinel-2', async () => {
  const getTile = createTileGetter(createTestStreetSource(BUILDING_LAYERS));

  const { alpha } = await readChannels(await getTile('streets', getOriginTile(18)));

  expect(alpha.max).toBeGreaterThan(0);
});

test('a courtyard stays transparent', async () => {
  const [building, courtyard] = [createArea([10, -90, 90, -10]), createArea([30, -70, 70, -30])];
  building.geometry.coordinates.push(...courtyard.geometry.coordinates);
  const getTile = createTileGetter(createTestStreetSource({ buildings: [building] }));

  const { bytes } = await getTile('streets', getOriginTile(16));

  const { alpha } = await readChannels({ bytes: await sharp(bytes).trim().toBuffer() });
  expect(alpha.mean / alpha.max).toBeCloseTo(0.75, 1);
});

test('Hybrid draws no buildings over an orthophoto', async () => {
  const getTile = createTileGetter(createTestStreetSource(BUILDING_LAYERS), {
    environment: { IMAGERY_URL_GB: `${sourceServer.url}/licensed/{z}/{x}/{y}` },
  });

  const { alpha } = await readChannels(await getTile('streets', getOriginTile(18)));

  expect(alpha.max).toBe(0);
});

test.each(['streets', 'street-map'])(
  'a %s tile does not depend on the tiles drawn before it',
  async (layer) => {
    const town = createTestStreetSource(createTownLayers(160));
    const drawBuilding = () =>
      createTileGetter(createTestStreetSource(BUILDING_LAYERS))(layer, getOriginTile(18));
    const firstTile = await drawBuilding();
    await createTileGetter(town)(layer, getOriginTile(17));

    const secondTile = await drawBuilding();

    expect(secondTile.bytes.equals(firstTile.bytes)).toBe(true);
  },
);

test.each(['streets', 'street-map'])(
  'concurrent %s tiles equal those drawn alone',
  async (layer) => {
    const town = createTestStreetSource(createTownLayers(160));
    const tiles = listOriginTiles(17);
    const expectedTile = await createTileGetter(town)(layer, tiles[0]);
    const getTile = createTileGetter(town);

    const [firstTile] = await Promise.all(tiles.map((tile) => getTile(layer, tile)));

    expect(firstTile.bytes.equals(expectedTile.bytes)).toBe(true);
  },
);

test('text has half as many pixels again at scale 3 as at scale 2', async () => {
  const address = createPoint([45, -45], { kind: 'address', addr_housenumber: '100-108' });
  const getTile = createTileGetter(createTestStreetSource({ buildings: [address] }));
  async function measureTextWidthPx(scale) {
    const { bytes } = await getTile('streets', getOriginTile(18), scale);
    return (await sharp(bytes).trim().toBuffer({ resolveWithObject: true })).info.width;
  }

  expect((await measureTextWidthPx(3)) / (await measureTextWidthPx(2))).toBeCloseTo(1.5, 1);
});

test('a 40-tile view reads each data tile once', async () => {
  const streetSource = createTestStreetSource(createTownLayers(160));
  const getTile = createTileGetter(streetSource);

  await Promise.all(listOriginTiles(16, 4, 10).map((tile) => getTile('streets', tile)));

  const keys = streetSource.readTiles.map(getTileKey);
  expect(keys).toEqual([...new Set(keys)]);
  expect(keys).not.toEqual([]);
});

test('the outlines of the light map are dark', async () => {
  const { bytes } = await createTileGetter(createTestStreetSource())(
    'map-outlines',
    getOriginTile(18),
  );

  const { green } = await readChannels({
    bytes: await sharp(bytes).flatten({ background: 'white' }).toBuffer(),
  });

  expect(green.min).toBeLessThan(150);
});

test('imagery shows the sea at country zoom when the Sentinel-2 service has no tile', async () => {
  const sea = createArea([-900_000, -900_000, 900_000, 900_000], { kind: 'ocean' });
  const getTile = createTileGetter(createTestStreetSource({ water: [sea] }), {
    imageryReply: { status: 400 },
  });

  const { red, blue } = await readChannels(await getTile('imagery', { x: 31, y: 21, z: 6 }));

  expect(blue.min).toBeGreaterThan(2 * red.max);
});

describe('when the street data fails', () => {
  const failingSource = {
    loadTile: () => Promise.reject(new AppError('source-unavailable', 'sourceId=streets failed')),
  };

  test('the Hybrid tile is transparent and not final', async () => {
    const tile = await createTileGetter(failingSource)('streets', getOriginTile(18));

    expect([(await readChannels(tile)).alpha.max, tile.isFinal]).toEqual([0, false]);
  });

  test('the Map tile shows imagery and is not final', async () => {
    const tile = await createTileGetter(failingSource)('street-map', getOriginTile(14));

    expect((await readChannels(tile)).green.mean).toBeGreaterThan(100);
    expect([(await sharp(tile.bytes).metadata()).width, tile.isFinal]).toEqual([512, false]);
  });

  test.each([
    ['imagery', 11],
    ['imagery', 18],
    ['outlines', 18],
  ])('the %s tile of zoom %d is final', async (layer, zoom) => {
    expect((await createTileGetter(failingSource)(layer, getOriginTile(zoom))).isFinal).toBe(true);
  });
});
