import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProjectTotals } from '@/application/project/use-project-totals';
import { useSyncOnFocus } from '@/application/sync/use-sync-on-focus';
import { BYTES_PER_MB, LIMITS } from '@/domain/limits';
import type { ProjectListing } from '@/domain/records/project-listing';
import { EmptyState } from '@/ui/empty-state';
import { Column } from '@/ui/layout';
import { Divider } from '@/ui/list-group';
import { Screen } from '@/ui/screen';
import { TabStrip } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { VirtualList } from '@/ui/virtual-list';
import { AddItemActions } from './add-item-actions';
import { ProjectMenu } from './project-menu';
import { ProjectOverview } from './project-overview';
import { ProjectRoute } from './project-route';
import { createTabRows, PROJECT_TAB_IDS, PROJECT_TABS, type ProjectTab } from './project-tabs';
import { SyncPill } from '../sync/sync-pill';
import { useDeletionPrompt } from './use-deletion-prompt';
import { useItemMenu } from './use-item-menu';

function EmptyTab({ tab }: { tab: ProjectTab }): ReactElement {
  const { t } = useTranslation();
  const limitMb = LIMITS.documentBytes / BYTES_PER_MB;
  return (
    <EmptyState
      glyph={PROJECT_TABS[tab].glyph}
      title={t(`projectDetail.emptyTitle.${tab}`)}
      message={t(`projectDetail.emptyMessage.${tab}`, { limitMb })}
    />
  );
}

function ProjectDetail({ listing }: { listing: ProjectListing }): ReactElement {
  const { t } = useTranslation();
  const [tab, setTab] = useState<ProjectTab>('parcels');
  const { requestDeletion, confirmationSheet } = useDeletionPrompt();
  const { openItemMenu, itemMenuSheet } = useItemMenu(requestDeletion);
  const { data: totals } = useProjectTotals(listing);
  useSyncOnFocus();
  const tabs = PROJECT_TAB_IDS.map((value) => ({ value, label: t(PROJECT_TABS[value].labelKey) }));
  return (
    <Screen
      title={listing.project.name}
      isScrollable={false}
      headerActions={
        <>
          <SyncPill />
          <ProjectMenu listing={listing} onDelete={requestDeletion} />
        </>
      }
      footer={<AddItemActions projectId={listing.project.id} tab={tab} />}
    >
      <VirtualList
        data={createTabRows(tab, { listing, totals, onOpenMenu: openItemMenu })}
        keyExtractor={({ key }) => String(key)}
        renderItem={({ item }) => item}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Column gap="none" background="surface">
            <ProjectOverview listing={listing} total={totals?.total} />
            <Divider />
            <TabStrip tabs={tabs} value={tab} onChange={setTab} />
          </Column>
        }
        ListEmptyComponent={<EmptyTab tab={tab} />}
        ListFooterComponent={
          tab === 'parcels' && totals?.hasSimplifiedOutline ? (
            <Text variant="secondary" color="textHint" style={styles.footnote}>
              {t('common.simplifiedOutline')}
            </Text>
          ) : null
        }
        contentContainerStyle={styles.list}
      />
      {itemMenuSheet}
      {confirmationSheet}
    </Screen>
  );
}

export function ProjectDetailScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ProjectRoute
      title={t('projects.project')}
      renderScreen={(listing) => <ProjectDetail listing={listing} />}
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingBottom: SPACING.lg },
  footnote: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md },
});
