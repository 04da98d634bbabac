import { computeDirectionDeg } from './angles';
import { measureOffsetM, subtractOffsets, type Offset } from './local-plane';

/** Half a period less than 4 s, so that a 1 Hz stream always fills the window with five fixes. */
const MIN_WINDOW_MS = 3500;
const MIN_STRAIGHTNESS = 0.8;

export interface FixProgress {
  distanceM: number;
  directionDeg: number;
  /** The fixes advance along a line, which scatter does not. */
  isStraight: boolean;
}

/** The fixes of the last four seconds. */
export class FixWindow {
  private readonly entries: { timestampMs: number; position: Offset }[] = [];

  /** Adds a fix and returns the movement from the oldest fix in the window to it. */
  addFix(timestampMs: number, position: Offset): FixProgress {
    const { entries } = this;
    entries.push({ timestampMs, position });
    while (entries.length > 1 && timestampMs - entries[1].timestampMs >= MIN_WINDOW_MS) {
      entries.shift();
    }

    let pathM = 0;
    for (let index = 1; index < entries.length; index++) {
      pathM += measureOffsetM(
        subtractOffsets(entries[index].position, entries[index - 1].position),
      );
    }
    const displacement = subtractOffsets(position, entries[0].position);
    const distanceM = measureOffsetM(displacement);
    return {
      distanceM,
      directionDeg: computeDirectionDeg(displacement),
      isStraight: entries.length > 2 && distanceM >= MIN_STRAIGHTNESS * pathM,
    };
  }
}
