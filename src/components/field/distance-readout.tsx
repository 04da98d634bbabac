import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { formatDistanceParts } from '@/domain/navigation/format-distance';
import { formatAccuracy } from '@/domain/positioning/format-uncertainty';
import type { PositionEstimate } from '@/domain/positioning/signal-quality';
import { Badge } from '@/ui/badge';
import { Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { TYPE_SCALE } from '@/ui/tokens';

const SIGNAL_TONES = { waiting: 'neutral', weak: 'warning', stale: 'danger' } as const;
const NO_DISTANCE = { value: '–', symbol: '' };

export interface DistanceReadoutProps {
  distanceM: number | undefined;
  maxDecimalCount: number;
  position: PositionEstimate | null;
  /** The state to announce beside the accuracy, such as "Arrived". */
  successLabel?: string;
}

/** The 60-point distance, always with its accuracy radius and any signal warning. */
export function DistanceReadout({
  distanceM,
  maxDecimalCount,
  position,
  successLabel,
}: DistanceReadoutProps): ReactElement {
  const { lengthUnit } = usePreferences();
  const formatters = useFormatters();
  const { value, symbol } =
    distanceM === undefined
      ? NO_DISTANCE
      : formatDistanceParts(distanceM, { lengthUnit, maxDecimalCount, formatters });
  const currentColor = successLabel ? 'success' : 'text';
  const color = position?.signal === 'good' ? currentColor : 'textHint';
  const unitText = ` ${symbol}`;
  return (
    <Column gap="none">
      <Text
        variant="fieldReadout"
        style={styles.distance}
        color={color}
        isNumeric
        numberOfLines={1}
        allowFontScaling={false}
      >
        {value}
        <Text variant="page" color={color} allowFontScaling={false} style={styles.unit}>
          {unitText}
        </Text>
      </Text>
      <SignalStatus position={position} successLabel={successLabel} />
    </Column>
  );
}

export function SignalStatus({
  position,
  successLabel,
}: Pick<DistanceReadoutProps, 'position' | 'successLabel'>): ReactElement {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const signal = position?.signal ?? 'waiting';

  // iOS has no live regions.
  useEffect(() => {
    if (successLabel !== undefined) {
      AccessibilityInfo.announceForAccessibility(successLabel);
    }
  }, [successLabel]);

  return (
    <Row canWrap style={styles.status}>
      {successLabel !== undefined && (
        <Text variant="readout" color="success">
          {successLabel}
        </Text>
      )}
      {position && (
        <Text variant="readout" color="textSecondary" isNumeric>
          {formatAccuracy(position.accuracyM, formatters)}
        </Text>
      )}
      {signal !== 'good' && <Badge tone={SIGNAL_TONES[signal]} label={t(`gpsSignal.${signal}`)} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  distance: { height: TYPE_SCALE.fieldReadout.lineHeight },
  // The line height of nested text applies to the whole line.
  unit: { lineHeight: TYPE_SCALE.fieldReadout.lineHeight },
  status: { rowGap: 0 },
});
