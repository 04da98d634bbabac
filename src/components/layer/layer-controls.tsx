import Layers from 'lucide-react-native/icons/layers';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Viewport } from '@/domain/map/viewport';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { useSheet } from '@/ui/use-sheet';
import { BaseMapControl } from './base-map-control';
import { LayerSheet } from './layer-sheet';

interface LayerControlsProps {
  viewport: Viewport;
  /** iOS presents one modal at a time, so a pending Parcel Panel must be cancelled. */
  onOpenSheet: () => void;
}

/** The base map switch, and the button of the overlay sheet. */
export function LayerControls({ viewport, onOpenSheet }: LayerControlsProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useSheet();
  return (
    <>
      <Row justify="space-between" align="flex-start" style={styles.row}>
        <BaseMapControl />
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

const styles = StyleSheet.create({ row: { pointerEvents: 'box-none' } });
