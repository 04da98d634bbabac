import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { useTheme } from './theme';
import { FLOATING_SHADOW, RADII, SIZES, SPACING, TONES } from './tokens';

const TOAST_GLYPHS = { info: Info, success: CircleCheck, danger: CircleAlert };
type ToastTone = keyof typeof TOAST_GLYPHS;

/** A toast shows below a screen's header and below the map's search bar. */
const TOP_BAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;
const DURATIONS_MS: Record<ToastTone, number> = { info: 4000, success: 2500, danger: 6000 };

export function showToast(tone: ToastTone, message: string): void {
  Toast.show({ type: tone, text1: message, visibilityTime: DURATIONS_MS[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

interface ToastCardProps extends Pick<ToastConfigParams<unknown>, 'text1' | 'isVisible'> {
  tone: ToastTone;
}

/** The library keeps the last toast mounted off screen, where a screen reader would still find it. */
function ToastCard({ tone, text1: message, isVisible }: ToastCardProps): ReactElement | null {
  const { colors } = useTheme();
  const { color, tint } = TONES[tone];
  if (!message) {
    return null;
  }
  return (
    <Row
      aria-hidden={!isVisible}
      style={[styles.card, { backgroundColor: colors[tint], borderColor: colors[color] }]}
    >
      <Icon glyph={TOAST_GLYPHS[tone]} color={color} />
      <Text variant="strong" canShrink>
        {message}
      </Text>
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = {
  info: (params) => <ToastCard {...params} tone="info" />,
  success: (params) => <ToastCard {...params} tone="success" />,
  danger: (params) => <ToastCard {...params} tone="danger" />,
};

/** Mounted at the root and in each modal, which covers the root. The newest host shows the toast. */
export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return <Toast config={TOAST_CONFIG} topOffset={insets.top + TOP_BAR_HEIGHT} />;
}

const styles = StyleSheet.create({
  card: {
    marginHorizontal: SPACING.lg,
    padding: SPACING.md,
    borderRadius: RADII.button,
    borderWidth: 1,
    boxShadow: FLOATING_SHADOW,
  },
});
