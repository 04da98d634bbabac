import type { Tile, TileLayer } from '@/domain/tiles/tile-layers';

export interface TileRequest {
  layer: TileLayer;
  tile: Tile;
  purpose: 'screen' | 'pack';
  /** Identifies the requester to the limits that protect a source. */
  clientKey: string;
}

export interface EncodedTile {
  bytes: Buffer;
  contentType: 'image/jpeg' | 'image/png';
  /** False when a source failed, so that the image is a substitute and must not be stored. */
  isFinal: boolean;
}

export interface TileSource {
  /** Resolves to a 256 px image, also outside the layer's coverage and when a source fails. */
  getTile(request: TileRequest): Promise<EncodedTile>;
}
