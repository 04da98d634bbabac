import type { Feature, GeoJsonProperties, Geometry } from 'geojson';
import GeoJsonTileIndex from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';
import type { Tile } from '@/domain/tiles/tile-layers';
import { MAX_STREET_DATA_ZOOM } from '../../functions/src/streets/street-source';

/** Features by their layer in the Protomaps basemap, with its attributes. */
export type BasemapLayers = Record<string, Feature[]>;

export function createFeature(geometry: Geometry, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry, properties };
}

/** Returns a function that encodes any tile of `layers`. */
export function createVectorTileEncoder(layers: BasemapLayers): (tile: Tile) => Uint8Array {
  const indexes = Object.entries(layers).map(([name, features]) => ({
    name,
    index: new GeoJsonTileIndex(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_STREET_DATA_ZOOM, generateId: true },
    ),
  }));
  return ({ x, y, z }) => {
    const tileLayers = indexes.flatMap(({ name, index }) => {
      const layer = index.getTile(z, x, y);
      return layer ? [[name, layer]] : [];
    });
    return fromGeojsonVt(Object.fromEntries(tileLayers));
  };
}
