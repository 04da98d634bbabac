import type { SKRSContext2D } from '@napi-rs/canvas';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';
import { locateInAncestor } from '../raster/tile-math';
import { padBox } from './plane-boxes';
import type { TileShape } from './street-source';
import type { AreaPaint } from './street-style';

/** Draws the features of a data tile on a map tile inside it. Widths are in points. */
export interface ShapePainter {
  fillAreas(areas: TileShape[], paint: AreaPaint): void;
  strokeLines(lines: TileShape[], color: string, width: number): void;
}

export function createShapePainter(
  context: SKRSContext2D,
  tile: Tile,
  dataTile: Tile,
  pixelRatio: number,
): ShapePainter {
  const { left, top, width } = locateInAncestor(tile, dataTile);
  const tileBox: BoundingBox = [left, top, left + width, top + width];
  const scale = context.canvas.width / width;

  function listVisiblePaths(shape: TileShape, strokeWidthPx: number): Position[][] {
    const visibleBox = padBox(tileBox, strokeWidthPx / scale);
    return doBoundingBoxesIntersect(shape.box, visibleBox)
      ? shape
          .decodePaths()
          .filter((path) => doBoundingBoxesIntersect(computeBoundingBox(path), visibleBox))
      : [];
  }

  function tracePaths(paths: Position[][]): void {
    context.beginPath();
    for (const path of paths) {
      context.moveTo((path[0][0] - left) * scale, (path[0][1] - top) * scale);
      for (let index = 1; index < path.length; index++) {
        context.lineTo((path[index][0] - left) * scale, (path[index][1] - top) * scale);
      }
    }
  }

  return {
    fillAreas(areas, { color, outlineColor }) {
      context.fillStyle = color;
      context.strokeStyle = outlineColor ?? color;
      context.lineWidth = 1;
      for (const area of areas) {
        const rings = listVisiblePaths(area, 1);
        if (rings.length > 0) {
          tracePaths(rings);
          context.fill('evenodd');
          if (outlineColor) {
            context.stroke();
          }
        }
      }
    },
    strokeLines(lines, color, lineWidth) {
      const widthPx = lineWidth * pixelRatio;
      const paths = widthPx > 0 ? lines.flatMap((line) => listVisiblePaths(line, widthPx)) : [];
      context.strokeStyle = color;
      context.lineWidth = widthPx;
      // Many short paths are faster to stroke than one long path, but translucent ones would overlap.
      const batches = context.globalAlpha < 1 ? [paths] : paths.map((path) => [path]);
      for (const batch of batches) {
        tracePaths(batch);
        context.stroke();
      }
    },
  };
}
