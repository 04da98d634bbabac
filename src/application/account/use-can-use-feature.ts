import { PLAN_FEATURES, type PaidFeature } from '@/domain/billing/entitlement';
import { useActivePlan } from './use-active-plan';

export function useCanUseFeature(feature: PaidFeature): boolean {
  return PLAN_FEATURES[useActivePlan()].includes(feature);
}
