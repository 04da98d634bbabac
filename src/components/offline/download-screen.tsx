import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { useIsOnline } from '@/application/core/use-is-online';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import type { PackRequest } from '@/application/offline/offline-services';
import { useAvailableBytes } from '@/application/offline/use-available-bytes';
import { useOfflinePack } from '@/application/offline/use-offline-packs';
import { usePackRequest } from '@/application/offline/use-pack-request';
import { findCountryAtPoint } from '@/domain/country/find-country';
import { getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { LIMITS } from '@/domain/limits';
import { getPackStatus } from '@/domain/offline/pack-status';
import { estimatePackSize } from '@/domain/offline/pack-tiles';
import { planOfflinePack, type PackPlan } from '@/domain/offline/plan-offline-pack';
import { hasPackOutlines } from '@/domain/tiles/pack-tile-response';
import { Button, LinkButton } from '@/ui/button';
import { Card } from '@/ui/card';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Readout } from '@/ui/readout';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { GuideButton } from '../guide/guide-button';
import { QueryRoute } from '../shell/query-route';
import { PackBadge } from './offline-badge';
import { PackAreaMap } from './pack-area-map';
import { PackProgress } from './pack-card';

function hasOutlinesAt(boundingBox: BoundingBox): boolean {
  const countryCode = findCountryAtPoint(getBoundingBoxCenter(boundingBox));
  return countryCode !== null && hasPackOutlines(countryCode);
}

function SizeEstimate({
  plan,
  storedBytes,
}: {
  plan: PackPlan;
  storedBytes: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const availableBytes = useAvailableBytes();
  const { sizeBytes } = estimatePackSize(plan.regions);
  return (
    <>
      <Row canWrap>
        <Readout label={t('offline.estimatedSize')} value={formatFileSize(sizeBytes)} />
        <Readout label={t('offline.storageFree')} value={formatFileSize(availableBytes)} />
      </Row>
      {sizeBytes - storedBytes > availableBytes && (
        <Notice tone="warning" message={t('offline.notEnoughSpace')} />
      )}
    </>
  );
}

function DownloadForm({ request }: { request: PackRequest }): ReactElement {
  const { t } = useTranslation();
  const { offlinePacks } = useServices();
  const requireFeature = useRequireFeature();
  const canDownload = useCanUseFeature('offline-maps');
  const isOnline = useIsOnline();
  const pack = useOfflinePack(request.subject);
  const download = useMutation({
    mutationFn: async () => {
      if (await requireFeature('offline-maps')) {
        await offlinePacks.queuePack(request);
      }
    },
  });
  const { mutate: cancelDownload } = useMutation({
    mutationFn: (packId: string) => offlinePacks.cancelDownload(packId),
  });

  const header = {
    title: t('offline.downloadTitle'),
    subtitle: request.name,
    headerActions: <GuideButton article="offline" />,
  };
  if (request.boundingBoxes.length === 0) {
    return (
      <Screen {...header}>
        <EmptyState
          glyph={Download}
          title={t('offline.nothingToDownload')}
          message={t('offline.nothingToDownloadHint')}
        />
      </Screen>
    );
  }

  const plan = planOfflinePack(request.boundingBoxes);
  const isTooLarge = plan.tileCount > LIMITS.packTilesPerLayer;
  const status = pack && getPackStatus(pack, request.boundingBoxes);
  const canQueue = status === undefined || status === 'stale';
  return (
    <Screen
      {...header}
      footer={
        canQueue ? (
          <Button
            glyph={canDownload ? Download : Lock}
            label={t(pack ? 'offline.update' : 'offline.download')}
            isDisabled={isTooLarge}
            isBusy={download.isPending}
            onPress={download.mutate}
          />
        ) : (
          <Button
            variant={status === 'ready' ? 'primary' : 'secondary'}
            label={t('common.done')}
            onPress={closeScreen}
          />
        )
      }
    >
      {isTooLarge && (
        <Notice
          tone="danger"
          message={t('errors.pack-too-large', { limit: LIMITS.packTilesPerLayer })}
        />
      )}
      {status === 'stale' && <Notice tone="warning" message={t('offline.staleHint')} />}
      {pack && !canQueue ? (
        <Card>
          <Row>
            <PackBadge pack={pack} />
          </Row>
          {status !== 'ready' && (
            <>
              <PackProgress pack={pack} />
              <LinkButton
                label={t('offline.cancelDownload')}
                onPress={() => cancelDownload(pack.id)}
              />
            </>
          )}
        </Card>
      ) : (
        <SizeEstimate plan={plan} storedBytes={pack?.bytes ?? 0} />
      )}
      {status === 'downloading' && <Notice message={t('offline.keepOpen')} />}
      {!isOnline && status !== 'ready' && status !== 'paused' && (
        <Notice message={t('offline.startsWhenOnline')} />
      )}
      {(isOnline || pack?.state === 'ready') && <PackAreaMap regions={plan.regions} />}
      <Text color="textSecondary">
        {t(
          request.boundingBoxes.every(hasOutlinesAt)
            ? 'offline.downloadDescription'
            : 'offline.downloadDescriptionWithoutOutlines',
        )}
      </Text>
    </Screen>
  );
}

export function DownloadScreen(): ReactElement {
  const { t } = useTranslation();
  const query = usePackRequest(useLocalSearchParams());
  return (
    <QueryRoute
      title={t('offline.downloadTitle')}
      query={query}
      renderScreen={(request) => <DownloadForm request={request} />}
    />
  );
}
