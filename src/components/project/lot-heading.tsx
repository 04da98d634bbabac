import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import type { TotalArea } from '@/domain/geometry/compute-total-area';
import type { ProjectItem } from '@/domain/project/entities';
import type { LotGroup } from '@/domain/project/lots';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { LotSwatch } from '@/ui/lot-badge';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

interface LotHeadingProps {
  group: LotGroup<ProjectItem>;
  subtotal?: TotalArea;
}

export function LotHeading({ group: { lot, items }, subtotal }: LotHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { formatArea } = useFormatters();
  const [{ id: itemId, projectId }] = items;
  return (
    <Row gap="none" background="surfaceSunken" style={styles.heading}>
      <Row accessible role="heading" isFlexible style={styles.content}>
        {lot && <LotSwatch lot={lot} size={18} />}
        <Column isFlexible gap="none">
          <Row justify="space-between">
            <Text variant="strong" numberOfLines={2} canShrink>
              {lot?.name ?? t('lot.none')}
            </Text>
            {subtotal && (
              <Text variant="strong" isNumeric>
                {formatArea(subtotal.areaM2)}
              </Text>
            )}
          </Row>
          {subtotal?.hasOverlap && (
            <Text variant="metadata" color="textSecondary">
              {t('common.overlapNote')}
            </Text>
          )}
        </Column>
      </Row>
      <IconButton
        label={lot ? t('lot.edit', { name: lot.name }) : t('lot.new')}
        glyph={lot ? Pencil : Plus}
        onPress={() =>
          router.navigate({ pathname: '/lot', params: lot ? { projectId, itemId } : { projectId } })
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  heading: { paddingLeft: SPACING.lg, paddingRight: SPACING.md },
  content: { paddingVertical: SPACING.xs },
});
