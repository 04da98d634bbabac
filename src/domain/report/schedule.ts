import { computeTotalArea, type TotalArea } from '../geometry/compute-total-area';
import { groupByLot, type LotGroup } from '../project/lots';
import type { Shape } from '../shape/shape';

export interface ScheduleRow {
  /** The shape's number in the report. */
  number: number;
  shape: Shape;
  areaM2: number;
}

export interface ScheduleGroup extends LotGroup<ScheduleRow> {
  total: TotalArea;
}

/** The areas of a project by lot. Every total is a union. */
export interface Schedule {
  groups: ScheduleGroup[];
  hasLots: boolean;
  total: TotalArea;
}

function computeRowsTotal(rows: readonly ScheduleRow[]): TotalArea {
  return computeTotalArea(rows.flatMap(({ shape }) => shape.outline ?? []));
}

function isParcelOrInLot({ parcel, item, areaM2 }: Shape): boolean {
  return parcel !== null || (item?.lot !== undefined && areaM2 !== null);
}

/** Drawings usually lie on the parcels, so one counts only in a lot or when nothing else does. */
export function createSchedule(shapes: readonly Shape[]): Schedule {
  const hasParcelsOrLots = shapes.some(isParcelOrInLot);
  const rows = shapes.flatMap((shape, index) => {
    const { areaM2 } = shape;
    const isCounted = isParcelOrInLot(shape) || !hasParcelsOrLots;
    return isCounted && areaM2 !== null ? [{ number: index + 1, shape, areaM2 }] : [];
  });
  const groups = groupByLot(rows, ({ shape }) => shape.item?.lot).map((group) => ({
    ...group,
    total: computeRowsTotal(group.items),
  }));
  return {
    groups,
    hasLots: groups.some(({ lot }) => lot !== null),
    total: groups.length === 1 ? groups[0].total : computeRowsTotal(rows),
  };
}
