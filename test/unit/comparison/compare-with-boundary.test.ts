import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { compareWithBoundary } from '@/domain/comparison/compare-with-boundary';
import { readGridFile } from '../../support/grid-files';
import {
  convertGridPositions,
  createRectangle,
  createTestParcel,
  SQUARE_S,
} from '../../support/test-parcels';

/** Positions in these tests are metres east and north of the south-west corner of square S. */
const FENCE = [
  [10, 2],
  [90, -1],
];
const POND = createRectangle(530_040, 180_040, 20);

async function comparePositions(positions, { parcel, accuracyM, ...drawing } = {}) {
  const points = await convertGridPositions(positions.map(([x, y]) => [530_000 + x, 180_000 + y]));
  return compareWithBoundary(
    { points: points.map((point) => ({ ...point, accuracyM })), closed: false, ...drawing },
    parcel ?? (await createTestParcel()),
    readGridFile,
  );
}

function expectAreas({ areas }, expectedInsideM2, expectedOutsideM2, digitCount = 1) {
  expect(areas.inside.areaM2).toBeCloseTo(expectedInsideM2, digitCount);
  expect(areas.outside.areaM2).toBeCloseTo(expectedOutsideM2, digitCount);
}

/** S, and a copy of it that starts 10 m east of it. */
function createTwoPartParcel() {
  return createTestParcel({ parts: [[SQUARE_S], [createRectangle(530_110, 180_000, 100)]] });
}

describe('offsets', () => {
  test('puts the ends of the fence 2.00 m inside and 1.00 m outside', async () => {
    expect((await comparePositions(FENCE)).offsets).toMatchObject([
      { cornerNumber: 1, offsetM: expect.closeTo(2, 3), placement: 'inside' },
      { cornerNumber: 2, offsetM: expect.closeTo(1, 3), placement: 'outside' },
    ]);
  });

  test('finds the largest offset', async () => {
    const { largestOffset } = await comparePositions([...FENCE, [103, -4]]);

    expect(largestOffset).toMatchObject({ cornerNumber: 3, offsetM: expect.closeTo(5, 3) });
  });

  test('finds the largest offset between the ends of a fence from hedge to hedge', async () => {
    const { largestOffset } = await comparePositions([
      [0, 3],
      [100, 3],
    ]);

    expect(largestOffset).toMatchObject({
      cornerNumber: 1,
      toCornerNumber: 2,
      offsetM: expect.closeTo(3, 2),
      placement: 'inside',
    });
  });

  test('finds the largest offset on a closing side that cuts off a corner', async () => {
    const walk = [
      [30, 0],
      [100, 0],
      [100, 100],
      [0, 100],
      [0, 20],
    ];

    const { largestOffset } = await comparePositions(walk, { closed: true });

    expect(largestOffset).toMatchObject({
      cornerNumber: 5,
      toCornerNumber: 1,
      offsetM: expect.closeTo(12, 2),
    });
  });

  test('is not within accuracy when only the corners are', async () => {
    const comparison = await comparePositions(
      [
        [0, 8],
        [100, 8],
      ],
      { accuracyM: 3 },
    );

    expect(comparison.isWithinAccuracy).toBe(false);
  });

  test('marks only the offset that is within the accuracy of its point', async () => {
    const { offsets } = await comparePositions(FENCE, { accuracyM: 1.5 });

    expect(offsets.map(({ isWithinAccuracy }) => isWithinAccuracy)).toEqual([false, true]);
  });

  test('counts a point in a hole as outside', async () => {
    const parcel = await createTestParcel({ holes: [POND] });

    expect((await comparePositions([[42, 50]], { parcel })).offsets).toMatchObject([
      { offsetM: expect.closeTo(2, 3), placement: 'outside' },
    ]);
  });
});

