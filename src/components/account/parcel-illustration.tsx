import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Circle, Line, Path, Polygon, Svg } from 'react-native-svg';
import { DARK_COLORS, LIGHT_COLORS, MAP_COLORS, RADII } from '@/ui/tokens';

const CORNERS = [
  [112, 104],
  [214, 84],
  [268, 136],
  [232, 206],
  [128, 214],
] as const;
const [TARGET_X, TARGET_Y] = CORNERS[1];
const POSITION = { x: 168, y: 164 };

/** The boundaries of the surrounding parcels, which start at `CORNERS`. */
const NEIGHBOUR_PATH = [
  'M112 104 96 30 104-10M112 104 38 122-10 112M96 30 20 44-10 30M20 44 38 122 52 226',
  'M214 84 204 18 96 30M204 18 210-10M204 18 296 34 312-10M296 34 322 112 268 136M322 112 370 98',
  'M232 206 252 241M322 112 337 194M128 214 52 226-10 216M128 214 134 266M52 226 56 271',
  'M96 285 100 310M208 269 220 310M308 229 344 310',
].join('');
const LANE_PATH = 'M-10 284C110 276 250 274 370 180';

/** A parcel among its neighbours, with the way from the user's position to one corner. */
export function ParcelIllustration(): ReactElement {
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 360 300"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Path
          d={LANE_PATH}
          fill="none"
          stroke={DARK_COLORS.primary}
          strokeOpacity={0.16}
          strokeWidth={16}
        />
        <Path
          d={NEIGHBOUR_PATH}
          fill="none"
          stroke={DARK_COLORS.primary}
          strokeOpacity={0.4}
          strokeWidth={1.2}
        />
        <Polygon
          points={CORNERS.join(' ')}
          fill={MAP_COLORS.accuracyFill}
          stroke={MAP_COLORS.selection}
          strokeWidth={3}
        />
        <Line
          x1={POSITION.x}
          y1={POSITION.y}
          x2={TARGET_X}
          y2={TARGET_Y}
          stroke={MAP_COLORS.label}
          strokeWidth={2.5}
          strokeDasharray="0.1 7"
          strokeLinecap="round"
        />
        <Circle
          cx={TARGET_X}
          cy={TARGET_Y}
          r={13}
          fill="none"
          stroke={MAP_COLORS.label}
          strokeWidth={1.5}
        />
        {CORNERS.map(([x, y]) => (
          <Circle
            key={x}
            cx={x}
            cy={y}
            r={6}
            fill={MAP_COLORS.selection}
            stroke={LIGHT_COLORS.primary}
            strokeWidth={2}
          />
        ))}
        <Circle cx={POSITION.x} cy={POSITION.y} r={22} fill={DARK_COLORS.info} fillOpacity={0.22} />
        <Circle
          cx={POSITION.x}
          cy={POSITION.y}
          r={8}
          fill={MAP_COLORS.highlight}
          stroke={MAP_COLORS.label}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 140,
    overflow: 'hidden',
    borderRadius: RADII.card,
    backgroundColor: LIGHT_COLORS.primary,
  },
});
