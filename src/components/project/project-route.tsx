import { useLocalSearchParams } from 'expo-router';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProjectContent } from '@/application/project/use-projects';
import type { ProjectContent } from '@/domain/project/entities';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { closeScreen } from '@/ui/screen-header';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryFallback } from './query-fallback';

interface ProjectRouteProps {
  /** Shown until the project is loaded. */
  title: string;
  renderScreen: (content: ProjectContent) => ReactElement;
}

const paramsSchema = z.object({ projectId: z.uuid() });

function ProjectLoader({
  title,
  renderScreen,
  projectId,
}: ProjectRouteProps & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProjectContent(projectId);
  if (query.data) {
    return renderScreen(query.data);
  }
  return (
    <Screen title={title}>
      {query.data === null ? (
        <EmptyState glyph={FolderOpen} title={t('errors.project-not-found')}>
          <Button variant="secondary" label={t('common.close')} onPress={closeScreen} />
        </EmptyState>
      ) : (
        <QueryFallback query={query} />
      )}
    </Screen>
  );
}

/** Loads the project that the route's `projectId` names, with its loading and failure screens. */
export function ProjectRoute(props: ProjectRouteProps): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <ProjectLoader {...props} projectId={params.projectId} /> : <NotFoundScreen />;
}
