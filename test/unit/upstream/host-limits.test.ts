import { setTimeout as delay } from 'node:timers/promises';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { addCircuitBreaker } from '../../../functions/src/upstream/circuit-breaker';
import { RequestDroppedError } from '../../../functions/src/upstream/requester';
import { createUpstreamClient } from '../../../functions/src/upstream/upstream-client';
import { createSourceContext } from '../../support/functions/source-context';
import { startSourceServer } from '../../support/functions/source-server';

// The mirror URL directs each of these sources at the loopback server.
const SOURCE = { id: 'default', defaultUrl: 'https://source.example/wfs' };
const SERIAL_SOURCE = { ...SOURCE, hostLimits: { maxConcurrency: 1 } };
const PLANNING_SOURCE = { id: 'planning', defaultUrl: 'https://www.planning.data.gov.uk/entity' };
const DEFRA_SOURCE = { id: 'defra', defaultUrl: 'https://environment.data.gov.uk/spatialdata/a' };
const LIDAR_SOURCE = { id: 'lidar', defaultUrl: 'https://environment.data.gov.uk/geoservices/a' };
const ANSWER = { body: 'answer' };

async function startHost(handleRequest = () => ANSWER, environment = {}) {
  const server = await startSourceServer(handleRequest);
  onTestFinished(() => server.stop());
  const context = createSourceContext(server, environment);
  const defaultClient = createUpstreamClient(context);
  return {
    server,
    context,
    listPages: () => server.requests.map(({ query }) => query.page),
    sendRequest: (source, page, requester, client = defaultClient) =>
      client.sendRequest(
        source,
        { query: { page }, requester: { clientKey: 'client', ...requester } },
        String,
      ),
  };
}

/** The host answers no request, except for the page `lookup`, until `endStall` is called. */
async function startStalledHost() {
  let endStall;
  const stall = new Promise((resolve) => (endStall = () => resolve(ANSWER)));
  const host = await startHost(({ query }) => (query.page === 'lookup' ? ANSWER : stall));
  return { ...host, endStall };
}

function listIndexes(length) {
  return [...Array(length).keys()];
}

describe('priority', () => {
  test('answers a lookup while 120 tiles of its host are pending', async () => {
    const { sendRequest, endStall } = await startStalledHost();
    const tiles = listIndexes(120).map((page) => sendRequest(SOURCE, page, { purpose: 'screen' }));

    expect(await sendRequest(SOURCE, 'lookup')).toBe('answer');

    endStall();
    await Promise.all(tiles);
  });

  test('sends a lookup, then the newest screen tile first, then pack tiles', async () => {
    const { sendRequest, listPages } = await startHost();

    await Promise.all([
      sendRequest(SERIAL_SOURCE, 'active', { purpose: 'pack' }),
      sendRequest(SERIAL_SOURCE, 'pack', { purpose: 'pack' }),
      sendRequest(SERIAL_SOURCE, 'old-view', { purpose: 'screen' }),
      sendRequest(SERIAL_SOURCE, 'new-view', { purpose: 'screen' }),
      sendRequest(SERIAL_SOURCE, 'lookup'),
    ]);

    expect(listPages()).toEqual(['active', 'lookup', 'new-view', 'old-view', 'pack']);
  });

  test('starts the timeout when a request leaves the queue', async () => {
    const { sendRequest } = await startHost(() => ({ ...ANSWER, delayMs: 100 }), {
      SOURCE_TIMEOUT_MS: '1500',
    });

    const answers = await Promise.all(
      listIndexes(17).map((page) => sendRequest(SERIAL_SOURCE, page, { purpose: 'screen' })),
    );

    expect(answers).toEqual(Array(17).fill('answer'));
  });
});

describe('a disconnected client', () => {
  test('has its queued request dropped', async () => {
    const { sendRequest, listPages, endStall } = await startStalledHost();
    const connection = new AbortController();
    const active = sendRequest(SERIAL_SOURCE, 'active');
    const queued = sendRequest(SERIAL_SOURCE, 'queued', { signal: connection.signal });

    connection.abort();

    await expect(queued).rejects.toThrow(RequestDroppedError);
    endStall();
    await active;
    expect(listPages()).toEqual(['active']);
  });

  test('does not cancel the request for another client that shares it', async () => {
    const { sendRequest } = await startHost();
    const connection = new AbortController();
    const outcomes = Promise.allSettled([
      sendRequest(SERIAL_SOURCE, 'active'),
      sendRequest(SERIAL_SOURCE, 'shared', { signal: connection.signal }),
      sendRequest(SERIAL_SOURCE, 'shared'),
    ]);

    connection.abort();

    expect((await outcomes)[2]).toEqual({ status: 'fulfilled', value: 'answer' });
  });
});

