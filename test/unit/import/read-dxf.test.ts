import { strToU8 } from 'fflate';
import { describe, expect, it } from 'vitest';
import { parseImportFile } from '@/domain/import/parse-import-file';
import { summarizeLayers } from '@/domain/import/summarize-layers';
import { runSteps } from '@/domain/steps';
import { createDxf, createDxfPolyline, importFile } from '../../support/import-files';
import { createRectangle, SQUARE_S } from '../../support/test-parcels';

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE_S;
/** Square S with a semicircle on its east side. */
const ROUNDED_AREA_M2 = 10_000 + (Math.PI * 50 ** 2) / 2;

const createHeader = (variables) => `0 SECTION 2 HEADER ${variables} 0 ENDSEC`;
const createBlocks = (name, entity) =>
  `0 SECTION 2 BLOCKS 0 BLOCK 2 ${name} 10 0 20 0 ${entity} 0 ENDBLK 0 ENDSEC`;
const encodeEnds = ([x, y], [endX, endY]) => `10 ${x} 20 ${y} 11 ${endX} 21 ${endY}`;
const createLine = (from, to) => `0 LINE 8 Fence ${encodeEnds(from, to)}`;
const createHatch = (paths) =>
  `0 HATCH 10 0 20 0 91 ${paths.length} ${paths.join(' ')} 75 0 98 1 10 530001 20 180001`;
const createHatchPath = (ring) =>
  `92 2 72 0 73 1 93 4 ${ring.map(([x, y]) => `10 ${x} 20 ${y}`).join(' ')} 97 0`;

async function expectOneOutline(text, expectedAreaM2) {
  const { drafts } = await importFile(text);
  expect(drafts.map(({ areaM2 }) => areaM2 / expectedAreaM2)).toEqual([expect.closeTo(1, 4)]);
}

describe('an outline', () => {
  const straightSides = [
    [NORTH_EAST, NORTH_WEST],
    [SOUTH_WEST, SOUTH_EAST],
    [SOUTH_WEST, NORTH_WEST],
  ];
  const straightEdges = straightSides.map((side) => `72 1 ${encodeEnds(...side)}`).join(' ');
  const semicircle = '10 530100 20 180050 40 50 50 270 51 90';

  it.each([
    ['a closed polyline', [createDxfPolyline(SQUARE_S)], 10_000],
    [
      'a polyline that returns to its start',
      [createDxfPolyline([...SQUARE_S, SOUTH_WEST], { isClosed: false })],
      10_000,
    ],
    [
      'a polyline with vertex identifiers',
      [createDxfPolyline(SQUARE_S).replaceAll('42 0', '91 7')],
      10_000,
    ],
    [
      'an old-style polyline',
      [
        '0 POLYLINE 70 1 10 0 20 0',
        ...SQUARE_S.map(([x, y]) => `0 VERTEX 10 ${x} 20 ${y}`),
        '0 SEQEND',
      ],
      10_000,
    ],
    [
      'a bulge',
      [createDxfPolyline([SOUTH_WEST, [...SOUTH_EAST, 1], NORTH_EAST, NORTH_WEST])],
      ROUNDED_AREA_M2,
    ],
    [
      'lines and an arc in any order',
      [...straightSides.map((side) => createLine(...side)), `0 ARC 8 Fence ${semicircle}`],
      ROUNDED_AREA_M2,
    ],
    [
      'a polyline that a hatch fills',
      [createDxfPolyline(SQUARE_S), createHatch([createHatchPath(SQUARE_S.toReversed())])],
      10_000,
    ],
    ['a circle', ['0 CIRCLE 10 530000 20 180000 40 500'], Math.PI * 500 ** 2],
    [
      'a hatch with an island',
      [createHatch([createRectangle(530_040, 180_040, 20), SQUARE_S].map(createHatchPath))],
      9600,
    ],
    [
      'a hatch of edges',
      [createHatch([`92 1 93 4 ${straightEdges} 72 2 ${semicircle} 73 1`])],
      ROUNDED_AREA_M2,
    ],
    [
      'a hatch with a clockwise arc',
      [createHatch([`92 1 93 4 ${straightEdges} 72 2 ${semicircle} 73 0`])],
      ROUNDED_AREA_M2,
    ],
  ])('is read from %s', async (_description, entities, expectedAreaM2) => {
    await expectOneOutline(createDxf(entities), expectedAreaM2);
  });

  it('is read from a drawing in millimetres', async () => {
    const polyline = createDxfPolyline(SQUARE_S.map(([x, y]) => [1000 * x, 1000 * y]));
    await expectOneOutline(createDxf([polyline], createHeader('9 $INSUNITS 70 4')), 10_000);
  });

  it('stays in metres when only the header says millimetres', async () => {
    await expectOneOutline(
      createDxf([createDxfPolyline(SQUARE_S)], createHeader('9 $INSUNITS 70 4')),
      10_000,
    );
  });

  it('is mirrored back when its plane faces down', async () => {
    const polyline = createDxfPolyline(SQUARE_S.map(([x, y]) => [-x, y]));
    await expectOneOutline(createDxf([`${polyline} 210 0 220 0 230 -1`]), 10_000);
  });
});

