import type { StreetTileScale, Tile, TileLayer } from '@/domain/tiles/tile-layers';
import type { EncodedImage } from '../raster/tile-pixels';
import type { Requester } from '../upstream/requester';

export interface TileRequest extends Requester {
  layer: TileLayer;
  tile: Tile;
  scale?: StreetTileScale;
  purpose: 'screen' | 'pack';
}

export interface TileStatus {
  /** False when a source failed, so that the image is a substitute and must not be cached. */
  isFinal: boolean;
  /** Present when a source was only busy: the time after which it can be requested again. */
  retryAfterSeconds?: number;
  /** The substitute lacks only its LIDAR hillshade, and so can still complete a pack. */
  isPlainImagery?: boolean;
}

export type EncodedTile = EncodedImage & TileStatus;

export interface TileSource {
  /**
   * Resolves to an image, also outside the layer's coverage and when a source fails. Rejects with
   * `RequestDroppedError` if the client disconnects first.
   */
  getTile(request: TileRequest): Promise<EncodedTile>;
}
