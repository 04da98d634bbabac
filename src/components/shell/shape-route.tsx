import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useShape } from '@/application/shape/use-shape';
import type { Shape } from '@/domain/shape/shape';
import { QueryRoute, type RouteProps } from './query-route';

/** Loads the parcel or drawing that the route parameters name. */
export function ShapeRoute({ title, renderScreen }: RouteProps<Shape>): ReactElement {
  const query = useShape(useLocalSearchParams());
  return <QueryRoute title={title} query={query} renderScreen={renderScreen} />;
}
