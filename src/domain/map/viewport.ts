import { getLongitudeScale } from '../geometry/bounding-box';
import type { BoundingBox, LatLon } from '../geometry/geometry-types';
import { EQUATOR_LENGTH_M, projectToWorld, unprojectFromWorld } from '../geometry/web-mercator';
import { TILE_SIZE_PX } from '../tiles/tile-layers';

/** Density-independent pixels from the top left corner of the map. */
export interface ScreenPoint {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

export type Padding = Record<'top' | 'right' | 'bottom' | 'left', number>;

/** A north-up Web Mercator view. At zoom 0 the world is one tile wide. */
export interface Viewport extends Size {
  center: LatLon;
  zoom: number;
}

export type CameraTarget =
  | { boundingBox: BoundingBox; minZoom?: number; maxZoom?: number }
  | { center: LatLon; zoom: number };

const DEFAULT_MAX_FIT_ZOOM = 20;

function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

export function createScreenProjection(viewport: Viewport): (point: LatLon) => ScreenPoint {
  const center = projectToWorld(viewport.center);
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return (point) => {
    const { x, y } = projectToWorld(point);
    return {
      x: (x - center.x) * worldSizePx + viewport.width / 2,
      y: (y - center.y) * worldSizePx + viewport.height / 2,
    };
  };
}

export function unprojectFromScreen(viewport: Viewport, { x, y }: ScreenPoint): LatLon {
  const center = projectToWorld(viewport.center);
  const worldSizePx = getWorldSizePx(viewport.zoom);
  return unprojectFromWorld({
    x: center.x + (x - viewport.width / 2) / worldSizePx,
    y: center.y + (y - viewport.height / 2) / worldSizePx,
  });
}

export function getViewportBounds(viewport: Viewport): BoundingBox {
  const northWest = unprojectFromScreen(viewport, { x: 0, y: 0 });
  const southEast = unprojectFromScreen(viewport, { x: viewport.width, y: viewport.height });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
}

export function getMetresPerPixel({ center, zoom }: Viewport): number {
  return (EQUATOR_LENGTH_M * getLongitudeScale(center.lat)) / getWorldSizePx(zoom);
}

/** Returns the closest viewport of `size` that contains `boundingBox`. */
export function fitBoundingBox(
  [west, south, east, north]: BoundingBox,
  { width, height }: Size,
  maxZoom = Infinity,
): Viewport {
  const northWest = projectToWorld({ lat: north, lon: west });
  const southEast = projectToWorld({ lat: south, lon: east });
  const worldSizePx = Math.min(
    width / (southEast.x - northWest.x),
    height / (southEast.y - northWest.y),
  );
  return {
    center: unprojectFromWorld({
      x: (northWest.x + southEast.x) / 2,
      y: (northWest.y + southEast.y) / 2,
    }),
    zoom: Math.min(maxZoom, Math.log2(worldSizePx / TILE_SIZE_PX)),
    width,
    height,
  };
}

/** Returns the viewport of `size` that shows `target` centred in the area inside `padding`. */
export function frameCameraTarget(target: CameraTarget, size: Size, padding: Padding): Viewport {
  const innerSize = {
    width: Math.max(size.width / 8, size.width - padding.left - padding.right),
    height: Math.max(size.height / 8, size.height - padding.top - padding.bottom),
  };
  const { center, zoom } =
    'boundingBox' in target
      ? fitBoundingBox(target.boundingBox, innerSize, target.maxZoom ?? DEFAULT_MAX_FIT_ZOOM)
      : target;
  const minZoom = 'minZoom' in target ? target.minZoom : undefined;
  const unpaddedViewport = { ...size, center, zoom: Math.max(zoom, minZoom ?? zoom) };
  return {
    ...unpaddedViewport,
    center: unprojectFromScreen(unpaddedViewport, {
      x: (size.width + padding.right - padding.left) / 2,
      y: (size.height + padding.bottom - padding.top) / 2,
    }),
  };
}
