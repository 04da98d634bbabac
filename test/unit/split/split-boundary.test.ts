import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { createParcelShape } from '@/domain/shape/shape';
import { splitBoundary } from '@/domain/split/split-boundary';
import { readGridFile } from '../../support/grid-files';
import {
  createRectangle,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

const ACRE_M2 = 4046.8564224;
const SOUTH_SIDE_NUMBER = 3;

/** Reads "x,y x,y" in metres from the south-west corner of `SQUARE_S`. */
function createRing(offsets: string) {
  return offsets.split(' ').map((offset) => {
    const [eastM, northM] = offset.split(',').map(Number);
    return [530_000 + eastM, 180_000 + northM];
  });
}

/** Splits a parcel and measures each part as the drawing that it would be saved as. */
async function splitParcel(parcel, sideNumber, targetAreaM2) {
  const { boundary, grid } = createParcelShape(parcel, null);
  const converter = await loadDrawingConverter({ points: [], grid }, readGridFile);
  const side = boundary.sides[sideNumber - 1];
  const { parts, offsetM } = splitBoundary({ boundary, side, targetAreaM2, converter });
  return {
    offsetM,
    parts: parts.map((part) => ({
      ...part,
      ...measureDrawing({ ...part, closed: true }, converter),
    })),
  };
}

function describeParts({ parts }) {
  return parts.map(({ isCutOff, areaM2, points, holes }) => [
    isCutOff ? 'cut' : 'remainder',
    areaM2 && Number(areaM2.toFixed(1)),
    points.length,
    holes.length,
  ]);
}

function sumAreas(parts) {
  return parts.reduce((totalM2, part) => totalM2 + (part.areaM2 ?? NaN), 0);
}

describe('a square', () => {
  it('has the line for one acre from the south at N 180040.47', async () => {
    const { parts, offsetM } = await splitParcel(
      await createTestParcel(),
      SOUTH_SIDE_NUMBER,
      ACRE_M2,
    );
    const newCorners = parts[0].boundary.corners.filter(({ name }) => name);
    expect(newCorners.map(({ gridPoint }) => gridPoint.northing.toFixed(2))).toEqual([
      '180040.47',
      '180040.47',
    ]);
    expect(offsetM).toBeCloseTo(40.47, 2);
  });

  it('uses existing corners that are on the line', async () => {
    const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, 2) });
    const { parts } = await splitParcel(parcel, 1, 5000);
    expect(parts.flatMap((part) => part.points).filter((point) => point.name)).toEqual([]);
  });

  it.each([0, 10_001, NaN])('rejects a target of %d m²', async (targetAreaM2) => {
    await expect(splitParcel(await createTestParcel(), 1, targetAreaM2)).rejects.toMatchObject({
      code: 'invalid-request',
    });
  });
});

// A part is described as [side of the line, area, point count, hole count].
describe('holes', () => {
  const holes = [createRectangle(530_040, 180_040, 20)];

  it('stay in the part that contains them', async () => {
    const split = await splitParcel(await createTestParcel({ holes }), SOUTH_SIDE_NUMBER, 2000);
    expect(describeParts(split)).toEqual([
      ['cut', 2000, 4, 0],
      ['remainder', 7600, 4, 1],
    ]);
  });

  it('become notches when the line crosses them', async () => {
    const split = await splitParcel(await createTestParcel({ holes }), SOUTH_SIDE_NUMBER, 4800);
    expect(describeParts(split)).toEqual([
      ['cut', 4800, 8, 0],
      ['remainder', 4800, 8, 0],
    ]);
  });

  it('of an island belong to the island alone', async () => {
    const island = [createRectangle(530_042, 180_042, 16), createRectangle(530_048, 180_048, 4)];
    const parcel = await createTestParcel({ parts: [[SQUARE_S, ...holes], island] });
    expect(describeParts(await splitParcel(parcel, SOUTH_SIDE_NUMBER, 2000))).toEqual([
      ['cut', 2000, 4, 0],
      ['remainder', 7600, 4, 1],
      ['remainder', 240, 4, 1],
    ]);
  });

  it('leave every part an area when they touch the exterior and the line crosses them', async () => {
    const parcel = await createTestParcel({
      ring: createRing('0,0 100,0 100,100 50,100 0,100'),
      holes: [createRing('50,100 40,20 60,20')],
    });
    const { parts } = await splitParcel(parcel, 4, 4000);
    expect(parts.map(({ areaM2 }) => Math.round(areaM2))).toEqual([4000, 2600, 2600]);
  });

  it('remain holes when one corner touches the line', async () => {
    const parcel = await createTestParcel({ holes: [createRing('50,40 60,50 50,60 40,50')] });
    expect(describeParts(await splitParcel(parcel, SOUTH_SIDE_NUMBER, 4000))).toEqual([
      ['cut', 4000, 4, 0],
      ['remainder', 5800, 5, 1],
    ]);
  });
});

