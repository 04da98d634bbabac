import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Size } from '@/domain/map/viewport';
import { Text } from '@/ui/text';
import { ICON_STROKE_WIDTH, MAP_COLORS, RADII, SPACING } from '@/ui/tokens';
import { POINT_GLYPHS } from '../shape/point-glyphs';
import type { MapMarker } from './map-features';

export const POSITION_DOT_SIZE = 22;
const PIN_SIZE = 40;
const DISC_SIZE = 22;
const SELECTED_DISC_SIZE = 30;
const TYPED_POINT_SIZE = 26;
const UNTYPED_POINT_SIZE = 14;
const POINT_GLYPH_SIZE = 16;
const LABEL_HEIGHT = 20;
const MAX_LABEL_WIDTH = 170;
const CHARACTER_WIDTH = 7;
const TEXT_PADDING = 12;

const PILL_COLORS = {
  corner: { fill: MAP_COLORS.selection, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  vertex: { fill: MAP_COLORS.drawing, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  neighbour: { fill: MAP_COLORS.label, border: MAP_COLORS.casing, text: MAP_COLORS.casing },
  label: { fill: MAP_COLORS.casing, border: MAP_COLORS.casing, text: MAP_COLORS.label },
  selected: { fill: MAP_COLORS.highlight, border: MAP_COLORS.label, text: MAP_COLORS.label },
};

interface PillProps extends Pick<MapMarker, 'text' | 'isSelected'> {
  kind: Exclude<MapMarker['kind'], 'pin' | 'point'>;
}

function getPillSize({ kind, text = '', isSelected }: PillProps): Size {
  const discSize = isSelected ? SELECTED_DISC_SIZE : DISC_SIZE;
  const height = kind === 'label' ? LABEL_HEIGHT : discSize;
  const textWidth = text.length * CHARACTER_WIDTH + TEXT_PADDING;
  return { width: Math.min(MAX_LABEL_WIDTH, Math.max(height, textWidth)), height };
}

function getPointSize({ pointType }: MapMarker): number {
  return pointType ? TYPED_POINT_SIZE : UNTYPED_POINT_SIZE;
}

/** Computed from the text length, because Android rasterises a marker before it is laid out. */
export function getMarkerSize(marker: MapMarker): Size {
  const { kind, text, isSelected } = marker;
  if (kind === 'pin') {
    // The glyph fills the upper half, so that its tip is at the centre.
    return { width: PIN_SIZE, height: 2 * PIN_SIZE };
  }
  if (kind !== 'point') {
    return getPillSize({ kind, text, isSelected });
  }
  const pointSize = getPointSize(marker);
  if (text === undefined) {
    return { width: pointSize, height: pointSize };
  }
  // The name is below the point, and an equal space above keeps the point at the centre.
  const { width } = getPillSize({ kind: 'label', text });
  return { width: Math.max(width, pointSize), height: pointSize + 2 * LABEL_HEIGHT };
}

function Pill(props: PillProps): ReactElement {
  const colors = PILL_COLORS[props.isSelected ? 'selected' : props.kind];
  return (
    <View
      style={[
        styles.pill,
        props.kind === 'label' && styles.label,
        getPillSize(props),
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
        {props.text}
      </Text>
    </View>
  );
}

function PointSymbol({ marker }: { marker: MapMarker }): ReactElement {
  const { text, pointType } = marker;
  const size = getPointSize(marker);
  const Glyph = pointType && POINT_GLYPHS[pointType];
  return (
    <View style={[styles.frame, styles.pointFrame]}>
      <View style={[styles.pill, styles.point, { width: size, height: size }]}>
        {Glyph && <Glyph size={POINT_GLYPH_SIZE} color={MAP_COLORS.casing} />}
      </View>
      {text !== undefined && <Pill kind="label" text={text} />}
    </View>
  );
}

export function MarkerContent({ marker }: { marker: MapMarker }): ReactElement {
  const { kind, text, isSelected } = marker;
  if (kind === 'pin') {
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
  if (kind === 'point') {
    return <PointSymbol marker={marker} />;
  }
  return (
    <View style={styles.frame}>
      <Pill kind={kind} text={text} isSelected={isSelected} />
    </View>
  );
}

export function PositionDot(): ReactElement {
  return <View style={styles.positionDot} />;
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  pointFrame: { justifyContent: 'flex-end' },
  pill: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    borderWidth: 1.5,
  },
  label: { paddingHorizontal: SPACING.xs / 2 },
  point: { backgroundColor: MAP_COLORS.drawing, borderColor: MAP_COLORS.casing },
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
