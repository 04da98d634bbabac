import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters, usePreferences } from '@/application/core/use-preferences';
import { computeScaleBar } from '@/domain/map/scale-bar';
import type { Viewport } from '@/domain/map/viewport';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MAP_COLORS, RADII, SPACING } from '@/ui/tokens';

const LINE_WIDTH = 1.5;

export function ScaleBar({ viewport }: { viewport: Viewport }): ReactElement {
  const { t } = useTranslation();
  const { lengthUnit } = usePreferences();
  const { formatNumber } = useFormatters();
  const { value, decimalCount, unitSymbol, widthPx } = computeScaleBar(viewport, lengthUnit);
  const distance = `${formatNumber(value, decimalCount)} ${unitSymbol}`;
  return (
    <Row
      accessible
      role="img"
      aria-label={t('map.scale', { distance })}
      gap="xs"
      style={styles.background}
    >
      <View style={[styles.bar, { width: widthPx }]} />
      <Text variant="metadata" isNumeric allowFontScaling={false} style={styles.text}>
        {distance}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  background: {
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.input,
    backgroundColor: MAP_COLORS.scrim,
  },
  bar: {
    height: 6,
    borderWidth: LINE_WIDTH,
    borderTopWidth: 0,
    borderColor: MAP_COLORS.label,
  },
  text: { color: MAP_COLORS.label },
});
