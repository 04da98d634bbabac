// Lengths are in points. A ramp gives a value at several zooms, and nothing below its first.
import type { OverlayStyle } from '@/domain/tiles/overlay-styles';
import type { Tile } from '@/domain/tiles/tile-layers';
import { HYBRID_COLORS, MAP_COLORS, OVERVIEW_COLORS, STREET_MAP_COLORS } from '@/domain/tokens';
import type { LandCoverKind, LandmarkKind, LocalityKind, RoadKind } from './street-source';

type Ramp = [zoom: number, value: number][];
export type LabelKind =
  LocalityKind | LandmarkKind | 'majorRoad' | 'road' | 'path' | 'water' | 'houseNumber';

export interface AreaPaint {
  color: string;
  outlineColor?: string;
}

/** A layer without a paint is not drawn. */
export interface StreetStyle {
  landColor?: string;
  /** In paint order. */
  landCoverColors?: Partial<Record<LandCoverKind, string>>;
  inlandWaterColor?: string;
  sea: AreaPaint & { maxZoom: number };
  buildings?: AreaPaint & { minZoom: number };
  roads?: { colors: Record<RoadKind, string>; widths: Record<RoadKind, Ramp>; opacities?: Ramp };
  borderColor?: string;
  labels?: { colors: Record<LabelKind, string>; halo: OverlayStyle };
}

export interface StreetDrawing {
  tile: Tile;
  /** Pixels for each point. */
  scale: number;
  sizePx: number;
  style: StreetStyle;
}

/** Interpolates geometrically, as ground distances grow with the zoom. */
export function evaluateRamp(ramp: Ramp, zoom: number): number {
  const nextIndex = ramp.findIndex(([stopZoom]) => stopZoom > zoom);
  if (nextIndex === 0) {
    return 0;
  }
  if (nextIndex === -1) {
    return ramp[ramp.length - 1][1];
  }
  const [[fromZoom, fromValue], [toZoom, toValue]] = [ramp[nextIndex - 1], ramp[nextIndex]];
  return fromValue * (toValue / fromValue) ** ((zoom - fromZoom) / (toZoom - fromZoom));
}

// prettier-ignore
const ROAD_WIDTHS: Record<RoadKind, Ramp> = {
  motorway: [[6, 0.6], [10, 1.6], [13, 3], [16, 8], [18, 18], [22, 200]],
  primary: [[8, 0.6], [12, 1.8], [15, 5], [17, 12], [18, 19], [22, 220]],
  secondary: [[11, 0.7], [13, 1.8], [15, 4], [17, 10], [18, 17], [22, 200]],
  minor: [[13, 0.6], [15, 2.4], [17, 8], [18, 14], [22, 170]],
  service: [[15, 1], [17, 3], [18, 6], [22, 80]],
  track: [[14, 0.6], [17, 1.6], [19, 3], [22, 8]],
  path: [[16, 0.5], [19, 1.4], [22, 3]],
  rail: [[12, 0.4], [16, 0.9], [19, 1.8], [22, 4]],
};

// prettier-ignore
export const WATERWAY_WIDTHS = {
  river: [[9, 0.6], [14, 2], [18, 8], [22, 60]],
  stream: [[14, 0.6], [18, 2.5], [22, 16]],
} satisfies Record<string, Ramp>;

// prettier-ignore
const HYBRID_ROAD_WIDTHS: Record<RoadKind, Ramp> = {
  ...ROAD_WIDTHS,
  minor: [[14, 0.7], [15, 1.6], [17, 6], [18, 12], [22, 150]],
  service: [[16, 1], [18, 4], [22, 60]],
  path: [[17, 0.8], [22, 3]],
};
// prettier-ignore
const HYBRID_ROAD_OPACITIES: Ramp = [[0, 0.5], [14, 0.6], [17, 0.36], [20, 0.2]];

/** Light and low in contrast, so that parcel outlines and overlays stand out. */
export const MAP_STYLE: StreetStyle = {
  landColor: MAP_COLORS.streetMapBackground,
  landCoverColors: STREET_MAP_COLORS.landCover,
  inlandWaterColor: STREET_MAP_COLORS.water,
  sea: { color: STREET_MAP_COLORS.water, maxZoom: Infinity },
  buildings: { ...STREET_MAP_COLORS.buildings, minZoom: 15 },
  roads: { colors: STREET_MAP_COLORS.roads, widths: ROAD_WIDTHS },
  borderColor: STREET_MAP_COLORS.border,
  labels: { colors: STREET_MAP_COLORS.labels, halo: STREET_MAP_COLORS.halo },
};

/** Drawn over imagery, which stays visible through it. */
export const HYBRID_STYLE: StreetStyle = {
  // The Sentinel-2 composite covers only the land and a strip of sea.
  sea: { color: OVERVIEW_COLORS.water, maxZoom: 10 },
  buildings: { ...HYBRID_COLORS.buildings, minZoom: 16 },
  roads: {
    colors: HYBRID_COLORS.roads,
    widths: HYBRID_ROAD_WIDTHS,
    opacities: HYBRID_ROAD_OPACITIES,
  },
  borderColor: HYBRID_COLORS.border,
  labels: { colors: HYBRID_COLORS.labels, halo: HYBRID_COLORS.halo },
};

/** Stands in for imagery, in its colours. */
export const OVERVIEW_STYLE: StreetStyle = {
  landColor: OVERVIEW_COLORS.land,
  landCoverColors: OVERVIEW_COLORS.landCover,
  inlandWaterColor: OVERVIEW_COLORS.water,
  sea: { color: OVERVIEW_COLORS.water, maxZoom: Infinity },
};
