import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { cancelSharedEdges } from '@/domain/geometry/cancel-shared-edges';
import {
  unitePolygons,
  intersectPolygons,
  subtractPolygons,
} from '@/domain/geometry/clip-polygons';
import { computeTotalArea } from '@/domain/geometry/compute-total-area';
import { computeUnionAreaM2 } from '@/domain/geometry/compute-union-area';
import { computePolygonsArea } from '@/domain/geometry/planar';
import { createRectangle, createTestParcel, SQUARE_S } from '../../support/test-parcels';

const BARN = createRectangle(530_040, 180_040, 20);
const createPolygon = (...rings) => ({ type: 'Polygon', coordinates: rings });

describe('computeUnionAreaM2', () => {
  it.each([
    ['no geometry', [], 0],
    ['a repeated polygon', [[SQUARE_S], [SQUARE_S]], 10_000],
    ['a nested polygon of the opposite winding', [[SQUARE_S], [[...BARN].reverse()]], 10_000],
    ['a polygon that fills a hole', [[SQUARE_S, BARN], [BARN]], 10_000],
    ['a hole that nothing covers', [[SQUARE_S, BARN]], 9600],
    ['a partial overlap', [[SQUARE_S], [createRectangle(530_050, 180_050, 100)]], 17_500],
  ])('measures %s', (_description, polygons, expectedAreaM2) => {
    const geometries = polygons.map((rings) => createPolygon(...rings));
    expect(computeUnionAreaM2(geometries)).toBeCloseTo(expectedAreaM2, 4);
  });

  it('equals the number of covered cells for any squares on a metre grid', () => {
    const squareArbitrary = fc.tuple(fc.nat(12), fc.nat(12), fc.integer({ min: 1, max: 6 }));
    fc.assert(
      fc.property(fc.array(squareArbitrary, { maxLength: 25, size: 'max' }), (squares) => {
        const cells = squares.flatMap(([x, y, sideM]) =>
          Array.from(
            { length: sideM ** 2 },
            (_value, index) => `${x + (index % sideM)},${y + Math.floor(index / sideM)}`,
          ),
        );
        const geometries = squares.map(([x, y, sideM]) =>
          createPolygon(createRectangle(530_000 + x, 180_000 + y, sideM)),
        );
        expect(computeUnionAreaM2(geometries)).toBeCloseTo(new Set(cells).size, 4);
      }),
    );
  });

  it('equals the area of the united polygons for any triangles with shared sides', () => {
    const vertexArbitrary = fc.tuple(fc.nat(3), fc.nat(2));
    const ringArbitrary = fc.tuple(vertexArbitrary, vertexArbitrary, vertexArbitrary);
    fc.assert(
      fc.property(fc.array(ringArbitrary, { maxLength: 12 }), (rings) => {
        const expectedAreaM2 = computePolygonsArea(unitePolygons(rings.map((ring) => [ring])));
        const geometries = rings.map((ring) => createPolygon(ring));
        expect(computeUnionAreaM2(geometries)).toBeCloseTo(expectedAreaM2, 4);
      }),
    );
  });
});

describe('cancelSharedEdges', () => {
  const createSquarePath = (west) => createRectangle(west, 0, 1).map(([x, y]) => ({ x, y }));

  it('joins two adjacent squares into one path', () => {
    const paths = cancelSharedEdges([createSquarePath(0), createSquarePath(1)]);
    expect(paths.map((path) => path.length)).toEqual([6]);
  });

  it('keeps repeated edges of the same direction', () => {
    expect(cancelSharedEdges([createSquarePath(0), createSquarePath(0)]).flat()).toHaveLength(8);
  });
});

it('subtracts a nested polygon as a hole', () => {
  expect(subtractPolygons([[SQUARE_S]], [[BARN]]).map((rings) => rings.length)).toEqual([2]);
});

it('intersects two polygons', () => {
  const polygons = intersectPolygons([[SQUARE_S]], [[createRectangle(530_050, 180_050, 100)]]);
  expect(computePolygonsArea(polygons)).toBeCloseTo(2500, 4);
});

describe('computeTotalArea', () => {
  it('counts a parcel inside another once', async () => {
    const outlines = [await createTestParcel(), await createTestParcel({ ring: BARN })];
    expect(computeTotalArea(outlines)).toEqual({
      areaM2: expect.closeTo(10_000),
      hasOverlap: true,
    });
  });

  it('sums parcels that only share a side', async () => {
    const neighbour = await createTestParcel({ ring: createRectangle(530_100, 180_000, 100) });
    expect(computeTotalArea([await createTestParcel(), neighbour])).toEqual({
      areaM2: expect.closeTo(20_000),
      hasOverlap: false,
    });
  });

  it('sums parcels with the same coordinates in different grids', async () => {
    const polishParcel = await createTestParcel({ countryCode: 'PL', sourceEpsgCode: 2180 });
    expect(computeTotalArea([await createTestParcel(), polishParcel]).areaM2).toBeCloseTo(20_000);
  });

  it('finds an overlap with an outline that has no grid', async () => {
    const { geometry } = await createTestParcel({ ring: BARN });
    const barn = { geometry, nationalGeometry: null, epsgCode: null };
    expect(computeTotalArea([await createTestParcel(), barn]).areaM2).toBeCloseTo(10_000, 0);
  });

  it('is zero without outlines', () => {
    expect(computeTotalArea([])).toEqual({ areaM2: 0, hasOverlap: false });
  });
});
