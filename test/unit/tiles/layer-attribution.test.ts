import { expect, test } from 'vitest';
import {
  findRegionsAtPoint,
  formatCredits,
  listLayerSources,
  listMapCredits,
} from '@/domain/tiles/layer-attribution';
import { getLayerNote } from '@/domain/tiles/layer-note';

const OXFORD = { lat: 51.75, lon: -1.26 };
const LYON = { lat: 45.76, lon: 4.84 };
const CAIRO = { lat: 30, lon: 31.2 };
const TIME_MS = Date.UTC(2027, 0, 8);

test.each([
  ['England', OXFORD, '© HM Land Registry · ESA WorldCover · Environment Agency'],
  ['Scotland', { lat: 56.4, lon: -3.43 }, '© Registers of Scotland · ESA WorldCover'],
  ['Bavaria', { lat: 48.14, lon: 11.58 }, '© Bayerische Vermessungsverwaltung · ESA WorldCover'],
  ['Egypt', CAIRO, '© ESA WorldCover'],
])('credits the base map of %s', (_name, point, expectedAttribution) => {
  expect(formatCredits(listMapCredits(point, [], TIME_MS))).toBe(
    `${expectedAttribution} · OpenStreetMap contributors`,
  );
});

test('credits OpenStreetMap first when streets are drawn over imagery', () => {
  expect(listMapCredits(CAIRO, ['streets'], TIME_MS).map(({ name }) => name)).toEqual([
    'OpenStreetMap contributors',
    'ESA WorldCover',
  ]);
});

test('credits no imagery on the street map', () => {
  expect(formatCredits(listMapCredits(CAIRO, ['street-map'], TIME_MS))).toBe(
    '© OpenStreetMap contributors',
  );
});

test('credits an enabled overlay', () => {
  expect(formatCredits(listMapCredits(OXFORD, ['forests'], TIME_MS))).toContain(
    'Forestry Commission',
  );
});

test.each([
  ['Hay-on-Wye', { lat: 52.074, lon: -3.125 }, ['GB-ENG', 'GB-WLS']],
  ['Gretna', { lat: 54.995, lon: -3.066 }, ['GB-ENG', 'GB-SCT']],
  ['Coldstream', { lat: 55.651, lon: -2.252 }, ['GB-ENG', 'GB-SCT']],
])('finds both nations at the border town %s', (_name, point, expectedRegions) => {
  expect(findRegionsAtPoint(point)).toEqual(expect.arrayContaining(expectedRegions));
});

test.each([
  [CAIRO, 15, 'noData'],
  [OXFORD, 10, 'zoomIn'],
  [LYON, 15, 'coarse'],
  [OXFORD, 15, null],
])('the flood layer at %o and zoom %d has the note %s', (point, zoom, expectedNote) => {
  const sources = listLayerSources('flood-zones', findRegionsAtPoint(point));

  expect(getLayerNote('flood-zones', sources, zoom)).toBe(expectedNote);
});
