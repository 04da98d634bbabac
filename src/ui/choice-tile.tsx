import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';
import { Touchable, type TouchableProps } from './touchable';

interface ChoiceTileProps extends TouchableProps {
  isChecked: boolean;
}

/** A radio button or switch that shares the width of a row. It is tinted while checked. */
export function ChoiceTile({ isChecked, style, ...touchableProps }: ChoiceTileProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Touchable
      {...touchableProps}
      aria-checked={isChecked}
      style={[
        styles.tile,
        { backgroundColor: colors.surface, borderColor: colors.border },
        style,
        isChecked && { backgroundColor: colors.infoTint, borderColor: colors.info },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.button,
    borderWidth: 1,
  },
});
