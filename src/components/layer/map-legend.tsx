import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { Viewport } from '@/domain/map/viewport';
import { findRegionsAtPoint, listLayerSources } from '@/domain/tiles/layer-attribution';
import { getLayerNote } from '@/domain/tiles/layer-note';
import { OVERLAY_LEGENDS } from '@/domain/tiles/overlay-styles';
import type { OverlayLayer } from '@/domain/tiles/tile-layers';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { FLOATING_SHADOW, RADII, SPACING } from '@/ui/tokens';
import { LegendEntries, UnavailableEntry } from './layer-legend';

function OverlayLegend({
  layer,
  viewport: { center, zoom },
}: {
  layer: OverlayLayer;
  viewport: Viewport;
}): ReactElement {
  const { t } = useTranslation();
  const note = getLayerNote(layer, listLayerSources(layer, findRegionsAtPoint(center)), zoom);
  const isDrawn = note !== 'noData' && note !== 'zoomIn';
  // A single entry, such as "Woodland", names its layer.
  const hasName = !isDrawn || OVERLAY_LEGENDS[layer].length > 1;
  return (
    <View style={styles.entries}>
      {hasName && <Text variant="secondaryStrong">{t(`layers.names.${layer}`)}</Text>}
      {isDrawn && <LegendEntries layer={layer} />}
      {note && (
        <Text variant="secondary" color="warning" canShrink>
          {t(`layers.${note}`)}
        </Text>
      )}
    </View>
  );
}

/** Shown over the map while an overlay is on. It also says why an overlay is empty. */
export function MapLegend({ viewport }: { viewport: Viewport }): ReactElement | null {
  const { colors } = useTheme();
  const { visibleOverlays } = useMapLayers();
  if (visibleOverlays.length === 0) {
    return null;
  }
  return (
    <View style={[styles.entries, styles.card, { backgroundColor: colors.surface }]}>
      {visibleOverlays.map((layer) => (
        <OverlayLegend key={layer} layer={layer} viewport={viewport} />
      ))}
      <UnavailableEntry />
    </View>
  );
}

const styles = StyleSheet.create({
  entries: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: SPACING.sm },
  card: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.input,
    boxShadow: FLOATING_SHADOW,
    pointerEvents: 'none',
  },
});
