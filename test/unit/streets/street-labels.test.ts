import { afterAll, describe, expect, test } from 'vitest';
import { registerLabelFonts } from '../../../functions/src/streets/label-fonts';
import {
  createFontDirectory,
  createPoint,
  createRoad,
  createTestStreetSource,
  createTownLayers,
  listOriginTiles,
} from '../../support/functions/street-fixtures';
import { findViewLabels } from '../../support/functions/street-labels';

const { assetDirectory, removeDirectory } = await createFontDirectory();
registerLabelFonts(assetDirectory);
afterAll(removeDirectory);

async function findLabels(layers, zoom = 17) {
  return (await findViewLabels(createTestStreetSource(layers), listOriginTiles(zoom))).labels;
}

function createStraightRoad([fromEastM, fromNorthM, toEastM, toNorthM], properties) {
  // prettier-ignore
  return createRoad('High Street', [[fromEastM, fromNorthM], [toEastM, toNorthM]], properties);
}

test.each([
  ['north-east', [20, 20, 120, 120]],
  ['south-west', [120, 120, 20, 20]],
])(
  'writes the name upright along a street that is digitised towards the %s',
  async (_direction, ends) => {
    const [label] = await findLabels({ roads: [createStraightRoad(ends)] });

    expect(label.runs).toMatchObject([
      { text: 'High Street', angleRad: expect.closeTo(-Math.PI / 4, 1) },
    ]);
  },
);

test('turns each letter to follow a crescent', async () => {
  const arc = Array.from({ length: 21 }, (_value, index) => {
    const angleRad = (Math.PI * index) / 20;
    return [100 - 70 * Math.cos(angleRad), 30 + 70 * Math.sin(angleRad)];
  });

  const [{ runs }] = await findLabels({ roads: [createRoad('The Crescent', arc)] });

  expect(runs.at(-1).angleRad - runs[0].angleRad).toBeGreaterThan(0.4);
});

test('does not write a name around a right angle', async () => {
  // prettier-ignore
  const road = createRoad('Elbow Lane', [[50, 50], [78, 50], [78, 78]]);

  expect(await findLabels({ roads: [road] })).toEqual([]);
});

test('names a street whose pieces are each too short', async () => {
  const roads = [20, 40, 60, 80].map((eastM) => createStraightRoad([eastM, 50, eastM + 20, 50]));

  expect(await findLabels({ roads })).toHaveLength(1);
});

test('names a short street once where it crosses the edge of a data tile', async () => {
  expect(await findLabels({ roads: [createStraightRoad([-80, 50, 80, 50])] })).toHaveLength(1);
});

test('does not name a railway', async () => {
  const railway = createStraightRoad([20, 50, 150, 50], { kind: 'rail', kind_detail: 'rail' });

  expect(await findLabels({ roads: [railway] })).toEqual([]);
});

test('keeps the larger of two localities that collide across the edge of a data tile', async () => {
  const places = [
    createPoint([-200, 500], { name: 'Smallton', kind_detail: 'town', population_rank: 5 }),
    createPoint([200, 500], { name: 'Bigton', kind_detail: 'town', population_rank: 9 }),
  ];

  expect(await findLabels({ places }, 12)).toMatchObject([{ content: { text: 'Bigton' } }]);
});

test.each([
  [17, 0],
  [18, 1],
])('at zoom %d shows %d house numbers', async (zoom, expectedCount) => {
  const address = createPoint([40, 40], { kind: 'address', addr_housenumber: '7' });

  expect(await findLabels({ buildings: [address] }, zoom)).toHaveLength(expectedCount);
});

describe.each([
  [15, 2],
  [16, 3],
  [18, 2],
  [18, 3],
])('in a dense town at zoom %d and scale %d', async (zoom, scale) => {
  const town = createTestStreetSource(createTownLayers(640));
  const view = await findViewLabels(town, listOriginTiles(zoom, 4, 4), 512 / scale);

  test('there are labels', () => {
    expect(view.labels.length).toBeGreaterThan(10);
  });

  test('no label is cut at a tile edge', () => {
    expect(view.cutLabels).toEqual([]);
  });

  test('no labels collide', () => {
    expect(view.collidingLabels).toEqual([]);
  });
});
