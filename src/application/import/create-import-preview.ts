import { selectGrid, type Grid } from '@/domain/geodesy/grids';
import {
  computePointsBoundingBox,
  expandBoundingBox,
  mergeBoundingBoxes,
} from '@/domain/geometry/bounding-box';
import type { BoundingBox, LatLon, Outline } from '@/domain/geometry/geometry-types';
import type { DrawingGeometry } from '@/domain/drawing/measure-drawing';
import { createImportDrafts, findShapeGrid } from '@/domain/import/create-import-drafts';
import { findPositionWarning, type PositionWarning } from '@/domain/import/find-position-warning';
import type { FileReading, ImportedShape } from '@/domain/import/imported-shape';
import { mayBeSiteGrid } from '@/domain/import/may-be-site-grid';
import type { ParsedFile } from '@/domain/import/parse-import-file';
import {
  listFileReadings,
  usesCountryGrids,
  type ReadingOptions,
} from '@/domain/import/read-import-file';
import { LIMITS } from '@/domain/limits';
import type { Drawing, ItemDraft } from '@/domain/project/entities';
import type { ReportProgress } from '@/domain/shape/load-shapes';
import {
  computeToleranceDeg,
  simplifyDrawing,
  simplifyOutline,
} from '@/domain/shape/simplify-shapes';
import { mapInSteps, runStepsWithProgress } from '@/domain/steps';
import { scaleProgress } from '../core/progress';
import type { Services } from '../services';

export interface ImportChoices extends ReadingOptions {
  /** Null selects the zone of the map centre. */
  grid: Grid | null;
  /** Null until the user has answered the question about an ambiguous file. */
  readingIndex: number | null;
  pointListType: ImportedShape['geometryType'];
}

interface PreviewRequest {
  projectId: string;
  fileName: string;
  parsedFile: ParsedFile;
  choices: ImportChoices;
  mapCenter: LatLon;
}

/** The drafts and the saved parcels around them, with only as many vertices as a plan resolves. */
interface PreviewPlan {
  drawings: DrawingGeometry[];
  parcels: Outline[];
}

export interface ImportResult {
  readingIndex: number;
  drafts: ItemDraft<Drawing>[];
  plan: PreviewPlan;
  positionWarning: PositionWarning | null;
  /** Only the user can tell whether the file is in the national grid or in a local site grid. */
  needsGridConfirmation: boolean;
}

export interface ImportPreview {
  readings: FileReading[];
  /** The grid in which the first shape is read; null for degrees. */
  grid: Grid | null;
  /** Null while an ambiguous file has no answer. */
  result: ImportResult | null;
}

interface PreviewServices extends Pick<Services, 'readGridFile'> {
  projects: Pick<Services['projects'], 'listItemBoundingBoxes'>;
  savedParcels: Pick<Services['savedParcels'], 'listInBoundingBox'>;
}

const NEARBY_DISTANCE_M = 50;
/** The number of distinguishable positions across the plan. */
const PLAN_RESOLUTION = 200;
/** The progress at which the file has been read and its conversion starts. */
const READ_FRACTION = 0.5;

async function createPreviewPlan(
  { savedParcels }: PreviewServices,
  drafts: readonly ItemDraft<Drawing>[],
  boundingBox: BoundingBox,
  reportProgress: ReportProgress,
): Promise<PreviewPlan> {
  const toleranceDeg = computeToleranceDeg(boundingBox, PLAN_RESOLUTION);
  const simplification = mapInSteps(drafts, (draft) => simplifyDrawing(draft, toleranceDeg), 1);
  const items = await savedParcels.listInBoundingBox(
    expandBoundingBox(boundingBox, NEARBY_DISTANCE_M),
  );
  return {
    drawings: await runStepsWithProgress(simplification, reportProgress),
    parcels: items
      .slice(0, LIMITS.parcelsPerProject)
      .map(({ snapshot }) => simplifyOutline(snapshot, toleranceDeg)),
  };
}

/** The drawings that a parsed file would become with the user's choices. */
export async function createImportPreview(
  services: PreviewServices,
  { projectId, fileName, parsedFile, choices, mapCenter }: PreviewRequest,
  reportProgress: ReportProgress,
): Promise<ImportPreview> {
  const { countryCode, pointListType } = choices;
  const readings = await runStepsWithProgress(
    listFileReadings(parsedFile, choices),
    scaleProgress(reportProgress, 0, READ_FRACTION),
  );
  const readingIndex = choices.readingIndex ?? 0;
  const { shapes, isDefault } = readings[readingIndex];
  const preferredGrid = choices.grid ?? selectGrid(countryCode, mapCenter);
  const grid = findShapeGrid(shapes[0], preferredGrid) ?? null;
  if (choices.readingIndex === null && readings.length > 1 && !isDefault) {
    return { readings, grid, result: null };
  }

  const drafts = await createImportDrafts(
    shapes,
    { defaultName: fileName.replace(/\.\w+$/, ''), preferredGrid, pointListType },
    services.readGridFile,
    scaleProgress(reportProgress, READ_FRACTION, 1),
  );
  const reportCompletion = scaleProgress(reportProgress, 1, 1);
  const draftBoxes = await runStepsWithProgress(
    mapInSteps(drafts, ({ points }) => computePointsBoundingBox(points), 1),
    reportCompletion,
  );
  const plan = await createPreviewPlan(
    services,
    drafts,
    mergeBoundingBoxes(draftBoxes),
    reportCompletion,
  );
  const itemBoxes = await services.projects.listItemBoundingBoxes(projectId);
  const positionWarning = findPositionWarning(draftBoxes, itemBoxes);
  const needsGridConfirmation =
    usesCountryGrids(parsedFile, choices.layerNames) &&
    mayBeSiteGrid(shapes, draftBoxes, itemBoxes);
  return {
    readings,
    grid,
    result: { readingIndex, drafts, plan, positionWarning, needsGridConfirmation },
  };
}
