import type { LatLon } from '../geometry/geometry-types';
import { listSourceAttributions, type SourceAttribution } from '../parcel/source-attributions';
import { MAP_SOURCES, type MapSource } from './map-sources';
import { findRegions, hasCommonRegion, type Region } from './regions';
import type { OverlayLayer } from './tile-layers';

export function findRegionsAtPoint({ lat, lon }: LatLon): Region[] {
  return findRegions([lon, lat, lon, lat]);
}

/** An empty list means that the layer has no data in `regions`. */
export function listLayerSources(
  layer: 'imagery' | OverlayLayer,
  regions: readonly Region[],
): MapSource[] {
  const topic = layer === 'terrain' || layer === 'relief' ? 'elevation' : layer;
  return Object.values(MAP_SOURCES).filter(
    (source) => source.topic === topic && hasCommonRegion(source.regions, regions),
  );
}

function isCadastreInRegions(
  { sourceId, countryCode }: SourceAttribution,
  regions: readonly Region[],
): boolean {
  switch (countryCode) {
    case 'DE':
      return regions.some((region) => region.toLowerCase() === sourceId);
    case 'GB':
      return (
        (sourceId === 'gb-hmlr' && hasCommonRegion(regions, ['GB-ENG', 'GB-WLS'])) ||
        (sourceId === 'gb-ros' && regions.includes('GB-SCT'))
      );
    default:
      return regions.includes(countryCode);
  }
}

export function formatCredits(sources: readonly { name: string }[]): string {
  return `© ${[...new Set(sources.map(({ name }) => name))].join(' · ')}`;
}

/** Credits the imagery, the parcel outlines and `overlays` around `point`. */
export function getMapAttribution(point: LatLon, overlays: readonly OverlayLayer[] = []): string {
  const regions = findRegionsAtPoint(point);
  return formatCredits([
    ...listLayerSources('imagery', regions),
    // The time only sets the year of the notices, which this line omits.
    ...listSourceAttributions(0).filter((cadastre) => isCadastreInRegions(cadastre, regions)),
    ...overlays.flatMap((layer) => listLayerSources(layer, regions)),
  ]);
}
