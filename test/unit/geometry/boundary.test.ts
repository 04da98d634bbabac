import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { computeBoundary } from '@/domain/geometry/boundary';
import { toGridPosition } from '@/domain/geometry/positions';
import {
  createRectangle,
  createTestParcel,
  densifyRing,
  SQUARE_S,
} from '../../support/test-parcels';

const [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, NORTH_WEST] = SQUARE_S;

async function computeParcelBoundary(options = {}) {
  return computeBoundary(await createTestParcel(options));
}

function listGridPositions(corners) {
  return corners.map((corner) => toGridPosition(corner.gridPoint));
}

function listMajorNumbers({ corners }) {
  return corners.filter((corner) => corner.isMajor).map((corner) => corner.number);
}

describe('corner numbering', () => {
  it('starts at the northernmost vertex and runs clockwise', async () => {
    const apex = [530_050, 180_150];
    const ring = [SOUTH_WEST, SOUTH_EAST, apex];
    const { corners } = await computeParcelBoundary({ ring });
    expect(listGridPositions(corners)).toEqual([apex, SOUTH_EAST, SOUTH_WEST]);
  });

  it("does not depend on the source's first vertex or winding order", async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(3), fc.boolean(), async (startIndex, isReversed) => {
        const ring = [...SQUARE_S.slice(startIndex), ...SQUARE_S.slice(0, startIndex)];
        const { corners } = await computeParcelBoundary({
          ring: isReversed ? ring.reverse() : ring,
        });
        expect(listGridPositions(corners)).toEqual([
          NORTH_WEST,
          NORTH_EAST,
          SOUTH_EAST,
          SOUTH_WEST,
        ]);
      }),
    );
  });

  it('continues through holes and then through the more southerly parts', async () => {
    const parts = [
      [createRectangle(530_000, 179_000, 10)],
      [SQUARE_S, createRectangle(530_040, 180_040, 20)],
    ];
    const { rings } = await computeParcelBoundary({ parts });
    expect(
      rings.map(({ isHole, corners: [first] }) => [isHole, first.number, first.gridPoint.northing]),
    ).toEqual([
      [false, 1, 180_100],
      [true, 5, 180_060],
      [false, 9, 179_010],
    ]);
  });
});

describe('sides', () => {
  it('have grid lengths and bearings', async () => {
    const { sides } = await computeParcelBoundary();
    expect(sides.map((side) => side.lengthM)).toEqual([100, 100, 100, 100]);
    expect(sides.map((side) => side.bearingDeg)).toEqual([90, 180, 270, 0]);
  });

  it('close each ring without joining a hole to the exterior', async () => {
    const { sides } = await computeParcelBoundary({
      holes: [createRectangle(530_040, 180_040, 20)],
    });
    expect(sides.map((side) => side.to.number)).toEqual([2, 3, 4, 1, 6, 7, 8, 5]);
  });

  it('are geodesics where there is no grid', async () => {
    const ring = createRectangle(0, 0, 0.001);
    const { sides } = await computeParcelBoundary({ ring, sourceEpsgCode: 4326 });
    expect(sides[1]).toMatchObject({ lengthM: expect.closeTo(110.574, 3), bearingDeg: 180 });
  });
});

describe('major corners', () => {
  it('are 4 of the 400 corners of a densified square', async () => {
    const boundary = await computeParcelBoundary({ ring: densifyRing(SQUARE_S, 100) });
    expect(boundary.corners).toHaveLength(400);
    expect(listMajorNumbers(boundary)).toEqual([1, 101, 201, 301]);
  });

  it('exclude a slight bend, even at the first corner', async () => {
    const ring = [SOUTH_WEST, SOUTH_EAST, NORTH_EAST, [530_050, 180_102], NORTH_WEST];
    expect(listMajorNumbers(await computeParcelBoundary({ ring }))).toEqual([2, 3, 4, 5]);
  });

  it('exclude digitising noise with sharp angles', async () => {
    const notch = [
      [530_050, 180_000],
      [530_050.05, 180_000.1],
      [530_050.1, 180_000],
    ];
    const ring = [SOUTH_WEST, ...notch, SOUTH_EAST, NORTH_EAST, NORTH_WEST];
    expect(listMajorNumbers(await computeParcelBoundary({ ring }))).toEqual([1, 2, 3, 7]);
  });

  it('are only the first corner of a circle', async () => {
    const ring = Array.from({ length: 128 }, (_value, index) => {
      const angleRad = (index * Math.PI) / 64;
      return [530_000 + 100 * Math.sin(angleRad), 180_000 + 100 * Math.cos(angleRad)];
    });
    expect(listMajorNumbers(await computeParcelBoundary({ ring }))).toEqual([1]);
  });

  it('include all four corners of a long, narrow strip', async () => {
    const ring = createRectangle(530_000, 180_000, 1500, 3);
    expect(listMajorNumbers(await computeParcelBoundary({ ring }))).toEqual([1, 2, 3, 4]);
  });
});
