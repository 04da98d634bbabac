import { router } from 'expo-router';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '@/application/account/use-account';
import { useRequireAccount } from '@/application/account/use-require-account';
import { useProjects } from '@/application/project/use-projects';
import { LinkButton } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen } from '@/ui/screen';
import { useSheet, type Sheet } from '@/ui/use-sheet';
import { GuideButton } from '../guide/guide-button';
import { CardList } from './card-list';
import { NewProjectButton } from './new-project-button';
import { NewProjectSheet } from './new-project-sheet';
import { ProjectCard } from './project-card';
import { QueryFallback } from './query-fallback';
import { StorageNotices } from './storage-notices';
import { SyncPill } from '../sync/sync-pill';

function openProject(projectId: string): void {
  router.navigate({ pathname: '/project/[projectId]', params: { projectId } });
}

function RecoveryGroup(): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  return (
    <ListGroup>
      <ListRow
        glyph={ArchiveRestore}
        title={t('projectDetail.importArchive')}
        onPress={() => router.navigate('/archive-import')}
      />
      {account && (
        <ListRow
          glyph={Trash2}
          title={t('deletion.title')}
          onPress={() => router.navigate('/recently-deleted')}
        />
      )}
    </ListGroup>
  );
}

function NoProjects({ newProjectSheet }: { newProjectSheet: Sheet }): ReactElement {
  const { t } = useTranslation();
  const account = useAccount();
  const requireAccount = useRequireAccount();
  return (
    <>
      <StorageNotices />
      <EmptyState
        glyph={FolderOpen}
        title={t('projects.emptyTitle')}
        message={t('projects.emptyMessage')}
      >
        <NewProjectButton label={t('projects.createFirst')} sheet={newProjectSheet} />
        {!account && <LinkButton label={t('projects.signInHint')} onPress={requireAccount} />}
      </EmptyState>
      <RecoveryGroup />
    </>
  );
}

export function ProjectsScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useProjects();
  const newProjectSheet = useSheet();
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
            <GuideButton article="projects" />
          </>
        }
        footer={
          hasProjects && <NewProjectButton label={t('projects.new')} sheet={newProjectSheet} />
        }
      >
        {!projects && <QueryFallback query={query} />}
        {projects?.length === 0 && <NoProjects newProjectSheet={newProjectSheet} />}
        {hasProjects && (
          <CardList
            items={projects}
            getKey={({ id }) => id}
            renderCard={(project) => <ProjectCard project={project} onPress={openProject} />}
            header={<StorageNotices />}
            footer={<RecoveryGroup />}
          />
        )}
      </Screen>
      <NewProjectSheet sheet={newProjectSheet} />
    </>
  );
}