it.each([
  ['a line', `${createLine(SOUTH_WEST, SOUTH_EAST)} 30 12.5 31 13.5`, [12.5, 13.5]],
  [
    'a 3D polyline',
    '0 POLYLINE 70 8 0 VERTEX 10 530000 20 180000 30 12.5 0 VERTEX 10 530100 20 180000 30 13.5 0 SEQEND',
    [12.5, 13.5],
  ],
  [
    'a contour',
    `${createDxfPolyline([SOUTH_WEST, SOUTH_EAST], { isClosed: false })} 38 95`,
    [95, 95],
  ],
  ['a point in millimetres', '0 POINT 10 530000000 20 180000000 30 31250', [31.25]],
])('keeps the heights of %s', async (_description, entity, expectedHeightsM) => {
  const { drafts } = await importFile(createDxf([entity]));
  expect(drafts[0].points.map(({ heightM }) => heightM)).toEqual(expectedHeightsM);
});

it('reads one line of 2 km without a unit in metres', async () => {
  const { shapes } = await importFile(createDxf([createLine(SOUTH_WEST, [532_000, 180_000])]));
  expect(shapes[0].points[1].easting).toBe(532_000);
});

it('does not join lines where three meet', async () => {
  const lines = [SOUTH_EAST, NORTH_EAST, NORTH_WEST].map((end) => createLine(SOUTH_WEST, end));
  const { drafts } = await importFile(createDxf(lines));
  expect(drafts.map(({ name }) => name)).toEqual(['Fence 1', 'Fence 2', 'Fence 3']);
});

describe('a block insertion', () => {
  it('is a point named by its first attribute', async () => {
    const insert = '0 INSERT 2 PEG 10 530000 20 180000 30 94.2 0 ATTRIB 1 1001 2 NUMBER 0 SEQEND';
    expect((await importFile(createDxf([insert]))).shapes[0].points).toEqual([
      { easting: 530_000, northing: 180_000, heightM: 94.2, name: '1001', code: 'PEG' },
    ]);
  });

  it('places the geometry of a block that is larger than a symbol', async () => {
    const blocks = createBlocks('PLOT', createDxfPolyline(createRectangle(0, 0, 50)));
    const insert = '0 INSERT 2 PLOT 10 530100 20 180000 41 2 42 2 50 90';
    const { shapes } = await importFile(createDxf([insert], blocks));
    expect(shapes[0].points[2]).toEqual({ easting: 530_000, northing: 180_100 });
  });

  it('is a point for a symbol of 1 m in a drawing in millimetres', async () => {
    const blocks = createBlocks('TREE', '0 CIRCLE 10 0 20 0 40 500');
    const { shapes } = await importFile(
      createDxf(['0 INSERT 2 TREE 10 530000000 20 180000000'], blocks),
    );
    expect(shapes[0].points).toEqual([{ easting: 530_000, northing: 180_000, code: 'TREE' }]);
  });

  it('ends for a block that inserts itself', async () => {
    const text = createDxf(
      ['0 INSERT 2 A 10 530000 20 180000'],
      createBlocks('A', '0 INSERT 2 A 10 1 20 1'),
    );
    expect((await importFile(text)).drafts).toHaveLength(1);
  });
});

