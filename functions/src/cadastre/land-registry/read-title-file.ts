import { getGrid } from '@/domain/geodesy/grids';
import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import type { Feature } from '@/domain/formats/feature';
import { streamGmlFeatures } from '@/domain/formats/gml';
import { parseDate } from '../attribute-values';

export const NATIONAL_GRID = getGrid('GB', 27700);

export interface Title {
  inspireId: string;
  dataDate?: string;
  /** In the National Grid. */
  geometry: MultiPolygon;
}

/** `geometry` is null where it is not a polygon with straight sides inside the National Grid. */
export type TitleRecord = Omit<Title, 'geometry'> & { geometry: MultiPolygon | null };

function isInNationalGrid({ coordinates }: MultiPolygon): boolean {
  return coordinates.every((rings) =>
    rings.every((ring) => ring.every((vertex) => isInBoundingBox(vertex, NATIONAL_GRID.bounds))),
  );
}

function readTitle({ properties, geometry, epsgCode }: Feature): TitleRecord {
  const inspireId = properties.INSPIREID ?? '';
  if (!/^\d{1,12}$/.test(inspireId)) {
    throw new Error(`INSPIREID must be a number, got INSPIREID="${inspireId.slice(0, 40)}"`);
  }
  const isSupported = geometry && epsgCode === NATIONAL_GRID.epsgCode && isInNationalGrid(geometry);
  return {
    inspireId,
    dataDate: parseDate(properties.BEGINLIFESPANVERSION),
    geometry: isSupported ? geometry : null,
  };
}

/** Streams the titles of an INSPIRE index polygon file. Rejects at the end of a truncated file. */
export async function* readTitleFile(chunks: AsyncIterable<string>): AsyncGenerator<TitleRecord> {
  for await (const feature of streamGmlFeatures(chunks)) {
    yield readTitle(feature);
  }
}
