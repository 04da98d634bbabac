import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { RADII, SPACING } from './tokens';

interface NumberBadgeProps {
  /** A corner number, or a side such as `3–4`. */
  value: number | string;
  isSelected?: boolean;
}

export function NumberBadge({ value, isSelected }: NumberBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: isSelected ? colors.info : colors.infoTint }]}>
      <Text variant="secondaryStrong" color={isSelected ? 'onInfo' : 'info'} isNumeric>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 36,
    minHeight: 36,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.full,
  },
});
