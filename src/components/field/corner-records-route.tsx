import type { ReactElement } from 'react';
import { useCornerRecords } from '@/application/field/use-boundary-inspection';
import type { CornerRecord } from '@/domain/project/entities';
import type { Shape } from '@/domain/shape/shape';
import { QueryRoute } from '../shell/query-route';
import { ShapeRoute } from '../shell/shape-route';

export interface CornerRecordsProps {
  shape: Shape;
  records: CornerRecord[];
}

interface CornerRecordsRouteProps {
  /** The title of the loading and error states. */
  title: string;
  renderScreen: (props: CornerRecordsProps) => ReactElement;
}

function RecordsRoute({
  title,
  shape,
  renderScreen,
}: CornerRecordsRouteProps & { shape: Shape }): ReactElement {
  const query = useCornerRecords(shape);
  return (
    <QueryRoute
      title={title}
      query={query}
      renderScreen={(records) => renderScreen({ shape, records })}
    />
  );
}

/** Loads the shape that the route parameters name, and its corner records. */
export function CornerRecordsRoute(props: CornerRecordsRouteProps): ReactElement {
  return (
    <ShapeRoute
      title={props.title}
      renderScreen={(shape) => <RecordsRoute {...props} shape={shape} />}
    />
  );
}
