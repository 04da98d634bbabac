import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { CountryCode } from '@/domain/country/country-code';
import { selectGrid, type Grid } from '@/domain/geodesy/grids';
import { computePointsBoundingBox, expandBoundingBox } from '@/domain/geometry/bounding-box';
import { createImportDrafts, findShapeGrid } from '@/domain/import/create-import-drafts';
import { findPositionWarning, type PositionWarning } from '@/domain/import/find-position-warning';
import type { ImportedShape } from '@/domain/import/imported-shape';
import { readImportFile, type FileReading } from '@/domain/import/read-import-file';
import { LIMITS } from '@/domain/limits';
import type { Parcel } from '@/domain/parcel/parcel';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import { useServices } from '../core/use-services';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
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
  positionWarning: PositionWarning | null;
}

const NEARBY_DISTANCE_M = 50;

export function createDefaultChoices(countryCode: CountryCode): ImportChoices {
  return { countryCode, grid: null, readingIndex: null, pointListType: 'points' };
}

/** Null while an ambiguous file has no answer. */
export function selectReadingIndex(readings: FileReading[], choices: ImportChoices): number | null {
  const hasDefault = readings.length === 1 || readings[0].isDefault;
  return choices.readingIndex ?? (hasDefault ? 0 : null);
}

/** The drawings that `file` would become. The previous preview stays while a new one is computed. */
export function useImportPreview(
  projectId: string,
  { id, fileName, bytes }: ImportFile,
  choices: ImportChoices,
): UseQueryResult<ImportPreview> {
  const { projects, readGridFile, savedParcels } = useServices();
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
    // Reading blocks the JavaScript thread, so the busy state must be on screen before it starts.
    await yieldToEventLoop();
    const readings = readImportFile(bytes, countryCode);
    const readingIndex = selectReadingIndex(readings, choices);
    const preferredGrid = choices.grid ?? selectGrid(countryCode, center);
    const grid = findShapeGrid(readings[readingIndex ?? 0].shapes[0], preferredGrid) ?? null;
    if (readingIndex === null) {
      return {
        readings,
        reading: null,
        grid,
        drafts: [],
        nearbyParcels: [],
        positionWarning: null,
      };
    }
    const reading = readings[readingIndex];
    const options = { defaultName: fileName.replace(/\.\w+$/, ''), preferredGrid, pointListType };
    const drafts = await createImportDrafts(reading.shapes, options, readGridFile);
    return {
      readings,
      reading,
      grid,
      drafts,
      nearbyParcels: await listNearbyParcels(drafts),
      positionWarning: findPositionWarning(drafts, await projects.listItemBoundingBoxes(projectId)),
    };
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
