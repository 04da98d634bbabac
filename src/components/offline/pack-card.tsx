import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { usePackDetails } from '@/application/offline/use-offline-packs';
import type { OfflinePack } from '@/domain/offline/offline-pack';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress-bar';
import { Text } from '@/ui/text';
import { useSheet } from '@/ui/use-sheet';
import { PackBadge } from './offline-badge';

/** The progress of an unfinished pack, and the control that pauses or continues it. */
export function PackProgress({ pack }: { pack: OfflinePack }): ReactElement {
  const { t } = useTranslation();
  const { offlinePacks } = useServices();
  const requireFeature = useRequireFeature();
  const pause = useMutation({ mutationFn: () => offlinePacks.pausePack(pack.id) });
  const resume = useMutation({
    mutationFn: async () => {
      if (await requireFeature('offline-maps')) {
        await offlinePacks.resumePack(pack.id);
      }
    },
  });
  const isActive = pack.state === 'queued' || pack.state === 'downloading';
  return (
    <Column gap="sm">
      <ProgressBar label={t('offline.progress')} fraction={pack.storedTileCount / pack.tileCount} />
      <Text variant="secondary" isNumeric>
        {t('offline.tileProgress', { stored: pack.storedTileCount, total: pack.tileCount })}
      </Text>
      {pack.errorCode && <Notice tone="danger" message={t(`errors.${pack.errorCode}`)} />}
      {isActive ? (
        <Button
          variant="secondary"
          glyph={Pause}
          label={t('offline.pause')}
          onPress={pause.mutate}
        />
      ) : (
        <Button
          glyph={RefreshCw}
          label={t(pack.state === 'failed' ? 'common.tryAgain' : 'offline.resume')}
          onPress={resume.mutate}
        />
      )}
    </Column>
  );
}

function PackLinks({ pack }: { pack: OfflinePack }): ReactElement {
  const { t } = useTranslation();
  const { status, hasProject } = usePackDetails(pack);
  const { projectId, parcel } = pack;
  const params = parcel
    ? { countryCode: parcel.countryCode, inspireId: parcel.inspireId }
    : { projectId };
  return (
    <Row canWrap>
      {status === 'stale' && (hasProject || parcel) && (
        <Button
          isFlexible
          glyph={RefreshCw}
          label={t('offline.update')}
          onPress={() => router.push({ pathname: '/download', params })}
        />
      )}
      {parcel && (
        <Button
          isFlexible
          variant="secondary"
          label={t('offline.showOnMap')}
          onPress={() => router.navigate({ pathname: '/', params })}
        />
      )}
      {hasProject && projectId !== null && (
        <Button
          isFlexible
          variant="secondary"
          label={t('offline.openProject')}
          onPress={() => router.push({ pathname: '/project/[projectId]', params: { projectId } })}
        />
      )}
    </Row>
  );
}

export function PackCard({ pack }: { pack: OfflinePack }): ReactElement {
  const { t } = useTranslation();
  const { offlinePacks } = useServices();
  const { formatFileSize, formatDate } = useFormatters();
  const { name, isProjectDeleted } = usePackDetails(pack);
  const deleteSheet = useSheet();
  const deletion = useMutation({ mutationFn: () => offlinePacks.deletePack(pack.id) });
  return (
    <Card>
      <Row>
        <Column isFlexible gap="xs">
          <Text variant="section">{name}</Text>
          <Text variant="secondary" isNumeric>
            {[formatFileSize(pack.bytes), formatDate(pack.updatedAt)].join(' · ')}
          </Text>
        </Column>
        <IconButton
          label={t('offline.deleteNamed', { name })}
          glyph={Trash}
          onPress={deleteSheet.open}
        />
      </Row>
      <Row canWrap>
        <PackBadge pack={pack} />
        {isProjectDeleted && <Badge tone="neutral" label={t('offline.projectDeleted')} />}
      </Row>
      {pack.state === 'ready' ? <PackLinks pack={pack} /> : <PackProgress pack={pack} />}
      <ConfirmSheet
        sheet={deleteSheet}
        title={t('offline.deleteTitle')}
        message={t('offline.deleteMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={deletion.mutate}
      />
    </Card>
  );
}
