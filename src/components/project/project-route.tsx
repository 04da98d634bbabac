import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { useProjectListing } from '@/application/project/use-projects';
import type { ProjectListing } from '@/domain/records/project-listing';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute, type RouteProps } from '../shell/query-route';

const paramsSchema = z.object({ projectId: z.uuid() });

function ProjectLoader({
  projectId,
  ...props
}: RouteProps<ProjectListing> & { projectId: string }): ReactElement {
  const { t } = useTranslation();
  const query = useProjectListing(projectId);
  return <QueryRoute {...props} query={query} missingMessage={t('errors.project-not-found')} />;
}

/** Loads the project that the route's `projectId` names. */
export function ProjectRoute(props: RouteProps<ProjectListing>): ReactElement {
  const { data: params } = paramsSchema.safeParse(useLocalSearchParams());
  return params ? <ProjectLoader {...props} projectId={params.projectId} /> : <NotFoundScreen />;
}
