import { pointToTile, tileToBBOX } from '@mapbox/tilebelt';
import type { ReactElement } from 'react';
import { Image } from 'react-native';
import type { MapTileLayer } from '@/application/map/map-view';
import { createScreenProjection, getViewportBounds, type Viewport } from '@/domain/map/viewport';
import { TILE_SIZE_PX, type Tile } from '@/domain/tiles/tile-layers';

/** Hides the seams that fractional positions leave between tiles. */
const TILE_OVERLAP_PX = 0.5;
export const MAX_LON = 179.999;
export const MAX_LAT = 85;

function listVisibleTiles(viewport: Viewport, z: number): Tile[] {
  const [west, south, east, north] = getViewportBounds(viewport);
  const [minX, minY] = pointToTile(Math.max(west, -MAX_LON), Math.min(north, MAX_LAT), z);
  const [maxX, maxY] = pointToTile(Math.min(east, MAX_LON), Math.max(south, -MAX_LAT), z);
  const tiles: Tile[] = [];
  for (let y = minY; y <= maxY; y++) {
    for (let x = minX; x <= maxX; x++) {
      tiles.push({ x, y, z });
    }
  }
  return tiles;
}

function getTileUri({ urlTemplate, offlineDirectoryUri }: MapTileLayer, { x, y, z }: Tile): string {
  return offlineDirectoryUri === undefined
    ? urlTemplate.replace('{z}/{x}/{y}', `${z}/${x}/${y}`)
    : `${offlineDirectoryUri}/${z}/${x}/${y}`;
}

interface SvgTileLayerProps {
  layer: MapTileLayer;
  viewport: Viewport;
  /** Draws the parent tiles below the layer, so that zooming shows no gaps while tiles load. */
  isOpaque: boolean;
}

export function SvgTileLayer({ layer, viewport, isOpaque }: SvgTileLayerProps): ReactElement[] {
  const z = Math.min(layer.maxNativeZoom, Math.round(viewport.zoom));
  const zoomLevels = isOpaque ? [z - 1, z] : [z];
  const tiles = zoomLevels.flatMap((zoomLevel) => listVisibleTiles(viewport, zoomLevel));
  const projectToScreen = createScreenProjection(viewport);
  return tiles.map((tile) => {
    const sizePx = TILE_SIZE_PX * 2 ** (viewport.zoom - tile.z) + TILE_OVERLAP_PX;
    const [west, , , north] = tileToBBOX([tile.x, tile.y, tile.z]);
    const { x: left, y: top } = projectToScreen({ lat: north, lon: west });
    const uri = getTileUri(layer, tile);
    return (
      <Image
        key={uri}
        source={{ uri }}
        style={{ position: 'absolute', left, top, width: sizePx, height: sizePx }}
      />
    );
  });
}
