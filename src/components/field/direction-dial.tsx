import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import type { PositionTracker } from '@/application/field/position-tracker';
import { normalizeAngleDeg } from '@/domain/geometry/planar';
import { computeTurnDeg } from '@/domain/positioning/angles';
import { useTheme } from '@/ui/theme';
import { SvgLabel } from './svg-label';

const ARROW_PATH = 'M0 -30 L21 25 L0 14 L-21 25 Z';
const CHECK_PATH = 'M-20 1 L-6 15 L21 -14';
const STRAIGHT_AHEAD_DEG = 5;
/** The width that the distance and the margins need beside the dial. */
const READOUT_WIDTH = 224;
const MAX_SIZE = 148;

interface DirectionDialProps {
  tracker: PositionTracker;
  /** To the target, clockwise from north. Undefined without a position. */
  bearingDeg: number | undefined;
  hasArrived: boolean;
}

export function describeDirection(
  t: TFunction,
  bearingDeg: number,
  headingDeg: number | null,
): string {
  if (headingDeg === null) {
    return t('guidance.bearing', { angle: normalizeAngleDeg(Math.round(bearingDeg)) });
  }
  const turnDeg = computeTurnDeg(headingDeg, bearingDeg);
  const angle = Math.round(Math.abs(turnDeg));
  if (angle <= STRAIGHT_AHEAD_DEG) {
    return t('guidance.straightAhead');
  }
  return t(turnDeg > 0 ? 'guidance.turnRight' : 'guidance.turnLeft', { angle });
}

/** An arrow to the target, relative to the device heading; north is up without a compass. */
export function DirectionDial({
  tracker,
  bearingDeg,
  hasArrived,
}: DirectionDialProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const size = Math.min(useWindowDimensions().width - READOUT_WIDTH, MAX_SIZE);
  const headingDeg = useStore(tracker, (state) => state.headingDeg);
  const isSignalGood = useStore(tracker, (state) => state.estimate?.signal === 'good');
  const arrowColor = isSignalGood ? colors.info : colors.controlBorder;
  return (
    <View
      accessible
      role="img"
      aria-label={
        bearingDeg === undefined
          ? t('gpsSignal.waiting')
          : describeDirection(t, bearingDeg, headingDeg)
      }
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Circle r={50} fill={hasArrived ? colors.success : colors.infoTint} />
        {hasArrived ? (
          <Path
            d={CHECK_PATH}
            fill="none"
            stroke={colors.surface}
            strokeWidth={8}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <G transform={`rotate(${-(headingDeg ?? 0)})`}>
            <SvgLabel
              x={0}
              y={-41}
              size={12}
              color="textSecondary"
              text={t('guidance.northLetter')}
            />
            {bearingDeg !== undefined && (
              <Path
                d={ARROW_PATH}
                transform={`rotate(${bearingDeg.toFixed(1)})`}
                fill={arrowColor}
                stroke={arrowColor}
                strokeWidth={4}
                strokeLinejoin="round"
              />
            )}
          </G>
        )}
      </Svg>
    </View>
  );
}
