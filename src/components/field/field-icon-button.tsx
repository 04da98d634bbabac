import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import type { IconButtonProps } from '@/ui/icon-button';
import { useTheme } from '@/ui/theme';
import { RADII, SIZES } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

/** A 64-point Previous, Next or Undo button beside the main action of a field screen. */
export function FieldIconButton({
  label,
  glyph,
  onPress,
  isDisabled,
}: Pick<IconButtonProps, 'label' | 'glyph' | 'onPress' | 'isDisabled'>): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      isRepeatable
      onPress={onPress}
      style={[styles.button, { borderColor: isDisabled ? colors.border : colors.controlBorder }]}
    >
      <Icon glyph={glyph} color={isDisabled ? 'controlBorder' : 'text'} size={30} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SIZES.fieldButton,
    minHeight: SIZES.fieldButton,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
