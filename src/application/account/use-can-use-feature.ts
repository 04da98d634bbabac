import { useStore } from 'zustand';
import { canUseFeature, type PaidFeature } from '@/domain/billing/entitlement';
import { useServices } from '../core/use-services';

export function useCanUseFeature(feature: PaidFeature): boolean {
  const { session, clock } = useServices();
  return useStore(session, ({ entitlement }) => canUseFeature(entitlement, feature, clock.now()));
}
