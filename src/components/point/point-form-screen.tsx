import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { pointParamsSchema } from '@/application/map/map-link';
import type { Shape } from '@/domain/shape/shape';
import { LocationGate } from '../field/location-gate';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { MeasuredPointForm } from './measured-point-form';
import { PointForm } from './point-form';

const paramsSchema = z.object({ projectId: z.uuid().optional(), itemId: z.uuid().optional() });

function renderEditForm({ drawing }: Shape): ReactElement {
  return drawing?.kind === 'point' ? (
    <PointForm savedPoint={drawing} projectId={drawing.projectId} position={drawing.points[0]} />
  ) : (
    <NotFoundScreen />
  );
}

/** Edits the point `itemId`, or adds one at `lat` and `lon`, or else at the user's position. */
export function PointFormScreen(): ReactElement {
  const { t } = useTranslation();
  const routeParams = useLocalSearchParams();
  const { data: params } = paramsSchema.safeParse(routeParams);
  const { data: position } = pointParamsSchema.safeParse(routeParams);
  if (!params || ('lat' in routeParams && !position)) {
    return <NotFoundScreen />;
  }
  if (params.itemId !== undefined) {
    return <ShapeRoute title={t('point.edit')} renderScreen={renderEditForm} />;
  }
  if (position) {
    return <PointForm projectId={params.projectId} position={position} />;
  }
  return (
    <LocationGate title={t('point.add')}>
      <MeasuredPointForm projectId={params.projectId} />
    </LocationGate>
  );
}
