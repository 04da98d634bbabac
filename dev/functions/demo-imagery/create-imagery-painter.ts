import Flatbush from 'flatbush';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';
import { rasterizeTileSvg } from '../../../functions/src/tiles/draw-polygons';
import type { Pixels } from '../../../functions/src/raster/tile-pixels';
import type { LandCoverArea } from '../../demo/demo-sites';
import { drawArea } from './draw-land-cover';
import { getGroundWindow, projectToGround } from './ground';
import { paintGround } from './paint-ground';
import { createTrees, paintTree } from './trees';

/** The farthest that a crown or a shadow reaches into the next tile. */
const OVERHANG_M = 20;
const MAX_TREE_PIXEL_SIZE_M = 8;

/** Returns a function that draws an imitation aerial photograph of `landCover`. */
export function createImageryPainter(landCover: LandCoverArea[]): (tile: Tile) => Promise<Pixels> {
  const areas = landCover.map(({ kind, ring: lonLatRing }, index) => {
    const ring = lonLatRing.map(projectToGround);
    return { kind, index, ring, box: computeBoundingBox(ring) };
  });
  const trees = createTrees(areas);
  const treeIndex = new Flatbush(trees.length);
  trees.forEach(({ position }) => treeIndex.add(...position));
  treeIndex.finish();

  return async (tile) => {
    const groundWindow = getGroundWindow(tile);
    const [left, top, right, bottom] = groundWindow.box;
    const searchBox: BoundingBox = [
      left - OVERHANG_M,
      top - OVERHANG_M,
      right + OVERHANG_M,
      bottom + OVERHANG_M,
    ];
    const visibleAreas = areas.filter(({ box }) => doBoundingBoxesIntersect(box, searchBox));
    const pixels = await rasterizeTileSvg(
      visibleAreas.map((area) => drawArea(area, groundWindow)).join(''),
    );
    paintGround(pixels, groundWindow);
    if (groundWindow.pixelSizeM < MAX_TREE_PIXEL_SIZE_M) {
      for (const index of treeIndex.search(...searchBox).sort((first, second) => first - second)) {
        paintTree(pixels, trees[index], groundWindow);
      }
    }
    return pixels;
  };
}
