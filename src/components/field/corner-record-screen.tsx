import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { CornerVisit } from '@/application/field/save-corner-record';
import { latLonSchema } from '@/domain/geometry/geometry-types';
import type { Shape } from '@/domain/shape/shape';
import { createCornerMeasurement } from '@/domain/navigation/boundary-inspection';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { CornerRecordForm } from './corner-record-form';

const cornerParamsSchema = z.object({ corner: z.coerce.number() });
const positionParamsSchema = z.object({
  lat: z.coerce.number().pipe(latLonSchema.shape.lat),
  lon: z.coerce.number().pipe(latLonSchema.shape.lon),
  accuracyM: z.coerce.number().positive(),
});

function createVisit({ item, boundary }: Shape, params: unknown): CornerVisit | null {
  const cornerNumber = cornerParamsSchema.safeParse(params).data?.corner;
  const corner = boundary.corners.find(({ number }) => number === cornerNumber);
  if (!item || !corner) {
    return null;
  }
  const position = positionParamsSchema.safeParse(params).data ?? null;
  return { item, corner, measurement: createCornerMeasurement(corner, position) };
}

function LoadedScreen({ shape }: { shape: Shape }): ReactElement {
  const params = useLocalSearchParams();
  // Fixed at mount, because sync can renumber the corners while the form is open.
  const [visit] = useState(() => createVisit(shape, params));
  return visit ? <CornerRecordForm shape={shape} visit={visit} /> : <NotFoundScreen />;
}

export function CornerRecordScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute
      title={t('navigator.record')}
      renderScreen={(shape) => <LoadedScreen shape={shape} />}
    />
  );
}
