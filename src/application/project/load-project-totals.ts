import { sumBy } from '@/domain/collections';
import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { computeTotalArea, type TotalArea } from '@/domain/geometry/compute-total-area';
import type { Outline } from '@/domain/geometry/geometry-types';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import type { LotGroup } from '@/domain/project/lots';
import { getItemAreaM2 } from '@/domain/records/area-items';
import type { GeometryRecord } from '@/domain/records/records';
import { createProgressReporter } from '../core/progress';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import type { Services } from '../services';

export interface ProjectTotals {
  total: TotalArea;
  /** By the name of the lot; `undefined` stands for the parcels that are in no lot. */
  subtotals: Map<string | undefined, TotalArea>;
  hasSimplifiedOutline: boolean;
}

type TotalsContext = Pick<Services, 'savedParcels' | 'drawings' | 'readGridFile' | 'clock'>;

interface ItemOutline extends Outline {
  isSimplified: boolean;
}

async function loadOutline(
  { savedParcels, drawings, readGridFile }: TotalsContext,
  { id, type }: GeometryRecord,
): Promise<ItemOutline | null> {
  if (type === 'parcel') {
    const parcel = await savedParcels.getParcel(id);
    return parcel && { ...parcel.snapshot, isSimplified: isOutlineSimplified(parcel.snapshot) };
  }
  const drawing = await drawings.getDrawing(id);
  const outline =
    drawing && measureDrawing(drawing, await loadDrawingConverter(drawing, readGridFile)).outline;
  return outline && { ...outline, isSimplified: false };
}

/** Each figure is the area of a union. Touches are handled between two unions. */
export async function loadProjectTotals(
  context: TotalsContext,
  groups: LotGroup<GeometryRecord>[],
  signal: AbortSignal,
): Promise<ProjectTotals> {
  const reportProgress = createProgressReporter(context.clock, signal);
  const allItems = groups.flatMap(({ items }) => items);
  const outlinesById = new Map<string, ItemOutline | null>();
  for (const item of allItems) {
    await reportProgress(outlinesById.size / allItems.length);
    outlinesById.set(item.id, await loadOutline(context, item));
  }
  const listOutlines = (items: GeometryRecord[]): ItemOutline[] =>
    items.flatMap(({ id }) => outlinesById.get(id) ?? []);

  async function measureUnion(items: GeometryRecord[]): Promise<TotalArea> {
    await yieldToEventLoop();
    return computeTotalArea(listOutlines(items));
  }

  const total = await measureUnion(allItems);
  const subtotals: ProjectTotals['subtotals'] = new Map();
  for (const { lot, items } of groups) {
    if (groups.length === 1) {
      subtotals.set(lot?.name, total);
    } else if (total.hasOverlap) {
      subtotals.set(lot?.name, await measureUnion(items));
    } else {
      // No two items of the project overlap, so the union of a lot equals its sum.
      const areaM2 = sumBy(items, (item) => getItemAreaM2(item) ?? 0);
      subtotals.set(lot?.name, { areaM2, hasOverlap: false });
    }
  }
  return {
    total,
    subtotals,
    hasSimplifiedOutline: listOutlines(allItems).some(({ isSimplified }) => isSimplified),
  };
}
