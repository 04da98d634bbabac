import { expect, test } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { createPlanImage } from '@/domain/report/plan-image';
import { TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { createRectangle, createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestReport } from '../../support/test-reports';

async function describeImage(readTile, parcels) {
  const report = await loadTestReport({ parcels: parcels ?? [await createTestParcel()] });
  const { elements } = await createPlanImage(report, createTestReportContext(), readTile);
  return {
    tileCount: elements.filter(({ type }) => type === 'image').length,
    insetCount: elements.filter(({ type }) => type === 'inset').length,
    texts: elements.flatMap(({ text }) => text ?? []),
  };
}

test('shows labels, the scale bar, the north arrow and the attributions over imagery', async () => {
  const { tileCount, texts } = await describeImage(async () => TEST_PHOTO_BYTES);

  expect(tileCount).toBeGreaterThan(0);
  expect(texts).toEqual(
    expect.arrayContaining([
      '10000001',
      '1',
      '100.00 m',
      '50 m',
      'N',
      expect.stringContaining('HM Land Registry'),
      expect.stringContaining('Imagery: ©'),
    ]),
  );
});

test.each([
  ['missing', async () => null],
  ['truncated', async () => TEST_PHOTO_BYTES.slice(0, 50)],
  ['timing out', () => Promise.reject(new AppError('request-timeout', 'injected fault'))],
])(
  'uses a plain background without imagery credits when tiles are %s',
  async (_fault, readTile) => {
    const { tileCount, texts } = await describeImage(readTile);

    expect(tileCount).toBe(0);
    expect(texts.join()).not.toContain('Imagery');
  },
);

test('has a legend of lots and names', async () => {
  const parcels = [
    await createTestParcel({ name: 'Top Field', lot: { name: 'Lot 1', colorIndex: 0 } }),
    await createTestParcel({
      ring: createRectangle(530_100, 180_000, 50),
      lot: { name: 'Lot 2', colorIndex: 1 },
    }),
  ];

  const { texts } = await describeImage(async () => null, parcels);

  expect(texts.join('|')).toContain('Lot 1|10,000 m²|Lot 2|2,500 m²|1 · Top Field|10,000 m²');
});

test('has a plan for each distant site', async () => {
  const parcels = [
    await createTestParcel(),
    await createTestParcel({ ring: createRectangle(330_000, 480_000, 50) }),
  ];

  expect((await describeImage(async () => null, parcels)).insetCount).toBe(2);
});
