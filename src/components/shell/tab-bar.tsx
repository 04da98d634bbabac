import type { Tabs } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import MapGlyph from 'lucide-react-native/icons/map';
import Settings from 'lucide-react-native/icons/settings';
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUnreadMessageCount } from '@/application/chat/use-support-thread';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { RADII, SIZES, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

type TabBarProps = Parameters<NonNullable<ComponentProps<typeof Tabs>['tabBar']>>[0];

const TABS = [
  { routeName: 'index', labelKey: 'tabs.map', glyph: MapGlyph },
  { routeName: 'projects', labelKey: 'tabs.projects', glyph: FolderOpen },
  { routeName: 'offline', labelKey: 'tabs.offline', glyph: Download },
  { routeName: 'settings', labelKey: 'tabs.settings', glyph: Settings },
] as const;

export function TabBar({ state, navigation, insets }: TabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const unreadCount = useUnreadMessageCount();
  return (
    <View
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.surface,
          borderTopColor: colors.border,
        },
      ]}
    >
      <Row role="tablist" gap="none" align="stretch" style={styles.tabs}>
        {TABS.map(({ routeName, labelKey, glyph }) => {
          const isSelected = state.routes[state.index].name === routeName;
          const color = isSelected ? 'info' : 'textSecondary';
          const hasUnreadDot = routeName === 'settings' && unreadCount > 0;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-label={t(labelKey)}
              aria-selected={isSelected}
              accessibilityHint={
                hasUnreadDot ? t('support.unread', { count: unreadCount }) : undefined
              }
              onPress={() => navigation.navigate(routeName)}
              style={[styles.tab, isSelected && { backgroundColor: colors.infoTint }]}
            >
              <View>
                <Icon glyph={glyph} color={color} />
                {hasUnreadDot && <View style={[styles.dot, { backgroundColor: colors.info }]} />}
              </View>
              <Text
                variant="metadata"
                color={color}
                numberOfLines={1}
                adjustsFontSizeToFit
                maxFontSizeMultiplier={1.2}
              >
                {t(labelKey)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  dot: { position: 'absolute', top: -2, right: -8, width: 9, height: 9, borderRadius: RADII.full },
  tabs: { height: SIZES.tabBar, padding: SPACING.xs },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.button,
  },
});
