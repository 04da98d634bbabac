import DxfParser from 'dxf-parser';
import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { createCsvEncoder } from '@/domain/export/csv-encoder';
import { createDxfEncoder } from '@/domain/export/dxf-encoder';
import { encodeFile } from '@/domain/export/file-encoder';
import { createGeoJsonEncoder } from '@/domain/export/geojson-encoder';
import { createKmlEncoder } from '@/domain/export/kml-encoder';
import { loadShapes } from '@/domain/shape/load-shapes';
import { measureGeodesic } from '@/domain/geometry/geodesic';
import { createImportDrafts } from '@/domain/import/create-import-drafts';
import { readImportFile } from '@/domain/import/read-import-file';
import { createTranslator } from '@/i18n/create-translator';
import { readGridFile } from '../../support/grid-files';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';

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
      points: [{ lat: 51.507351, lon: -0.127758, name: '=SUM(A1)' }],
    }),
  ]);
  const parcels = snapshots.map((snapshot) => ({ snapshot }));
  return loadShapes({ parcels, drawings }, createTranslator('en'), readGridFile);
}

async function exportAndImport(encoder) {
  const shapes = await createExportedShapes();
  const [reading] = readImportFile(strToU8(encodeFile(encoder, shapes)), 'GB');
  const options = { defaultName: 'File', preferredGrid: null, pointListType: 'points' };
  return { shapes, drafts: await createImportDrafts(reading.shapes, options, readGridFile) };
}

describe.each([
  ['KML', createKmlEncoder('Farm')],
  ['GeoJSON', createGeoJsonEncoder('Farm')],
  ['CSV in degrees', createCsvEncoder({ coordinateSystem: 'wgs84', hasDecimalComma: false })],
  ['CSV in grids', createCsvEncoder({ coordinateSystem: 'national', hasDecimalComma: false })],
  [
    'CSV with decimal commas',
    createCsvEncoder({ coordinateSystem: 'national', hasDecimalComma: true }),
  ],
])('an exported %s file', (_name, encoder) => {
  it('returns every corner within 0.01 m', async () => {
    const { shapes, drafts } = await exportAndImport(encoder);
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
    const { shapes, drafts } = await exportAndImport(encoder);
    expect(drafts).toMatchObject(shapes.map(({ title }) => ({ kind: 'import', name: title })));
    expect(drafts.at(-1).points[0].name).toBe('=SUM(A1)');
  });

  it('returns each outline with its area, less its holes', async () => {
    const { shapes, drafts } = await exportAndImport(encoder);
    expect(drafts.map(({ areaM2 }) => areaM2)).toEqual(
      shapes.map(({ areaM2 }) => areaM2 && expect.closeTo(areaM2, 0)),
    );
  });

  it('returns a line as a line and a point list as a point list', async () => {
    const { drafts } = await exportAndImport(encoder);
    expect(drafts.slice(-2)).toMatchObject([
      { closed: false, connected: true },
      { connected: false },
    ]);
  });
});

describe('an exported DXF file', () => {
  async function exportDxf() {
    const shapes = (await createExportedShapes()).filter(
      ({ boundary }) => boundary.epsgCode === 27700,
    );
    return { shapes, text: encodeFile(createDxfEncoder(shapes), shapes) };
  }

  it('returns every vertex within 0.01 m to a DXF parser', async () => {
    const { shapes, text } = await exportDxf();
    const { entities } = new DxfParser().parseSync(text);
    const vertices = entities.flatMap((entity) => entity.vertices ?? []);
    const corners = shapes.flatMap(({ boundary }) =>
      boundary.sides.length > 0 ? boundary.corners : [],
    );
    expect(vertices.map(({ x, y }) => [x, y])).toEqual(
      corners.map(({ gridPoint }) => [
        expect.closeTo(gridPoint.easting, 2),
        expect.closeTo(gridPoint.northing, 2),
      ]),
    );
  });

  it('is refused by the import as an unsupported format', async () => {
    const { text } = await exportDxf();
    expect(() => readImportFile(strToU8(text), 'GB')).toThrow(
      expect.objectContaining({ code: 'import-format-unsupported' }),
    );
  });
});
