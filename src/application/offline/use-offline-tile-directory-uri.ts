import { useStore } from 'zustand';
import type { PackLayer } from '@/domain/tiles/tile-layers';
import { useAccount } from '../account/use-account';
import { useServices } from '../core/use-services';
import { getTileDirectory } from './pack-paths';

/** Returns null when the account has no pack, so that the map mounts no empty layer. */
export function useOfflineTileDirectoryUri(layer: PackLayer): string | null {
  const { offlinePacks, documentFiles } = useServices();
  const account = useAccount();
  const hasPacks = useStore(offlinePacks, ({ packs }) => packs.length > 0);
  return account && hasPacks ? documentFiles.getUri(getTileDirectory(account.uid, layer)) : null;
}
