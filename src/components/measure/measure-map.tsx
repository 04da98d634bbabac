import Magnet from 'lucide-react-native/icons/magnet';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MeasureDraftEditor } from '@/application/drawing/use-measure-draft';
import { useCurrentPosition } from '@/application/field/use-current-position';
import type { MapCamera } from '@/application/map/map-camera';
import { useSavedShapes } from '@/application/map/use-saved-shapes';
import {
  addDraftPoint,
  canCloseDraft,
  closeDraft,
  moveDraftPoint,
} from '@/domain/drawing/measure-draft';
import { isSamePoint, type DrawingMeasurement } from '@/domain/drawing/measure-drawing';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { toLonLatPosition } from '@/domain/geometry/positions';
import { listSnapTargets, snapPoint } from '@/domain/map/snap-point';
import type { Viewport } from '@/domain/map/viewport';
import type { Drawing } from '@/domain/project/entities';
import type { Shape } from '@/domain/shape/shape';
import { Badge } from '@/ui/badge';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { SPACING } from '@/ui/tokens';
import { createCrossingLines } from '../field/crossing-lines';
import { MapCanvas } from '../map/map-canvas';
import {
  createDrawingFeatures,
  createSavedFeatures,
  createShapeFeatures,
  mergeFeatures,
} from '../map/shape-features';
import { useDraftMarkers } from './use-draft-markers';

export interface MeasureSubject {
  camera: MapCamera;
  editor: MeasureDraftEditor;
  /** The parcel that is open on the Map tab. */
  openShape?: Shape | null;
  /** The drawing of which `editor` changes a copy. */
  savedDrawing?: Pick<Drawing, 'id' | 'kind' | 'grid'>;
}

interface MeasureMapProps extends MeasureSubject {
  measurement: DrawingMeasurement;
  selectedIndex: number | null;
  onSelect: (cornerIndex: number | null) => void;
}

export function MeasureMap({
  camera,
  editor,
  openShape,
  savedDrawing,
  measurement: { boundary, crossingSides },
  selectedIndex,
  onSelect,
}: MeasureMapProps): ReactElement {
  const { t } = useTranslation();
  const { draft, editDraft } = editor;
  const { position } = useCurrentPosition();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [isSnapping, setIsSnapping] = useState(true);
  const savedShapes = useSavedShapes(viewport);
  const otherDrawings = savedShapes.drawings.filter(({ id }) => id !== savedDrawing?.id);
  const isPoint = savedDrawing?.kind === 'point';
  const isAppending = !savedDrawing && !draft.closed;
  const movableIndex = isPoint ? 0 : selectedIndex;

  function snapToCorner(point: LatLon, draftPoints: LatLon[]): LatLon {
    if (!viewport || !isSnapping) {
      return point;
    }
    const outlines = [
      openShape?.outline ?? [],
      savedShapes.parcels.map(({ snapshot }) => snapshot),
    ];
    const targets = listSnapTargets(outlines.flat(), otherDrawings);
    return snapPoint(point, [...draftPoints.map(toLonLatPosition), ...targets], viewport);
  }

  function moveCorner(cornerIndex: number, point: LatLon): void {
    editDraft((current) => moveDraftPoint(current, cornerIndex, snapToCorner(point, [])));
    onSelect(null);
  }

  /** Reaches a corner whose marker is culled or lies under the position dot. */
  function findCornerIndexAt(point: LatLon): number {
    const { corners } = boundary;
    const nearest = viewport ? snapPoint(point, corners.map(toLonLatPosition), viewport) : point;
    return corners.findIndex((corner) => isSamePoint(corner, nearest));
  }

  function handleMapPress(point: LatLon): void {
    const pressedIndex = isAppending ? -1 : findCornerIndexAt(point);
    if (movableIndex !== null) {
      moveCorner(movableIndex, point);
    } else if (pressedIndex >= 0) {
      onSelect(pressedIndex);
    } else {
      editDraft((current) =>
        addDraftPoint(current, snapToCorner(point, current.points.slice(0, 1))),
      );
    }
  }

  function handleCornerPress(cornerIndex: number): void {
    if (isAppending && cornerIndex === 0 && canCloseDraft(draft)) {
      editDraft(closeDraft);
    } else if (!isPoint) {
      onSelect(cornerIndex === selectedIndex ? null : cornerIndex);
    }
  }

  function undoEdit(): void {
    editor.undoEdit();
    onSelect(null);
  }

  function describeNextStep(): string {
    if (isPoint) {
      return t('point.moveHint');
    }
    return selectedIndex === null
      ? t(isAppending ? 'measure.tapHint' : 'measure.dragHint')
      : t('measure.moveHint', { number: selectedIndex + 1 });
  }

  const markers = useDraftMarkers({
    boundary,
    viewport,
    selectedIndex: movableIndex,
    onPress: handleCornerPress,
    onDragEnd: moveCorner,
  });
  const features = mergeFeatures([
    createSavedFeatures({ ...savedShapes, drawings: otherDrawings }),
    openShape ? createShapeFeatures(openShape) : {},
    createDrawingFeatures({ id: 'draft', ...draft }),
    { lines: createCrossingLines(crossingSides) },
  ]);

  return (
    <MapCanvas
      {...features}
      camera={camera}
      markers={markers}
      position={position}
      onPress={handleMapPress}
      onViewportChange={setViewport}
    >
      <Row justify="center" style={styles.hint}>
        <Badge tone="info" label={describeNextStep()} />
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
          isRepeatable
          isDisabled={!editor.canUndo}
          onPress={undoEdit}
        />
      </Column>
    </MapCanvas>
  );
}

const styles = StyleSheet.create({
  hint: { margin: SPACING.sm, pointerEvents: 'none' },
  controls: { position: 'absolute', right: SPACING.md, bottom: SPACING.md },
});
