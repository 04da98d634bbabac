import type { ReactElement, ReactNode } from 'react';
import type { PositionTracker } from '@/application/field/position-tracker';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { DirectionDial } from './direction-dial';
import { DistanceReadout, type DistanceReadoutProps } from './distance-readout';

interface TargetReadoutProps extends Omit<DistanceReadoutProps, 'distanceM'> {
  tracker: PositionTracker;
  title: string;
  /** Null without a position. */
  guidance: { distanceM: number; bearingDeg: number } | null;
  /** A status beside the title. */
  children: ReactNode;
}

/** The arrow and the distance to a corner or a side. */
export function TargetReadout({
  tracker,
  title,
  guidance,
  children,
  ...distanceProps
}: TargetReadoutProps): ReactElement {
  return (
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
          {children}
        </Row>
        <DistanceReadout {...distanceProps} distanceM={guidance?.distanceM} />
      </Column>
    </Row>
  );
}
