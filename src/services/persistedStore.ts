import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';

interface PersistedStore<State> {
  useStore: UseBoundStore<StoreApi<State>>;
  /** Reads what was stored. Call it before the first paint. */
  load(): Promise<void>;
}

type Checks<State> = { [Field in keyof State]: (value: unknown) => boolean };

/** Preferences that survive a restart, one key a field. A missing or damaged field keeps its default. */
export function persistedStore<State extends object>(
  prefix: string,
  defaults: State,
  isValid: Checks<State>,
): PersistedStore<State> {
  const useStore = create<State>(() => defaults);
  const fields = Object.keys(defaults) as (keyof State & string)[];

  useStore.subscribe((state, previous) => {
    for (const field of fields) {
      if (state[field] === previous[field]) continue;
      // A preference that cannot be stored still holds until the app closes.
      AsyncStorage.setItem(`${prefix}.${field}`, JSON.stringify(state[field])).catch(() => undefined);
    }
  });

  async function load(): Promise<void> {
    const state = { ...defaults };
    await Promise.allSettled(
      fields.map(async (field) => {
        const value: unknown = JSON.parse((await AsyncStorage.getItem(`${prefix}.${field}`)) ?? 'null');
        if (isValid[field](value)) state[field] = value as State[typeof field];
      }),
    );
    useStore.setState(state);
  }

  return { useStore, load };
}
