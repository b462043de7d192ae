import { createStore, type StoreApi } from 'zustand/vanilla';
import type { StoredRecord } from '../platform/storage/record';

export interface PersistedStore<State> extends Pick<
  StoreApi<State>,
  'getState' | 'getInitialState' | 'subscribe'
> {
  /** Writes to storage first, so that a failed write throws and leaves the state unchanged. */
  update(getNextState: (state: State) => State): void;
}

export function createPersistedStore<State>(
  record: Pick<StoredRecord<State>, 'read' | 'write'>,
  defaultState: State,
): PersistedStore<State> {
  const { setState, ...store } = createStore(() => record.read() ?? defaultState);
  return {
    ...store,
    update(getNextState) {
      const nextState = getNextState(store.getState());
      if (nextState === store.getState()) return;
      record.write(nextState);
      setState(nextState, true);
    },
  };
}
