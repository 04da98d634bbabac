import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsSignInExpired } from '@/application/account/use-account';
import { LinkButton } from '@/ui/button';
import { Notice } from '@/ui/notice';

export function ExpiredSignInNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isSignInExpired = useIsSignInExpired();
  if (!isSignInExpired) {
    return null;
  }
  return (
    <Notice tone="warning" message={t('signIn.expired')}>
      <LinkButton label={t('signIn.title')} onPress={() => router.navigate('/sign-in')} />
    </Notice>
  );
}
