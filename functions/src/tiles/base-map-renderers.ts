import {
  DEFAULT_STREET_TILE_SCALE,
  STREET_TILE_SIZE_PX,
  TILE_SIZE_PX,
  type StreetTileLayer,
} from '@/domain/tiles/tile-layers';
import { STREET_MAP_COLORS } from '@/domain/tokens';
import {
  ALPHA_OFFSET,
  CHANNEL_COUNT,
  decodePixels,
  isOpaque,
  MAX_LEVEL,
  openPixels,
  type Pixels,
} from '../raster/tile-pixels';
import type { StreetPainter } from '../streets/street-painter';
import { HYBRID_STYLE, MAP_STYLE, OVERVIEW_STYLE, type StreetStyle } from '../streets/street-style';
import { createPixelPainter } from './pixel-filters';
import {
  catchRenderingFailure,
  catchSourceFailure,
  stackTiles,
  type LayerRenderer,
  type RenderedTile,
  type TileRenderer,
} from './tile-rendering';
import type { EncodedTile, TileRequest } from './tile-source';

interface BaseMapInputs {
  paintStreets: StreetPainter;
  renderImagery: TileRenderer;
  renderOutlines: TileRenderer;
  hasOrthophoto(request: TileRequest): boolean;
}

type BaseMapLayer = StreetTileLayer | 'imagery' | 'outlines' | 'map-outlines';

const MAX_OVERVIEW_ZOOM = 11;
const MAP_OUTLINE_STYLE = { color: STREET_MAP_COLORS.parcelOutline, opacity: 1 };

/** Repaints the pale lines, which would vanish on the light map, and drops their dark casing. */
function darkenOutlines(pixels: Pixels): Pixels {
  const darkened = Buffer.alloc(pixels.length);
  const paintPixel = createPixelPainter(darkened, MAP_OUTLINE_STYLE);
  for (let offset = 0; offset < pixels.length; offset += CHANNEL_COUNT) {
    const opacity = pixels[offset + ALPHA_OFFSET] / MAX_LEVEL;
    if (opacity > 0) {
      // A casing is translucent, so squaring fades it and keeps an opaque line of any colour.
      paintPixel(offset, opacity ** 2);
    }
  }
  return darkened;
}

/** The layers that make up the Satellite, Hybrid and Map base maps. */
export function createBaseMapRenderers({
  paintStreets,
  renderImagery,
  renderOutlines,
  hasOrthophoto,
}: BaseMapInputs): Record<BaseMapLayer, LayerRenderer> {
  async function renderStreets(
    { tile, scale = DEFAULT_STREET_TILE_SCALE }: TileRequest,
    style: StreetStyle,
  ): Promise<RenderedTile | EncodedTile> {
    const image = await paintStreets({ tile, style, scale, sizePx: STREET_TILE_SIZE_PX });
    return image ? { ...image, isFinal: true } : { pixels: null, isFinal: true };
  }

  async function drawOverview({ tile }: TileRequest): Promise<Pixels | null> {
    const image = await paintStreets({
      tile,
      style: OVERVIEW_STYLE,
      scale: 1,
      sizePx: TILE_SIZE_PX,
    });
    return image && decodePixels(image.bytes);
  }

  return {
    // Sentinel-2 has no open sea, and its service may have no tiles at country zooms.
    async imagery(request) {
      const { tile } = request;
      const imagery = await renderImagery(request);
      if (tile.z > MAX_OVERVIEW_ZOOM || (imagery.pixels && isOpaque(imagery.pixels))) {
        return imagery;
      }
      return stackTiles([await catchSourceFailure(drawOverview(request)), imagery]);
    },
    streets(request) {
      const buildings = hasOrthophoto(request) ? undefined : HYBRID_STYLE.buildings;
      return catchRenderingFailure(renderStreets(request, { ...HYBRID_STYLE, buildings }));
    },
    async 'street-map'(request) {
      const streetMap = await catchRenderingFailure(renderStreets(request, MAP_STYLE));
      if (streetMap.isFinal) {
        return streetMap;
      }
      // No layer lies beneath this one, so imagery stands in for it.
      const { pixels } = await renderImagery(request);
      return {
        pixels: pixels && (await openPixels(pixels).resize(STREET_TILE_SIZE_PX).raw().toBuffer()),
        isFinal: false,
      };
    },
    outlines: renderOutlines,
    async 'map-outlines'(request) {
      const outlines = await renderOutlines(request);
      return { ...outlines, pixels: outlines.pixels && darkenOutlines(outlines.pixels) };
    },
  };
}
