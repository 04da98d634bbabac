import { round } from '@turf/helpers';
import {
  computeGeometryBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { ZONE_KINDS, type ZoneShare } from '@/domain/land/land-data';
import { computeCoveredFraction } from './covered-fraction';
import type { Zone } from './find-zones';

const KIND_ORDER = Object.values(ZONE_KINDS).flat();
/** Shares are shown as percentages with two decimals. */
const FRACTION_DECIMAL_COUNT = 4;

/** One share for each kind and name. Overlapping zones of one kind and name count once. */
export function computeZoneShares(parcelGeometry: MultiPolygon, zones: Zone[]): ZoneShare[] {
  const parcelBox = computeGeometryBoundingBox(parcelGeometry);
  const nearbyZones = zones.filter(({ geometry }) =>
    doBoundingBoxesIntersect(computeGeometryBoundingBox(geometry), parcelBox),
  );
  if (nearbyZones.length === 0) {
    return [];
  }
  const groups = new Map<string, Zone[]>();
  for (const zone of nearbyZones) {
    const key = `${zone.kind}/${zone.name}`;
    const group = groups.get(key) ?? [];
    group.push(zone);
    groups.set(key, group);
  }
  return [...groups.values()]
    .map((group) => ({
      kind: group[0].kind,
      name: group[0].name,
      fraction: round(
        computeCoveredFraction(
          parcelGeometry,
          group.map(({ geometry }) => geometry),
        ),
        FRACTION_DECIMAL_COUNT,
      ),
    }))
    .filter(({ fraction }) => fraction > 0)
    .sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind));
}
