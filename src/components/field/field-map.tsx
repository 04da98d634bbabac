import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PositionTracker } from '@/application/field/position-tracker';
import { useGuidanceSetting } from '@/application/field/use-guidance-setting';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { Size } from '@/domain/map/viewport';
import { framePosition } from '@/domain/navigation/frame-position';
import { FieldMapCanvas, type FieldMapContent } from './field-map-canvas';
import { FieldToggleBar } from './field-toggles';
import { OutlineSketch } from './outline-sketch';

const MIN_HEIGHT = 120;

interface FieldMapProps extends FieldMapContent {
  tracker: PositionTracker;
  /** Kept in view together with the position. */
  subject: BoundingBox;
  /** Shown without a position nearby. Defaults to `subject`. */
  overview?: BoundingBox;
  /** Covers the map. */
  renderOverlay?: (size: Size) => ReactNode;
  /** Further controls for the row below the map. */
  children?: ReactNode;
}

/** The map of a field screen, or the outline sketch until the native map is ready. */
export function FieldMap({
  tracker,
  subject,
  overview,
  renderOverlay,
  children,
  ...content
}: FieldMapProps): ReactElement {
  const mapSetting = useGuidanceSetting('isMapEnabled');
  const [isMapReady, setIsMapReady] = useState(false);
  const [size, setSize] = useState<Size>({ width: MIN_HEIGHT, height: MIN_HEIGHT });
  const position = useStore(tracker, (state) => state.mapEstimate);
  const positionFrame = useStore(
    tracker,
    useShallow(({ mapEstimate }) => mapEstimate && framePosition(subject, mapEstimate)),
  );
  const frame = positionFrame ?? overview ?? subject;

  // The next map is a new native view, which may never become ready.
  if (isMapReady && !mapSetting.isEnabled) {
    setIsMapReady(false);
  }

  return (
    <>
      <View
        style={styles.container}
        // A screen below the top of the stack reports a width of 0.
        onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      >
        {mapSetting.isEnabled && (
          <FieldMapCanvas
            {...content}
            frame={frame}
            height={size.height}
            position={position}
            onReady={() => setIsMapReady(true)}
          />
        )}
        {!(mapSetting.isEnabled && isMapReady) && (
          <OutlineSketch {...content} size={size} frame={frame} position={position} />
        )}
        {renderOverlay?.(size)}
      </View>
      <FieldToggleBar>{children}</FieldToggleBar>
    </>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_HEIGHT, overflow: 'hidden' },
});
