import { useTranslation } from 'react-i18next';
import { usePlanStatus } from '@/application/account/use-subscription';
import { useFormatters } from '@/application/core/use-preferences';

export function usePlanDescription(): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { activePlan, planExpiresAt, isAwaitingVerification } = usePlanStatus();
  if (isAwaitingVerification) {
    return t('planStatus.confirming');
  }
  if (planExpiresAt === null) {
    return activePlan === 'pro' ? t('common.pro') : t('planStatus.free');
  }
  const date = formatDate(planExpiresAt);
  return activePlan === 'pro' ? t('planStatus.active', { date }) : t('planStatus.lapsed', { date });
}
