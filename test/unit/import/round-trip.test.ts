import { zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { encodeFile } from '@/domain/export/file-encoder';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { loadShapes } from '@/domain/shape/load-shapes';
import { measureGeodesic } from '@/domain/geometry/geodesic';
import { encodeShapefiles } from '@/domain/export/shapefile-encoder';
import { getShapeName } from '@/domain/shape/shape';
import { runSteps } from '@/domain/steps';
import { importFile } from '../../support/import-files';
import { createTranslator } from '@/i18n/create-translator';
import { readGridFile } from '../../support/grid-files';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

const POINT_DETAILS = { name: '=SUM(A1)', heightM: -1.25, code: 'PEG', accuracyM: 0.02 };

async function createExportedShapes() {
  const snapshots = await Promise.all([
    createTestParcel({ holes: [createRectangle(530_040, 180_040, 20)] }),
    createTestParcel({
      inspireId: 'SK-1',
      countryCode: 'SK',
      sourceEpsgCode: 5514,
      ring: createRectangle(-443_000.123, -1_172_000.456, 50),
    }),
    createTestParcel({
      inspireId: 'RO-1',
      countryCode: 'RO',
      sourceEpsgCode: 3844,
      ring: createRectangle(587_000.123, 326_000.456, 50),
    }),
  ]);
  const drawings = await Promise.all([
    createTestDrawingDraft({ name: 'Paddock' }),
    createTestDrawingDraft({ name: 'Paddock', ring: createRectangle(530_200, 180_000, 10) }),
    createTestDrawingDraft({ name: 'Barn & Yard <Țară>', closed: false }),
    createTestDrawingDraft({
      name: 'Pegs',
      connected: false,
      points: [{ lat: 51.507351, lon: -0.127758, ...POINT_DETAILS }],
    }),
  ]);
  const parcels = snapshots.map((snapshot, index) => ({
    snapshot,
    id: snapshot.inspireId,
    name: index === 0 ? 'Łąka {north} 100%' : undefined,
  }));
  return loadShapes({ parcels, drawings }, createTranslator('en'), readGridFile);
}

function encodeCsv(coordinateSystem, hasDecimalComma = false) {
  return (shapes) => [encodeFile(createCsvEncoder({ coordinateSystem, hasDecimalComma }), shapes)];
}

function encodeShapefile(coordinateSystem) {
  return (shapes) => [
    zipSync(Object.fromEntries(runSteps(encodeShapefiles(shapes, coordinateSystem)))),
  ];
}

/** One file for each grid. */
function encodeDxf(shapes) {
  return [...new Set(shapes.map(({ grid }) => grid))].map((grid) => {
    const gridShapes = shapes.filter((shape) => shape.grid === grid);
    return encodeFile(createDxfEncoder(gridShapes), gridShapes);
  });
}

/** The drafts are in the order of the shapes, which a file with layers does not keep. */
async function exportAndImport(encodeFiles) {
  const shapes = await createExportedShapes();
  const results = await Promise.all(encodeFiles(shapes).map((content) => importFile(content)));
  const names = shapes.map(getShapeName);
  const drafts = results
    .flatMap((result) => result.drafts)
    .sort((first, second) => names.indexOf(first.name) - names.indexOf(second.name));
  return { shapes, drafts };
}

describe.each([
  ['KML', (shapes) => [encodeFile(createKmlEncoder('Farm'), shapes)]],
  ['GeoJSON', (shapes) => [encodeFile(createGeoJsonEncoder('Farm'), shapes)]],
  ['CSV in degrees', encodeCsv('wgs84')],
  ['CSV in grids', encodeCsv('national')],
  ['CSV with decimal commas', encodeCsv('national', true)],
  ['DXF', encodeDxf],
  ['Shapefile in degrees', encodeShapefile('wgs84')],
  ['Shapefile in grids', encodeShapefile('national')],
])('an exported %s file', (_name, encodeFiles) => {
  it('returns every corner within 0.01 m', async () => {
    const { shapes, drafts } = await exportAndImport(encodeFiles);
    shapes.forEach(({ boundary: { corners } }, index) => {
      const points = [drafts[index].points, ...drafts[index].holes].flat();
      const errorsM = corners.map((corner) =>
        Math.min(...points.map((point) => measureGeodesic(corner, point).lengthM)),
      );
      expect(points).toHaveLength(corners.length);
      expect(Math.max(...errorsM)).toBeLessThan(0.01);
    });
  });

  it('returns imported drawings with the same names', async () => {
    const { shapes, drafts } = await exportAndImport(encodeFiles);
    expect(drafts).toMatchObject(
      shapes.map((shape) => ({ kind: 'import', name: getShapeName(shape) })),
    );
  });

  it('returns the name, height, code and accuracy of a point', async () => {
    const { drafts } = await exportAndImport(encodeFiles);
    expect(drafts.at(-1).points).toMatchObject([POINT_DETAILS]);
  });

  it('returns each outline with its area, less its holes', async () => {
    const { shapes, drafts } = await exportAndImport(encodeFiles);
    expect(drafts.map(({ areaM2 }) => areaM2)).toEqual(
      shapes.map(({ areaM2 }) => areaM2 && expect.closeTo(areaM2, 0)),
    );
  });

  it('returns a line as a line and a point list as a point list', async () => {
    const { drafts } = await exportAndImport(encodeFiles);
    expect(drafts.slice(-2)).toMatchObject([
      { closed: false, connected: true },
      { connected: false },
    ]);
  });
});
