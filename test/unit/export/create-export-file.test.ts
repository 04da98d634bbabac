import DxfParser from 'dxf-parser';
import { strFromU8, unzipSync } from 'fflate';
import { expect, test, vi } from 'vitest';
import { createExportFile } from '@/application/export/create-export-file';
import { createProgressReporter } from '@/application/core/progress';
import { createTestCoreAdapters } from '../../support/adapters/core-adapters';
import { createTestExportAdapters } from '../../support/adapters/export-adapters';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { createShapeSources, createTestReportContext } from '../../support/test-reports';

function createPorts() {
  const core = createTestCoreAdapters();
  return { ...core, ...createTestExportAdapters(core) };
}

async function exportFile(
  ports,
  format,
  { parcels, settings, reportProgress = async () => undefined } = {},
) {
  const sources = createShapeSources({ parcels: parcels ?? [await createTestParcel()] });
  const subject = {
    ...sources,
    title: 'Farm North / Lot 2',
    notes: [],
    cornerRecords: [],
    photos: [],
  };
  const request = {
    format,
    subject,
    context: createTestReportContext(settings),
    outputDirectory: 'exports',
  };
  const file = await createExportFile(ports, request, reportProgress);
  const bytes = await ports.cacheFiles.readBytes(file.path);
  return { ...file, bytes, text: strFromU8(bytes) };
}

async function createParcelsInTwoGrids() {
  const polishRing = createRectangle(637_000, 486_000, 100);
  return [
    await createTestParcel(),
    await createTestParcel({ countryCode: 'PL', sourceEpsgCode: 2180, ring: polishRing }),
  ];
}

function listPolylines(dxfText) {
  return new DxfParser().parseSync(dxfText).entities.filter(({ type }) => type === 'LWPOLYLINE');
}

test('names the file after the project', async () => {
  expect(await exportFile(createPorts(), 'csv')).toMatchObject({
    path: 'exports/Farm North Lot 2.csv',
    mime: 'text/csv',
  });
});

test('writes DXF in metres when feet are selected', async () => {
  const { text } = await exportFile(createPorts(), 'dxf', { settings: { lengthUnit: 'ft' } });

  expect(new DxfParser().parseSync(text).header.$INSUNITS).toBe(6);
  expect(listPolylines(text)).toMatchObject([
    {
      shape: true,
      vertices: [
        { x: 530_000, y: 180_100 },
        { x: 530_100, y: 180_100 },
        { x: 530_100, y: 180_000 },
        { x: 530_000, y: 180_000 },
      ],
    },
  ]);
});

test.each(['dxf', 'kml', 'geojson', 'csv'])(
  'writes the same %s in German as in English',
  async (format) => {
    const german = await exportFile(createPorts(), format, { settings: { language: 'de' } });
    const english = await exportFile(createPorts(), format);

    expect(german.text).toBe(english.text);
  },
);

test('puts one DXF file for each grid into a ZIP', async () => {
  const parcels = await createParcelsInTwoGrids();

  const { path, bytes } = await exportFile(createPorts(), 'dxf', { parcels });

  const entries = Object.entries(unzipSync(bytes));
  expect(path).toBe('exports/Farm North Lot 2.zip');
  expect(
    entries.map(([name, content]) => [
      name,
      listPolylines(strFromU8(content)).map(({ vertices }) => vertices[0].x),
    ]),
  ).toEqual([
    ['EPSG-27700 Farm North Lot 2.dxf', [530_000]],
    ['EPSG-2180 Farm North Lot 2.dxf', [637_000]],
  ]);
});

test.each(['dxf', 'csv', 'pdf'])(
  'leaves no partial %s file when any write fails',
  async (format) => {
    const parcels = await createParcelsInTwoGrids();
    const uninterruptedPorts = createPorts();
    await exportFile(uninterruptedPorts, format, { parcels });

    for (let writeCount = 0; writeCount < uninterruptedPorts.disk.writeCount; writeCount++) {
      const ports = createPorts();
      ports.disk.failAfterWrites(writeCount);

      await expect(exportFile(ports, format, { parcels })).rejects.toMatchObject({
        code: 'storage-failed',
      });
      expect(ports.cacheFiles.files.size).toBe(0);
    }
  },
);

test('stops without a file when it is cancelled', async () => {
  const ports = createPorts();
  const controller = new AbortController();
  const reportProgress = createProgressReporter(ports.clock, controller.signal, () =>
    controller.abort(),
  );

  await expect(exportFile(ports, 'csv', { reportProgress })).rejects.toMatchObject({
    code: 'export-cancelled',
  });
  expect(ports.cacheFiles.files.size).toBe(0);
});

test('publishes progress once for each time slice', async () => {
  const clock = { timeMs: 0, now: () => clock.timeMs };
  const onProgress = vi.fn();
  const reportProgress = createProgressReporter(clock, new AbortController().signal, onProgress);

  for (const fraction of [0.1, 0.2, 0.3, 0.4]) {
    await reportProgress(fraction);
    clock.timeMs += 30;
  }

  expect(onProgress.mock.calls).toEqual([[0.1], [0.3]]);
});
