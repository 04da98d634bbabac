import { router } from 'expo-router';
import Footprints from 'lucide-react-native/icons/footprints';
import Layers from 'lucide-react-native/icons/layers';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ShapeReference } from '@/domain/shape/shape';
import type { Viewport } from '@/domain/map/viewport';
import { IconButton } from '@/ui/icon-button';
import { Column } from '@/ui/layout';
import { useSheet } from '@/ui/use-sheet';
import { LayerSheet } from '../layer/layer-sheet';

interface MapControlsProps {
  viewport: Viewport;
  /** The open parcel, whose corners Measure snaps to. */
  shapeReference: ShapeReference | undefined;
  isLocating: boolean;
  onLocate: () => void;
  /** iOS presents one modal at a time, so a pending Parcel Panel must be cancelled. */
  onOpenLayers: () => void;
}

export function MapControls({
  viewport,
  shapeReference,
  isLocating,
  onLocate,
  onOpenLayers,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation();
  const layerSheet = useSheet();
  return (
    <Column gap="sm" style={styles.controls}>
      <IconButton
        variant="floating"
        label={t('layers.title')}
        glyph={Layers}
        onPress={() => {
          onOpenLayers();
          layerSheet.open();
        }}
      />
      <IconButton
        variant="floating"
        label={t('map.measureByWalking')}
        glyph={Footprints}
        onPress={() => router.push('/walk')}
      />
      <IconButton
        variant="floating"
        label={t('measure.title')}
        glyph={Ruler}
        onPress={() => router.push({ pathname: '/measure', params: shapeReference })}
      />
      <IconButton
        variant="floating"
        label={t('map.locate')}
        glyph={LocateFixed}
        isDisabled={isLocating}
        onPress={onLocate}
      />
      <LayerSheet sheet={layerSheet} viewport={viewport} />
    </Column>
  );
}

const styles = StyleSheet.create({ controls: { alignSelf: 'flex-end' } });
