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

/** `streets` is transparent and lies over imagery. `street-map` is opaque and replaces imagery. */
const STREET_TILE_LAYERS = ['streets', 'street-map'] as const;
export type StreetTileLayer = (typeof STREET_TILE_LAYERS)[number];
export const STREET_TILE_SIZE_PX = 512;

/**
 * The pixels for each point at which a street tile's text and lines are drawn. Android shows a tile
 * 256 points wide, which is scale 2. iOS shows it pixel for pixel, so it needs the screen's scale.
 */
export type StreetTileScale = 2 | 3;
export const DEFAULT_STREET_TILE_SCALE: StreetTileScale = 2;
/** The `scale` query parameter of the tile routes. */
export const streetTileScaleSchema = z.coerce
  .number()
  .pipe(z.literal([2, 3]))
  .optional();

/** `map-outlines` are the `outlines` in a colour for `street-map`. */
export const tileLayerSchema = z.enum([
  'imagery',
  ...STREET_TILE_LAYERS,
  ...OVERLAY_LAYERS,
  'outlines',
  'map-outlines',
]);
export type TileLayer = z.infer<typeof tileLayerSchema>;

export const PACK_LAYERS = ['imagery', 'streets', 'outlines'] as const;
export const packLayerSchema = z.enum(PACK_LAYERS);
export type PackLayer = z.infer<typeof packLayerSchema>;

/** The highest zoom of packs, and of every layer without text. The map enlarges tiles above it. */
export const MAX_TILE_ZOOM = 19;
const MAX_STREET_TILE_ZOOM = 22;

/** Below its minimum zoom a layer's tiles are valid but transparent. */
export const MIN_TILE_ZOOMS: Record<TileLayer, number> = {
  imagery: 0,
  streets: 0,
  'street-map': 0,
  relief: 5,
  forests: 11,
  'protected-areas': 11,
  'flood-zones': 13,
  water: 10,
  terrain: 11,
  outlines: 16,
  'map-outlines': 16,
};

export function isStreetTileLayer(layer: TileLayer): layer is StreetTileLayer {
  return STREET_TILE_LAYERS.some((streetLayer) => streetLayer === layer);
}

export function getTileSizePx(layer: TileLayer): number {
  return isStreetTileLayer(layer) ? STREET_TILE_SIZE_PX : TILE_SIZE_PX;
}

export function getMaxTileZoom(layer: TileLayer): number {
  return isStreetTileLayer(layer) ? MAX_STREET_TILE_ZOOM : MAX_TILE_ZOOM;
}

function formatScaleQuery(
  layer: TileLayer,
  scale: StreetTileScale = DEFAULT_STREET_TILE_SCALE,
): string {
  return isStreetTileLayer(layer) && scale !== DEFAULT_STREET_TILE_SCALE ? `?scale=${scale}` : '';
}

/**
 * The public route of on-screen tiles: a JPEG or PNG, transparent outside the layer's
 * coverage. When a source fails the tile is a substitute, so it must not be stored.
 */
export function getTilePath(layer: TileLayer, { x, y, z }: Tile): `/${string}` {
  return `/tiles/${layer}/${z}/${x}/${y}`;
}

export function getTileUrlTemplate(
  baseUrl: string,
  layer: TileLayer,
  scale?: StreetTileScale,
): string {
  return `${baseUrl}/tiles/${layer}/{z}/{x}/{y}${formatScaleQuery(layer, scale)}`;
}

/**
 * The route of offline pack tiles, which requires an ID token and the `offline-maps` feature. It
 * answers `source-unavailable` where the public route would send a substitute.
 */
export function getPackTilePath(
  layer: PackLayer,
  { x, y, z }: Tile,
  scale?: StreetTileScale,
): `/${string}` {
  return `/pack-tiles/${layer}/${z}/${x}/${y}${formatScaleQuery(layer, scale)}`;
}
