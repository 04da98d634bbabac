import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SIZES, SPACING, type ColorRole } from './tokens';
import { Touchable } from './touchable';

type ButtonColors = Record<'fill' | 'border' | 'content', ColorRole>;

const VARIANT_COLORS = {
  primary: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  secondary: { fill: 'surface', border: 'controlBorder', content: 'text' },
  danger: { fill: 'dangerTint', border: 'danger', content: 'danger' },
} as const satisfies Record<string, ButtonColors>;
const DISABLED_COLORS: ButtonColors = {
  fill: 'surfaceSunken',
  border: 'border',
  content: 'textHint',
};

export interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof typeof VARIANT_COLORS;
  glyph?: Glyph;
  /** The 64-point size of field screens. */
  isLarge?: boolean;
  /** Shares the width of a `Row`. In a wrapping row, a long label moves to its own line. */
  isFlexible?: boolean;
  isDisabled?: boolean;
  isBusy?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  glyph,
  isLarge,
  isFlexible,
  isDisabled,
  isBusy,
  isRepeatable,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, border, content } = isDisabled ? DISABLED_COLORS : VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.content,
        styles.button,
        { backgroundColor: colors[fill], borderColor: colors[border] },
        isLarge && styles.large,
        isFlexible && styles.flexible,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && glyph && <Icon glyph={glyph} color={content} />}
      <Text variant={isLarge ? 'section' : 'strong'} color={content} isCentered canShrink>
        {label}
      </Text>
    </Touchable>
  );
}

type LinkButtonProps = Pick<ButtonProps, 'label' | 'onPress' | 'glyph' | 'isDisabled'>;

/** A low-emphasis action without a fill. */
export function LinkButton({ label, onPress, glyph, isDisabled }: LinkButtonProps): ReactElement {
  const color = isDisabled ? 'textHint' : 'info';
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={onPress}
      style={[styles.content, styles.link]}
    >
      {glyph && <Icon glyph={glyph} color={color} size={18} />}
      <Text variant="strong" color={color} isCentered canShrink>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  button: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
  link: { flexShrink: 1 },
  large: { minHeight: SIZES.fieldButton },
  flexible: { flexGrow: 1, flexShrink: 1 },
});
