import { wktToGeoJSON } from '@terraformer/wkt';
import { afterAll, describe, expect, test } from 'vitest';
import { computeGeometryBoundingBox, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { closeRing } from '@/domain/geometry/positions';
import { landDataSchema } from '@/domain/land/land-data';
import { computeCoveredFraction } from '../../../functions/src/land/covered-fraction';
import { createLandDataSource } from '../../../functions/src/land/create-land-data-source';
import { listQueryAreas } from '../../../functions/src/land/planning/query-areas';
import { createSourceContext } from '../../support/functions/source-context';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';
import {
  createTestStreetSource,
  locateBox,
  locateOffset,
} from '../../support/functions/street-fixtures';
import { createBoxGeometry } from '../../support/test-land-data';

const OXFORD = { countryCode: 'GB', lat: 51.75, lon: -1.26 };
const CARDIFF = { countryCode: 'GB', lat: 51.48, lon: -3.18 };
const PERTH = { countryCode: 'GB', lat: 56.4, lon: -3.43 };
const LYON = { countryCode: 'FR', lat: 45.76, lon: 4.84 };
const BAEZA = { countryCode: 'ES', lat: 38, lon: -3.47 };

const sourceServer = await startSourceServer();
afterAll(() => sourceServer.stop());

function createEntityReply(entities) {
  return { body: { entities, count: entities.length } };
}

function createFeatureReply(features = []) {
  return { body: { type: 'FeatureCollection', features } };
}

/** The results for a square, by kind. */
async function findConstraints(
  { countryCode, lat, lon, widthM = 100 },
  handleRequest,
  environment,
) {
  sourceServer.setHandler(handleRequest);
  const source = createLandDataSource(
    createSourceContext(sourceServer, environment),
    createTestStreetSource(),
  );
  const geometry = createBoxGeometry(expandBoundingBox([lon, lat, lon, lat], widthM / 2));
  const request = { countryCode, inspireId: '1', geometry, sections: ['constraints'] };
  const { constraints } = landDataSchema.parse(await source.getLandData(request));
  return Object.fromEntries(constraints.map(({ kind, ...result }) => [kind, result]));
}

function listStatuses(results) {
  return [...new Set(Object.values(results).map(({ status }) => status))];
}

test('has no rows in a country without a source', async () => {
  expect(await findConstraints({ countryCode: 'DE', lat: 51.96, lon: 7.63 })).toEqual({});
});

test('requests no source of a section that was not asked for', async () => {
  await findConstraints(OXFORD, () => createEntityReply([]));

  expect(sourceServer.requests.map(({ sourceId }) => sourceId)).toEqual(['gb-eng-planning']);
});

describe('England', () => {
  test('tells an empty complete data set from an empty partial one', async () => {
    const results = await findConstraints(OXFORD, () => createEntityReply([]));

    const listKinds = (status) =>
      Object.keys(results).filter((kind) => results[kind].status === status);
    expect(listKinds('none')).toEqual([
      'green-belt',
      'scheduled-monument',
      'national-park',
      'area-of-outstanding-natural-beauty',
      'agricultural-grade',
    ]);
    expect(listKinds('none-in-partial-data')).toEqual([
      'conservation-area',
      'listed-building',
      'article-4-direction',
      'tree-preservation-zone',
      'ancient-woodland',
    ]);
  });

  test.each(SOURCE_FAULTS)('reports the fault "%s" as unavailable', async (fault) => {
    const results = await findConstraints(OXFORD, () => ({ fault }), { SOURCE_TIMEOUT_MS: '500' });

    expect(listStatuses(results)).toEqual(['unavailable']);
  });

  test('reports a constraint without a name as present', async () => {
    const results = await findConstraints(OXFORD, () =>
      createEntityReply([{ dataset: 'ancient-woodland', name: '' }]),
    );

    expect(results['ancient-woodland']).toEqual({ status: 'present', names: [] });
  });

  test('lists a building once when it has a point and an outline', async () => {
    const results = await findConstraints(OXFORD, () =>
      createEntityReply([
        { dataset: 'listed-building-outline', name: 'The Mill' },
        { dataset: 'listed-building', name: 'THE MILL', 'listed-building-grade': 'II' },
      ]),
    );

    expect(results['listed-building'].names).toEqual(['THE MILL (Grade II)']);
  });

  describe('with a full page of protected trees', () => {
    const trees = Array.from({ length: 500 }, (_value, index) => ({
      dataset: 'tree',
      name: `T${index}`,
    }));
    const handleRequest = ({ query }) =>
      createEntityReply(
        query.offset ? [{ dataset: 'green-belt', 'green-belt-core': 'Oxford' }] : trees,
      );

    test('reads the next page', async () => {
      expect((await findConstraints(OXFORD, handleRequest))['green-belt'].names).toEqual([
        'Oxford',
      ]);
    });

    test('counts the names that it omits', async () => {
      const { names, omittedNameCount } = (await findConstraints(OXFORD, handleRequest))[
        'tree-preservation-zone'
      ];

      expect([names.length, omittedNameCount]).toEqual([12, 488]);
    });
  });

  test('queries an area inside the boundary, so that an adjoining designation does not match', async () => {
    await findConstraints(OXFORD, () => createEntityReply([]));

    const { lat, lon } = OXFORD;
    expect(
      computeGeometryBoundingBox(wktToGeoJSON(sourceServer.requests[0].query.geometry)),
    ).toEqual(
      expandBoundingBox([lon, lat, lon, lat], 49.5).map((degrees) => expect.closeTo(degrees, 6)),
    );
  });
});

describe('Wales', () => {
  function handleRequest({ sourceId, query }) {
    if (sourceId === 'gb-eng-planning') {
      return createEntityReply([]);
    }
    const castle = { properties: { Name: 'Cardiff Castle', Grade: 'I' }, geometry: null };
    return createFeatureReply(query.typeNames.endsWith('ListedBuildings') ? [castle] : []);
  }

  test('names a listed building with its grade', async () => {
    expect((await findConstraints(CARDIFF, handleRequest))['listed-building'].names).toEqual([
      'Cardiff Castle (Grade I)',
    ]);
  });

  test("does not report England's empty green belt data for a parcel near the border", async () => {
    expect(await findConstraints(CARDIFF, handleRequest)).not.toHaveProperty('green-belt');
  });

  test('sends the parcel in the British National Grid', async () => {
    await findConstraints(CARDIFF, handleRequest);

    expect(sourceServer.requests.at(-1).query.filter).toMatch(
      /"EPSG:27700".*<gml:posList>31\d{4}[.\d]* 17\d{4}/,
    );
  });

  test('is not asked about an English parcel near the border', async () => {
    await findConstraints({ countryCode: 'GB', lat: 52.71, lon: -2.75 }, () =>
      createEntityReply([{ dataset: 'border', name: 'England' }]),
    );

    expect(sourceServer.requests.map(({ sourceId }) => sourceId)).toEqual([
      'gb-eng-planning',
      'gb-eng-planning',
    ]);
  });

  test('reports an XML error as unavailable', async () => {
    const body =
      '<ows:ExceptionReport xmlns:ows="http://www.opengis.net/ows/1.1"><ows:Exception><ows:ExceptionText>Illegal property</ows:ExceptionText></ows:Exception></ows:ExceptionReport>';

    const results = await findConstraints({ countryCode: 'GB', lat: 53.07, lon: -4.08 }, () => ({
      body,
    }));

    expect(listStatuses(results)).toEqual(['unavailable']);
  });
});

describe('Scotland', () => {
  function handleRequest({ sourceId, path }) {
    if (sourceId === 'gb-sct-parks') {
      return { body: { error: { code: 500, message: 'Error performing query' } } };
    }
    const kirk = { attributes: { DES_TITLE: "St John's Kirk", CATEGORY: 'A' } };
    return { body: { features: path === '/HES_Designations/MapServer/0/query' ? [kirk] : [] } };
  }

  test('names a listed building with its category', async () => {
    expect((await findConstraints(PERTH, handleRequest))['listed-building'].names).toEqual([
      "St John's Kirk (Category A)",
    ]);
  });

  test('sends the parcel in the British National Grid', async () => {
    await findConstraints(PERTH, handleRequest);

    const form = new URLSearchParams(sourceServer.requests[0].body);
    expect(form.get('inSR')).toBe('27700');
    expect(form.get('geometry')).toMatch(/^\{"rings":\[\[\[31\d{4}[.\d]*,72\d{4}[^a-z]*\}$/);
  });

  test('makes only the row of a failed layer unavailable', async () => {
    expect(await findConstraints(PERTH, handleRequest)).toMatchObject({
      'national-park': { status: 'unavailable' },
      'conservation-area': { status: 'none' },
    });
  });
});

describe('France', () => {
  /** Covers the square from its west side to `eastM` east of its centre. */
  function createWesternZone(properties, eastM) {
    const [, , east] = expandBoundingBox([LYON.lon, LYON.lat, LYON.lon, LYON.lat], eastM);
    return { properties, geometry: createBoxGeometry([4, 45, east, 46]) };
  }

  test('states the share of a zone that covers a part of the parcel', async () => {
    const zone = createWesternZone({ typezone: 'U', libelle: 'UB', libelong: 'Zone urbaine' }, -20);

    const { zoning } = await findConstraints(LYON, ({ path }) =>
      createFeatureReply(path === '/zone-urba' ? [zone] : []),
    );

    expect(zoning.names).toEqual(['Zone urbaine (UB), 30%']);
  });

  test('lists a zone of half a hectare on a parcel of 100 hectares', async () => {
    const zone = createWesternZone(
      { typezone: 'U', libelle: 'UB', libelong: 'Zone urbaine' },
      -495,
    );

    const { zoning } = await findConstraints({ ...LYON, widthM: 1000 }, ({ path }) =>
      createFeatureReply(path === '/zone-urba' ? [zone] : []),
    );

    expect(zoning.names).toEqual(['Zone urbaine (UB), <1%']);
  });

  test("omits a neighbour's crop that overlaps the boundary by a metre", async () => {
    const field = createWesternZone({ code_cultu: 'BTH', code_group: '1' }, -49);

    const results = await findConstraints(LYON, ({ sourceId }) =>
      createFeatureReply(sourceId === 'fr-crops' ? [field] : []),
    );

    expect(results['declared-crop'].status).toBe('none');
  });

  test('does not report a commune without an uploaded plan as clear', async () => {
    expect((await findConstraints(LYON, () => createFeatureReply())).zoning.status).toBe(
      'none-in-partial-data',
    );
  });
});

describe('Spain', () => {
  function createEnclosure(useCode, west, east) {
    // prettier-ignore
    const codes = { provincia: 23, municipio: 9, agregado: 0, zona: 0, poligono: 12, parcela: 45 };
    const wkt = `POLYGON((${west} 37,${east} 37,${east} 39,${west} 39,${west} 37))`;
    return { ...codes, uso_sigpac: useCode, srid: 4258, wkt };
  }

  test("lists the use of each of the parcel's enclosures", async () => {
    const enclosures = [createEnclosure('OV', -4, BAEZA.lon), createEnclosure('TA', BAEZA.lon, -3)];

    const results = await findConstraints(BAEZA, ({ path }) => ({
      body: path === '/recinfoparc/23/9/0/0/12/45.json' ? enclosures : enclosures.slice(0, 1),
    }));

    expect(results['land-use'].names.toSorted()).toEqual([
      'Olivar (OV), 50%',
      'Tierras arables (TA), 50%',
    ]);
  });

  test('reports none where the point is in no enclosure', async () => {
    expect((await findConstraints(BAEZA, () => ({ body: [] })))['land-use'].status).toBe('none');
  });
});

describe('query areas', () => {
  const vertexCount = 40_000;
  const windingRing = closeRing(
    Array.from({ length: vertexCount }, (_value, index) => {
      const angleRad = (2 * Math.PI * index) / vertexCount;
      const radiusM = 500 + 30 * Math.sin(40 * angleRad);
      return locateOffset([radiusM * Math.cos(angleRad), radiusM * Math.sin(angleRad)]);
    }),
  );
  const createRing = (box) => createBoxGeometry(locateBox(box)).coordinates[0][0];
  const holes = Array.from({ length: 16 }, (_value, index) =>
    createRing([50 * index + 15, 40, 50 * index + 35, 60]),
  );

  describe.each([
    ['40,000 vertices', [windingRing]],
    ['16 holes', [createRing([0, 0, 800, 100]), ...holes]],
    ['a width of 0.5 m', [createRing([0, 0, 100, 0.5])]],
  ])('of a parcel with %s', (_description, rings) => {
    const geometry = { type: 'MultiPolygon', coordinates: [rings] };
    const areas = listQueryAreas(geometry);

    test('have at most 100 vertices each', () => {
      expect(
        Math.max(...areas.map(({ coordinates }) => coordinates.flat(2).length)),
      ).toBeLessThanOrEqual(100);
    });

    test('cover the parcel', () => {
      expect(computeCoveredFraction(geometry, areas)).toBeGreaterThan(0.97);
    });

    test('lie inside the parcel', () => {
      expect(
        Math.min(...areas.map((area) => computeCoveredFraction(area, [geometry]))),
      ).toBeGreaterThan(0.97);
    });
  });
});
