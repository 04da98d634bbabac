import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '@/application/core/use-services';
import { useRefusedRecords } from '@/application/project/use-projects';
import type { RefusedRecord } from '@/domain/sync/pending-changes';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';
import { CardList } from './card-list';
import { RefusedRecordCard } from './refused-record-card';
import { StorageNotices } from './storage-notices';
import { DeviceOnlyFileGroup, SyncSummary } from './sync-summary';
import { useDeletionPrompt } from './use-deletion-prompt';

/** The card of a refused project stands for its items. */
function omitItemsOfRefusedProjects(refusedRecords: RefusedRecord[]): RefusedRecord[] {
  const refusedIds = new Set(refusedRecords.map(({ record }) => record.id));
  return refusedRecords.filter(
    ({ record }) => record.type === 'project' || !refusedIds.has(record.projectId),
  );
}

export function SyncScreen(): ReactElement {
  const { t } = useTranslation();
  const { sync } = useServices();
  const query = useRefusedRecords();
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const retry = useMutation({ mutationFn: () => sync.syncNow() });
  const refusedRecords = omitItemsOfRefusedProjects(query.data ?? []);
  return (
    <Screen
      title={t('sync.title')}
      isScrollable={false}
      footer={<Button label={t('sync.syncNow')} isBusy={retry.isPending} onPress={retry.mutate} />}
    >
      <CardList
        items={refusedRecords}
        getKey={({ record }) => record.id}
        renderCard={(refused) => <RefusedRecordCard {...refused} onDelete={requestDeletion} />}
        header={
          <Column style={styles.header}>
            <StorageNotices />
            <SyncSummary />
            {query.isError && <QueryFallback query={query} />}
          </Column>
        }
        footer={<DeviceOnlyFileGroup />}
      />
      {confirmationSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { paddingTop: SPACING.md } });
