import { kml as convertKml } from '@tmcw/togeojson';
import { DOMParser } from '@xmldom/xmldom';
import fc from 'fast-check';
import { SaxesParser } from 'saxes';
import { expect, test } from 'vitest';
import { encodeFile } from '@/domain/export/file-encoder';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';
import { loadTestShapes } from '../../support/test-reports';

/** saxes throws for a document that is not well-formed, which xmldom would repair. */
function parseKml(kml) {
  new SaxesParser().write(kml).close();
  return new DOMParser().parseFromString(kml, 'text/xml');
}

test('writes one document with its name intact and both polygons, longitude first', async () => {
  const parcels = [
    await createTestParcel(),
    await createTestParcel({ ring: createRectangle(530_100, 180_000, 50) }),
  ];

  const document = parseKml(
    encodeFile(createKmlEncoder('Barn & Yard <Țară>'), await loadTestShapes({ parcels })),
  );

  const expectedGeometry = {
    type: 'Polygon',
    coordinates: [Array(5).fill([expect.closeTo(-0.127, 2), expect.closeTo(51.504, 2)])],
  };
  expect(document.getElementsByTagName('Document')).toHaveLength(1);
  expect(document.getElementsByTagName('name')[0].textContent).toBe('Barn & Yard <Țară>');
  expect(convertKml(document).features.map(({ geometry }) => geometry)).toEqual([
    expectedGeometry,
    expectedGeometry,
  ]);
});

test('holds the same holes, parts, lines and points as the GeoJSON', async () => {
  const parts = [
    [SQUARE_S, createRectangle(530_040, 180_040, 20)],
    [createRectangle(530_200, 180_000, 50)],
  ];
  const shapes = await loadTestShapes({
    parcels: [await createTestParcel({ parts })],
    drawings: [
      await createTestDrawingDraft({ closed: false }),
      await createTestDrawingDraft({ connected: false }),
    ],
  });
  const listCoordinates = ({ features }) =>
    features.map(
      ({ geometry }) => geometry.coordinates ?? geometry.geometries.map((part) => part.coordinates),
    );

  const kmlFeatures = convertKml(parseKml(encodeFile(createKmlEncoder('Farm'), shapes)));

  const geoJsonFeatures = JSON.parse(encodeFile(createGeoJsonEncoder('Farm'), shapes));
  expect(listCoordinates(kmlFeatures)).toEqual(listCoordinates(geoJsonFeatures));
});

test('writes a longitude next to the prime meridian without an exponent', async () => {
  const drawing = await createTestDrawingDraft({ points: [{ lat: 51.5, lon: 1e-7 }] });

  const kml = encodeFile(
    createKmlEncoder('Greenwich'),
    await loadTestShapes({ drawings: [drawing] }),
  );

  expect(kml).toContain('<coordinates>0.000000100,51.500000000</coordinates>');
});

test('stays well-formed for any name', async () => {
  const [shape] = await loadTestShapes({ parcels: [await createTestParcel()] });
  const fragment = fc.oneof(
    fc.string({ unit: 'binary-ascii' }),
    fc.constantFrom(']]>', '</name>', '\uffff'),
  );

  fc.assert(
    fc.property(fc.string({ unit: fragment }), (title) => {
      const document = parseKml(encodeFile(createKmlEncoder(title), [{ ...shape, title }]));

      expect(document.getElementsByTagName('Placemark')).toHaveLength(1);
    }),
  );
});
