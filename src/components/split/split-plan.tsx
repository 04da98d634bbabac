import type { ReactElement } from 'react';
import type { Side } from '@/domain/geometry/boundary';
import type { Shape } from '@/domain/map/shape';
import type { SplitPart } from '@/domain/split/split-boundary';
import { listNewCorners } from '@/domain/split/new-corners';
import { PlanView } from '../plan/plan-view';

interface SplitPlanProps {
  shape: Shape;
  side?: Side;
  parts: readonly SplitPart[];
}

/** The undivided shape with its corner numbers, the area that is cut off, and the lettered new corners. */
export function SplitPlan({
  shape: { parcel, drawing },
  side,
  parts,
}: SplitPlanProps): ReactElement {
  const cutDrawings = parts
    .filter((part) => part.isCutOff)
    .map((part) => ({ ...part, closed: true, isHighlighted: true, hasCornerLabels: false }));
  const newCorners = { points: listNewCorners(parts), closed: false, connected: false };
  return (
    <PlanView
      hasCornerLabels
      parcels={parcel ? [parcel] : []}
      drawings={[...(drawing ? [drawing] : []), ...cutDrawings, newCorners]}
      highlightedSide={side}
    />
  );
}
