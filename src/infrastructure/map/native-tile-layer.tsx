import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import type { MapTileLayer } from '@/application/map/map-view';
import { TILE_SIZE_PX } from '@/domain/tiles/tile-layers';

const MAX_DISPLAY_ZOOM = 24;

interface NativeTileLayerProps {
  layer: MapTileLayer;
  layerIndex: number;
  layerCount: number;
}

/** Android neither percent-decodes the cache path nor always strips its scheme. */
function convertToCachePath(directoryUri: string): string {
  return decodeURIComponent(directoryUri.replace(/^file:\/\//, '')).replace(/\/+$/, '');
}

/**
 * `minimumZ` is omitted: with `maximumNativeZ`, Android dereferences a null URL below it. An online
 * layer has no `tileCachePath`, because iOS would store HTTP error bodies as tiles.
 */
export function NativeTileLayer({
  layer: { urlTemplate, maxNativeZoom, offlineDirectoryUri },
  layerIndex,
  layerCount,
}: NativeTileLayerProps): ReactElement {
  const offlineProps =
    offlineDirectoryUri === undefined
      ? {}
      : { offlineMode: true, tileCachePath: convertToCachePath(offlineDirectoryUri) };
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE_PX}
      maximumNativeZ={maxNativeZoom}
      maximumZ={MAX_DISPLAY_ZOOM}
      // Android draws every polygon at zIndex 0, so tiles must be below that.
      zIndex={layerIndex - layerCount}
      shouldReplaceMapContent={layerIndex === 0}
      {...offlineProps}
    />
  );
}
