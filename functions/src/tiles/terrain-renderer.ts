import { clamp } from '@/domain/clamp';
import { CONTOUR_INTERVALS_M, OVERLAY_STYLES } from '@/domain/tiles/overlay-styles';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import { sampleHeightM, type ElevationSource, type ElevationTile } from '../land/elevation-sources';
import { FAILURE_HATCHING } from './failure-hatching';
import { createPixelPainter } from './pixel-filters';
import { getAncestorTile, getTileWidthM, locateInAncestor } from '../raster/tile-math';
import { CHANNEL_COUNT, createTransparentPixels, type Pixels } from '../raster/tile-pixels';
import { catchSourceFailure, type TileRenderer } from './tile-rendering';

/** The rises are metres per pixel. */
type PixelVisitor = (
  offset: number,
  heightM: number,
  eastRiseM: number,
  southRiseM: number,
) => void;
type TerrainPainter = (elevationTile: ElevationTile, tile: Tile) => Pixels;

/** Lowland slopes of a few degrees must still be visible over imagery. */
const HILLSHADE_EXAGGERATION = 5;
const CONTOURS = [
  { styleId: 'minorContour', widthPx: 1 },
  { styleId: 'majorContour', widthPx: 2 },
] as const;
/** Closer lines would merge into a fill. */
const MIN_CONTOUR_SPACING_PX = 5;

function visitPixels(elevationTile: ElevationTile, tile: Tile, visitPixel: PixelVisitor): void {
  const { left, top, width } = locateInAncestor(tile, elevationTile.tile);
  const pixelWidth = width / TILE_SIZE_PX;
  // Differences over a whole source pixel vary smoothly when the source is enlarged.
  const halfStep = Math.max(pixelWidth, 1 / elevationTile.sizePx) / 2;
  const stepPx = (2 * halfStep) / pixelWidth;
  const getHeightM = (x: number, y: number): number => sampleHeightM(elevationTile, x, y);
  for (let row = 0; row < TILE_SIZE_PX; row += 1) {
    for (let column = 0; column < TILE_SIZE_PX; column += 1) {
      const x = left + (column + 0.5) * pixelWidth;
      const y = top + (row + 0.5) * pixelWidth;
      visitPixel(
        (row * TILE_SIZE_PX + column) * CHANNEL_COUNT,
        getHeightM(x, y),
        (getHeightM(x + halfStep, y) - getHeightM(x - halfStep, y)) / stepPx,
        (getHeightM(x, y + halfStep) - getHeightM(x, y - halfStep)) / stepPx,
      );
    }
  }
}

/** Lit from the north-west. Flat ground is transparent. */
export const paintHillshade: TerrainPainter = (elevationTile, tile) => {
  const pixels = createTransparentPixels();
  const paintLit = createPixelPainter(pixels, OVERLAY_STYLES.litSlope);
  const paintShaded = createPixelPainter(pixels, OVERLAY_STYLES.shadedSlope);
  const pixelDiagonalM = (Math.SQRT2 * getTileWidthM(tile)) / TILE_SIZE_PX;
  visitPixels(elevationTile, tile, (offset, _heightM, eastRiseM, southRiseM) => {
    const slope = (HILLSHADE_EXAGGERATION * (eastRiseM + southRiseM)) / pixelDiagonalM;
    const paintPixel = slope > 0 ? paintLit : paintShaded;
    paintPixel(offset, Math.abs(slope) / Math.sqrt(1 + slope ** 2));
  });
  return pixels;
};

export const paintContours: TerrainPainter = (elevationTile, tile) => {
  const pixels = createTransparentPixels();
  const contours = CONTOURS.map(({ styleId, widthPx }) => ({
    widthPx,
    intervalM: CONTOUR_INTERVALS_M[styleId],
    paintPixel: createPixelPainter(pixels, OVERLAY_STYLES[styleId]),
  }));
  visitPixels(elevationTile, tile, (offset, heightM, eastRiseM, southRiseM) => {
    const riseM = Math.sqrt(eastRiseM ** 2 + southRiseM ** 2);
    for (const { intervalM, widthPx, paintPixel } of contours) {
      const distancePx = Math.abs(heightM - Math.round(heightM / intervalM) * intervalM) / riseM;
      const coverage = clamp(widthPx / 2 + 0.5 - distancePx, 0, 1);
      if (coverage > 0 && intervalM / riseM >= MIN_CONTOUR_SPACING_PX) {
        paintPixel(offset, coverage);
      }
    }
  });
  return pixels;
};

/** `sources` is in order of preference. Only the first gives a final tile. */
export function createTerrainRenderer(
  sources: ElevationSource[],
  paintTile: TerrainPainter,
): TileRenderer {
  return async ({ tile, ...requester }) => {
    // The preferred source has 512 px tiles, so the parent tile is sharp enough.
    const parentTile = getAncestorTile(tile, tile.z - 1);
    for (const source of sources) {
      const { pixels } = await catchSourceFailure(
        source
          .loadElevationTile(parentTile, requester)
          .then((elevationTile) => paintTile(elevationTile, tile)),
      );
      if (pixels) {
        return { pixels, isFinal: source === sources[0] };
      }
    }
    return { pixels: FAILURE_HATCHING, isFinal: false };
  };
}
