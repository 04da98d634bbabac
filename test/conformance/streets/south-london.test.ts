import { createReadStream } from 'node:fs';
import { afterAll, expect, test } from 'vitest';
import { expandBoundingBox } from '@/domain/geometry/bounding-box';
import { importTitles } from '../../../functions/src/cadastre/land-registry/import-titles';
import { computeCoveredFraction } from '../../../functions/src/land/covered-fraction';
import { getTileAtPoint } from '../../../functions/src/raster/tile-math';
import { registerLabelFonts } from '../../../functions/src/streets/label-fonts';
import { defineStreetSourceCheck } from '../../../functions/src/streets/street-source-check';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { findViewLabels } from '../../support/functions/street-labels';
import { startTestServer } from '../../support/functions/test-server';
import { getReferencePath } from '../../support/reference-data';

const TITLE_POINT = { lat: 51.44855, lon: -0.10065 };

const server = await startTestServer({
  environment: { SOURCE_URL_STREETS: getReferencePath('streets/south-london.pmtiles') },
});
afterAll(() => server.stop());
registerLabelFonts(server.assetDirectory);
await importTitles(server.firestore, {
  openFile: () =>
    createReadStream(getReferencePath('cadastre/GB/hmlr-lambeth-brockwell-park.gml'), 'utf8'),
  authorityId: 'lambeth',
});
const [title] = await server.cadastre.findParcelsById('GB', '37375732');

function findLabelsAroundTitle(zoom) {
  const { x, y, z } = getTileAtPoint(TITLE_POINT, zoom);
  const tiles = [-1, 0, 1].flatMap((row) =>
    [-1, 0, 1].map((column) => ({ x: x + column, y: y + row, z })),
  );
  return findViewLabels(server.streetSource, tiles);
}

test('passes the source check', async () => {
  await expect(
    defineStreetSourceCheck(server).runCheck(createUpstreamClient(server)),
  ).resolves.toMatch(/^roadCount=/);
});

test('title 37375732 is near Guernsey Grove, although a named railway is nearer', async () => {
  const { nearestStreet } = await server.landDataSource.getLandData(title);

  expect(nearestStreet).toEqual({ name: 'Guernsey Grove' });
});

test('a building stands on title 37375732', async () => {
  const { lat, lon } = TITLE_POINT;
  const buildings = await server.streetSource.findFeatures(
    'buildings',
    expandBoundingBox([lon, lat, lon, lat], 30),
  );

  const footprints = buildings.map(({ paths }) => ({ type: 'MultiPolygon', coordinates: [paths] }));
  expect(computeCoveredFraction(title.geometry, footprints)).toBeGreaterThan(0.3);
});

test.each([
  [6, 'London'],
  [12, 'Sydenham'],
  [15, 'Brockwell Park'],
  [17, 'Guernsey Grove'],
  [19, '32'],
])('zoom %d shows "%s", with no label cut or colliding', async (zoom, expectedText) => {
  const { labels, cutLabels, collidingLabels } = await findLabelsAroundTitle(zoom);

  expect(labels.map(({ content }) => content.text)).toContain(expectedText);
  expect([...cutLabels, ...collidingLabels]).toEqual([]);
});

test.each(['waterAreas', 'borders', 'localities'])('has %s at country zoom', async (layer) => {
  expect(await server.streetSource.findFeatures(layer, [-10, 50, -1, 55], 5)).not.toEqual([]);
});

test.each([
  ['inside', TITLE_POINT, true],
  ['outside', { lat: 53.48, lon: -2.24 }, false],
])(
  'the plan context %s the extract at %j has isComplete=%s',
  async (_relation, point, expectedIsComplete) => {
    const requester = { clientKey: 'test', purpose: 'screen' };

    const { isComplete } = await server.planContextSource.loadTile(
      getTileAtPoint(point, 12),
      requester,
    );

    expect(isComplete).toBe(expectedIsComplete);
  },
);
