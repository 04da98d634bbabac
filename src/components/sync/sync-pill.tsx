import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '@/application/account/use-account';
import type { SyncStatus } from '@/application/sync/sync-status';
import { useSyncStatus } from '@/application/sync/use-sync-status';
import { Badge } from '@/ui/badge';
import type { Tone } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const STATUS_TONES: Record<SyncStatus, Tone> = {
  synced: 'success',
  syncing: 'info',
  offline: 'neutral',
  error: 'danger',
  refused: 'warning',
  outdated: 'warning',
};

export function SyncBadge(): ReactElement {
  const { t } = useTranslation();
  const status = useSyncStatus();
  return <Badge tone={STATUS_TONES[status]} label={t(`sync.status.${status}`)} />;
}

/** A tap opens the sync summary. Renders nothing for a guest. */
export function SyncPill(): ReactElement | null {
  const { t } = useTranslation();
  const account = useAccount();
  const status = useSyncStatus();
  if (!account) {
    return null;
  }
  return (
    <Touchable
      aria-label={t(`sync.status.${status}`)}
      onPress={() => router.navigate('/sync')}
      style={styles.pill}
    >
      <SyncBadge />
    </Touchable>
  );
}

const styles = StyleSheet.create({ pill: { justifyContent: 'center', maxWidth: '42%' } });
