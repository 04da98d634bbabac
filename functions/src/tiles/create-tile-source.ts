import type { ServerContext } from '../server-context';
import type { TileSource } from './tile-source';

export function createTileSource(context: ServerContext, cadastre: unknown): TileSource {
  return {} as TileSource;
}
