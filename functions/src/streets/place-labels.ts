// Every map tile must decide alike about a label that crosses its edge. So labels are placed once
// for each data tile, and a placed label is then hidden only by a placed label of another data tile.
import { millisecondsInDay } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import { doBoundingBoxesIntersect } from '@/domain/geometry/bounding-box';
import type { BoundingBox } from '@/domain/geometry/geometry-types';
import { computePlanarDistance } from '@/domain/geometry/planar';
import type { Tile } from '@/domain/tiles/tile-layers';
import { getTileKey } from '../raster/tile-math';
import { listLabelCandidates, type LabelCandidate, type MapLevel } from './label-candidates';
import type { LabelShape, LabelText } from './label-layout';
import { listCoveringTiles, padBox } from './plane-boxes';
import type { StreetSource, StreetTile } from './street-source';

export interface Label extends LabelText, LabelShape {
  rank: number;
}

/** Resolves to the labels that reach into `tile`, in the plane of its `MapLevel`. */
export type LabelFinder = (tile: Tile, dataZoom: number, tileWidth: number) => Promise<Label[]>;

/** The farthest that a label may extend from its anchor along each axis, in points. */
const MAX_LABEL_REACH = 120;
/** Labels whose anchors are farther apart along an axis cannot conflict. */
const MAX_CONFLICT_DISTANCE = 2 * MAX_LABEL_REACH;
const MIN_NAME_REPEAT_DISTANCE = 190;
const MIN_NUMBER_REPEAT_DISTANCE = 30;
const MAX_CACHED_LABEL_COUNT = 60_000;

function doLabelsConflict(first: Label, second: Label): boolean {
  if (first.text === second.text && first.kind === second.kind) {
    const minDistance =
      first.kind === 'houseNumber' ? MIN_NUMBER_REPEAT_DISTANCE : MIN_NAME_REPEAT_DISTANCE;
    if (computePlanarDistance(first.anchor, second.anchor) < minDistance) {
      return true;
    }
  }
  return (
    doBoundingBoxesIntersect(first.box, second.box) &&
    first.collisionBoxes.some((box) =>
      second.collisionBoxes.some((otherBox) => doBoundingBoxesIntersect(box, otherBox)),
    )
  );
}

function isWithinReach({ anchor: [x, y], box: [left, top, right, bottom] }: LabelShape): boolean {
  return Math.max(x - left, right - x, y - top, bottom - y) <= MAX_LABEL_REACH;
}

/** Places the labels whose anchors lie in `streetTile`, greedily in order of rank. */
function placeTileLabels(streetTile: StreetTile, level: MapLevel): Label[] {
  const { tile } = streetTile;
  const width = level.tileWidth * 2 ** (level.zoom - tile.z);
  const labels: Label[] = [];
  /** Each row lists the labels that could conflict with one anchored in it. */
  const labelsByRow = new Map<number, Label[]>();
  const getRow = ({ anchor }: Label): number => Math.floor(anchor[1] / MAX_CONFLICT_DISTANCE);

  function canPlaceLabel(label: Label): boolean {
    return (
      Math.floor(label.anchor[0] / width) === tile.x &&
      Math.floor(label.anchor[1] / width) === tile.y &&
      isWithinReach(label) &&
      !labelsByRow.get(getRow(label))?.some((other) => doLabelsConflict(label, other))
    );
  }

  function findPlacement({ kind, text, font, rank, alternatives }: LabelCandidate): Label | null {
    for (const layOutLabel of alternatives) {
      const shape = layOutLabel();
      const label = shape && { kind, text, font, rank, ...shape };
      if (label && canPlaceLabel(label)) {
        return label;
      }
    }
    return null;
  }

  for (const candidate of listLabelCandidates(streetTile, level)) {
    const label = findPlacement(candidate);
    if (label) {
      labels.push(label);
      for (const row of [-1, 0, 1].map((offset) => getRow(label) + offset)) {
        const rowLabels = labelsByRow.get(row) ?? [];
        rowLabels.push(label);
        labelsByRow.set(row, rowLabels);
      }
    }
  }
  return labels;
}

export function createLabelFinder(streetSource: Pick<StreetSource, 'loadTile'>): LabelFinder {
  const cache = new LRUCache<string, Label[], { dataTile: Tile; level: MapLevel }>({
    maxSize: MAX_CACHED_LABEL_COUNT,
    sizeCalculation: (labels) => labels.length + 1,
    ttl: millisecondsInDay,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _staleLabels, { context: { dataTile, level } }) =>
      placeTileLabels(await streetSource.loadTile(dataTile), level),
  });

  return async ({ x, y, z: zoom }, dataZoom, tileWidth) => {
    const [left, top] = [x * tileWidth, y * tileWidth];
    const tileBox: BoundingBox = [left, top, left + tileWidth, top + tileWidth];
    const searchBox = padBox(tileBox, MAX_LABEL_REACH + MAX_CONFLICT_DISTANCE);
    const dataTiles = listCoveringTiles(searchBox, tileWidth * 2 ** (zoom - dataZoom), dataZoom);
    const labelLists = await Promise.all(
      dataTiles.map((dataTile) =>
        cache.forceFetch(`${getTileKey(dataTile)}/${zoom}/${tileWidth}`, {
          context: { dataTile, level: { zoom, tileWidth } },
        }),
      ),
    );
    // The sort is stable, so equal ranks keep the order of their data tiles in every map tile.
    const nearbyLabels = labelLists
      .flatMap((labels) => labels.filter(({ box }) => doBoundingBoxesIntersect(box, searchBox)))
      .sort((first, second) => first.rank - second.rank);
    return nearbyLabels.filter(
      (label, index) =>
        doBoundingBoxesIntersect(label.box, tileBox) &&
        !nearbyLabels.slice(0, index).some((other) => doLabelsConflict(label, other)),
    );
  };
}
