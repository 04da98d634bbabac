import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import type { ExportSubject } from '@/application/export/export-subject';
import { useExportSubject } from '@/application/export/use-export-subject';
import { NotFoundScreen } from '../shell/not-found-screen';
import { QueryRoute, type RouteProps } from '../shell/query-route';

export interface ProjectSubjectProps {
  projectId: string;
  subject: ExportSubject;
}

/** Loads the project that the route parameters name. A single parcel has no link or email. */
export function ProjectSubjectRoute({
  title,
  renderScreen,
}: RouteProps<ProjectSubjectProps>): ReactElement {
  const query = useExportSubject(useLocalSearchParams());
  return (
    <QueryRoute
      title={title}
      query={query}
      renderScreen={(subject) =>
        subject.projectId ? (
          renderScreen({ projectId: subject.projectId, subject })
        ) : (
          <NotFoundScreen />
        )
      }
    />
  );
}
