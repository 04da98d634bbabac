import Flatbush from 'flatbush';
import { expandBoundingBox } from '../geometry/bounding-box';
import type { BoundingBox } from '../geometry/geometry-types';
import { computeOffset, measureOffsetM } from '../positioning/local-plane';

const MIN_REACH_M = 100;

export function measureDiagonalM([west, south, east, north]: BoundingBox): number {
  return measureOffsetM(computeOffset({ lat: south, lon: west }, { lat: north, lon: east }));
}

/**
 * Groups the items that one plan can show together. An item reaches as far as its own diagonal, or
 * 100 m, and items whose reaches meet are one site. Sites and their items keep the given order.
 */
export function groupIntoSites<Item extends { boundingBox: BoundingBox }>(
  items: readonly Item[],
): Item[][] {
  if (items.length === 0) {
    return [];
  }
  const reaches = items.map(({ boundingBox }) =>
    expandBoundingBox(boundingBox, Math.max(measureDiagonalM(boundingBox), MIN_REACH_M)),
  );
  const spatialIndex = new Flatbush(items.length);
  reaches.forEach((reach) => spatialIndex.add(...reach));
  spatialIndex.finish();

  const ungroupedIndexes = new Set(items.keys());
  const sites: Item[][] = [];
  for (const firstIndex of ungroupedIndexes) {
    const siteIndexes = [firstIndex];
    ungroupedIndexes.delete(firstIndex);
    for (let cursor = 0; cursor < siteIndexes.length && ungroupedIndexes.size > 0; cursor++) {
      for (const index of spatialIndex.search(...reaches[siteIndexes[cursor]], (candidate) =>
        ungroupedIndexes.has(candidate),
      )) {
        ungroupedIndexes.delete(index);
        siteIndexes.push(index);
      }
    }
    sites.push(siteIndexes.sort((first, second) => first - second).map((index) => items[index]));
  }
  return sites;
}
