import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { CoreAdapters } from '@/application/core/core-services';
import { systemClock } from '@/domain/clock';
import { showToast } from '@/ui/toast';
import { asyncStorageStore } from './async-storage-store';
import { createAssetReaders } from './bundled-assets';
import { readDeviceLocale } from './device-locale';
import { createAppStateStore, createNetworkStore } from './device-state-stores';
import { createExpoFileStore } from './expo-file-store';
import { pickFile } from './pick-file';

type SuppliedAdapters = Pick<CoreAdapters, 'apiBaseUrl' | 'crashReporter'> & Partial<CoreAdapters>;

/** Constructs the real adapter for each core port that `supplied` does not contain. */
export function createCoreAdapters(supplied: SuppliedAdapters): CoreAdapters {
  return {
    clock: systemClock,
    createUuid: randomUUID,
    keyValueStore: asyncStorageStore,
    documentFiles: supplied.documentFiles ?? createExpoFileStore(Paths.document),
    cacheFiles: supplied.cacheFiles ?? createExpoFileStore(Paths.cache),
    ...createAssetReaders((uri) => new File(uri).arrayBuffer()),
    network: createNetworkStore(),
    appState: createAppStateStore(),
    deviceLocale: readDeviceLocale(),
    clipboard: {
      copyText: async (text) => {
        await setStringAsync(text);
      },
    },
    linking: {
      openUrl: async (url) => {
        await openURL(url);
      },
      openSettings,
    },
    shareSheet: {
      shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
      shareText: async (message) => {
        await Share.share({ message });
      },
    },
    filePicker: { pickFile },
    showErrorToast: (message) => showToast('danger', message),
    ...supplied,
  };
}
