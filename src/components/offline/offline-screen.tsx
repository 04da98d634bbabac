import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters } from '@/application/core/use-preferences';
import { useAvailableBytes } from '@/application/offline/use-available-bytes';
import { useOfflinePacks } from '@/application/offline/use-offline-packs';
import { estimateStoredBytes } from '@/domain/offline/pack-tiles';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Screen } from '@/ui/screen';
import { GuideButton } from '../guide/guide-button';
import { PackCard } from './pack-card';

export function OfflineScreen(): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const packs = useOfflinePacks();
  const availableBytes = useAvailableBytes();
  const isOnline = useIsOnline();
  const hasActivePack = packs.some(({ state }) => state === 'queued' || state === 'downloading');
  return (
    <Screen kind="tab" title={t('offline.title')} headerActions={<GuideButton article="offline" />}>
      {packs.length === 0 ? (
        <EmptyState
          glyph={Download}
          title={t('offline.emptyTitle')}
          message={t('offline.emptyMessage')}
        >
          <Button label={t('offline.openProjects')} onPress={() => router.navigate('/projects')} />
        </EmptyState>
      ) : (
        <Row canWrap>
          <Readout
            label={t('offline.storageUsed')}
            value={formatFileSize(estimateStoredBytes(packs))}
          />
          <Readout label={t('offline.storageFree')} value={formatFileSize(availableBytes)} />
        </Row>
      )}
      {hasActivePack && (
        <Notice message={t(isOnline ? 'offline.keepOpen' : 'offline.startsWhenOnline')} />
      )}
      {packs.map((pack) => (
        <PackCard key={pack.id} pack={pack} />
      ))}
    </Screen>
  );
}
