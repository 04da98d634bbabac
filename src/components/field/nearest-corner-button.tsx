import Crosshair from 'lucide-react-native/icons/crosshair';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LinkButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { FLOATING_SHADOW, SPACING } from '@/ui/tokens';

/** Floats over the top left of the map. */
export function NearestCornerButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Column radius="full" background="surface" style={styles.pill}>
      <LinkButton label={t('navigator.nearest')} glyph={Crosshair} onPress={onPress} />
    </Column>
  );
}

const styles = StyleSheet.create({
  pill: {
    position: 'absolute',
    top: SPACING.sm,
    left: SPACING.sm,
    maxWidth: '70%',
    paddingHorizontal: SPACING.md,
    boxShadow: FLOATING_SHADOW,
  },
});
