import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';
import { ICON_STROKE_WIDTH, SIZES, type ColorRole } from './tokens';

/** The default export of a `lucide-react-native/icons/<name>` module. */
export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  color?: ColorRole;
  size?: number;
}

export function Icon({
  glyph: GlyphComponent,
  color = 'text',
  size = SIZES.icon,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <GlyphComponent color={colors[color]} size={size} strokeWidth={ICON_STROKE_WIDTH} />
    </View>
  );
}
