import type { ComponentType, ReactElement } from 'react';
import type { BoundingBox, LatLon, Position } from '@/domain/geometry/geometry-types';
import type { Size } from '@/domain/map/viewport';

export interface MapTileLayer {
  id: string;
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** The width and height of the layer's images. */
  tileSizePx: number;
  /** Above this zoom the last tile is enlarged. */
  maxNativeZoom: number;
  /** When set, tiles are read only from `<offlineDirectoryUri>/{z}/{x}/{y}`. */
  offlineDirectoryUri?: string;
}

interface StrokedShape {
  id: string;
  strokeColor: string;
  strokeWidth: number;
}

/** Positions are `[lon, lat]`. A polygon's rings are its exterior followed by its holes. */
export type MapShape = StrokedShape &
  (
    | { kind: 'polygon'; rings: readonly Position[][]; fillColor: string }
    | { kind: 'line'; positions: readonly Position[]; dashPattern?: number[] }
    | { kind: 'circle'; center: LatLon; radiusM: number; fillColor: string }
  );

/** A view of a fixed size, centred on `point`. */
export interface MapViewMarker extends Size {
  /** Unique, and different whenever `content` looks different. */
  id: string;
  point: LatLon;
  content: ReactElement;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: LatLon) => void;
}

export interface MapViewProps {
  /** Shown at mount and whenever `cameraKey` changes. It has the aspect ratio of the view. */
  cameraBounds: BoundingBox;
  cameraKey: string;
  isTilted: boolean;
  /** False while another screen covers the map's screen. */
  isFocused: boolean;
  /** From bottom to top. */
  tileLayers: readonly MapTileLayer[];
  /** From bottom to top. The order of the shapes within one group is unspecified. */
  shapeGroups: readonly (readonly MapShape[])[];
  /** From bottom to top. */
  markers: readonly MapViewMarker[];
  onReady?: () => void;
  /** Not called for a press on a marker. */
  onPress: (point: LatLon) => void;
  onLongPress?: (point: LatLon) => void;
  /** Called when the map becomes idle. */
  onBoundsChange: (bounds: BoundingBox) => void;
}

/** The map port. It fills its parent. Screens use `MapCanvas`, which is built on it. */
export type MapViewComponent = ComponentType<MapViewProps>;
