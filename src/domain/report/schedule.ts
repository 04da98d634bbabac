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

/** Drawings usually lie on the parcels, so one counts only in a lot or where there is no parcel. */
export function createSchedule(shapes: readonly Shape[]): Schedule {
  const hasParcels = shapes.some((shape) => shape.parcel);
  const rows = shapes.flatMap((shape, index) => {
    const { areaM2, parcel, item } = shape;
    const isCounted = parcel !== null || item?.lot !== undefined || !hasParcels;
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
