import { tileLayerSchema, type TileLayer } from '@/domain/tiles/tile-layers';
import { createTransparentPixels } from '../../functions/src/raster/tile-pixels';
import {
  createRenderingTileSource,
  type LayerRenderer,
} from '../../functions/src/tiles/tile-rendering';
import type { TileRequest, TileSource } from '../../functions/src/tiles/tile-source';

export interface FakeTileSource extends TileSource {
  /** Selects the requests that are answered as if a public source had failed. */
  setFailure(isFailing: (request: TileRequest) => boolean): void;
}

const GREEN_PIXEL = Buffer.from([96, 122, 68, 255]);

const renderPlainTile: LayerRenderer = async ({ layer }) => ({
  pixels: layer === 'imagery' ? createTransparentPixels().fill(GREEN_PIXEL) : null,
  isFinal: true,
});

/** Makes no request. Without `renderers`, imagery is plain green and other layers are transparent. */
export function createFakeTileSource(
  renderers: Partial<Record<TileLayer, LayerRenderer>> = {},
): FakeTileSource {
  const source = createRenderingTileSource(
    Object.fromEntries(
      tileLayerSchema.options.map((layer) => [layer, renderers[layer] ?? renderPlainTile]),
    ) as Record<TileLayer, LayerRenderer>,
  );
  let isFailing: (request: TileRequest) => boolean = () => false;
  return {
    getTile: async (request) => {
      const tile = await source.getTile(request);
      return isFailing(request) ? { ...tile, isFinal: false } : tile;
    },
    setFailure: (predicate) => {
      isFailing = predicate;
    },
  };
}
