import { spawn } from 'node:child_process';
import { Readable } from 'node:stream';
import { beforeAll, expect, it } from 'vitest';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { listShapeFeatures } from '@/domain/export/shape-features';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { computeTotalArea } from '@/domain/geometry/compute-total-area';
import { hasCrossingSides } from '@/domain/geometry/crossing-sides';
import { createParcelShape } from '@/domain/shape/shape';
import { splitBoundary } from '@/domain/split/split-boundary';
import { readTitleFile } from '../../../functions/src/cadastre/land-registry/read-title-file';
import { readGridFile } from '../../support/grid-files';
import { getReferencePath } from '../../support/reference-data';
import { createTestParcel } from '../../support/test-parcels';

const INSPIRE_IDS = ['54319041', '58886087', '62362440', '37321453'];

let titles;
beforeAll(async () => {
  const { stdout } = spawn('xz', ['-dc', getReferencePath('cadastre/GB/hmlr-lambeth-full.gml.xz')]);
  titles = await Readable.from(readTitleFile(stdout.setEncoding('utf8')))
    .filter(({ inspireId }) => INSPIRE_IDS.includes(inspireId))
    .toArray();
}, 120_000);

function createLambethParcel(inspireId) {
  const { geometry } = titles.find((title) => title.inspireId === inspireId);
  return createTestParcel({ inspireId, parts: geometry.coordinates });
}

it('totals the overlapping titles 54319041 and 58886087 as 21,110 m²', async () => {
  const parcels = await Promise.all(['54319041', '58886087'].map(createLambethParcel));
  expect(Math.round(computeTotalArea(parcels).areaM2)).toBe(21_110);
});

it('exports title 62362440 in degrees without crossing sides', async () => {
  const [{ geometry }] = listShapeFeatures(
    createParcelShape(await createLambethParcel('62362440'), null),
  );
  expect(hasCrossingSides(geometry.coordinates)).toBe(false);
});

it.each([70, 282, 372])(
  'halves title 37321453 from side %d into parts that all have an area',
  async (sideNumber) => {
    const { boundary, areaM2 } = createParcelShape(await createLambethParcel('37321453'), null);
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    const side = boundary.sides[sideNumber - 1];

    const { parts } = splitBoundary({ boundary, side, targetAreaM2: areaM2 / 2, converter });

    expect(
      parts.map((part) => measureDrawing({ ...part, closed: true }, converter).areaM2),
    ).toEqual(parts.map((part) => expect.closeTo(part.areaM2, 1)));
  },
);
