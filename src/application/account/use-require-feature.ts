import { router } from 'expo-router';
import { canUseFeature, type PaidFeature } from '@/domain/billing/entitlement';
import { useServices } from '../core/use-services';

/**
 * Returns a function that shows the Paywall unless the plan includes `feature`, and resolves, once
 * that screen has closed, to whether it does. The Paywall leads a guest through Sign-in, so true
 * implies an account. Close any open sheet before calling it.
 */
export function useRequireFeature(): (feature: PaidFeature) => Promise<boolean> {
  const { session, clock, paywallPrompt } = useServices();
  const isAllowed = (feature: PaidFeature): boolean =>
    canUseFeature(session.getState().entitlement, feature, clock.now());
  return async (feature) => {
    if (isAllowed(feature)) {
      return true;
    }
    const wasShown = await paywallPrompt.showScreen(() =>
      router.push({ pathname: '/paywall', params: { feature } }),
    );
    return wasShown && isAllowed(feature);
  };
}
