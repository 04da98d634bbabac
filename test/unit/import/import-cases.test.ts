// Each file in test/fixtures/import is synthetic, and starts with the code of the selected country.
import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { importFile } from '../../support/import-files';

function importCase(fileName) {
  const bytes = readFileSync(new URL(`../../fixtures/import/${fileName}`, import.meta.url));
  return importFile(bytes, { countryCode: fileName.slice(0, 2) });
}

// The expected degrees of the projected files are those of PROJ's cs2cs.
it.each([
  ['DE-emlid-utm33.csv', 53.63, 11.41],
  ['DE-crs-3857.geojson', 52.36284354, 9.73773768],
  ['FR-cc49.csv', 49.85045767, 3.28253966],
  ['FR-crs-3949.geojson', 49.85045444, 3.28253811],
  ['IT-crs-25832.geojson', 46.30087086, 11.22815817],
  ['GB-crs-4979.geojson', 51.81, -1.87],
  ['GB-prefixed-namespace.kml', 51.81, -1.87],
  ['GB-single-coordinate-column.csv', 51.81, -1.87],
  ['GB-wkt-column.csv', 51.81, -1.87],
])('puts the first point of %s at %d, %d', async (fileName, lat, lon) => {
  const { drafts, readingCount } = await importCase(fileName);
  expect(readingCount).toBe(1);
  expect(drafts[0].points[0]).toMatchObject({
    lat: expect.closeTo(lat, 6),
    lon: expect.closeTo(lon, 6),
  });
});

it.each([
  ['GB-penzd-with-station.csv', ['STN1', '1001', '1002', '1005']],
  ['GB-single-coordinate-column.csv', ['Gate', 'Post']],
  ['GB-wkt-column.csv', ['Gate', 'Post']],
  ['RO-inventory-area-footer.txt', ['1', '2', '3']],
])('names the points of %s', async (fileName, expectedNames) => {
  const { drafts } = await importCase(fileName);
  expect(drafts[0].points.map(({ name }) => name)).toEqual(expectedNames);
});

it.each([
  ['GB-grid-square-column.csv', { points: [{ easting: 396_552, northing: 103_097 }, {}] }],
  ['GB-penzd-height-above-100.csv', { readingCount: 2 }],
  ['GB-penzd-number-gap.csv', { readingCount: 2 }],
  ['RO-inventory-area-footer.txt', { skippedRowNumbers: [5] }],
  ['ES-declared-latin1.kml', { drafts: [{ name: 'Viña, polígono 5', closed: true }] }],
  ['GB-empty-gx-coord.kml', { drafts: [{ points: [{}, {}], connected: true }] }],
  ['GB-one-empty-polygon.kml', { drafts: [{ closed: true }], skippedFeatureCount: 1 }],
  ['GB-bare-linear-ring.kml', { drafts: [{ points: [{}, {}, {}, {}], closed: true }] }],
])('reads %s', async (fileName, expectedResult) => {
  expect(await importCase(fileName)).toMatchObject(expectedResult);
});

it.each([
  ['GB-local-site-grid.csv', 'import-grid-local'],
  ['DE-gauss-krueger.csv', 'import-grid-unknown'],
  ['LT-esri.json', 'import-format-unsupported'],
])('refuses %s with %s', async (fileName, code) => {
  await expect(importCase(fileName)).rejects.toMatchObject({ code });
});
