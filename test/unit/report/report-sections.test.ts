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
  createTestReportContext,
  loadTestReport,
  REPORT_DATE,
} from '../../support/test-reports';

async function loadParcelReport(parcelOptions, content) {
  return loadTestReport({ parcels: [await createTestParcel(parcelOptions)], ...content });
}

function listSections(report, { settings, options, ...overrides } = {}) {
  return [
    ...generateReportSections(
      { ...report, ...overrides },
      createTestReportContext(settings),
      options,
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
  const report = await loadTestReport({
    parcels: [await createTestParcel()],
    drawings: [await createTestDrawingDraft()],
  });
  const notes = [{ text: 'Hedge', updatedAt: REPORT_DATE }];
  const photos = [{ id: 'photo', url: 'photo.jpg', createdAt: REPORT_DATE }];

  const sections = listSections(report, { notes, photos });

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
    await loadTestReport({ parcels, drawings: [await createTestDrawingDraft()] }),
  );

  expect(summary.blocks[0].facts).toContainEqual({ label: 'Total area', value: '12,500 m²' });
});

test('shows a registered area beside the computed one', async () => {
  const [, section] = listSections(await loadParcelReport({ registeredAreaM2: 10_600 }));

  expect(section.blocks[0].facts.slice(0, 2)).toEqual([
    { label: 'Area', value: '10,000 m²' },
    { label: 'Registered area', value: '10,600 m²' },
  ]);
});

test('lists every corner and side of a crowded parcel on request', async () => {
  const sections = listSections(await loadParcelReport({ ring: densifyRing(SQUARE_S, 100) }), {
    options: { listsAllCorners: true },
  });

  expect(findTable(sections, 'Corners').rows).toHaveLength(400);
  expect(findTable(sections, 'Sides').rows.at(-1)).toEqual(['400–1', '1.00 m', '0.0°']);
});

test('writes coordinates with a decimal point in German', async () => {
  const [, section] = listSections(await loadParcelReport(), { settings: { language: 'de' } });

  expect(listBlocks([section], 'tables').at(-1).tables[0].rows[0]).toEqual([
    '1',
    '530000.00',
    '180100.00',
  ]);
});

test('writes Polish coordinates northing first and names the direction of each axis', async () => {
  const ring = createRectangle(637_000, 486_000, 100);

  const { columns, rows } = findTable(
    listSections(await loadParcelReport({ countryCode: 'PL', sourceEpsgCode: 2180, ring })),
    'Corners',
  );

  expect(columns.map(({ label }) => label)).toEqual(['No.', 'X (north)', 'Y (east)']);
  expect(rows[0]).toEqual(['1', '486100.00', '637000.00']);
});

test('states the accuracy of the Romanian conversion', async () => {
  const ring = createRectangle(500_000, 500_000, 100);

  const blocks = listBlocks(
    listSections(await loadParcelReport({ countryCode: 'RO', sourceEpsgCode: 3844, ring })),
    'tables',
  );

  expect(blocks.at(-1).footnote).toContain('up to 1.5 m');
});

test('includes the land data of the snapshot and credits its sources', async () => {
  const sections = listSections(await loadParcelReport({ landData: createTestLandData() }));

  expect(findTable(sections, 'Land data').rows.flat().join()).toMatch(/Flood zone 3/i);
  expect(sections.at(-1).blocks[0].text).toMatch(/Land data: .*Environment Agency/);
});

test('prints each mandatory notice once', async () => {
  const parcels = [await createTestParcel(), await createTestParcel({ inspireId: '10000002' })];

  const sources = listSections(await loadTestReport({ parcels })).at(-1);

  expect(sources.blocks[0].text.match(/permission of HM Land Registry/g)).toHaveLength(1);
});

test('never presents a drawing as cadastre data', async () => {
  const sections = listSections(
    await loadTestReport({ drawings: [await createTestDrawingDraft({ kind: 'import' })] }),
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
    await loadTestReport({ drawings: [await createTestDrawingDraft({ kind: 'walk', points })] }),
  );

  expect(sections[1].blocks[0].facts[0].value).toMatch(/^10,000 m² ±\s?\d+ m²$/);
  expect(findTable(sections, 'Corners').rows[0].at(-1)).toBe('±4 m');
});

test('tabulates the boundary inspection', async () => {
  const report = await loadParcelReport();
  const cornerRecords = [
    createTestCornerRecord(report.shapes[0], 3, {
      status: 'not-found',
      markerType: null,
      measurement: null,
    }),
    createTestCornerRecord(report.shapes[0], 1),
  ];

  const { rows } = findTable(
    listSections(report, { cornerRecords }),
    'Boundary inspection · Found: 1 · Not found: 1 · Not visited: 2',
  );

  const expectedTime = expect.stringMatching(/^1[56] Jun 2026, \d\d:\d\d [A-Z]{3}/);
  expect(rows).toEqual([
    ['Corner 1', 'Found', 'Stone', 'E 530000.00, N 180100.00', '0.84 m (±2.5 m)', expectedTime],
    ['Corner 3', 'Not found', '–', '–', '–', expectedTime],
  ]);
});

