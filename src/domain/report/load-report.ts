import { compareWithBoundary } from '../comparison/compare-with-boundary';
import {
  loadGridConverter,
  type GridConverter,
  type ReadGridFile,
} from '../geodesy/grid-converter';
import type { Grid } from '../geodesy/grids';
import { getParcelKey } from '../parcel/parcel';
import { groupByLot } from '../project/lots';
import { loadShapes, type ReportProgress } from '../shape/load-shapes';
import type { Shape } from '../shape/shape';
import type { Report, ReportComparison, ReportContent, ReportContext, ReportPhoto } from './report';
import { createSchedule } from './schedule';

async function loadConverters(
  shapes: readonly Shape[],
  readGridFile: ReadGridFile,
): Promise<Report['converters']> {
  const converters = new Map<Grid, GridConverter>();
  for (const { countryCode, grid } of shapes) {
    if (countryCode && grid && !converters.has(grid)) {
      converters.set(grid, await loadGridConverter(countryCode, grid.epsgCode, readGridFile));
    }
  }
  return converters;
}

/** A comparison with a parcel that is not among `shapes` is left out. */
function listComparedPairs(
  shapes: readonly Shape[],
): Pick<ReportComparison, 'drawing' | 'parcel'>[] {
  const parcels = shapes.filter((shape) => shape.parcel !== null);
  const drawings = shapes.filter((shape) => shape.drawing !== null);
  const parcelsByKey = new Map(parcels.map((shape) => [getParcelKey(shape.parcel), shape]));
  return drawings.flatMap((drawing) =>
    (drawing.drawing.comparedParcels ?? []).flatMap((reference) => {
      const parcel = parcelsByKey.get(getParcelKey(reference));
      return parcel ? [{ drawing, parcel }] : [];
    }),
  );
}

export async function loadReport(
  content: ReportContent<ReportPhoto> & Pick<Report, 'createdAt'>,
  { t }: ReportContext,
  readGridFile: ReadGridFile,
  reportProgress?: ReportProgress,
): Promise<Report> {
  // Project Detail numbers the parcels in the same order.
  const parcels = groupByLot(content.parcels, ({ lot }) => lot).flatMap(({ items }) => items);
  const shapes = await loadShapes({ ...content, parcels }, t, readGridFile, reportProgress);
  const comparisons: ReportComparison[] = [];
  for (const { drawing, parcel } of listComparedPairs(shapes)) {
    comparisons.push({
      drawing,
      parcel,
      ...(await compareWithBoundary(drawing.drawing, parcel.parcel, readGridFile)),
    });
    await reportProgress?.(1);
  }
  const converters = await loadConverters(shapes, readGridFile);
  const schedule = createSchedule(shapes);
  await reportProgress?.(1);
  return { ...content, shapes, converters, schedule, comparisons };
}
