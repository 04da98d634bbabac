import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { useServices } from '../core/use-services';

/** The free storage, measured again whenever a pack is added, removed or changes state. */
export function useAvailableBytes(): number {
  const { documentFiles, offlinePacks } = useServices();
  const packStates = useStore(offlinePacks, ({ packs }) => packs.map(({ state }) => state).join());
  const measureBytes = (): number => documentFiles.getAvailableBytes();
  return useQuery({
    queryKey: ['available-bytes', packStates],
    queryFn: measureBytes,
    initialData: measureBytes,
    gcTime: 0,
  }).data;
}
