import { loadDrawingConverter } from '@/domain/drawing/load-drawing-converter';
import { measureDrawing } from '@/domain/drawing/measure-drawing';
import { computeTotalArea, type TotalArea } from '@/domain/geometry/compute-total-area';
import type { Outline } from '@/domain/geometry/geometry-types';
import { isOutlineSimplified } from '@/domain/parcel/simplified-outline';
import type { LotGroup } from '@/domain/project/lots';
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
  const subtotals: ProjectTotals['subtotals'] = new Map();
  const projectOutlines: ItemOutline[] = [];
  for (const [groupIndex, { lot, items }] of groups.entries()) {
    const outlines: ItemOutline[] = [];
    for (const item of items) {
      await reportProgress(groupIndex / groups.length);
      const outline = await loadOutline(context, item);
      if (outline) {
        outlines.push(outline);
      }
    }
    await yieldToEventLoop();
    subtotals.set(lot?.name, computeTotalArea(outlines));
    projectOutlines.push(...outlines);
  }
  await yieldToEventLoop();
  const [firstSubtotal] = subtotals.values();
  return {
    total: subtotals.size === 1 ? firstSubtotal : computeTotalArea(projectOutlines),
    subtotals,
    hasSimplifiedOutline: projectOutlines.some(({ isSimplified }) => isSimplified),
  };
}
