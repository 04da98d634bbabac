import { afterAll, expect, test } from 'vitest';
import fixture from '../../fixtures/link-v1.json';
import { installStoredLink } from '../../support/functions/stored-documents';
import { visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';

// Version 1.0 wrote the fixture at 23:30 UTC on 15 June 2026, when it was 16 June in London.
const { linkId, link } = fixture;

const server = await startTestServer();
afterAll(() => server.stop());

await installStoredLink(server, fixture);

test('shows every record of a link that version 1.0 published', async () => {
  expect((await visitLink(server, linkId)).html).toMatch(
    /Farm North.*12,500 m².*<h2>10000001.*Flood zone 3.*530000\.00.*Stone.*Under ivy.*<h2>10000002.*<h2>Paddock.*Hedge replanted.*Photo 1 · 10000001 · Corner 1/s,
  );
});

test('serves its photo', async () => {
  const { headers } = await visitLink(server, linkId, `/photos/${link.photoIds[0]}`);

  expect(headers.get('content-type')).toBe('image/jpeg');
});

test('dates it in the time zone of its land', async () => {
  expect((await visitLink(server, linkId)).html).toContain('snapshot of 16 Jun 2026');
});
