import { pointToTileFraction } from '@mapbox/tilebelt';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeCrossProduct, computePlanarDistance } from '@/domain/geometry/planar';
import { drawPlan } from '@/domain/plan/draw-plan';
import { DOCUMENT_PLAN_STYLE } from '@/domain/plan/plan';
import { listImageryTiles } from '@/domain/plan/frame-tiles';
import { listGridTicks } from '@/domain/plan/grid-ticks';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { computePlanExtent, createFittedFrame, findStandardScale } from '@/domain/plan/plan-frame';
import { createPlanShape, listShapeCorners } from '@/domain/shape/plan-shape';
import { renderPlanSvg } from '@/domain/plan/render-plan-svg';
import { estimateTextWidth, wrapText } from '@/domain/plan/text-metrics';
import { PLAN_SIZE } from '@/domain/report/print-layout';
import { readGridFile } from '../../support/grid-files';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';
import { loadTestShapes, OFFSHORE_POINTS } from '../../support/test-reports';

async function loadPlanShapes(items) {
  return (await loadTestShapes(items)).map((shape) => createPlanShape(shape));
}

async function loadRingShapes(ring) {
  return loadPlanShapes({ parcels: [await createTestParcel({ ring })] });
}

function fitFrame(shapes, options) {
  return createFittedFrame(computePlanExtent(listShapeCorners(shapes), options), PLAN_SIZE);
}

function listLabels(shapes, options) {
  const frame = fitFrame(shapes);
  const { elements } = drawPlan({ frame, shapes, style: DOCUMENT_PLAN_STYLE, ...options });
  return elements
    .filter(({ type, attributes }) => type === 'text' && !attributes.stroke)
    .map(({ text }) => text);
}

test.each([
  [5, 100],
  [40, 500],
  [100, 1250],
  [200, 2500],
  [14_000, 250_000],
])('draws a square of %i m at 1:%i', async (sizeM, expectedDenominator) => {
  const shapes = await loadRingShapes(createRectangle(530_000, 180_000, sizeM));

  expect(findStandardScale(computePlanExtent(listShapeCorners(shapes)), PLAN_SIZE)).toBe(
    expectedDenominator,
  );
});

test('keeps a true scale on both axes without a national grid', async () => {
  const shapes = await loadPlanShapes({
    drawings: [await createTestDrawingDraft({ points: OFFSHORE_POINTS })],
  });

  const { projectPoint, metresPerUnit } = fitFrame(shapes);

  for (const { from, to, lengthM } of shapes[0].boundary.sides) {
    expect(computePlanarDistance(projectPoint(from), projectPoint(to)) * metresPerUnit).toBeCloseTo(
      lengthM,
      2,
    );
  }
});

test('aligns the imagery with the corners', async () => {
  const shapes = await loadRingShapes(SQUARE_S);

  const frame = fitFrame(shapes);
  const tiles = listImageryTiles(frame);

  for (const corner of shapes[0].boundary.corners) {
    const [tileX, tileY] = pointToTileFraction(corner.lon, corner.lat, tiles[0].tile.z);
    const { x, y, width, height } = tiles.find(
      ({ tile }) => tile.x === Math.floor(tileX) && tile.y === Math.floor(tileY),
    );
    expect(frame.projectPoint(corner)).toEqual([
      expect.closeTo(x + (tileX % 1) * width),
      expect.closeTo(y + (tileY % 1) * height),
    ]);
  }
});

test('labels every corner when all labels fit', async () => {
  const shapes = await loadRingShapes(densifyRing(SQUARE_S, 2));

  expect(listLabels(shapes, { hasCornerLabels: true })).toEqual([
    '1',
    '2',
    '3',
    '4',
    '5',
    '6',
    '7',
    '8',
  ]);
});

test('labels only the major corners of a crowded plan, with their own numbers', async () => {
  const shapes = await loadRingShapes(densifyRing(SQUARE_S, 100));

  expect(listLabels(shapes, { hasCornerLabels: true })).toEqual(['1', '101', '201', '301']);
});

