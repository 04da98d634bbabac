import { useIsFocused } from 'expo-router';
import { useStore } from 'zustand';
import { useServices } from '../core/use-services';

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  const isForeground = useStore(useServices().appState, (state) => state.isForeground);
  return isFocused && isForeground;
}
