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
  hasPainted(): boolean;
}

/** Round ends and corners are slow, and on a narrower line they are not noticed. */
const MIN_ROUNDED_WIDTH_PX = 12;

/** The runs of `line` whose sides come near `box`. Stroking is slow also outside the canvas. */
function listVisibleRuns(line: Position[], box: BoundingBox): Position[][] {
  const runs: Position[][] = [];
  let wasVisible = false;
  for (let index = 1; index < line.length; index++) {
    const side = [line[index - 1], line[index]];
    const isVisible = doBoundingBoxesIntersect(computeBoundingBox(side), box);
    if (isVisible && wasVisible) {
      runs[runs.length - 1].push(line[index]);
    } else if (isVisible) {
      runs.push(side);
    }
    wasVisible = isVisible;
  }
  return runs;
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
  let tracedPathCount = 0;

  function tracePaths(paths: Position[][]): void {
    tracedPathCount += paths.length;
    context.beginPath();
    for (const path of paths) {
      context.moveTo((path[0][0] - left) * scale, (path[0][1] - top) * scale);
      for (let index = 1; index < path.length; index++) {
        context.lineTo((path[index][0] - left) * scale, (path[index][1] - top) * scale);
      }
    }
  }

  return {
    hasPainted: () => tracedPathCount > 0,
    fillAreas(areas, { color, outlineColor }) {
      context.fillStyle = color;
      context.strokeStyle = outlineColor ?? color;
      context.lineWidth = 1;
      context.lineCap = 'butt';
      const visibleBox = padBox(tileBox, 1 / scale);
      for (const area of areas.filter(({ box }) => doBoundingBoxesIntersect(box, visibleBox))) {
        const rings = area
          .decodePaths()
          .filter((ring) => doBoundingBoxesIntersect(computeBoundingBox(ring), visibleBox));
        if (rings.length > 0) {
          // A fill closes each ring itself, and the data winds holes against their exterior ring.
          tracePaths(outlineColor ? rings : rings.map((ring) => ring.slice(1)));
          context.fill();
          if (outlineColor) {
            context.stroke();
          }
        }
      }
    },
    strokeLines(lines, color, lineWidth) {
      const widthPx = lineWidth * pixelRatio;
      const visibleBox = padBox(tileBox, widthPx / scale);
      const paths = lines
        .filter(({ box }) => widthPx > 0 && doBoundingBoxesIntersect(box, visibleBox))
        .flatMap((line) => line.decodePaths())
        .flatMap((path) => listVisibleRuns(path, visibleBox));
      context.strokeStyle = color;
      context.lineWidth = widthPx;
      context.lineCap = widthPx < MIN_ROUNDED_WIDTH_PX ? 'butt' : 'round';
      context.lineJoin = widthPx < MIN_ROUNDED_WIDTH_PX ? 'bevel' : 'round';
      // Many short paths are faster to stroke than one long path, but translucent ones would overlap.
      const batches = context.globalAlpha < 1 ? [paths] : paths.map((path) => [path]);
      for (const batch of batches) {
        tracePaths(batch);
        context.stroke();
      }
    },
  };
}