describe('areas along an open line', () => {
  test.each([
    ['eastward', FENCE],
    ['westward', [...FENCE].reverse()],
  ])('gives 53.3 m² inside and 13.3 m² outside for the %s fence', async (_name, positions) => {
    expectAreas(await comparePositions(positions), 160 / 3, 40 / 3, 2);
  });

  test('shades the triangle outside the boundary', async () => {
    const { areas } = await comparePositions(FENCE);

    const eastings = areas.outside.rings.flat().map(({ gridPoint }) => gridPoint.easting);
    expect([Math.min(...eastings), Math.max(...eastings)]).toEqual([
      expect.closeTo(530_063.33, 1),
      expect.closeTo(530_090, 1),
    ]);
  });

  test('follows the boundary the long way round for a fence along three sides', async () => {
    const fence = [
      [2, 90],
      [2, 2],
      [98, 2],
      [98, 90],
    ];

    expectAreas(await comparePositions(fence), 100 * 90 - 96 * 88, 0);
  });

  test('gives only the strip for a track that goes round and passes its start', async () => {
    const track = [
      [50, 2],
      [98, 2],
      [98, 98],
      [2, 98],
      [2, 2],
      [98, 2],
      [98, 50],
    ];

    expectAreas(await comparePositions(track), 100 * 100 - 96 * 96, 0);
  });

  test('measures a fence beside a hole against the hole', async () => {
    const parcel = await createTestParcel({ holes: [POND] });

    expectAreas(
      await comparePositions(
        [
          [42, 39],
          [58, 39],
        ],
        { parcel },
      ),
      16,
      0,
    );
  });

  test('measures one straight fence against both parts of a parcel', async () => {
    const parcel = await createTwoPartParcel();

    const { areas } = await comparePositions(
      [
        [10, -1],
        [200, -1],
      ],
      { parcel },
    );

    // 90 m along each part, and at most the 10 m between them.
    expect(areas.outside.areaM2).toBeGreaterThan(180);
    expect(areas.outside.areaM2).toBeLessThan(190);
  });

  test('measures a parcel without a national grid', async () => {
    const parcel = { ...(await createTestParcel()), nationalGeometry: null, epsgCode: null };

    expectAreas(await comparePositions(FENCE, { parcel }), 160 / 3, 40 / 3);
  });

  test('gives a net area equal to the integral of the offsets along one side', async () => {
    const offsetsArbitrary = fc.array(fc.integer({ min: -8, max: 8 }), {
      minLength: 2,
      maxLength: 9,
    });
    await fc.assert(
      fc.asyncProperty(offsetsArbitrary, async (offsetsM) => {
        const expectedNetM2 = offsetsM
          .slice(1)
          .reduce((sum, offsetM, index) => sum + 5 * (offsetM + offsetsM[index]), 0);

        const { areas } = await comparePositions(offsetsM.map((y, index) => [10 + 10 * index, y]));

        expect(areas.inside.areaM2 - areas.outside.areaM2).toBeCloseTo(expectedNetM2, 1);
      }),
    );
  });
});

describe('areas around a closed drawing', () => {
  test('gives the land that only one of the two outlines covers', async () => {
    expectAreas(await comparePositions(createRectangle(2, 0, 100), { closed: true }), 200, 200);
  });

  test('ignores a part of the parcel that the drawing does not reach', async () => {
    const options = { closed: true, parcel: await createTwoPartParcel() };

    expectAreas(await comparePositions(createRectangle(2, 0, 100), options), 200, 200);
  });

  test('measures an outline walked around a hole against the hole', async () => {
    const options = { closed: true, parcel: await createTestParcel({ holes: [POND] }) };

    expectAreas(await comparePositions(createRectangle(39, 39, 22), options), 22 * 22 - 400, 0);
  });
});

test.each([
  ['unconnected points', FENCE, { connected: false }],
  ['an outline that misses the parcel', createRectangle(200, 0, 50), { closed: true }],
  [
    'an outline whose sides cross',
    [
      [0, 0],
      [90, 0],
      [0, 90],
      [90, 90],
    ],
    { closed: true },
  ],
])('gives no areas for %s', async (_name, positions, drawing) => {
  expect((await comparePositions(positions, drawing)).areas).toBeNull();
});
