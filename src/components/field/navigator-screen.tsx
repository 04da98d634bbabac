import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import type { Shape } from '@/domain/shape/shape';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { CornerNavigator } from './corner-navigator';
import { LocationGate } from './location-gate';

const paramsSchema = z.object({ corner: z.coerce.number().int().positive().default(1) });

export function NavigatorScreen(): ReactElement {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams());
  const [cornerNumber, setCornerNumber] = useState(params.data?.corner);
  const title = t('navigator.title');

  function renderScreen(shape: Shape): ReactElement {
    const corner = shape.boundary.corners.find(({ number }) => number === cornerNumber);
    if (!corner) {
      return <NotFoundScreen />;
    }
    return (
      <LocationGate title={title}>
        <CornerNavigator shape={shape} corner={corner} onSelectCorner={setCornerNumber} />
      </LocationGate>
    );
  }

  return <ShapeRoute title={title} renderScreen={renderScreen} />;
}
