import fc from 'fast-check';
import { intersection } from 'polyclip-ts';
import { expect, test } from 'vitest';
import { computePolygonsArea } from '@/domain/geometry/planar';
import { closeRing } from '@/domain/geometry/positions';
import { computeCoveredFraction } from '../../../functions/src/land/covered-fraction';
import { computeZoneShares } from '../../../functions/src/land/zone-shares';
import { createBoxGeometry } from '../../support/test-land-data';

const PARCEL = createBoxGeometry([0, 0, 10, 10]);

function createZone(box, kind = 'woodland', name) {
  return { kind, name, geometry: createBoxGeometry(box) };
}

function createRing(box) {
  return createBoxGeometry(box).coordinates[0][0];
}

function createGeometry(...parts) {
  return { type: 'MultiPolygon', coordinates: parts };
}

function listFractions(geometry, zones) {
  return computeZoneShares(geometry, zones).map(({ fraction }) => fraction);
}

test('counts overlapping zones of one kind once', () => {
  expect(listFractions(PARCEL, [createZone([-5, -5, 3, 15]), createZone([2, -5, 4, 15])])).toEqual([
    0.4,
  ]);
});

test('gives exactly 1 for a parcel inside a zone', () => {
  expect(listFractions(PARCEL, [createZone([-1, -1, 11, 11])])).toEqual([1]);
});

test('omits a zone that only touches the parcel', () => {
  expect(listFractions(PARCEL, [createZone([10, 0, 20, 10])])).toEqual([]);
});

test('omits a zone that lies in a hole of the parcel', () => {
  const parcel = createGeometry([createRing([0, 0, 10, 10]), createRing([2, 2, 8, 8])]);

  expect(listFractions(parcel, [createZone([3, 3, 7, 7])])).toEqual([]);
});

test('measures small parts that are far apart', () => {
  const parcel = createGeometry(
    [createRing([0, 0, 0.001, 0.001])],
    [createRing([0, 9, 0.001, 9.001])],
  );

  expect(listFractions(parcel, [createZone([-1, -1, 1, 0.0005])])).toEqual([
    expect.closeTo(0.25, 3),
  ]);
});

test('measures a zone whose sides cross', () => {
  const geometry = createGeometry([
    closeRing([
      [0, 0],
      [10, 10],
      [10, 0],
      [0, 10],
    ]),
  ]);

  expect(listFractions(PARCEL, [{ kind: 'woodland', geometry }])).toEqual([0.5]);
});

test('reports each named site separately', () => {
  const zones = [
    createZone([0, 0, 5, 10], 'sssi', 'Fen'),
    createZone([0, 0, 1, 10], 'sssi', 'Copse'),
  ];

  expect(computeZoneShares(PARCEL, zones)).toMatchObject([
    { name: 'Fen', fraction: 0.5 },
    { name: 'Copse', fraction: 0.1 },
  ]);
});

test('refuses an outline with too many crossings to measure quickly', () => {
  const zigzag = Array.from({ length: 40_000 }, (_value, index) => [
    index / 4000,
    10 * (index % 2),
  ]);

  expect(() => computeCoveredFraction(createGeometry([closeRing(zigzag)]), [PARCEL])).toThrow(
    'maxCrossingCount',
  );
});

test('agrees with polygon clipping on random star-shaped polygons', () => {
  const starArbitrary = fc
    .array(fc.integer({ min: 10, max: 100 }), { minLength: 3, maxLength: 12 })
    .map((radii) => {
      const vertices = radii.map((radius, index) => {
        const angleRad = (2 * Math.PI * index) / radii.length;
        return [Math.round(radius * Math.cos(angleRad)), Math.round(radius * Math.sin(angleRad))];
      });
      return createGeometry([closeRing(vertices)]);
    });

  fc.assert(
    fc.property(starArbitrary, starArbitrary, (parcel, zone) => {
      const sharedArea = computePolygonsArea(intersection(parcel.coordinates, zone.coordinates));
      expect(computeCoveredFraction(parcel, [zone])).toBeCloseTo(
        sharedArea / computePolygonsArea(parcel.coordinates),
        3,
      );
    }),
    { numRuns: 25 },
  );
});
