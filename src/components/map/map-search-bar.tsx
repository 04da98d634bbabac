import { router } from 'expo-router';
import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { GuideButton } from '../guide/guide-button';
import { FloatingCard } from '@/ui/floating-card';

export function MapSearchBar(): ReactElement {
  const { t } = useTranslation();
  return (
    <FloatingCard>
      <Row gap="none">
        <Touchable
          aria-label={t('search.title')}
          onPress={() => router.push('/search')}
          style={styles.field}
        >
          <Icon glyph={Search} color="textSecondary" />
          <Text color="textSecondary" numberOfLines={2} style={styles.placeholder}>
            {t('map.searchPlaceholder')}
          </Text>
        </Touchable>
        <IconButton
          label={t('coordinateJump.title')}
          glyph={Grid3x3}
          onPress={() => router.push('/coordinate-jump')}
        />
        <GuideButton article="finding-a-parcel" />
      </Row>
    </FloatingCard>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
  },
  placeholder: { flex: 1 },
});
