import fc from 'fast-check';
import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { getEsriProjection } from '@/domain/formats/esri-projections';
import { closeRing } from '@/domain/geometry/positions';
import { drawingPointSchema } from '@/domain/project/entities';
import {
  createDxf,
  createDxfPolyline,
  createGml,
  createShapefile,
  importFile,
} from '../../support/import-files';
import { SQUARE_S } from '../../support/test-parcels';

const RUN_OPTIONS = { numRuns: 300 };

async function expectDrawingsOrTypedError(content) {
  const result = await importFile(content).catch((error) => error);
  if (result instanceof Error) {
    expect(result).toBeInstanceOf(AppError);
  } else {
    const points = result.drafts.flatMap((draft) => draft.points);
    expect(points.filter((point) => !drawingPointSchema.safeParse(point).success)).toEqual([]);
  }
}

function corruptBytes(sample) {
  return fc
    .array(fc.tuple(fc.nat(sample.length - 1), fc.nat(255)), { maxLength: 4 })
    .map((edits) => {
      const bytes = sample.slice();
      edits.forEach(([index, byte]) => bytes.set([byte], index));
      return bytes;
    });
}

function corruptShapefile(fileName) {
  const files = {
    ...createShapefile('fields'),
    'fields.prj': strToU8(getEsriProjection(2180)),
    'fields.cpg': strToU8('1250'),
  };
  return fc
    .oneof(corruptBytes(files[fileName]), fc.uint8Array({ size: 'medium' }))
    .map((bytes) => zipSync({ ...files, [fileName]: bytes }, { level: 0 }));
}

function createDxfArbitrary() {
  const typeArbitrary = fc.constantFrom(
    ...'LINE ARC CIRCLE POINT LWPOLYLINE POLYLINE VERTEX HATCH INSERT ATTRIB BLOCK'.split(' '),
  );
  const groupArbitrary = fc.tuple(
    fc.constantFrom(1, 2, 8, 10, 11, 20, 21, 30, 40, 41, 42, 50, 51, 70, 72, 73, 92, 230, 1001),
    fc.constantFrom(0, 1, 2, -1, 1e-300, 1e300, 530_000, 180_000, 'A', 'MERESTONE'),
  );
  const entityArbitrary = fc
    .tuple(typeArbitrary, fc.array(groupArbitrary))
    .map(([type, groups]) => `0 ${type} ${groups.flat().join(' ')} 10 530000 20 180000`);
  return fc.array(entityArbitrary).map((entities) => createDxf(entities));
}

it.each([
  ['arbitrary bytes', fc.uint8Array({ size: 'medium' })],
  ['arbitrary DXF groups', createDxfArbitrary()],
  ['a corrupted DXF file', corruptBytes(strToU8(createDxf([createDxfPolyline(SQUARE_S)])))],
  [
    'a corrupted GML file',
    corruptBytes(strToU8(createGml([closeRing(SQUARE_S).flat().join(' ')]))),
  ],
  ...['shp', 'dbf', 'prj', 'cpg'].map((extension) => [
    `a corrupted .${extension} file`,
    corruptShapefile(`fields.${extension}`),
  ]),
])('gives drawings or a typed error for %s', async (_description, contentArbitrary) => {
  await fc.assert(fc.asyncProperty(contentArbitrary, expectDrawingsOrTypedError), RUN_OPTIONS);
});
