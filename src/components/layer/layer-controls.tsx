import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMapLayers } from '@/application/layer/use-map-layers';
import { baseMapSchema } from '@/domain/map/base-maps';
import type { Viewport } from '@/domain/map/viewport';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { SegmentedControl } from '@/ui/segmented-control';
import { FLOATING_SHADOW, RADII } from '@/ui/tokens';
import { useSheet } from '@/ui/use-sheet';
import { LayerSheet } from './layer-sheet';

interface LayerControlsProps {
  viewport: Viewport;
  /** iOS presents one modal at a time, so a pending Parcel Panel must be cancelled. */
  onOpenSheet: () => void;
}

/** The base map switch, and the button of the overlay sheet. */
export function LayerControls({ viewport, onOpenSheet }: LayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const { baseMap, setBaseMap } = useMapLayers();
  const sheet = useSheet();
  return (
    <>
      <Row justify="space-between" align="flex-start" style={styles.row}>
        <View style={styles.floating}>
          <SegmentedControl
            label={t('layers.baseMap')}
            options={baseMapSchema.options.map((value) => ({
              value,
              label: t(`layers.baseMaps.${value}`),
            }))}
            value={baseMap}
            onChange={setBaseMap}
          />
        </View>
        <IconButton
          variant="floating"
          label={t('layers.title')}
          glyph={Layers}
          onPress={() => {
            onOpenSheet();
            sheet.open();
          }}
        />
      </Row>
      <LayerSheet sheet={sheet} viewport={viewport} />
    </>
  );
}

const styles = StyleSheet.create({
  row: { pointerEvents: 'box-none' },
  floating: { flexShrink: 1, borderRadius: RADII.button, boxShadow: FLOATING_SHADOW },
});
