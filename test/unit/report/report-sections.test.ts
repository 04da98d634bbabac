import { expect, test } from 'vitest';
import { generateReportSections } from '@/domain/report/report-sections';
import { createTestLandData } from '../../support/test-land-data';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';
import {
  createTestCornerRecord,
  createTestReport,
  createTestReportContext,
  loadTestShapes,
  REPORT_DATE,
} from '../../support/test-reports';

async function loadParcelShapes(options) {
  return loadTestShapes({ parcels: [await createTestParcel(options)] });
}

function listSections(shapes, { settings, ...overrides } = {}) {
  return [
    ...generateReportSections(
      createTestReport(shapes, overrides),
      createTestReportContext(settings),
    ),
  ];
}

function listBlocks(sections, type) {
  return sections.flatMap(({ blocks }) => blocks.filter((block) => block.type === type));
}

function findTable(sections, title) {
  return listBlocks(sections, 'tables')
    .flatMap(({ tables }) => tables)
    .find((table) => table.title === title);
}

test('orders the summary, parcels, drawings, notes, photos and sources', async () => {
  const shapes = await loadTestShapes({
    parcels: [await createTestParcel()],
    drawings: [await createTestDrawingDraft()],
  });
  const notes = [{ text: 'Hedge', updatedAt: REPORT_DATE }];
  const photos = [{ id: 'photo', url: 'photo.jpg', createdAt: REPORT_DATE }];

  const sections = listSections(shapes, { notes, photos });

  expect(sections.map(({ heading }) => heading)).toEqual([
    'Farm North',
    '10000001',
    'Paddock',
    'Notes',
    'Photos',
    'Sources',
  ]);
});

test('totals the parcels without the drawings on them', async () => {
  const parcels = [
    await createTestParcel(),
    await createTestParcel({ ring: createRectangle(530_100, 180_000, 50) }),
  ];

  const [summary] = listSections(
    await loadTestShapes({ parcels, drawings: [await createTestDrawingDraft()] }),
  );

  expect(summary.blocks[0].facts).toContainEqual({ label: 'Total area', value: '12,500 m²' });
});

test('shows a registered area beside the computed one', async () => {
  const [, section] = listSections(await loadParcelShapes({ registeredAreaM2: 10_600 }));

  expect(section.blocks[0].facts.slice(0, 2)).toEqual([
    { label: 'Area', value: '10,000 m²' },
    { label: 'Registered area', value: '10,600 m²' },
  ]);
});

test('lists every corner and side of a crowded parcel', async () => {
  const sections = listSections(await loadParcelShapes({ ring: densifyRing(SQUARE_S, 100) }));

  expect(findTable(sections, 'Corners').rows).toHaveLength(400);
  expect(findTable(sections, 'Sides').rows.at(-1)).toEqual(['400–1', '1.00 m', '0.0°']);
});

test('writes coordinates with a decimal point in German', async () => {
  const [, section] = listSections(await loadParcelShapes(), { settings: { language: 'de' } });

  expect(section.blocks.at(-1).tables[0].rows[0]).toEqual(['1', '530000.00', '180100.00']);
});

test('writes Polish coordinates northing first and names the direction of each axis', async () => {
  const ring = createRectangle(637_000, 486_000, 100);

  const { columns, rows } = findTable(
    listSections(await loadParcelShapes({ countryCode: 'PL', sourceEpsgCode: 2180, ring })),
    'Corners',
  );

  expect(columns.map(({ label }) => label)).toEqual(['No.', 'X (north)', 'Y (east)']);
  expect(rows[0]).toEqual(['1', '486100.00', '637000.00']);
});

test('states the accuracy of the Romanian conversion', async () => {
  const ring = createRectangle(500_000, 500_000, 100);

  const blocks = listBlocks(
    listSections(await loadParcelShapes({ countryCode: 'RO', sourceEpsgCode: 3844, ring })),
    'tables',
  );

  expect(blocks.at(-1).footnote).toContain('up to 1.5 m');
});

test('includes the land data of the snapshot and credits its sources', async () => {
  const sections = listSections(await loadParcelShapes({ landData: createTestLandData() }));

  expect(findTable(sections, 'Land data').rows.flat().join()).toMatch(/Flood zone 3/i);
  expect(sections.at(-1).blocks[0].text).toMatch(/Land data: .*Environment Agency/);
});

test('prints each mandatory notice once', async () => {
  const parcels = [await createTestParcel(), await createTestParcel({ inspireId: '10000002' })];

  const sources = listSections(await loadTestShapes({ parcels })).at(-1);

  expect(sources.blocks[0].text.match(/permission of HM Land Registry/g)).toHaveLength(1);
});

test('never presents a drawing as cadastre data', async () => {
  const sections = listSections(
    await loadTestShapes({ drawings: [await createTestDrawingDraft({ kind: 'import' })] }),
  );

  expect(listBlocks(sections, 'text')).toMatchObject([
    { text: 'Imported from a file on 15 Jun 2026. This is not cadastre data.' },
  ]);
});

test('shows the accuracy of a walked area and of its corners', async () => {
  const points = (await convertGridPositions(SQUARE_S)).map((point) => ({
    ...point,
    accuracyM: 4,
  }));

  const sections = listSections(
    await loadTestShapes({ drawings: [await createTestDrawingDraft({ kind: 'walk', points })] }),
  );

  expect(sections[1].blocks[0].facts[0].value).toMatch(/^10,000 m² ±\s?\d+ m²$/);
  expect(findTable(sections, 'Corners').rows[0].at(-1)).toBe('±4 m');
});

test('tabulates the boundary inspection', async () => {
  const shapes = await loadParcelShapes();
  const cornerRecords = [
    createTestCornerRecord(shapes[0], 3, {
      status: 'not-found',
      markerType: null,
      measurement: null,
    }),
    createTestCornerRecord(shapes[0], 1),
  ];

  const { rows } = findTable(
    listSections(shapes, { cornerRecords }),
    'Boundary inspection: 1 of 4 found',
  );

  const expectedTime = expect.stringMatching(/^1[56] Jun 2026, \d\d:\d\d [A-Z]{3}/);
  expect(rows).toEqual([
    ['Corner 1', 'Found', 'Stone', '51.504891, -0.128292', '0.84 m (±2.5 m)', expectedTime],
    ['Corner 3', 'Not found', '–', '–', '–', expectedTime],
  ]);
});

test('names the corner in the caption of its photo', async () => {
  const shapes = await loadParcelShapes();
  const cornerRecords = [createTestCornerRecord(shapes[0], 2, { photoId: 'photo' })];
  const photos = [{ id: 'photo', url: 'photo.jpg', createdAt: REPORT_DATE }];

  const [block] = listBlocks(listSections(shapes, { cornerRecords, photos }), 'photos');

  expect(block.photos[0].caption).toBe('Photo 1 · 10000001 · Corner 2 · 15 Jun 2026');
});
