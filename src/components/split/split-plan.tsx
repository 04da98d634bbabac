import type { ReactElement } from 'react';
import type { Side } from '@/domain/geometry/boundary';
import type { Shape } from '@/domain/map/shape';
import type { SplitPart } from '@/domain/split/split-boundary';
import { PlanView } from '../plan/plan-view';

interface SplitPlanProps {
  shape: Shape;
  side: Side;
  /** Without them, the plan shows the undivided shape. */
  parts?: SplitPart[];
}

export function SplitPlan({ shape, side, parts }: SplitPlanProps): ReactElement {
  if (parts) {
    const drawings = parts.map((part) => ({ ...part, closed: true, isHighlighted: part.isCutOff }));
    return <PlanView hasCornerLabels drawings={drawings} highlightedSide={side} />;
  }
  return shape.parcel ? (
    <PlanView hasCornerLabels parcels={[shape.parcel]} highlightedSide={side} />
  ) : (
    <PlanView hasCornerLabels drawings={[shape.drawing]} highlightedSide={side} />
  );
}
