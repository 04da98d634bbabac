import { describe, expect, it } from 'vitest';
import { findCountryAtPoint } from '@/domain/country/find-country';
import {
  convertSidesToArcs,
  createGeoJson,
  createGml,
  createGmlPolygon,
  createSquareRing,
} from '../../support/cadastre-fixtures';
import { startCadastreServers } from '../../support/functions/cadastre-servers';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
} from '../../support/functions/parcel-requests';

const EMPTY_REPLY = { body: createGeoJson([]) };

/** A square of 0.002° around `point`, or the one `column` squares east of that. */
function createRingAround({ lat, lon }, column = 0) {
  return createSquareRing([lon - 0.001 + column * 0.002, lat - 0.001], 0.002);
}

describe('an empty result', () => {
  it.each([
    ['Bavaria', { lat: 48.137, lon: 11.575 }],
    ['Bavaria, near other states', { lat: 49.79, lon: 9.93 }],
    ['the Basque Country', { lat: 43.263, lon: -2.935 }],
    ['Bolzano', { lat: 46.498, lon: 11.354 }],
    ['Northern Ireland', { lat: 54.597, lon: -5.93 }],
    ['Wales before an import', { lat: 51.62, lon: -3.94 }],
    ['Wales, near England', { lat: 53.047, lon: -2.991 }],
    ['Navarre, near La Rioja', { lat: 42.477, lon: -2.084 }],
    ['Lisbon', { lat: 38.71, lon: -9.14 }],
  ])('in %s means that the region is not covered', async (_name, point) => {
    const { client } = await startCadastreServers(() => EMPTY_REPLY);

    expect((await requestParcelAtPoint(client, point)).error.code).toBe('region-not-covered');
  });

  it.each([
    ['Madrid', { lat: 40.417, lon: -3.703 }],
    ['Baden-Württemberg, near Bavaria', { lat: 48.838, lon: 10.093 }],
    ['Veneto, near Trento', { lat: 46.139, lon: 12.217 }],
    ['England, near Wales', { lat: 53.19, lon: -2.892 }],
    ['England', { lat: 52.2, lon: -1.2 }],
  ])('in %s means that there is no parcel', async (_name, point) => {
    const { client } = await startCadastreServers(() => EMPTY_REPLY);

    expect((await requestParcelAtPoint(client, point)).error.code).toBe('parcel-not-found');
  });
});

describe('a tap near a border', () => {
  const VALGA = { lat: 57.778, lon: 26.04 };

  it('finds a parcel of the adjacent country', async () => {
    const body = createGeoJson([[{ code: '94010010001' }, createRingAround(VALGA)]]);
    const { client } = await startCadastreServers(({ sourceId }) =>
      sourceId === 'lv-vzd' ? { body } : EMPTY_REPLY,
    );

    const { parcel } = await requestParcelAtPoint(client, VALGA);

    expect([findCountryAtPoint(VALGA), parcel.countryCode]).toEqual(['EE', 'LV']);
  });

  it('is not "no parcel" while one of the two sources is failing', async () => {
    const { client } = await startCadastreServers(({ sourceId }) =>
      sourceId === 'lv-vzd' ? EMPTY_REPLY : { fault: 'error' },
    );

    expect((await requestParcelAtPoint(client, VALGA)).error.code).toBe('source-unavailable');
  });
});

describe('an ID search that no source supports', () => {
  it.each([
    ['GB', 'SCT0000000001'],
    ['IT', 'H501A000100.1'],
    ['DE', '098657-123'],
  ])('says so for %s %s without a request', async (countryCode, text) => {
    const { client, sources } = await startCadastreServers();

    expect((await requestParcelSearch(client, countryCode, text)).error.code).toBe(
      'id-search-unsupported',
    );
    expect(sources.requests).toEqual([]);
  });
});