describe('concave shapes', () => {
  it('give one part for each arm', async () => {
    const ring = createRing('0,0 100,0 100,100 70,100 70,30 30,30 30,100 0,100');
    expect(describeParts(await splitParcel(await createTestParcel({ ring }), 7, 4200))).toEqual([
      ['cut', 4200, 8, 0],
      ['remainder', 1500, 4, 0],
      ['remainder', 1500, 4, 0],
    ]);
  });

  it('leave a tip that barely crosses the line on the land behind it', async () => {
    const ring = createRing('0,0 100,0 100,30 90,40.5 80,30 50,30 50,100 0,100');
    expect(describeParts(await splitParcel(await createTestParcel({ ring }), 7, 3605))).toEqual([
      ['cut', 3605, 8, 0],
      ['remainder', 3000, 4, 0],
    ]);
  });

  it('leave no sliver that grows while the line moves to make up for it', async () => {
    const ring = createRing('0,0 30,0 30,10.045 20,10.045 20,5 10,5 10,20 0,20');
    const { parts } = await splitParcel(await createTestParcel({ ring }), 7, 250);
    expect(parts.map(({ areaM2 }) => areaM2)).toEqual([
      expect.closeTo(250, 1),
      expect.closeTo(100.45, 1),
    ]);
  });

  it('leave no sliver when the line runs along a side', async () => {
    const ring = createRing('0,0 100,0 100,40 50,40 50,100 0,100');
    expect(describeParts(await splitParcel(await createTestParcel({ ring }), 5, 4000))).toEqual([
      ['cut', 4000, 4, 0],
      ['remainder', 3000, 4, 0],
    ]);
  });
});

it('keeps a part of a multipolygon that the line misses', async () => {
  const parcel = await createTestParcel({
    parts: [[SQUARE_S], [createRectangle(530_200, 179_000, 10)]],
  });
  expect(describeParts(await splitParcel(parcel, 1, 2500))).toEqual([
    ['cut', 2500, 4, 0],
    ['remainder', 7500, 4, 0],
    ['remainder', 100, 4, 0],
  ]);
});

it.each([
  ['a Helmert datum shift', 'CH', 2056, createRectangle(2_600_000, 1_200_000, 800)],
  ['no national grid', 'PT', 4326, createRectangle(-25.67, 37.74, 0.01)],
])('is correct to 0.1 m² with %s', async (_name, countryCode, sourceEpsgCode, ring) => {
  const parcel = await createTestParcel({ countryCode, sourceEpsgCode, ring });
  const { parts } = await splitParcel(parcel, 1, 123_456.7);
  expect(Math.abs(parts[0].areaM2 - 123_456.7)).toBeLessThan(0.1);
  expect(Math.abs(sumAreas(parts) - parcel.areaM2)).toBeLessThan(0.1);
});

it('cuts the target from any star with a hole, and the parts sum to the whole', async () => {
  const radiiArbitrary = fc.array(fc.integer({ min: 40, max: 300 }), {
    minLength: 5,
    maxLength: 40,
    size: 'max',
  });
  const percentArbitrary = fc.integer({ min: 1, max: 99 });
  await fc.assert(
    fc.asyncProperty(
      radiiArbitrary,
      fc.nat(),
      percentArbitrary,
      async (radiiM, sideSeed, percent) => {
        const ring = radiiM.map((radiusM, index) => {
          const angleRad = (2 * Math.PI * index) / radiiM.length;
          return [530_000 + radiusM * Math.cos(angleRad), 180_000 + radiusM * Math.sin(angleRad)];
        });
        const parcel = await createTestParcel({
          ring,
          holes: [createRectangle(529_990, 179_990, 20)],
        });
        const targetAreaM2 = (parcel.areaM2 * percent) / 100;

        const { parts } = await splitParcel(
          parcel,
          1 + (sideSeed % (ring.length + 4)),
          targetAreaM2,
        );

        const cutAreaM2 = sumAreas(parts.filter((part) => part.isCutOff));
        expect(Math.abs(cutAreaM2 - targetAreaM2)).toBeLessThan(0.1);
        expect(Math.abs(sumAreas(parts) - parcel.areaM2)).toBeLessThan(0.1);
      },
    ),
  );
});
