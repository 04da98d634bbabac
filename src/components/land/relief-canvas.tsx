import type { ReactElement } from 'react';
import Svg, { G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { PATH_SCALE, type ReliefFrame } from '@/domain/land/relief-frame';
import { SHADE_COUNT } from '@/domain/land/relief-model';
import type { Size } from '@/domain/map/viewport';
import { RELIEF_WALL_COLORS } from '@/domain/tokens';
import { getFontStyle } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';
import { MAP_COLORS } from '@/ui/tokens';

/** From dark green to pale straw. */
const SHADE_COLORS = Array.from({ length: SHADE_COUNT }, (_value, shade) => {
  const brightness = shade / (SHADE_COUNT - 1);
  const hue = Math.round(140 - 75 * brightness);
  const lightness = Math.round(20 + 52 * brightness);
  return {
    fill: `hsl(${hue}, 32%, ${lightness}%)`,
    meshLine: `hsl(${hue}, 32%, ${lightness - 4}%)`,
  };
});
const LABEL_HEIGHT = 18;
const LABEL_FONT_SIZE = 11;
const DIGIT_WIDTH = 7;

function CornerLabel({ number, x, y }: ReliefFrame['cornerLabels'][number]): ReactElement {
  const { language } = useTheme();
  const width = LABEL_HEIGHT + DIGIT_WIDTH * (String(number).length - 1);
  return (
    <G transform={`translate(${x} ${y})`}>
      <Rect
        x={-width / 2}
        y={-LABEL_HEIGHT / 2}
        width={width}
        height={LABEL_HEIGHT}
        rx={LABEL_HEIGHT / 2}
        fill={MAP_COLORS.selection}
        stroke={MAP_COLORS.casing}
      />
      <SvgText
        y={4}
        textAnchor="middle"
        fontSize={LABEL_FONT_SIZE}
        fontFamily={getFontStyle('600', language).fontFamily}
        fill={MAP_COLORS.casing}
      >
        {number}
      </SvgText>
    </G>
  );
}

export function ReliefCanvas({ frame, size }: { frame: ReliefFrame; size: Size }): ReactElement {
  return (
    <Svg width={size.width} height={size.height}>
      <G transform={`scale(${1 / PATH_SCALE})`} strokeLinejoin="round">
        {frame.surfaces.map(({ key, shade, path }) => (
          <Path
            key={key}
            d={path}
            fill={SHADE_COLORS[shade].fill}
            stroke={SHADE_COLORS[shade].meshLine}
            strokeWidth={0.6 * PATH_SCALE}
          />
        ))}
        {frame.walls.map(({ facingDeg, path }) => (
          <Path
            key={facingDeg}
            d={path}
            fill={
              facingDeg % 180 === 0 ? RELIEF_WALL_COLORS.northSouth : RELIEF_WALL_COLORS.eastWest
            }
          />
        ))}
        <Path
          d={frame.outlinePath}
          fill={MAP_COLORS.selectionFill}
          fillRule="evenodd"
          stroke={MAP_COLORS.casing}
          strokeWidth={4 * PATH_SCALE}
        />
        <Path
          testID="relief-outline"
          d={frame.outlinePath}
          fill="none"
          stroke={MAP_COLORS.selection}
          strokeWidth={2 * PATH_SCALE}
        />
      </G>
      {frame.cornerLabels.map((label) => (
        <CornerLabel key={label.number} {...label} />
      ))}
    </Svg>
  );
}
