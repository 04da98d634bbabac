import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import type { LandDataState } from '@/application/land/use-land-data';
import { hasErrorCode } from '@/domain/errors/app-error';
import { translateError } from '@/i18n/translate-error';
import { LinkButton } from '@/ui/button';
import { LoadingState } from '@/ui/loading-state';
import { Notice } from '@/ui/notice';

interface LandDataStatusProps {
  state: LandDataState;
  failureMessage: string;
}

/** Explains why there is no land data to show. */
export function LandDataStatus({ state, failureMessage }: LandDataStatusProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (state.isLoading) {
    return <LoadingState message={t('land.loading')} />;
  }
  if (!isOnline) {
    return <Notice tone="neutral" message={t('land.offline')} />;
  }
  if (hasErrorCode(state.error, 'land-area-too-large')) {
    return <Notice tone="neutral" message={translateError(t, state.error)} />;
  }
  return (
    <Notice tone="warning" message={failureMessage}>
      <LinkButton label={t('common.tryAgain')} onPress={state.retryRequest} />
    </Notice>
  );
}
