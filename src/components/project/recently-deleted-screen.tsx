import { useMutation } from '@tanstack/react-query';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import type { DeletedRecord } from '@/application/project/repositories';
import { useProjectQuery } from '@/application/project/use-project-query';
import { useRequireProjectSlot } from '@/application/project/use-require-project-slot';
import { LIMITS } from '@/domain/limits';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { showToast } from '@/ui/toast';
import { CardList } from './card-list';
import { QueryFallback } from './query-fallback';
import { RecordCard } from './record-card';

function DeletedRecordCard({
  record,
  projectName,
  remainingDayCount,
}: DeletedRecord): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const requireProjectSlot = useRequireProjectSlot();
  const { mutate: restoreRecord } = useMutation({
    mutationFn: async () => {
      if (record.type !== 'project' || (await requireProjectSlot())) {
        await records.restoreRecord(record.id);
        showToast('success', t('deletion.restored'));
      }
    },
  });
  const remainingText = t('deletion.remainingDays', { count: remainingDayCount });
  return (
    <RecordCard
      record={record}
      description={`${projectName ?? t('projects.project')} · ${remainingText}`}
    >
      <Button variant="secondary" label={t('deletion.restore')} onPress={restoreRecord} />
    </RecordCard>
  );
}

function DeletedRecordList(): ReactElement {
  const { t } = useTranslation();
  const { records } = useServices();
  const query = useProjectQuery(['deleted'], () => records.listDeletedRecords());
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
      renderCard={(deletedRecord) => <DeletedRecordCard {...deletedRecord} />}
    />
  );
}

export function RecentlyDeletedScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('deletion.title')} isScrollable={false}>
      <DeletedRecordList />
    </Screen>
  );
}