describe('layers', () => {
  const crowdedText = createDxf([
    createDxfPolyline(SQUARE_S, { layerName: 'Parcel' }),
    '0 TEXT 8 Labels 10 530000 20 180000 1 Farm',
    ...Array.from({ length: 501 }, (_value, index) =>
      createLine([530_000 + index, 180_000], [530_000 + index, 180_001]),
    ),
  ]);

  it('are listed with their counts', () => {
    expect(summarizeLayers(runSteps(parseImportFile(strToU8(crowdedText))).layers)).toMatchObject([
      { name: 'Fence', outlineCount: 0, lineCount: 501 },
      { name: 'Parcel', outlineCount: 1, lineCount: 0 },
    ]);
  });

  it('are refused together when they exceed a limit', async () => {
    await expect(importFile(crowdedText)).rejects.toMatchObject({ code: 'import-too-many-shapes' });
  });

  it('count towards the limits only when selected', async () => {
    expect((await importFile(crowdedText, { layerNames: ['Parcel'] })).drafts).toMatchObject([
      { name: 'Parcel' },
    ]);
  });

  it.each([
    ['the code page before AutoCAD 2007', 'AC1018', 'Dzia\xb3ka', 'latin1'],
    ['UTF-8 from then on', 'AC1021', 'Działka', 'utf8'],
    ['a Unicode escape', 'AC1015', String.raw`Dzia\U+0142ka`, 'ascii'],
  ])('have names in %s', async (_description, version, layerName, encoding) => {
    const header = createHeader(`9 $ACADVER 1 ${version} 9 $DWGCODEPAGE 3 ANSI_1250`);
    const text = createDxf([createDxfPolyline(SQUARE_S, { layerName })], header);
    expect((await importFile(Buffer.from(text, encoding))).drafts[0].name).toBe('Działka');
  });
});

it.each([
  ['a spline as skipped', '0 SPLINE 10 530000 20 180000', { skippedFeatureCount: 1 }],
  ['a legend at the origin as outside', '0 POINT 10 5 20 5', { outsideFeatureCount: 1 }],
  [
    'nothing for paper space',
    '0 POINT 67 1 10 5 20 5',
    { skippedFeatureCount: 0, outsideFeatureCount: 0 },
  ],
])('counts %s', async (_description, entity, expectedCounts) => {
  const text = createDxf([createDxfPolyline(SQUARE_S), entity]);
  expect(await importFile(text)).toMatchObject({ drafts: [{ closed: true }], ...expectedCounts });
});

it.each([
  [
    'local coordinates',
    createDxf([createDxfPolyline(createRectangle(1000, 2000, 50))]),
    'import-grid-local',
  ],
  [
    'local millimetres',
    createDxf(
      [createDxfPolyline(createRectangle(150_000, 80_000, 30_000))],
      createHeader('9 $INSUNITS 70 4'),
    ),
    'import-grid-local',
  ],
  [
    'local millimetres that it does not declare',
    createDxf([createDxfPolyline(createRectangle(300_000, 200_000, 30_000))]),
    'import-grid-local',
  ],
  ["another country's grid", createDxf(['0 POINT 10 652000 20 6862000']), 'import-outside-country'],
  ['a missing end', createDxf([createDxfPolyline(SQUARE_S)]).slice(0, -30), 'file-damaged'],
  ['a malformed number', createDxf(['0 POINT 10 53O000 20 180000']), 'import-coordinate-invalid'],
])('refuses a drawing with %s', async (_description, text, code) => {
  await expect(importFile(text)).rejects.toMatchObject({ code });
});
