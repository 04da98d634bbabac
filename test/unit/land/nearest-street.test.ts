import { expect, test } from 'vitest';
import { findNearestStreetName } from '../../../functions/src/land/find-nearest-street';
import {
  createRoad,
  createTestStreetSource,
  locateBox,
} from '../../support/functions/street-fixtures';
import { createBoxGeometry } from '../../support/test-land-data';

const PLOT = createBoxGeometry(locateBox([0, 0, 10, 30]));

function createEastWestRoad(name, northM, properties) {
  // prettier-ignore
  return createRoad(name, [[-300, northM], [300, northM]], properties);
}

function findName(roads, geometry = PLOT) {
  return findNearestStreetName(createTestStreetSource({ roads }), geometry);
}

test('chooses the nearer of two streets', async () => {
  expect(
    await findName([createEastWestRoad('Back Lane', 60), createEastWestRoad('High Street', -7)]),
  ).toBe('High Street');
});

test.each(['rail', 'footway'])('ignores a nearer line with kind_detail=%s', async (kindDetail) => {
  const line = createEastWestRoad('The Line', 32, { kind_detail: kindDetail });

  expect(await findName([line, createEastWestRoad('High Street', -7)])).toBe('High Street');
});

test('finds no street beyond 150 m', async () => {
  expect(await findName([createEastWestRoad('High Street', -160)])).toBeNull();
});

test('names the street through the middle of a 30 km estate', async () => {
  const estate = createBoxGeometry(locateBox([-15_000, -15_000, 15_000, 15_000]));

  expect(await findName([createEastWestRoad('Glen Road', 20)], estate)).toBe('Glen Road');
});
