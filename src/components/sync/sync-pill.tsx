import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/application/account/use-account';
import { useServices } from '@/application/core/use-services';
import { useSyncStatus, type SyncStatus } from '@/application/sync/use-sync-status';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const STATUS_TONES: Record<SyncStatus, Tone> = {
  synced: 'success',
  syncing: 'info',
  offline: 'neutral',
  error: 'danger',
  refused: 'warning',
};

/** A tap syncs again, or lists the refused records. Renders nothing for a guest. */
export function SyncPill(): ReactElement | null {
  const { t } = useTranslation();
  const { sync } = useServices();
  const account = useAccount();
  const status = useSyncStatus();
  const { mutate: syncNow } = useMutation({ mutationFn: () => sync.syncNow() });
  if (!account) {
    return null;
  }
  const label = t(`sync.status.${status}`);
  return (
    <Touchable
      aria-label={label}
      accessibilityHint={status === 'refused' ? undefined : t('sync.retryHint')}
      onPress={status === 'refused' ? () => router.navigate('/not-synced') : syncNow}
      style={styles.pill}
    >
      <Badge tone={STATUS_TONES[status]} label={label} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ pill: { justifyContent: 'center', maxWidth: '42%' } });
