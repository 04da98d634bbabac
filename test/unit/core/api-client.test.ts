import { afterAll, beforeAll, expect, test } from 'vitest';
import { z } from 'zod';
import { createAxiosApiClient } from '@/infrastructure/http/axios-api-client';
import { startSourceServer } from '../../support/functions/source-server';

const ENDPOINT = {
  path: '/echo',
  access: 'optional',
  responseSchema: z.object({ value: z.int() }),
};
const CREDENTIALS = { uid: 'first-user', idToken: 'first-token' };
const QUOTA_ERROR = { code: 'quota-exceeded', message: 'viewCount=5', details: { limit: 5 } };

let server;
beforeAll(async () => {
  server = await startSourceServer();
});
afterAll(() => server.stop());

function createClient(getCredentials = async () => CREDENTIALS) {
  return createAxiosApiClient({
    baseUrl: server.url,
    installationId: 'installation',
    getCredentials,
  });
}

test.each([
  ['optional', 'Bearer first-token'],
  ['public', undefined],
])(
  'sends to a route with %s access the Authorization header %s',
  async (access, expectedHeader) => {
    server.setHandler(() => ({ body: { value: 1 } }));

    await createClient().callEndpoint({ ...ENDPOINT, access }, {});

    expect(server.requests[0].headers.authorization).toBe(expectedHeader);
  },
);

test('rejects with the code and details of an error response', async () => {
  server.setHandler(() => ({ status: 402, body: { error: QUOTA_ERROR } }));

  await expect(createClient().callEndpoint(ENDPOINT, {})).rejects.toMatchObject(QUOTA_ERROR);
});

test('reads the error code of a binary request', async () => {
  server.setHandler(() => ({
    status: 402,
    headers: { 'content-type': 'application/json' },
    body: { error: QUOTA_ERROR },
  }));

  await expect(createClient().getBytes('/tile', 'account')).rejects.toMatchObject(QUOTA_ERROR);
});

test('treats the page of a captive portal as no connection', async () => {
  server.setHandler(() => ({ fault: 'wrong' }));

  await expect(createClient().callEndpoint(ENDPOINT, {})).rejects.toMatchObject({
    code: 'network-unavailable',
  });
});

test('times out on a server that does not answer', async () => {
  server.setHandler(() => ({ fault: 'slow' }));

  await expect(createClient().callEndpoint(ENDPOINT, {}, { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'request-timeout',
  });
});

test('times out on a stalled token refresh', async () => {
  const client = createClient(() => new Promise(() => undefined));

  await expect(client.callEndpoint(ENDPOINT, {}, { timeoutMs: 50 })).rejects.toMatchObject({
    code: 'request-timeout',
  });
});

test('does not send the request of one account with the token of another', async () => {
  await expect(
    createClient().callEndpoint(ENDPOINT, {}, { uid: 'second-user' }),
  ).rejects.toMatchObject({ code: 'unauthenticated' });
});