test('names the corner in the caption of its photo', async () => {
  const report = await loadParcelReport();
  const cornerRecords = [createTestCornerRecord(report.shapes[0], 2, { photoId: 'photo' })];
  const photos = [{ id: 'photo', url: 'photo.jpg', createdAt: REPORT_DATE }];

  const [block] = listBlocks(listSections(report, { cornerRecords, photos }), 'photos');

  expect(block.photos[0].caption).toBe('Photo 1 · 10000001 · Corner 2 · 15 Jun 2026');
});

test('writes recorded positions in degrees when WGS84 is chosen', async () => {
  const report = await loadParcelReport(
    {},
    { createCornerRecords: ([shape]) => [createTestCornerRecord(shape, 1)] },
  );

  const blocks = listBlocks(
    listSections(report, { settings: { coordDisplay: 'wgs84' } }),
    'tables',
  );

  expect(blocks.at(-1).tables[0].rows[0]).toContain('51.504891, -0.128292');
});

test('lists the main corners and sides of a crowded parcel', async () => {
  const sections = listSections(await loadParcelReport({ ring: densifyRing(SQUARE_S, 100) }));

  expect(findTable(sections, 'Corners').rows.map(([number]) => number)).toEqual([
    '1',
    '101',
    '201',
    '301',
  ]);
  expect(findTable(sections, 'Sides').rows.at(-1)).toEqual(['301–1', '100.00 m', '0.0°']);
});

test('heads the corners of a hole', async () => {
  const sections = listSections(
    await loadParcelReport({ holes: [createRectangle(530_040, 180_040, 20)] }),
  );

  expect(findTable(sections, 'Corners').rows[5]).toEqual({ kind: 'heading', cells: ['Hole 1'] });
});

test('says that land data which has not loaded is unavailable', async () => {
  expect(findTable(listSections(await loadParcelReport()), 'Land data').rows).toEqual([
    ['Land data', 'Unavailable'],
  ]);
});

test('lists the neighbours with their shared boundaries', async () => {
  const neighbour = {
    countryCode: 'GB',
    inspireId: '10000002',
    areaM2: 2500,
    sharedBoundary: { lengthM: 50, bearingDeg: 90 },
  };

  const sections = listSections(
    await loadParcelReport({ neighbourIds: ['10000002'], relatedParcels: [neighbour] }),
  );

  expect(findTable(sections, 'Neighbours').rows).toEqual([
    ['10000002', 'East, 50.0 m', '2,500 m²'],
  ]);
});

test('does not name a neighbour after a parcel with its ID in another country', async () => {
  const neighbour = { countryCode: 'GB', inspireId: '1737318', areaM2: 2500 };
  const parcels = [
    await createTestParcel({ neighbourIds: ['1737318'], relatedParcels: [neighbour] }),
    await createTestParcel({
      countryCode: 'IE',
      sourceEpsgCode: 2157,
      ring: createRectangle(715_000, 733_000, 100),
      inspireId: '1737318',
      name: 'Dublin yard',
    }),
  ];

  const sections = listSections(await loadTestReport({ parcels }));

  expect(findTable(sections, 'Neighbours').rows).toEqual([['1737318', '', '2,500 m²']]);
});

test('gives distant parcels a plan for each site', async () => {
  const parcels = await Promise.all(
    [530_000, 530_100, 330_000].map((west) =>
      createTestParcel({ ring: createRectangle(west, 180_000, 100) }),
    ),
  );

  const [summary] = listSections(await loadTestReport({ parcels }));

  expect(listBlocks([summary], 'plan').map(({ figure }) => figure.subjects.length)).toEqual([2, 1]);
});

test('lists all points in one table, with their accuracy', async () => {
  const positions = await convertGridPositions([
    [530_010, 180_000],
    [530_020, 180_030],
  ]);
  const createPoint = async (name, pointType, point) => ({
    ...(await createTestDrawingDraft({ kind: 'point', name, points: [point], connected: false })),
    pointType,
  });
  const drawings = [
    await createPoint('Road gate', 'gate', { ...positions[0], accuracyM: 4 }),
    await createPoint('Oak', 'tree', positions[1]),
  ];

  const sections = listSections(await loadTestReport({ drawings }));

  expect(sections.map(({ heading }) => heading)).toEqual(['Farm North', 'Points', 'Sources']);
  expect(findTable(sections, '2 points').rows).toEqual([
    ['1', 'Road gate', 'Gate', 'E 530010.00, N 180000.00', '±4 m'],
    ['2', 'Oak', 'Tree', 'E 530020.00, N 180030.00', '–'],
  ]);
});

test('reports the offsets and areas of a compared fence', async () => {
  const points = await convertGridPositions([
    [530_010, 180_002],
    [530_090, 179_999],
  ]);
  const fence = await createTestDrawingDraft({ name: 'Fence', points, closed: false });
  const drawings = [{ ...fence, comparedParcels: [{ countryCode: 'GB', inspireId: '10000001' }] }];

  const sections = listSections(await loadParcelReport({}, { drawings })).filter(
    ({ heading }) => heading === 'Fence – 10000001',
  );

  expect(findTable(sections, 'Corners').rows.map((cells) => cells[1])).toEqual([
    '2.00 m inside',
    '1.00 m outside',
  ]);
  expect(listBlocks(sections, 'plan')[0].figure.legend).toMatchObject([
    { value: '53.3 m²' },
    { value: '13.3 m²' },
  ]);
});
