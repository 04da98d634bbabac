import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { systemClock } from '@/domain/clock';
import { computeGeometryBoundingBox } from '@/domain/geometry/bounding-box';
import { lookUpParcel, searchParcels } from '../../../functions/src/cadastre/lookup-parcel';
import { createTestParcel } from '../../support/test-parcels';

const PARCEL = await createTestParcel({ locality: 'London' });
const QUERY = { kind: 'id', countryCode: 'GB', inspireId: PARCEL.inspireId };
const REQUESTER = { clientKey: 'client' };

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

function createPendingPromise() {
  return new Promise(() => undefined);
}

/** Resolves to the result or the error that `request` has 17 s after its start. */
async function getOutcomeAfterTimeout(request) {
  const outcome = request.catch((error) => error);
  await vi.advanceTimersByTimeAsync(17_000);
  return Promise.race([outcome, 'pending']);
}

test('reports a lookup as unavailable when its sources take more than 17 s', async () => {
  const cadastre = { findParcelsById: createPendingPromise };

  const outcome = await getOutcomeAfterTimeout(lookUpParcel({ cadastre }, QUERY, REQUESTER));

  expect(outcome).toMatchObject({ code: 'source-unavailable' });
});

test('reports a search as unavailable when its sources take more than 17 s', async () => {
  const cadastre = { findParcelsById: createPendingPromise };

  const outcome = await getOutcomeAfterTimeout(
    searchParcels({ cadastre }, { countryCode: 'DE', text: '1' }, REQUESTER),
  );

  expect(outcome).toMatchObject({ code: 'source-unavailable' });
});

test('returns the parcel without neighbours when both queries together take more than 17 s', async () => {
  const parcel = { ...PARCEL, boundingBox: computeGeometryBoundingBox(PARCEL.geometry) };
  const cadastre = {
    findParcelsById: () => new Promise((resolve) => setTimeout(resolve, 9000, [parcel])),
    findParcelsAround: createPendingPromise,
  };

  const outcome = await getOutcomeAfterTimeout(
    lookUpParcel({ cadastre, clock: systemClock }, QUERY, REQUESTER),
  );

  expect(outcome).toMatchObject({ inspireId: PARCEL.inspireId, neighbourStatus: 'unavailable' });
});
