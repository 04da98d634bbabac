import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { clamp } from '@/domain/clamp';
import type { Position } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import { interpolatePosition } from '@/domain/geometry/segment-projection';
import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';
import { CHANNEL_COUNT, type Pixels } from '../../../functions/src/raster/tile-pixels';
import { createRandom, type Random } from '../../demo/site-layout';
import type { GroundArea } from './draw-land-cover';
import { getNoise, type Color, type GroundWindow } from './ground';
import { mixPixel } from './paint-ground';

export interface Tree {
  position: Position;
  radiusM: number;
  color: Color;
}

// prettier-ignore
const CROWN_COLORS: Color[] = [[58, 88, 50], [68, 98, 52], [50, 80, 52], [78, 102, 54]];
const SHADOW_COLOR: Color = [16, 28, 26];
const HEDGE_SPACING_M = 2.6;
const WOOD_SPACING_M = 8;

function createTree(position: Position, radiusM: number, random: Random): Tree {
  return { position, radiusM, color: CROWN_COLORS[Math.floor(random(0, CROWN_COLORS.length))] };
}

function createHedge({ ring, kind }: GroundArea, random: Random): Tree[] {
  const scale = kind === 'garden' ? 0.65 : 1;
  return ring.slice(1).flatMap((to, index) => {
    const bushCount = Math.round(
      computePlanarDistance(ring[index], to) / (HEDGE_SPACING_M * scale),
    );
    return Array.from({ length: bushCount }, (_value, bushIndex) => {
      const position = interpolatePosition(ring[index], to, (bushIndex + random(0, 1)) / bushCount);
      const radiusM = random(0, 1) < 0.03 ? random(3.5, 7) : random(1.1, 2.2);
      return createTree(position, radiusM * scale, random);
    });
  });
}

function createWood({ ring, box: [left, top, right, bottom] }: GroundArea, random: Random): Tree[] {
  const trees: Tree[] = [];
  for (let y = top; y < bottom; y += WOOD_SPACING_M) {
    for (let x = left; x < right; x += WOOD_SPACING_M) {
      const position: Position = [x + random(0, WOOD_SPACING_M), y + random(0, WOOD_SPACING_M)];
      if (booleanPointInPolygon(position, { type: 'Polygon', coordinates: [ring] })) {
        trees.push(createTree(position, random(3.5, 7), random));
      }
    }
  }
  return trees;
}

/** Smallest first, which is the painting order. */
export function createTrees(areas: GroundArea[]): Tree[] {
  const random = createRandom(1);
  return areas
    .flatMap((area) => {
      if (area.kind === 'wood') {
        return createWood(area, random);
      }
      const isHedged = ['pasture', 'crop', 'ploughed', 'garden'].includes(area.kind);
      return isHedged ? createHedge(area, random) : [];
    })
    .sort((first, second) => first.radiusM - second.radiusM);
}

/** Visits a disc with a ragged edge. `lighting` is highest on the side that faces the sun. */
function visitCrownPixels(
  [centerX, centerY]: Position,
  radiusM: number,
  { box: [left, top], pixelSizeM }: GroundWindow,
  visitPixel: (offset: number, coverage: number, lighting: number) => void,
): void {
  const reachM = 1.3 * radiusM + pixelSizeM;
  const toIndex = (offsetM: number): number =>
    clamp(Math.round(offsetM / pixelSizeM), 0, TILE_SIZE_PX);
  const [firstRow, endRow] = [toIndex(centerY - reachM - top), toIndex(centerY + reachM - top)];
  const [firstColumn, endColumn] = [
    toIndex(centerX - reachM - left),
    toIndex(centerX + reachM - left),
  ];
  for (let row = firstRow; row < endRow; row += 1) {
    for (let column = firstColumn; column < endColumn; column += 1) {
      const x = left + (column + 0.5) * pixelSizeM;
      const y = top + (row + 0.5) * pixelSizeM;
      const foliage = getNoise(x + 7 * radiusM, y, 1.5);
      const distanceM = Math.sqrt((x - centerX) ** 2 + (y - centerY) ** 2);
      const coverage =
        (radiusM * (1 + 0.22 * foliage) - distanceM) / Math.max(0.6, pixelSizeM) + 0.5;
      if (coverage > 0) {
        const lighting =
          (0.22 * (centerX - x + y - centerY)) / (radiusM + pixelSizeM) + 0.22 * foliage;
        visitPixel((row * TILE_SIZE_PX + column) * CHANNEL_COUNT, Math.min(1, coverage), lighting);
      }
    }
  }
}

/** The sun is in the south-west. */
export function paintTree(
  pixels: Pixels,
  { position, radiusM, color }: Tree,
  groundWindow: GroundWindow,
): void {
  const shadowPosition: Position = [position[0] + 0.45 * radiusM, position[1] - 0.55 * radiusM];
  visitCrownPixels(shadowPosition, radiusM, groundWindow, (offset, coverage) =>
    mixPixel(pixels, offset, SHADOW_COLOR, 0.45 * coverage),
  );
  visitCrownPixels(position, radiusM, groundWindow, (offset, coverage, lighting) =>
    mixPixel(pixels, offset, color, coverage, 1 + lighting),
  );
}
