// Lengths are in points. A ramp gives a value at several zooms, and nothing below its first.
import type { LandCoverKind, LandmarkKind, LocalityKind, RoadKind } from './street-source';

export type Ramp = [zoom: number, value: number][];
export type LabelKind =
  LocalityKind | LandmarkKind | 'majorRoad' | 'road' | 'path' | 'water' | 'houseNumber';

export interface LinePaint {
  color: string;
  casingColor?: string;
  /** Replaces the entry of `ROAD_WIDTHS`. */
  widths?: Ramp;
}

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
  roads?: { paints: Record<RoadKind, LinePaint>; opacities?: Ramp };
  borderColor?: string;
  labels?: { colors: Record<LabelKind, string>; haloColor: string };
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
export const ROAD_WIDTHS: Record<RoadKind, Ramp> = {
  motorway: [[6, 0.6], [10, 1.6], [13, 3], [16, 8], [18, 18], [22, 200]],
  primary: [[8, 0.6], [12, 1.8], [15, 5], [17, 12], [18, 19], [22, 220]],
  secondary: [[11, 0.7], [13, 1.8], [15, 4], [17, 10], [18, 17], [22, 200]],
  minor: [[13, 0.6], [15, 2.4], [17, 8], [18, 14], [22, 170]],
  service: [[15, 1], [17, 3], [18, 6], [22, 80]],
  track: [[14, 0.6], [17, 1.6], [19, 3], [22, 8]],
  path: [[16, 0.6], [19, 1.4], [22, 3]],
  rail: [[12, 0.4], [16, 0.9], [19, 1.8], [22, 4]],
};

// prettier-ignore
export const WATERWAY_WIDTHS = {
  river: [[9, 0.6], [14, 2], [18, 8], [22, 60]],
  stream: [[14, 0.6], [18, 2.5], [22, 16]],
} satisfies Record<string, Ramp>;

/** Light and low in contrast, so that parcel outlines and overlays stand out. */
export const MAP_STYLE: StreetStyle = {
  landColor: '#F4F3EE',
  landCoverColors: {
    'built-up': '#ECEAE6',
    farmland: '#F0F2E5',
    grounds: '#F0EBDF',
    sand: '#F4EDD8',
    grass: '#DFECD3',
    wood: '#CFE3C5',
  },
  inlandWaterColor: '#B3D6EC',
  sea: { color: '#B3D6EC', maxZoom: Infinity },
  buildings: { color: '#E2DFD9', outlineColor: '#CFCBC3', minZoom: 15 },
  roads: {
    paints: {
      motorway: { color: '#F7D594', casingColor: '#DDB469' },
      primary: { color: '#FCEBB8', casingColor: '#E0C88E' },
      secondary: { color: '#FFFFFF', casingColor: '#CECAC1' },
      minor: { color: '#FFFFFF', casingColor: '#D8D5CD' },
      service: { color: '#FFFFFF', casingColor: '#DEDBD4' },
      track: { color: '#C9BBA3' },
      path: { color: '#C3C7B8' },
      rail: { color: '#B4B6BE' },
    },
  },
  borderColor: '#9A94AC',
  labels: {
    colors: {
      country: '#5F5A75',
      city: '#23273A',
      town: '#33384C',
      village: '#41465A',
      district: '#62677A',
      park: '#3F7040',
      institution: '#766A57',
      majorRoad: '#3D4254',
      road: '#4E5364',
      path: '#62675C',
      water: '#2F6690',
      houseNumber: '#5F5B54',
    },
    haloColor: 'rgba(255, 255, 255, 0.92)',
  },
};

/** Drawn over imagery, which stays visible through it. */
export const HYBRID_STYLE: StreetStyle = {
  // The Sentinel-2 composite covers only the land and a strip of sea.
  sea: { color: '#16334F', maxZoom: 11 },
  buildings: {
    color: 'rgba(184, 216, 248, 0.28)',
    outlineColor: 'rgba(184, 216, 248, 0.75)',
    minZoom: 16,
  },
  roads: {
    paints: {
      motorway: { color: '#FFCB7A' },
      primary: { color: '#FFE6A8' },
      secondary: { color: '#FFFFFF' },
      // prettier-ignore
      minor: { color: '#FFFFFF', widths: [[14, 0.7], [15, 1.6], [17, 6], [18, 12], [22, 150]] },
      // prettier-ignore
      service: { color: '#FFFFFF', widths: [[16, 1], [18, 4], [22, 60]] },
      track: { color: '#F3E3C8' },
      // prettier-ignore
      path: { color: '#D5DCCF', widths: [[17, 0.8], [22, 3]] },
      rail: { color: '#B8BECC' },
    },
    // prettier-ignore
    opacities: [[0, 0.5], [14, 0.6], [17, 0.36], [20, 0.2]],
  },
  borderColor: 'rgba(255, 255, 255, 0.8)',
  labels: {
    colors: {
      country: '#FFFFFF',
      city: '#FFFFFF',
      town: '#FFFFFF',
      village: '#FFFFFF',
      district: '#E9EDF5',
      park: '#C9F2BC',
      institution: '#E9EDF5',
      majorRoad: '#FFF1CC',
      road: '#FFFFFF',
      path: '#E9EDF5',
      water: '#BFE3FF',
      houseNumber: '#FFFFFF',
    },
    haloColor: 'rgba(14, 17, 32, 0.85)',
  },
};

/** Stands in for imagery, in its colours. */
export const OVERVIEW_STYLE: StreetStyle = {
  landColor: '#56683F',
  landCoverColors: {
    farmland: '#687347',
    grass: '#546A3D',
    sand: '#9C8F6C',
    wood: '#364E31',
    'built-up': '#74756C',
  },
  inlandWaterColor: HYBRID_STYLE.sea.color,
  sea: HYBRID_STYLE.sea,
};
