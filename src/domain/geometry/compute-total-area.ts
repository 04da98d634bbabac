import { computeGeometryBoundingBox, doBoundingBoxesIntersect } from './bounding-box';
import { computeUnionAreaM2 } from './compute-union-area';
import type { MultiPolygon, Outline } from './geometry-types';
import { createLocalConverter } from './local-converter';
import { measureOutline } from './measure-outline';
import { computePolygonsArea } from './planar';
import { mapRings, toGridPosition, toLatLon } from './positions';

export interface TotalArea {
  /** The area of the union. */
  areaM2: number;
  /** Whether `areaM2` is less than the sum of the outlines' areas. */
  hasOverlap: boolean;
}

/** A smaller overlap is rounding noise along a shared side, and no displayed area resolves it. */
const MIN_OVERLAP_M2 = 0.5;

function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Groups the outlines whose bounding boxes intersect, directly or through others. */
function groupNearbyOutlines(outlines: readonly Outline[]): Outline[][] {
  const ungroupedItems = new Set(
    outlines.map((outline) => ({ outline, box: computeGeometryBoundingBox(outline.geometry) })),
  );
  const groups: Outline[][] = [];
  for (const firstItem of ungroupedItems) {
    ungroupedItems.delete(firstItem);
    const members = [firstItem];
    for (let memberIndex = 0; memberIndex < members.length; memberIndex++) {
      for (const item of ungroupedItems) {
        if (doBoundingBoxesIntersect(members[memberIndex].box, item.box)) {
          ungroupedItems.delete(item);
          members.push(item);
        }
      }
    }
    groups.push(members.map(({ outline }) => outline));
  }
  return groups;
}

/** The outlines in the grid that they share, or else in a local equal-area plane. */
function projectToCommonPlane(outlines: readonly Outline[]): MultiPolygon[] {
  const gridGeometries = outlines.flatMap(({ nationalGeometry, epsgCode }) =>
    nationalGeometry && epsgCode === outlines[0].epsgCode ? [nationalGeometry] : [],
  );
  if (gridGeometries.length === outlines.length) {
    return gridGeometries;
  }
  const converter = createLocalConverter(toLatLon(outlines[0].geometry.coordinates[0][0][0]));
  return outlines.map(({ geometry }) =>
    mapRings(geometry, (ring) =>
      ring.map((position) => toGridPosition(converter.convertToGrid(toLatLon(position)))),
    ),
  );
}

/** The area of the union divided by the sum of the areas, which no grid's scale affects. */
function computeUnionFraction(outlines: readonly Outline[]): number {
  if (outlines.length === 1) {
    return 1;
  }
  const geometries = projectToCommonPlane(outlines);
  const sumM2 = computePolygonsArea(geometries.flatMap(({ coordinates }) => coordinates));
  return sumM2 > 0 ? computeUnionAreaM2(geometries) / sumM2 : 1;
}

/** The total of outlines in any grids or none, counting land that several of them cover once. */
export function computeTotalArea(outlines: readonly Outline[]): TotalArea {
  let sumM2 = 0;
  let areaM2 = 0;
  for (const group of groupNearbyOutlines(outlines)) {
    const groupSumM2 = sumValues(group.map((outline) => measureOutline(outline).areaM2));
    sumM2 += groupSumM2;
    areaM2 += groupSumM2 * computeUnionFraction(group);
  }
  return { areaM2, hasOverlap: sumM2 - areaM2 >= MIN_OVERLAP_M2 };
}
