import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import {
  DEMO_EMPTY_POINTS,
  DEMO_PARCELS,
  FRENCH_DEMO_PARCELS,
} from '../../../dev/demo/demo-locations';
import { PARCEL_REQUEST_LIMIT } from '../../../functions/src/cadastre/parcel-routes';
import { GUEST_VIEWS_PER_IP_ADDRESS } from '../../../functions/src/cadastre/view-quota';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import {
  requestParcelAtPoint,
  requestParcelById,
  requestParcelSearch,
  requestRemainingViews,
} from '../../support/functions/parcel-requests';
import { syncTestProject } from '../../support/functions/test-projects';
import { startTestServer } from '../../support/functions/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterEach(() => {
  server.clock.offsetMs = 0;
});
afterAll(() => server.stop());

/** Views French demo parcel number `parcelNumber`. */
function viewParcel(client, parcelNumber) {
  return requestParcelById(client, { countryCode: 'FR', inspireId: `41999 ZA ${parcelNumber}` });
}

async function viewParcels(client, parcelCount) {
  for (let parcelNumber = 1; parcelNumber <= parcelCount; parcelNumber++) {
    await viewParcel(client, parcelNumber);
  }
  return client;
}

function setServerTime(isoTime) {
  server.clock.offsetMs = Date.parse(isoTime) - Date.now();
}

describe('view quota', () => {
  it('admits the fifth new parcel view of the day', async () => {
    const client = await viewParcels(server.createClient(), 4);

    expect((await viewParcel(client, 5)).quota.remainingViews).toBe(0);
  });

  it('rejects the sixth new parcel view without sending the parcel', async () => {
    const client = await viewParcels(server.createClient(), 5);

    expect(await viewParcel(client, 6)).toEqual({
      error: {
        code: 'quota-exceeded',
        message: expect.any(String),
        details: { countryCode: 'FR', day: expect.any(String) },
      },
    });
  });

  it('admits exactly one of ten concurrent new views at a count of 4', async () => {
    const client = await viewParcels(server.createClient(), 4);

    const bodies = await Promise.all(
      Array.from({ length: 10 }, (_, index) => viewParcel(client, 10 + index)),
    );

    const outcomes = bodies.map(({ error }) => error?.code ?? 'admitted').sort();
    expect(outcomes).toEqual(['admitted', ...Array(9).fill('quota-exceeded')]);
  });

  it('reopens a parcel that was viewed today, also by a tap', async () => {
    const client = await viewParcels(server.createClient(), 5);

    const { parcel } = await requestParcelAtPoint(client, FRENCH_DEMO_PARCELS.house.point);

    expect(parcel.inspireId).toBe(FRENCH_DEMO_PARCELS.house.inspireId);
  });

  it('counts each country separately', async () => {
    const client = await viewParcels(server.createClient(), 5);

    expect((await requestParcelById(client, DEMO_PARCELS.field)).quota.remainingViews).toBe(4);
  });

  it('restarts at midnight in the country of the parcel', async () => {
    setServerTime('2030-07-01T21:50:00Z');
    const client = await viewParcels(server.createClient(), 5);

    setServerTime('2030-07-01T22:00:00Z');

    expect((await viewParcel(client, 6)).quota).toEqual({
      countryCode: 'FR',
      day: '2030-07-02',
      remainingViews: 4,
    });
  });

  it('counts neither a search nor a tap that finds no parcel', async () => {
    const client = server.createClient();

    await requestParcelSearch(client, 'GB', DEMO_PARCELS.field.inspireId);
    await requestParcelAtPoint(client, DEMO_EMPTY_POINTS.lane);

    expect(await requestRemainingViews(client, 'GB')).toBe(5);
  });

  it('keeps the count of an installation after a sign-in', async () => {
    const { installationId } = await viewParcels(server.createClient(), 2);

    const client = server.createClient({ installationId, account: await server.createAccount() });

    expect(await requestRemainingViews(client, 'FR')).toBe(3);
  });

  it('keeps the count of an account on another installation', async () => {
    const { account } = await viewParcels(await server.createSignedInClient(), 2);

    expect(await requestRemainingViews(server.createClient({ account }), 'FR')).toBe(3);
  });

  it('does not count a parcel that is saved in a project', async () => {
    const { parcel } = await viewParcel(server.createClient(), 1);
    const client = await server.createSignedInClient();
    await syncTestProject(client, { parcels: [parcel] });

    expect((await viewParcel(client, 1)).quota.remainingViews).toBe(5);
  });

  it('has no limit on the paid plan', async () => {
    const client = await viewParcels(await server.createSignedInClient(), 5);

    await grantTestPlan(server, client.account.uid);

    expect((await viewParcel(client, 6)).quota.remainingViews).toBeNull();
  });

  it('applies again after the plan lapses', async () => {
    const client = await server.createSignedInClient();

    await grantTestPlan(server, client.account.uid, { dayCount: -1 });

    expect((await viewParcel(client, 1)).quota.remainingViews).toBe(4);
  });

  it('rejects an invalid ID token instead of counting a guest view', async () => {
    const client = server.createClient({ account: { idToken: 'expired' } });

    expect((await viewParcel(client, 1)).error.code).toBe('unauthenticated');
  });
});

describe('guests at one IP address', () => {
  it('must sign in once their shared daily limit is reached', async () => {
    const ipAddress = '192.0.2.1';
    for (let viewCount = 0; viewCount < GUEST_VIEWS_PER_IP_ADDRESS; viewCount++) {
      await viewParcel(server.createClient({ ipAddress }), viewCount + 2);
    }

    expect((await viewParcel(server.createClient({ ipAddress }), 1)).error.code).toBe(
      'guest-limit-reached',
    );
  });

  it('share a limit on requests per minute', async () => {
    const sendSearch = () =>
      requestParcelSearch(server.createClient({ ipAddress: '192.0.2.2' }), 'FR', 'none');
    await Promise.all(Array.from({ length: PARCEL_REQUEST_LIMIT.maxCount }, sendSearch));

    expect((await sendSearch()).error.code).toBe('rate-limited');
  });
});
