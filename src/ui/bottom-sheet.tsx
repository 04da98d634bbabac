import X from 'lucide-react-native/icons/x';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ActionSheet, { ScrollView } from 'react-native-actions-sheet';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { SheetHandle } from './sheet-handle';
import { Text } from './text';
import { useTheme } from './theme';
import { ToastHost } from './toast';
import { RADII, SIZES, SPACING } from './tokens';
import { SheetContext, type Sheet } from './use-sheet';

interface BottomSheetProps {
  sheet: Sheet;
  title: string;
  subtitle?: string;
  headerActions?: ReactNode;
  onClosed?: () => void;
  /** Set to false when `children` has its own list, which is then unpadded. */
  isScrollable?: boolean;
  /** Leaves the map visible behind the sheet. */
  hasClearBackdrop?: boolean;
  /** Disables closing by swipe and by backdrop tap, which would discard typed text. */
  hasInput?: boolean;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
}

const BACKDROP_OPACITY = 0.45;

export function BottomSheet({
  sheet,
  title,
  subtitle,
  headerActions,
  onClosed,
  isScrollable = true,
  hasClearBackdrop,
  hasInput,
  children,
}: BottomSheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();

  // ActionSheet memoises its close handler without `onClose` as a dependency.
  const onClosedRef = useRef(onClosed);
  useEffect(() => {
    onClosedRef.current = onClosed;
  });
  // ActionSheet does not call `onClose` when it unmounts during its closing animation.
  useEffect(() => sheet.notifyClosed, [sheet]);

  return (
    <ActionSheet
      ref={(view) => sheet.attachView(view)}
      onClose={() => {
        onClosedRef.current?.();
        sheet.notifyClosed();
      }}
      // ActionSheet reuses the start point of its first pan for all later ones. After a pan on the
      // header, scrolling a list would drag and close the sheet.
      gestureEnabled={false}
      closeOnTouchBackdrop={!hasInput}
      drawUnderStatusBar={false}
      defaultOverlayOpacity={hasClearBackdrop ? 0 : BACKDROP_OPACITY}
      backdropProps={{ accessible: false, importantForAccessibility: 'no' }}
      containerStyle={[styles.container, { backgroundColor: colors.surface }]}
      ExtraOverlayComponent={<ToastHost />}
    >
      <SheetContext value={sheet}>
        <SheetHandle onSwipeDown={hasInput ? undefined : sheet.close}>
          <Row gap="xs" style={styles.header}>
            <Column isFlexible gap="none">
              <Text role="heading" variant="section">
                {title}
              </Text>
              {subtitle !== undefined && <Text variant="secondary">{subtitle}</Text>}
            </Column>
            {headerActions}
            <IconButton label={t('common.close')} glyph={X} onPress={sheet.close} />
          </Row>
        </SheetHandle>
        {isScrollable ? (
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        ) : (
          children
        )}
      </SheetContext>
    </ActionSheet>
  );
}

const styles = StyleSheet.create({
  container: {
    maxWidth: SIZES.contentWidth,
    borderTopLeftRadius: RADII.card,
    borderTopRightRadius: RADII.card,
  },
  header: { paddingLeft: SPACING.lg, paddingRight: SPACING.sm },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
