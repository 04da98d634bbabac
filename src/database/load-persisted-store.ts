import { strToU8 } from 'fflate';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import type { CoreAdapters } from '@/application/core/core-services';
import type { PersistedStore, PersistedStoreDefinition } from '@/application/core/persisted-store';
import { AppError } from '@/domain/errors/app-error';
import { serializeValue } from './serialize-value';
import { parseStoredJson } from './stored-json';

type StoreAdapters = Pick<CoreAdapters, 'keyValueStore' | 'crashReporter'>;

/** Android stores a value that exceeds its 2 MB CursorWindow, and then fails to read it. */
const MAX_VALUE_BYTES = 2_000_000;

function assertReadableSize(key: string, value: string): void {
  const sizeBytes = strToU8(value).length;
  if (sizeBytes > MAX_VALUE_BYTES) {
    throw new AppError(
      'storage-full',
      `sizeBytes=${sizeBytes} of key=${key} exceeds maxBytes=${MAX_VALUE_BYTES}`,
    );
  }
}

async function readState<State>(
  { keyValueStore, crashReporter }: StoreAdapters,
  { key, schema, defaultState }: PersistedStoreDefinition<State>,
): Promise<State> {
  const json = await keyValueStore.getItem(key);
  if (json === null) {
    return defaultState;
  }
  try {
    return parseStoredJson(schema, json, key);
  } catch (error) {
    crashReporter.reportError(error);
    await keyValueStore.setItem(`${key}.corrupt`, json);
    return defaultState;
  }
}

/** A corrupt value is copied to `<key>.corrupt` and replaced by `defaultState`. */
export async function loadPersistedStore<State>(
  adapters: StoreAdapters,
  definition: PersistedStoreDefinition<State>,
): Promise<PersistedStore<State>> {
  const initialState = await readState(adapters, definition);
  const { setState, ...store } = createStore<State>(() => initialState);
  const runSerially = pLimit(1);
  return {
    ...store,
    updateState: (computeNextState) =>
      runSerially(async () => {
        const nextState = computeNextState(store.getState());
        if (nextState !== store.getState()) {
          const value = serializeValue(nextState);
          assertReadableSize(definition.key, value);
          await adapters.keyValueStore.setItem(definition.key, value);
          setState(nextState, true);
        }
      }),
  };
}
