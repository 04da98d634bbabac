import DxfParser from 'dxf-parser';
import { expect, test } from 'vitest';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { encodeMTextLines } from '@/domain/formats/dxf-text';
import { encodeFile } from '@/domain/export/file-encoder';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';
import { loadTestShapes } from '../../support/test-reports';

async function encodeDxf(items) {
  const shapes = await loadTestShapes(items);
  return new DxfParser().parseSync(encodeFile(createDxfEncoder(shapes), shapes));
}

function listEntities({ entities }, layer, type) {
  return entities.filter((entity) => entity.layer === layer && entity.type === type);
}

function listTexts(dxf, layer) {
  return listEntities(dxf, layer, 'MTEXT').map(({ text }) => text);
}

test('writes one closed polyline for each ring in grid metres', async () => {
  const parcel = await createTestParcel({ holes: [createRectangle(530_040, 180_040, 20)] });

  const polylines = listEntities(
    await encodeDxf({ parcels: [parcel] }),
    'BOUNDARIES',
    'LWPOLYLINE',
  );

  expect(polylines.map(({ shape: isClosed }) => isClosed)).toEqual([true, true]);
  expect(polylines.map(({ vertices }) => vertices.map(({ x, y }) => [x, y]).reverse())).toEqual([
    SQUARE_S,
    createRectangle(530_040, 180_040, 20),
  ]);
});

test('uses fixed layer names and writes the full parcel ID as text', async () => {
  const dxf = await encodeDxf({
    parcels: [await createTestParcel({ inspireId: '141201_1.0001.12/3' })],
  });

  expect(Object.keys(dxf.tables.layer.layers)).toEqual([
    '0',
    'BOUNDARIES',
    'CORNER_POINTS',
    'CORNER_NUMBERS',
    'SIDE_LENGTHS',
    'PARCEL_IDS',
    'DRAWINGS',
    'ATTRIBUTION',
    'NAMES',
    'POINTS',
    'CORNER_RECORDS',
  ]);
  expect(listTexts(dxf, 'PARCEL_IDS')).toEqual(['141201_1.0001.12/3']);
});

test('writes a point, a number and a side length for every corner', async () => {
  const dxf = await encodeDxf({
    parcels: [await createTestParcel({ ring: densifyRing(SQUARE_S, 100) })],
  });

  expect(listEntities(dxf, 'CORNER_POINTS', 'POINT')).toHaveLength(400);
  expect(listTexts(dxf, 'CORNER_NUMBERS')).toEqual(
    Array.from({ length: 400 }, (_value, index) => String(index + 1)),
  );
  expect(listTexts(dxf, 'SIDE_LENGTHS')).toEqual(Array(400).fill('1.00'));
});

test('leaves an open drawing open and a point list unconnected', async () => {
  const drawings = [
    await createTestDrawingDraft({ closed: false }),
    await createTestDrawingDraft({ connected: false }),
  ];

  const polylines = listEntities(await encodeDxf({ drawings }), 'DRAWINGS', 'LWPOLYLINE');

  expect(polylines.map(({ shape: isClosed }) => isClosed)).toEqual([false]);
});

test('escapes diacritics, formatting codes and line breaks in a name', async () => {
  const dxf = await encodeDxf({
    drawings: [await createTestDrawingDraft({ name: 'Țară\n{\\P} %%d' })],
  });

  expect(listTexts(dxf, 'DRAWINGS')).toEqual([
    String.raw`\U+021Aar\U+0103 \{\\P\} \U+0025\U+0025d`,
  ]);
});

test('splits long text into lines that fit an MTEXT group without dropping any', () => {
  const lines = encodeMTextLines('Ț'.repeat(80));

  expect(lines.join('')).toBe(String.raw`\U+021A`.repeat(80));
  expect(Math.max(...lines.map((line) => line.length))).toBeLessThanOrEqual(250);
});
