import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { createAxiosApiClient } from '@/infrastructure/http/axios-api-client';
import { startSourceServer } from '../../support/functions/source-server';

const ENDPOINT = {
  path: '/echo',
  access: 'optional',
  responseSchema: z.object({ value: z.int() }),
};
const JSON_HEADERS = { 'content-type': 'application/json' };
const CREDENTIALS = { uid: 'first-user', idToken: 'first-token' };
const QUOTA_ERROR = { code: 'quota-exceeded', message: 'viewCount=5', details: { limit: 5 } };

const reportError = vi.fn();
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
    crashReporter: { reportError },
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
  server.setHandler(() => ({ status: 402, headers: JSON_HEADERS, body: { error: QUOTA_ERROR } }));

  await expect(createClient().callEndpoint(ENDPOINT, {})).rejects.toMatchObject(QUOTA_ERROR);
});

test('reads the error code of a binary request', async () => {
  server.setHandler(() => ({
    status: 402,
    headers: JSON_HEADERS,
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

test.each([429, 500, 502, 504])(
  'treats status %i without an error code as a server failure',
  async (status) => {
    server.setHandler(() => ({ status, body: '<html>Error</html>' }));

    await expect(createClient().callEndpoint(ENDPOINT, {})).rejects.toMatchObject({
      code: 'server-unavailable',
    });
  },
);

test.each([
  ['a response that fails its schema', { body: { value: 'text' } }],
  ['an unknown error code', { status: 409, body: { error: { ...QUOTA_ERROR, code: 'new-code' } } }],
])('reports %s as an invalid response', async (_description, response) => {
  server.setHandler(() => ({ ...response, headers: JSON_HEADERS }));

  const error = await createClient()
    .callEndpoint(ENDPOINT, {})
    .catch((reason) => reason);

  expect(error.code).toBe('invalid-response');
  expect(reportError).toHaveBeenLastCalledWith(error);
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
