import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@/application/core/use-services';
import { useProjects } from '@/application/project/use-projects';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { Text } from '@/ui/text';
import { useSheet } from '@/ui/use-sheet';
import { CardList } from './card-list';
import { NewProjectButton } from './new-project-button';
import { NewProjectSheet } from './new-project-sheet';
import { ProjectCard } from './project-card';
import { ProjectNameForm } from './project-name-form';
import { QueryFallback } from './query-fallback';

export function ChooseProjectScreen(): ReactElement {
  const { t } = useTranslation();
  const { projects, projectPrompt } = useServices();
  const query = useProjects();
  const newProjectSheet = useSheet();
  const summaries = query.data;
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
          hasProjects && (
            <NewProjectButton
              label={t('projects.new')}
              variant="secondary"
              sheet={newProjectSheet}
            />
          )
        }
      >
        {!summaries && <QueryFallback query={query} />}
        {summaries?.length === 0 && (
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
          />
        )}
      </Screen>
      <NewProjectSheet sheet={newProjectSheet} onCreated={selectProject} />
    </>
  );
}
