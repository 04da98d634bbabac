import { decimatePath } from '../geometry/decimate-path';
import type { Position } from '../geometry/geometry-types';
import { roundDecimal } from '../round-decimal';

/** Vertices closer than this many plan units (0.07 mm on paper) are drawn as one. */
const MIN_VERTEX_SPACING = 0.2;

export function roundUnits(value: number): number {
  return roundDecimal(value, 2);
}

function formatPosition(position: Position): string {
  return `${roundUnits(position[0])} ${roundUnits(position[1])}`;
}

export function createLineData(positions: readonly Position[], isClosed: boolean): string {
  const keptPositions = decimatePath(positions, MIN_VERTEX_SPACING);
  // A closed subpath of one vertex is drawn as a dot, so a tiny shape stays visible.
  const ending = isClosed || keptPositions.length === 1 ? 'Z' : '';
  return `M${keptPositions.map(formatPosition).join('L')}${ending}`;
}

export function createRectangleData(x: number, y: number, width: number, height: number): string {
  return `M${formatPosition([x, y])}h${roundUnits(width)}v${roundUnits(height)}H${roundUnits(x)}Z`;
}

export function createCircleData([x, y]: Position, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPosition([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
