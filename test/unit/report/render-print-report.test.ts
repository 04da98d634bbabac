import { expect, test } from 'vitest';
import { renderPrintReport } from '@/domain/report/render-print-report';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';
import {
  createTestReport,
  createTestReportContext,
  loadTestShapes,
} from '../../support/test-reports';

async function renderPages(cornerCount, reportOverrides) {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, cornerCount / 4) });
  const report = createTestReport(await loadTestShapes({ parcels: [parcel] }), reportOverrides);
  const html = await renderPrintReport(report, createTestReportContext());
  return html.split('<div class="page">').slice(1);
}

test('fits a parcel of 16 corners on one page after the summary', async () => {
  const pages = await renderPages(16);

  expect(pages[1]).toContain('16–1');
});

test('omits the summary when a single parcel is exported', async () => {
  expect(await renderPages(4, { title: '10000001' })).toHaveLength(1);
});

test('names the grid on every page of a long corner table', async () => {
  const tablePages = (await renderPages(200)).filter((page) => page.includes('E (east)'));

  expect(tablePages.length).toBeGreaterThan(2);
  expect(tablePages.filter((page) => !page.includes('EPSG:27700'))).toEqual([]);
});
