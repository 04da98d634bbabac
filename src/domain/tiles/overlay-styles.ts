import type { OverlayLayer } from './tile-layers';

export interface OverlayStyle {
  /** `#RRGGBB`. */
  color: string;
  opacity: number;
}

/** The functions paint every overlay in these styles, so the legend holds for every source. */
export const OVERLAY_STYLES = {
  woodland: { color: '#12C26A', opacity: 0.5 },
  protectedArea: { color: '#E85BD0', opacity: 0.42 },
  higherFloodRisk: { color: '#4338F2', opacity: 0.58 },
  lowerFloodRisk: { color: '#A5B4FF', opacity: 0.55 },
  water: { color: '#14A9F5', opacity: 0.85 },
  minorContour: { color: '#FFD9A8', opacity: 0.9 },
  majorContour: { color: '#FF9838', opacity: 1 },
  litSlope: { color: '#FFF8E1', opacity: 0.45 },
  shadedSlope: { color: '#0B1026', opacity: 0.65 },
} as const satisfies Record<string, OverlayStyle>;
export type OverlayStyleId = keyof typeof OVERLAY_STYLES;

export const OVERLAY_LEGENDS: Record<OverlayLayer, readonly OverlayStyleId[]> = {
  forests: ['woodland'],
  water: ['water'],
  'flood-zones': ['higherFloodRisk', 'lowerFloodRisk'],
  'protected-areas': ['protectedArea'],
  terrain: ['minorContour', 'majorContour'],
  relief: ['litSlope', 'shadedSlope'],
};

export const CONTOUR_INTERVALS_M = { minorContour: 5, majorContour: 25 } as const;
