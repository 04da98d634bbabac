import { useState, type ReactElement, type Ref } from 'react';
import {
  Platform,
  StyleSheet,
  TextInput,
  type KeyboardTypeOptions,
  type TextInputProps,
} from 'react-native';
import { getFontStyle } from './fonts';
import { Column } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SIZES, SPACING } from './tokens';

/** The `numeric` and `decimal-pad` keypads of iOS have no minus key. */
export const SIGNED_NUMBER_KEYBOARD: KeyboardTypeOptions =
  Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';

export interface TextFieldProps extends TextInputProps {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { colors, language } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.info : colors.controlBorder;
  const caption = error ?? hint;
  return (
    <Column gap="xs">
      {!isLabelHidden && (
        <Text variant="secondaryStrong" color="textSecondary">
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        accessibilityHint={caption}
        placeholderTextColor={colors.textHint}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          getFontStyle('400', language),
          {
            color: colors.text,
            backgroundColor: colors.surface,
            borderColor: error ? colors.danger : validBorderColor,
          },
          inputProps.multiline && styles.multiline,
          style,
        ]}
        {...inputProps}
      />
      {caption !== undefined && (
        <Text variant="secondary" color={error ? 'danger' : 'textHint'} aria-live="polite">
          {caption}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: SIZES.touchTarget,
    padding: SPACING.md,
    borderRadius: RADII.input,
    borderWidth: 1,
    fontSize: 16,
  },
  multiline: { textAlignVertical: 'top' },
});
