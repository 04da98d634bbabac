import { expect, test } from 'vitest';
import { rankAddresses } from '../../../functions/src/search/rank-addresses';

function createMatch(houseNumber, street = 'Rue de la Paix') {
  const label = [houseNumber, street, '41000 Blois'].filter(Boolean).join(' ');
  return {
    label,
    street,
    houseNumber,
    towns: ['Blois'],
    regions: '41, Loir-et-Cher',
    lat: 47.6,
    lon: 1.3,
  };
}

function classifyMatch(text, match) {
  return rankAddresses(text, [match])[0]?.kind;
}

test.each([
  ['12 rue de la Paix Blois', '12'],
  ['12, r. de la paix à Blois', '12'],
  ['rue de la Paix 12', '12'],
  ['12 rue de la Paix, Blois, Loir-et-Cher', '12'],
  ['12 bis rue de la Paix 41000', '12bis'],
])('%j is exactly number %s', (text, houseNumber) => {
  expect(classifyMatch(text, createMatch(houseNumber))).toBe('address');
});

test.each([
  ['12 rue de la Paix Blois', '14'],
  ['12 rue de la Paix Blois', '12bis'],
  ['12 bis rue de la Paix Blois', '12'],
  ['12 rue de la Paix Tours', '12'],
  ['12 avenue de la Paix Blois', '12'],
  ['12 Blois', '12'],
  ['12 rue de la Paix, Cher', '12'],
  ['12 rue de la Paix Blois', undefined],
])('%j is a near miss of number %s', (text, houseNumber) => {
  expect(classifyMatch(text, createMatch(houseNumber))).toBe('near-miss');
});

test("does not take a number in the street's name for the house number", () => {
  expect(classifyMatch('rue du 8 Mai Blois', createMatch('8', 'Rue du 8 Mai'))).toBe('near-miss');
});

test('a street without a number is a street', () => {
  expect(classifyMatch('rue de la Paix Blois', createMatch())).toBe('street');
});

test('lists no addresses or streets for the name of a town', () => {
  expect(rankAddresses('Blois', [createMatch('12'), createMatch()])).toEqual([]);
});

test('lists the exact address before a near miss that the register ranks higher', () => {
  const addresses = rankAddresses('12 rue de la Paix', [createMatch('120'), createMatch('12')]);

  expect(addresses.map(({ kind }) => kind)).toEqual(['address', 'near-miss']);
});
