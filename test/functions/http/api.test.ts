import { GrpcStatus } from 'firebase-admin/firestore';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import { DEMO_PARCELS } from '../../../dev/demo/demo-locations';
import { requestParcelById } from '../../support/functions/parcel-requests';
import { startTestServer } from '../../support/functions/test-server';

const VALID_BODY = { text: 'Bath', countryCode: 'GB' };

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function postText(body) {
  return server.createClient().sendRequest(searchLocalitiesEndpoint.path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body,
  });
}

test('answers an unknown route with a typed error', async () => {
  const response = await server.createClient().callEndpoint({ path: '/unknown' });

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not-found' } } });
});

test('refuses an invalid ID token on a route that guests may use', async () => {
  const client = server.createClient({ account: { idToken: 'not-a-token' } });

  expect((await client.callEndpoint(searchLocalitiesEndpoint, VALID_BODY)).status).toBe(401);
});

test('refuses malformed JSON with a typed error', async () => {
  const response = await postText('{"text":');

  expect(await response.json()).toMatchObject({ error: { code: 'invalid-request' } });
});

test('refuses a body above the size limit', async () => {
  const response = await postText(JSON.stringify({ ...VALID_BODY, padding: 'x'.repeat(100_000) }));

  expect(response.status).toBe(413);
});

test('forbids caching of a response', async () => {
  const response = await postText(JSON.stringify(VALID_BODY));

  expect(response.headers.get('cache-control')).toBe('no-store');
});

test('answers a transaction that lost to concurrent ones with a retryable error', async () => {
  vi.spyOn(server.firestore, 'runTransaction').mockRejectedValueOnce({ code: GrpcStatus.ABORTED });

  const { error } = await requestParcelById(server.createClient(), DEMO_PARCELS.field);

  expect(error.code).toBe('rate-limited');
});
