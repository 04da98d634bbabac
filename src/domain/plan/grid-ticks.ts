import { applyToPoint } from 'transformation-matrix';
import type { Position } from '../geometry/geometry-types';
import { interpolatePosition } from '../geometry/segment-projection';
import { selectRoundValue } from './draw-marginalia';
import { movePosition, type Label } from './label-geometry';
import type { PlanFrame } from './plan-frame';

interface GridTick {
  line: Position[];
  /** Present on the top and left edges. */
  label?: Label;
}

interface FrameEdge {
  from: Position;
  to: Position;
  inwardRad: number;
  /** 0 for eastings, 1 for northings. */
  axisIndex: 0 | 1;
  hasLabels: boolean;
}

const TICK_LENGTH = 4;
const MAX_TICK_SPACING = 190;

function listEdges({ width, height }: PlanFrame): FrameEdge[] {
  return [
    { from: [0, 0], to: [width, 0], inwardRad: Math.PI / 2, axisIndex: 0, hasLabels: true },
    { from: [0, 0], to: [0, height], inwardRad: 0, axisIndex: 1, hasLabels: true },
    {
      from: [0, height],
      to: [width, height],
      inwardRad: -Math.PI / 2,
      axisIndex: 0,
      hasLabels: false,
    },
    { from: [width, 0], to: [width, height], inwardRad: Math.PI, axisIndex: 1, hasLabels: false },
  ];
}

/** Marks where round eastings and northings meet the edges. Empty without a national grid. */
export function listGridTicks(frame: PlanFrame, fontSize: number): GridTick[] {
  const { planToGrid, metresPerUnit } = frame;
  if (!planToGrid) {
    return [];
  }
  const intervalM = Math.max(selectRoundValue(MAX_TICK_SPACING * metresPerUnit), 1);
  return listEdges(frame).flatMap(({ from, to, inwardRad, axisIndex, hasLabels }) => {
    const [fromM, toM] = [from, to].map(
      (position) => applyToPoint(planToGrid, position)[axisIndex],
    );
    const firstM = Math.ceil(Math.min(fromM, toM) / intervalM) * intervalM;
    const ticks: GridTick[] = [];
    for (let valueM = firstM; valueM < Math.max(fromM, toM); valueM += intervalM) {
      const position = interpolatePosition(from, to, (valueM - fromM) / (toM - fromM));
      const label = {
        // S-JTSK coordinates are negative, and are written without their sign.
        text: String(Math.abs(valueM)),
        fontSize,
        center: movePosition(position, inwardRad, TICK_LENGTH + 0.7 * fontSize),
        rotationDeg: -90 * axisIndex,
      };
      ticks.push({
        line: [position, movePosition(position, inwardRad, TICK_LENGTH)],
        label: hasLabels ? label : undefined,
      });
    }
    return ticks;
  });
}
