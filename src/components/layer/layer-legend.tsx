import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useFormatters } from '@/application/core/use-preferences';
import { useMapLayers } from '@/application/layer/use-map-layers';
import {
  CONTOUR_INTERVALS_M,
  OVERLAY_LEGENDS,
  OVERLAY_STYLES,
  type OverlayStyleId,
} from '@/domain/tiles/overlay-styles';
import type { OverlayLayer } from '@/domain/tiles/tile-layers';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { MAP_COLORS } from '@/ui/tokens';

const SWATCH_SIZE = 14;

/** `children` are painted over the colour of the base map, so that they look as they do on it. */
function LegendEntry({ label, children }: { label: string; children: ReactNode }): ReactElement {
  const { baseMap } = useMapLayers();
  const backgroundColor =
    baseMap === 'map' ? MAP_COLORS.streetMapBackground : MAP_COLORS.legendGround;
  return (
    <Row gap="xs" style={styles.shrinking}>
      <View style={[styles.swatch, { backgroundColor }]}>{children}</View>
      <Text variant="secondary" canShrink>
        {label}
      </Text>
    </Row>
  );
}

function StyleEntry({ styleId }: { styleId: OverlayStyleId }): ReactElement {
  const { t } = useTranslation();
  const { formatLength } = useFormatters();
  const { color, opacity } = OVERLAY_STYLES[styleId];
  const isContour = styleId === 'minorContour' || styleId === 'majorContour';
  const label = isContour
    ? t('layers.legend.contour', { interval: formatLength(CONTOUR_INTERVALS_M[styleId], 0) })
    : t(`layers.legend.${styleId}`);
  return (
    <LegendEntry label={label}>
      <View style={[isContour ? styles.line : styles.fill, { backgroundColor: color, opacity }]} />
    </LegendEntry>
  );
}

/** The hatching that marks a tile whose source failed. */
export function UnavailableEntry(): ReactElement {
  const { t } = useTranslation();
  return (
    <LegendEntry label={t('common.unavailable')}>
      <Svg viewBox="0 0 14 14" opacity={0.6} strokeWidth={2}>
        <Path d="M-1 7L7 -1M2 15L15 2" stroke={MAP_COLORS.casing} />
        <Path d="M-1 10L10 -1M5 15L15 5" stroke={MAP_COLORS.label} />
      </Svg>
    </LegendEntry>
  );
}

/** The entries of one overlay, for a wrapping `Row`. */
export function LegendEntries({ layer }: { layer: OverlayLayer }): ReactElement[] {
  return OVERLAY_LEGENDS[layer].map((styleId) => <StyleEntry key={styleId} styleId={styleId} />);
}

const styles = StyleSheet.create({
  shrinking: { flexShrink: 1 },
  swatch: {
    width: SWATCH_SIZE,
    height: SWATCH_SIZE,
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: 3,
    borderWidth: 1,
    borderColor: MAP_COLORS.legendGround,
  },
  fill: { flex: 1 },
  line: { height: 2 },
});
