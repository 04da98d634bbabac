import { afterAll, describe, expect, test } from 'vitest';
import { createFakePurchaseVerifier } from '../../../dev/functions/fake-purchase-verifier';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { listDocuments } from '../../support/functions/list-documents';
import { startTestServer } from '../../support/functions/test-server';
import {
  createValidRequests,
  ENDPOINTS,
  PRIVATE_TEXT,
} from '../../support/functions/valid-requests';

const server = await startTestServer({
  createAdapters: () => ({ purchaseVerifier: createFakePurchaseVerifier() }),
});
afterAll(() => server.stop());

const { inputs, linkId } = await createValidRequests(server);
const ownerReferences = await listDocuments(server.firestore);
const expectedDocuments = await readOwnerDocuments();

async function readOwnerDocuments() {
  return (await server.firestore.getAll(...ownerReferences)).map((snapshot) => snapshot.data());
}

/** Sends the owner's valid request, with the owner's identifiers, from another paid account. */
async function sendAsOtherAccount(endpoint) {
  const client = await server.createSignedInClient();
  await grantTestPlan(server, client.account.uid);
  return client.callEndpoint(endpoint, inputs[endpoint.path]);
}

describe.each(ENDPOINTS)('$path', (endpoint) => {
  test('reveals nothing of another account in its response or by email', async () => {
    server.sentMessages.length = 0;

    const { body } = await sendAsOtherAccount(endpoint);

    const output = JSON.stringify([body, server.sentMessages]);
    expect([PRIVATE_TEXT, linkId].filter((secret) => output.includes(secret))).toEqual([]);
  });

  test('changes no document of another account', async () => {
    await sendAsOtherAccount(endpoint);

    expect(await readOwnerDocuments()).toEqual(expectedDocuments);
  });
});

test.each(ENDPOINTS.filter(({ access }) => access === 'account'))(
  '$path refuses a guest',
  async (endpoint) => {
    expect((await server.createClient().callEndpoint(endpoint, inputs[endpoint.path])).status).toBe(
      401,
    );
  },
);
