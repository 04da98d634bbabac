import type { Tile, TileLayer } from '@/domain/tiles/tile-layers';
import type { EncodedTile } from '../raster/tile-pixels';

export interface TileRequest {
  layer: TileLayer;
  tile: Tile;
  purpose: 'screen' | 'pack';
  /** Identifies the requester to the limits that protect a source. */
  clientKey: string;
}

export interface TileSource {
  /** Resolves to a 256 px image, also outside the layer's coverage and when a source fails. */
  getTile(request: TileRequest): Promise<EncodedTile>;
}
