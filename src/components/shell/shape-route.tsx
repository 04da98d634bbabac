import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useShape } from '@/application/shape/use-shape';
import type { Shape } from '@/domain/shape/shape';
import { QueryRoute } from './query-route';

interface ShapeRouteProps {
  /** The title of the loading and error states. */
  title: string;
  renderScreen: (shape: Shape) => ReactElement;
}

/** Loads the parcel or drawing that the route parameters name. */
export function ShapeRoute({ title, renderScreen }: ShapeRouteProps): ReactElement {
  const query = useShape(useLocalSearchParams());
  return <QueryRoute title={title} query={query} renderScreen={renderScreen} />;
}
