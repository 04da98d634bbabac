import { expect, test, vi } from 'vitest';
import { signOut } from '@/application/account/sign-in';
import {
  purchaseSubscription,
  refreshEntitlement,
  restoreSubscription,
} from '@/application/account/subscription';
import { FREE_ENTITLEMENT } from '@/domain/billing/entitlement';
import { AppError } from '@/domain/errors/app-error';
import { BILLING_PERIOD_MS } from '../../../dev/account/fake-billing';
import { decodeFakePurchaseToken } from '../../../dev/account/fake-purchase-token';
import { createAccountContext, TEST_UID } from '../../support/account-context';

const OFFERING_ID = 'pro-monthly';
const GRANTED_ENTITLEMENT = { plan: 'pro', planExpiresAt: null };

function createContext(initialEntitlement = FREE_ENTITLEMENT) {
  let serverEntitlement = initialEntitlement;
  return createAccountContext({
    accountDocuments: { readEntitlement: vi.fn(async () => serverEntitlement) },
    api: {
      callEndpoint: vi.fn(async (_endpoint, { purchaseToken }) => {
        serverEntitlement = {
          plan: 'pro',
          planExpiresAt: decodeFakePurchaseToken(purchaseToken).expiresAt,
        };
        return serverEntitlement;
      }),
    },
  });
}

function getCachedEntitlement({ session }) {
  return session.getState().entitlement;
}

test('picks up an operator grant', async () => {
  const context = await createContext(GRANTED_ENTITLEMENT);

  await refreshEntitlement(context, TEST_UID);

  expect(getCachedEntitlement(context)).toEqual(GRANTED_ENTITLEMENT);
});

test('picks up a renewal', async () => {
  const context = await createContext();
  await purchaseSubscription(context, TEST_UID, OFFERING_ID);
  const expectedExpiresAt = getCachedEntitlement(context).planExpiresAt + BILLING_PERIOD_MS;
  context.billing.renewSubscription();

  await refreshEntitlement(context, TEST_UID);

  expect(getCachedEntitlement(context).planExpiresAt).toBe(expectedExpiresAt);
});

test('does not verify an unchanged purchase again', async () => {
  const context = await createContext();
  await purchaseSubscription(context, TEST_UID, OFFERING_ID);

  await refreshEntitlement(context, TEST_UID);

  expect(context.api.callEndpoint).toHaveBeenCalledOnce();
});

test('recovers a purchase whose verification failed', async () => {
  const context = await createContext();
  context.api.callEndpoint.mockRejectedValueOnce(
    new AppError('network-unavailable', 'injected fault'),
  );
  await purchaseSubscription(context, TEST_UID, OFFERING_ID);

  await refreshEntitlement(context, TEST_UID);

  expect(getCachedEntitlement(context).plan).toBe('pro');
});

test('stops waiting for a purchase that the server refuses on a retry', async () => {
  const context = await createContext();
  context.api.callEndpoint
    .mockRejectedValueOnce(new AppError('network-unavailable', 'injected fault'))
    .mockRejectedValueOnce(new AppError('purchase-refused', 'injected refusal'));
  await purchaseSubscription(context, TEST_UID, OFFERING_ID);

  await refreshEntitlement(context, TEST_UID);

  expect(context.session.getState().hasUnverifiedPurchase).toBe(false);
});

test('reports a refused purchase', async () => {
  const context = await createContext();
  context.api.callEndpoint.mockRejectedValueOnce(
    new AppError('purchase-in-use', 'injected refusal'),
  );

  await expect(purchaseSubscription(context, TEST_UID, OFFERING_ID)).rejects.toThrow(
    'injected refusal',
  );
});

test('does not charge an account that already has the plan', async () => {
  const context = await createContext(GRANTED_ENTITLEMENT);

  await purchaseSubscription(context, TEST_UID, OFFERING_ID);

  expect(await context.billing.getCurrentPurchase()).toBeNull();
});

test('keeps the free plan when the user cancels the purchase', async () => {
  const context = await createContext();
  context.billing.setNextOutcome('cancellation');

  await purchaseSubscription(context, TEST_UID, OFFERING_ID);

  expect(getCachedEntitlement(context)).toEqual(FREE_ENTITLEMENT);
});

test('finds nothing to restore in a lapsed purchase', async () => {
  const context = await createContext();
  context.billing.lapseSubscription();

  await expect(restoreSubscription(context, TEST_UID)).rejects.toMatchObject({
    code: 'purchase-not-found',
  });
});

test('discards an entitlement that arrives after sign-out', async () => {
  const context = await createContext();
  context.accountDocuments.readEntitlement.mockImplementationOnce(async () => {
    await signOut(context);
    return GRANTED_ENTITLEMENT;
  });

  await refreshEntitlement(context, TEST_UID);

  expect(getCachedEntitlement(context)).toEqual(FREE_ENTITLEMENT);
});
