import type { ReactElement } from 'react';
import { useCornerRecords } from '@/application/field/use-boundary-inspection';
import type { CornerRecord } from '@/domain/project/entities';
import type { Shape } from '@/domain/shape/shape';
import { QueryRoute, type RouteProps } from '../shell/query-route';
import { ShapeRoute } from '../shell/shape-route';

export interface CornerRecordsProps {
  shape: Shape;
  records: CornerRecord[];
}

function RecordsRoute({
  title,
  shape,
  renderScreen,
}: RouteProps<CornerRecordsProps> & { shape: Shape }): ReactElement {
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
export function CornerRecordsRoute(props: RouteProps<CornerRecordsProps>): ReactElement {
  return (
    <ShapeRoute
      title={props.title}
      renderScreen={(shape) => <RecordsRoute {...props} shape={shape} />}
    />
  );
}