describe('the limits of a host', () => {
  test('send one request at a time to the Catastro, from all its sources and adapters', async () => {
    let activeCount = 0;
    const { sendRequest, context } = await startHost(async () => {
      const observedCount = ++activeCount;
      await delay(10);
      activeCount -= 1;
      return { body: String(observedCount) };
    });

    const counts = await Promise.all(
      ['parcels', 'details', 'outlines'].map((id) => {
        const source = { id, defaultUrl: `https://ovc.catastro.meh.es/${id}` };
        return sendRequest(source, 1, {}, createUpstreamClient(context));
      }),
    );

    expect(counts).toEqual(['1', '1', '1']);
  });

  test.each([
    [500, PLANNING_SOURCE],
    [15, DEFRA_SOURCE],
  ])('send at most %i requests a minute', async (maxCount, source) => {
    const { sendRequest } = await startHost();
    for (const page of listIndexes(maxCount)) {
      await sendRequest(source, page);
    }

    await expect(sendRequest(source, 'excess')).rejects.toMatchObject({
      code: 'source-unavailable',
      retryAfterSeconds: expect.any(Number),
    });
  });

  test('let a request wait for a minute that is about to end', async () => {
    const { sendRequest, context } = await startHost();
    await Promise.all(listIndexes(15).map((page) => sendRequest(DEFRA_SOURCE, page)));

    context.clock.offsetMs += 59_700;

    expect(await sendRequest(DEFRA_SOURCE, 'next')).toBe('answer');
  });

  test('leave part of the rate to lookups', async () => {
    const { sendRequest } = await startHost();
    await Promise.allSettled(
      listIndexes(20).map((page) => sendRequest(DEFRA_SOURCE, page, { purpose: 'screen' })),
    );

    expect(await sendRequest(DEFRA_SOURCE, 'lookup')).toBe('answer');
  });
});

describe('a throttled request', () => {
  const inTwoMinutes = new Date(Date.now() + 120_000).toUTCString();

  test.each([
    ['429 with seconds', SOURCE, { status: 429, headers: { 'retry-after': '120' } }],
    ['429 with a date', SOURCE, { status: 429, headers: { 'retry-after': inTwoMinutes } }],
    ['503 with seconds', SOURCE, { status: 503, headers: { 'retry-after': '120' } }],
    ['429 of planning.data.gov.uk', PLANNING_SOURCE, { status: 429 }],
    ['403 of Defra', DEFRA_SOURCE, { status: 403 }],
  ])('pauses every source of its host after a %s', async (_description, source, reply) => {
    const { sendRequest, listPages } = await startHost(() => reply);

    await Promise.allSettled([sendRequest(source, 'first')]);
    await Promise.allSettled([sendRequest({ ...source, id: 'sibling' }, 'second')]);

    expect(listPages()).toEqual(['first']);
  });

  test('does not pause the host beyond Retry-After', async () => {
    const { sendRequest, server, context } = await startHost(() => ({
      status: 429,
      headers: { 'retry-after': '120' },
    }));
    await Promise.allSettled([sendRequest(SOURCE, 'first')]);
    server.setHandler(() => ANSWER);

    context.clock.offsetMs += 120_000;

    expect(await sendRequest(SOURCE, 'second')).toBe('answer');
  });

  test('is sent again after a short Retry-After', async () => {
    const handleRequest = vi.fn(() => ANSWER);
    handleRequest.mockReturnValueOnce({ status: 429, headers: { 'retry-after': '1' } });
    const { sendRequest } = await startHost(handleRequest);

    expect(await sendRequest(SOURCE, 'first')).toBe('answer');
  });

  test("under Defra's /spatialdata does not pause its LIDAR service", async () => {
    const { sendRequest } = await startHost(({ sourceId }) =>
      sourceId === DEFRA_SOURCE.id ? { status: 403 } : ANSWER,
    );
    await Promise.allSettled([sendRequest(DEFRA_SOURCE, 'first')]);

    expect(await sendRequest(LIDAR_SOURCE, 'second')).toBe('answer');
  });
});

test('keeps the circuit closed when requests expire in the queue', async () => {
  const { sendRequest, context, endStall } = await startStalledHost();
  const client = addCircuitBreaker(createUpstreamClient(context), context.clock);
  const tiles = listIndexes(20).map((page) =>
    sendRequest(SOURCE, page, { purpose: 'screen' }, client).catch((error) => error),
  );
  context.clock.offsetMs += 15_000;
  expect(await tiles.at(-1)).toMatchObject({ code: 'source-unavailable' });

  expect(await sendRequest(SOURCE, 'lookup', {}, client)).toBe('answer');

  endStall();
  await Promise.all(tiles);
});
