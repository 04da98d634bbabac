import { expect, test } from 'vitest';
import { AppError } from '@/domain/errors/app-error';
import { createPlanImage } from '@/domain/report/plan-image';
import { TEST_PHOTO_BYTES } from '../../support/adapters/project-adapters';
import { createTestParcel } from '../../support/test-parcels';
import { createTestReportContext, loadTestShapes } from '../../support/test-reports';

async function describeImage(readTile) {
  const shapes = await loadTestShapes({ parcels: [await createTestParcel()] });
  const { elements } = await createPlanImage(
    'Farm North',
    shapes,
    createTestReportContext(),
    readTile,
  );
  return {
    tileCount: elements.filter(({ type }) => type === 'image').length,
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
      '20 m',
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
