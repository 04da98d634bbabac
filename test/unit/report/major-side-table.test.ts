import { expect, test } from 'vitest';
import { describeCorners } from '@/domain/report/describe-corners';
import { createParcelShape } from '@/domain/shape/shape';
import { createTestParcel, densifyRing, SQUARE_S } from '../../support/test-parcels';
import { createTestReportContext } from '../../support/test-reports';

test('gives the lengths between main corners of a shape whose sides are divided', async () => {
  const parcel = await createTestParcel({ ring: densifyRing(SQUARE_S, 4) });

  const [{ tables }] = describeCorners(createParcelShape(parcel, null), createTestReportContext());

  expect(tables[0].rows.map((cells) => cells[1])).toEqual(Array(4).fill('100.00 m'));
});
