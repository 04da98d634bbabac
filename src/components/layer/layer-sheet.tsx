import Droplet from 'lucide-react-native/icons/droplet';
import Mountain from 'lucide-react-native/icons/mountain';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import Shield from 'lucide-react-native/icons/shield';
import Trees from 'lucide-react-native/icons/trees';
import WavesArrowUp from 'lucide-react-native/icons/waves-arrow-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsOnline } from '@/application/core/use-is-online';
import { useMapLayers } from '@/application/layer/use-map-layers';
import type { Viewport } from '@/domain/map/viewport';
import {
  findRegionsAtPoint,
  formatCredits,
  listLayerSources,
} from '@/domain/tiles/layer-attribution';
import { getLayerNote } from '@/domain/tiles/layer-note';
import type { OverlayLayer } from '@/domain/tiles/tile-layers';
import { BottomSheet } from '@/ui/bottom-sheet';
import type { Glyph } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { SwitchRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import type { Sheet } from '@/ui/use-sheet';
import { LegendEntries } from './layer-legend';

interface LayerSheetProps {
  sheet: Sheet;
  viewport: Viewport;
}

interface LayerChoice {
  layer: OverlayLayer;
  glyph: Glyph;
}

const LAYER_CHOICES: LayerChoice[] = [
  { layer: 'forests', glyph: Trees },
  { layer: 'water', glyph: Droplet },
  { layer: 'flood-zones', glyph: WavesArrowUp },
  { layer: 'protected-areas', glyph: Shield },
  { layer: 'terrain', glyph: Mountain },
  { layer: 'relief', glyph: Rotate3d },
];

function LayerRow({
  layer,
  glyph,
  viewport: { center, zoom },
}: LayerChoice & { viewport: Viewport }): ReactElement {
  const { t } = useTranslation();
  const { overlays, setOverlayEnabled } = useMapLayers();
  const isEnabled = overlays.includes(layer);
  const sources = listLayerSources(layer, findRegionsAtPoint(center));
  const note = getLayerNote(layer, sources, isEnabled ? zoom : undefined);
  return (
    <SwitchRow
      title={t(`layers.names.${layer}`)}
      glyph={glyph}
      isChecked={isEnabled}
      onChange={(isChecked) => setOverlayEnabled(layer, isChecked)}
    >
      <Column isFlexible gap="xs">
        {sources.length > 0 && (
          <Row canWrap>
            <LegendEntries layer={layer} />
          </Row>
        )}
        {note && (
          <Text variant="secondaryStrong" color="warning">
            {t(`layers.${note}`)}
          </Text>
        )}
        {sources.length > 0 && <Text variant="metadata">{formatCredits(sources)}</Text>}
      </Column>
    </SwitchRow>
  );
}

export function LayerSheet({ sheet, viewport }: LayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return (
    <BottomSheet sheet={sheet} title={t('layers.title')} hasClearBackdrop>
      {!isOnline && <Notice tone="warning" message={t('layers.offline')} />}
      <ListGroup>
        {LAYER_CHOICES.map((choice) => (
          <LayerRow key={choice.layer} {...choice} viewport={viewport} />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
