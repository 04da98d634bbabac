import { useMutation } from '@tanstack/react-query';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useIsOnline } from '@/application/core/use-is-online';
import { useServices } from '@/application/core/use-services';
import { translateError } from '@/i18n/translate-error';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { LoadingState } from '@/ui/loading-state';

/** Stands in for an empty project list until the first sync has finished. */
export function FirstSyncState(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const { error, isSyncing } = useStore(sync);
  const isOnline = useIsOnline();
  const { mutate: retrySync } = useMutation({
    mutationFn: () => sync.syncNow(),
    meta: { showsOwnError: true },
  });
  if (isOnline && !error) {
    return <LoadingState />;
  }
  return (
    <EmptyState
      glyph={CloudOff}
      tone="warning"
      title={t('projects.notLoaded')}
      message={isOnline ? translateError(t, error) : t('errors.network-unavailable')}
    >
      <Button label={t('common.tryAgain')} isBusy={isSyncing} onPress={retrySync} />
    </EmptyState>
  );
}
