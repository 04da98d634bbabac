import { describe, expect, it } from 'vitest';
import { PAGE_SIZE } from '../../../functions/src/protocols/feature-query';
import {
  createGeoJson,
  createGml,
  createGmlPolygon,
  createSquareRing,
  SCOTTISH_SQUARE,
} from '../../support/cadastre-fixtures';
import { startCadastreServers } from '../../support/functions/cadastre-servers';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
} from '../../support/functions/parcel-requests';
import { convertGridPositions } from '../../support/test-parcels';

/** In the axis order of the request. */
function parseBox({ bbox }) {
  return bbox.split(',').slice(0, 4).map(Number);
}

function measureBoxSize(query) {
  const [minFirst, minSecond, maxFirst, maxSecond] = parseBox(query);
  return Math.max(maxFirst - minFirst, maxSecond - minSecond);
}

describe('Scotland', () => {
  const { gridRing, serviceRing } = SCOTTISH_SQUARE;
  const TITLE = [{ inspireid: 'gb.ros.lr.SCT0000000001' }, serviceRing];

  async function getInteriorPoint() {
    return (await convertGridPositions([[266_050, 845_050]]))[0];
  }

  it('gives the registered grid coordinates', async () => {
    const { client } = await startCadastreServers(() => ({ body: createGeoJson([TITLE]) }));

    const { parcel } = await requestParcelAtPoint(client, await getInteriorPoint());

    expect(parcel.nationalGeometry.coordinates.flat(3)).toEqual(
      gridRing.flat().map((value) => expect.closeTo(value, 2)),
    );
  });

  it("asks for the tapped point in the service's own degrees", async () => {
    const { client, sources } = await startCadastreServers(() => ({ body: createGeoJson([]) }));
    const [corner] = await convertGridPositions([gridRing[0]]);

    await requestParcelAtPoint(client, corner);

    const [south, west, north, east] = parseBox(sources.requests[0].query);
    expect([(west + east) / 2, (south + north) / 2]).toEqual(
      serviceRing[0].map((value) => expect.closeTo(value, 7)),
    );
  });

  it('lists the other titles at the lookup point, without claiming to know all', async () => {
    const stackedTitle = [{ inspireid: 'gb.ros.lr.SCT0000000002' }, serviceRing];
    const { client } = await startCadastreServers(() => ({
      body: createGeoJson([TITLE, stackedTitle]),
    }));

    const { parcel } = await requestParcelById(client, {
      countryCode: 'GB',
      inspireId: 'gb.ros.lr.SCT0000000002',
      lookupPoint: await getInteriorPoint(),
    });

    expect(parcel).toMatchObject({
      overlappingIds: ['gb.ros.lr.SCT0000000001'],
      hasAllOverlaps: false,
    });
  });
});

describe('Poland, while ULDK blocks us', () => {
  const REFERENCE = { countryCode: 'PL', inspireId: '146510_8.0502.1/3' };
  const WFS_BODY = createGml([
    [
      { ID_DZIALKI: REFERENCE.inspireId },
      createGmlPolygon('urn:ogc:def:crs:EPSG::2180', createSquareRing([485_950, 636_950], 100)),
    ],
  ]);
  const REPLIES = {
    'pl-gugik': { status: 302, headers: { location: '/resp/' } },
    resp: {
      body: '0\n000000_0.0000.0||||||SRID=2180;POLYGON((5e5 5e5,500010 5e5,5e5 500010,5e5 5e5))',
    },
    'pl-gugik-wfs': { body: WFS_BODY },
  };
  const POINT = { lat: 52.22299, lon: 21.006299 };

  it('opens a tapped parcel from the WFS', async () => {
    const { client } = await startCadastreServers(({ sourceId }) => REPLIES[sourceId]);

    expect((await requestParcelAtPoint(client, POINT)).parcel).toMatchObject(REFERENCE);
  });

  it('opens a parcel by its identifier from the WFS', async () => {
    const { client } = await startCadastreServers(({ sourceId }) => REPLIES[sourceId]);

    expect((await requestParcelById(client, REFERENCE)).parcel).toMatchObject(REFERENCE);
  });

  it('does not follow the redirect to the page that imitates an answer', async () => {
    const { client, sources } = await startCadastreServers(({ sourceId }) => REPLIES[sourceId]);

    await requestParcelAtPoint(client, POINT);

    expect(sources.requests.map(({ sourceId }) => sourceId)).not.toContain('resp');
  });
});

