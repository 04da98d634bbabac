import type { ReactElement } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { SIGN_IN_CODE } from '@/domain/account/sign-in-code';
import { getFontStyle } from '@/ui/fonts';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SPACING, TYPE_SCALE } from '@/ui/tokens';

interface CodeInputProps {
  label: string;
  error?: string;
  isDisabled: boolean;
  onChange: (code: string) => void;
  onComplete: (code: string) => void;
}

const MAX_DIGIT_FONT_SCALE = 1.4;

export function CodeInput({
  label,
  error,
  isDisabled,
  onChange,
  onComplete,
}: CodeInputProps): ReactElement {
  const { colors, language } = useTheme();
  return (
    <Column gap="xs">
      <Text variant="secondaryStrong" color="textSecondary">
        {label}
      </Text>
      <OtpInput
        type="numeric"
        numberOfDigits={SIGN_IN_CODE.digitCount}
        disabled={isDisabled}
        onTextChange={onChange}
        onFilled={onComplete}
        focusColor={error ? colors.danger : colors.info}
        hideStick
        textInputProps={{ 'aria-label': label, accessibilityHint: error }}
        textProps={{ maxFontSizeMultiplier: MAX_DIGIT_FONT_SCALE }}
        theme={{
          containerStyle: { gap: SPACING.sm },
          pinCodeContainerStyle: {
            flex: 1,
            borderRadius: RADII.input,
            borderColor: error ? colors.danger : colors.controlBorder,
            backgroundColor: colors.surface,
          },
          focusedPinCodeContainerStyle: { borderWidth: 2 },
          pinCodeTextStyle: {
            ...getFontStyle(TYPE_SCALE.page.weight, language),
            fontSize: TYPE_SCALE.page.fontSize,
            color: colors.text,
          },
        }}
      />
      {error !== undefined && (
        <Text variant="secondary" color="danger" aria-live="polite">
          {error}
        </Text>
      )}
    </Column>
  );
}
