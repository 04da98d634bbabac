import type { LatLon } from '../geometry/geometry-types';
import { listSourceAttributions, type SourceAttribution } from '../parcel/source-attributions';
import type { Credit } from '../licences';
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

export function createCadastreCredit({
  name,
  licence,
  licenceUrl,
  notices,
}: SourceAttribution): Credit {
  return { name, licence, licenceUrl, notice: notices.join(' ') || undefined };
}

/** Keeps one credit for each publisher name. */
export function deduplicateCredits<Item extends { name: string }>(
  credits: readonly Item[],
): Item[] {
  return [...new Map(credits.map((credit) => [credit.name, credit])).values()];
}

export function formatCredits(credits: readonly { name: string }[]): string {
  const names = deduplicateCredits(credits).map(({ name }) => name);
  return `© ${names.join(' · ')}`;
}

/**
 * The credits of the parcel outlines, the imagery and `overlays` around `point`. `timeMs` sets the
 * year in the copyright notices.
 */
export function listMapCredits(
  point: LatLon,
  overlays: readonly OverlayLayer[],
  timeMs: number,
): Credit[] {
  const regions = findRegionsAtPoint(point);
  return deduplicateCredits([
    ...listSourceAttributions(timeMs)
      .filter((cadastre) => isCadastreInRegions(cadastre, regions))
      .map(createCadastreCredit),
    ...listLayerSources('imagery', regions),
    ...overlays.flatMap((layer) => listLayerSources(layer, regions)),
  ]);
}
