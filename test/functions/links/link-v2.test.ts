import { afterAll, expect, test } from 'vitest';
import fixture from '../../fixtures/storage-v2/link.json';
import { installStoredLink } from '../../support/functions/stored-documents';
import { visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';

const { linkId, link } = fixture;

const server = await startTestServer();
afterAll(() => server.stop());
await installStoredLink(server, fixture);

test.each([
  ['lots and names', /Lot 1.*Long Meadow.*Lot 2.*Fence/s],
  ['land data', /Near Church Lane.*Flood zone 3.*Tithe Barn; \+2/s],
  ['shared boundary', /10000002.*East, 50\.0\sm/s],
  ['corner record', /Marker set.*Peg.*Under the hedge/s],
  ['comparison', /Comparison with the boundary.*50\.00\sm inside/s],
  ['point', /Top gate.*530100\.00.*Hinge broken/s],
  ['note and caption', /Hedge replanted.*Looking north/s],
])('shows the %s of a link that version 1.1 published', async (_description, expectedPattern) => {
  expect((await visitLink(server, linkId)).html).toMatch(expectedPattern);
});

test('serves its photo', async () => {
  const { headers } = await visitLink(server, linkId, `/photos/${link.photoIds[0]}`);

  expect(headers.get('content-type')).toBe('image/jpeg');
});
