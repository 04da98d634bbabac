import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { loadGridConverter } from '@/domain/geodesy/grid-converter';
import { readGridFile } from '../../support/grid-files';
import {
  convertGridPositions,
  createRectangle,
  createTestDrawingDraft,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

async function measureRing(ring, options = {}) {
  const drawing = { points: await convertGridPositions(ring), closed: true, ...options };
  return measureDrawing(drawing, await loadGridConverter('GB', 27700, readGridFile));
}

describe('measureDrawing', () => {
  it('measures a closed drawing in the grid', async () => {
    const { areaM2, lengthM } = await measureRing(SQUARE_S);
    expect(areaM2).toBeCloseTo(10_000, 2);
    expect(lengthM).toBeCloseTo(400, 3);
  });

  it('numbers corners in drawn order', async () => {
    const { boundary } = await measureRing(SQUARE_S);
    expect(boundary.corners).toMatchObject(await convertGridPositions(SQUARE_S));
  });

  it('gives an open drawing a length and no area', async () => {
    expect(await measureRing(SQUARE_S, { closed: false })).toMatchObject({
      lengthM: expect.closeTo(300, 3),
      areaM2: null,
    });
  });

  it('reports crossing sides, gives no area and keeps the points', async () => {
    const measurement = await measureRing([0, 1, 3, 2].map((index) => SQUARE_S[index]));
    expect(measurement).toMatchObject({ hasCrossingSides: true, areaM2: null, outline: null });
    expect(measurement.boundary.corners).toHaveLength(4);
  });

  it('reports sides that cross at a repeated vertex', async () => {
    const center = [530_050, 180_050];
    const ring = [SQUARE_S[0], SQUARE_S[1], center, SQUARE_S[3], SQUARE_S[2], center];
    expect((await measureRing(ring)).hasCrossingSides).toBe(true);
  });

  it('does not treat a corner that was marked twice as a crossing', async () => {
    expect((await measureRing([SQUARE_S[0], ...SQUARE_S])).areaM2).toBeCloseTo(10_000, 2);
  });

  it('cannot close two points', async () => {
    const { boundary, areaM2 } = await measureRing(SQUARE_S.slice(0, 2));
    expect(boundary.sides).toHaveLength(1);
    expect(areaM2).toBeNull();
  });

  it('measures a drawing without points', () => {
    expect(measureDrawing({ points: [], closed: false }, null)).toMatchObject({ lengthM: 0 });
  });

  it('gives a point list no sides', async () => {
    const { boundary } = await measureRing(SQUARE_S, { connected: false });
    expect(boundary.sides).toEqual([]);
  });

  it('subtracts holes', async () => {
    const holes = [await convertGridPositions(createRectangle(530_040, 180_040, 20))];
    expect((await measureRing(SQUARE_S, { holes })).areaM2).toBeCloseTo(9600, 2);
  });

  it('gives finite results for points anywhere on Earth', () => {
    const pointArbitrary = fc.record({
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -180, max: 180, noNaN: true }),
    });
    fc.assert(
      fc.property(fc.array(pointArbitrary), (points) => {
        const { lengthM, areaM2 } = measureDrawing({ points, closed: true }, null);
        return Number.isFinite(lengthM + (areaM2 ?? 0));
      }),
    );
  });

  it('measures 5,000 points', async () => {
    expect((await measureRing(densifyRing(SQUARE_S, 1250))).areaM2).toBeCloseTo(10_000, 2);
  });
});

describe('createDrawingDraft', () => {
  it('selects the grid at the first point', async () => {
    expect((await createTestDrawingDraft()).grid).toEqual({ countryCode: 'GB', epsgCode: 27700 });
  });

  it('uses no grid when a point is outside it', async () => {
    const points = [
      { lat: 48.86, lon: 2.35 },
      { lat: 48.86, lon: 30 },
      { lat: 40, lon: 30 },
    ];
    const draft = await createTestDrawingDraft({ points });
    expect(draft).toMatchObject({ grid: null, areaM2: expect.any(Number) });
  });
});
