import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { PAGE_LIMIT } from '../../../functions/src/links/link-page-router';
import { createFieldRing } from '../../../bench/support/field-ring';
import { countLinkDocuments, createLinkOwner, visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { REPORT_SETTINGS } from '../../support/test-reports';

const server = await startTestServer();
afterAll(() => server.stop());

test('serves the page uncached, unindexed and with scripts forbidden', async () => {
  const link = await (await createLinkOwner(server)).createLink();

  const { headers } = await visitLink(server, link.id);

  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-robots-tag': 'noindex, nofollow',
    'referrer-policy': 'no-referrer',
    'content-security-policy': expect.stringMatching(/^default-src 'none'(?!.*script-src)/),
  });
});

test.each([
  ['the query', '?lang=pl', 'fr', 'pl'],
  ['Accept-Language', '?lang=xx', 'ja, de;q=0.5, fr-CH;q=0.8', 'fr'],
  ['the link', '', 'ja', 'ro'],
])('takes the language from %s', async (_origin, query, acceptLanguage, expectedLanguage) => {
  const owner = await createLinkOwner(server);
  const link = await owner.createLink({ settings: { ...REPORT_SETTINGS, language: 'ro' } });

  const { html } = await visitLink(server, link.id, query, { 'accept-language': acceptLanguage });

  expect(html).toContain(`<html lang="${expectedLanguage}">`);
});

test('writes the page in Polish for Accept-Language: pl', async () => {
  const link = await (await createLinkOwner(server)).createLink();

  const { html } = await visitLink(server, link.id, '', { 'accept-language': 'pl' });

  expect(html).toContain('Powierzchnia');
  expect(html).not.toMatch(/\b(Area|Perimeter|snapshot)\b/);
});

test('shows neither the owner nor a photo that was not opted in', async () => {
  const owner = await createLinkOwner(server, { photoCount: 1 });
  const { uid, email } = owner.client.account;

  const { html } = await visitLink(server, (await owner.createLink()).id);

  expect([uid, email, ...owner.photoIds].filter((value) => html.includes(value))).toEqual([]);
});

test('keeps its area and date after the parcel is refreshed from a moved source', async () => {
  const owner = await createLinkOwner(server, {
    parcels: [await createTestParcel({ dataDate: '2020-03-04' })],
  });
  const link = await owner.createLink();
  const movedParcel = await createTestParcel({
    ring: createRectangle(530_000, 180_000, 100, 102),
    dataDate: '2026-12-01',
  });

  await owner.device.savedParcels.replaceSnapshot(owner.parcels[0].id, movedParcel);
  await owner.device.sync.syncNow();

  expect((await visitLink(server, link.id)).html).toMatch(/10,000 m².*4 Mar 2020/s);
  expect((await visitLink(server, (await owner.createLink()).id)).html).toMatch(
    /10,200 m².*1 Dec 2026/s,
  );
});

test('serves a snapshot of several chunks, with its long tables on their own page', async () => {
  const owner = await createLinkOwner(server, {
    parcels: await Promise.all(
      [40_000, 25_000].map((cornerCount) =>
        createTestParcel({ inspireId: String(cornerCount), ring: createFieldRing(cornerCount) }),
      ),
    ),
  });

  const link = await owner.createLink();

  const reportPage = await visitLink(server, link.id);
  const shapePage = await visitLink(server, link.id, '?lang=en&item=2');
  expect(await countLinkDocuments(server, link.id)).toBeGreaterThan(2);
  expect(reportPage.html).toContain('href="?lang=en&amp;item=2"');
  expect([reportPage, shapePage].map(({ html }) => html.includes('>25000–1<'))).toEqual([
    false,
    true,
  ]);
});

test('uses only relative URLs, which work under the path prefix of the function', async () => {
  const owner = await createLinkOwner(server, { photoCount: 1 });
  const link = await owner.createLink({ photoIds: owner.photoIds });

  expect((await visitLink(server, link.id)).html).not.toMatch(/(href|src)="(\/|http:)/);
});

test('opens a URL with a trailing slash', async () => {
  const link = await (await createLinkOwner(server)).createLink();

  expect((await visitLink(server, link.id, '/')).html).toContain('Farm North');
});

test.each(['', 'short', 'a%2Fb', `__${'a'.repeat(18)}__`, `${'A'.repeat(22)}/photos/a%2Fb`])(
  'answers the malformed id %j as an unavailable link',
  async (linkId) => {
    expect(await visitLink(server, linkId)).toMatchObject({
      status: 404,
      html: expect.stringContaining('Link no longer available'),
    });
  },
);

test('limits the page requests of one address', async () => {
  const client = server.createClient();
  for (let requestCount = 0; requestCount < PAGE_LIMIT.maxCount; requestCount++) {
    await client.sendRequest('/l/unknown', { method: 'HEAD' });
  }

  expect((await client.sendRequest('/l/unknown')).status).toBe(429);
});

test('dates the page in the time zone of the owner', async () => {
  const owner = await createLinkOwner(server);
  const link = await owner.createLink({
    settings: { ...REPORT_SETTINGS, timeZone: 'Europe/Riga' },
  });
  await server.firestore.doc(`links/${link.id}`).update({ createdAt: Date.UTC(2026, 5, 15, 22) });

  expect((await visitLink(server, link.id)).html).toContain('snapshot of 16 Jun 2026');
});

test('renders a page once for repeated visits', async () => {
  const link = await (await createLinkOwner(server)).createLink();
  const createReader = vi.spyOn(server.planContextSource, 'createDocumentReader');
  onTestFinished(() => createReader.mockRestore());

  await Promise.all([visitLink(server, link.id), visitLink(server, link.id)]);
  await visitLink(server, link.id);

  expect(createReader).toHaveBeenCalledOnce();
});

test.each([
  ['gzip', 'gzip'],
  ['identity', null],
])('answers Accept-Encoding: %s with Content-Encoding: %s', async (accepted, expectedEncoding) => {
  const link = await (await createLinkOwner(server)).createLink();

  const { headers, html } = await visitLink(server, link.id, '', { 'accept-encoding': accepted });

  expect(headers.get('content-encoding')).toBe(expectedEncoding);
  expect(html).toContain('Farm North');
});

test('shows one plan for one parcel', async () => {
  const link = await (await createLinkOwner(server)).createLink();

  expect((await visitLink(server, link.id)).html.match(/role="img"/g)).toHaveLength(1);
});

test('links to the parcel in a maps app', async () => {
  const link = await (await createLinkOwner(server)).createLink();

  expect((await visitLink(server, link.id)).html).toMatch(
    /query=51\.5044\d+%2C-0\.127\d+">Open in maps/,
  );
});

test.each([
  ['kml', '<kml'],
  ['csv', '10000001,1,530000.000,180100.000'],
])('offers the %s file as a download', async (format, expectedText) => {
  const link = await (await createLinkOwner(server)).createLink();

  const file = await visitLink(server, link.id, `?lang=en&download=${format}`);

  expect((await visitLink(server, link.id)).html).toContain(`?lang=en&amp;download=${format}`);
  expect(file.headers.get('content-disposition')).toBe(
    `attachment; filename="Farm North.${format}"`,
  );
  expect(file.html).toContain(expectedText);
});
