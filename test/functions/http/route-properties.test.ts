import { randomUUID } from 'node:crypto';
import { deflateRawSync, inflateRawSync } from 'node:zlib';
import { millisecondsInDay } from 'date-fns/constants';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { errorResponseSchema } from '@/domain/api/endpoint';
import {
  createLinkDraftEndpoint,
  publishLinkEndpoint,
  sendEmailReportEndpoint,
} from '@/domain/api/sharing-endpoints';
import { syncEndpoint } from '@/domain/api/sync-endpoints';
import { SYNC_FORMAT_VERSION } from '@/domain/sync/sync-protocol';
import { createFakePurchaseVerifier } from '../../../dev/functions/fake-purchase-verifier';
import { createApi } from '../../../functions/src/create-api';
import { createFakeTileSource } from '../../fakes/fake-tile-source';
import {
  createDrawingChange,
  createParcelChange,
  createProjectChange,
} from '../../support/functions/pushed-changes';
import { visitLink } from '../../support/functions/test-links';
import { startTestServer } from '../../support/functions/test-server';
import { createValidRequests, ENDPOINTS } from '../../support/functions/valid-requests';
import { createTestDrawingDraft, createTestParcel } from '../../support/test-parcels';

/** A request counts as a hang once the app would have stopped waiting for it. */
const APP_TIMEOUT_MS = 20_000;
const RANDOM_RUN_COUNT = 25;
const EXTREME_VALUES = { string: '../\0\ud83c', number: Number.MAX_SAFE_INTEGER };

// prettier-ignore
const SPECIAL_STRINGS = [
  '', ' ', '.', '..', 'a/b', '__name__', '__proto__', '\0', '\ud83c', '%', 'a\r\nBcc: b', '9'.repeat(2000),
];
const SAME_TYPE_ARBITRARIES = {
  string: fc.oneof(fc.constantFrom(...SPECIAL_STRINGS), fc.string({ unit: 'binary' }), fc.uuid()),
  number: fc.oneof(fc.integer({ min: -200, max: 200 }), fc.maxSafeInteger(), fc.double()),
};

const server = await startTestServer({
  createAdapters: () => ({
    purchaseVerifier: createFakePurchaseVerifier(),
    tileSource: createFakeTileSource(),
  }),
});
afterAll(() => server.stop());

function listRoutePaths({ stack = [] }, method) {
  return stack.flatMap(({ route, handle }) =>
    route?.methods[method] ? route.path : listRoutePaths(handle, method),
  );
}

const { router } = createApi(server);

/** The key paths of `value` itself and of every value nested in it. */
function listKeyPaths(value) {
  const entries = typeof value === 'object' ? Object.entries(value ?? {}) : [];
  return [
    [],
    ...entries.flatMap(([key, child]) => listKeyPaths(child).map((keys) => [key, ...keys])),
  ];
}

function replaceNestedValue(value, [key, ...keys], replaceValue) {
  return key === undefined
    ? replaceValue(value)
    : Object.assign(structuredClone(value), {
        [key]: replaceNestedValue(value[key], keys, replaceValue),
      });
}

/** Copies of `input` in which one value is arbitrary JSON, missing, or another of its own type. */
function createMutationArbitrary(input) {
  const replacerArbitrary = fc.oneof(
    fc.option(fc.jsonValue(), { nil: undefined }).map((json) => () => json),
    fc.record(SAME_TYPE_ARBITRARIES).map(createSameTypeReplacer),
  );
  return fc
    .tuple(fc.constantFrom(...listKeyPaths(input)), replacerArbitrary)
    .map(([keys, replaceValue]) => replaceNestedValue(input, keys, replaceValue));
}

/** An array is replaced with its elements twice. */
function createSameTypeReplacer(valuesByType) {
  return (value) => (Array.isArray(value) ? [...value, ...value] : valuesByType[typeof value]);
}

