import { afterAll, beforeAll, expect, test } from 'vitest';
import { searchLocalitiesEndpoint } from '@/domain/api/locality-endpoints';
import { createLocalitySource } from '../../../functions/src/search/create-locality-source';
import { SOURCE_FAULTS, startSourceServer } from '../../support/functions/source-server';
import { startTestServer } from '../../support/functions/test-server';

let sourceServer;
let server;

beforeAll(async () => {
  sourceServer = await startSourceServer();
  server = await startTestServer({
    environment: { ...sourceServer.environment, SOURCE_TIMEOUT_MS: '3000' },
    createAdapters: (context) => ({ localitySource: createLocalitySource(context) }),
  });
});

afterAll(async () => {
  sourceServer.stop();
  await server.stop();
});

function searchLocalities(text, countryCode = 'GB') {
  return server.createClient().callEndpoint(searchLocalitiesEndpoint, { text, countryCode });
}

test('finds a city by its native name in the bundled gazetteer', async () => {
  const { body } = await searchLocalities('warszawa', 'PL');

  expect(body.localities[0]).toMatchObject({
    lat: expect.closeTo(52.23, 1),
    lon: expect.closeTo(21.01, 1),
  });
});

test('looks up a postcode typed in lower case without a space', async () => {
  sourceServer.setHandler(({ query }) => ({
    body: {
      features:
        query.where === "PCDS='EC2Y 5AS'"
          ? [{ attributes: { PCDS: 'EC2Y 5AS', LAT: 51.5177, LONG: -0.0939 } }]
          : [],
    },
  }));

  const { body } = await searchLocalities('ec2y5as');

  expect(body.localities).toEqual([
    { kind: 'postcode', name: 'EC2Y 5AS', lat: 51.5177, lon: -0.0939 },
  ]);
});

test('places a postcode district at the median of its postcodes', async () => {
  const features = [51.45, 51.46, 55].map((LAT) => ({
    attributes: { PCDS: 'SE24 0AA', LAT, LONG: -0.1 },
  }));
  sourceServer.setHandler(() => ({ body: { features } }));

  const { body } = await searchLocalities('Dulwich Road SE24');

  expect(body.localities).toEqual([{ kind: 'postcode', name: 'SE24', lat: 51.46, lon: -0.1 }]);
});

test.each([
  ['Chedworth, Gloucestershire', 'Chedworth'],
  ['London, UK', 'London'],
])('finds %j in the bundled gazetteer', async (text, expectedName) => {
  expect((await searchLocalities(text)).body.localities[0].name).toBe(expectedName);
});

test('omits a postcode that has no position', async () => {
  sourceServer.setHandler(() => ({
    body: { features: [{ attributes: { PCDS: 'GY1 1AA', LAT: 99.999999, LONG: 0 } }] },
  }));

  expect((await searchLocalities('GY1 1AA')).body.localities).toEqual([]);
});

test('reports an error sent with HTTP 200 as unavailable', async () => {
  sourceServer.setHandler(() => ({ body: { error: { code: 400, message: 'Invalid URL' } } }));

  expect((await searchLocalities('N1 1AA')).body.error.code).toBe('source-unavailable');
});

test.each(SOURCE_FAULTS)('reports a postcode source fault as unavailable: %s', async (fault) => {
  sourceServer.setHandler(() => ({ fault }));

  expect((await searchLocalities('N2 2AA')).body.error.code).toBe('source-unavailable');
});

test('accepts text at the length limit', async () => {
  expect((await searchLocalities('a'.repeat(200))).status).toBe(200);
});

test('refuses text above the length limit and names the limit', async () => {
  expect((await searchLocalities('a'.repeat(20_000))).body.error).toMatchObject({
    code: 'invalid-request',
    message: expect.stringContaining('200'),
  });
});
