import { millisecondsInDay } from 'date-fns/constants';
import type { Billing, Offering, StorePurchase } from '@/application/account/billing';
import type { CoreAdapters } from '@/application/core/core-services';
import { AppError } from '@/domain/errors/app-error';
import type { VerifiedPurchase } from '../../functions/src/billing/purchase-verifier';
import { encodeFakePurchaseToken } from './fake-purchase-token';

export const BILLING_PERIOD_MS = 30 * millisecondsInDay;

type PurchaseOutcome = 'success' | 'cancellation' | 'failure';

/** An app store with one monthly offering and one store account, held in memory. */
export class FakeBilling implements Billing {
  private nextOutcome: PurchaseOutcome = 'success';
  private subscription: VerifiedPurchase | null = null;
  private needsRestore = false;

  constructor(private readonly core: Pick<CoreAdapters, 'clock' | 'createUuid'>) {}

  async listOfferings(): Promise<Offering[]> {
    return [{ id: 'pro-monthly', priceText: '£9.99' }];
  }

  async purchaseOffering(offeringId: string): Promise<StorePurchase | null> {
    const outcome = this.nextOutcome;
    this.nextOutcome = 'success';
    if (outcome === 'failure') {
      throw new AppError('purchase-failed', `scripted failure for offeringId=${offeringId}`);
    }
    if (outcome === 'cancellation') {
      return null;
    }
    this.setExpiry(this.core.clock.now() + BILLING_PERIOD_MS);
    return this.restorePurchase();
  }

  async restorePurchase(): Promise<StorePurchase | null> {
    this.needsRestore = false;
    return this.getCurrentPurchase();
  }

  async getCurrentPurchase(): Promise<StorePurchase | null> {
    if (!this.subscription || this.needsRestore) {
      return null;
    }
    return {
      purchaseToken: encodeFakePurchaseToken(this.subscription),
      expiresAt: this.subscription.expiresAt,
    };
  }

  setNextOutcome(outcome: PurchaseOutcome): void {
    this.nextOutcome = outcome;
  }

  /** Simulates a subscription that was bought on another phone. */
  addRestorablePurchase(): void {
    this.setExpiry(this.core.clock.now() + BILLING_PERIOD_MS);
    this.needsRestore = true;
  }

  renewSubscription(): void {
    this.setExpiry((this.subscription?.expiresAt ?? this.core.clock.now()) + BILLING_PERIOD_MS);
  }

  lapseSubscription(): void {
    this.setExpiry(this.core.clock.now() - millisecondsInDay);
  }

  private setExpiry(expiresAt: number): void {
    const purchaseId = this.subscription?.purchaseId ?? this.core.createUuid();
    this.subscription = { purchaseId, expiresAt };
  }
}

/** Narrows the `Billing` of the dev entry or of a test device. */
export function getFakeBilling({ billing }: { billing: Billing }): FakeBilling {
  if (!(billing instanceof FakeBilling)) {
    throw new Error('services.billing must be a FakeBilling');
  }
  return billing;
}
