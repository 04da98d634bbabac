import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { useRequireAccount } from '@/application/account/use-require-account';
import { useProjects } from '@/application/project/use-projects';
import { useIsFirstSyncPending } from '@/application/sync/use-is-first-sync-pending';
import { useSyncOnFocus } from '@/application/sync/use-sync-on-focus';
import { LinkButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { MenuButton, type MenuAction } from '@/ui/menu-sheet';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { useSheet, type Sheet } from '@/ui/use-sheet';
import { ExpiredSignInNotice } from '../account/expired-sign-in-notice';
import { openGuideArticle } from '../guide/guide-button';
import { CardList } from './card-list';
import { FirstSyncState } from './first-sync-state';
import { NewProjectButton } from './new-project-button';
import { NewProjectSheet } from './new-project-sheet';
import { ProjectCard } from './project-card';
import { StorageNotices } from './storage-notices';
import { SyncPill } from '../sync/sync-pill';

function openProject(projectId: string): void {
  router.navigate({ pathname: '/project/[projectId]', params: { projectId } });
}

function ProjectsMenu(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const actions: MenuAction[] = [
    {
      title: t('projectDetail.importArchive'),
      glyph: ArchiveRestore,
      onSelect: () => router.navigate('/archive-import'),
    },
    {
      title: t('deletion.title'),
      glyph: Trash2,
      isHidden: !account,
      onSelect: () => router.navigate('/recently-deleted'),
    },
    {
      title: t('guide.open'),
      glyph: CircleQuestionMark,
      onSelect: () => openGuideArticle('projects'),
    },
  ];
  return <MenuButton title={t('tabs.projects')} actions={actions} />;
}

function NoProjects({ newProjectSheet }: { newProjectSheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const requireAccount = useRequireAccount();
  return (
    <EmptyState
      glyph={FolderOpen}
      title={t('projects.emptyTitle')}
      message={t('projects.emptyMessage')}
    >
      <NewProjectButton label={t('projects.createFirst')} sheet={newProjectSheet} />
      {!account && <LinkButton label={t('projects.signInHint')} onPress={requireAccount} />}
    </EmptyState>
  );
}

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProjects();
  const newProjectSheet = useSheet();
  const isFirstSyncPending = useIsFirstSyncPending();
  useSyncOnFocus();
  const projects = query.data;
  const hasProjects = projects !== undefined && projects.length > 0;
  return (
    <>
      <Screen
        kind="tab"
        title={t('tabs.projects')}
        isScrollable={!hasProjects}
        headerActions={
          <>
            <SyncPill />
            <ProjectsMenu />
          </>
        }
        footer={
          (hasProjects || isFirstSyncPending) && (
            <NewProjectButton
              variant={hasProjects ? 'primary' : 'secondary'}
              label={t('projects.new')}
              sheet={newProjectSheet}
            />
          )
        }
      >
        {!projects && <QueryFallback query={query} />}
        {projects?.length === 0 && (
          <>
            {isFirstSyncPending ? <ExpiredSignInNotice /> : <StorageNotices />}
            {isFirstSyncPending ? (
              <FirstSyncState />
            ) : (
              <NoProjects newProjectSheet={newProjectSheet} />
            )}
          </>
        )}
        {hasProjects && (
          <CardList
            items={projects}
            getKey={({ id }) => id}
            renderCard={(project) => <ProjectCard project={project} onPress={openProject} />}
            header={<StorageNotices />}
          />
        )}
      </Screen>
      <NewProjectSheet sheet={newProjectSheet} />
    </>
  );
}
