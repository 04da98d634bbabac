import { useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useServices } from '@/application/core/use-services';
import { useProjects } from '@/application/project/use-projects';
import { useIsFirstSyncPending } from '@/application/sync/use-is-first-sync-pending';
import { Notice } from '@/ui/notice';
import { QueryFallback } from '@/ui/query-fallback';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useSheet } from '@/ui/use-sheet';
import { CardList } from './card-list';
import { FirstSyncState } from './first-sync-state';
import { NewProjectButton } from './new-project-button';
import { NewProjectSheet } from './new-project-sheet';
import { ProjectCard } from './project-card';
import { ProjectNameForm } from './project-name-form';

/** `projectIds` restricts the choice to the projects that hold one parcel. */
const paramsSchema = z.object({ projectIds: z.string().transform((text) => text.split(',')) });

export function ChooseProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { projects, projectPrompt } = useServices();
  const query = useProjects();
  const newProjectSheet = useSheet();
  const isFirstSyncPending = useIsFirstSyncPending();
  const candidateIds = paramsSchema.safeParse(useLocalSearchParams()).data?.projectIds;
  const summaries = query.data?.filter(({ id }) => candidateIds?.includes(id) ?? true);
  const hasProjects = summaries !== undefined && summaries.length > 0;

  useEffect(() => () => projectPrompt.notifyClosed(), [projectPrompt]);

  function selectProject(projectId: string): void {
    projectPrompt.selectProject(projectId);
    closeScreen();
  }

  return (
    <>
      <Screen
        kind="modal"
        title={t('projects.choose')}
        isScrollable={!hasProjects}
        footer={
          !candidateIds &&
          (hasProjects || isFirstSyncPending) && (
            <NewProjectButton
              label={t('projects.new')}
              variant="secondary"
              sheet={newProjectSheet}
            />
          )
        }
      >
        {!summaries && <QueryFallback query={query} />}
        {summaries?.length === 0 && isFirstSyncPending && <FirstSyncState />}
        {summaries?.length === 0 && !isFirstSyncPending && (
          <>
            <Text color="textSecondary">{t('projects.emptyMessage')}</Text>
            <ProjectNameForm
              submitLabel={t('projects.create')}
              onSubmit={async (name) => selectProject((await projects.createProject(name)).id)}
            />
          </>
        )}
        {hasProjects && (
          <CardList
            items={summaries}
            getKey={({ id }) => id}
            renderCard={(project) => <ProjectCard project={project} onPress={selectProject} />}
            header={candidateIds && <Notice message={t('saveTarget.ambiguous')} />}
          />
        )}
      </Screen>
      <NewProjectSheet sheet={newProjectSheet} onCreated={selectProject} />
    </>
  );
}
