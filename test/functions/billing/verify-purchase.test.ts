import { randomUUID } from 'node:crypto';
import { millisecondsInDay } from 'date-fns/constants';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { deleteAccountEndpoint } from '@/domain/api/account-endpoints';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { encodeFakePurchaseToken } from '../../../dev/account/fake-purchase-token';
import { createFakePurchaseVerifier } from '../../../dev/functions/fake-purchase-verifier';
import { readEntitlement, assertFeatureAllowed } from '../../../functions/src/billing/entitlements';
import { grantTestPlan } from '../../support/functions/grant-test-plan';
import { startTestServer } from '../../support/functions/test-server';

let server;
beforeAll(async () => {
  server = await startTestServer({
    createAdapters: () => ({ purchaseVerifier: createFakePurchaseVerifier() }),
  });
});
afterAll(() => server.stop());

function createPurchase({ purchaseId = randomUUID(), dayCount = 30 } = {}) {
  return { purchaseId, expiresAt: server.clock.now() + dayCount * millisecondsInDay };
}

function submitPurchase(client, purchase) {
  return client.callEndpoint(verifyPurchaseEndpoint, {
    purchaseToken: encodeFakePurchaseToken(purchase),
  });
}

async function createSubscriber() {
  const client = await server.createSignedInClient();
  const purchase = createPurchase();
  await submitPurchase(client, purchase);
  return { client, purchase, uid: client.account.uid };
}

test('writes the entitlement of an accepted purchase', async () => {
  const { uid, purchase } = await createSubscriber();

  expect(await readEntitlement(server, uid)).toEqual({
    plan: 'pro',
    planExpiresAt: purchase.expiresAt,
  });
});

test('writes no entitlement for a refused token', async () => {
  const client = await server.createSignedInClient();

  const { body } = await client.callEndpoint(verifyPurchaseEndpoint, { purchaseToken: 'unknown' });

  expect(body.error.code).toBe('purchase-refused');
  expect(await readEntitlement(server, client.account.uid)).toEqual(FREE_ENTITLEMENT);
});

test('refuses a token of the fake store with the production verifier', async () => {
  const productionServer = await startTestServer();
  onTestFinished(() => productionServer.stop());

  const { body } = await submitPurchase(
    await productionServer.createSignedInClient(),
    createPurchase(),
  );

  expect(body.error.code).toBe('purchase-refused');
});

test('refuses a guest', async () => {
  expect((await submitPurchase(server.createClient(), createPurchase())).status).toBe(401);
});

test("refuses a renewal of another account's purchase", async () => {
  const { purchase } = await createSubscriber();
  const renewal = createPurchase({ purchaseId: purchase.purchaseId, dayCount: 60 });

  const { body } = await submitPurchase(await server.createSignedInClient(), renewal);

  expect(body.error.code).toBe('purchase-in-use');
});

test('gives a token to one of two accounts that submit it concurrently', async () => {
  const clients = [await server.createSignedInClient(), await server.createSignedInClient()];
  const purchase = createPurchase();

  const responses = await Promise.all(clients.map((client) => submitPurchase(client, purchase)));

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
});

test('lets a new account restore the purchase of a deleted one', async () => {
  const { client, purchase } = await createSubscriber();
  await client.callEndpoint(deleteAccountEndpoint, { isConfirmed: true });

  const { body } = await submitPurchase(await server.createSignedInClient(), purchase);

  expect(body.plan).toBe('pro');
});

test('extends the plan on a renewal', async () => {
  const { client, purchase } = await createSubscriber();
  const renewal = createPurchase({ purchaseId: purchase.purchaseId, dayCount: 60 });

  expect((await submitPurchase(client, renewal)).body.planExpiresAt).toBe(renewal.expiresAt);
});

test('ends the plan when the store reports a lapse', async () => {
  const { client, purchase, uid } = await createSubscriber();

  await submitPurchase(client, createPurchase({ purchaseId: purchase.purchaseId, dayCount: -1 }));

  await expect(assertFeatureAllowed(server, uid, 'dxf-export')).rejects.toMatchObject({
    code: 'subscription-required',
  });
});

test('keeps an operator grant that outlasts the purchase', async () => {
  const { client, purchase, uid } = await createSubscriber();
  await grantTestPlan(server, uid, { dayCount: 365 });
  const expectedEntitlement = await readEntitlement(server, uid);

  expect((await submitPurchase(client, purchase)).body).toEqual(expectedEntitlement);
});
