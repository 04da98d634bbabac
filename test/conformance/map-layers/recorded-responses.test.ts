import { readFile } from 'node:fs/promises';
import { afterAll, describe, expect, test } from 'vitest';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { createLandDataSource } from '../../../functions/src/land/create-land-data-source';
import { decodeTerrarium } from '../../../functions/src/land/elevation-sources';
import { NATURA_SERVICE } from '../../../functions/src/land/zone-services';
import { parseFeatures } from '../../../functions/src/formats/parse-features';
import { drawFills } from '../../../functions/src/tiles/draw-zones';
import { decodePixels, getSizePx } from '../../../functions/src/raster/tile-pixels';
import { createSourceContext } from '../../support/functions/source-context';
import { startSourceServer } from '../../support/functions/source-server';
import { createPhotoImage } from '../../support/functions/tile-images';
import { createTestTileSource } from '../../support/functions/tile-sources';
import { getReferencePath } from '../../support/reference-data';
import { createBoxGeometry } from '../../support/test-land-data';

const FLOOD_SAMPLE = 'map-layers/overlays/gb-ea-flood-zones-13-4068-2658.geojson';

const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());

function readRecording(relativePath) {
  return readFile(getReferencePath(relativePath));
}

/** `bodies` holds the response body of each source id. Other sources fail. */
function serveBodies(bodies) {
  sourceServer.setHandler(({ sourceId }) => bodies[sourceId] && { body: bodies[sourceId] });
}

function getTile(layer, tile) {
  const source = createTestTileSource(createSourceContext(sourceServer));
  return source.getTile({ layer, tile, purpose: 'screen', clientKey: 'client' });
}

function getLandData(countryCode, box, inspireId = '1') {
  const source = createLandDataSource(createSourceContext(sourceServer));
  return source.getLandData({ countryCode, inspireId, geometry: createBoxGeometry(box) });
}

function createBoxAround(lat, lon) {
  return expandBoundingBox([lon, lat, lon, lat], 0.5);
}

describe('Spanish orthophotos', () => {
  async function getSpanishTile(fileName) {
    serveBodies({
      'es-orthophoto': await readRecording(`map-layers/imagery/${fileName}`),
      'sentinel-2': await createPhotoImage([40, 160, 40]),
    });
    const { bytes, isFinal } = await getTile('imagery', { z: 15, x: 16075, y: 12392 });
    return {
      isFinal,
      sizePx: getSizePx(await decodePixels(bytes)),
      usesFallback: sourceServer.requests.some(({ sourceId }) => sourceId === 'sentinel-2'),
    };
  }

  test.each([
    'es-pnoa-15-16075-12392.jpg',
    'es-pnoa-12-1954-1497.png',
    'es-pnoa-wms-2023-farmland.jpg',
  ])('serves %s at 256 px', async (fileName) => {
    expect(await getSpanishTile(fileName)).toEqual({
      isFinal: true,
      sizePx: 256,
      usesFallback: false,
    });
  });

  test('replaces the white image of an area without coverage', async () => {
    expect(await getSpanishTile('es-pnoa-wms-no-coverage.jpg')).toMatchObject({
      isFinal: true,
      usesFallback: true,
    });
  });

  test('treats an exception with HTTP 200 as a failure', async () => {
    expect(await getSpanishTile('es-pnoa-wms-service-exception.xml')).toMatchObject({
      isFinal: false,
      usesFallback: true,
    });
  });
});

describe('elevation', () => {
  test.each([
    ['terrarium-14-8411-5843.png', 155.86, 259.79, 252.25],
    ['terrarium-14-8411-5844.png', 150.87, 298.43, 264.66],
    ['terrarium-14-8412-5843.png', 156.65, 255.98, 179.35],
    ['terrarium-14-8412-5844.png', 155.77, 188.03, 176.6],
    ['mapterhorn-10-570-394.webp', 0, 1615, 0],
  ])('decodes %s', async (fileName, ...expectedHeightsM) => {
    const pixels = await decodePixels(await readRecording(`map-layers/elevation/${fileName}`));

    const heightsM = decodeTerrarium(pixels);

    const sortedHeightsM = heightsM.toSorted();
    expect([
      sortedHeightsM[0],
      sortedHeightsM.at(-1),
      heightsM[128 * getSizePx(pixels) + 128],
    ]).toEqual(expectedHeightsM.map((heightM) => expect.closeTo(heightM, 1)));
  });

  test("is within the 30 m model's known error of ten IGN heights in Lyon", async () => {
    sourceServer.setHandler(async ({ sourceId, path }) =>
      sourceId === 'terrain-tiles'
        ? {
            body: await readRecording(`map-layers/elevation/terrarium${path.replaceAll('/', '-')}`),
          }
        : undefined,
    );
    const csv = String(await readRecording('map-layers/elevation/fr-ign-reference-heights.csv'));
    const rows = csv
      .trim()
      .split('\n')
      .slice(1)
      .map((line) => line.split(',').map(Number));

    const errorsM = await Promise.all(
      rows.map(
        async ([lon, lat, heightM]) =>
          (await getLandData('FR', createBoxAround(lat, lon))).terrain.minElevationM - heightM,
      ),
    );

    expect(errorsM.filter((errorM) => errorM > -9 && errorM < 21)).toHaveLength(10);
  });
});

