import { rewind } from '@turf/rewind';
import { expect, test } from 'vitest';
import { encodeFile } from '@/domain/export/file-encoder';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';
import { loadTestShapes } from '../../support/test-reports';

async function encodeFeatures(items) {
  return JSON.parse(encodeFile(createGeoJsonEncoder('"Farm"'), await loadTestShapes(items)))
    .features;
}

function createMultipartParcel() {
  const hole = createRectangle(530_040, 180_040, 20);
  return createTestParcel({ parts: [[SQUARE_S, hole], [createRectangle(530_200, 180_000, 50)]] });
}

test('keeps holes and parts', async () => {
  const [{ geometry }] = await encodeFeatures({ parcels: [await createMultipartParcel()] });

  expect(geometry.type).toBe('MultiPolygon');
  expect(geometry.coordinates.map((rings) => rings.map((ring) => ring.length))).toEqual([
    [5, 5],
    [5],
  ]);
});

test('winds rings as RFC 7946 requires', async () => {
  const [{ geometry }] = await encodeFeatures({ parcels: [await createMultipartParcel()] });

  expect(geometry).toEqual(rewind(geometry));
});

test('writes the attributes and the source notice of a parcel', async () => {
  const parcel = await createTestParcel({ registeredAreaM2: 10_600, locality: 'Țară' });

  const [{ properties }] = await encodeFeatures({ parcels: [parcel] });

  expect(properties).toMatchObject({
    parcel_id: '10000001',
    locality: 'Țară',
    area_m2: 10_000,
    registered_area_m2: 10_600,
    perimeter_m: 400,
    source: expect.stringContaining('Crown copyright'),
  });
});

test('writes each point of a point list with its name, longitude first, to 9 decimals', async () => {
  const points = [
    { lat: 51.5073510049, lon: -0.1277580051, name: 'Gate' },
    { lat: 51.5, lon: -0.1 },
  ];
  const drawing = await createTestDrawingDraft({ points, closed: false, connected: false });

  expect(await encodeFeatures({ drawings: [drawing] })).toMatchObject([
    {
      properties: { name: 'Gate' },
      geometry: { type: 'Point', coordinates: [-0.127758005, 51.507351005] },
    },
    { properties: { name: '2' }, geometry: { type: 'Point', coordinates: [-0.1, 51.5] } },
  ]);
});

test('writes open drawings and drawings whose sides cross as lines without an area', async () => {
  const drawings = [
    await createTestDrawingDraft({ closed: false }),
    await createTestDrawingDraft({ ring: [0, 1, 3, 2].map((index) => SQUARE_S[index]) }),
  ];

  const features = await encodeFeatures({ drawings });

  expect(
    features.map(({ geometry, properties }) => [
      geometry.type,
      geometry.coordinates.length,
      properties.area_m2,
    ]),
  ).toEqual([
    ['LineString', 4, undefined],
    ['LineString', 5, undefined],
  ]);
});
