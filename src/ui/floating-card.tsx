import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from './theme';
import { FLOATING_SHADOW, RADII, SPACING } from './tokens';

/** An unpadded surface over the map. */
export function FloatingCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors.surface }]}>{children}</View>;
}

const styles = StyleSheet.create({
  card: {
    marginBottom: SPACING.sm,
    overflow: 'hidden',
    borderRadius: RADII.card,
    boxShadow: FLOATING_SHADOW,
  },
});
