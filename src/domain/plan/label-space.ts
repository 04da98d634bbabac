import type { BoundingBox, Position } from '../geometry/geometry-types';
import { computePlanarDistance } from '../geometry/planar';
import type { PlanSize } from './plan';
import { estimateTextWidth } from './text-metrics';

export interface Label {
  text: string;
  center: Position;
  fontSize: number;
  /** Clockwise. */
  rotationDeg?: number;
  mayCoverLines?: boolean;
}

const FREE_CELL = 0;
const LINE_CELL = 1;
const RESERVED_CELL = 2;

/** Covers a label at any rotation with overlapping squares along its baseline. */
function listLabelBoxes({ text, center, fontSize, rotationDeg = 0 }: Label): BoundingBox[] {
  const cosine = Math.cos((rotationDeg * Math.PI) / 180);
  const sine = Math.sin((rotationDeg * Math.PI) / 180);
  const halfSize = fontSize / 2;
  const length = Math.max(estimateTextWidth(text, fontSize) - halfSize, 0);
  const stepCount = Math.max(Math.ceil(length / halfSize), 1);
  return Array.from({ length: stepCount + 1 }, (_value, step) => {
    const offset = (step / stepCount - 0.5) * length;
    const x = center[0] + offset * cosine;
    const y = center[1] + offset * sine;
    return [x - halfSize, y - halfSize, x + halfSize, y + halfSize];
  });
}

/** An occupancy bitmap of a plan, in which reserving a label costs the same however full it is. */
export class LabelSpace {
  private readonly columnCount: number;
  private readonly rowCount: number;
  private readonly cells: Uint8Array;

  constructor({ width, height }: PlanSize) {
    this.columnCount = Math.ceil(width);
    this.rowCount = Math.ceil(height);
    this.cells = new Uint8Array(this.columnCount * this.rowCount);
  }

  clone(): LabelSpace {
    const space = new LabelSpace({ width: this.columnCount, height: this.rowCount });
    space.cells.set(this.cells);
    return space;
  }

  /** `positions` must lie inside the plan. */
  addLine(positions: readonly Position[]): void {
    for (let index = 1; index < positions.length; index++) {
      const from = positions[index - 1];
      const to = positions[index];
      const stepCount = Math.ceil(computePlanarDistance(from, to));
      for (let step = 0; step < stepCount; step++) {
        const column = Math.floor(from[0] + ((to[0] - from[0]) * step) / stepCount);
        const row = Math.floor(from[1] + ((to[1] - from[1]) * step) / stepCount);
        const cellIndex = row * this.columnCount + column;
        this.cells[cellIndex] = Math.max(this.cells[cellIndex], LINE_CELL);
      }
    }
  }

  /** Keeps every label off the marker at `position`, which must lie inside the plan. */
  reservePoint([x, y]: Position): void {
    this.reserveBox([x, y, x + 1, y + 1]);
  }

  /** `[left, top, right, bottom]` must lie inside the plan. */
  reserveBox([left, top, right, bottom]: BoundingBox): void {
    for (let row = Math.floor(top); row < bottom; row++) {
      const rowStart = row * this.columnCount;
      this.cells.fill(RESERVED_CELL, rowStart + Math.floor(left), rowStart + Math.ceil(right));
    }
  }

  /** Reserves and returns the first candidate that fits, or returns null. */
  reserveLabel(candidates: readonly Label[]): Label | null {
    for (const label of candidates) {
      const boxes = listLabelBoxes(label);
      const maxCell = label.mayCoverLines ? LINE_CELL : FREE_CELL;
      if (boxes.every((box) => this.isBoxFree(box, maxCell))) {
        boxes.forEach((box) => this.reserveBox(box));
        return label;
      }
    }
    return null;
  }

  private isBoxFree([left, top, right, bottom]: BoundingBox, maxCell: number): boolean {
    if (left < 0 || top < 0 || right > this.columnCount || bottom > this.rowCount) {
      return false;
    }
    for (let row = Math.floor(top); row < bottom; row++) {
      for (let column = Math.floor(left); column < right; column++) {
        if (this.cells[row * this.columnCount + column] > maxCell) {
          return false;
        }
      }
    }
    return true;
  }
}
