import { FieldValue } from 'firebase-admin/firestore';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { computePointsBoundingBox } from '@/domain/geometry/bounding-box';
import { getCellCollection } from '../../../functions/src/cadastre/land-registry/cell-documents';
import { createImportedLineFinder } from '../../../functions/src/cadastre/land-registry/imported-lines';
import { createSquareRing } from '../../support/cadastre-fixtures';
import { startTestServer } from '../../support/functions/test-server';
import { createTitle, formatTitleFile, importTitleFile } from '../../support/functions/title-files';
import { convertGridPositions } from '../../support/test-parcels';

/** Three squares in a row, which have 10 distinct sides and lie in one cell. */
const TITLES = [0, 1, 2].map((index) => createTitle(10_000_000 + index));
const BOX = computePointsBoundingBox(
  await convertGridPositions([
    [530_000, 180_000],
    [530_100, 180_020],
  ]),
);
/** One cell of each size. */
const CELL_COUNT = 3;

let server;
beforeEach(async () => {
  server = await startTestServer();
  await importFile(TITLES);
});
afterEach(() => server.stop());

function importFile(titles) {
  return importTitleFile(server, formatTitleFile(titles), { authorityId: 'Merebrook' });
}

/** Reads the lines in `BOX` as a new function instance does. */
async function readLines() {
  const getAll = vi.spyOn(server.firestore, 'getAll');
  const lines = await createImportedLineFinder(server)(BOX);
  const readCount = getAll.mock.settledResults.flatMap(({ value }) => value).length;
  getAll.mockRestore();
  return { sideCount: lines.reduce((count, line) => count + line.length - 1, 0), readCount };
}

it('reads each side once, from the cells alone', async () => {
  expect(await readLines()).toEqual({ sideCount: 10, readCount: CELL_COUNT });
});

it('omits the sides of a withdrawn title', async () => {
  await importFile(TITLES.slice(0, 2));

  expect((await readLines()).sideCount).toBe(7);
});

it('omits the sides of a title that has moved to another cell', async () => {
  await importFile([TITLES[0], { ...TITLES[1], geometry: createTitle(10_000_500).geometry }]);

  expect((await readLines()).sideCount).toBe(4);
});

it('has only the nearby side of a large title', async () => {
  await importFile([createTitle(10_000_009, createSquareRing([520_000, 175_000], 10_000))]);

  expect((await readLines()).sideCount).toBe(1);
});

it('does not store lines that an import changes while they are rebuilt', async () => {
  await removeStoredLines();
  const getAll = server.firestore.getAll.bind(server.firestore);
  const spy = vi.spyOn(server.firestore, 'getAll').mockImplementation(async (...references) => {
    const snapshots = await getAll(...references);
    if (references[0].parent.id === 'landRegistryTitles') {
      spy.mockRestore();
      await importFile(TITLES.slice(0, 1));
    }
    return snapshots;
  });

  await createImportedLineFinder(server)(BOX);

  expect((await readLines()).sideCount).toBe(4);
});

/** Leaves the cells as the first release stored them. */
async function removeStoredLines() {
  for (const cell of await getCellCollection(server.firestore).listDocuments()) {
    await cell.update({ lines: FieldValue.delete() });
  }
}

describe('cells that were imported without lines', () => {
  beforeEach(removeStoredLines);

  it('give the same sides', async () => {
    expect((await readLines()).sideCount).toBe(10);
  });

  it('get their lines at the first read', async () => {
    await readLines();

    expect(await readLines()).toEqual({ sideCount: 10, readCount: CELL_COUNT });
  });

  it('get their lines when the same file is imported again', async () => {
    await importFile(TITLES);

    expect(await readLines()).toEqual({ sideCount: 10, readCount: CELL_COUNT });
  });
});
