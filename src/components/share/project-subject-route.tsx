import { useLocalSearchParams } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';
import type { ExportSubject } from '@/application/export/export-subject';
import { useExportSubject } from '@/application/export/use-export-subject';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute } from '../shell/query-route';

export interface ProjectSubjectProps {
  projectId: string;
  subject: ExportSubject;
}

interface ProjectSubjectRouteProps {
  /** The title of the loading and error states. */
  title: string;
  component: ComponentType<ProjectSubjectProps>;
}

/** Loads the project that the route parameters name. A single parcel has no link or email. */
export function ProjectSubjectRoute({
  title,
  component: Component,
}: ProjectSubjectRouteProps): ReactElement {
  const query = useExportSubject(useLocalSearchParams());
  return (
    <QueryRoute
      title={title}
      query={query}
      renderScreen={(subject) =>
        subject.projectId ? (
          <Component projectId={subject.projectId} subject={subject} />
        ) : (
          <NotFoundScreen />
        )
      }
    />
  );
}
