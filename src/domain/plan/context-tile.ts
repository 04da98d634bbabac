import { z } from 'zod';
import { boundingBoxSchema } from '../geometry/geometry-types';
import type { Tile } from '../tiles/tile-layers';

// The plan context is delivered as Web Mercator tiles of finished SVG path data. A plan selects
// cells and adds a transform, so its cost does not depend on the number of vertices around it.

/** Only this zoom has parcel lines, buildings and road names. A tile is 760 m wide in London. */
export const DETAIL_CONTEXT_ZOOM = 15;
export const CONTEXT_ZOOMS = [DETAIL_CONTEXT_ZOOM, 12, 9, 6];
/** Coordinates are integers up to this value: steps of about 0.1 m, or 0.2 mm at 1:500. */
export const CONTEXT_TILE_EXTENT = 8192;

/** In stacking order, lowest first. */
export const CONTEXT_LAYERS = [
  'waterAreas',
  'waterways',
  'tracks',
  'serviceRoads',
  'minorRoads',
  'majorRoads',
  'railways',
  'buildings',
  'parcelLines',
] as const;
export type ContextLayer = (typeof CONTEXT_LAYERS)[number];

const positionSchema = z.tuple([z.number(), z.number()]);

const contextCellSchema = z.object({
  /** Encloses the content of the cell. */
  box: boundingBoxSchema,
  pathData: z.partialRecord(z.enum(CONTEXT_LAYERS), z.string()),
  /** The straight segments of named roads. */
  roadSegments: z.array(z.object({ name: z.string(), from: positionSchema, to: positionSchema })),
});
export type ContextCell = z.infer<typeof contextCellSchema>;

export const contextTileSchema = z.object({
  cells: z.array(contextCellSchema),
  /** Most important first. */
  localities: z.array(z.object({ name: z.string(), position: positionSchema })),
  /** The cadastres that supplied the parcel lines. Empty when the tile has none. */
  sourceIds: z.array(z.string()),
  /** False when a source failed, so that a later request can add more. */
  isComplete: z.boolean(),
  /** Epoch milliseconds. */
  fetchedAt: z.int(),
});
export type ContextTile = z.infer<typeof contextTileSchema>;

/** Resolves to null when the tile is unavailable. */
export type ReadContextTile = (tile: Tile) => Promise<ContextTile | null>;

export function getContextTileKey({ x, y, z }: Tile): string {
  return `${z}-${x}-${y}`;
}
