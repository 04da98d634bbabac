import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { afterEach, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { getTitleCollection } from '../../../functions/src/cadastre/land-registry/title-documents';
import { createCircleRing, createSquareRing } from '../../support/cadastre-fixtures';
import { requestParcelAtPoint, requestParcelById } from '../../support/functions/parcel-requests';
import { startTestServer } from '../../support/functions/test-server';
import { createTitle, formatTitleFile, importTitleFile } from '../../support/functions/title-files';

const [first, second, third, fourth, fifth] = [0, 1, 2, 3, 4].map((index) =>
  createTitle(10_000_000 + index),
);
const POINT_IN_FIRST_TITLE = { lat: 51.50408, lon: -0.1282 };

let server;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

function importFile(titles, options) {
  return importTitleFile(server, formatTitleFile(titles), options);
}

async function listStoredIds() {
  return (await getTitleCollection(server.firestore).get()).docs.map(({ id }) => id);
}

function listIds(titles) {
  return titles.map(({ inspireId }) => inspireId);
}

function requestTitle({ inspireId }) {
  return requestParcelById(server.createClient(), { countryCode: 'GB', inspireId });
}

describe('a first import', () => {
  it('serves the grid coordinates of the file unchanged', async () => {
    const title = createTitle(10_000_000, createSquareRing([530_000.123, 180_000.456], 20));

    await importFile([title]);

    expect((await requestTitle(title)).parcel.nationalGeometry).toEqual(title.geometry);
  });

  it('skips and reports a title outside the National Grid', async () => {
    const strayTitle = createTitle(10_000_009, createSquareRing([9e6, 9e6], 20));

    const report = await importFile([first, strayTitle]);

    expect(report).toMatchObject({ writtenCount: 1, skippedIds: [strayTitle.inspireId] });
  });

  it('runs from the command line with progress', async () => {
    const directory = await mkdtemp(path.join(tmpdir(), 'merestone-import-'));
    onTestFinished(() => rm(directory, { recursive: true }));
    const filePath = path.join(directory, 'titles.gml');
    await writeFile(filePath, formatTitleFile([first, second]));

    const { stdout } = await promisify(execFile)('tsx', ['scripts/import-hmlr.ts', filePath], {
      env: { ...process.env, GCLOUD_PROJECT: server.firestore.projectId },
    });

    expect(stdout).toContain('2 of 2 titles');
    expect(await listStoredIds()).toEqual(listIds([first, second]));
  });
});

describe('a repeated import', () => {
  beforeEach(() => importFile([first, second, third]));

  it('writes only the changed titles', async () => {
    const movedThird = { ...third, geometry: fourth.geometry };

    const report = await importFile([first, second, movedThird]);

    expect(report).toMatchObject({ writtenCount: 1, unchangedCount: 2, withdrawnCount: 0 });
  });

  it('serves the new outline of a title that was viewed before', async () => {
    await requestTitle(third);

    await importFile([first, second, { ...third, geometry: fourth.geometry }]);

    expect((await requestTitle(third)).parcel.nationalGeometry).toEqual(fourth.geometry);
  });

  it('finds a moved title at its new location only', async () => {
    const distantTitle = createTitle(10_000_500);

    await importFile([
      first,
      second,
      { ...third, geometry: createTitle(10_000_501).geometry },
      distantTitle,
    ]);

    expect((await requestTitle(second)).parcel.neighbourIds).toEqual([first.inspireId]);
    expect((await requestTitle(distantTitle)).parcel.neighbourIds).toEqual([third.inspireId]);
  });

  it('removes a withdrawn title', async () => {
    await importFile([first, second]);

    expect(await listStoredIds()).toEqual(listIds([first, second]));
  });

  it.each([
    ['cut inside a title', formatTitleFile([first, second]).slice(0, -200)],
    ['cut after a title', formatTitleFile([first, second]).replace('</wfs:FeatureCollection>', '')],
    ['without titles', formatTitleFile([])],
    ['that is a web page', '<html><body>Sign in</body></html>'],
  ])('refuses a file %s and removes nothing', async (_description, text) => {
    await expect(importTitleFile(server, text)).rejects.toThrow(/^file /);

    expect(await listStoredIds()).toEqual(listIds([first, second, third]));
  });

  it('completes an import that was interrupted before its removals', async () => {
    const onProgress = () => {
      throw new Error('interrupted');
    };
    await expect(importFile([first, second, fourth], { onProgress })).rejects.toThrow(
      'interrupted',
    );

    await importFile([first, second, fourth]);

    expect(await listStoredIds()).toEqual(listIds([first, second, fourth]));
  });
});

describe('two authorities that share a border title', () => {
  beforeEach(async () => {
    await importFile([first, second, third]);
    await importFile([third, fourth, fifth]);
  });

  it('gives the title its neighbours in both', async () => {
    expect((await requestTitle(third)).parcel.neighbourIds).toEqual(listIds([second, fourth]));
  });

  it('keeps the title while one file has it', async () => {
    await importFile([first, second]);

    expect(await listStoredIds()).toContain(third.inspireId);
  });

  it('removes the title when neither file has it', async () => {
    await importFile([first, second]);
    await importFile([fourth, fifth]);

    expect(await listStoredIds()).toEqual(listIds([first, second, fourth, fifth]));
  });
});

describe('a named authority', () => {
  it('is replaced by its next file, however much that differs', async () => {
    await importFile([first, second], { authorityId: 'Lambeth' });

    await importFile([fifth], { authorityId: 'Lambeth' });

    expect(await listStoredIds()).toEqual([fifth.inspireId]);
  });
});

describe('a lookup among imported titles', () => {
  async function countTapReads() {
    const spy = vi.spyOn(server.firestore, 'getAll');
    const { parcel } = await requestParcelAtPoint(server.createClient(), POINT_IN_FIRST_TITLE);
    const documentCounts = spy.mock.settledResults.map(({ value }) => value.length);
    spy.mockRestore();
    return { inspireId: parcel.inspireId, documentCounts };
  }

  it('reads no more documents when more authorities are imported', async () => {
    await importFile([first, second, third]);
    const expectedReads = await countTapReads();

    for (let index = 1; index <= 5; index++) {
      await importFile([
        createTitle(20_000_000 + index, createSquareRing([530_000, 180_000 + index * 1000], 20)),
      ]);
    }

    expect(expectedReads.documentCounts).not.toEqual([]);
    expect(await countTapReads()).toEqual(expectedReads);
  });

  it('finds a neighbour of a very different size in both directions', async () => {
    const estate = createTitle(10_000_009, createSquareRing([525_000, 177_500], 5000));
    await importFile([first, estate]);

    expect((await requestTitle(first)).parcel.neighbourIds).toEqual([estate.inspireId]);
    expect((await requestTitle(estate)).parcel.neighbourIds).toEqual([first.inspireId]);
  });

  it('lists an overlapping title that is far from the boundary of a large one', async () => {
    const estate = createTitle(10_000_009, createSquareRing([529_000, 179_000], 2000));
    await importFile([first, estate]);

    expect((await requestTitle(estate)).parcel.overlappingIds).toEqual([first.inspireId]);
  });

  it('returns a title with the greatest allowed number of vertices', async () => {
    const title = createTitle(10_000_009, createCircleRing([530_000, 180_000], 1000, 40_000));
    await importFile([title]);

    expect((await requestTitle(title)).parcel.geometry.coordinates[0][0]).toHaveLength(40_001);
  });
});
