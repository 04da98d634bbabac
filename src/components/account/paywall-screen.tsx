import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { usePlanStatus, useRefreshEntitlement } from '@/application/account/use-subscription';
import { useServices } from '@/application/core/use-services';
import { PAID_FEATURES } from '@/domain/billing/entitlement';
import { LIMITS } from '@/domain/limits';
import { Introduction } from '@/ui/introduction';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { NotFoundScreen } from '../shell/not-found-screen';
import { BenefitList } from './benefit-list';
import { PurchaseActions } from './purchase-actions';
import { usePlanDescription } from './use-plan-description';

const paramsSchema = z.object({ feature: z.enum(PAID_FEATURES).optional() });

export function PaywallScreen(): ReactElement {
  const { t } = useTranslation();
  const { paywallPrompt } = useServices();
  const params = paramsSchema.safeParse(useLocalSearchParams()).data;
  const { activePlan } = usePlanStatus();
  const planDescription = usePlanDescription();
  useRefreshEntitlement();

  useEffect(() => () => paywallPrompt.notifyClosed(), [paywallPrompt]);

  if (!params) {
    return <NotFoundScreen />;
  }
  const reason = params.feature
    ? t(`paywall.reasons.${params.feature}`, { limit: LIMITS.freeViewsPerDay })
    : t('paywall.message');
  return (
    <Screen
      kind="modal"
      title={t('paywall.title')}
      headerActions={<GuideButton article="subscription" />}
      footer={<PurchaseActions />}
    >
      {activePlan === 'pro' ? (
        <Introduction title={t('paywall.activeHeading')} message={planDescription} />
      ) : (
        <Introduction title={t('paywall.heading')} message={reason} />
      )}
      <BenefitList requestedFeature={activePlan === 'free' ? params.feature : undefined} />
    </Screen>
  );
}
