import { gzipSync } from 'node:zlib';
import { afterAll, expect, test } from 'vitest';
import { LIMITS } from '@/domain/limits';
import { addCircuitBreaker } from '../../../functions/src/upstream/circuit-breaker';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { createSourceContext } from '../../support/functions/source-context';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';

const sourceServer = await startSourceServer();
const otherServer = await startSourceServer(() => ({ body: 'other' }));
const SOURCE = { id: 'test-source', defaultUrl: sourceServer.url };
const UNAVAILABLE = { code: 'source-unavailable' };

afterAll(() => [sourceServer, otherServer].forEach((server) => server.stop()));

const parseJson = (bytes) => JSON.parse(bytes.toString());

function createSender(handleRequest, { environment, source } = {}) {
  sourceServer.setHandler(handleRequest);
  const client = createUpstreamClient(createSourceContext(sourceServer, environment));
  return (request = {}, parseResponse = parseJson) =>
    client.sendRequest({ ...SOURCE, ...source }, request, parseResponse);
}

test('escapes query values', async () => {
  const sendRequest = createSender(({ query }) => ({ body: query }));

  expect(await sendRequest({ query: { id: 'a+b &c=d#e' } })).toEqual({ id: 'a+b &c=d#e' });
});

test('keeps the query of a configured source URL', async () => {
  const environment = { SOURCE_URL_TEST_SOURCE: `${sourceServer.url}/moved?key=secret` };
  const sendRequest = createSender(() => ({ body: {} }), { environment });

  await sendRequest({ path: '/items' });

  expect(sourceServer.requests).toMatchObject([
    { sourceId: 'moved', path: '/items', query: { key: 'secret' } },
  ]);
});

test('sends one request for 20 concurrent calls and a later one', async () => {
  const sendRequest = createSender(() => ({ body: {} }));

  await Promise.all(Array.from({ length: 20 }, () => sendRequest()));
  await sendRequest();

  expect(sourceServer.requests).toHaveLength(1);
});

test('caches POST requests by body', async () => {
  const sendRequest = createSender(({ body }) => ({ body }));

  expect([await sendRequest({ body: '1' }), await sendRequest({ body: '2' })]).toEqual([1, 2]);
});

test('does not cache a body that the parser rejects', async () => {
  const sendRequest = createSender(() => ({ fault: 'wrong' }));
  await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);

  sourceServer.setHandler(() => ({ body: [1] }));

  expect(await sendRequest()).toEqual([1]);
});

test.each(SOURCE_FAULTS)('reports the fault "%s" as source-unavailable', async (fault) => {
  const environment = fault === 'slow' ? { SOURCE_TIMEOUT_MS: '100' } : {};
  const sendRequest = createSender(() => ({ fault }), { environment });

  await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);
});

test('accepts a body of exactly the size limit', async () => {
  const sendRequest = createSender(() => ({ body: Buffer.alloc(LIMITS.sourceResponseBytes) }));

  expect(await sendRequest({}, (bytes) => bytes.length)).toBe(LIMITS.sourceResponseBytes);
});

test('applies the size limit after decompression', async () => {
  const body = gzipSync(Buffer.alloc(10 * LIMITS.sourceResponseBytes));
  const sendRequest = createSender(() => ({ body, headers: { 'content-encoding': 'gzip' } }));

  await expect(sendRequest({}, (bytes) => bytes.length)).rejects.toMatchObject(UNAVAILABLE);
});

test('follows a redirect within the origin', async () => {
  const sendRequest = createSender(({ sourceId }) =>
    sourceId === 'moved' ? { body: [1] } : { status: 302, headers: { location: '/moved' } },
  );

  expect(await sendRequest()).toEqual([1]);
});

test('does not follow a redirect to another origin', async () => {
  const sendRequest = createSender(() => ({ status: 302, headers: { location: otherServer.url } }));

  await expect(sendRequest()).rejects.toMatchObject(UNAVAILABLE);
  expect(otherServer.requests).toEqual([]);
});

test('retries a failed transfer up to retryCount times', async () => {
  const sendRequest = createSender(
    () => (sourceServer.requests.length < 3 ? { fault: 'error' } : { body: [1] }),
    { source: { retryCount: 2 } },
  );

  expect(await sendRequest()).toEqual([1]);
});

test('caches each byte range on its own', async () => {
  const sendRequest = createSender(({ headers }) => ({ status: 206, body: [headers.range] }));
  await sendRequest({ byteRange: { offset: 0, length: 10 } });

  expect(await sendRequest({ byteRange: { offset: 10, length: 5 } })).toEqual(['bytes=10-14']);
});

test('refuses a whole file in place of a byte range', async () => {
  const sendRequest = createSender(() => ({ body: [1] }));

  await expect(sendRequest({ byteRange: { offset: 0, length: 1 } })).rejects.toMatchObject(
    UNAVAILABLE,
  );
});

test('skips a source for 30 s after 8 consecutive failures when it has a circuit breaker', async () => {
  const context = createSourceContext(sourceServer);
  const client = addCircuitBreaker(createUpstreamClient(context), context.clock);
  const sendRequest = (page) => client.sendRequest(SOURCE, { query: { page } }, parseJson);
  sourceServer.setHandler(() => ({ fault: 'error' }));
  await Promise.allSettled([1, 2, 3, 4, 5, 6, 7, 8].map(sendRequest));
  sourceServer.setHandler(() => ({ body: [1] }));

  await expect(sendRequest(1)).rejects.toMatchObject(UNAVAILABLE);
  context.clock.offsetMs += 30_000;
  expect(await sendRequest(1)).toEqual([1]);
});
