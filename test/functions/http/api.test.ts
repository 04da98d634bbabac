import { afterAll, beforeAll, expect, test } from 'vitest';
import { startTestServer } from '../../support/functions/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

test('answers an unknown route with a typed error', async () => {
  const client = await server.createSignedInClient();

  const response = await client.callEndpoint({ path: '/unknown' });

  expect(response).toMatchObject({ status: 404, body: { error: { code: 'not-found' } } });
});
