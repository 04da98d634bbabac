import type { Position } from '../geometry/geometry-types';
import { computeAngleRad } from '../geometry/planar';
import { estimateTextWidth } from './text-metrics';

export interface Label {
  text: string;
  center: Position;
  fontSize: number;
  /** Clockwise. */
  rotationDeg?: number;
  mayCoverLines?: boolean;
}

/** A longer name would rarely fit on a plan. */
export const MAX_LABEL_LENGTH = 30;
/** The clearance between a label and its corner or side, in plan units. */
export const LABEL_GAP = 3.5;

export function movePosition(position: Position, angleRad: number, distance: number): Position {
  return [position[0] + Math.cos(angleRad) * distance, position[1] + Math.sin(angleRad) * distance];
}

/** The rotation, within ±90°, of text that runs along a side. */
export function computeUprightRotationDeg(from: Position, to: Position): number {
  return (((computeAngleRad(from, to) * 180) / Math.PI + 270) % 180) - 90;
}

export function createLabelBeside(
  { text, fontSize }: Pick<Label, 'text' | 'fontSize'>,
  position: Position,
  angleRad: number,
  gap: number,
): Label {
  const halfExtent =
    (Math.abs(Math.cos(angleRad)) * (estimateTextWidth(text, fontSize) + fontSize / 2) +
      Math.abs(Math.sin(angleRad)) * fontSize) /
    2;
  return { text, fontSize, center: movePosition(position, angleRad, gap + halfExtent) };
}
