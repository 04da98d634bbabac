import { COUNTRY_CODES } from '@/domain/country/country-code';
import { applyFallback, hasErrorCode } from '@/domain/errors/app-error';
import { isInBoundingBox } from '@/domain/geometry/bounding-box';
import {
  DETAIL_CONTEXT_ZOOM,
  type ContextLayer,
  type ContextTile,
} from '@/domain/plan/context-tile';
import { findRegions } from '@/domain/tiles/regions';
import type { Tile } from '@/domain/tiles/tile-layers';
import type { Cadastre } from '../cadastre/cadastre';
import { getTileBoundingBox } from '../raster/tile-math';
import type { ServerContext } from '../server-context';
import type { RoadKind, StreetSource } from '../streets/street-source';
import type { Requester } from '../upstream/requester';
import { ContextCells } from './context-cells';

export interface ContextSources extends Pick<ServerContext, 'clock'> {
  cadastre: Pick<Cadastre, 'findLinesInBox'>;
  streetSource: StreetSource;
}

const ROAD_LAYERS: Record<RoadKind, ContextLayer> = {
  motorway: 'majorRoads',
  primary: 'majorRoads',
  secondary: 'majorRoads',
  minor: 'minorRoads',
  service: 'serviceRoads',
  track: 'tracks',
  path: 'tracks',
  rail: 'railways',
};
const DETAIL_ROAD_KINDS: RoadKind[] = ['service', 'track', 'path'];

/** Resolves to the localities of the tile, or to null outside the street data's coverage. */
async function addStreets(
  { streetSource }: ContextSources,
  tile: Tile,
  cells: ContextCells,
): Promise<ContextTile['localities'] | null> {
  if (!(await streetSource.loadTile(tile)).isCovered) {
    return null;
  }
  const box = getTileBoundingBox(tile);
  const isDetailed = tile.z === DETAIL_CONTEXT_ZOOM;
  // The street data has country lanes only from one zoom above that of a location map.
  const zoom = isDetailed ? tile.z : tile.z + 1;
  const [roads, waterAreas, waterways, localities, buildings] = await Promise.all([
    streetSource.findFeatures('roads', box, zoom),
    streetSource.findFeatures('waterAreas', box, zoom),
    streetSource.findFeatures('waterways', box, zoom),
    streetSource.findFeatures('localities', box, zoom),
    isDetailed ? streetSource.findFeatures('buildings', box, zoom) : [],
  ]);
  waterAreas.forEach(({ paths }) => cells.addArea('waterAreas', paths));
  buildings.forEach(({ paths }) => cells.addArea('buildings', paths));
  waterways.forEach(({ paths }) => cells.addLines('waterways', paths));
  for (const { kind, name, ref, paths } of roads.filter(
    (road) => isDetailed || !DETAIL_ROAD_KINDS.includes(road.kind),
  )) {
    cells.addLines(ROAD_LAYERS[kind], paths);
    const label = name ?? ref;
    if (isDetailed && label && kind !== 'rail') {
      cells.addRoadName(label, paths);
    }
  }
  return localities
    .filter(({ kind, paths }) => kind !== 'country' && isInBoundingBox(paths[0][0], box))
    .sort((first, second) => first.rank - second.rank)
    .map(({ name, paths }) => ({ name, position: cells.projectPosition(paths[0][0]) }));
}

/** Resolves to the ids of the sources that supplied lines. */
async function addParcelLines(
  { cadastre }: ContextSources,
  tile: Tile,
  cells: ContextCells,
  requester: Requester,
): Promise<string[]> {
  const box = getTileBoundingBox(tile);
  const regions = findRegions(box);
  const results = await Promise.all(
    COUNTRY_CODES.filter((countryCode) => regions.includes(countryCode)).map((countryCode) =>
      cadastre.findLinesInBox(countryCode, box, requester).catch((error: unknown) => {
        if (hasErrorCode(error, 'region-not-covered', 'outside-grid')) {
          return { lines: [], sourceIds: [] };
        }
        throw error;
      }),
    ),
  );
  cells.addLines(
    'parcelLines',
    results.flatMap(({ lines }) => lines),
  );
  return results.flatMap(({ sourceIds }) => sourceIds);
}

/** When one source fails, the tile has the other's content and is marked as incomplete. */
export async function buildContextTile(
  sources: ContextSources,
  tile: Tile,
  requester: Requester,
): Promise<ContextTile> {
  const cells = new ContextCells(tile);
  const [localities, sourceIds] = await Promise.all([
    applyFallback(addStreets(sources, tile, cells), null),
    tile.z === DETAIL_CONTEXT_ZOOM
      ? applyFallback(addParcelLines(sources, tile, cells, requester), null)
      : [],
  ]);
  return {
    cells: cells.listCells(),
    localities: localities ?? [],
    sourceIds: sourceIds ?? [],
    isComplete: localities !== null && sourceIds !== null,
    fetchedAt: sources.clock.now(),
  };
}
