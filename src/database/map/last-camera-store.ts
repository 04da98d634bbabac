import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '@/application/core/core-services';
import { lastCameraSchema, type MapServices } from '@/application/map/map-services';
import { loadPersistedStore } from '../load-persisted-store';

export const LAST_CAMERA_KEY = 'device/last-camera';

/**
 * Publishes a camera before it is written, unlike other persisted stores, so the map that mounts
 * immediately after a sign-out cannot start at the previous account's camera.
 */
export async function loadLastCameraStore(
  adapters: Pick<CoreAdapters, 'keyValueStore' | 'crashReporter'>,
): Promise<MapServices['lastCamera']> {
  const persistedStore = await loadPersistedStore(adapters, {
    key: LAST_CAMERA_KEY,
    schema: lastCameraSchema,
    defaultState: null,
  });
  const { setState, ...store } = createStore(() => persistedStore.getState());
  return {
    ...store,
    updateState(computeNextState) {
      setState(computeNextState, true);
      return persistedStore.updateState(store.getState);
    },
  };
}
