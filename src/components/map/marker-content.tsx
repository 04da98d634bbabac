import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/domain/map/viewport';
import { Text } from '@/ui/text';
import { ICON_STROKE_WIDTH, MAP_COLORS, RADII } from '@/ui/tokens';
import type { MapMarker } from './map-features';

export const POSITION_DOT_SIZE = 22;
const PIN_SIZE = 40;
const DISC_SIZE = 22;
const SELECTED_DISC_SIZE = 30;
const LABEL_HEIGHT = 20;
const MAX_LABEL_WIDTH = 150;
const CHARACTER_WIDTH = 7;
const TEXT_PADDING = 12;

const MARKER_COLORS = {
  corner: { fill: MAP_COLORS.selection, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  vertex: { fill: MAP_COLORS.drawing, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  handle: { fill: MAP_COLORS.label, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  label: { fill: MAP_COLORS.casing, border: MAP_COLORS.casing, text: MAP_COLORS.label },
  selected: { fill: MAP_COLORS.highlight, border: MAP_COLORS.label, text: MAP_COLORS.label },
};

/** Computed from the text length, because Android rasterises a marker before it is laid out. */
export function getMarkerSize({ kind, text = '', isSelected }: MapMarker): Size {
  if (kind === 'pin') {
    // The glyph fills the upper half, so that its tip is at the centre.
    return { width: PIN_SIZE, height: 2 * PIN_SIZE };
  }
  const discSize = isSelected ? SELECTED_DISC_SIZE : DISC_SIZE;
  const height = kind === 'label' ? LABEL_HEIGHT : discSize;
  const textWidth = text.length * CHARACTER_WIDTH + TEXT_PADDING;
  return { width: Math.min(MAX_LABEL_WIDTH, Math.max(height, textWidth)), height };
}

export function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  if (marker.kind === 'pin') {
    return (
      <MapPin
        size={PIN_SIZE}
        color={MAP_COLORS.label}
        fill={MAP_COLORS.highlight}
        strokeWidth={ICON_STROKE_WIDTH}
        style={styles.pin}
      />
    );
  }
  const colors = MARKER_COLORS[marker.isSelected ? 'selected' : marker.kind];
  return (
    <View style={styles.frame}>
      <View
        style={[
          styles.pill,
          getMarkerSize(marker),
          { backgroundColor: colors.fill, borderColor: colors.border },
        ]}
      >
        <Text
          variant="metadata"
          isNumeric
          allowFontScaling={false}
          numberOfLines={1}
          style={{ color: colors.text }}
        >
          {marker.text}
        </Text>
      </View>
    </View>
  );
}

export function PositionDot(): ReactElement {
  return <View style={styles.positionDot} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1.5,
  },
  // The glyph's tip is 2 points above its lower edge.
  pin: { marginTop: 2 },
  positionDot: {
    flex: 1,
    borderRadius: RADII.full,
    borderWidth: 3,
    borderColor: MAP_COLORS.label,
    backgroundColor: MAP_COLORS.highlight,
  },
});
