import { groupByLot, type LotGroup } from '../project/lots';
import type { ProjectListing } from './project-listing';
import type { GeometryRecord } from './records';

export interface ShapeListing extends Pick<ProjectListing, 'parcels' | 'drawings'> {
  project: { id: string };
}

/** Null for a drawing that encloses no area. */
export function getItemAreaM2(item: GeometryRecord): number | null {
  return item.type === 'parcel' ? item.summary.areaM2 : item.areaM2;
}

/** The items that make up a project's total: its parcels, and the closed drawings that are in a lot. */
export function groupAreaItems({ parcels, drawings }: ShapeListing): LotGroup<GeometryRecord>[] {
  const lotDrawings = drawings.filter(({ lot, areaM2 }) => lot && areaM2 !== null);
  return groupByLot<GeometryRecord>([...parcels, ...lotDrawings], ({ lot }) => lot);
}

/** The number of each parcel item by its id, counted from 1 through the lots. */
export function numberParcels(parcels: ShapeListing['parcels']): Record<string, number> {
  const orderedParcels = groupByLot(parcels, ({ lot }) => lot).flatMap(({ items }) => items);
  return Object.fromEntries(orderedParcels.map(({ id }, index) => [id, index + 1]));
}
