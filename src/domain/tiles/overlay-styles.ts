import { OVERLAY_COLORS } from '../tokens';
import type { OverlayLayer } from './tile-layers';

export interface OverlayStyle {
  /** `#RRGGBB`. */
  color: string;
  opacity: number;
}

/** The functions paint every overlay in these styles, so the legend holds for every source. */
export const OVERLAY_STYLES = {
  woodland: { color: OVERLAY_COLORS.woodland, opacity: 0.5 },
  protectedArea: { color: OVERLAY_COLORS.protectedArea, opacity: 0.42 },
  higherFloodRisk: { color: OVERLAY_COLORS.higherFloodRisk, opacity: 0.58 },
  lowerFloodRisk: { color: OVERLAY_COLORS.lowerFloodRisk, opacity: 0.55 },
  water: { color: OVERLAY_COLORS.water, opacity: 0.85 },
  minorContour: { color: OVERLAY_COLORS.minorContour, opacity: 0.9 },
  majorContour: { color: OVERLAY_COLORS.majorContour, opacity: 1 },
  litSlope: { color: OVERLAY_COLORS.litSlope, opacity: 0.45 },
  shadedSlope: { color: OVERLAY_COLORS.shadedSlope, opacity: 0.65 },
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
