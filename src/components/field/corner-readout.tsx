import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useFormatters } from '@/application/core/use-preferences';
import type { PositionTracker } from '@/application/field/position-tracker';
import type { Corner } from '@/domain/geometry/boundary';
import { computeCornerGuidance, type CornerGuidance } from '@/domain/navigation/corner-guidance';
import { countDistanceDecimals } from '@/domain/positioning/format-uncertainty';
import type { CornerRecord } from '@/domain/project/entities';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { CornerStatusBadge } from './corner-status-badge';
import { describeDirection } from './direction-dial';
import { TargetReadout } from './target-readout';

interface DirectionTextProps {
  tracker: PositionTracker;
  guidance: CornerGuidance;
  decimalCount: number;
}

/** The turn to make, or the east and north offsets at close range and without a compass. */
function DirectionText({ tracker, guidance, decimalCount }: DirectionTextProps): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const headingDeg = useStore(tracker, (state) => state.headingDeg);
  const isSignalGood = useStore(tracker, (state) => state.estimate?.signal === 'good');
  const color = isSignalGood ? 'text' : 'textHint';
  if (headingDeg !== null && !guidance.isCloseRange) {
    return (
      <Text variant="readout" color={color} isCentered isNumeric>
        {describeDirection(t, guidance.bearingDeg, headingDeg)}
      </Text>
    );
  }

  const { eastM, northM } = guidance.offset;
  const eastDistance = formatLength(Math.abs(eastM), decimalCount);
  const northDistance = formatLength(Math.abs(northM), decimalCount);
  return (
    <Column gap="none">
      <Row canWrap justify="space-evenly" style={{ rowGap: 0 }}>
        <Text variant="readout" color={color} isNumeric>
          {t(eastM < 0 ? 'guidance.west' : 'guidance.east', { distance: eastDistance })}
        </Text>
        <Text variant="readout" color={color} isNumeric>
          {t(northM < 0 ? 'guidance.south' : 'guidance.north', { distance: northDistance })}
        </Text>
      </Row>
      {headingDeg === null && (
        <Text variant="secondary" isCentered>
          {t('guidance.northUp')}
        </Text>
      )}
    </Column>
  );
}

interface CornerReadoutProps {
  tracker: PositionTracker;
  title: string;
  corner: Corner;
  record: CornerRecord | undefined;
}

export function CornerReadout({
  tracker,
  title,
  corner,
  record,
}: CornerReadoutProps): ReactElement {
  const { t } = useTranslation();
  const position = useStore(tracker, (state) => state.estimate);
  const guidance = position && computeCornerGuidance(position, corner);
  const decimalCount = countDistanceDecimals(position);

  return (
    <TargetReadout
      tracker={tracker}
      title={title}
      guidance={guidance}
      position={position}
      maxDecimalCount={decimalCount}
      successLabel={guidance?.hasArrived ? t('navigator.arrived') : undefined}
      status={record && <CornerStatusBadge status={record.status} />}
    >
      {guidance && (
        <Column padding="xs" radius="button" background="surfaceSunken">
          <DirectionText tracker={tracker} guidance={guidance} decimalCount={decimalCount} />
        </Column>
      )}
    </TargetReadout>
  );
}
