import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCanUseFeature } from '@/application/account/use-can-use-feature';
import { useRequireFeature } from '@/application/account/use-require-feature';
import { useFormatters } from '@/application/core/use-preferences';
import { useServices } from '@/application/core/use-services';
import { shareAttachment } from '@/application/project/share-attachment';
import { useMoveRecord } from '@/application/project/use-record-recovery';
import type { RefusedRecord } from '@/domain/sync/pending-changes';
import type { SyncRecord } from '@/domain/records/records';
import { Button, LinkButton } from '@/ui/button';
import { Row } from '@/ui/layout';
import { showToast } from '@/ui/toast';
import { describeCornerRecord } from './describe-corner-record';
import { RecordCard } from './record-card';
import { getRecordTitle } from './record-titles';
import type { DeletionTarget } from './use-deletion-prompt';

interface RefusedRecordCardProps extends RefusedRecord {
  onDelete: (target: DeletionTarget) => void;
}

function useExportRecord(): (record: SyncRecord) => void {
  const { t } = useTranslation();
  const services = useServices();
  const formatters = useFormatters();

  async function exportRecord(record: SyncRecord): Promise<void> {
    switch (record.type) {
      case 'project':
        return router.navigate({ pathname: '/archive-export', params: { projectId: record.id } });
      case 'note':
        return services.shareSheet.shareText(record.text);
      case 'corner-record':
        return services.shareSheet.shareText(describeCornerRecord(t, formatters, record));
      case 'attachment':
        return shareAttachment(services, record);
      default:
        return router.navigate({ pathname: '/export', params: { itemId: record.id } });
    }
  }

  return useMutation({ mutationFn: exportRecord }).mutate;
}

export function RefusedRecordCard({
  record,
  reason,
  onDelete,
}: RefusedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const hasUnlimitedProjects = useCanUseFeature('unlimited-projects');
  const requireFeature = useRequireFeature();
  const { mutate: moveRecord } = useMoveRecord(() => showToast('success', t('sync.moved')));
  const exportRecord = useExportRecord();
  // Recently deleted lists neither an erased record nor an item of a deleted project.
  const isPermanent = reason === 'record-erased' || reason === 'project-deleted';
  return (
    <RecordCard record={record} description={t(`sync.refusalReason.${reason}`)}>
      {reason === 'project-limit' && !hasUnlimitedProjects && (
        <Button
          variant="secondary"
          label={t('paywall.subscribe')}
          onPress={() => requireFeature('unlimited-projects')}
        />
      )}
      {(reason === 'project-slot-reserved' || reason === 'item-deleted') && (
        <Button
          variant="secondary"
          label={t('deletion.title')}
          onPress={() => router.navigate('/recently-deleted')}
        />
      )}
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          label={t('sync.move')}
          onPress={() => moveRecord(record)}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t('projectDetail.export')}
          onPress={() => exportRecord(record)}
        />
      </Row>
      <LinkButton
        label={t('common.delete')}
        onPress={() => onDelete({ id: record.id, name: getRecordTitle(t, record), isPermanent })}
      />
    </RecordCard>
  );
}
