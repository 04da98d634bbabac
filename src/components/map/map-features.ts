import type { LatLon, MultiPolygon } from '@/domain/geometry/geometry-types';
import type { PointType } from '@/domain/project/entities';

/**
 * The open parcel is yellow, a saved parcel white, a drawing cyan, a highlight blue, and an invalid
 * part, such as a side that crosses another, red.
 */
export type ShapeRole =
  'saved' | 'savedDrawing' | 'drawing' | 'selection' | 'highlight' | 'invalid';

interface MapFeature {
  id: string;
  role: ShapeRole;
  /** `#RRGGBB`. It replaces the colour of `role`. */
  lotColor?: string;
}

export interface MapOutline extends MapFeature {
  /** In WGS84. */
  geometry: MultiPolygon;
}

export interface MapLine extends MapFeature {
  points: readonly LatLon[];
  isDashed?: boolean;
}

export interface MapMarker {
  id: string;
  point: LatLon;
  /**
   * `corner`, `vertex` and `neighbour` are numbered discs in yellow, cyan and white. `label` is a
   * dark text pill, `point` a saved point above its name, and `pin` a dropped pin.
   */
  kind: 'corner' | 'vertex' | 'neighbour' | 'label' | 'point' | 'pin';
  /** Selects the symbol of a `point`. Without it the point is a dot. */
  pointType?: PointType;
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
