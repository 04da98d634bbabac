import Flatbush from 'flatbush';
import type { LatLon } from '@/domain/geometry/geometry-types';
import { projectToWorld } from '@/domain/geometry/web-mercator';
import { computeHaversineDistanceM } from '@/domain/navigation/corner-guidance';
import type { GazetteerEntry } from './gazetteer-file';

type FindNearestEntry = (
  point: LatLon,
  maxDistanceM: number,
  isEligible?: (entry: GazetteerEntry) => boolean,
) => GazetteerEntry | undefined;

/** Indexes Web Mercator coordinates, which are conformal, so nearby distances keep their order. */
export function createProximityIndex(entries: GazetteerEntry[]): FindNearestEntry {
  if (entries.length === 0) {
    return () => undefined;
  }
  const index = new Flatbush(entries.length);
  for (const { lat, lon } of entries) {
    const { x, y } = projectToWorld({ lat, lon });
    index.add(x, y);
  }
  index.finish();

  return ({ lat, lon }, maxDistanceM, isEligible = () => true) => {
    const { x, y } = projectToWorld({ lat, lon });
    return index
      .neighbors(x, y, 1, Infinity, (entryIndex) => isEligible(entries[entryIndex]))
      .map((entryIndex) => entries[entryIndex])
      .find((entry) => computeHaversineDistanceM({ lat, lon }, entry) <= maxDistanceM);
  };
}
