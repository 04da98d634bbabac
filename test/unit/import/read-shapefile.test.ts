import { strToU8, zipSync } from 'fflate';
import { expect, it } from 'vitest';
import { getEsriProjection } from '@/domain/formats/esri-projections';
import { createShapefile, importFile } from '../../support/import-files';
import { createRectangle, SQUARE_S } from '../../support/test-parcels';

const HOLE = createRectangle(530_040, 180_040, 20);
const POLISH_NAME_BYTES = Buffer.from('\xa3\xb9ka', 'latin1');

async function importNames(files, options) {
  return (await importFile(zipSync(files), options)).drafts.map(({ name }) => name);
}

it('sorts rings into holes and parts whatever their winding and order', async () => {
  const rings = [
    HOLE,
    SQUARE_S,
    createRectangle(530_045, 180_045, 10),
    createRectangle(530_200, 180_000, 50),
  ];
  const { drafts } = await importFile(zipSync(createShapefile('fields', { rings })));
  expect(drafts.map(({ areaM2 }) => Math.round(areaM2))).toEqual([9600, 100, 2500]);
});

it('reads the selected layer of a subdirectory, and no macOS metadata', async () => {
  const files = {
    ...createShapefile('Farm/2026/fields'),
    ...createShapefile('Farm/2026/woods', { nameBytes: strToU8('Copse') }),
    '__MACOSX/Farm/2026/._fields.shp': strToU8('metadata'),
  };
  expect(await importNames(files, { layerNames: ['woods'] })).toEqual(['Copse']);
});

it('names shapes by the chosen attribute', async () => {
  expect(await importNames(createShapefile('fields'), { nameAttribute: 'CROP' })).toEqual([
    'Wheat',
  ]);
});

it('takes the CRS from the .prj file in any selected country', async () => {
  const files = { ...createShapefile('fields'), 'FIELDS.PRJ': strToU8(getEsriProjection(2180)) };
  expect((await importFile(zipSync(files))).shapes[0].grids).toMatchObject([{ epsgCode: 2180 }]);
});

it.each(['1250', 'ANSI 1250', 'windows-1250', 'CP1250\r\n'])(
  'decodes names with the code page %j',
  async (codePage) => {
    const files = {
      ...createShapefile('fields', { nameBytes: POLISH_NAME_BYTES }),
      'fields.cpg': strToU8(codePage),
    };
    expect(await importNames(files)).toEqual(['Łąka']);
  },
);

it('refuses a name in an undeclared encoding', async () => {
  const files = createShapefile('fields', { nameBytes: POLISH_NAME_BYTES });
  await expect(importNames(files)).rejects.toMatchObject({ code: 'import-encoding-unsupported' });
});

it('accepts an undeclared encoding in an attribute that is not the name', async () => {
  const files = createShapefile('fields', { nameBytes: POLISH_NAME_BYTES });
  expect(await importNames(files, { nameAttribute: 'CROP' })).toEqual(['Wheat']);
});

it.each(['fields.shp', 'fields.dbf'])('refuses a truncated %s', async (fileName) => {
  const files = createShapefile('fields');
  files[fileName] = files[fileName].slice(0, -8);
  await expect(importNames(files)).rejects.toMatchObject({ code: 'file-damaged' });
});
