import sharp from 'sharp';
import type { MultiPolygon, Position, Ring } from '@/domain/geometry/geometry-types';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';
import { projectIntoTile } from '../raster/tile-math';
import type { Pixels } from '../raster/tile-pixels';

/** In tile widths. A stroke along a side within this margin still reaches the tile. */
const STROKE_MARGIN = 0.05;

/** The Cohen–Sutherland outcode: one bit for each edge of the tile that the position is beyond. */
function getOutcode([x, y]: Position): number {
  return (
    Number(x < -STROKE_MARGIN) |
    (Number(x > 1 + STROKE_MARGIN) << 1) |
    (Number(y < -STROKE_MARGIN) << 2) |
    (Number(y > 1 + STROKE_MARGIN) << 3)
  );
}

/** Sources send unclipped polygons, so vertices that cannot affect the tile are left out. */
function formatRingPath(ring: Ring, tile: Tile): string {
  const positions = ring.map((position) => projectIntoTile(position, tile));
  const outcodes = positions.map(getOutcode);
  if (outcodes.reduce((commonBits, outcode) => commonBits & outcode) !== 0) {
    return '';
  }
  const points = positions
    .filter((_position, index) => {
      const outcode = outcodes[index];
      return outcode === 0 || outcode !== outcodes[index - 1] || outcode !== outcodes[index + 1];
    })
    .map((position) => position.map((fraction) => (fraction * TILE_SIZE_PX).toFixed(1)).join(' '));
  return `M${points.join('L')}Z`;
}

/** SVG path data in tile pixels. Empty when `geometry` lies outside the tile. */
export function formatTilePath({ coordinates }: MultiPolygon, tile: Tile): string {
  return coordinates
    .flat()
    .map((ring) => formatRingPath(ring, tile))
    .join('');
}

export function rasterizeTileSvg(elements: string): Promise<Pixels> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${TILE_SIZE_PX}" height="${TILE_SIZE_PX}">${elements}</svg>`;
  return sharp(Buffer.from(svg)).ensureAlpha().raw().toBuffer();
}
