import type { BoundingBox } from '../geometry/geometry-types';
import { PACK_VERSION, type OfflinePack } from './offline-pack';
import { addBuffer, countTiles } from './plan-offline-pack';

export type PackStatus = OfflinePack['state'] | 'stale';

/** A ready pack is stale when its version is old or an item in `boundingBoxes` needs further tiles. */
export function getPackStatus(
  { state, version, regions }: OfflinePack,
  boundingBoxes: readonly BoundingBox[],
): PackStatus {
  if (state !== 'ready') {
    return state;
  }
  const isMissingTiles =
    countTiles([...regions, ...boundingBoxes.map(addBuffer)]) > countTiles(regions);
  return isMissingTiles || version !== PACK_VERSION ? 'stale' : 'ready';
}
