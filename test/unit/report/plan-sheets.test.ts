import { expect, test } from 'vitest';
import { listSheetScales } from '@/domain/report/plan-sheet-layout';
import { renderPlanSheets } from '@/domain/report/render-plan-sheets';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

const HOUSE_RING = createRectangle(530_000, 180_000, 6, 25);
const FARM_RING = createRectangle(430_000, 280_000, 600);
const context = createTestReportContext();

async function loadRingReport(...rings) {
  return loadTestReport({
    parcels: await Promise.all(rings.map((ring) => createTestParcel({ ring }))),
  });
}

async function listPrintedScales(report, options) {
  return (await renderPlanSheets(report, context, options)).html.match(/1:\d+(?= \(A4\))/g);
}

test('draws a house at 1:1250 by default', async () => {
  expect(await listPrintedScales(await loadRingReport(HOUSE_RING))).toEqual(['1:1250']);
});

test('draws at the chosen scale', async () => {
  expect(
    await listPrintedScales(await loadRingReport(HOUSE_RING), { scaleDenominator: 500 }),
  ).toEqual(['1:500']);
});

test('offers only the scales at which the land fits', async () => {
  expect(listSheetScales(await loadRingReport(FARM_RING), context)).toEqual({
    automatic: [5000],
    selectable: [5000, 10_000, 25_000],
  });
});

test('gives each distant site a page at its own scale', async () => {
  expect(await listPrintedScales(await loadRingReport(HOUSE_RING, FARM_RING))).toEqual([
    '1:1250',
    '1:5000',
  ]);
});

test('prints the net total of overlapping parcels', async () => {
  const report = await loadTestReport({
    parcels: [
      await createTestParcel(),
      await createTestParcel({ inspireId: '10000002', ring: HOUSE_RING }),
    ],
  });

  const { html } = await renderPlanSheets(report, context);

  expect(html).toContain(`Net total</dt><dd>${context.formatters.formatArea(10_000)}`);
});

test('fills the title block', async () => {
  const { html } = await renderPlanSheets(await loadRingReport(HOUSE_RING), context, {
    preparedBy: 'Marsh & Wood',
    reference: 'MW/17',
  });

  expect(html).toMatch(
    /<h1>Farm North.*Marsh &amp; Wood.*MW\/17.*15 Jun 2026.*1:1250.*HM Land Registry/s,
  );
});
