import { beforeAll, expect, test } from 'vitest';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import { createGazetteer } from '../../../functions/src/search/gazetteer';
import { searchStreets } from '../../../functions/src/search/search-streets';
import { createStreetSource } from '../../../functions/src/streets/create-street-source';
import { CITIES_500_PATH } from '../../../scripts/gazetteer/build-gazetteer';
import { readGeonamesDump } from '../../../scripts/gazetteer/read-geonames-dump';
import { createSourceContext } from '../../support/functions/source-context';
import { getReferencePath } from '../../support/reference-data';

/** Title 37375732. */
const HOUSE_ON_GUERNSEY_GROVE = { lat: 51.44855, lon: -0.10065 };
const MANCHESTER = { lat: 53.48, lon: -2.24 };

let sources;

beforeAll(async () => {
  const settlements = await readGeonamesDump(CITIES_500_PATH);
  const environment = { SOURCE_URL_STREETS: getReferencePath('streets/south-london.pmtiles') };
  sources = {
    streetSource: createStreetSource(createSourceContext({ environment })),
    localitySource: createGazetteer(async (countryCode) =>
      settlements.filter((row) => row.countryCode === countryCode).map(({ entry }) => entry),
    ),
  };
}, 60_000);

async function findFirstStreet(text, mapCenter) {
  const { streets } = await searchStreets(sources, { text, countryCode: 'GB', mapCenter });
  return streets[0];
}

test.each([
  'Guernsey Grove, Brixton Hill',
  '12 guernsey grove brixton hill',
  'Flat 2, 12a Guernsey Grove, Brixton, London, UK',
])('%j is found while the map is elsewhere', async (text) => {
  const street = await findFirstStreet(text, MANCHESTER);

  expect(street.name).toBe('Guernsey Grove');
  expect(computeHaversineDistanceM(street, HOUSE_ON_GUERNSEY_GROVE)).toBeLessThan(100);
});

test.each([
  ['42 Dulwich Rd', 'Dulwich Road'],
  ['Dulwich Road, London', 'Dulwich Road'],
  ['Guernsey Gr', 'Guernsey Grove'],
  ['Park Mews', 'Park Mews'],
])('%j is found near the map centre', async (text, expectedName) => {
  expect((await findFirstStreet(text, HOUSE_ON_GUERNSEY_GROVE)).name).toBe(expectedName);
});

test('an address with a postcode gives the street near that postcode', async () => {
  const postcode = { kind: 'postcode', name: 'SE24 0PA', lat: 51.455, lon: -0.106 };
  const localitySource = { ...sources.localitySource, searchLocalities: async () => [postcode] };
  const query = { text: '42 Dulwich Road, SE24 0PA', countryCode: 'GB', mapCenter: MANCHESTER };

  const { streets } = await searchStreets({ ...sources, localitySource }, query);

  expect(streets[0].name).toBe('Dulwich Road');
  expect(computeHaversineDistanceM(streets[0], postcode)).toBeLessThan(200);
});
