import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '@/application/core/core-services';

/** Reports online until the system says otherwise, so that an unknown state blocks no request. */
export function createNetworkStore(): CoreAdapters['network'] {
  const store = createStore(() => ({ isOnline: true }));
  const publishState = ({ isConnected }: NetworkState): void =>
    store.setState({ isOnline: isConnected !== false });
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
  AppState.addEventListener('change', (status) =>
    store.setState({ isForeground: status === 'active' }),
  );
  return store;
}
