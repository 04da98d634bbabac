import type { ReactElement, ReactNode } from 'react';
import type { PositionTracker } from '@/application/field/position-tracker';
import { useProximityCues } from '@/application/field/use-proximity-cues';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DirectionDial } from './direction-dial';
import { DistanceReadout, type DistanceReadoutProps } from './distance-readout';
import { SignalAdvice } from './signal-advice';

interface TargetReadoutProps extends Omit<DistanceReadoutProps, 'distanceM'> {
  tracker: PositionTracker;
  title: string;
  /** Null without a position. */
  guidance: { distanceM: number; bearingDeg: number } | null;
  /** A status beside the title. */
  status: ReactNode;
  /** Shown below the distance. */
  children: ReactNode;
}

/** The live guidance to a corner or a side: arrow, distance, accuracy, sound and vibration. */
export function TargetReadout({
  tracker,
  title,
  guidance,
  status,
  children,
  ...distanceProps
}: TargetReadoutProps): ReactElement {
  useProximityCues(guidance?.distanceM, distanceProps.position?.signal);
  return (
    <Column gap="sm">
      <Row gap="md">
        <DirectionDial
          tracker={tracker}
          bearingDeg={guidance?.bearingDeg}
          hasArrived={distanceProps.successLabel !== undefined}
        />
        <Column isFlexible gap="none">
          <Row canWrap style={{ rowGap: 0 }}>
            <Text role="heading" variant="section" color="info" numberOfLines={2}>
              {title}
            </Text>
            {status}
          </Row>
          <DistanceReadout {...distanceProps} distanceM={guidance?.distanceM} />
        </Column>
      </Row>
      <SignalAdvice tracker={tracker} />
      {children}
    </Column>
  );
}
