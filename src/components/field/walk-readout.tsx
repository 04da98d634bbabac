import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { PositionTracker } from '@/application/field/position-tracker';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import { countDistanceDecimals } from '@/domain/positioning/format-uncertainty';
import type { DrawingPoint } from '@/domain/project/entities';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DistanceReadout, SignalStatus } from './distance-readout';

interface WalkReadoutProps {
  tracker: PositionTracker;
  points: readonly DrawingPoint[];
}

/** The live distance from the last marked corner, and the accuracy that the next one will have. */
export function WalkReadout({ tracker, points }: WalkReadoutProps): ReactElement {
  const { t } = useTranslation();
  const position = useStore(tracker, (state) => state.estimate);
  const lastPoint = points.at(-1);
  if (!lastPoint) {
    return (
      <Column isFlexible gap="xs">
        <Text variant="section">{t('walk.firstCorner')}</Text>
        <SignalStatus position={position} />
      </Column>
    );
  }
  return (
    <Column gap="none" style={{ flexShrink: 1 }}>
      <Text role="heading" variant="section" color="info">
        {t('guidance.fromCorner', { number: points.length })}
      </Text>
      <DistanceReadout
        distanceM={position ? computeHaversineDistanceM(lastPoint, position) : undefined}
        maxDecimalCount={countDistanceDecimals(position)}
        position={position}
      />
    </Column>
  );
}
