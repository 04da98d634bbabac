import { expect, test } from 'vitest';
import { ADDRESS_EXAMPLES } from '@/domain/search/search-capabilities';
import { addressSources } from '../../../functions/src/search/address-sources';

function listQueries(countryCode, text) {
  const source = addressSources.find((candidate) => candidate.countryCode === countryCode);
  return source.createRequests(text, { lat: 47.5912, lon: 1.3291 }).map(({ query }) => query);
}

test('the app offers address search in the countries that have a source', () => {
  expect(addressSources.map(({ countryCode }) => countryCode)).toEqual(
    Object.keys(ADDRESS_EXAMPLES),
  );
});

test.each(addressSources)('$id reports an error body as unavailable', (source) => {
  expect(() => source.parseResponse('{"error":"blocked"}')).toThrow(
    expect.objectContaining({ code: 'source-unavailable' }),
  );
});

test.each([
  ['ul. Marszałkowska 1, 00-624 Warszawa', 'Warszawa, Marszałkowska 1'],
  ['Marszałkowska 1A Warszawa', 'Warszawa, Marszałkowska 1A'],
  ['Warszawa Marszałkowska 1', 'Warszawa, Marszałkowska 1'],
  ['Nowy Sącz ul. 3 Maja 5', 'Nowy Sącz, 3 Maja 5'],
  ['Lipki 12', 'Lipki 12'],
])('the Polish register is asked for %j with the town first', (text, expectedAddress) => {
  expect(listQueries('PL', text)[0].address).toBe(expectedAddress);
});

test('the Dutch query contains no Solr operator', () => {
  expect(listQueries('NL', 'Dam 1 OR type:"perceel" (*)')[0].q).toBe('dam 1 or type perceel');
});

test('the French query starts with a letter or digit', () => {
  expect(listQueries('FR', '"12 rue de la Paix"')[0].q).toBe('12 rue de la paix');
});
