import { expect, it } from 'vitest';
import { mayBeSiteGrid } from '@/domain/import/may-be-site-grid';
import { readImportFile } from '@/domain/import/read-import-file';

/** The position of E 1000, N 2000 in PT-TM06. */
const DRAFT_BOX = [-8.1214, 39.6863, -8.1214, 39.6863];

function readPortugueseShapes(row) {
  return readImportFile(new TextEncoder().encode(`E,N\n${row}`), 'PT')[0].shapes;
}

it.each([
  ['has no land', []],
  ['has land 5 km away', [[-8.18, 39.68, -8.179, 39.681]]],
])('suspects small Portuguese values when the project %s', (_description, itemBoxes) => {
  expect(mayBeSiteGrid(readPortugueseShapes('1000,2000'), [DRAFT_BOX], itemBoxes)).toBe(true);
});

it("accepts small values that lie on the project's land", () => {
  const parcelBox = [-8.122, 39.686, -8.121, 39.687];

  expect(mayBeSiteGrid(readPortugueseShapes('1000,2000'), [DRAFT_BOX], [parcelBox])).toBe(false);
});

it('accepts values far from the origin', () => {
  const lisbonBox = [-9.14, 38.71, -9.14, 38.71];

  expect(mayBeSiteGrid(readPortugueseShapes('-87500,-105900'), [lisbonBox], [])).toBe(false);
});
