import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  useOfferings,
  usePlanStatus,
  useStoreAction,
  type StoreAction,
} from '@/application/account/use-subscription';
import { useIsOnline } from '@/application/core/use-is-online';
import type { Plan } from '@/domain/billing/entitlement';
import { Button, LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { closeScreen } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { showToast } from '@/ui/toast';

interface OfferProps {
  isBusy: boolean;
  onPurchase: (offeringId: string) => void;
}

function Offer({ isBusy, onPurchase }: OfferProps): ReactElement {
  const { t } = useTranslation();
  const { data: offerings, isError, refetch } = useOfferings();
  if (isError) {
    return (
      <>
        <Notice tone="danger" message={t('paywall.storeFailed')} />
        <Button variant="secondary" label={t('common.tryAgain')} onPress={refetch} />
      </>
    );
  }
  if (offerings?.length === 0) {
    return (
      <>
        <Notice message={t('paywall.unavailable')} />
        <Button label={t('paywall.contactSupport')} onPress={() => router.navigate('/support')} />
      </>
    );
  }
  const offering = offerings?.[0];
  return (
    <>
      <Text variant="section" isCentered>
        {offering ? t('paywall.price', { price: offering.priceText }) : t('common.loading')}
      </Text>
      <Button
        label={t('paywall.subscribe')}
        isBusy={isBusy || !offering}
        onPress={() => offering && onPurchase(offering.id)}
      />
    </>
  );
}

export function PurchaseActions(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { activePlan, isAwaitingVerification } = usePlanStatus();
  const { mutate, isPending } = useStoreAction();

  function closeIfSubscribed(plan: Plan): void {
    if (plan === 'pro') {
      showToast('success', t('paywall.activated'));
      closeScreen();
    }
  }
  const runAction = (action: StoreAction): void => mutate(action, { onSuccess: closeIfSubscribed });

  if (activePlan === 'pro') {
    return <Button label={t('common.continue')} isBusy={isPending} onPress={closeScreen} />;
  }
  if (isAwaitingVerification) {
    return <Notice title={t('planStatus.confirming')} message={t('paywall.confirming')} />;
  }
  if (!isOnline) {
    return <Notice tone="warning" title={t('common.offline')} message={t('paywall.offline')} />;
  }
  return (
    <>
      <Offer
        isBusy={isPending}
        onPurchase={(offeringId) => runAction({ kind: 'purchase', offeringId })}
      />
      <LinkButton
        label={t('paywall.restore')}
        isDisabled={isPending}
        onPress={() => runAction({ kind: 'restore' })}
      />
    </>
  );
}