describe('Italy', () => {
  const POINT = { lat: 41.9005, lon: 12.5005 };
  const INSPIRE_ID = 'IT.AGE.PLA.H501A000100.1';
  const EMPTY_REPLY = { body: createGml([]) };

  function createReply(sizeDeg = 0.001) {
    const ring = createSquareRing([41.9, 12.5], sizeDeg);
    const polygon = createGmlPolygon('urn:ogc:def:crs:EPSG::6706', ring);
    return { body: createGml([[{ INSPIREID_LOCALID: INSPIRE_ID }, polygon]]) };
  }

  it('asks with another box after an empty result that the same URL repeats', async () => {
    let emptyBox;
    const { client } = await startCadastreServers(({ query }) => {
      emptyBox ??= query.bbox;
      return query.bbox === emptyBox ? EMPTY_REPLY : createReply();
    });

    expect((await requestParcelAtPoint(client, POINT)).parcel.inspireId).toBe(INSPIRE_ID);
  });

  it('does not cache an empty result', async () => {
    const { client, sources } = await startCadastreServers(() => EMPTY_REPLY);
    await requestParcelAtPoint(client, POINT);
    const firstBox = sources.requests[0].query.bbox;

    sources.setHandler(({ query }) => (query.bbox === firstBox ? createReply() : EMPTY_REPLY));

    expect((await requestParcelAtPoint(client, POINT)).parcel.inspireId).toBe(INSPIRE_ID);
  });

  it('splits the box around a large parcel', async () => {
    const { client } = await startCadastreServers(({ query }) =>
      measureBoxSize(query) > 0.017 ? EMPTY_REPLY : createReply(0.02),
    );

    expect((await requestParcelAtPoint(client, POINT)).parcel.neighbourStatus).toBe('complete');
  });

  it('does not read an empty neighbour query as a parcel without neighbours', async () => {
    const { client } = await startCadastreServers(({ query }) =>
      measureBoxSize(query) > 0.001 ? EMPTY_REPLY : createReply(),
    );

    expect((await requestParcelAtPoint(client, POINT)).parcel.neighbourStatus).toBe('unavailable');
  });
});

describe('Germany', () => {
  const SRS_NAME = 'urn:ogc:def:crs:EPSG::25832';

  it('opens a Hamburg parcel whose sides are line string segments', async () => {
    const ring = createSquareRing([565_000, 5_934_000], 100);
    const members = [0, 1, 2, 3].map(
      (index) =>
        `<gml:curveMember><gml:Curve><gml:segments><gml:LineStringSegment><gml:posList>${ring
          .slice(index, index + 2)
          .flat()
          .join(
            ' ',
          )}</gml:posList></gml:LineStringSegment></gml:segments></gml:Curve></gml:curveMember>`,
    );
    const polygon = `<gml:Polygon srsName="${SRS_NAME}"><gml:exterior><gml:Ring>${members.join('')}</gml:Ring></gml:exterior></gml:Polygon>`;
    const body = createGml([[{ flstkennz: '020101___00001______' }, polygon]]);
    const { client } = await startCadastreServers(() => ({ body }));
    const [point] = await convertGridPositions([[565_050, 5_934_050]], 'DE', 25832);

    const { parcel } = await requestParcelAtPoint(client, point);

    expect(parcel).toMatchObject({
      sourceId: 'de-hh',
      nationalGeometry: { coordinates: [[ring]] },
    });
  });

  it('gets all 625 parcels of a box from Lower Saxony, which ignores startIndex', async () => {
    const corners = Array.from({ length: 625 }, (_value, index) => [
      550_000 + 10 * (index % 25),
      5_802_000 + 10 * Math.floor(index / 25),
    ]);
    const { server } = await startCadastreServers(({ query }) => {
      const [west, south, east, north] = parseBox(query);
      const features = corners
        .filter(([x, y]) => x + 10 >= west && x <= east && y + 10 >= south && y <= north)
        .map((corner) => [
          { flstkennz: corner.join('') },
          createGmlPolygon(SRS_NAME, createSquareRing(corner, 10)),
        ]);
      return { body: createGml(features.slice(0, PAGE_SIZE)) };
    });

    const { lines } = await server.cadastre.findLinesInBox('DE', [9.733, 52.365, 9.739, 52.369]);

    expect(lines).toHaveLength(625);
  });
});

describe('Norway, while the WFS fails', () => {
  const properties = {
    objekttype: 'Teig',
    lokalid: 200_000_001,
    kommunenummer: '0301',
    matrikkelnummertekst: '10/2',
  };
  const body = createGeoJson([[properties, createSquareRing([10.7, 59.93], 0.001)]]);
  const createHandler =
    (expectedPath) =>
    ({ sourceId, path }) =>
      sourceId === 'no-kartverket-points' && path === expectedPath ? { body } : { fault: 'error' };

  it('opens a tapped parcel from the property API', async () => {
    const { client } = await startCadastreServers(createHandler('/punkt/omrader'));

    const { parcel } = await requestParcelAtPoint(client, { lat: 59.9305, lon: 10.7005 });

    expect(parcel).toMatchObject({
      inspireId: '200000001',
      nationalReference: '0301-10/2',
      neighbourStatus: 'unavailable',
    });
  });

  it('finds a written reference in the property API', async () => {
    const { client } = await startCadastreServers(createHandler('/geokoding'));

    const { parcels } = await requestParcelSearch(client, 'NO', '0301-10/2');

    expect(parcels).toMatchObject([{ inspireId: '200000001' }]);
  });
});
