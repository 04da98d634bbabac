import { AppError } from '@/domain/errors/app-error';
import { computeBoundingBox, doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import { unitePolygons } from '@/domain/geometry/clip-polygons';
import type { BoundingBox, Position, Ring } from '@/domain/geometry/geometry-types';
import { computeSignedArea } from '@/domain/geometry/planar';
import { toLonLatPosition } from '@/domain/geometry/positions';
import {
  EQUATOR_LENGTH_M,
  projectToWorld,
  unprojectFromWorld,
} from '@/domain/geometry/web-mercator';
import { listCoveringTiles } from './plane-boxes';
import type {
  StreetAttributes,
  StreetFeature,
  StreetLayer,
  StreetSource,
  StreetTile,
} from './street-source';

interface FeatureQuery<Layer extends StreetLayer> {
  layer: Layer;
  box: BoundingBox;
  zoom: number;
  isIncluded(attributes: StreetAttributes[Layer]): boolean;
}

/** A street search of 6 × 6 km in northern Norway. */
const MAX_TILE_COUNT = 300;

function projectBox([west, south, east, north]: BoundingBox): BoundingBox {
  const northWest = projectToWorld({ lat: north, lon: west });
  const southEast = projectToWorld({ lat: south, lon: east });
  return [northWest.x, northWest.y, southEast.x, southEast.y];
}

function unprojectPath(path: Position[]): Position[] {
  return path.map(([x, y]) =>
    toLonLatPosition(unprojectFromWorld({ x: x / EQUATOR_LENGTH_M, y: y / EQUATOR_LENGTH_M })),
  );
}

/** The paths of the result are in Web Mercator metres, with y downwards. */
function listTileFeatures<Layer extends StreetLayer>(
  { tile, listFeatures }: StreetTile,
  { layer, isIncluded }: FeatureQuery<Layer>,
  worldBox: BoundingBox,
): StreetFeature<Layer>[] {
  const [left, top, right, bottom] = worldBox.map((coordinate) => coordinate * 2 ** tile.z);
  const searchBox: BoundingBox = [left - tile.x, top - tile.y, right - tile.x, bottom - tile.y];
  const widthM = EQUATOR_LENGTH_M / 2 ** tile.z;
  return listFeatures(layer)
    .filter(
      ({ attributes, box }) => doBoundingBoxesIntersect(box, searchBox) && isIncluded(attributes),
    )
    .map(({ attributes, decodePaths }) => ({
      ...attributes,
      paths: decodePaths()
        .filter((path) => doBoundingBoxesIntersect(computeBoundingBox(path), searchBox))
        .map((path) =>
          path.map(([x, y]): Position => [(tile.x + x) * widthM, (tile.y + y) * widthM]),
        ),
    }))
    .filter(({ paths }) => paths.length > 0);
}

/** In a vector tile each exterior ring has a positive area, and is followed by its holes. */
function groupRings(rings: Ring[]): Ring[][] {
  const polygons: Ring[][] = [];
  for (const ring of rings) {
    if (polygons.length === 0 || computeSignedArea(ring) > 0) {
      polygons.push([]);
    }
    polygons[polygons.length - 1].push(ring);
  }
  return polygons;
}

/** The outline of a piece would show a wall where its tile ends. */
function joinBuildingPieces<Piece extends { id?: number; paths: Ring[] }>(
  pieces: Piece[],
): Piece[] {
  const piecesById = new Map<unknown, Piece[]>();
  for (const piece of pieces) {
    const key = piece.id ?? piece;
    piecesById.set(key, [...(piecesById.get(key) ?? []), piece]);
  }
  return [...piecesById.values()].map(([first, ...others]) => {
    if (others.length === 0) {
      return first;
    }
    const polygons = [first, ...others].flatMap(({ paths }) => groupRings(paths));
    return { ...first, paths: unitePolygons(polygons).flat() };
  });
}

export async function findFeaturesInBox<Layer extends StreetLayer>(
  loadTile: StreetSource['loadTile'],
  query: FeatureQuery<Layer>,
): Promise<StreetFeature<Layer>[]> {
  const { layer, box, zoom } = query;
  const worldBox = projectBox(box);
  const [left, top, right, bottom] = worldBox.map((value) => Math.floor(value * 2 ** zoom));
  const tileCount = (right - left + 1) * (bottom - top + 1);
  if (tileCount > MAX_TILE_COUNT) {
    throw new AppError(
      'request-too-large',
      `tileCount=${tileCount} exceeds maxTileCount=${MAX_TILE_COUNT}`,
    );
  }
  const tiles = await Promise.all(listCoveringTiles(worldBox, 2 ** -zoom, zoom).map(loadTile));
  const pieces = tiles.flatMap((tile) => listTileFeatures(tile, query, worldBox));
  const features = layer === 'buildings' ? joinBuildingPieces(pieces) : pieces;
  return features.map((feature) => ({ ...feature, paths: feature.paths.map(unprojectPath) }));
}
