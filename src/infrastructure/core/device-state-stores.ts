import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '@/application/core/core-services';

// Both stores publish only changes, because each notification starts the background queues.

/** Reports online until the system says otherwise, so that an unknown state blocks no request. */
export function createNetworkStore(): CoreAdapters['network'] {
  const store = createStore(() => ({ isOnline: true }));

  function publishState({ isConnected }: NetworkState): void {
    const isOnline = isConnected !== false;
    if (isOnline !== store.getState().isOnline) {
      store.setState({ isOnline });
    }
  }

  const refreshState = (): void =>
    void getNetworkStateAsync().then(publishState, () => publishState({}));

  addNetworkStateListener(publishState);
  // A suspended app receives no network events.
  AppState.addEventListener('change', (status) => status === 'active' && refreshState());
  refreshState();
  return store;
}

export function createAppStateStore(): CoreAdapters['appState'] {
  const store = createStore(() => ({ isForeground: AppState.currentState !== 'background' }));
  AppState.addEventListener('change', (status) => {
    // iOS reports `inactive` under Control Centre or a system prompt, while the app keeps running.
    const isForeground = status !== 'background';
    if (isForeground !== store.getState().isForeground) {
      store.setState({ isForeground });
    }
  });
  return store;
}