describe('zones', () => {
  test('finds 18.52% of the test box in flood zone 3 and 1.55% in zone 2', async () => {
    serveBodies({ 'gb-eng-flood': await readRecording(FLOOD_SAMPLE) });

    const { floodZones } = await getLandData('GB', [-1.194, 53.263, -1.19, 53.265]);

    expect(floodZones).toEqual([
      { kind: 'flood-zone-3', fraction: 0.1852 },
      { kind: 'flood-zone-2', fraction: 0.0155 },
    ]);
  });

  test('draws recorded polygons into their own tile only', async () => {
    const { features } = parseFeatures(String(await readRecording(FLOOD_SAMPLE)));
    const fills = [{ styleId: 'water', geometries: features.map(({ geometry }) => geometry) }];

    expect(await drawFills(fills, { z: 13, x: 4068, y: 2658 })).not.toBeNull();
    expect(await drawFills(fills, { z: 13, x: 4070, y: 2658 })).toBeNull();
  });

  test.each([
    ['eu-hydro-query-empty.json', []],
    ['eu-hydro-query-error.json', 'unavailable'],
    ['eu-hydro-query-lines.json', 'unavailable'],
    ['eu-natura2000-query-birds.json', 'unavailable'],
  ])(
    'reads the EEA response %s, which has no polygons, as %j',
    async (fileName, expectedSection) => {
      const body = await readRecording(`map-layers/overlays/${fileName}`);
      serveBodies({ 'eu-natura': body, 'eu-designations': body });

      expect((await getLandData('NL', createBoxAround(51.88, 6.02))).protectedAreas).toEqual(
        expectedSection,
      );
    },
  );

  test('reads the name of a Natura 2000 site', async () => {
    const { features } = parseFeatures(
      String(await readRecording('map-layers/overlays/eu-natura2000-query-birds.json')),
    );

    expect(NATURA_SERVICE.queries[1].classifyFeature(features[1].properties).name).toMatch(
      /^LIMNOTHALASSA/,
    );
  });
});

describe('land values', () => {
  test.each([
    ['kopli', '78401:101:7194', 1_769_676],
    ['raekoja', '78401:101:0109', 104_850],
  ])('reads the Estonian taxable value of %s', async (name, inspireId, amountEur) => {
    serveBodies({ 'ee-land-values': await readRecording(`cadastre/EE/wfs-by-id-${name}.geojson`) });

    const { valuation } = await getLandData('EE', createBoxAround(59.437, 24.745), inspireId);

    expect(valuation.priceGrid).toEqual([{ kind: 'taxable-value', amountEur }]);
  });

  test('reads the standard land values of Lower Saxony', async () => {
    serveBodies({
      'de-ni-land-values': await readRecording('map-layers/land-values/de-ni-boris-wfs-lingen.xml'),
    });

    const { valuation } = await getLandData('DE', createBoxAround(52.56, 7.32));

    expect(valuation.priceGrid).toHaveLength(8);
    expect(valuation.priceGrid[0]).toEqual({
      kind: 'building-land',
      amountEur: 46,
      useCode: 'W',
      referenceDate: '2026-01-01',
    });
    expect(valuation.fiscalZone).toMatch(/^07500200, /);
  });

  test('finds the OMI zone of the centre of Bolzano', async () => {
    // The sample has the service's polygons in another structure.
    const { zones, semestre } = JSON.parse(
      await readRecording('map-layers/land-values/it-omi-zones-bolzano-20252.json'),
    );
    const features = zones.map(({ zona, polys }) => ({
      properties: { zona },
      geometry: { type: 'MultiPolygon', coordinates: polys },
    }));
    sourceServer.setHandler(({ query }) => ({
      body: query.codcom ? { dat: { features } } : [{ SEMESTRE: semestre }],
    }));

    const { valuation } = await getLandData(
      'IT',
      createBoxAround(46.4995, 11.3548),
      'IT.AGE.PLA.A952_000100.1',
    );

    expect(valuation.fiscalZone).toBe('OMI B1');
  });
});
