import AsyncStorage from '@react-native-async-storage/async-storage';
import { proxy, subscribe } from 'valtio';

type StoredState = Record<string, unknown>;

interface StoredDocument {
  version: number;
  state: StoredState;
}

interface PersistedStoreOptions<State> {
  key: string;
  createDefaults: () => State;
  /** `migrations[n]` converts version n + 1 to n + 2. A new field with a default needs none. */
  migrations?: ((state: StoredState) => StoredState)[];
}

interface PersistedStore<State> {
  state: State;
  /** Reads the stored state; every later change is written back. */
  load(): Promise<void>;
}

/** Creates a Valtio store that is kept in AsyncStorage as a versioned JSON document. */
export function createPersistedStore<State extends object>({
  key,
  createDefaults,
  migrations = [],
}: PersistedStoreOptions<State>): PersistedStore<State> {
  const state = proxy(createDefaults());
  let unsubscribe: (() => void) | undefined;

  async function readState(): Promise<StoredState> {
    const text = await AsyncStorage.getItem(key);
    if (text === null) return {};
    const document = JSON.parse(text) as StoredDocument;
    return migrations
      .slice(document.version - 1)
      .reduce((storedState, migrate) => migrate(storedState), document.state);
  }

  function writeState(): void {
    const text = JSON.stringify({ version: migrations.length + 1, state });
    AsyncStorage.setItem(key, text).catch((error: unknown) => {
      console.warn(`Writing store ${key} failed`, error);
    });
  }

  return {
    state,
    async load() {
      unsubscribe?.();
      // A failed read rejects before subscribing, so the defaults never overwrite stored data.
      Object.assign(state, createDefaults(), await readState());
      unsubscribe = subscribe(state, writeState);
    },
  };
}
