import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { encodeFile } from '@/domain/export/file-encoder';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';
import { loadTestShapes, OFFSHORE_POINTS } from '../../support/test-reports';

async function encodeCsv(items, options = {}) {
  const encoder = createCsvEncoder({
    coordinateSystem: 'national',
    hasDecimalComma: false,
    ...options,
  });
  return encodeFile(encoder, await loadTestShapes(items));
}

function parseRows(csv) {
  return parse(csv, { bom: true, columns: true });
}

function createNamedPoint(name) {
  const points = [{ lat: 51.507351, lon: -0.127758, name }];
  return createTestDrawingDraft({ kind: 'import', name, points, closed: false, connected: false });
}

test('writes one row for each corner with its grid coordinates and EPSG code', async () => {
  const csv = await encodeCsv({
    parcels: [await createTestParcel({ inspireId: '141201_1.0001.12/3' })],
  });

  expect(
    parseRows(csv).map((row) => [row.parcel_id, row.corner, row.easting, row.northing, row.epsg]),
  ).toEqual([
    ['141201_1.0001.12/3', '1', '530000.000', '180100.000', '27700'],
    ['141201_1.0001.12/3', '2', '530100.000', '180100.000', '27700'],
    ['141201_1.0001.12/3', '3', '530100.000', '180000.000', '27700'],
    ['141201_1.0001.12/3', '4', '530000.000', '180000.000', '27700'],
  ]);
});

test('continues the corner numbers through a hole and gives the hole its own ring', async () => {
  const parcel = await createTestParcel({ holes: [createRectangle(530_040, 180_040, 20)] });

  const rows = parseRows(await encodeCsv({ parcels: [parcel] }));

  expect(rows.map(({ corner, ring }) => `${corner}/${ring}`).join(' ')).toBe(
    '1/1 2/1 3/1 4/1 5/2 6/2 7/2 8/2',
  );
});

test.each(['=SUM(A1)', '+1+1', '-1+1', '@SUM(A1)', ' =1+1', '=1\n+1'])(
  'keeps the name %j as text and the longitude as a number',
  async (name) => {
    const csv = await encodeCsv(
      { drawings: [await createNamedPoint(name)] },
      { coordinateSystem: 'wgs84' },
    );

    expect(parseRows(csv)).toMatchObject([
      { drawing: `'${name}`, point_name: `'${name}`, longitude: '-0.12775800', epsg: '4326' },
    ]);
  },
);

test('keeps a name with separators, quotes and a line break in one cell', async () => {
  const name = 'Gate, "north";\nȚară';

  const rows = parseRows(await encodeCsv({ drawings: [await createNamedPoint(name)] }));

  expect(rows).toMatchObject([{ point_name: name }]);
});

test('writes decimal commas and semicolons on request', async () => {
  const options = { coordinateSystem: 'wgs84', hasDecimalComma: true };

  const csv = await encodeCsv({ drawings: [await createNamedPoint('Gate')] }, options);

  expect(csv).toContain(';51,50735100;-0,12775800;');
});

test('names the shape that has no grid coordinates', async () => {
  const drawing = await createTestDrawingDraft({ name: 'Reef', points: OFFSHORE_POINTS });

  await expect(encodeCsv({ drawings: [drawing] })).rejects.toMatchObject({
    code: 'export-grid-missing',
    details: { name: 'Reef' },
  });
});