/** Checks `EXTREME_VALUES` in each field of `validInput`, and then random mutations of it. */
function checkMutations(validInput, checkInput) {
  const examples = listKeyPaths(validInput).map((keys) => [
    replaceNestedValue(validInput, keys, createSameTypeReplacer(EXTREME_VALUES)),
  ]);
  return fc.assert(
    fc.asyncProperty(createMutationArbitrary(validInput), (input) => {
      // A new day resets the rate limits, which would otherwise answer most requests.
      server.clock.offsetMs += millisecondsInDay;
      return checkInput(input);
    }),
    { examples, numRuns: examples.length + RANDOM_RUN_COUNT, timeout: APP_TIMEOUT_MS },
  );
}

/** Sends mutations of the route's valid input, as a guest and as the owner of the data. */
async function checkRoute(path, checkRequest) {
  const { client, inputs } = await createValidRequests(server);
  expect(inputs).toHaveProperty([path]);
  await checkMutations(inputs[path], async (input) => {
    await Promise.all([checkRequest(client, input), checkRequest(server.createClient(), input)]);
  });
}

async function expectResultOrTypedError(client, endpoint, requestBody) {
  const { status, body } = await client.callEndpoint(endpoint, requestBody);
  expect(status).not.toBe(500);
  expect(body).toEqual(
    expect.schemaMatching(status === 200 ? endpoint.responseSchema : errorResponseSchema),
  );
  return body;
}

function formatUrl(pathPattern, parameters) {
  const query = new URLSearchParams(
    Object.entries(parameters ?? {}).map(([name, value]) => [
      name,
      typeof value === 'string' ? value : JSON.stringify(value),
    ]),
  );
  const path = pathPattern.replace(/:(\w+)/g, (_match, name) =>
    encodeURIComponent(query.get(name)),
  );
  return `${path}?${query}`;
}

test('serves exactly the POST routes that the domain defines', () => {
  expect(listRoutePaths(router, 'post').sort()).toEqual(ENDPOINTS.map(({ path }) => path).sort());
});

test.each(ENDPOINTS)('POST $path answers any body with a result or a typed error', (endpoint) =>
  checkRoute(endpoint.path, (client, body) => expectResultOrTypedError(client, endpoint, body)),
);

test.each(listRoutePaths(router, 'get'))(
  'GET %s answers any URL with a result or a client error',
  (path) =>
    checkRoute(path, async (client, parameters) => {
      const response = await client.sendRequest(formatUrl(path, parameters));
      await response.arrayBuffer();
      expect(response.status).toBeLessThan(500);
    }),
);

test.each([
  ['parcel', createParcelChange, await createTestParcel()],
  ['drawing', createDrawingChange, await createTestDrawingDraft()],
])(
  'a report of any pushed %s geometry gives a result or a typed error',
  async (_type, createChange, item) => {
    const { client, inputs } = await createValidRequests(server);
    const validBytes = Buffer.from(createChange(randomUUID(), item).geometry, 'base64');

    await checkMutations(JSON.parse(inflateRawSync(validBytes)), async (geometryJson = null) => {
      const projectId = randomUUID();
      const geometry = deflateRawSync(JSON.stringify(geometryJson)).toString('base64');
      const changes = [
        createProjectChange(projectId),
        { ...createChange(projectId, item), geometry },
      ];
      const checkEndpoint = (endpoint, fields) =>
        expectResultOrTypedError(client, endpoint, { ...inputs[endpoint.path], ...fields });

      await checkEndpoint(syncEndpoint, {
        formatVersion: SYNC_FORMAT_VERSION,
        changes,
        cursor: Number.MAX_SAFE_INTEGER,
      });
      await checkEndpoint(sendEmailReportEndpoint, { projectId, requestId: randomUUID() });
      const { linkId } = await checkEndpoint(createLinkDraftEndpoint, { projectId, photoIds: [] });
      await checkEndpoint(publishLinkEndpoint, { linkId });
      expect((await visitLink(server, linkId)).status).toBeLessThan(500);
    });
  },
);
