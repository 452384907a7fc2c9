import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from './ports/device';

const STORAGE_KEY = 'preferences';

/** A small setting of this device. It is neither synced nor included in backups. */
export interface Preference<Value> {
  key: string;
  schema: z.ZodType<Value>;
  defaultValue: Value;
}

export interface PreferenceStore {
  get<Value>(preference: Preference<Value>): Value;
  /** Applies the value at once, and resolves when it is stored. */
  set<Value>(preference: Preference<Value>, value: Value): Promise<void>;
  clear(): Promise<void>;
  subscribe(listener: () => void): () => void;
}

export function definePreference<Value>(
  key: string,
  schema: z.ZodType<Value>,
  defaultValue: NoInfer<Value>,
): Preference<Value> {
  return { key, schema, defaultValue };
}

export async function loadPreferences(storage: KeyValueStorage): Promise<PreferenceStore> {
  const storedJson = await storage.getItem(STORAGE_KEY);
  const store: StoreApi<Record<string, unknown>> = createStore(() =>
    JSON.parse(storedJson ?? '{}'),
  );
  return {
    get<Value>({ key, schema, defaultValue }: Preference<Value>): Value {
      const value = store.getState()[key];
      // The stored object is returned, not the parsed copy, so that its identity is stable.
      return value !== undefined && schema.safeParse(value).success
        ? (value as Value)
        : defaultValue;
    },
    set({ key }, value) {
      store.setState({ [key]: value });
      return storage.setItem(STORAGE_KEY, JSON.stringify(store.getState()));
    },
    clear() {
      store.setState({}, true);
      return storage.removeItem(STORAGE_KEY);
    },
    subscribe: store.subscribe,
  };
}
