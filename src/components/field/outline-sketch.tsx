import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Svg from 'react-native-svg';
import type { Boundary, Corner, Side } from '@/domain/geometry/boundary';
import { computePointsBoundingBox, mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { frameCameraTarget, type Size } from '@/domain/map/viewport';
import type { MeasuredPoint } from '@/domain/positioning/sensor-samples';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { SketchLayer } from './sketch-layer';
import { CORNER_MARK_RADIUS, CornerMark, PositionMark, SidesMark } from './sketch-marks';

/** More numbers than this would cover the outline. */
const MAX_NUMBERED_CORNER_COUNT = 16;
const MARGIN = CORNER_MARK_RADIUS + SPACING.sm;
const PADDING = { bottom: MARGIN, left: MARGIN, right: MARGIN };

export interface FieldTarget {
  boundary: Boundary;
  selectedCorner?: Corner;
  selectedSide?: Side;
  crossingSides?: readonly Side[];
  /** The height of a control over the top edge, of which the framed content stays clear. */
  topInset?: number;
}

interface OutlineSketchProps extends FieldTarget {
  size: Size;
  /** Shown in addition to the whole outline. */
  frame: BoundingBox;
  position: MeasuredPoint | null;
}

/** A north-up drawing that needs neither tiles nor the native map. */
export function OutlineSketch({
  size,
  frame,
  position,
  boundary: { corners, sides },
  selectedCorner,
  selectedSide,
  crossingSides = [],
  topInset = 0,
}: OutlineSketchProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const boundingBox =
    corners.length > 0 ? mergeBoundingBoxes([frame, computePointsBoundingBox(corners)]) : frame;
  const viewport = frameCameraTarget({ boundingBox }, size, { ...PADDING, top: MARGIN + topInset });
  const majorCorners = corners.filter((corner) => corner.isMajor);
  const numberedCorners = majorCorners.length <= MAX_NUMBERED_CORNER_COUNT ? majorCorners : [];
  return (
    <SketchLayer label={t('guidance.sketch')}>
      <Svg width={size.width} height={size.height}>
        {sides.length > 0 && <SidesMark viewport={viewport} sides={sides} />}
        {selectedSide && (
          <SidesMark viewport={viewport} sides={[selectedSide]} highlightColor={colors.info} />
        )}
        {crossingSides.length > 0 && (
          <SidesMark viewport={viewport} sides={crossingSides} highlightColor={colors.danger} />
        )}
        {numberedCorners.map((corner) => (
          <CornerMark key={corner.number} viewport={viewport} corner={corner} />
        ))}
        {selectedCorner && <CornerMark viewport={viewport} corner={selectedCorner} isSelected />}
        {position && <PositionMark viewport={viewport} position={position} />}
      </Svg>
    </SketchLayer>
  );
}
