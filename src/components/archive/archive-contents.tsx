import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '@/application/core/use-preferences';
import type { ProjectContent } from '@/domain/project/entities';
import { Card } from '@/ui/card';
import { DetailRow } from '@/ui/detail-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { PlanView } from '../plan/plan-view';

interface ArchiveContentsProps {
  content: ProjectContent;
  /** The size of each photo and document that the archive holds. */
  fileSizesBytes: number[];
}

export function ArchiveContents({ content, fileSizesBytes }: ArchiveContentsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber, formatFileSize } = useFormatters();
  const { project, parcels, drawings, notes, attachments, cornerRecords } = content;
  const photoCount = attachments.filter(({ type }) => type === 'photo').length;
  const missingFileCount = attachments.length - fileSizesBytes.length;
  const totalBytes = fileSizesBytes.reduce((sumBytes, sizeBytes) => sumBytes + sizeBytes, 0);
  const counts = [
    { label: t('common.parcels'), count: parcels.length },
    { label: t('common.drawings'), count: drawings.length },
    { label: t('archive.cornerRecords'), count: cornerRecords.length },
    { label: t('common.notes'), count: notes.length },
    { label: t('common.photos'), count: photoCount },
    { label: t('archive.documents'), count: attachments.length - photoCount },
  ];

  return (
    <>
      {missingFileCount > 0 && (
        <Notice tone="warning" message={t('archive.missingFiles', { count: missingFileCount })} />
      )}
      {parcels.length + drawings.length > 0 && (
        <PlanView parcels={parcels.map(({ snapshot }) => snapshot)} drawings={drawings} />
      )}
      <Card>
        <Text role="heading" variant="section">
          {project.name}
        </Text>
        {counts.map(({ label, count }) => (
          <DetailRow key={label} label={label} value={formatNumber(count)} />
        ))}
        {totalBytes > 0 && (
          <DetailRow label={t('archive.fileSize')} value={formatFileSize(totalBytes)} />
        )}
      </Card>
    </>
  );
}
