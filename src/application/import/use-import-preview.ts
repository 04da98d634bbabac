import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CountryCode } from '@/domain/country/country-code';
import { selectGrid, type Grid } from '@/domain/geodesy/grids';
import { computePointsBoundingBox, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { createImportDrafts, findShapeGrid } from '@/domain/import/create-import-drafts';
import type { ImportedShape } from '@/domain/import/imported-shape';
import { readImportFile, type FileReading } from '@/domain/import/read-import-file';
import { LIMITS } from '@/domain/limits';
import type { Parcel } from '@/domain/parcel/parcel';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { useMapOrigin } from '../map/use-map-origin';
import type { ImportFile } from './pick-import-file';

export interface ImportChoices {
  countryCode: CountryCode;
  /** Null selects the zone of the map centre. */
  grid: Grid | null;
  /** Null until the user has answered the question about an ambiguous file. */
  readingIndex: number | null;
  pointListType: ImportedShape['geometryType'];
}

export interface ImportPreview {
  readings: FileReading[];
  /** Null while an ambiguous file has no answer. */
  reading: FileReading | null;
  /** The grid in which the first shape is read; null for degrees. */
  grid: Grid | null;
  drafts: ItemDraft<Drawing>[];
  /** Saved parcels around the drafts, which show the user whether the position is right. */
  nearbyParcels: Parcel[];
}

const NEARBY_DISTANCE_M = 50;

export function createDefaultChoices(countryCode: CountryCode): ImportChoices {
  return { countryCode, grid: null, readingIndex: null, pointListType: 'points' };
}

/** The drawings that `file` would become. The previous preview stays while a new one is computed. */
export function useImportPreview(
  { id, fileName, bytes }: ImportFile,
  choices: ImportChoices,
): UseQueryResult<ImportPreview> {
  const { readGridFile, savedParcels } = useServices();
  const { center } = useMapOrigin();

  async function listNearbyParcels(drafts: ItemDraft<Drawing>[]): Promise<Parcel[]> {
    const boundingBox = computePointsBoundingBox(drafts.flatMap((draft) => draft.points));
    const items = await savedParcels.listInBoundingBox(
      expandBoundingBox(boundingBox, NEARBY_DISTANCE_M),
    );
    return items.slice(0, LIMITS.parcelsPerProject).map((item) => item.snapshot);
  }

  async function createPreview(): Promise<ImportPreview> {
    const { countryCode, pointListType } = choices;
    const readings = readImportFile(bytes, countryCode);
    const readingIndex = readings.length === 1 ? 0 : choices.readingIndex;
    const preferredGrid = choices.grid ?? selectGrid(countryCode, center);
    const grid = findShapeGrid(readings[readingIndex ?? 0].shapes[0], preferredGrid) ?? null;
    if (readingIndex === null) {
      return { readings, reading: null, grid, drafts: [], nearbyParcels: [] };
    }
    const reading = readings[readingIndex];
    const options = { defaultName: fileName.replace(/\.\w+$/, ''), preferredGrid, pointListType };
    const drafts = await createImportDrafts(reading.shapes, options, readGridFile);
    return { readings, reading, grid, drafts, nearbyParcels: await listNearbyParcels(drafts) };
  }

  return useQuery({
    queryKey: ['import-preview', id, choices],
    queryFn: createPreview,
    placeholderData: keepPreviousData,
    // Grids are compared by identity, which structural sharing would not preserve.
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
}
