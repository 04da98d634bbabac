import { useStore } from 'zustand';
import { useServices } from './use-services';

export function useIsOnline(): boolean {
  return useStore(useServices().network, (state) => state.isOnline);
}
