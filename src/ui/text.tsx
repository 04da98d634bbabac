import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import type { Language } from '@/domain/language';
import { getFontStyle } from './fonts';
import { insertNoBreakSpaces } from './no-break-spaces';
import { useTheme } from './theme';
import { TYPE_SCALE, type ColorRole, type TextVariant } from './tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorRole;
  isCentered?: boolean;
  /** Wraps or truncates instead of overflowing its `Row`. */
  canShrink?: boolean;
  /** Gives all digits one width, so that changing or stacked numbers stay aligned. */
  isNumeric?: boolean;
}

/** The other variants default to `text`. */
const DEFAULT_COLORS: Partial<Record<TextVariant, ColorRole>> = {
  secondary: 'textSecondary',
  label: 'textSecondary',
  metadata: 'textHint',
};

const MAX_FONT_SCALE = 2;
/** `textTransform` ignores the app's language: these have their own rules for capitals. */
const MIXED_CASE_LANGUAGES: readonly Language[] = ['el', 'ga', 'tr'];

export function Text({
  variant = 'body',
  color = DEFAULT_COLORS[variant] ?? 'text',
  isCentered,
  canShrink,
  isNumeric,
  style,
  children,
  ...textProps
}: TextProps): ReactElement {
  const { colors, language } = useTheme();
  const { fontSize, lineHeight, weight } = TYPE_SCALE[variant];
  // The user can copy selectable text, so its characters must not change.
  const isDisplayOnly = typeof children === 'string' && !textProps.selectable;
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        { color: colors[color], fontSize, lineHeight },
        getFontStyle(weight, language),
        variant === 'label' && !MIXED_CASE_LANGUAGES.includes(language) && styles.label,
        isCentered && styles.centered,
        canShrink && styles.shrinking,
        isNumeric && styles.numeric,
        style,
      ]}
      {...textProps}
    >
      {isDisplayOnly ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

const styles = StyleSheet.create({
  label: { letterSpacing: 0.5, textTransform: 'uppercase' },
  centered: { textAlign: 'center' },
  shrinking: { flexShrink: 1 },
  numeric: { fontVariant: ['tabular-nums'] },
});
