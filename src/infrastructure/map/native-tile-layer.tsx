import type { ReactElement } from 'react';
import { UrlTile } from 'react-native-maps';
import type { MapTileLayer } from '@/application/map/map-view';

const MAX_DISPLAY_ZOOM = 24;
/** Android draws every polygon at zIndex 0, so all tile layers must be below that. */
const BOTTOM_Z_INDEX = -100;

interface NativeTileLayerProps {
  layer: MapTileLayer;
  layerIndex: number;
}

/** Android neither percent-decodes the cache path nor always strips its scheme. */
function convertToCachePath(directoryUri: string): string {
  return decodeURIComponent(directoryUri.replace(/^file:\/\//, '')).replace(/\/+$/, '');
}

/**
 * `minimumZ` is omitted: with `maximumNativeZ`, Android dereferences a null URL below it. An online
 * layer has no `tileCachePath`: that cache ignores `Cache-Control`, so it would store substitute
 * tiles, and on iOS also HTTP error bodies.
 */
export function NativeTileLayer({
  layer: { urlTemplate, tileSizePx, maxNativeZoom, offlineDirectoryUri },
  layerIndex,
}: NativeTileLayerProps): ReactElement {
  const offlineProps =
    offlineDirectoryUri === undefined
      ? {}
      : { offlineMode: true, tileCachePath: convertToCachePath(offlineDirectoryUri) };
  return (
    <UrlTile
      urlTemplate={urlTemplate}
      tileSize={tileSizePx}
      maximumNativeZ={maxNativeZoom}
      maximumZ={MAX_DISPLAY_ZOOM}
      zIndex={BOTTOM_Z_INDEX + layerIndex}
      shouldReplaceMapContent={layerIndex === 0}
      {...offlineProps}
    />
  );
}
