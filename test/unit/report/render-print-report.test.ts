import { expect, test } from 'vitest';
import { renderPrintReport } from '@/domain/report/render-print-report';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

async function renderPages(cornerCount, options) {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, cornerCount / 4) });
  const report = await loadTestReport({ parcels: [parcel], title: '10000001' });
  const html = await renderPrintReport(report, createTestReportContext(), options);
  return html.split('<div class="page">').slice(1);
}

test('omits the summary when a single parcel is exported', async () => {
  expect((await renderPages(4)).join()).not.toContain('Schedule of areas');
});

test('names the grid on every page of a long corner table', async () => {
  const tablePages = (await renderPages(200, { listsAllCorners: true })).filter((page) =>
    page.includes('E (east)'),
  );

  expect(tablePages.length).toBeGreaterThan(2);
  expect(tablePages.filter((page) => !page.includes('EPSG:27700'))).toEqual([]);
});

test('prints a parcel of 4,000 corners on two pages by default', async () => {
  expect(await renderPages(4000)).toHaveLength(2);
});

test('says that the surroundings are missing', async () => {
  expect((await renderPages(4))[0]).toContain('Surroundings are missing');
});
