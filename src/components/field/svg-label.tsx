import type { ReactElement } from 'react';
import { Text as SvgText } from 'react-native-svg';
import { getFontStyle } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';
import type { ColorRole } from '@/ui/tokens';

/** Half the height of a digit, as a fraction of the font size. */
const BASELINE_SHIFT = 0.35;

interface SvgLabelProps {
  x: number;
  y: number;
  size: number;
  color: ColorRole;
  text: string;
}

/** Text centred on `x` and `y`. */
export function SvgLabel({ x, y, size, color, text }: SvgLabelProps): ReactElement {
  const { colors, language } = useTheme();
  return (
    <SvgText
      x={x}
      y={y + BASELINE_SHIFT * size}
      fill={colors[color]}
      fontSize={size}
      fontFamily={getFontStyle('700', language).fontFamily}
      textAnchor="middle"
    >
      {text}
    </SvgText>
  );
}
