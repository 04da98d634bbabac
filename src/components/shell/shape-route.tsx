import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useShape } from '@/application/map/use-shape';
import type { Shape } from '@/domain/map/shape';
import { ErrorState } from '@/ui/error-state';
import { LoadingState } from '@/ui/loading-state';
import { Screen } from '@/ui/screen';
import { NotFoundScreen } from './not-found-screen';

interface ShapeRouteProps {
  /** The title of the loading and error states. */
  title: string;
  renderScreen: (shape: Shape) => ReactElement;
}

/** Loads the parcel or drawing that the route parameters name. */
export function ShapeRoute({ title, renderScreen }: ShapeRouteProps): ReactElement {
  const { data: shape, error, refetch } = useShape(useLocalSearchParams());
  if (shape) {
    return renderScreen(shape);
  }
  if (shape === null) {
    return <NotFoundScreen />;
  }
  return (
    <Screen title={title}>
      {error ? <ErrorState error={error} onRetry={refetch} /> : <LoadingState />}
    </Screen>
  );
}
