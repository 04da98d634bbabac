import { MIN_TILE_ZOOMS } from '../tiles/tile-layers';

/** A map that was moved to a whole zoom level reports it only approximately. */
const ZOOM_TOLERANCE = 0.05;
const MAX_ZOOM_STEP = 4;

export function areOutlinesVisible(zoom: number): boolean {
  return zoom >= MIN_TILE_ZOOMS.outlines - ZOOM_TOLERANCE;
}

/** The zoom after a tap on a map that shows no outlines yet. */
export function getZoomAfterTap(zoom: number): number {
  return Math.min(zoom + MAX_ZOOM_STEP, MIN_TILE_ZOOMS.outlines + 1);
}
