import type { PackLayer, Tile } from '@/domain/tiles/tile-layers';
import { getAccountDirectory } from '../core/account-namespace';

/** All packs of an account share one directory for each layer, so a tile is stored once. */
export function getTileDirectory(uid: string, layer: PackLayer): string {
  return `${getAccountDirectory(uid)}/offline/tiles/${layer}`;
}

/** The `tileCachePath` layout of react-native-maps, which has no file extension. */
export function getTileFilePath(uid: string, layer: PackLayer, { x, y, z }: Tile): string {
  return `${getTileDirectory(uid, layer)}/${z}/${x}/${y}`;
}

/** Holds an empty file for each stored imagery tile that lacks its LIDAR shading. */
export function getPlainMarkerDirectory(uid: string): string {
  return `${getAccountDirectory(uid)}/offline/plain-tiles`;
}

export function getPlainMarkerName(layer: PackLayer, { x, y, z }: Tile): string {
  return `${layer}-${z}-${x}-${y}`;
}
