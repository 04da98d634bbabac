import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type Glyph } from './icon';
import { useTheme } from './theme';
import { FLOATING_SHADOW, RADII } from './tokens';
import { Touchable } from './touchable';

export interface IconButtonProps {
  /** Read by screen readers. */
  label: string;
  glyph: Glyph;
  onPress: () => void;
  /** `floating` is the round control over the map. */
  variant?: 'plain' | 'outlined' | 'floating';
  /** Makes the button a toggle. */
  isChecked?: boolean;
  isDisabled?: boolean;
  /** See `Touchable`. */
  isRepeatable?: boolean;
}

export function IconButton({
  label,
  glyph,
  onPress,
  variant = 'plain',
  isChecked,
  isDisabled,
  isRepeatable,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const enabledColor = isChecked ? 'onInfo' : 'text';
  return (
    <Touchable
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isChecked}
      disabled={isDisabled}
      isRepeatable={isRepeatable}
      onPress={onPress}
      style={[
        styles.button,
        variant !== 'plain' && { backgroundColor: colors.surface },
        variant === 'outlined' && { borderWidth: 1, borderColor: colors.controlBorder },
        variant === 'floating' && styles.floating,
        isChecked && { backgroundColor: colors.info, borderColor: colors.info },
      ]}
    >
      <Icon glyph={glyph} color={isDisabled ? 'controlBorder' : enabledColor} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.full },
  floating: { boxShadow: FLOATING_SHADOW },
});
