import { useFocusEffect } from 'expo-router';
import { useServices } from '../core/use-services';

/** Pulls the changes of other devices each time the calling screen gains focus. */
export function useSyncOnFocus(): void {
  useFocusEffect(useServices().sync.schedulePass);
}
