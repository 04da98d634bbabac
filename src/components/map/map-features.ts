import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';

/**
 * The open parcel is yellow, a saved parcel white, a drawing cyan, a highlight blue, and an invalid
 * part, such as a side that crosses another, red.
 */
export type ShapeRole = 'saved' | 'drawing' | 'selection' | 'highlight' | 'invalid';

export interface MapOutline {
  id: string;
  /** In WGS84. */
  geometry: MultiPolygon;
  role: ShapeRole;
}

export interface MapLine {
  id: string;
  points: readonly LatLon[];
  role: ShapeRole;
  isDashed?: boolean;
}

export interface MapMarker {
  id: string;
  point: LatLon;
  /**
   * `corner` is a numbered yellow disc, `vertex` a numbered cyan disc, `handle` a white disc for
   * inserting a corner, `label` a dark text pill and `pin` a dropped pin.
   */
  kind: 'corner' | 'vertex' | 'handle' | 'label' | 'pin';
  text?: string;
  /** Draws the marker in the highlight colour. */
  isSelected?: boolean;
  accessibilityLabel?: string;
  onPress?: () => void;
  /** Makes the marker draggable. */
  onDragEnd?: (point: LatLon) => void;
}

export interface MapPosition extends LatLon {
  accuracyM: number;
}
