import { deduplicateBy } from '../collections';
import type { LatLon } from '../geometry/geometry-types';
import { listSourceAttributions, type SourceAttribution } from '../parcel/source-attributions';
import type { Credit } from '../licences';
import { MAP_SOURCES, type MapSource } from './map-sources';
import { findRegions, hasCommonRegion, type Region } from './regions';
import { STREET_CREDIT } from './street-credit';
import {
  isStreetTileLayer,
  OVERLAY_LAYERS,
  type OverlayLayer,
  type TileLayer,
} from './tile-layers';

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

export function createCadastreCredit({
  name,
  licence,
  licenceUrl,
  notices,
}: SourceAttribution): Credit {
  return { name, licence, licenceUrl, notice: notices.join(' ') || undefined };
}

export function formatCredits(credits: readonly { name: string }[]): string {
  const names = [...new Set(credits.map(({ name }) => name))];
  return `© ${names.join(' · ')}`;
}

/**
 * The credits of the parcel outlines, the base map and the overlays among `layers` around `point`.
 * `timeMs` sets the year in the copyright notices.
 */
export function listMapCredits(
  point: LatLon,
  layers: readonly TileLayer[],
  timeMs: number,
): Credit[] {
  const regions = findRegionsAtPoint(point);
  const overlays = OVERLAY_LAYERS.filter((layer) => layers.includes(layer));
  const sources = [
    ...listSourceAttributions(timeMs)
      .filter((cadastre) => isCadastreInRegions(cadastre, regions))
      .map(createCadastreCredit),
    ...(layers.includes('street-map') ? [] : listLayerSources('imagery', regions)),
    ...overlays.flatMap((layer) => listLayerSources(layer, regions)),
  ];
  const credits = deduplicateBy(sources, ({ name }) => name);
  // The imagery layer also draws street data, in its overview.
  return layers.some(isStreetTileLayer) ? [STREET_CREDIT, ...credits] : [...credits, STREET_CREDIT];
}
