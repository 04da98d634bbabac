import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTheme } from '@/ui/theme';
import { SIZES, SPACING } from '@/ui/tokens';

/** The figures above the map of a field screen. It scrolls when large text makes it too tall. */
export function ReadoutPanel({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={[styles.panel, { backgroundColor: colors.surface, borderBottomColor: colors.border }]}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, borderBottomWidth: 1 },
  content: {
    width: '100%',
    maxWidth: SIZES.contentWidth,
    alignSelf: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
