import type { Position } from '../geometry/geometry-types';
import { createLabelBeside, LABEL_GAP, movePosition, type Label } from './label-geometry';
import type { LabelSpace } from './label-space';
import { estimateTextWidth } from './text-metrics';

interface LeaderLabel {
  label: Label;
  leader: Position[];
}

type LabelText = Pick<Label, 'text' | 'fontSize'>;

/** The distance between the positions that are tried, in plan units. */
const SEARCH_STEP = 7;
const MAX_DIRECTION_COUNT = 48;
/** A leader that crosses another label is used only if none is found within this further distance. */
const MAX_DETOUR = 28;

/** Keeps the end of a leader nearer to its own label than to any other. */
function addClearance(label: Label): Label {
  return { ...label, fontSize: label.fontSize + LABEL_GAP };
}

/** The leader ends where the line from `anchor` to the centre of the label meets the text. */
function createLeaderLabel(
  text: LabelText,
  anchor: Position,
  angleRad: number,
  distance: number,
): LeaderLabel {
  const label = createLabelBeside(text, anchor, angleRad, distance);
  const edgeDistance = Math.min(
    (estimateTextWidth(text.text, text.fontSize) / 2 + 1) / Math.abs(Math.cos(angleRad)),
    (text.fontSize / 2 + 0.5) / Math.abs(Math.sin(angleRad)),
  );
  return { label, leader: [anchor, movePosition(label.center, angleRad, -edgeDistance)] };
}

/**
 * Searches outwards from `anchor` for the nearest free position that `isAllowed` accepts, and
 * reserves the label and its leader line. Returns null when the plan has no such position.
 */
export function reserveLeaderLabel(
  space: LabelSpace,
  text: LabelText,
  anchor: Position,
  isAllowed: (position: Position) => boolean,
): LeaderLabel | null {
  function reserveCandidate(candidate: LeaderLabel): LeaderLabel {
    space.reserveLabel([addClearance(candidate.label)]);
    space.addLine(candidate.leader);
    return candidate;
  }

  let crossingCandidate: LeaderLabel | null = null;
  let maxDistance = Math.hypot(space.size.width, space.size.height);
  for (let distance = SEARCH_STEP; distance < maxDistance; distance += SEARCH_STEP) {
    const directionCount = Math.min(
      4 * Math.ceil((Math.PI * distance) / (2 * SEARCH_STEP)),
      MAX_DIRECTION_COUNT,
    );
    for (let index = 0; index < directionCount; index++) {
      const angleRad = (2 * Math.PI * index) / directionCount;
      const end = movePosition(anchor, angleRad, distance);
      if (!space.isPositionFree(end) || !isAllowed(end)) {
        continue;
      }
      // The anchor of a point is itself reserved.
      const isCrossing = space.doesLineCrossLabel(movePosition(anchor, angleRad, LABEL_GAP), end);
      if (isCrossing && crossingCandidate) {
        continue;
      }
      const candidate = createLeaderLabel(text, anchor, angleRad, distance);
      if (isAllowed(candidate.label.center) && space.doesLabelFit(addClearance(candidate.label))) {
        if (!isCrossing) {
          return reserveCandidate(candidate);
        }
        crossingCandidate = candidate;
        maxDistance = distance + MAX_DETOUR;
      }
    }
  }
  return crossingCandidate && reserveCandidate(crossingCandidate);
}
