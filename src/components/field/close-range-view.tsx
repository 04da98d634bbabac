import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { useFormatters } from '@/application/core/use-preferences';
import type { PositionTracker } from '@/application/field/position-tracker';
import type { Corner, Side } from '@/domain/geometry/boundary';
import {
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
} from '@/domain/geometry/bounding-box';
import { fitBoundingBox, getMetresPerPixel, type Size, type Viewport } from '@/domain/map/viewport';
import { ARRIVAL_RADIUS_M, CLOSE_RANGE_M } from '@/domain/navigation/corner-guidance';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { SketchLayer } from './sketch-layer';
import { PositionMark, SidesMark } from './sketch-marks';
import { SvgLabel } from './svg-label';

/** Reserves space for the north letter outside the 5 m ring. */
const VIEW_RADIUS_M = 6.2;
const NORTH_LETTER_RADIUS_M = 5.6;
const RING_RADII_M = [CLOSE_RANGE_M, 3, ARRIVAL_RADIUS_M];

function RangeRings({ viewport }: { viewport: Viewport }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatLength } = useFormatters();
  const pixelsPerMetre = 1 / getMetresPerPixel(viewport);
  const outerRadius = CLOSE_RANGE_M * pixelsPerMetre;
  return (
    <G transform={`translate(${viewport.width / 2} ${viewport.height / 2})`}>
      {RING_RADII_M.map((radiusM) => (
        <Circle
          key={radiusM}
          r={radiusM * pixelsPerMetre}
          fill={radiusM === ARRIVAL_RADIUS_M ? colors.successTint : colors.surface}
          stroke={radiusM === ARRIVAL_RADIUS_M ? colors.success : colors.controlBorder}
        />
      ))}
      <Path
        d={`M${-outerRadius} 0H${outerRadius}M0 ${-outerRadius}V${outerRadius}`}
        stroke={colors.border}
      />
      <SvgLabel
        x={0}
        y={-NORTH_LETTER_RADIUS_M * pixelsPerMetre}
        size={13}
        color="text"
        text={t('guidance.northLetter')}
      />
      <SvgLabel
        x={0}
        y={NORTH_LETTER_RADIUS_M * pixelsPerMetre}
        size={11}
        color="textSecondary"
        text={formatLength(CLOSE_RANGE_M, 0)}
      />
    </G>
  );
}

interface CloseRangeViewProps {
  tracker: PositionTracker;
  size: Size;
  corner: Corner;
  sides: readonly Side[];
}

/** The last 5 m around `corner`. It turns with the device, or shows north up without a compass. */
export function CloseRangeView({
  tracker,
  size,
  corner,
  sides,
}: CloseRangeViewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const position = useStore(tracker, (state) => state.estimate);
  const headingDeg = useStore(tracker, (state) => state.headingDeg ?? 0);

  const diameter = Math.min(size.height, size.width) - SPACING.sm;
  const boundingBox = expandBoundingBox(computePointsBoundingBox([corner]), VIEW_RADIUS_M);
  const viewport = fitBoundingBox(boundingBox, { width: diameter, height: diameter });
  const visibleSides = sides.filter(({ from, to }) =>
    doBoundingBoxesIntersect(computePointsBoundingBox([from, to]), boundingBox),
  );
  return (
    <SketchLayer label={t('navigator.closeRange')}>
      <View style={[styles.disc, { transform: [{ rotate: `${-headingDeg}deg` }] }]}>
        <Svg width={diameter} height={diameter}>
          <RangeRings viewport={viewport} />
          {visibleSides.length > 0 && <SidesMark viewport={viewport} sides={visibleSides} />}
          <Circle cx={diameter / 2} cy={diameter / 2} r={4} fill={colors.text} />
          {position && <PositionMark viewport={viewport} position={position} />}
        </Svg>
      </View>
    </SketchLayer>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADII.full, overflow: 'hidden' },
});
