import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '@/application/core/use-preferences';
import {
  CONTOUR_INTERVALS_M,
  OVERLAY_LEGENDS,
  OVERLAY_STYLES,
  type OverlayStyleId,
} from '@/domain/tiles/overlay-styles';
import type { OverlayLayer } from '@/domain/tiles/tile-layers';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';

/** A swatch is painted over this typical field colour, so that it looks as it does on the map. */
const IMAGERY_COLOR = '#66784A';

function LegendEntry({ styleId }: { styleId: OverlayStyleId }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { color, opacity } = OVERLAY_STYLES[styleId];
  const isContour = styleId === 'minorContour' || styleId === 'majorContour';
  return (
    <Row gap="xs" style={styles.shrinking}>
      <View style={styles.swatch}>
        <View
          style={[isContour ? styles.line : styles.fill, { backgroundColor: color, opacity }]}
        />
      </View>
      <Text variant="secondary" color="textSecondary" style={styles.shrinking}>
        {isContour
          ? t('layers.legend.contour', { interval: formatLength(CONTOUR_INTERVALS_M[styleId], 0) })
          : t(`layers.legend.${styleId}`)}
      </Text>
    </Row>
  );
}

export function LayerLegend({ layer }: { layer: OverlayLayer }): ReactElement {
  return (
    <Row canWrap>
      {OVERLAY_LEGENDS[layer].map((styleId) => (
        <LegendEntry key={styleId} styleId={styleId} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  swatch: {
    width: 14,
    height: 14,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: IMAGERY_COLOR,
    backgroundColor: IMAGERY_COLOR,
  },
  fill: { flex: 1 },
  line: { height: 2 },
});
