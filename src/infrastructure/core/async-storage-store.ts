import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from '@/application/core/key-value-store';
import { runStorageOperation } from './storage-error';

export const asyncStorageStore: KeyValueStore = {
  getItem: (key) => runStorageOperation('getItem', () => AsyncStorage.getItem(key)),
  getItems: (keys) =>
    runStorageOperation('getItems', async () => {
      const entries = keys.length === 0 ? [] : await AsyncStorage.multiGet(keys);
      return entries.map(([, value]) => value ?? null);
    }),
  setItem: (key, value) => runStorageOperation('setItem', () => AsyncStorage.setItem(key, value)),
  removeItems: (keys) =>
    runStorageOperation('removeItems', async () => {
      if (keys.length > 0) {
        await AsyncStorage.multiRemove(keys);
      }
    }),
  listKeys: (prefix) =>
    runStorageOperation('listKeys', async () => {
      const keys = await AsyncStorage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix));
    }),
};