test('labels both a parcel and a drawing at its centre', async () => {
  const shapes = await loadTestShapes({
    parcels: [await createTestParcel()],
    drawings: [await createTestDrawingDraft({ ring: createRectangle(530_035, 180_035, 30) })],
  });

  expect(listLabels(shapes.map((shape) => createPlanShape(shape, shape.title)))).toEqual([
    '10000001',
    'Paddock',
  ]);
});

test('labels a point that lines surround', async () => {
  const [point] = await convertGridPositions([[530_050, 180_050]]);
  const [parcelShape, pointShape] = await loadPlanShapes({
    parcels: [await createTestParcel({ holes: [createRectangle(530_047, 180_047, 6)] })],
    drawings: [
      await createTestDrawingDraft({ connected: false, points: [{ ...point, name: 'A' }] }),
    ],
  });

  expect(listLabels([parcelShape, { ...pointShape, hasCornerLabels: true }])).toEqual(['A']);
});

test('abbreviates a name that is too long for a label', async () => {
  const [shape] = await loadRingShapes(SQUARE_S);

  expect(listLabels([{ ...shape, label: 'W'.repeat(80) }])).toEqual([`${'W'.repeat(29)}…`]);
});

test('measures between the major corners of a densely surveyed boundary', async () => {
  const shapes = await loadRingShapes(densifyRing(SQUARE_S, 100));

  expect(listLabels(shapes, { formatSideLength: (lengthM) => `${lengthM} m` })).toEqual(
    Array(4).fill('100 m'),
  );
});

test.each(['grid', 'true'])(
  'puts each grid tick on its coordinate with %s north up',
  async (north) => {
    const converter = await loadGridConverter('GB', 27700, readGridFile);
    const frame = fitFrame(await loadRingShapes(SQUARE_S), { converter, north });

    const { line } = listGridTicks(frame, 6).find(({ label }) => label?.text === '530050');

    const gridLine = (
      await convertGridPositions([
        [530_050, 180_000],
        [530_050, 180_100],
      ])
    ).map(frame.projectPoint);
    expect(
      computeCrossProduct(...gridLine, line[0]) / computePlanarDistance(...gridLine),
    ).toBeCloseTo(0, 1);
  },
);

test('names the ends of a length that spans a labelled minor corner', async () => {
  const shapes = await loadRingShapes(densifyRing(SQUARE_S, 2));

  expect(
    listLabels(shapes, { hasCornerLabels: true, formatSideLength: (lengthM) => `${lengthM} m` }),
  ).toContain('1–3: 100 m');
});

test('omits the length of a side that is shorter than its text', async () => {
  const shapes = await loadRingShapes(createRectangle(530_000, 180_000, 100, 4));

  expect(listLabels(shapes, { formatSideLength: (lengthM) => `${lengthM} m` })).toEqual([
    '100 m',
    '100 m',
  ]);
});

test('draws finite coordinates and few tiles for points anywhere in one hemisphere', async () => {
  const point = fc.record({
    lat: fc.double({ min: -89, max: 90, noNaN: true }),
    lon: fc.double({ min: -89, max: 89, noNaN: true }),
  });
  const marginalia = { lengthUnit: 'ft', formatLength: String };

  await fc.assert(
    fc.asyncProperty(
      fc.array(point, { minLength: 1, maxLength: 5 }),
      fc.boolean(),
      async (points, closed) => {
        const [shape] = await loadTestShapes({
          drawings: [await createTestDrawingDraft({ points, closed, grid: null })],
        });
        const shapes = [createPlanShape(shape, 'Label')];
        const frame = fitFrame(shapes);

        const plan = drawPlan({
          frame,
          shapes,
          style: DOCUMENT_PLAN_STYLE,
          hasCornerLabels: true,
          marginalia,
        });

        expect(renderPlanSvg(plan, 'Plan').source).not.toMatch(/NaN|Infinity/);
        expect(listImageryTiles(frame).length).toBeLessThanOrEqual(30);
      },
    ),
  );
});

test('wraps any text within the width without losing a character', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 80, size: 'max' }), (text) => {
      const lines = wrapText(text, 10, 100);

      expect(lines.join('')).toBe(text);
      expect(Math.max(...lines.map((line) => estimateTextWidth(line, 10)))).toBeLessThan(100.001);
    }),
  );
});
