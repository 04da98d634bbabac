import { doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import type { Label } from './label-layout';

export interface LabelIndex {
  addLabel(label: Label): void;
  /** True when `label` overlaps an added label, or repeats its text nearby. */
  hasConflict(label: Label): boolean;
}

/** In points. */
const CELL_WIDTH = 64;
const MIN_NAME_REPEAT_DISTANCE = 190;
const MIN_NUMBER_REPEAT_DISTANCE = 30;
/** Cells that are this many apart share a key, which keeps the keys small integers. */
const CELL_KEY_PERIOD = 1024;

function listCellKeys(box: BoundingBox): number[] {
  const cellKeys = [];
  for (let row = Math.floor(box[1] / CELL_WIDTH); row * CELL_WIDTH <= box[3]; row++) {
    for (let column = Math.floor(box[0] / CELL_WIDTH); column * CELL_WIDTH <= box[2]; column++) {
      cellKeys.push((row % CELL_KEY_PERIOD) * CELL_KEY_PERIOD + (column % CELL_KEY_PERIOD));
    }
  }
  return cellKeys;
}

function appendLabel<Key>(labelsByKey: Map<Key, Label[]>, key: Key, label: Label): void {
  const labels = labelsByKey.get(key) ?? [];
  labels.push(label);
  labelsByKey.set(key, labels);
}

function doLabelsOverlap(first: Label, second: Label): boolean {
  return (
    doBoundingBoxesIntersect(first.box, second.box) &&
    first.collisionBoxes.some((box) =>
      second.collisionBoxes.some((otherBox) => doBoundingBoxesIntersect(box, otherBox)),
    )
  );
}

export function createLabelIndex(): LabelIndex {
  const labelsByCell = new Map<number, Label[]>();
  const labelsByText = new Map<string, Label[]>();

  function isRepeated({ content: { kind, text }, anchor }: Label): boolean {
    const minDistance =
      kind === 'houseNumber' ? MIN_NUMBER_REPEAT_DISTANCE : MIN_NAME_REPEAT_DISTANCE;
    return (labelsByText.get(text) ?? []).some(
      (other) => computePlanarDistance(anchor, other.anchor) < minDistance,
    );
  }

  return {
    addLabel(label) {
      appendLabel(labelsByText, label.content.text, label);
      for (const cellKey of listCellKeys(label.box)) {
        appendLabel(labelsByCell, cellKey, label);
      }
    },
    hasConflict: (label) =>
      isRepeated(label) ||
      listCellKeys(label.box).some((cellKey) =>
        labelsByCell.get(cellKey)?.some((other) => doLabelsOverlap(label, other)),
      ),
  };
}
