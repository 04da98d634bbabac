import { useStore } from 'zustand';
import type { PackLayer } from '@/domain/tiles/tile-layers';
import { useAccount } from '../account/use-account';
import { useServices } from '../core/use-services';
import { getTileDirectory } from './pack-paths';

/** Empty when the account has no pack, so that the map mounts no empty layer. */
export function usePackDirectories(
  layers: readonly PackLayer[],
): { layer: PackLayer; directoryUri: string }[] {
  const { offlinePacks, documentFiles } = useServices();
  const account = useAccount();
  const hasPacks = useStore(offlinePacks, ({ packs }) => packs.length > 0);
  if (!account || !hasPacks) {
    return [];
  }
  return layers.map((layer) => ({
    layer,
    directoryUri: documentFiles.getUri(getTileDirectory(account.uid, layer)),
  }));
}
