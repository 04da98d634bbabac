import type { ReactElement } from 'react';
import type { Side } from '@/domain/geometry/boundary';
import type { Shape } from '@/domain/shape/shape';
import type { SplitPart } from '@/domain/split/split-boundary';
import { listNewCorners } from '@/domain/split/new-corners';
import { PlanView } from '../plan/plan-view';

interface SplitPlanProps {
  shape: Shape;
  side?: Side;
  parts: readonly SplitPart[];
}

/** With parts, only the new corners and the ends of `side` are labelled, so that their labels fit. */
export function SplitPlan({
  shape: { parcel, drawing },
  side,
  parts,
}: SplitPlanProps): ReactElement {
  const cutDrawings = parts
    .filter((part) => part.isCutOff)
    .map((part) => ({ ...part, closed: true, isHighlighted: true }));
  const sideEnds = side && parts.length > 0 ? [side.from, side.to] : [];
  const labelledPoints = {
    points: [
      ...listNewCorners(parts),
      ...sideEnds.map((corner) => ({ ...corner, name: String(corner.number) })),
    ],
    closed: false,
    connected: false,
    hasCornerLabels: true,
  };
  return (
    <PlanView
      hasCornerLabels={parts.length === 0}
      parcels={parcel ? [parcel] : []}
      drawings={[...(drawing ? [drawing] : []), ...cutDrawings, labelledPoints]}
      highlightedSide={side}
    />
  );
}
