import { execFileSync } from 'node:child_process';
import { tmpdir } from 'node:os';
import path from 'node:path';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { COUNTRY_CODES } from '@/domain/country/country-code';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { hasErrorCode } from '@/domain/errors/app-error';
import { multiPolygonSchema } from '@/domain/geometry/geometry-types';
import { hasIdentifierSearch } from '@/domain/parcel/parcel-identifiers';
import { getSourceAttribution } from '@/domain/parcel/source-attributions';
import { cadastreSources } from '../../../functions/src/cadastre/sources';
import {
  convertSidesToArcs,
  createGeoJson,
  createGml,
  createGmlPolygon,
  createSquareRing,
} from '../../support/cadastre-fixtures';

const RING = createSquareRing([440_000, 4_480_000], 10);
const SPANISH_PROPERTIES = { namespace: 'ES.SDGC.CP', localId: '10001A00200003' };
const SPANISH_POLYGON = createGmlPolygon('EPSG:25830', RING);

const VALID_BODIES = {
  'es-catastro': createGml([[SPANISH_PROPERTIES, SPANISH_POLYGON]]),
  'fr-ign': createGeoJson([[{ idu: '360010000A0075' }, createSquareRing([2, 47], 1)]]),
  'ie-tailte': JSON.stringify({
    features: [{ attributes: { SP_ID: 1 }, geometry: { rings: [RING] } }],
  }),
  'ch-swisstopo': createGeoJson([[{ egris_egrid: 'CH1' }, RING]]).replace(
    '"features"',
    '"results"',
  ),
  'pl-gugik': '0\n100001_1.0001.2|SRID=2180;POLYGON((500 500,510 500,510 510,500 500))',
};

function getSource(sourceId) {
  return cadastreSources.find(({ id }) => id === sourceId);
}

describe('cadastreSources', () => {
  it('loads from a working directory outside the repository', () => {
    const [tsxPath, modulePath] = [
      'node_modules/.bin/tsx',
      'functions/src/cadastre/sources.ts',
    ].map((filePath) => path.resolve(filePath));

    expect(() => execFileSync(tsxPath, [modulePath], { cwd: tmpdir() })).not.toThrow();
  });

  it('has a source for every country', () => {
    expect(new Set(cadastreSources.map(({ countryCode }) => countryCode))).toEqual(
      new Set(COUNTRY_CODES),
    );
  });

  it('has an ID search in exactly the countries where the app offers one', () => {
    const searchableSources = cadastreSources.filter(({ createIdRequest }) => createIdRequest);

    expect(new Set(searchableSources.map(({ countryCode }) => countryCode))).toEqual(
      new Set(COUNTRY_CODES.filter(hasIdentifierSearch)),
    );
  });

  it.each(cadastreSources)(
    'checks $id at a point in its country',
    ({ checkPoint, countryCode }) => {
      expect(findCountryAtPoint(checkPoint)).toBe(countryCode);
    },
  );

  it('dates the Land Registry notices with the year of the lookup', () => {
    const { notices } = getSourceAttribution({
      sourceId: 'gb-hmlr',
      fetchedAt: Date.parse('2030-06-01'),
    });

    expect(notices).toEqual(Array(2).fill(expect.stringContaining('database rights 2030')));
  });
});

describe('createIdRequest', () => {
  it.each([
    [
      'fr-ign',
      '360010000A0075',
      { code_insee: '36001', com_abs: '000', section: '0A', numero: '0075' },
    ],
    ['fr-ign', '75112000AB0001', { code_insee: '75056', code_arr: '112' }],
    ['cz-cuzk', '600001-st. 12', { UPPER_ZONING_ID: '600001', TEXT: 'st. 12' }],
    ['si-gurs', '657 12/4', { cql_filter: "KO_ID=657 AND ST_PARCELE='12/4'" }],
    ['es-catastro', '10001A00200003', { STOREDQUERIE_ID: 'GetParcel', refcat: '10001A00200003' }],
  ])('asks %s for %s in the documented form', (sourceId, identifier, expectedQuery) => {
    expect(getSource(sourceId).createIdRequest(identifier).query).toMatchObject(expectedQuery);
  });

  it('sends a German filter in a request body that declares its prefix', () => {
    const { query, body } = getSource('de-ni').createIdRequest('030001-2-3');

    expect(query).toBeUndefined();
    expect(body).toMatch(/xmlns:ave=".+alkis-vereinfacht\/2\.0".+ave:gemaschl.+>030001</);
  });

  it('sends the same request for a German key and its written form', () => {
    const { createIdRequest } = getSource('de-nw');

    expect(createIdRequest('050001002000030004__')).toEqual(createIdRequest('050001-2-3/4'));
  });
});

describe('createBoxRequest', () => {
  it('filters Slovak parcels by their outline, longitude first', () => {
    const { query } = getSource('sk-register-c').layer.createBoxRequest([17.1, 48.1, 17.2, 48.2]);

    expect(query.cql_filter).toBe('BBOX(geometry,17.1,48.1,17.2,48.2)');
    expect(query).not.toHaveProperty('bbox');
  });
});

describe('parseResponse', () => {
  const { parseResponse } = getSource('es-catastro');

  it('removes repeated members and repeated parts', () => {
    const feature = [
      SPANISH_PROPERTIES,
      `<gml:MultiSurface>${SPANISH_POLYGON.repeat(3)}</gml:MultiSurface>`,
    ];

    expect(parseResponse(createGml([feature, feature]))).toMatchObject([
      { geometry: { coordinates: [[RING]] } },
    ]);
  });

  it.each(['0', 'UNPOPULATED'])('omits the registered area "%s"', (areaValue) => {
    const [parcel] = parseResponse(
      createGml([[{ ...SPANISH_PROPERTIES, areaValue }, SPANISH_POLYGON]]),
    );

    expect(parcel.registeredAreaM2).toBeUndefined();
  });

  it('rejects an outline with arcs', () => {
    const body = createGml([[SPANISH_PROPERTIES, convertSidesToArcs(SPANISH_POLYGON)]]);

    expect(() => parseResponse(body)).toThrow(
      expect.objectContaining({ code: 'parcel-geometry-unsupported' }),
    );
  });

  it('rejects a feature without an identifier', () => {
    expect(() => parseResponse(createGml([[{}, SPANISH_POLYGON]]))).toThrow(
      expect.objectContaining({ code: 'source-unavailable' }),
    );
  });
});

describe.each(Object.entries(VALID_BODIES))('parseResponse of %s', (sourceId, validBody) => {
  const { parseResponse } = getSource(sourceId);
  const editedBody = fc
    .tuple(fc.nat(validBody.length), fc.nat(8), fc.string({ maxLength: 4 }))
    .map(
      ([index, length, text]) => validBody.slice(0, index) + text + validBody.slice(index + length),
    );

  it('reads a valid body', () => {
    expect(parseResponse(validBody)).toHaveLength(1);
  });

  it('rejects every truncation of it', () => {
    for (let length = 0; length < validBody.length; length++) {
      expect(() => parseResponse(validBody.slice(0, length))).toThrow('sent no parcel list');
    }
  });

  it('returns valid polygons or a typed error for any body', () => {
    fc.assert(
      fc.property(fc.oneof(editedBody, fc.json(), fc.string()), (body) => {
        try {
          return parseResponse(body).every(
            ({ geometry }) => multiPolygonSchema.safeParse(geometry).success,
          );
        } catch (error) {
          return hasErrorCode(error, 'source-unavailable', 'parcel-geometry-unsupported');
        }
      }),
      { numRuns: 500 },
    );
  });
});
