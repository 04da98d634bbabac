import { expect, onTestFinished, test, vi } from 'vitest';
import { UNAVAILABLE } from '@/domain/land/land-data';
import { demoElevationSource } from '../../../dev/functions/demo-landscape';
import { composeLandDataSource } from '../../../functions/src/land/compose-land-data-source';
import { createTestParcel } from '../../support/test-parcels';

test('marks only the section whose source takes more than 15 s as unavailable', async () => {
  const parcel = await createTestParcel();
  const providers = {
    elevationSources: [demoElevationSource],
    findZones: async (section) =>
      section === 'floodZones' ? new Promise(() => undefined) : { value: [], sourceIds: [section] },
    findValuation: async () => ({ value: { priceGrid: [] }, sourceIds: [] }),
  };
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());

  const landData = composeLandDataSource(() => providers, { warn: vi.fn() }).getLandData(parcel);
  await vi.advanceTimersByTimeAsync(15_000);

  expect(await landData).toMatchObject({
    floodZones: UNAVAILABLE,
    protectedAreas: [],
    woodland: [],
  });
});
