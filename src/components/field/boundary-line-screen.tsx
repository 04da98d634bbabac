import { router, useLocalSearchParams } from 'expo-router';
import Fence from 'lucide-react-native/icons/fence';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { getShapeName, type Shape } from '@/domain/shape/shape';
import { createLineGuide } from '@/domain/navigation/boundary-line-guidance';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { NotFoundScreen } from '../shell/not-found-screen';
import { ShapeRoute } from '../shell/shape-route';
import { BoundaryLineGuide } from './boundary-line-guide';
import { LocationGate } from './location-gate';

/** Without `side`, the screen follows the nearest side. */
const paramsSchema = z.object({ side: z.coerce.number().int().positive().optional() });

function LoadedScreen({ shape }: { shape: Shape }): ReactElement {
  const { t } = useTranslation();
  const params = paramsSchema.safeParse(useLocalSearchParams());
  const [sideNumber, setSideNumber] = useState(params.data?.side);
  const { boundary, outline } = shape;
  const chosenSide = sideNumber === undefined ? null : boundary.sides.at(sideNumber - 1);

  if (boundary.sides.length === 0) {
    return (
      <Screen title={t('boundaryLine.title')} subtitle={getShapeName(shape)}>
        <EmptyState
          glyph={Fence}
          title={t('boundaryLine.noSidesTitle')}
          message={t('boundaryLine.noSidesMessage')}
        >
          <Button
            label={t('navigator.title')}
            onPress={() => router.replace({ pathname: '/navigator', params: shape.reference })}
          />
        </EmptyState>
      </Screen>
    );
  }
  if (!params.success || chosenSide === undefined) {
    return <NotFoundScreen />;
  }
  return (
    <LocationGate title={t('boundaryLine.title')}>
      <BoundaryLineGuide
        shape={shape}
        computeGuidance={createLineGuide(boundary, outline)}
        chosenSide={chosenSide}
        onChooseSide={(side) => setSideNumber(side?.number)}
      />
    </LocationGate>
  );
}

export function BoundaryLineScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <ShapeRoute
      title={t('boundaryLine.title')}
      renderScreen={(shape) => <LoadedScreen shape={shape} />}
    />
  );
}
