import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column } from './layout';
import { ScreenHeader, type ScreenHeaderProps } from './screen-header';
import { useTheme } from './theme';
import { SIZES, SPACING } from './tokens';

interface ScreenProps extends ScreenHeaderProps {
  /** Set to false when `children` is a list or a map, which then fills the screen unpadded. */
  isScrollable?: boolean;
  /** The main action. It stays above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = headerProps.kind === 'tab' ? 0 : insets.bottom;
  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.fill, { backgroundColor: colors.canvas }]}
    >
      <ScreenHeader {...headerProps} />
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={[styles.column, styles.content]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {
              paddingBottom: bottomInset,
              backgroundColor: colors.surface,
              borderTopColor: colors.border,
            },
          ]}
        >
          <Column gap="sm" style={[styles.column, styles.footerContent]}>
            {footer}
          </Column>
        </View>
      ) : (
        <View style={{ height: bottomInset }} />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: SIZES.contentWidth, alignSelf: 'center' },
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg },
  footer: { borderTopWidth: 1 },
  footerContent: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
