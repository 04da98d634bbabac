import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { Parcel } from '@/domain/parcel/parcel';
import { getSourceAttribution } from '@/domain/parcel/source-attributions';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

/** The footer never scrolls away, so at large text sizes it must leave space for the list. */
const TEXT_PROPS = {
  variant: 'metadata',
  color: 'textHint',
  isCentered: true,
  maxFontSizeMultiplier: 1.3,
} as const;

/** The source, data date and disclaimer, which show on every tab. */
export function PanelFooter({ parcel }: { parcel: Parcel }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const sourceParts = [
    getSourceAttribution(parcel)?.name,
    formatDate(parcel.dataDate ?? parcel.fetchedAt),
  ];
  return (
    <View style={styles.footer}>
      <Text {...TEXT_PROPS} numberOfLines={1} ellipsizeMode="middle">
        {sourceParts.filter(Boolean).join(' · ')}
      </Text>
      <Text {...TEXT_PROPS}>{t('common.disclaimer')}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ footer: { padding: SPACING.xs } });
