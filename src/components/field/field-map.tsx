import Satellite from 'lucide-react-native/icons/satellite';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { PositionTracker } from '@/application/field/position-tracker';
import { useGuidanceSetting } from '@/application/field/use-guidance-setting';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { Size } from '@/domain/map/viewport';
import { framePosition } from '@/domain/navigation/frame-position';
import { IconButton } from '@/ui/icon-button';
import { SIZES, SPACING } from '@/ui/tokens';
import { FieldMapCanvas, type FieldMapContent } from './field-map-canvas';
import { OutlineSketch } from './outline-sketch';

/** The height of a column of three controls. */
const MIN_HEIGHT = 3 * SIZES.touchTarget + 4 * SPACING.sm;

interface FieldMapProps extends FieldMapContent {
  tracker: PositionTracker;
  /** Kept in view together with the position. */
  subject: BoundingBox;
  /** Shown without a position nearby. Defaults to `subject`. */
  overview?: BoundingBox;
  /** Covers the map, below the controls. */
  renderOverlay?: (size: Size) => ReactNode;
  /** Up to two further floating controls. */
  children?: ReactNode;
}

/** The satellite map of a field screen, or the outline sketch until the native map is ready. */
export function FieldMap({
  tracker,
  subject,
  overview,
  renderOverlay,
  children,
  ...content
}: FieldMapProps): ReactElement {
  const { t } = useTranslation();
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
      <View style={styles.controls}>
        <IconButton
          variant="floating"
          label={t('guidance.satelliteMap')}
          glyph={Satellite}
          isChecked={mapSetting.isEnabled}
          onPress={mapSetting.toggle}
        />
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, minHeight: MIN_HEIGHT, overflow: 'hidden' },
  controls: { position: 'absolute', right: SPACING.sm, bottom: SPACING.sm, gap: SPACING.sm },
});
