import type { BoundingBox, Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import { interpolatePosition } from '../geometry/segment-projection';
import { type Label } from './label-geometry';
import type { PlanSize } from './plan';
import { estimateTextWidth } from './text-metrics';

const FREE_CELL = 0;
const LINE_CELL = 1;
const RESERVED_CELL = 2;
/** In plan units, and less than the height of any label. */
const CROSSING_STEP = 4;

/** The centres of adjoining squares of the font size that cover a label at any rotation. */
function listSquareCenters({ text, center, fontSize, rotationDeg = 0 }: Label): Position[] {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  const length = Math.max(estimateTextWidth(text, fontSize) - fontSize / 2, 0);
  const stepCount = Math.max(Math.ceil(length / fontSize), 1);
  const centers: Position[] = [];
  for (let step = 0; step <= stepCount; step++) {
    const offset = (step / stepCount - 0.5) * length;
    centers.push([center[0] + offset * cosine, center[1] + offset * sine]);
  }
  return centers;
}

/** An occupancy bitmap of a plan, in which reserving a label costs the same however full it is. */
export class LabelSpace {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor(readonly size: PlanSize) {
    this.columnCount = Math.ceil(size.width);
    this.rowCount = Math.ceil(size.height);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  clone(): LabelSpace {
    const space = new LabelSpace(this.size);
    space.cells.set(this.cells);
    return space;
  }

  addLine(positions: readonly Position[]): void {
    const { cells, columnCount, rowCount } = this;
    for (let index = 1; index < positions.length; index++) {
      const from = positions[index - 1];
      const stepCount = Math.ceil(computePlanarDistance(from, positions[index]));
      const stepX = (positions[index][0] - from[0]) / stepCount;
      const stepY = (positions[index][1] - from[1]) / stepCount;
      for (
        let step = 0, x = from[0], y = from[1];
        step < stepCount;
        step++, x += stepX, y += stepY
      ) {
        const cellIndex = Math.floor(y) * columnCount + Math.floor(x);
        if (x >= 0 && y >= 0 && x < columnCount && y < rowCount && cells[cellIndex] === FREE_CELL) {
          cells[cellIndex] = LINE_CELL;
        }
      }
    }
  }

  doesLineCrossLabel(from: Position, to: Position): boolean {
    const stepCount = Math.ceil(computePlanarDistance(from, to) / CROSSING_STEP);
    for (let step = 0; step < stepCount; step++) {
      if (this.getCell(interpolatePosition(from, to, step / stepCount)) === RESERVED_CELL) {
        return true;
      }
    }
    return false;
  }

  isPositionFree(position: Position): boolean {
    return this.getCell(position) === FREE_CELL;
  }

  reserveSquare(center: Position, size: number): void {
    const halfSize = size / 2;
    this.reserveBox([
      center[0] - halfSize,
      center[1] - halfSize,
      center[0] + halfSize,
      center[1] + halfSize,
    ]);
  }

  /** `box` is `[left, top, right, bottom]`. */
  reserveBox(box: BoundingBox): void {
    const startColumn = Math.max(Math.floor(box[0]), 0);
    const endColumn = Math.min(Math.ceil(box[2]), this.columnCount);
    for (let row = Math.max(Math.floor(box[1]), 0); row < box[3]; row++) {
      const rowStart = row * this.columnCount;
      this.cells.fill(RESERVED_CELL, rowStart + startColumn, rowStart + endColumn);
    }
  }

  /** Reserves and returns the first candidate that fits, or returns null. */
  reserveLabel(candidates: Iterable<Label>): Label | null {
    for (const label of candidates) {
      if (this.doesLabelFit(label)) {
        listSquareCenters(label).forEach((center) => this.reserveSquare(center, label.fontSize));
        return label;
      }
    }
    return null;
  }

  doesLabelFit(label: Label): boolean {
    const { fontSize, mayCoverLines } = label;
    const centers = listSquareCenters(label);
    // Testing the centres alone rejects most candidates cheaply.
    return (
      centers.every((center) => this.getCell(center) !== RESERVED_CELL) &&
      centers.every((center) => this.isSquareFree(center, fontSize, mayCoverLines))
    );
  }

  /** False for a square that reaches outside the plan. */
  isSquareFree(center: Position, size: number, mayCoverLines = false): boolean {
    const { cells, columnCount, rowCount } = this;
    const left = center[0] - size / 2;
    const top = center[1] - size / 2;
    const right = left + size;
    const bottom = top + size;
    if (left < 0 || top < 0 || right > columnCount || bottom > rowCount) {
      return false;
    }
    const maxCell = mayCoverLines ? LINE_CELL : FREE_CELL;
    const startColumn = Math.floor(left);
    for (let row = Math.floor(top); row < bottom; row++) {
      for (let column = startColumn; column < right; column++) {
        if (cells[row * columnCount + column] > maxCell) {
          return false;
        }
      }
    }
    return true;
  }

  /** Everything outside the plan is reserved. */
  private getCell(position: Position): number {
    const { cells, columnCount, rowCount } = this;
    const column = Math.floor(position[0]);
    const row = Math.floor(position[1]);
    const isInside = column >= 0 && row >= 0 && column < columnCount && row < rowCount;
    return isInside ? cells[row * columnCount + column] : RESERVED_CELL;
  }
}
