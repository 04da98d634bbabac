import { router } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

export interface ScreenHeaderProps {
  title: string;
  subtitle?: string;
  /** `tab` has no back button, `stack` has a back arrow and `modal` a close button. */
  kind?: 'tab' | 'stack' | 'modal';
  /** Replaces `closeScreen`. */
  onBack?: () => void;
  headerActions?: ReactNode;
}

const MAX_TITLE_FONT_SCALE = 1.3;

/** Returns to the previous screen, or to the map when a link opened this screen directly. */
export function closeScreen(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function ScreenHeader({
  title,
  subtitle,
  kind = 'stack',
  onBack = closeScreen,
  headerActions,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.header,
        {
          paddingTop: insets.top,
          backgroundColor: colors.surface,
          borderBottomColor: colors.border,
        },
      ]}
    >
      <Row gap="xs" style={[styles.bar, kind === 'tab' && styles.tabBar]}>
        {kind === 'stack' && (
          <IconButton label={t('common.back')} glyph={ArrowLeft} onPress={onBack} />
        )}
        {kind === 'modal' && <IconButton label={t('common.close')} glyph={X} onPress={onBack} />}
        <Column isFlexible gap="none">
          <Text
            role="heading"
            variant={kind === 'tab' ? 'page' : 'section'}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          >
            {title}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="secondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
            >
              {subtitle}
            </Text>
          )}
        </Column>
        {headerActions}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1 },
  bar: { minHeight: 56, paddingLeft: SPACING.xs, paddingRight: SPACING.sm },
  tabBar: { paddingLeft: SPACING.lg },
});
