import { parse } from 'csv-parse/sync';
import DxfParser from 'dxf-parser';
import { describe, expect, it } from 'vitest';
import { attachCornerFindings } from '@/domain/export/corner-findings';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { encodeFile } from '@/domain/export/file-encoder';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { encodeShapefiles } from '@/domain/export/shapefile-encoder';
import { openDbf } from '@/domain/import/read-dbf';
import { loadShapes } from '@/domain/shape/load-shapes';
import { runSteps } from '@/domain/steps';
import { createTranslator } from '@/i18n/create-translator';
import { readGridFile } from '../../support/grid-files';
import {
  convertGridPositions,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const LOT = { name: 'Lot 2', colorIndex: 1 };

/** A named parcel whose corner 1 was found 0.3 m east and 0.4 m south, and a gate. */
async function createShapes(parcelName = 'Top Field') {
  const [corner1, corner2, measured] = await convertGridPositions([
    [530_000, 180_100],
    [530_100, 180_100],
    [530_000.3, 180_099.6],
  ]);
  const record = {
    itemId: 'item-1',
    cornerNumber: 1,
    cornerPosition: corner1,
    markerType: null,
    measurement: null,
  };
  const records = [
    { ...record, status: 'not-found', recordedAt: 1 },
    { ...record, status: 'found', recordedAt: 2, measurement: { ...measured, accuracyM: 0.05 } },
    { ...record, status: 'not-found', recordedAt: 3, cornerNumber: 2, cornerPosition: corner2 },
  ];
  const parcel = { id: 'item-1', name: parcelName, lot: LOT, snapshot: await createTestParcel() };
  const gate = await createTestDrawingDraft({
    kind: 'point',
    name: 'North gate',
    connected: false,
    points: [{ ...corner2, accuracyM: 3.5 }],
  });
  const sources = {
    parcels: [parcel],
    drawings: [{ ...gate, id: 'item-2', pointType: 'gate', lot: LOT }],
  };
  return attachCornerFindings(
    await loadShapes(sources, createTranslator('en'), readGridFile),
    records,
    readGridFile,
  );
}

describe('CSV', async () => {
  const encoder = createCsvEncoder({ coordinateSystem: 'national', hasDecimalComma: false });
  const rows = parse(encodeFile(encoder, await createShapes()), { bom: true, columns: true });

  it('keeps its first columns', () => {
    expect(Object.keys(rows[0]).slice(0, 9).join()).toBe(
      'parcel_id,corner,easting,northing,epsg,ring,drawing,point_name,ring_type',
    );
  });

  it('has one row for each corner, with its newest finding', () => {
    expect(rows.map(({ finding }) => finding)).toEqual(['found', 'not-found', '', '', '']);
  });

  it('has the measured position and its offsets', () => {
    expect(rows[0]).toMatchObject({
      measured_easting: '530000.300',
      measured_northing: '180099.600',
      offset_east_m: '0.300',
      offset_north_m: '-0.400',
      measured_accuracy_m: '0.050',
    });
  });

  it('has the name and lot of a parcel', () => {
    expect(rows[0]).toMatchObject({
      parcel_id: '10000001',
      parcel_name: 'Top Field',
      lot: 'Lot 2',
    });
  });

  it('has a point with its type and accuracy', () => {
    expect(rows[4]).toMatchObject({
      drawing: 'North gate',
      point_type: 'gate',
      accuracy_m: '3.500',
    });
  });
});

it('writes the parcel, its corner records and the point as GeoJSON features', async () => {
  const { features } = JSON.parse(encodeFile(createGeoJsonEncoder('Farm'), await createShapes()));
  expect(features.map(({ properties }) => properties)).toMatchObject([
    { name: 'Top Field', parcel_id: '10000001', lot: 'Lot 2' },
    {
      corner: 1,
      finding: 'found',
      position: 'measured',
      offset_east_m: 0.3,
      offset_north_m: -0.4,
      accuracy_m: 0.05,
    },
    { corner: 2, finding: 'not-found', position: 'corner' },
    { name: 'North gate', lot: 'Lot 2', point_type: 'gate', accuracy_m: 3.5 },
  ]);
});

it('writes the offsets of a corner record as KML data', async () => {
  expect(encodeFile(createKmlEncoder('Farm'), await createShapes())).toContain(
    '<Data name="offset_north_m"><value>-0.4</value></Data>',
  );
});

it.each([
  ['NAMES', ['Top Field', 'Lot 2', 'Lot 2']],
  ['POINTS', [String.raw`\U+00B13.50 m`]],
  ['CORNER_RECORDS', ['found', String.raw`dE 0.30 dN -0.40 \U+00B10.05 m`, 'not-found']],
])('labels the DXF layer %s', async (layerName, expectedTexts) => {
  const shapes = await createShapes();
  const { entities } = new DxfParser().parseSync(encodeFile(createDxfEncoder(shapes), shapes));
  expect(
    entities.filter(({ layer }) => layer === layerName).flatMap(({ text }) => text ?? []),
  ).toEqual(expectedTexts);
});

describe('a Shapefile', () => {
  async function readFirstRecord(fileName, parcelName) {
    const files = runSteps(encodeShapefiles(await createShapes(parcelName), 'national'));
    return openDbf(files.get(fileName), 'utf-8').readRecord(0);
  }

  it.each([
    ['outlines.dbf', { ID: '10000001', NAME: 'Top Field', LOT: 'Lot 2', AREA_M2: '10000' }],
    ['points.dbf', { NAME: 'North gate', POINT_TYPE: 'gate', ACCURACY_M: '3.5' }],
    [
      'corner_records.dbf',
      { CORNER: '1', FINDING: 'found', OFFSET_E_M: '0.3', OFFSET_N_M: '-0.4' },
    ],
  ])('has its attributes in %s', async (fileName, expectedRecord) => {
    expect(await readFirstRecord(fileName)).toMatchObject(expectedRecord);
  });

  it('ends a text of over 254 bytes with an ellipsis after a whole character', async () => {
    expect((await readFirstRecord('outlines.dbf', '🌳'.repeat(70))).NAME).toBe(
      `${'🌳'.repeat(62)}…`,
    );
  });
});
