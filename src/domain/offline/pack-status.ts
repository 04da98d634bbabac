import type { BoundingBox } from '../geometry/geometry-types';
import { PACK_VERSION, type OfflinePack } from './offline-pack';
import { addBuffer, countTiles } from './plan-offline-pack';

export type PackStatus = OfflinePack['state'] | 'stale';

/** A ready pack is stale when an update for the items in `boundingBoxes` would add anything. */
export function getPackStatus(
  { state, version, regions, hasPlainImagery }: OfflinePack,
  boundingBoxes: readonly BoundingBox[],
): PackStatus {
  if (state !== 'ready') {
    return state;
  }
  const isMissingTiles =
    countTiles([...regions, ...boundingBoxes.map(addBuffer)]) > countTiles(regions);
  return isMissingTiles || hasPlainImagery || version !== PACK_VERSION ? 'stale' : 'ready';
}
