// Every map tile must decide alike about a label that crosses its edge. So labels are placed once
// for each block of 2 × 2 map tiles, and a placed label is hidden only by one of another block.
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { doBoundingBoxesIntersect, isInBoundingBox } from '@/domain/geometry/bounding-box';
import type { Tile } from '@/domain/tiles/tile-layers';
import { getAncestorTile, getTileKey } from '../raster/tile-math';
import { listLabelCandidates, type LabelBlock } from './label-candidates';
import { createLabelIndex } from './label-index';
import type { Label } from './label-layout';
import { getTileBox, listCoveringTiles, padBox } from './plane-boxes';
import { MAX_STREET_DATA_ZOOM, type StreetSource, type StreetTile } from './street-source';

/**
 * Resolves to the labels that reach into `tile`, which is `tileWidth` points wide. Their positions
 * are in points from the north-west corner of the world.
 */
export type LabelFinder = (tile: Tile, tileWidth: number) => Promise<Label[]>;

/** The farthest that a label may extend from its anchor along each axis, in points. */
const MAX_LABEL_REACH = 120;
/** A label this far from a tile can still conflict with one that reaches into the tile. */
const SEARCH_MARGIN = 3 * MAX_LABEL_REACH;
const MAX_CACHED_LABEL_COUNT = 60_000;

/** A data tile has the detail for 512 points, which is the width of two map tiles. */
export function getDataTile(tile: Tile): Tile {
  return getAncestorTile(tile, Math.min(getBlockZoom(tile), MAX_STREET_DATA_ZOOM));
}

function getBlockZoom({ z }: Tile): number {
  return Math.max(0, z - 1);
}

function isWithinReach({ anchor: [x, y], box: [left, top, right, bottom] }: Label): boolean {
  return Math.max(x - left, right - x, y - top, bottom - y) <= MAX_LABEL_REACH;
}

/** Places the labels whose anchors lie in `block`, greedily in order of rank. */
function placeBlockLabels(streetTile: StreetTile, block: LabelBlock): Label[] {
  const labels: Label[] = [];
  const index = createLabelIndex();
  for (const { alternatives } of listLabelCandidates(streetTile, block)) {
    for (const layOutLabel of alternatives) {
      const label = layOutLabel();
      if (label && isWithinReach(label) && !index.hasConflict(label)) {
        labels.push(label);
        index.addLabel(label);
        break;
      }
    }
  }
  return labels;
}

export function createLabelFinder(streetSource: Pick<StreetSource, 'loadTile'>): LabelFinder {
  const cache = new LRUCache<string, Label[], { dataTile: Tile; block: LabelBlock }>({
    maxSize: MAX_CACHED_LABEL_COUNT,
    sizeCalculation: (labels) => labels.length + 1,
    ttl: millisecondsInDay,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleLabels, { context: { dataTile, block } }) =>
      placeBlockLabels(await streetSource.loadTile(dataTile), block),
  });

  return async (tile, tileWidth) => {
    const zoom = tile.z;
    const tileBox = getTileBox(tile, tileWidth);
    const searchBox = padBox(tileBox, SEARCH_MARGIN);
    const blockWidth = tileWidth * 2 ** (zoom - getBlockZoom(tile));
    const labelLists = await Promise.all(
      listCoveringTiles(searchBox, blockWidth, getBlockZoom(tile)).map((blockTile) =>
        cache.forceFetch(`${getTileKey(blockTile)}/${zoom}/${tileWidth}`, {
          context: {
            dataTile: getAncestorTile(blockTile, MAX_STREET_DATA_ZOOM),
            block: { zoom, tileWidth, box: getTileBox(blockTile, blockWidth) },
          },
        }),
      ),
    );
    // The sort is stable, so equal ranks keep the order of their blocks in every map tile.
    const nearbyLabels = labelLists
      .flatMap((labels) => labels.filter(({ anchor }) => isInBoundingBox(anchor, searchBox)))
      .sort((first, second) => first.content.rank - second.content.rank);
    const visibleLabels: Label[] = [];
    const index = createLabelIndex();
    for (const label of nearbyLabels) {
      if (doBoundingBoxesIntersect(label.box, tileBox) && !index.hasConflict(label)) {
        visibleLabels.push(label);
      }
      // Also when hidden, because whether it is hidden may depend on labels beyond the margin.
      index.addLabel(label);
    }
    return visibleLabels;
  };
}
