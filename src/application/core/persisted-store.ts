import type { ZodType } from 'zod';
import type { StoreApi } from 'zustand';

/** State that components read with zustand's `useStore`. */
export type ReadonlyStore<State> = Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
>;

/** One small JSON value, held in memory and under one storage key. */
export interface PersistedStore<State> extends ReadonlyStore<State> {
  /** Writes the next state and then publishes it. Updates are applied one at a time, in order. */
  updateState(computeNextState: (state: State) => State): Promise<void>;
}

export interface PersistedStoreDefinition<State> {
  key: string;
  schema: ZodType<State>;
  defaultState: State;
}
