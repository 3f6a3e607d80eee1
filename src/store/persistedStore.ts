import AsyncStorage from '@react-native-async-storage/async-storage';
import {createStore, type StoreApi} from 'zustand';
import {createJSONStorage, persist} from 'zustand/middleware';

export interface PersistedStore<State> extends StoreApi<State> {
  /** Resolves once the stored state has replaced the defaults. */
  hydration: Promise<void>;
}

/** Creates a store whose every change is written to AsyncStorage under `key`. */
export function createPersistedStore<State>(
  key: string,
  defaults: State,
  selectPersisted: (state: State) => Partial<State> = state => state,
): PersistedStore<State> {
  const store = createStore<State>()(
    persist(() => defaults, {
      name: key,
      storage: createJSONStorage(() => AsyncStorage),
      partialize: selectPersisted,
      skipHydration: true,
    }),
  );
  return {...store, hydration: Promise.resolve(store.persist.rehydrate())};
}

/** Returns the AsyncStorage key of data that belongs to one user. */
export function getUserStorageKey(userId: string, name: string): string {
  return `user:${userId}:${name}`;
}

export async function removeUserStorageKeys(userId: string): Promise<void> {
  const prefix = getUserStorageKey(userId, '');
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter(key => key.startsWith(prefix)));
}
