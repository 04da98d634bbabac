import type { SearchQuery, Street, StreetResult } from '@/domain/api/search-endpoints';
import { groupBy } from '@/domain/collections';
import {
  computeBoundingBox,
  computePointsBoundingBox,
  doBoundingBoxesIntersect,
  expandBoundingBox,
  getBoundingBoxCenter,
} from '@/domain/geometry/bounding-box';
import type { LatLon, Position } from '@/domain/geometry/geometry-types';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import type { Dependencies } from '../dependencies';
import { MAX_STREET_DATA_ZOOM, type StreetSource } from '../streets/street-source';
import type { Requester } from '../upstream/requester';
import { createStreetNameMatcher, type NameMatch } from './match-street-name';
import { findNearestPathPoint } from './nearest-path-point';
import { listStreetAreas, type StreetArea } from './street-areas';

type StreetMatch = Street & NameMatch;
type Path = Position[];

interface AreaResult {
  area: StreetArea;
  matches: StreetMatch[];
}

const SEARCH_RADIUS_M = 3000;
/** It has all but the smallest streets, in a quarter of the tiles. */
const OVERVIEW_ZOOM = MAX_STREET_DATA_ZOOM - 1;
const MAX_DETAILED_AREA_COUNT = 2;
/** Pieces of one name that are further apart are different streets. */
const MAX_STREET_GAP_M = 250;
const MAX_STREET_COUNT = 8;

function groupAdjacentPaths(paths: Path[]): Path[][] {
  return paths.reduce<Path[][]>((groups, path) => {
    const box = expandBoundingBox(computeBoundingBox(path), MAX_STREET_GAP_M);
    const adjacentGroups = groups.filter((group) =>
      doBoundingBoxesIntersect(box, computeBoundingBox(group.flat())),
    );
    const otherGroups = groups.filter((group) => !adjacentGroups.includes(group));
    return [...otherGroups, [path, ...adjacentGroups.flat()]];
  }, []);
}

/** A full postcode lies beside its houses. Otherwise the middle of the street is shown. */
function locateStreet(paths: Path[], { center, locality }: StreetArea): LatLon {
  const isFullPostcode = locality?.kind === 'postcode' && locality.name.includes(' ');
  const target = isFullPostcode ? center : getBoundingBoxCenter(computeBoundingBox(paths.flat()));
  return findNearestPathPoint(paths, target);
}

/** Best match first. */
async function findStreetsInArea(
  streetSource: StreetSource,
  area: StreetArea,
  zoom: number,
): Promise<StreetMatch[]> {
  const matchName = createStreetNameMatcher(area.phrases);
  const roads = await streetSource.findFeatures(
    'roads',
    expandBoundingBox(computePointsBoundingBox([area.center]), SEARCH_RADIUS_M),
    zoom,
    ({ kind, name }) => kind !== 'rail' && name !== undefined && matchName(name) !== null,
  );
  const matches = [...groupBy(roads, ({ name = '' }) => name)].flatMap(([name, pieces]) => {
    const paths = pieces.flatMap((piece) => piece.paths);
    const match = matchName(name);
    return match && (match.isWholeName || !area.needsWholeName)
      ? groupAdjacentPaths(paths).map((group) => ({ name, ...match, ...locateStreet(group, area) }))
      : [];
  });
  matches.sort(
    (first, second) =>
      first.rank - second.rank ||
      computeHaversineDistanceM(first, area.center) -
        computeHaversineDistanceM(second, area.center),
  );
  // In "Dulwich Road, Herne Hill" the district is also the name of a street.
  return matches.filter(({ isWholeName, rank }) => !isWholeName || rank === matches[0].rank);
}

/** The first area that has the whole name, or else the first that has any match. */
async function findBestArea(
  streetSource: StreetSource,
  areas: StreetArea[],
  detailedAreaCount: number,
): Promise<AreaResult | undefined> {
  const attempts = [
    ...areas.map((area) => ({ area, zoom: OVERVIEW_ZOOM })),
    ...areas.slice(0, detailedAreaCount).map((area) => ({ area, zoom: MAX_STREET_DATA_ZOOM })),
  ];
  const results: AreaResult[] = [];
  for (const { area, zoom } of attempts) {
    const matches = await findStreetsInArea(streetSource, area, zoom);
    if (matches[0]?.rank === 0) {
      return { area, matches };
    }
    results.push({ area, matches });
  }
  return results.find(({ matches }) => matches.length > 0);
}

/** Finds a street near the postcode or locality in the text, or near the map centre. */
export async function searchStreets(
  { streetSource, localitySource }: Pick<Dependencies, 'streetSource' | 'localitySource'>,
  query: SearchQuery,
  requester?: Requester,
): Promise<StreetResult> {
  const { text, countryCode } = query;
  const areas = await listStreetAreas(localitySource, query, requester);
  // The name of a town is not worth the detailed tiles.
  const [locality] = await localitySource.searchLocalities(text, countryCode, requester);
  const detailedAreaCount = locality?.kind === 'settlement' ? 0 : MAX_DETAILED_AREA_COUNT;
  const result = await findBestArea(streetSource, areas, detailedAreaCount);
  if (!result) {
    return { streets: [], isNearMapCenter: false };
  }
  const streets = await Promise.all(
    result.matches.slice(0, MAX_STREET_COUNT).map(async ({ name, lat, lon }) => {
      const nearestLocality = await localitySource.findNearestLocality({ lat, lon }, countryCode);
      return { name, lat, lon, locality: nearestLocality?.name };
    }),
  );
  return { streets, isNearMapCenter: result.area.locality === null };
}
