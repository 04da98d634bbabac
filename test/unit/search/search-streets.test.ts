import { expect, test } from 'vitest';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import { addPostcodeSearch } from '../../../functions/src/search/create-locality-source';
import { createGazetteer } from '../../../functions/src/search/gazetteer';
import { searchStreets } from '../../../functions/src/search/search-streets';

const MAP_CENTER = { lat: 51, lon: -1 };
const TOWNS = [
  { name: 'Southam', lat: 51, lon: -1 },
  { name: 'Northam', lat: 53, lon: -1 },
  { name: 'Street', lat: 52, lon: -1 },
];
const POSTCODE = { PCDS: 'SE24 0PA', LAT: 53.0002, LONG: -0.999 };

/** A road that runs 0.01° east from its start. */
function createRoad(name, lat, lon = -1, fields = {}) {
  // prettier-ignore
  return { kind: 'minor', name, minZoom: 14, paths: [[[lon, lat], [lon + 0.01, lat]]], ...fields };
}

function searchRoads(roads, text) {
  const streetSource = {
    findFeatures: async (_layer, box, zoom, isIncluded) =>
      roads
        .filter((road) => road.minZoom <= zoom && isIncluded(road))
        .filter(({ paths }) => doBoundingBoxesIntersect(box, computeBoundingBox(paths[0]))),
  };
  const postcodeClient = {
    sendRequest: async (_source, _request, parseResponse) =>
      parseResponse(JSON.stringify({ features: [{ attributes: POSTCODE }] })),
  };
  const gazetteer = createGazetteer(async () =>
    TOWNS.map((town) => ({ ...town, alternateNames: [], population: 500 })),
  );
  return searchStreets(
    { streetSource, localitySource: addPostcodeSearch(gazetteer, postcodeClient) },
    { text, countryCode: 'GB', mapCenter: MAP_CENTER },
  );
}

const HIGH_STREETS = [createRoad('High Street', 51), createRoad('High Street', 53)];

test.each(['High Street, Northam', '7 high st northam', 'Northam, High Street'])(
  'finds %j in the town, not at the map centre',
  async (text) => {
    expect(await searchRoads(HIGH_STREETS, text)).toMatchObject({
      streets: [{ locality: 'Northam' }],
      isNearMapCenter: false,
    });
  },
);

test('finds a street without a town near the map centre', async () => {
  expect(await searchRoads(HIGH_STREETS, 'High Street')).toMatchObject({
    streets: [{ locality: 'Southam' }],
    isNearMapCenter: true,
  });
});

test('shows the part of the street that is nearest to the postcode', async () => {
  const { streets } = await searchRoads(HIGH_STREETS, '42 High Street, SE24 0PA');

  expect(streets).toMatchObject([{ lat: expect.closeTo(53, 6), lon: expect.closeTo(-0.999, 6) }]);
});

test('does not answer for a distant town with a street at the map centre', async () => {
  const { streets } = await searchRoads([createRoad('High Street', 51)], 'High Street, Northam');

  expect(streets).toEqual([]);
});

test('lists the pieces of one street once, and a distant street of that name separately', async () => {
  const roads = [
    createRoad('Mill Lane', 51),
    createRoad('Mill Lane', 51, -0.99),
    createRoad('Mill Lane', 51.02),
  ];

  expect((await searchRoads(roads, 'Mill Lane')).streets).toHaveLength(2);
});

test('finds a street that only the last zoom has', async () => {
  const roads = [createRoad('Park Mews', 51, -1, { minZoom: 15 })];

  expect((await searchRoads(roads, 'Park Mews')).streets).toHaveLength(1);
});

test('ignores a street that is named like the district in the text', async () => {
  const roads = [createRoad('Herne Hill', 51), createRoad('Dulwich Road', 51.01)];

  const { streets } = await searchRoads(roads, 'Dulwich Road, Herne Hill');

  expect(streets.map(({ name }) => name)).toEqual(['Dulwich Road']);
});

test('ignores a railway', async () => {
  const roads = [createRoad('Main Line', 51, -1, { kind: 'rail' })];

  expect((await searchRoads(roads, 'Main Line')).streets).toEqual([]);
});
