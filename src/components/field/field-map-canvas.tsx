import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Corner } from '@/domain/geometry/boundary';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { getCornerLabel } from '@/domain/map/boundary-labels';
import type { MeasuredPoint } from '@/domain/positioning/sensor-samples';
import { MapCanvas } from '../map/map-canvas';
import type { MapLine, MapMarker } from '../map/map-features';
import { createCrossingLines } from './crossing-lines';
import type { FieldTarget } from './outline-sketch';

export interface FieldMapContent extends FieldTarget {
  /** Selects the colour of drawings instead of that of the open parcel. */
  isDrawing: boolean;
  onCornerPress?: (cornerNumber: number) => void;
}

interface FieldMapCanvasProps extends FieldMapContent {
  frame: BoundingBox;
  /** A change frames the map again, because growing readouts would push the position out of it. */
  height: number;
  position: MeasuredPoint | null;
  onReady: () => void;
}

export function FieldMapCanvas({
  frame,
  height,
  position,
  boundary,
  selectedCorner,
  selectedSide,
  crossingSides = [],
  topInset = 0,
  isDrawing,
  onCornerPress,
  onReady,
}: FieldMapCanvasProps): ReactElement {
  const { t } = useTranslation();

  const ringLines = boundary.rings.map(({ corners, sides }, ringIndex): MapLine => ({
    id: `ring-${ringIndex}`,
    points: [...corners.slice(0, 1), ...sides.map((side) => side.to)],
    role: isDrawing ? 'drawing' : 'selection',
  }));
  const sideLines: MapLine[] = selectedSide
    ? [{ id: 'side', points: [selectedSide.from, selectedSide.to], role: 'highlight' }]
    : [];

  const createMarker = (corner: Corner): MapMarker => ({
    id: `corner-${corner.number}`,
    point: corner,
    kind: isDrawing ? 'vertex' : 'corner',
    text: getCornerLabel(corner),
    isSelected: corner === selectedCorner,
    accessibilityLabel: t('common.cornerNumber', { number: getCornerLabel(corner) }),
    onPress: onCornerPress && (() => onCornerPress(corner.number)),
  });
  const otherCorners = boundary.corners.filter(
    (corner) => corner !== selectedCorner && (corner.isMajor || isDrawing),
  );

  return (
    <MapCanvas
      camera={{
        boundingBox: frame,
        padding: { top: topInset },
        revision: height,
      }}
      lines={[...ringLines, ...sideLines, ...createCrossingLines(crossingSides)]}
      markers={[...(selectedCorner ? [selectedCorner] : []), ...otherCorners].map(createMarker)}
      position={position}
      onReady={onReady}
    />
  );
}
