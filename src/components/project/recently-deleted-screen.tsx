import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { DeletedRecord } from '@/application/project/repositories';
import { useProjectQuery } from '@/application/project/use-project-query';
import { useRestoreRecord } from '@/application/project/use-record-recovery';
import { LIMITS } from '@/domain/limits';
import { RECORD_TYPES, type SyncRecord } from '@/domain/records/records';
import { Button } from '@/ui/button';
import { ConfirmSheet } from '@/ui/confirm-sheet';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/layout';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { useSheet } from '@/ui/use-sheet';
import { CardList } from './card-list';
import { RecordCard } from './record-card';
import { getRecordTitle } from './record-titles';

interface DeletedRecordCardProps extends DeletedRecord {
  onErase: (record: SyncRecord) => void;
}

function DeletedRecordCard({
  record,
  projectName,
  remainingDayCount,
  onErase,
}: DeletedRecordCardProps): ReactElement {
  const { t } = useTranslation();
  const { mutate: restoreRecord } = useRestoreRecord(() =>
    showToast('success', t('deletion.restored')),
  );
  const remainingText = t('deletion.remainingDays', { count: remainingDayCount });
  return (
    <RecordCard
      record={record}
      description={`${projectName ?? t('projects.project')} · ${remainingText}`}
    >
      <Row canWrap>
        <Button
          isFlexible
          variant="secondary"
          label={t('deletion.restore')}
          onPress={() => restoreRecord(record)}
        />
        <Button
          isFlexible
          variant="secondary"
          label={t('deletion.deleteNow')}
          onPress={() => onErase(record)}
        />
      </Row>
    </RecordCard>
  );
}

function DeletedRecordList({ onErase }: Pick<DeletedRecordCardProps, 'onErase'>): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const query = useProjectQuery(['deleted'], () => records.listDeletedRecords(), {
    recordTypes: RECORD_TYPES,
  });
  if (!query.data) {
    return <QueryFallback query={query} />;
  }
  if (query.data.length === 0) {
    return (
      <EmptyState
        glyph={Trash2}
        title={t('deletion.emptyTitle')}
        message={t('deletion.emptyMessage', { days: LIMITS.restoreDays })}
      />
    );
  }
  return (
    <CardList
      items={query.data}
      getKey={({ record }) => record.id}
      renderCard={(deletedRecord) => <DeletedRecordCard {...deletedRecord} onErase={onErase} />}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const sheet = useSheet();
  const [target, setTarget] = useState<SyncRecord | null>(null);
  const { mutate: eraseRecord } = useMutation({
    mutationFn: ({ id }: SyncRecord) => records.eraseRecord(id),
  });

  function requestErasure(record: SyncRecord): void {
    setTarget(record);
    sheet.open();
  }

  return (
    <Screen title={t('deletion.title')} isScrollable={false}>
      <DeletedRecordList onErase={requestErasure} />
      <ConfirmSheet
        sheet={sheet}
        title={t('deletion.confirmTitle', { name: target && getRecordTitle(t, target) })}
        message={t('deletion.deleteNowMessage')}
        confirmLabel={t('common.delete')}
        isDestructive
        onConfirm={() => {
          if (target) {
            eraseRecord(target);
          }
        }}
      />
    </Screen>
  );
}
