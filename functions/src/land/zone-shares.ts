import { groupBy } from '@/domain/collections';
import {
  computeGeometryBoundingBox,
  doBoundingBoxesIntersect,
} from '@/domain/geometry/bounding-box';
import type { MultiPolygon } from '@/domain/geometry/geometry-types';
import { ZONE_KINDS, type ZoneShare } from '@/domain/land/land-data';
import { roundDecimal } from '@/domain/round-decimal';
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
  return [...groupBy(nearbyZones, ({ kind, name }) => `${kind}/${name}`).values()]
    .map((group) => {
      const [{ kind, name }] = group;
      const geometries = group.map(({ geometry }) => geometry);
      const fraction = computeCoveredFraction(parcelGeometry, geometries);
      return { kind, name, fraction: roundDecimal(fraction, FRACTION_DECIMAL_COUNT) };
    })
    .filter(({ fraction }) => fraction > 0)
    .sort((first, second) => KIND_ORDER.indexOf(first.kind) - KIND_ORDER.indexOf(second.kind));
}
