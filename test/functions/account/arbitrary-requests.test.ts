import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as accountEndpoints from '@/domain/api/account-endpoints';
import * as billingEndpoints from '@/domain/api/billing-endpoints';
import * as chatEndpoints from '@/domain/api/chat-endpoints';
import { errorResponseSchema } from '@/domain/api/endpoint';
import { startTestServer } from '../../support/functions/test-server';

const ENDPOINTS = Object.values({ ...accountEndpoints, ...billingEndpoints, ...chatEndpoints });

/** Values that pass validation, so that some requests reach the handler. */
const VALID_FIELD_ARBITRARIES = {
  body: fc.string({ unit: 'binary' }),
  code: fc.stringMatching(/^\d{6}$/),
  cursor: fc.maxSafeNat(),
  email: fc.stringMatching(/^[\w'+.-]{1,20}@example\.test$/),
  id: fc.uuid({ version: 4 }),
  isConfirmed: fc.boolean(),
  language: fc.constant('en'),
  purchaseToken: fc.string(),
  uid: fc.uuid(),
};

let server;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function createBodyArbitrary({ requestSchema }) {
  const fieldEntries = Object.keys(requestSchema.shape).map((fieldName) => [
    fieldName,
    fc.oneof(
      { arbitrary: VALID_FIELD_ARBITRARIES[fieldName], weight: 3 },
      fc.string(),
      fc.jsonValue(),
    ),
  ]);
  return fc.record(Object.fromEntries(fieldEntries));
}

test.each(ENDPOINTS)('$path answers any body with a result or a typed error', async (endpoint) => {
  const client = await server.createSignedInClient();

  await fc.assert(
    fc.asyncProperty(createBodyArbitrary(endpoint), async (requestBody) => {
      const { status, body } = await client.callEndpoint(endpoint, requestBody);

      expect(status).toBeLessThan(500);
      expect(body).toEqual(
        expect.schemaMatching(status === 200 ? endpoint.responseSchema : errorResponseSchema),
      );
    }),
    { numRuns: 30 },
  );
});
