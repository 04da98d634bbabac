import { afterAll, describe, expect, test } from 'vitest';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { landDataSchema } from '@/domain/land/land-data';
import { createLandDataSource } from '../../../functions/src/land/create-land-data-source';
import { getTileWidthM, projectIntoTile } from '../../../functions/src/raster/tile-math';
import { createSourceContext } from '../../support/functions/source-context';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';
import { createTestStreetSource } from '../../support/functions/street-fixtures';
import { createTerrariumImage } from '../../support/functions/tile-images';
import { createBoxGeometry } from '../../support/test-land-data';

const OXFORD = { countryCode: 'GB', lat: 51.75, lon: -1.26 };
const MUNSTER = { countryCode: 'DE', lat: 51.96, lon: 7.63 };
const WEST_OF_OXFORD = createBoxGeometry([-2, 51, OXFORD.lon, 52]);
const FLAT_GROUND = { body: await createTerrariumImage(() => 60) };

const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());

function createReply(features, links) {
  return { body: { type: 'FeatureCollection', features, links } };
}

/** Land data of a 100 m square. Sources without an entry in `replies` report flat, empty land. */
async function getLandData({ countryCode, inspireId = '1', lat, lon }, replies = {}, environment) {
  sourceServer.setHandler((request) => {
    const reply = { mapterhorn: FLAT_GROUND, ...replies }[request.sourceId] ?? createReply([]);
    return typeof reply === 'function' ? reply(request) : reply;
  });
  const source = createLandDataSource(
    createSourceContext(sourceServer, environment),
    createTestStreetSource(),
  );
  const geometry = createBoxGeometry(expandBoundingBox([lon, lat, lon, lat], 50));
  return landDataSchema.parse(await source.getLandData({ countryCode, inspireId, geometry }));
}

describe('zones', () => {
  const floodFeature = { properties: { flood_zone: 'FZ3' }, geometry: WEST_OF_OXFORD };

  test('reads the zones of every page', async () => {
    const nextLink = { rel: 'next', href: `${sourceServer.url}/gb-eng-flood?startIndex=500` };

    const { floodZones } = await getLandData(OXFORD, {
      'gb-eng-flood': ({ query }) =>
        query.startIndex ? createReply([floodFeature]) : createReply([], [nextLink]),
    });

    expect(floodZones).toEqual([{ kind: 'flood-zone-3', fraction: 0.5 }]);
  });

  test.each(SOURCE_FAULTS)(
    'makes only the section with the fault "%s" unavailable',
    async (fault) => {
      const landData = await getLandData(
        OXFORD,
        { 'gb-eng-flood': { fault } },
        { SOURCE_TIMEOUT_MS: '3000' },
      );

      expect(landData).toMatchObject({
        floodZones: 'unavailable',
        woodland: [],
        terrain: { minElevationM: 60 },
      });
    },
  );

  test.each([
    ['no geometry', { ...floodFeature, geometry: null }],
    ['an unknown code', { ...floodFeature, properties: { flood_zone: 'FZ9' } }],
  ])('does not report a zone with %s as no flood risk', async (_description, feature) => {
    const { floodZones } = await getLandData(OXFORD, { 'gb-eng-flood': createReply([feature]) });

    expect(floodZones).toBe('unavailable');
  });

  test('finds a Welsh flood zone beside the English border', async () => {
    const feature = {
      properties: { risk: 'Flood Zone 2' },
      geometry: createBoxGeometry([-4, 52, -3, 53]),
    };

    const { floodZones } = await getLandData(
      { countryCode: 'GB', lat: 52.074, lon: -3.127 },
      { 'gb-wls-flood': createReply([feature]) },
    );

    expect(floodZones).toEqual([{ kind: 'flood-zone-2', fraction: 1 }]);
  });

  test('does not count a clearing as woodland', async () => {
    const clearing = { properties: { CATEGORY: 'Non woodland' }, geometry: WEST_OF_OXFORD };

    expect(
      (await getLandData(OXFORD, { 'gb-woodland': createReply([clearing]) })).woodland,
    ).toEqual([]);
  });

  test('omits the sections that have no source in the country', async () => {
    const { floodZones, woodland, valuation } = await getLandData({
      countryCode: 'FR',
      lat: 45.76,
      lon: 4.84,
    });

    expect([floodZones, woodland, valuation]).toEqual([undefined, undefined, undefined]);
  });
});

