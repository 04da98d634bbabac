import { parse } from 'csv-parse/sync';
import { expect, test } from 'vitest';
import { createScheduleTable, encodeScheduleCsv } from '@/domain/report/describe-schedule';
import { describeSummary } from '@/domain/report/describe-summary';
import {
  createRectangle,
  createTestDrawingDraft,
  createTestParcel,
} from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

const context = createTestReportContext();
const report = await loadTestReport({
  parcels: [
    await createTestParcel({
      inspireId: '3',
      name: 'Barn',
      lot: { name: 'Lot 2', colorIndex: 1 },
      ring: createRectangle(530_010, 180_010, 20),
    }),
    await createTestParcel({
      inspireId: '1',
      name: '=Paddock',
      lot: { name: 'Lot 1', colorIndex: 0 },
    }),
    await createTestParcel({
      inspireId: '2',
      lot: { name: 'Lot 1', colorIndex: 0 },
      ring: createRectangle(530_100, 180_000, 50),
    }),
  ],
});

test('lists hectares and acres by lot, with subtotals and the net total', () => {
  expect(createScheduleTable(report.schedule, context).rows.map((row) => row.cells ?? row)).toEqual(
    [
      ['Lot 1'],
      ['1', '=Paddock', '1', '1.0000', '2.4711'],
      ['2', '', '2', '0.2500', '0.6178'],
      ['Subtotal', '1.2500', '3.0888'],
      ['Lot 2'],
      ['3', 'Barn', '3', '0.0400', '0.0988'],
      ['Subtotal', '0.0400', '0.0988'],
      ['Net total', '1.2500', '3.0888'],
    ],
  );
});

test('counts overlapping land once in the total, and says so', () => {
  const [readouts, schedule] = describeSummary(report, context).blocks;

  expect(readouts.facts).toContainEqual({ label: 'Total area', value: '12,500 m²' });
  expect(schedule.footnote).toBe('Overlapping land is counted once.');
});

test('exports as CSV with decimal commas, keeping a name as text', () => {
  const rows = parse(encodeScheduleCsv(report.schedule, context, true), {
    bom: true,
    delimiter: ';',
  });

  expect([rows[0], rows[1], rows.at(-1)]).toEqual([
    ['Lot', 'No.', 'Name', 'Parcel ID', 'ha', 'ac', 'm²', 'Notes'],
    ['Lot 1', '1', "'=Paddock", '1', '1,0000', '2,4711', '10000', ''],
    ['', '', 'Net total', '', '1,2500', '3,0888', '12500', 'Overlapping land is counted once.'],
  ]);
});

test('leaves out a drawing without a lot when another drawing is in one', async () => {
  const soldPart = { ...(await createTestDrawingDraft()), lot: { name: 'Lot 1', colorIndex: 0 } };
  const keptPart = await createTestDrawingDraft({ ring: createRectangle(530_100, 180_000, 50) });

  const { schedule } = await loadTestReport({ drawings: [soldPart, keptPart] });

  expect(schedule.total.areaM2).toBeCloseTo(10_000, 0);
});
