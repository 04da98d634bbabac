// Reads vector tiles in the schema of the Protomaps basemap, version 4.
import { VectorTile, type VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import type { Tile } from '@/domain/tiles/tile-layers';
import type {
  LandCoverKind,
  LandmarkKind,
  LocalityKind,
  RoadKind,
  StreetAttributes,
  StreetLayer,
  StreetTile,
  TileFeature,
} from './street-source';

type Properties = VectorTileFeature['properties'];

interface LayerReader<Layer extends StreetLayer> {
  sourceLayers: string[];
  geometryType: number;
  /** Returns undefined for a feature that does not belong to the layer. */
  readAttributes(properties: Properties, id?: number): StreetAttributes[Layer] | undefined;
}

const GEOMETRY_TYPES = { point: 1, line: 2, polygon: 3 };
/** The label font has no other script. */
const LATIN_TEXT_PATTERN = /^[\p{Script=Latin}\p{Script=Common}]+$/u;
const MAX_POPULATION_RANK = 20;

function indexKinds<Kind extends string>(valuesByKind: Record<Kind, string[]>): Map<unknown, Kind> {
  const kinds = Object.keys(valuesByKind) as Kind[];
  return new Map(kinds.flatMap((kind) => valuesByKind[kind].map((value) => [value, kind])));
}

/** By `kind_detail`. Pavements and crossings are omitted, because they repeat their road's name. */
const ROAD_KIND_INDEX = indexKinds<RoadKind>({
  motorway: ['motorway'],
  primary: ['trunk', 'primary', 'motorway_link'],
  secondary: ['secondary', 'tertiary', 'trunk_link', 'primary_link'],
  minor: [
    'residential',
    'unclassified',
    'living_street',
    'road',
    'secondary_link',
    'tertiary_link',
  ],
  service: ['service', 'pedestrian'],
  track: ['track'],
  path: ['path', 'footway', 'cycleway', 'bridleway', 'steps'],
  rail: ['rail', 'light_rail', 'narrow_gauge', 'subway'],
});
const LOCALITY_KIND_INDEX = indexKinds<LocalityKind>({
  country: ['country'],
  city: ['city'],
  town: ['town'],
  village: ['village', 'hamlet', 'isolated_dwelling', 'farm'],
  district: ['suburb', 'quarter', 'neighbourhood', 'locality'],
});
const LANDMARK_KIND_INDEX = indexKinds<LandmarkKind>({
  park: ['park', 'cemetery', 'forest', 'wood', 'nature_reserve', 'golf_course'],
  institution: ['hospital', 'university', 'college', 'school', 'place_of_worship', 'townhall'],
});
// prettier-ignore
const LAND_COVER_KIND_INDEX = indexKinds<LandCoverKind>({
  'built-up': ['urban_area', 'industrial', 'commercial', 'aerodrome'],
  farmland: ['farmland', 'orchard', 'vineyard'],
  grass: ['park', 'grass', 'grassland', 'meadow', 'recreation_ground', 'golf_course', 'cemetery', 'allotments', 'village_green', 'pitch'],
  wood: ['wood', 'forest', 'scrub'],
  sand: ['beach', 'sand', 'barren'],
  grounds: ['school', 'college', 'university', 'hospital'],
});

function readText(value: unknown): string | undefined {
  return value === undefined || value === '' ? undefined : String(value).normalize();
}

/** The local name, or the English one where that has another script. */
function readName(properties: Properties): string | undefined {
  return [properties.name, properties['name:en']]
    .map(readText)
    .find((name) => name !== undefined && LATIN_TEXT_PATTERN.test(name));
}

const LAYER_READERS: { [Layer in StreetLayer]: LayerReader<Layer> } = {
  roads: {
    sourceLayers: ['roads'],
    geometryType: GEOMETRY_TYPES.line,
    readAttributes(properties) {
      const kind = ROAD_KIND_INDEX.get(properties.kind_detail);
      return kind && !properties.is_tunnel
        ? { kind, name: readName(properties), ref: readText(properties.ref)?.split(';')[0] }
        : undefined;
    },
  },
  buildings: {
    sourceLayers: ['buildings'],
    geometryType: GEOMETRY_TYPES.polygon,
    readAttributes: ({ kind }, id) => (kind === 'building' ? { id } : undefined),
  },
  houseNumbers: {
    sourceLayers: ['buildings'],
    geometryType: GEOMETRY_TYPES.point,
    readAttributes(properties) {
      const number = readText(properties.addr_housenumber);
      return number === undefined ? undefined : { number };
    },
  },
  waterAreas: {
    sourceLayers: ['water'],
    geometryType: GEOMETRY_TYPES.polygon,
    readAttributes: ({ kind }) => ({ isSea: kind === 'ocean' }),
  },
  waterways: {
    sourceLayers: ['water'],
    geometryType: GEOMETRY_TYPES.line,
    readAttributes(properties) {
      const isRiver = properties.kind === 'river' || properties.kind === 'canal';
      return properties.tunnel ? undefined : { isRiver, name: readName(properties) };
    },
  },
  localities: {
    sourceLayers: ['places'],
    geometryType: GEOMETRY_TYPES.point,
    readAttributes(properties) {
      const kind = LOCALITY_KIND_INDEX.get(properties.kind_detail);
      const name = readName(properties);
      const minZoom = Number(properties.min_zoom ?? 0);
      const rank = minZoom + 1 - Number(properties.population_rank ?? 0) / MAX_POPULATION_RANK;
      return kind && name ? { kind, name, rank, minZoom } : undefined;
    },
  },
  landmarks: {
    sourceLayers: ['pois'],
    geometryType: GEOMETRY_TYPES.point,
    readAttributes(properties) {
      const kind = LANDMARK_KIND_INDEX.get(properties.kind);
      const name = kind && readName(properties);
      return kind && name ? { kind, name, minZoom: Number(properties.min_zoom ?? 0) } : undefined;
    },
  },
  landCover: {
    sourceLayers: ['landcover', 'landuse'],
    geometryType: GEOMETRY_TYPES.polygon,
    readAttributes(properties) {
      const kind = LAND_COVER_KIND_INDEX.get(properties.kind);
      return kind && { kind };
    },
  },
  borders: {
    sourceLayers: ['boundaries'],
    geometryType: GEOMETRY_TYPES.line,
    readAttributes: ({ kind }) =>
      kind === 'country' || kind === 'map_unit' || kind === 'region'
        ? { isNational: kind === 'country' }
        : undefined,
  },
};

function decodeLayer<Layer extends StreetLayer>(
  { layers }: VectorTile,
  layer: Layer,
): TileFeature<Layer>[] {
  const { sourceLayers, geometryType, readAttributes } = LAYER_READERS[layer];
  const features: TileFeature<Layer>[] = [];
  for (const sourceLayer of sourceLayers.flatMap((name) => layers[name] ?? [])) {
    const { extent } = sourceLayer;
    for (let index = 0; index < sourceLayer.length; index++) {
      const feature = sourceLayer.feature(index);
      const attributes =
        feature.type === geometryType && readAttributes(feature.properties, feature.id);
      if (attributes) {
        const [left, top, right, bottom] = feature.bbox();
        features.push({
          attributes,
          box: [left / extent, top / extent, right / extent, bottom / extent],
          // Decoded coordinates take 20 times the memory, so a cached tile keeps only its bytes.
          decodePaths: () =>
            feature.loadGeometry().map((path) => path.map(({ x, y }) => [x / extent, y / extent])),
        });
      }
    }
  }
  return features;
}

/** Each layer is decoded on first use. Empty `bytes` are a tile without features. */
export function decodeStreetTile(tile: Tile, bytes: Uint8Array | null): StreetTile {
  const vectorTile = new VectorTile(new PbfReader(bytes ?? new Uint8Array()));
  const decodedLayers = new Map<StreetLayer, unknown>();
  return {
    tile,
    isCovered: bytes !== null,
    listFeatures<Layer extends StreetLayer>(layer: Layer) {
      if (!decodedLayers.has(layer)) {
        decodedLayers.set(layer, decodeLayer(vectorTile, layer));
      }
      return decodedLayers.get(layer) as TileFeature<Layer>[];
    },
  };
}