describe('terrain', () => {
  /** A plane that is 100 m high at Oxford. */
  function createSlopeReply(eastRise, northRise) {
    return async ({ path }) => {
      const [z, x, y] = path.match(/\d+/g).map(Number);
      const [originX, originY] = projectIntoTile([OXFORD.lon, OXFORD.lat], { x, y, z });
      const widthM = getTileWidthM({ x, y, z });
      const body = await createTerrariumImage(
        (column, row) =>
          100 +
          widthM *
            (eastRise * ((column + 0.5) / 256 - originX) -
              northRise * ((row + 0.5) / 256 - originY)),
      );
      return { body };
    };
  }

  test('measures the range and slope of a 10% plane', async () => {
    const { terrain } = await getLandData(OXFORD, { mapterhorn: createSlopeReply(0.1, 0) });

    expect(terrain).toMatchObject({
      minElevationM: expect.closeTo(95, 1),
      maxElevationM: expect.closeTo(105, 1),
      meanSlopeDeg: 5.7,
    });
  });

  test.each([
    [0.1, 0, 270],
    [0, 0.1, 180],
    [-0.1, -0.1, 45],
    [0, 0, null],
  ])(
    'ground that rises %d eastwards and %d northwards has aspectDeg=%s',
    async (eastRise, northRise, aspectDeg) => {
      const { terrain } = await getLandData(OXFORD, {
        mapterhorn: createSlopeReply(eastRise, northRise),
      });

      expect(terrain.aspectDeg).toBe(aspectDeg);
    },
  );

  test('states 30 m where only the global model exists', async () => {
    const { terrain } = await getLandData(OXFORD, {
      mapterhorn: ({ path }) => (path.startsWith('/12/') ? FLAT_GROUND : { status: 404 }),
    });

    expect(terrain).toMatchObject({ minElevationM: 60, resolutionM: 30 });
  });

  test('uses and credits the second source when the first fails', async () => {
    const { terrain, sourceIds } = await getLandData(OXFORD, {
      mapterhorn: { fault: 'error' },
      'terrain-tiles': FLAT_GROUND,
    });

    expect(terrain.resolutionM).toBe(30);
    expect(sourceIds).toContain('terrain-tiles');
  });
});

describe('valuation', () => {
  const zone = { BRWZNR: '7', ENTW: 'B', NUTA: 'W', STAG: '01.01.2026' };

  async function getNorthRhineValuation(...propertyLists) {
    const reply = createReply(propertyLists.map((properties) => ({ properties })));
    return (await getLandData(MUNSTER, { 'de-nw-land-values': reply })).valuation;
  }

  test.each([
    ['1.250', 1250],
    ['8,50', 8.5],
    ['1.250,50', 1250.5],
    ['8.5', 8.5],
  ])('reads the standard value "%s" as %d', async (BRW, amountEur) => {
    expect(await getNorthRhineValuation({ ...zone, BRW })).toEqual({
      fiscalZone: '7',
      priceGrid: [{ kind: 'building-land', amountEur, useCode: 'W', referenceDate: '2026-01-01' }],
    });
  });

  test('lists the overlapping zones of each land use', async () => {
    const { priceGrid } = await getNorthRhineValuation(
      { BRWZNR: '1', BRW: '9', ENTW: 'LF', NUTA: 'A' },
      { BRWZNR: '2', BRW: '1', ENTW: 'LF', NUTA: 'F' },
    );

    expect(priceGrid.map(({ kind }) => kind)).toEqual(['farmland', 'forest']);
  });

  test("keeps only a zone's latest value", async () => {
    const { priceGrid } = await getNorthRhineValuation(
      { ...zone, BRW: '90', STAG: '2025-01-01' },
      { ...zone, BRW: '95' },
    );

    expect(priceGrid).toMatchObject([{ amountEur: 95 }]);
  });

  test('reports an unreadable value as unavailable', async () => {
    expect(await getNorthRhineValuation({ ...zone, BRW: 'n/a' })).toBe('unavailable');
  });

  test('finds an Italian zone whose second part is listed as a hole', async () => {
    const rings = [
      [8, 44, 8.5, 44.5],
      [9, 45, 10, 46],
    ].map((box) => createBoxGeometry(box).coordinates[0][0]);
    const { body: dat } = createReply([
      { properties: { zona: 'B12' }, geometry: { type: 'Polygon', coordinates: rings } },
    ]);
    const semesters = [{ SEMESTRE: '20251' }, { SEMESTRE: '20252' }];

    const { valuation } = await getLandData(
      { countryCode: 'IT', inspireId: 'IT.AGE.PLA.F205_039000.280', lat: 45.46, lon: 9.19 },
      {
        'it-omi-zones': ({ query }) => ({
          body: query.codcom === 'F205' && query.semestre === '20252' ? { dat } : semesters,
        }),
      },
    );

    expect(valuation).toEqual({ fiscalZone: 'OMI B12', priceGrid: [] });
  });
});
