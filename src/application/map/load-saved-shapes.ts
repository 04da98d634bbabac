import { doBoundingBoxesIntersect, getBoundingBoxCenter } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { createScreenProjection, getViewportBounds, type Viewport } from '@/domain/map/viewport';
import { getParcelKey } from '@/domain/parcel/parcel';
import type { Drawing, ProjectParcel } from '@/domain/project/entities';
import { yieldToEventLoop } from '../core/yield-to-event-loop';
import type { Services } from '../services';

type ShapeRepositories = Pick<Services, 'projects' | 'savedParcels' | 'drawings'>;

export interface SavedShapes {
  /** A parcel that is in several projects is listed once. */
  parcels: ProjectParcel[];
  drawings: Drawing[];
  /** True when the view has too many shapes, so that the outermost projects were left out. */
  isPartial: boolean;
}

/** Below this zoom a field is a few pixels wide. */
const MIN_ZOOM = 12;
/** No further project is loaded after this many shapes, each of which is two native views. */
const MAX_SHAPE_COUNT = 200;

/** The projects that reach into the view, nearest to its centre first. */
async function listProjectIdsInView(
  { projects }: ShapeRepositories,
  viewport: Viewport,
): Promise<string[]> {
  const bounds = getViewportBounds(viewport);
  const projectToScreen = createScreenProjection(viewport);
  return (await projects.listProjects())
    .flatMap(({ id, boundingBox }) => {
      if (!boundingBox || !doBoundingBoxesIntersect(boundingBox, bounds)) {
        return [];
      }
      const { x, y } = projectToScreen(getBoundingBoxCenter(boundingBox));
      return { id, distancePx: Math.hypot(x - viewport.width / 2, y - viewport.height / 2) };
    })
    .sort((first, second) => first.distancePx - second.distancePx)
    .map(({ id }) => id);
}

async function loadItemsInBounds<Item>(
  records: readonly { id: string; boundingBox: BoundingBox }[],
  bounds: BoundingBox,
  loadItem: (itemId: string) => Promise<Item | null>,
): Promise<Item[]> {
  const items = await Promise.all(
    records
      .filter(({ boundingBox }) => doBoundingBoxesIntersect(boundingBox, bounds))
      .map(({ id }) => loadItem(id)),
  );
  return items.filter((item) => item !== null);
}

/**
 * The saved parcels and drawings in view, loaded one project at a time so that the map stays
 * responsive. The items of `focusedProjectId` come first, and are loaded at every zoom.
 */
export async function loadSavedShapes(
  repositories: ShapeRepositories,
  viewport: Viewport,
  focusedProjectId?: string,
): Promise<SavedShapes> {
  const { projects, savedParcels, drawings } = repositories;
  const bounds = getViewportBounds(viewport);
  const projectIds = new Set([
    ...(focusedProjectId === undefined ? [] : [focusedProjectId]),
    ...(viewport.zoom < MIN_ZOOM ? [] : await listProjectIdsInView(repositories, viewport)),
  ]);

  const shapes: SavedShapes = { parcels: [], drawings: [], isPartial: false };
  for (const projectId of projectIds) {
    if (shapes.parcels.length + shapes.drawings.length >= MAX_SHAPE_COUNT) {
      return { ...shapes, isPartial: true };
    }
    const listing = await projects.loadProjectListing(projectId);
    if (listing) {
      const loadedKeys = new Set(shapes.parcels.map(getParcelKey));
      const records = listing.parcels.filter(
        ({ summary }) => !loadedKeys.has(getParcelKey(summary)),
      );
      shapes.parcels.push(...(await loadItemsInBounds(records, bounds, savedParcels.getParcel)));
      shapes.drawings.push(
        ...(await loadItemsInBounds(listing.drawings, bounds, drawings.getDrawing)),
      );
    }
    await yieldToEventLoop();
  }
  return shapes;
}
