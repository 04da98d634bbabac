import type { Position } from '@/domain/geometry/geometry-types';
import { isSamePosition } from '@/domain/geometry/positions';

/** Moves each line of `remainingLines` that continues `line` onto its end. */
function extendLine(line: Position[], remainingLines: Position[][]): Position[] {
  const end = line[line.length - 1];
  const nextIndex = remainingLines.findIndex(
    (other) => isSamePosition(other[0], end) || isSamePosition(other[other.length - 1], end),
  );
  if (nextIndex === -1) {
    return line;
  }
  const [next] = remainingLines.splice(nextIndex, 1);
  const continuation = isSamePosition(next[0], end) ? next : [...next].reverse();
  return extendLine([...line, ...continuation.slice(1)], remainingLines);
}

/** Joins lines that share an end. The data splits a street wherever one of its attributes changes. */
export function joinLines(lines: Position[][]): Position[][] {
  const remainingLines = [...lines];
  const joinedLines: Position[][] = [];
  for (let line = remainingLines.pop(); line; line = remainingLines.pop()) {
    joinedLines.push(extendLine([...extendLine(line, remainingLines)].reverse(), remainingLines));
  }
  return joinedLines;
}
