import Magnet from 'lucide-react-native/icons/magnet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useCurrentPosition } from '@/application/field/use-current-position';
import type { MapCamera } from '@/application/map/map-camera';
import type { MeasureDraftEditor } from '@/application/drawing/use-measure-draft';
import { useSavedShapes } from '@/application/map/use-saved-shapes';
import type { Boundary } from '@/domain/geometry/boundary';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { addDraftPoint, moveDraftPoint } from '@/domain/drawing/measure-draft';
import type { Shape } from '@/domain/shape/shape';
import { listSnapTargets, snapPoint } from '@/domain/map/snap-point';
import type { Viewport } from '@/domain/map/viewport';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { MapCanvas } from '../map/map-canvas';
import type { MapMarker } from '../map/map-features';
import {
  createDrawingFeatures,
  createSavedFeatures,
  createShapeFeatures,
  mergeFeatures,
} from '../map/shape-features';
import { useBoundaryMarkers } from '../map/use-boundary-markers';

interface MeasureMapProps {
  camera: MapCamera;
  editor: MeasureDraftEditor;
  boundary: Boundary;
  /** The parcel that is open on the Map tab. */
  openShape: Shape | null;
}

export function MeasureMap({ camera, editor, boundary, openShape }: MeasureMapProps): ReactElement {
  const { t } = useTranslation();
  const { draft, editDraft } = editor;
  const { position } = useCurrentPosition();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isSnapping, setIsSnapping] = useState(true);
  const savedShapes = useSavedShapes(viewport);

  function snapToCorner(point: LatLon, draftPoints: LatLon[]): LatLon {
    if (!viewport || !isSnapping) {
      return point;
    }
    const outlines = [
      openShape?.outline ?? [],
      savedShapes.parcels.map(({ snapshot }) => snapshot),
    ];
    const targets = listSnapTargets(outlines.flat(), savedShapes.drawings);
    return snapPoint(point, [...draftPoints.map(toLonLatPosition), ...targets], viewport);
  }

  function addPoint(point: LatLon): void {
    editDraft((current) => addDraftPoint(current, snapToCorner(point, current.points.slice(0, 1))));
  }

  const vertexMarkers = draft.points.map((point, index): MapMarker => ({
    id: `vertex-${index}`,
    kind: 'vertex',
    point,
    text: String(index + 1),
    accessibilityLabel: t('common.cornerNumber', { number: index + 1 }),
    onPress: () => editDraft((current) => addDraftPoint(current, point)),
    onDragEnd: (target) =>
      editDraft((current) => moveDraftPoint(current, index, snapToCorner(target, []))),
  }));
  const sideMarkers = useBoundaryMarkers({ boundary, viewport }).filter(
    ({ kind }) => kind === 'label',
  );
  const features = mergeFeatures([
    createSavedFeatures(savedShapes),
    openShape ? createShapeFeatures(openShape) : {},
    createDrawingFeatures({ id: 'draft', ...draft }),
  ]);

  return (
    <MapCanvas
      {...features}
      camera={camera}
      // The newest vertices have priority when there are more than the map can label.
      markers={[...[...vertexMarkers].reverse(), ...sideMarkers]}
      position={position}
      onPress={addPoint}
      onViewportChange={setViewport}
    >
      <Row justify="center" style={styles.hint}>
        <Badge tone="info" label={t(draft.closed ? 'measure.dragHint' : 'measure.tapHint')} />
      </Row>
      <Column gap="sm" style={styles.controls}>
        <IconButton
          variant="floating"
          label={t('measure.snap')}
          glyph={Magnet}
          isChecked={isSnapping}
          onPress={() => setIsSnapping(!isSnapping)}
        />
        <IconButton
          variant="floating"
          label={t('common.undo')}
          glyph={Undo2}
          isDisabled={!editor.canUndo}
          onPress={editor.undoEdit}
        />
      </Column>
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  hint: { margin: SPACING.sm, pointerEvents: 'none' },
  controls: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
