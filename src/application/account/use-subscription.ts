import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { getActivePlan, type Plan } from '@/domain/billing/entitlement';
import { useIsOnline } from '../core/use-is-online';
import { useServices } from '../core/use-services';
import type { Offering } from './billing';
import { runInBackground } from '../core/background-task';
import { purchaseSubscription, refreshEntitlement, restoreSubscription } from './subscription';
import { useAccount } from './use-account';
import { useActivePlan } from './use-active-plan';
import { useRequireAccount } from './use-require-account';

interface PlanStatus {
  activePlan: Plan;
  /** The end of the active or lapsed paid plan. */
  planExpiresAt: number | null;
  /** The store has charged for a plan that the server has not yet verified. */
  isAwaitingVerification: boolean;
}

export type StoreAction = { kind: 'purchase'; offeringId: string } | { kind: 'restore' };

export function usePlanStatus(): PlanStatus {
  const { entitlement, hasUnverifiedPurchase } = useStore(useServices().session);
  const activePlan = useActivePlan();
  return {
    activePlan,
    planExpiresAt: entitlement.planExpiresAt,
    isAwaitingVerification: hasUnverifiedPurchase && activePlan === 'free',
  };
}

/** Refreshes the entitlement when the calling screen mounts. A failure leaves the cached one. */
export function useRefreshEntitlement(): void {
  const services = useServices();
  const uid = useAccount()?.uid;
  useEffect(() => {
    if (uid) {
      runInBackground(services, refreshEntitlement(services, uid));
    }
  }, [services, uid]);
}

export function useOfferings(): UseQueryResult<Offering[]> {
  const { billing } = useServices();
  const isOnline = useIsOnline();
  return useQuery({
    queryKey: ['offerings'],
    queryFn: () => billing.listOfferings(),
    enabled: isOnline,
  });
}

/** Leads a guest through Sign-in, runs the action, and resolves to the plan that is then active. */
export function useStoreAction(): UseMutationResult<Plan, Error, StoreAction> {
  const services = useServices();
  const { session, clock } = services;
  const requireAccount = useRequireAccount();
  return useMutation({
    mutationFn: async (action: StoreAction) => {
      await requireAccount();
      const { account } = session.getState();
      if (account) {
        await (action.kind === 'purchase'
          ? purchaseSubscription(services, account.uid, action.offeringId)
          : restoreSubscription(services, account.uid));
      }
      return getActivePlan(session.getState().entitlement, clock.now());
    },
  });
}
