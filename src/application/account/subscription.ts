import { shallow } from 'zustand/vanilla/shallow';
import { verifyPurchaseEndpoint } from '@/domain/api/billing-endpoints';
import { getActivePlan, type Entitlement } from '@/domain/billing/entitlement';
import { AppError, hasErrorCode } from '@/domain/errors/app-error';
import type { Services } from '../services';
import type { Session } from './session';

export type SubscriptionContext = Pick<
  Services,
  'accountDocuments' | 'api' | 'billing' | 'clock' | 'session'
>;

/** Ignores a response that arrives after `uid` has signed out. */
function replaceEntitlement(session: Session, uid: string, entitlement: Entitlement): Session {
  const isChanged = session.account?.uid === uid && !shallow(session.entitlement, entitlement);
  return isChanged ? { ...session, entitlement } : session;
}

/** Has the server verify `purchaseToken`, and caches the entitlement that it wrote. */
async function submitPurchase(
  { api, session }: SubscriptionContext,
  uid: string,
  purchaseToken: string,
): Promise<void> {
  const entitlement = await api.callEndpoint(verifyPurchaseEndpoint, { purchaseToken }, { uid });
  await session.updateState((state) => replaceEntitlement(state, uid, entitlement));
}

function setUnverifiedPurchase(
  { session }: SubscriptionContext,
  uid: string,
  hasUnverifiedPurchase: boolean,
): Promise<void> {
  return session.updateState((state) => {
    const isChanged =
      state.account?.uid === uid && state.hasUnverifiedPurchase !== hasUnverifiedPurchase;
    return isChanged ? { ...state, hasUnverifiedPurchase } : state;
  });
}

/** After any other failure, a later verification of the same purchase can succeed. */
function isPurchaseRefusal(error: unknown): boolean {
  return hasErrorCode(error, 'purchase-refused', 'purchase-in-use');
}

async function downloadEntitlement(
  { accountDocuments, session }: SubscriptionContext,
  uid: string,
): Promise<Entitlement> {
  const entitlementBeforeRead = session.getState().entitlement;
  const entitlement = await accountDocuments.readEntitlement(uid);
  // The result of a purchase that was verified during the read is newer than the read.
  await session.updateState((state) =>
    state.entitlement === entitlementBeforeRead
      ? replaceEntitlement(state, uid, entitlement)
      : state,
  );
  return entitlement;
}

/** Picks up an operator grant, a renewal, a lapse, or a purchase whose verification had failed. */
export async function refreshEntitlement(context: SubscriptionContext, uid: string): Promise<void> {
  const { hasUnverifiedPurchase } = context.session.getState();
  const { planExpiresAt } = await downloadEntitlement(context, uid);
  const purchase = await context.billing.getCurrentPurchase();
  if (purchase && purchase.expiresAt !== planExpiresAt) {
    await submitPurchase(context, uid, purchase.purchaseToken).catch((error: unknown) => {
      if (!isPurchaseRefusal(error)) {
        throw error;
      }
    });
  }
  if (hasUnverifiedPurchase) {
    await setUnverifiedPurchase(context, uid, false);
  }
}

function hasPaidPlan({ session, clock }: SubscriptionContext): boolean {
  return getActivePlan(session.getState().entitlement, clock.now()) === 'pro';
}

/**
 * Reads the entitlement first, so that an account that already has the plan is not charged. An
 * interrupted verification resolves with `hasUnverifiedPurchase` set, for `refreshEntitlement`.
 */
export async function purchaseSubscription(
  context: SubscriptionContext,
  uid: string,
  offeringId: string,
): Promise<void> {
  await downloadEntitlement(context, uid);
  if (hasPaidPlan(context)) {
    return;
  }
  const purchase = await context.billing.purchaseOffering(offeringId);
  if (!purchase) {
    return;
  }
  await setUnverifiedPurchase(context, uid, true);
  try {
    await submitPurchase(context, uid, purchase.purchaseToken);
    await setUnverifiedPurchase(context, uid, false);
  } catch (error) {
    if (isPurchaseRefusal(error)) {
      await setUnverifiedPurchase(context, uid, false);
      throw error;
    }
  }
}

/** Rejects with `purchase-not-found` when neither the account nor the store has an active plan. */
export async function restoreSubscription(
  context: SubscriptionContext,
  uid: string,
): Promise<void> {
  const purchase = await context.billing.restorePurchase();
  if (purchase) {
    await submitPurchase(context, uid, purchase.purchaseToken);
  } else {
    await downloadEntitlement(context, uid);
  }
  if (!hasPaidPlan(context)) {
    throw new AppError('purchase-not-found', 'the store account has no active purchase');
  }
}
