import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from './theme';
import { RADII, SPACING, type ColorRole } from './tokens';

interface ColumnProps extends ViewProps {
  gap?: keyof typeof SPACING | 'none';
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  padding?: keyof typeof SPACING;
  radius?: keyof typeof RADII;
  background?: ColorRole;
  /** Takes the remaining space of the parent. */
  isFlexible?: boolean;
}

export function Column({
  gap = 'md',
  align,
  justify,
  padding,
  radius,
  background,
  isFlexible,
  style,
  ...viewProps
}: ColumnProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        { gap: gap === 'none' ? 0 : SPACING[gap], alignItems: align, justifyContent: justify },
        padding && { padding: SPACING[padding] },
        radius && { borderRadius: RADII[radius] },
        background && { backgroundColor: colors[background] },
        isFlexible && styles.flexible,
        style,
      ]}
      {...viewProps}
    />
  );
}

interface RowProps extends ColumnProps {
  canWrap?: boolean;
}

export function Row({
  gap = 'sm',
  align = 'center',
  canWrap,
  style,
  ...columnProps
}: RowProps): ReactElement {
  return (
    <Column
      gap={gap}
      align={align}
      style={[styles.row, canWrap && styles.wrapping, style]}
      {...columnProps}
    />
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  row: { flexDirection: 'row' },
  wrapping: { flexWrap: 'wrap' },
});