describe('Germany', () => {
  it.each([
    ['Berlin', 'de-be', { lat: 52.5, lon: 13.15 }],
    ['Bremen', 'de-hb', { lat: 53.076, lon: 8.808 }],
    ['Bremerhaven', 'de-hb', { lat: 53.55, lon: 8.58 }],
  ])('opens a parcel in %s with requests to %s only', async (_name, expectedSourceId, point) => {
    const key = '00000100200003______';
    const body = createGeoJson([[{ fsko: key, flstkennz: key }, createRingAround(point)]]);
    const { client, sources } = await startCadastreServers(() => ({ body }));

    const { parcel } = await requestParcelAtPoint(client, point);

    expect(parcel.inspireId).toBe(key);
    expect(new Set(sources.requests.map(({ sourceId }) => sourceId))).toEqual(
      new Set([expectedSourceId]),
    );
  });
});

describe('Italy', () => {
  const ROME = { lat: 41.9, lon: 12.5 };
  const createFeature = (column, mapPolygon = (xml) => xml) => {
    const ring = createRingAround(ROME, column).map(([lon, lat]) => [lat, lon]);
    return [
      { INSPIREID_LOCALID: `IT.AGE.PLA.H501A000100.${column}` },
      mapPolygon(createGmlPolygon('urn:ogc:def:crs:EPSG::6706', ring)),
    ];
  };

  it('opens a neighbour through its lookup point', async () => {
    const { client } = await startCadastreServers(() => ({
      body: createGml([createFeature(0), createFeature(1)]),
    }));
    const [neighbour] = (await requestParcelAtPoint(client, ROME)).parcel.relatedParcels;

    const { parcel } = await requestParcelById(client, neighbour);

    expect(parcel.inspireId).toBe('IT.AGE.PLA.H501A000100.1');
  });

  it('reports a tapped parcel with arcs as unsupported', async () => {
    const { client } = await startCadastreServers(() => ({
      body: createGml([createFeature(0, convertSidesToArcs), createFeature(1)]),
    }));

    expect((await requestParcelAtPoint(client, ROME)).error.code).toBe(
      'parcel-geometry-unsupported',
    );
  });

  it('opens a parcel beside one with arcs, without claiming to know its neighbours', async () => {
    const { client } = await startCadastreServers(() => ({
      body: createGml([createFeature(0), createFeature(1, convertSidesToArcs)]),
    }));

    expect((await requestParcelAtPoint(client, ROME)).parcel.neighbourStatus).toBe('unavailable');
  });
});

describe('Finland', () => {
  it('opens every part of a property when one part is tapped', async () => {
    const [nearPart, farPart] = [499_900, 503_000].map((easting) => [
      { nationalCadastralReference: '49100100010001' },
      createGmlPolygon('EPSG:3067', createSquareRing([easting, 6_874_080], 200)),
    ]);
    const { client } = await startCadastreServers(({ query }) => ({
      body: createGml(query.bbox ? [nearPart] : [nearPart, farPart]),
    }));

    expect((await requestParcelAtPoint(client, { lat: 62, lon: 27 })).parcel.areaM2).toBe(80_000);
  });
});

describe('the Netherlands', () => {
  it('finds a written reference through the second service', async () => {
    const createFeature = (perceelnummer) => [
      {
        identificatie_lokaal_id: `1146000000000${perceelnummer}`,
        akr_kadastrale_gemeente_code_waarde: 'ASD05',
        sectie: 'G',
        perceelnummer,
      },
      createRingAround({ lat: 52.37, lon: 4.9 }, perceelnummer),
    ];
    const { client } = await startCadastreServers(({ sourceId }) => ({
      body: createGeoJson(
        sourceId === 'nl-kadaster' ? [createFeature(1), createFeature(2)] : [createFeature(2)],
      ),
    }));

    const { parcels } = await requestParcelSearch(client, 'NL', 'asd05-g-2');

    expect(parcels).toMatchObject([
      { inspireId: '11460000000002', nationalReference: 'ASD05 G 2' },
    ]);
  });
});
