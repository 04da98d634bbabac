import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { LinkButton } from '@/ui/button';
import { useTheme } from '@/ui/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/ui/tokens';

/** Floats over the top left of the map. */
export function NearestCornerButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={[styles.pill, { backgroundColor: colors.surface }]}>
      <LinkButton label={t('navigator.nearest')} glyph={Crosshair} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '70%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.full,
    boxShadow: FLOATING_SHADOW,
  },
});
