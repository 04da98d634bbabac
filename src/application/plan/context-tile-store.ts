import type { ContextTile } from '@/domain/plan/context-tile';
import type { Tile } from '@/domain/tiles/tile-layers';

/** The plan context of each account's saved items. It is neither synced nor archived. */
export interface ContextTileStore {
  readTile(uid: string, tile: Tile): Promise<ContextTile | null>;
  writeTile(uid: string, tile: Tile, content: ContextTile): Promise<void>;
  /** Those of `tiles` that are absent or incomplete. Reads no tile. */
  listMissingTiles(uid: string, tiles: readonly Tile[]): Promise<Tile[]>;
  deleteOtherTiles(uid: string, keptTiles: readonly Tile[]): Promise<void>;
}
