import { afterAll, beforeAll, expect, test } from 'vitest';
import { getViewQuotaEndpoint } from '@/domain/api/parcel-endpoints';
import {
  searchAddressesEndpoint,
  searchDeedReferenceEndpoint,
} from '@/domain/api/search-endpoints';
import { LIMITS } from '@/domain/limits';
import { createAddressRegister } from '../../../functions/src/search/address-register';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { startSourceServer } from '../../support/functions/source-server';
import { startTestServer } from '../../support/functions/test-server';

const mapCenter = { lat: 52.2, lon: 21 };

let sourceServer;
let server;

beforeAll(async () => {
  sourceServer = await startSourceServer();
  server = await startTestServer({
    environment: sourceServer.environment,
    createAdapters: (context) => ({
      addressRegister: createAddressRegister(createUpstreamClient(context), context.readGridFile),
    }),
  });
});

afterAll(async () => {
  sourceServer.stop();
  await server.stop();
});

async function searchPolishAddresses(text) {
  const query = { text, countryCode: 'PL', mapCenter };
  return (await server.createClient().callEndpoint(searchAddressesEndpoint, query)).body;
}

test('tries the next form of a Polish address, and converts its grid point', async () => {
  const result = { city: 'Stare Lipki', street: null, number: '12', x: '637000', y: '486000' };
  sourceServer.setHandler(({ query }) => ({
    body: { results: query.address === 'Stare Lipki 12' ? { 1: result } : null },
  }));

  expect((await searchPolishAddresses('Stare Lipki 12')).addresses).toEqual([
    {
      kind: 'address',
      label: 'Stare Lipki 12',
      lat: expect.closeTo(52.22299, 5),
      lon: expect.closeTo(21.006299, 5),
    },
  ]);
});

test('reports a block by the register as unavailable, not as no address', async () => {
  sourceServer.setHandler(() => ({ body: { notice: 'blocked for abuse' } }));

  expect((await searchPolishAddresses('Lipki 14')).error.code).toBe('source-unavailable');
});

test('finding a parcel by its deed reference counts no view', async () => {
  const client = server.createClient();
  const reference = { municipality: 'Bornéville', regions: [], section: 'ZA', number: '16' };

  const search = await client.callEndpoint(searchDeedReferenceEndpoint, {
    ...reference,
    countryCode: 'FR',
    mapCenter,
  });

  const quota = await client.callEndpoint(getViewQuotaEndpoint, { countryCode: 'FR' });
  expect(search.body.parcels).toHaveLength(1);
  expect(quota.body.remainingViews).toBe(LIMITS.freeViewsPerDay);
});
