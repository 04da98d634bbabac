import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { useProjectQuery } from '@/application/project/use-project-query';
import { hasErrorCode } from '@/domain/errors/app-error';
import { translateError } from '@/i18n/translate-error';
import { Card } from '@/ui/card';
import { DetailRow } from '@/ui/detail-row';
import { Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SyncBadge } from '../sync/sync-pill';

export function SyncSummary(): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatNumber } = useFormatters();
  const { sync, mediaQueue } = useServices();
  const { lastSyncedAt, waitingCount, error } = useStore(sync);
  const files = useStore(mediaQueue);
  const hasOwnNotice = hasErrorCode(error, 'update-required', 'storage-full', 'storage-failed');
  return (
    <Card>
      <Row>
        <SyncBadge />
      </Row>
      {error !== null && !hasOwnNotice && (
        <Text color="textSecondary">{translateError(t, error)}</Text>
      )}
      <DetailRow
        label={t('sync.lastSync')}
        value={lastSyncedAt === null ? t('sync.notYet') : formatDateTime(lastSyncedAt)}
      />
      <DetailRow
        label={t('sync.waitingChanges')}
        value={formatNumber(waitingCount + files.waitingCount)}
      />
      {files.failures.size > 0 && (
        <DetailRow label={t('sync.failedFiles')} value={formatNumber(files.failures.size)} />
      )}
    </Card>
  );
}

/** Offers the archive of each project that has files with no other copy. */
export function DeviceOnlyFileGroup(): ReactElement | null {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatters();
  const { attachments } = useServices();
  const { data: groups = [] } = useProjectQuery(['device-only-files'], () =>
    attachments.listDeviceOnlyFiles(),
  );
  if (groups.length === 0) {
    return null;
  }
  return (
    <ListGroup title={t('attachment.status.device-only')} footnote={t('sync.backupHint')}>
      {groups.map(({ project, fileCount, sizeBytes }) => (
        <ListRow
          key={project.id}
          glyph={Archive}
          title={project.name}
          description={`${t('sync.fileCount', { count: fileCount })} · ${formatFileSize(sizeBytes)}`}
          onPress={() =>
            router.navigate({ pathname: '/archive-export', params: { projectId: project.id } })
          }
        />
      ))}
    </ListGroup>
  );
}
