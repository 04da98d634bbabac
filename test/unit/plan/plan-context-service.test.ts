import fc from 'fast-check';
import { expect, onTestFinished, test, vi } from 'vitest';
import { createPlanServices } from '@/composition/create-plan-services';
import { AppError } from '@/domain/errors/app-error';
import { createPlanImage } from '@/domain/report/plan-image';
import { renderPlanSheets } from '@/domain/report/render-plan-sheets';
import { renderPrintReport } from '@/domain/report/render-print-report';
import { startProjectDevice } from '../../support/project-device';
import { createTestProject } from '../../support/screens/test-projects';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

const UNSAVED_TILES = [1, 2].map((x) => ({ x, y: 1, z: 15 }));

function createTile(isComplete = true) {
  return { cells: [], localities: [], sourceIds: ['gb-hmlr'], isComplete, fetchedAt: Date.now() };
}

/** An offline device with a project of `parcels`. `updateStoredTiles` stands for a time online. */
async function startDevice(parcels) {
  const api = { callEndpoint: vi.fn(async () => createTile()) };
  const device = await startProjectDevice();
  const shutdown = new AbortController();
  onTestFinished(() => shutdown.abort());
  const { project } = await createTestProject(device, {
    parcels: parcels ?? [await createTestParcel()],
  });
  const network = { ...device.network, getState: vi.fn(() => ({ isOnline: false })) };
  const { planContext } = createPlanServices({
    ...device,
    api,
    network,
    shutdownSignal: shutdown.signal,
  });
  const listTilePaths = () =>
    [...device.documentFiles.files.keys()].filter((path) => path.includes('plan-context'));
  const goOnline = () => network.getState.mockReturnValue({ isOnline: true });
  return { ...device, api, project, planContext, listTilePaths, goOnline };
}

test('keeps the context of every default plan for use offline', async () => {
  const lengthM = fc.integer({ min: 5, max: 1500 });
  const ringsArbitrary = fc.array(fc.tuple(lengthM, lengthM, lengthM, lengthM), {
    minLength: 1,
    maxLength: 3,
  });

  await fc.assert(
    fc.asyncProperty(ringsArbitrary, fc.constantFrom(0.1, 0.3, 1, 3), async (sizes, factor) => {
      const parcels = await Promise.all(
        sizes.map((lengthsM, index) => {
          const [eastM, northM, widthM, heightM] = lengthsM.map((value) => factor * value);
          return createTestParcel({
            inspireId: String(index),
            ring: createRectangle(630_000 + eastM, 300_000 + northM, widthM, heightM),
          });
        }),
      );
      const { planContext } = await startDevice(parcels);
      await planContext.updateStoredTiles();

      const report = await loadTestReport({ parcels });
      const context = createTestReportContext({ readContextTile: planContext.createReader() });
      const documents = [
        await renderPrintReport(report, context),
        await renderPlanSheets(report, context),
        await createPlanImage(report, context, async () => null),
      ];

      expect(
        documents.map((document) => JSON.stringify(document).includes('Surroundings are missing')),
      ).toEqual([false, false, false]);
    }),
    { numRuns: 25 },
  );
});

test('requests a stored tile no second time', async () => {
  const { api, planContext, listTilePaths } = await startDevice();

  await planContext.updateStoredTiles();
  await planContext.updateStoredTiles();

  expect(api.callEndpoint).toHaveBeenCalledTimes(listTilePaths().length);
});

test('deletes the tiles of a deleted project', async () => {
  const { planContext, records, project, listTilePaths } = await startDevice();
  await planContext.updateStoredTiles();
  expect(listTilePaths()).not.toEqual([]);

  await records.deleteRecord(project.id);
  await planContext.updateStoredTiles();

  expect(listTilePaths()).toEqual([]);
});

test('replaces an incomplete tile on a later run', async () => {
  const { api, clock, planContext, listTilePaths } = await startDevice();
  api.callEndpoint.mockResolvedValueOnce(createTile(false));
  await expect(planContext.updateStoredTiles()).rejects.toMatchObject({
    code: 'source-unavailable',
  });

  clock.offsetMs = 5 * 60_000;
  await planContext.updateStoredTiles();

  expect(listTilePaths().filter((path) => path.includes('incomplete'))).toEqual([]);
});

test('requests the context of an unsaved parcel without storing it', async () => {
  const { planContext, goOnline, listTilePaths } = await startDevice();
  goOnline();

  expect(await planContext.createReader()(UNSAVED_TILES[0])).toMatchObject({ isComplete: true });
  expect(listTilePaths()).toEqual([]);
});

test('sends no further request for a document after one has failed', async () => {
  const { api, planContext, goOnline } = await startDevice();
  goOnline();
  api.callEndpoint.mockRejectedValueOnce(new AppError('request-timeout', 'injected fault'));
  const readTile = planContext.createReader();

  expect([await readTile(UNSAVED_TILES[0]), await readTile(UNSAVED_TILES[1])]).toEqual([
    null,
    null,
  ]);
});
