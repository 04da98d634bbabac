import { z } from 'zod';

/** A Web Mercator tile in the XYZ scheme: `y` grows southwards. */
export interface Tile {
  x: number;
  y: number;
  z: number;
}

export const TILE_SIZE_PX = 256;

/** In stacking order, lowest first. Overlays lie above `imagery` and below `outlines`. */
export const OVERLAY_LAYERS = [
  'relief',
  'forests',
  'protected-areas',
  'flood-zones',
  'water',
  'terrain',
] as const;
export const overlayLayerSchema = z.enum(OVERLAY_LAYERS);
export type OverlayLayer = z.infer<typeof overlayLayerSchema>;

export const tileLayerSchema = z.enum(['imagery', ...OVERLAY_LAYERS, 'outlines']);
export type TileLayer = z.infer<typeof tileLayerSchema>;

export const PACK_LAYERS = ['imagery', 'outlines'] as const;
export const packLayerSchema = z.enum(PACK_LAYERS);
export type PackLayer = z.infer<typeof packLayerSchema>;

/** The highest zoom that the functions serve, for every layer. The map enlarges tiles above it. */
export const MAX_TILE_ZOOM = 19;

/** Below its minimum zoom a layer's tiles are valid but transparent. */
export const MIN_TILE_ZOOMS: Record<TileLayer, number> = {
  imagery: 0,
  relief: 5,
  forests: 11,
  'protected-areas': 11,
  'flood-zones': 13,
  water: 10,
  terrain: 11,
  outlines: 16,
};

/**
 * The public route of on-screen tiles: a 256 px JPEG or PNG, transparent outside the layer's
 * coverage. When a source fails the tile is a substitute, so it must not be stored.
 */
export function getTilePath(layer: TileLayer, { x, y, z }: Tile): `/${string}` {
  return `/tiles/${layer}/${z}/${x}/${y}`;
}

export function getTileUrlTemplate(baseUrl: string, layer: TileLayer): string {
  return `${baseUrl}/tiles/${layer}/{z}/{x}/{y}`;
}

/**
 * The route of offline pack tiles, which requires an ID token and the `offline-maps` feature. It
 * answers `source-unavailable` where the public route would send a substitute.
 */
export function getPackTilePath(layer: PackLayer, { x, y, z }: Tile): `/${string}` {
  return `/pack-tiles/${layer}/${z}/${x}/${y}`;
}
