import { extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { afterAll, describe, expect, test } from 'vitest';
import { renderPlanSheets } from '@/domain/report/render-plan-sheets';
import { renderPrintReport } from '@/domain/report/render-print-report';
import { createFieldRing } from '../../../bench/support/field-ring';
import { printHtml } from '../../../bench/support/print-html';
import { launchChromium } from '../../../scripts/launch-chromium';
import { TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { createTestLandData } from '../../support/test-land-data';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import {
  createTestCornerRecord,
  createTestReportContext,
  loadTestReport,
  REPORT_DATE,
} from '../../support/test-reports';

const MM_PER_POINT = 25.4 / 72;
const EDGE_COLOR = '#d92d20';

// PDF.js needs this method of Node 21 to list the drawing operators of a page.
Object.assign(ArrayBuffer.prototype, {
  transferToFixedLength(byteLength) {
    return this.slice(0, byteLength);
  },
});

const browser = await launchChromium();
afterAll(() => browser.close());

/** The size of the first path on `page` that is stroked in the red of a parcel's edging. */
async function measureRedPathMm(page) {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await page.getOperatorList();
  const states = [{ scale: 1, strokeColor: null }];
  for (const [index, operator] of fnArray.entries()) {
    const operands = argsArray[index];
    const state = states.at(-1);
    if (operator === OPS.save) {
      states.push({ ...state });
    } else if (operator === OPS.restore) {
      states.pop();
    } else if (operator === OPS.transform) {
      state.scale *= operands[0];
    } else if (operator === OPS.setStrokeRGBColor) {
      state.strokeColor = operands[0];
    } else if (operator === OPS.constructPath && state.strokeColor === EDGE_COLOR) {
      const [left, top, right, bottom] = operands[2];
      return [right - left, bottom - top].map((length) => length * state.scale * MM_PER_POINT);
    }
  }
}

test('prints a 100 m square on A4 at 1:1250 with sides of 80.0 mm', async () => {
  const report = await loadTestReport({ parcels: [await createTestParcel()] });

  const pdf = await printHtml(browser, await renderPrintReport(report, createTestReportContext()));

  const document = await getDocumentProxy(pdf);
  const page = await document.getPage(1);
  expect(page.view.map(Math.round)).toEqual([0, 0, 595, 842]);
  expect((await extractText(document)).text[0]).toContain('Scale 1:1250');
  expect(await measureRedPathMm(page)).toEqual([expect.closeTo(80, 1), expect.closeTo(80, 1)]);
});

describe.each([
  ['portrait', 100, [0, 0, 595, 842]],
  ['landscape', 250, [0, 0, 842, 595]],
])('a %s plan of a parcel %i m wide', async (_orientation, widthM, expectedView) => {
  const parcels = [await createTestParcel({ ring: createRectangle(530_000, 180_000, widthM, 50) })];
  const report = await loadTestReport({ parcels, title: 'Woodland '.repeat(9).trim() });
  const options = {
    preparedBy: 'Marsh & Wood Solicitors, '.repeat(2),
    reference: 'MW/2026/'.repeat(7),
  };
  const { html } = await renderPlanSheets(report, createTestReportContext(), options);

  test('is one A4 page at a true 1:1250', async () => {
    const document = await getDocumentProxy(await printHtml(browser, html));

    const page = await document.getPage(1);
    expect(document.numPages).toBe(1);
    expect(page.view.map(Math.round)).toEqual(expectedView);
    expect(await measureRedPathMm(page)).toEqual([
      expect.closeTo(0.8 * widthM, 1),
      expect.closeTo(40, 1),
    ]);
  });

  test('keeps its credits inside the printable area', async () => {
    const page = await browser.newPage();
    await page.setContent(html);

    const [sheet, credits] = await Promise.all(
      ['.page', '.credits'].map((selector) => page.locator(selector).boundingBox()),
    );
    expect(sheet.height - credits.y - credits.height).toBeGreaterThan(20);
  });
});

describe('a report with crowded plans and long texts', async () => {
  const longText = 'Grundstücksgrenze am WALDRAND, Межа ділянки. ';
  const parcels = await Promise.all(
    [25, 70, 300].map((cornerCount) =>
      createTestParcel({
        inspireId: 'W'.repeat(200),
        locality: longText.repeat(3),
        landData: createTestLandData(),
        ring: createFieldRing(cornerCount),
      }),
    ),
  );
  const photoUrl = `data:image/jpeg;base64,${Buffer.from(TEST_PHOTO_BYTES).toString('base64')}`;
  const report = await loadTestReport({
    parcels: parcels.map((parcel, colorIndex) => ({
      ...parcel,
      name: 'W'.repeat(80),
      lot: { name: `${colorIndex}`.padEnd(80, 'W'), colorIndex },
    })),
    title: 'W'.repeat(80),
    notes: [longText.repeat(110), 'm'.repeat(5000), 'Line\n'.repeat(90)].map((text) => ({
      text,
      updatedAt: REPORT_DATE,
    })),
    createCornerRecords: (shapes) =>
      shapes[1].boundary.corners.map(({ number }) => createTestCornerRecord(shapes[1], number)),
    photos: Array(9).fill({ id: 'photo', url: photoUrl, createdAt: REPORT_DATE }),
  });
  const html = await renderPrintReport(report, createTestReportContext(), {
    listsAllCorners: true,
  });

  async function evaluateReport(evaluate) {
    const page = await browser.newPage();
    await page.setContent(html);
    return page.evaluate(evaluate);
  }

  test('has the disclaimer and the right page number on every page', async () => {
    const { text: pageTexts, totalPages } = await extractText(await printHtml(browser, html));

    pageTexts.forEach((pageText, index) => {
      expect(pageText).toContain('for information only');
      expect(pageText).toContain(`Page ${index + 1} of ${totalPages}`);
    });
  });

  test('keeps the content of every page above its footer', async () => {
    const clearances = await evaluateReport(() =>
      [...document.querySelectorAll('.page-footer')].map(
        (footer) =>
          footer.getBoundingClientRect().top -
          footer.previousElementSibling.getBoundingClientRect().bottom,
      ),
    );

    expect(Math.min(...clearances)).toBeGreaterThan(0);
  });

  test('has no upright label that overlaps another', async () => {
    const boxes = await evaluateReport(() =>
      [...document.querySelectorAll('svg text:not([stroke], [transform])')].map((text) =>
        text.getBoundingClientRect().toJSON(),
      ),
    );

    // The box of a line of text is taller than its glyphs, which fill its middle 70%.
    const doOverlap = (first, second) =>
      first !== second &&
      first.left < second.right &&
      second.left < first.right &&
      Math.abs(first.top - second.top) < 0.7 * first.height;
    expect(boxes.length).toBeGreaterThan(50);
    expect(boxes.filter((first) => boxes.some((second) => doOverlap(first, second)))).toEqual([]);
  });
});
