import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import { countVertices } from '@/domain/geometry/positions';
import { createFigure } from '@/domain/report/create-figures';
import { renderPlanSheets } from '@/domain/report/render-plan-sheets';
import { renderScaledFigure } from '@/domain/report/render-scaled-figure';
import { printHtml } from '../../../bench/support/print-html';
import { createTitleContextReader, readAllTitles } from '../../../bench/support/title-context';
import { launchChromium } from '../../../scripts/launch-chromium';
import { getReferencePath } from '../../support/reference-data';
import { createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

const titles = await readAllTitles(getReferencePath('cadastre/GB/hmlr-lambeth-full.gml.xz'));

async function loadTitleReport({ inspireId, geometry }) {
  return loadTestReport({
    parcels: [await createTestParcel({ inspireId, parts: geometry.coordinates })],
  });
}

test('writes a length on the plan of every title with over 100 vertices', async () => {
  const context = createTestReportContext();
  const crowdedTitles = titles.filter(({ geometry }) => countVertices(geometry) > 100);

  const idsWithoutLength = [];
  for (const title of crowdedTitles) {
    const report = await loadTitleReport(title);
    const { html } = await renderScaledFigure(
      createFigure(report, report.shapes, context),
      context,
    );
    if (!/\.\d\d m<\/text>/.test(html.source)) {
      idsWithoutLength.push(title.inspireId);
    }
  }

  expect(crowdedTitles.length).toBeGreaterThan(400);
  expect(idsWithoutLength).toEqual([]);
});

test('prints the street of title 37375732 as text', async () => {
  const report = await loadTitleReport(titles.find(({ inspireId }) => inspireId === '37375732'));
  const readContextTile = createTitleContextReader(
    titles,
    getReferencePath('streets/south-london.pmtiles'),
  );
  const browser = await launchChromium();
  onTestFinished(() => browser.close());

  const { html } = await renderPlanSheets(report, createTestReportContext({ readContextTile }));

  expect((await extractText(await printHtml(browser, html))).text[0]).toContain('Guernsey Grove');
});
