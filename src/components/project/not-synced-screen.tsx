import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { useRefusedRecords } from '@/application/project/use-projects';
import type { RefusedRecord } from '@/domain/sync/pending-changes';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { CardList } from './card-list';
import { QueryFallback } from './query-fallback';
import { RefusedRecordCard } from './refused-record-card';
import { StorageNotices } from './storage-notices';
import { useDeletionPrompt } from './use-deletion-prompt';

/** The card of a refused project stands for its items. */
function omitItemsOfRefusedProjects(refusedRecords: RefusedRecord[]): RefusedRecord[] {
  const refusedIds = new Set(refusedRecords.map(({ record }) => record.id));
  return refusedRecords.filter(
    ({ record }) => record.type === 'project' || !refusedIds.has(record.projectId),
  );
}

export function NotSyncedScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const query = useRefusedRecords();
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const retry = useMutation({ mutationFn: () => sync.syncNow() });
  const refusedRecords = omitItemsOfRefusedProjects(query.data ?? []);
  const hasRefusals = refusedRecords.length > 0;
  return (
    <Screen
      title={t('sync.status.refused')}
      subtitle={hasRefusals ? t('note.saved') : undefined}
      isScrollable={false}
      footer={
        hasRefusals && (
          <Button label={t('common.tryAgain')} isBusy={retry.isPending} onPress={retry.mutate} />
        )
      }
    >
      {!query.data && <QueryFallback query={query} />}
      {query.data?.length === 0 && (
        <EmptyState glyph={CloudCheck} tone="success" title={t('sync.noRefusals')} />
      )}
      {hasRefusals && (
        <CardList
          items={refusedRecords}
          getKey={({ record }) => record.id}
          renderCard={(refused) => <RefusedRecordCard {...refused} onDelete={requestDeletion} />}
          header={<StorageNotices />}
        />
      )}
      {confirmationSheet}
    </Screen>
  );
}
