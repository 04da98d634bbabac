import { computeBoundingBox, mergeBoundingBoxes } from '@/domain/geometry/bounding-box';
import { decimatePath } from '@/domain/geometry/decimate-path';
import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import { isSamePosition } from '@/domain/geometry/positions';
import { clipLines, clipPolygon } from '@/domain/plan/clip-paths';
import {
  CONTEXT_TILE_EXTENT,
  DETAIL_CONTEXT_ZOOM,
  type ContextCell,
  type ContextLayer,
} from '@/domain/plan/context-tile';
import type { Tile } from '@/domain/tiles/tile-layers';
import { projectIntoTile } from '../raster/tile-math';

// Every length is in tile units.

const CELL_SIZE = CONTEXT_TILE_EXTENT / 16;
const LINE_BOX: BoundingBox = [0, 0, CONTEXT_TILE_EXTENT, CONTEXT_TILE_EXTENT];
/** Areas overlap the next tile, which hides the anti-aliased seam. */
const AREA_BOX: BoundingBox = [-3, -3, CONTEXT_TILE_EXTENT + 3, CONTEXT_TILE_EXTENT + 3];
const DETAIL_VERTEX_SPACING = 3;
const OVERVIEW_VERTEX_SPACING = 24;
/** About 20 m. */
const ROAD_SEGMENT_SPACING = 256;

/** Relative coordinates are about half as long as absolute ones. */
function encodePath(path: readonly Position[]): string {
  const steps = path.slice(1).map(([x, y], index) => `${x - path[index][0]} ${y - path[index][1]}`);
  return `M${path[0].join(' ')}l${steps.join(' ')}`.replaceAll(' -', '-');
}

function getCellKey([x, y]: Position): string {
  return `${Math.floor(x / CELL_SIZE)}/${Math.floor(y / CELL_SIZE)}`;
}

/** Clips and rounds paths in degrees, and sorts them into the cells of one tile. */
export class ContextCells {
  private readonly cellsByKey = new Map<string, ContextCell>();
  private readonly vertexSpacing: number;

  constructor(private readonly tile: Tile) {
    this.vertexSpacing =
      tile.z === DETAIL_CONTEXT_ZOOM ? DETAIL_VERTEX_SPACING : OVERVIEW_VERTEX_SPACING;
  }

  listCells(): ContextCell[] {
    return [...this.cellsByKey.values()];
  }

  projectPosition(position: Position): Position {
    const [x, y] = projectIntoTile(position, this.tile);
    return [Math.round(x * CONTEXT_TILE_EXTENT), Math.round(y * CONTEXT_TILE_EXTENT)];
  }

  addArea(layer: ContextLayer, rings: Position[][]): void {
    const paths = this.roundPaths(
      clipPolygon(this.projectPaths(rings), AREA_BOX),
      this.vertexSpacing,
    );
    if (paths.length > 0) {
      this.addPaths(layer, paths);
    }
  }

  /** Breaks lines at cell edges, and keeps a segment that two of them share once. */
  addLines(layer: ContextLayer, lines: Position[][]): void {
    const segmentKeys = new Set<string>();
    const runs: Position[][] = [];
    for (const [from, to] of this.listSegments(lines, this.vertexSpacing)) {
      if (!segmentKeys.has(`${from} ${to}`)) {
        segmentKeys.add(`${from} ${to}`).add(`${to} ${from}`);
        const run = runs.at(-1);
        if (
          run &&
          isSamePosition(run[run.length - 1], from) &&
          getCellKey(run[0]) === getCellKey(from)
        ) {
          run.push(to);
        } else {
          runs.push([from, to]);
        }
      }
    }
    runs.forEach((run) => this.addPaths(layer, [run]));
  }

  addRoadName(name: string, lines: Position[][]): void {
    for (const [from, to] of this.listSegments(lines, ROAD_SEGMENT_SPACING)) {
      this.extendCell([from, to]).roadSegments.push({ name, from, to });
    }
  }

  private projectPaths(paths: Position[][]): Position[][] {
    return paths.map((path) => path.map((position) => this.projectPosition(position)));
  }

  /** Clipping adds vertices with fractions. */
  private roundPaths(paths: Position[][], spacing: number): Position[][] {
    return paths.map((path) =>
      decimatePath(path, spacing).map(([x, y]) => [Math.round(x), Math.round(y)]),
    );
  }

  private listSegments(lines: Position[][], spacing: number): Position[][] {
    return this.roundPaths(clipLines(this.projectPaths(lines), LINE_BOX), spacing)
      .flatMap((path) => path.slice(1).map((to, index) => [path[index], to]))
      .filter(([from, to]) => !isSamePosition(from, to));
  }

  private addPaths(layer: ContextLayer, paths: Position[][]): void {
    const { pathData } = this.extendCell(paths.flat());
    pathData[layer] = (pathData[layer] ?? '') + paths.map(encodePath).join('');
  }

  /** The cell of the first position, with its box grown to enclose all of them. */
  private extendCell(positions: Position[]): ContextCell {
    const key = getCellKey(positions[0]);
    const box = computeBoundingBox(positions);
    const cell = this.cellsByKey.get(key) ?? { box, pathData: {}, roadSegments: [] };
    cell.box = mergeBoundingBoxes([cell.box, box]);
    this.cellsByKey.set(key, cell);
    return cell;
  }
}
