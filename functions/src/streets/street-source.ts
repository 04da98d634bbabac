import type { BoundingBox, Position } from '@/domain/geometry/geometry-types';
import type { Tile } from '@/domain/tiles/tile-layers';

/** In order of importance. `service` includes pedestrian streets. */
export const ROAD_KINDS = [
  'motorway',
  'primary',
  'secondary',
  'minor',
  'service',
  'track',
  'path',
  'rail',
] as const;
export type RoadKind = (typeof ROAD_KINDS)[number];
export type LocalityKind = 'country' | 'city' | 'town' | 'village' | 'district';
export type LandmarkKind = 'park' | 'institution';
export type LandCoverKind = 'built-up' | 'farmland' | 'grass' | 'wood' | 'sand' | 'grounds';

export interface StreetAttributes {
  /** `ref` is the route number, such as "A215". Railways have names too. */
  roads: { kind: RoadKind; name?: string; ref?: string };
  /** The pieces of one building in adjacent tiles have the same `id`. */
  buildings: { id?: number };
  houseNumbers: { number: string };
  waterAreas: { isSea: boolean };
  waterways: { isRiver: boolean; name?: string };
  /** A lower `rank` is more important. `minZoom` is the first zoom of the data that should label it. */
  localities: { kind: LocalityKind; name: string; rank: number; minZoom: number };
  landmarks: { kind: LandmarkKind; name: string; minZoom: number };
  landCover: { kind: LandCoverKind };
  borders: { isNational: boolean };
}
export type StreetLayer = keyof StreetAttributes;

/** `paths` are lines, the closed rings of an area with its holes, or one list of points. */
export type StreetFeature<Layer extends StreetLayer> = StreetAttributes[Layer] & {
  /** `[lon, lat]`. */
  paths: Position[][];
};

/** Coordinates are fractions of the tile's width, from its north-west corner. */
export interface TileShape {
  box: BoundingBox;
  decodePaths(): Position[][];
}

export interface TileFeature<Layer extends StreetLayer> extends TileShape {
  attributes: StreetAttributes[Layer];
}

/** Its features are clipped a little beyond its edges. */
export interface StreetTile {
  tile: Tile;
  /** False outside a regional extract, where the absence of features says nothing of the land. */
  isCovered: boolean;
  listFeatures<Layer extends StreetLayer>(layer: Layer): TileFeature<Layer>[];
}

/** The data's last zoom, and the only one with single buildings, house numbers and every name. */
export const MAX_STREET_DATA_ZOOM = 15;

/** Both methods reject with `source-unavailable`. Outside the data's coverage they find nothing. */
export interface StreetSource {
  loadTile(tile: Tile): Promise<StreetTile>;
  /**
   * The features that come near `box`, which is in degrees. They are not clipped to it. A building
   * is whole; another feature may come as several pieces, which overlap at tile edges. `zoom`
   * defaults to `MAX_STREET_DATA_ZOOM`; one less reads a quarter of the tiles.
   */
  findFeatures<Layer extends StreetLayer>(
    layer: Layer,
    box: BoundingBox,
    zoom?: number,
    isIncluded?: (attributes: StreetAttributes[Layer]) => boolean,
  ): Promise<StreetFeature<Layer>[]>;
}
