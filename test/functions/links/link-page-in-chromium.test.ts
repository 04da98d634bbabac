import axe from 'axe-core';
import { afterAll, expect, test } from 'vitest';
import { revokeLinkEndpoint } from '@/domain/api/sharing-endpoints';
import { launchChromium } from '../../../scripts/launch-chromium';
import { createLinkOwner } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';
import { createTestLandData } from '../../support/test-land-data';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

const MARKUP_TEXT = '</title>"><b id="injected">Țară & $&</b>';
const PHONE_VIEWPORT = { width: 320, height: 568 };

const [server, browser] = await Promise.all([startTestServer(), launchChromium()]);
afterAll(() => Promise.all([server.stop(), browser.close()]));

const owner = await createLinkOwner(server, {
  name: MARKUP_TEXT,
  parcels: [await createTestParcel({ locality: MARKUP_TEXT, landData: createTestLandData() })],
  drawings: [await createTestDrawingDraft({ name: MARKUP_TEXT })],
  notes: [MARKUP_TEXT],
  photoCount: 1,
});

async function openNewLink() {
  const link = await owner.createLink({ photoIds: owner.photoIds });
  const page = await browser.newPage({ viewport: PHONE_VIEWPORT, locale: 'en-GB' });
  const responses = [];
  page.on('response', (response) => responses.push(response));
  await page.goto(link.url);
  return { link, page, responses };
}

async function listAccessibilityViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate('axe.run()');
  return violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
}

test('acceptance 9: an accessible page reports that it is no longer available once revoked', async () => {
  const { link, page } = await openNewLink();
  expect(await listAccessibilityViolations(page)).toEqual([]);

  await owner.client.callEndpoint(revokeLinkEndpoint, { linkId: link.id });
  await page.reload();

  expect(await page.getByRole('heading').textContent()).toBe('Link no longer available');
  expect(await listAccessibilityViolations(page)).toEqual([]);
});

test('shows names, notes and source attributes as text', async () => {
  const { page } = await openNewLink();

  expect(await page.getByRole('heading', { level: 1 }).textContent()).toBe(MARKUP_TEXT);
  expect(await page.locator('#injected').count()).toBe(0);
});

test('loads the imagery and the photos under its content security policy', async () => {
  const { responses } = await openNewLink();

  expect(responses.filter((response) => response.ok()).map((response) => response.url())).toEqual(
    expect.arrayContaining([
      expect.stringContaining('/tiles/imagery/'),
      expect.stringContaining('/photos/'),
    ]),
  );
});

test('fits a small phone without horizontal scrolling', async () => {
  const { page } = await openNewLink();

  expect(await page.evaluate('document.documentElement.scrollWidth')).toBe(PHONE_VIEWPORT.width);
});

test('switches the language', async () => {
  const { page } = await openNewLink();

  await page.locator('summary').click();
  await page.getByRole('link', { name: 'Deutsch' }).click();

  expect(await page.locator('html[lang=de] dd').nth(1).textContent()).toBe('10.000 m²');
});
