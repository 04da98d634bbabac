import type { Position } from '../geometry/geometry-types';
import { roundDecimal } from '../round-decimal';

export function roundUnits(value: number): number {
  return roundDecimal(value, 2);
}

function formatPosition(position: Position): string {
  return `${roundUnits(position[0])} ${roundUnits(position[1])}`;
}

export function createLineData(positions: readonly Position[]): string {
  return `M${positions.map(formatPosition).join('L')}`;
}

export function createRectangleData(x: number, y: number, width: number, height: number): string {
  return `M${formatPosition([x, y])}h${roundUnits(width)}v${roundUnits(height)}H${roundUnits(x)}Z`;
}

export function createCircleData([x, y]: Position, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${formatPosition([x - radius, y])}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}
